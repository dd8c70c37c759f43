import type { ContentDatabase, JuzRow } from '@/types/content';

import { getAyahCount, getPreviousVerse, SURAH_COUNT, type VerseReference } from './verse-reference';

const LAST_VERSE = { surah: SURAH_COUNT, ayah: getAyahCount(SURAH_COUNT) };

/** A juz is named by its first two words, except for these. */
const NAME_WORD_COUNTS: Record<number, number> = { 5: 1, 6: 3, 7: 1, 10: 1, 12: 3, 14: 1, 20: 3, 27: 3 };

export interface JuzSummary {
  number: number;
  firstVerse: VerseReference;
  lastVerse: VerseReference;
  /** The first words, by which a juz is traditionally named. */
  openingWords: string;
}

export async function listJuzSummaries(database: ContentDatabase): Promise<JuzSummary[]> {
  const rows = await database.queryRows<JuzRow & { opening_words: string }>(
    `SELECT number, surah, ayah, group_concat(text_ar, '|' ORDER BY word_index) AS opening_words
     FROM juz JOIN word USING (surah, ayah) WHERE word_index <= 3 GROUP BY number ORDER BY number`,
  );
  return rows.map(({ number, surah, ayah, opening_words }, index) => {
    const nextJuz = rows[index + 1];
    return {
      number,
      firstVerse: { surah, ayah },
      lastVerse: (nextJuz && getPreviousVerse(nextJuz)) ?? LAST_VERSE,
      // The hizb and pause marks are not part of the name.
      openingWords: opening_words
        .split('|', NAME_WORD_COUNTS[number] ?? 2)
        .join(' ')
        .replace(/ ?[\u06d6-\u06db\u06de]/g, '')
        .trim(),
    };
  });
}
