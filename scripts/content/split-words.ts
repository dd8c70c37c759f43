import { zip } from 'es-toolkit';

import { formatVerseReference } from '@/services/quran/verse-reference';
import { hasArabicLetter, normalizeArabic } from '@/utils/arabic';

import type { SourceVerse } from './quran-sources';

/** The 1-based index of a word that shares its audio file with the next word. */
const JOINED_UTHMANI_WORD_INDEX: Record<string, number> = { '2:181': 3, '8:6': 4, '13:37': 8, '37:130': 3 };
/** Imla'i particles that the Uthmani script writes as part of the next word. */
const PREFIX_PARTICLES = ['يا', 'ويا', 'ها'];
/** Further imla'i words that join the next word, in one verse each. */
const JOINED_IMLAI_WORD: Record<string, string> = {
  '20:94': 'يا ابن',
  '37:130': 'ال',
  '72:16': 'وان',
};

/** Joins each token to the preceding word when `shouldJoin` returns true. */
function joinTokens(
  tokens: string[],
  shouldJoin: (word: string, token: string, wordIndex: number) => boolean,
): string[] {
  const words: string[] = [];
  for (const token of tokens) {
    const word = words.at(-1);
    if (word !== undefined && shouldJoin(word, token, words.length)) words[words.length - 1] = `${word} ${token}`;
    else words.push(token);
  }
  return words;
}

function splitUthmaniWords(text: string, verseKey: string): string[] {
  const words = joinTokens(text.split(/\s+/), (word, token) => !hasArabicLetter(word) || !hasArabicLetter(token));
  return joinTokens(
    words,
    (word, _token, wordIndex) => wordIndex === JOINED_UTHMANI_WORD_INDEX[verseKey] && !word.includes(' '),
  );
}

function splitImlaiWords(text: string, verseKey: string): string[] {
  const joinedWords = [...PREFIX_PARTICLES, JOINED_IMLAI_WORD[verseKey]];
  return joinTokens(text.split(/\s+/).filter(hasArabicLetter), (word) => joinedWords.includes(normalizeArabic(word)));
}

/** Returns the words of `verse` in both spellings, segmented as the word audio is. */
export function splitVerseWords(verse: SourceVerse): { uthmani: string; imlai: string }[] {
  const verseKey = formatVerseReference(verse);
  const uthmaniWords = splitUthmaniWords(verse.uthmani, verseKey);
  const imlaiWords = splitImlaiWords(verse.imlai, verseKey);
  if (uthmaniWords.length !== imlaiWords.length) {
    throw new Error(`Verse ${verseKey} has ${uthmaniWords.length} Uthmani words and ${imlaiWords.length} imla'i words`);
  }
  return zip(uthmaniWords, imlaiWords).map(([uthmani, imlai]) => ({ uthmani, imlai }));
}
