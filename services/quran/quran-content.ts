import type { AyahRow, ContentDatabase, SurahRow } from '@/types/content';
import type { VerseRange } from '@/types/quran';

import { getAyahCount, type VerseReference } from './verse-reference';

const WORD_SEPARATOR = '|';

/** A verse with its words joined into two columns, so that a surah is read as 286 rows at most instead of 6,116. */
export interface ReaderVerse extends Omit<AyahRow, 'text_imlai'> {
  words_ar: string;
  words_translit: string;
}

export interface VerseWord {
  /** 1-based. */
  wordIndex: number;
  textAr: string;
  translit: string;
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

export function listReaderVerses(database: ContentDatabase, surah: number): Promise<ReaderVerse[]> {
  return database.queryRows(
    `SELECT id, surah, ayah, text_ar, translit, trans_id, trans_en, juz, page, is_sajda, words_ar, words_translit
     FROM (
       SELECT surah, ayah,
         group_concat(text_ar, '${WORD_SEPARATOR}' ORDER BY word_index) AS words_ar,
         group_concat(translit, '${WORD_SEPARATOR}' ORDER BY word_index) AS words_translit
       FROM word WHERE surah = ? GROUP BY ayah
     ) JOIN ayah USING (surah, ayah)
     ORDER BY ayah`,
    [surah],
  );
}

export function getVerseWords(verse: ReaderVerse): VerseWord[] {
  const transliterations = verse.words_translit.split(WORD_SEPARATOR);
  return verse.words_ar
    .split(WORD_SEPARATOR)
    .map((textAr, index) => ({ wordIndex: index + 1, textAr, translit: transliterations[index] ?? '' }));
}
