export interface VerseReference {
  surah: number;
  ayah: number;
}

/** Verses per surah in the Hafs count. A test compares them with the content database. */
const AYAH_COUNTS: readonly number[] = [
  7, 286, 200, 176, 120, 165, 206, 75, 129, 109, 123, 111, 43, 52, 99, 128, 111, 110, 98, 135, 112, 78, 118, 64, 77,
  227, 93, 88, 69, 60, 34, 30, 73, 54, 45, 83, 182, 88, 75, 85, 54, 53, 89, 59, 37, 35, 38, 29, 18, 45, 60, 49, 62, 55,
  78, 96, 29, 22, 24, 13, 14, 11, 11, 18, 12, 12, 30, 52, 52, 44, 28, 28, 20, 56, 40, 31, 50, 40, 46, 42, 29, 19, 36,
  25, 22, 17, 19, 26, 30, 20, 15, 21, 11, 8, 8, 19, 5, 8, 8, 11, 11, 8, 3, 9, 5, 4, 7, 3, 6, 3, 5, 4, 5, 6,
];

export const SURAH_COUNT = AYAH_COUNTS.length;

/** Returns the number of verses in `surah`, or 0 when there is no such surah. */
export function getAyahCount(surah: number): number {
  return AYAH_COUNTS[surah - 1] ?? 0;
}

export function isValidVerse({ surah, ayah }: VerseReference): boolean {
  return Number.isInteger(ayah) && ayah >= 1 && ayah <= getAyahCount(surah);
}

export function isSameVerse(first: VerseReference, second: VerseReference): boolean {
  return first.surah === second.surah && first.ayah === second.ayah;
}

/** Returns the preceding verse, across surah boundaries, or null before 1:1. */
export function getPreviousVerse({ surah, ayah }: VerseReference): VerseReference | null {
  if (ayah > 1) return { surah, ayah: ayah - 1 };
  return surah > 1 ? { surah: surah - 1, ayah: getAyahCount(surah - 1) } : null;
}

/** Returns whether an unnumbered basmala precedes `surah`. It is verse 1 of surah 1, and surah 9 has none. */
export function hasBasmalaHeader(surah: number): boolean {
  return surah !== 1 && surah !== 9;
}

/** Returns the reference as "2:255". */
export function formatVerseReference({ surah, ayah }: VerseReference): string {
  return `${surah}:${ayah}`;
}
