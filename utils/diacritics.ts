/** Decomposes `text` and removes the combining accents of Latin letters, so that "ḥadīth" becomes "hadith". */
export function removeLatinDiacritics(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}
