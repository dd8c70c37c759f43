import { listNameKeys } from '@/services/quran/surah-search';
import type { ContentDatabase } from '@/types/content';

/** Returns the number of the surah that the first matching entry of `names` names in full, in any common spelling. */
export async function lookUpSurahName(database: ContentDatabase, names: string[]): Promise<number | null> {
  const [row] = await database.queryRows<{ surah: number }>(
    `SELECT surah FROM json_each(?) AS candidate CROSS JOIN search_surah_name ON name_key = value
     ORDER BY candidate.rowid, surah LIMIT 1`,
    [JSON.stringify(names.flatMap(listNameKeys))],
  );
  return row?.surah ?? null;
}
