import type { ContentDatabase } from '@/types/content';

import { rankHadith } from './document-ranking';
import { planQuery, type QueryPlan } from './query-plan';
import { isSearchable, type SearchOptions } from './verse-search';

export interface HadithResult {
  collection: string;
  number: number;
  /** From 0 to about 1: the share of the query that the hadith matches. */
  coverage: number;
}

export async function findHadith(database: ContentDatabase, plan: QueryPlan, limit: number): Promise<HadithResult[]> {
  return database.queryRows(
    `SELECT collection, number, value ->> 'coverage' AS coverage
     FROM json_each(?) AS result CROSS JOIN hadith ON hadith.id = value ->> 'id' ORDER BY result.rowid`,
    [JSON.stringify(await rankHadith(database, plan, limit))],
  );
}

/** Returns the best hadith of all collections for words or a question in English, Indonesian or Arabic. */
export async function searchHadith(
  database: ContentDatabase,
  query: string,
  { language, limit }: SearchOptions,
): Promise<HadithResult[]> {
  if (!isSearchable(query, limit)) return [];
  return findHadith(database, await planQuery(database, query, language), limit);
}
