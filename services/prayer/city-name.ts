import { deburr } from 'es-toolkit';

/** Splits `name` into lower-case ASCII words. Apostrophes and diacritics are dropped. */
export function splitCityWords(name: string): string[] {
  return (
    deburr(name)
      .toLowerCase()
      .replace(/['`‘’ʻʼʿʾ]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** Joins `words` and collapses doubled letters, so that "Tanjung Pinang" equals "Tanjungpinang" and "Makasar" "Makassar". */
export function createCitySearchKey(words: string[]): string {
  return words.join('').replace(/(.)\1+/g, '$1');
}
