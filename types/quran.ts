/** Consecutive verses of one surah, both ends included. */
export interface VerseRange {
  surah: number;
  fromAyah: number;
  toAyah: number;
}
