import type { AyahRow, ContentDatabase, JuzRow } from '@/types/content';
import { hasArabicLetter } from '@/utils/arabic';

import { getAyahCount, getPreviousVerse, SURAH_COUNT, type VerseReference } from './verse-reference';
import { splitUthmaniWords } from './verse-words';

const LAST_VERSE = { surah: SURAH_COUNT, ayah: getAyahCount(SURAH_COUNT) };

/** A juz is named by its first two words, except for these. */
const NAME_WORD_COUNTS: Record<number, number> = { 5: 1, 6: 3, 7: 1, 10: 1, 12: 3, 14: 1, 20: 3, 27: 3 };

export interface JuzSummary {
  number: number;
  firstVerse: VerseReference;
  lastVerse: VerseReference;
  /** The first words, by which a juz is traditionally named, without hizb and pause marks. */
  openingWords: string;
}

export async function listJuzSummaries(database: ContentDatabase): Promise<JuzSummary[]> {
  const rows = await database.queryRows<JuzRow & Pick<AyahRow, 'text_ar'>>(
    'SELECT number, surah, ayah, text_ar FROM juz JOIN ayah USING (surah, ayah) ORDER BY number',
  );
  return rows.map((row, index) => {
    const { number, surah, ayah } = row;
    const nextJuz = rows[index + 1];
    const openingWords = splitUthmaniWords(row).slice(0, NAME_WORD_COUNTS[number] ?? 2);
    return {
      number,
      firstVerse: { surah, ayah },
      lastVerse: (nextJuz && getPreviousVerse(nextJuz)) ?? LAST_VERSE,
      openingWords: openingWords.join(' ').split(' ').filter(hasArabicLetter).join(' '),
    };
  });
}
