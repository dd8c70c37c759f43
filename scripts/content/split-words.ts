import { zip } from 'es-toolkit';

import { formatVerseReference } from '@/services/quran/verse-reference';
import { splitUthmaniWords } from '@/services/quran/verse-words';
import { hasArabicLetter, normalizeArabic } from '@/utils/arabic';

import type { SourceVerse } from './quran-sources';

/** Imla'i particles that the Uthmani script writes as part of the next word. */
const PREFIX_PARTICLES = ['يا', 'ويا', 'ها'];
/** Further imla'i words that join the next word, in one verse each. */
const JOINED_IMLAI_WORD: Record<string, string> = {
  '20:94': 'يا ابن',
  '37:130': 'ال',
  '72:16': 'وان',
};

function splitImlaiWords(text: string, verseKey: string): string[] {
  const joinedWords = [...PREFIX_PARTICLES, JOINED_IMLAI_WORD[verseKey]];
  const words: string[] = [];
  for (const token of text.split(/\s+/).filter(hasArabicLetter)) {
    const isJoined = joinedWords.includes(normalizeArabic(words.at(-1) ?? ''));
    words.push(isJoined ? `${words.pop()} ${token}` : token);
  }
  return words;
}

/** Returns the words of `verse` in both spellings, segmented as the word audio is. */
export function splitVerseWords(verse: SourceVerse): { uthmani: string; imlai: string }[] {
  const verseKey = formatVerseReference(verse);
  const uthmaniWords = splitUthmaniWords({ ...verse, text_ar: verse.uthmani });
  const imlaiWords = splitImlaiWords(verse.imlai, verseKey);
  if (uthmaniWords.length !== imlaiWords.length) {
    throw new Error(`Verse ${verseKey} has ${uthmaniWords.length} Uthmani words and ${imlaiWords.length} imla'i words`);
  }
  return zip(uthmaniWords, imlaiWords).map(([uthmani, imlai]) => ({ uthmani, imlai }));
}
