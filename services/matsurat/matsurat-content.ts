import { listVerses } from '@/services/quran/quran-content';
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

const BASMALA_RANGE = { surah: 1, fromAyah: 1, toAyah: 1 };

function formatVerseRange({ surah, first_ayah, last_ayah }: Verses): string {
  return first_ayah === last_ayah ? `${surah}:${first_ayah}` : `${surah}:${first_ayah}–${last_ayah}`;
}

async function listPassages(database: ContentDatabase, row: MatsuratRow): Promise<MatsuratPassage[]> {
  if (row.text_ar !== null) return [{ ...row, ayah: null }];
  const verses = await listVerses(database, { surah: row.surah, fromAyah: row.first_ayah, toAyah: row.last_ayah });
  const headers = row.first_ayah === 1 && hasBasmalaHeader(row.surah) ? await listVerses(database, BASMALA_RANGE) : [];
  return [...headers.map((basmala) => ({ ...basmala, ayah: null })), ...verses];
}

export async function listMatsuratItems(
  database: ContentDatabase,
  period: MatsuratPeriod,
  edition: MatsuratEdition,
): Promise<MatsuratItem[]> {
  const rows = await database.queryRows<MatsuratRow>(
    `SELECT * FROM matsurat_item WHERE period = ? AND (? = 'kubra' OR NOT is_kubra_only) ORDER BY position`,
    [period, edition],
  );
  return Promise.all(
    rows.map(async (row) => ({
      position: row.position,
      title_id: row.title_id,
      title_en: row.title_en,
      repeatCount: row.repeat_count,
      verseReference: row.surah === null ? null : formatVerseRange(row),
      passages: await listPassages(database, row),
    })),
  );
}
