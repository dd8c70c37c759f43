import { groupBy } from 'es-toolkit';

import { getAyahCount, SURAH_COUNT } from '@/services/quran/verse-reference';
import type { ContentDatabase, WordRow } from '@/types/content';
import type { VerseRange } from '@/types/quran';

export const JUZ_AMMA_FIRST_SURAH = 78;

/** A surah of up to this many verses is offered whole. */
const WHOLE_SURAH_AYAH_COUNT = 11;
const SUGGESTED_AYAH_COUNT = 5;

export interface RangeVerse {
  ayah: number;
  /** The position of the verse's first word among all words of the range. */
  wordOffset: number;
  words: WordRow[];
}

/** Returns a range of a comfortable length that starts at `fromAyah`. */
export function suggestRange(surah: number, fromAyah = 1): VerseRange {
  const ayahCount = getAyahCount(surah);
  const suggestedCount = ayahCount <= WHOLE_SURAH_AYAH_COUNT ? ayahCount : SUGGESTED_AYAH_COUNT;
  return { surah, fromAyah, toAyah: Math.min(ayahCount, fromAyah + suggestedCount - 1) };
}

/** Returns the range to learn after `range`. Juz 'Amma follows Al-Fatihah and is learned from An-Nas backwards. */
export function suggestNextRange({ surah, toAyah }: VerseRange): VerseRange {
  if (toAyah < getAyahCount(surah)) return suggestRange(surah, toAyah + 1);
  if (surah === 1) return suggestRange(SURAH_COUNT);
  return suggestRange(surah >= JUZ_AMMA_FIRST_SURAH ? surah - 1 : surah + 1);
}

export async function listRangeVerses(database: ContentDatabase, range: VerseRange): Promise<RangeVerse[]> {
  const rows = await database.queryRows<WordRow>(
    'SELECT * FROM word WHERE surah = ? AND ayah BETWEEN ? AND ? ORDER BY ayah, word_index',
    [range.surah, range.fromAyah, range.toAyah],
  );
  let wordCount = 0;
  return Object.entries(groupBy(rows, (row) => row.ayah)).map(([ayah, words]) => {
    wordCount += words.length;
    return { ayah: Number(ayah), wordOffset: wordCount - words.length, words };
  });
}
