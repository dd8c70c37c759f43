import { groupBy } from 'es-toolkit';

import { hasBasmalaHeader } from '@/services/quran/verse-reference';
import type { ContentDatabase } from '@/types/content';
import type { MatsuratEdition, MatsuratItem, MatsuratPassage, MatsuratPeriod } from '@/types/matsurat';

type Wording = Omit<MatsuratPassage, 'ayah'>;
type Verses = { surah: number; first_ayah: number; last_ayah: number };
type Absent<Columns> = Record<keyof Columns, null>;

/** A row is whole verses, a du'a, or part of a verse. */
type MatsuratRow = { position: number; title_id: string; title_en: string; repeat_count: number } & (
  (Verses & Absent<Wording>) | (Wording & Absent<Verses>) | (Wording & Verses)
);

const ITEM_CONDITION = `period = ? AND (? = 'kubra' OR NOT is_kubra_only)`;

function formatVerseRange({ surah, first_ayah, last_ayah }: Verses): string {
  return first_ayah === last_ayah ? `${surah}:${first_ayah}` : `${surah}:${first_ayah}–${last_ayah}`;
}

function listPassages(row: MatsuratRow, verses: MatsuratPassage[], basmala: MatsuratPassage[]): MatsuratPassage[] {
  if (row.text_ar !== null) return [{ ...row, ayah: null }];
  return row.first_ayah === 1 && hasBasmalaHeader(row.surah) ? [...basmala, ...verses] : verses;
}

export async function listMatsuratItems(
  database: ContentDatabase,
  period: MatsuratPeriod,
  edition: MatsuratEdition,
): Promise<MatsuratItem[]> {
  const [rows, verses, basmala] = await Promise.all([
    database.queryRows<MatsuratRow>(`SELECT * FROM matsurat_item WHERE ${ITEM_CONDITION} ORDER BY position`, [
      period,
      edition,
    ]),
    database.queryRows<MatsuratPassage & { position: number }>(
      `SELECT position, ayah, ayah.text_ar, ayah.translit, ayah.trans_id, ayah.trans_en FROM matsurat_item AS item
       CROSS JOIN ayah ON ayah.surah = item.surah AND ayah BETWEEN first_ayah AND last_ayah
       WHERE ${ITEM_CONDITION} AND item.text_ar IS NULL ORDER BY position, ayah`,
      [period, edition],
    ),
    database.queryRows<MatsuratPassage>(
      'SELECT NULL AS ayah, text_ar, translit, trans_id, trans_en FROM ayah WHERE id = 1',
    ),
  ]);
  const versesByPosition = groupBy(verses, (verse) => verse.position);
  return rows.map((row) => ({
    position: row.position,
    title_id: row.title_id,
    title_en: row.title_en,
    repeatCount: row.repeat_count,
    verseReference: row.surah === null ? null : formatVerseRange(row),
    passages: listPassages(row, versesByPosition[row.position] ?? [], basmala),
  }));
}
