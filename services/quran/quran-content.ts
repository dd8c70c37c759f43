import type { AyahRow, ContentDatabase, SurahRow } from '@/types/content';
import type { VerseRange } from '@/types/quran';

import { getAyahCount, type VerseReference } from './verse-reference';

export type ReaderVerse = Omit<AyahRow, 'text_imlai'>;

export interface ReaderContent {
  surah: SurahRow;
  basmala: string;
  verses: ReaderVerse[];
}

export function getSurahRange(surah: number): VerseRange {
  return { surah, fromAyah: 1, toAyah: getAyahCount(surah) };
}

export async function getSurah(database: ContentDatabase, surah: number): Promise<SurahRow> {
  const [row] = await database.queryRows<SurahRow>('SELECT * FROM surah WHERE number = ?', [surah]);
  if (!row) throw new Error(`surah ${surah} is not in the content database`);
  return row;
}

export function listVerses(database: ContentDatabase, { surah, fromAyah, toAyah }: VerseRange): Promise<AyahRow[]> {
  return database.queryRows('SELECT * FROM ayah WHERE surah = ? AND ayah BETWEEN ? AND ? ORDER BY ayah', [
    surah,
    fromAyah,
    toAyah,
  ]);
}

/** Returns the rows of `references`, in the same order. */
export function listVersesByReference(database: ContentDatabase, references: VerseReference[]): Promise<AyahRow[]> {
  return database.queryRows(
    `SELECT ayah.* FROM json_each(?) AS reference
     JOIN ayah ON ayah.surah = reference.value ->> 'surah' AND ayah.ayah = reference.value ->> 'ayah'
     ORDER BY reference.key`,
    [JSON.stringify(references)],
  );
}

export async function getReaderContent(database: ContentDatabase, surah: number): Promise<ReaderContent> {
  const [surahRow, [basmalaRow], verses] = await Promise.all([
    getSurah(database, surah),
    database.queryRows<Pick<AyahRow, 'text_ar'>>('SELECT text_ar FROM ayah WHERE id = 1'),
    database.queryRows<ReaderVerse>(
      `SELECT id, surah, ayah, text_ar, translit, word_translits, trans_id, trans_en, juz, page, is_sajda
       FROM ayah WHERE surah = ? ORDER BY ayah`,
      [surah],
    ),
  ]);
  return { surah: surahRow, basmala: basmalaRow?.text_ar ?? '', verses };
}
