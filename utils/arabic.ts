/** Vowel signs, Qur'anic annotation signs, tatweel, and zero-width and directional characters. */
const IGNORED_CHARACTERS =
  /[\u0610-\u061a\u061c\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u08d3-\u08ff\u200b-\u200f\ufeff]/g;
const ARABIC_LETTER = /[\u0621-\u063a\u0641-\u064a\u0671]/;
const ARABIC_WORDS = /[\u0621-\u064a]+/g;

/** Returns whether `text` contains an Arabic letter. Pause, hizb and sajda marks are not letters. */
export function hasArabicLetter(text: string): boolean {
  return ARABIC_LETTER.test(text);
}

/**
 * Returns `text` without diacritics, with one form each of alef, ya, kaf and ha (ta marbuta becomes ha).
 * Presentation forms and Persian or Urdu keyboard letters become the standard letters. Other scripts are kept.
 */
export function normalizeArabic(text: string): string {
  return text
    .normalize('NFKC')
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[أإآٱ]/g, 'ا')
    .replace(/[ىیے]/g, 'ي')
    .replace(/[ةۃہھ]/g, 'ه')
    .replace(/ک/g, 'ك');
}

/** Returns the normalized Arabic words of `text`, dropping punctuation, digits and other scripts. */
export function splitArabicWords(text: string): string[] {
  return normalizeArabic(text).match(ARABIC_WORDS) ?? [];
}

/** Replaces Arabic-Indic and Persian digits in `text` with ASCII digits. */
export function normalizeDigits(text: string): string {
  // Both digit blocks start at a multiple of 16.
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}
