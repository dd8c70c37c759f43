import { normalizeArabic, normalizeDigits } from '@/utils/arabic';
import { removeLatinDiacritics } from '@/utils/diacritics';

/** Splits `text` into lowercase words without diacritics, apostrophes or punctuation. */
export function splitHadithWords(text: string): string[] {
  const letters = removeLatinDiacritics(normalizeArabic(normalizeDigits(text)).toLowerCase()).replace(/['‘’]/g, '');
  return letters.match(/[a-z\d\u0621-\u064a]+/g) ?? [];
}

/** Puts a space before each of `words`, so that a space and a prefix match only at the start of a word. */
export function markWordStarts(words: string[]): string[] {
  return words.map((word) => ` ${word}`);
}
