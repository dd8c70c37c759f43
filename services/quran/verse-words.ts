import type { AyahRow } from '@/types/content';

import { formatVerseReference } from './verse-reference';

/** Separates the words of `AyahRow.word_translits`, which may contain spaces. */
export const WORD_SEPARATOR = '|';

/** A word with the hizb mark before it, and the pause and sajda marks after it. */
const WORD_WITH_MARKS = /(?:\u06de )?[^ ]+(?: [\u06d6-\u06dc\u06e9])*/g;

/** The 0-based index of a word that shares its audio file with the next word, by verse. */
const JOINED_WORD_INDEXES: Record<string, number> = { '2:181': 2, '8:6': 3, '13:37': 7, '37:130': 2 };

type UthmaniVerse = Pick<AyahRow, 'surah' | 'ayah' | 'text_ar'>;

export interface VerseWord {
  /** 1-based. */
  wordIndex: number;
  textAr: string;
  translit: string;
}

/** Splits the Uthmani text of `verse` as the word audio and the `word` table are split. */
export function splitUthmaniWords(verse: UthmaniVerse): string[] {
  const words: string[] = verse.text_ar.match(WORD_WITH_MARKS) ?? [];
  const joinedIndex = JOINED_WORD_INDEXES[formatVerseReference(verse)];
  if (joinedIndex !== undefined) words.splice(joinedIndex, 2, `${words[joinedIndex]} ${words[joinedIndex + 1]}`);
  return words;
}

export function getVerseWords(verse: UthmaniVerse & Pick<AyahRow, 'word_translits'>): VerseWord[] {
  const transliterations = verse.word_translits.split(WORD_SEPARATOR);
  return splitUthmaniWords(verse).map((textAr, index) => ({
    wordIndex: index + 1,
    textAr,
    translit: transliterations[index] ?? '',
  }));
}
