import type { ContentDatabase } from '@/types/content';

import { rankHadith } from './document-ranking';
import { planQuery, type QueryPlan } from './query-plan';
import { isSearchable, type SearchOptions } from './verse-search';

export interface HadithResult {
  collection: string;
  number: number;
  title: string;
  translation: string;
  /** From 0 to about 1: the share of the query that the hadith matches. */
  textCoverage: number;
}

export async function findHadith(
  database: ContentDatabase,
  plan: QueryPlan,
  { language, limit }: SearchOptions,
): Promise<HadithResult[]> {
  const matches = await rankHadith(database, plan, limit);
  const [titleColumn, translationColumn] = language === 'id' ? ['title_id', 'trans_id'] : ['title_en', 'trans_en'];
  return database.queryRows(
    `SELECT collection, number, ${titleColumn} AS title, ${translationColumn} AS translation, result.value ->> 1 AS textCoverage
     FROM json_each(?) AS result CROSS JOIN hadith ON hadith.id = result.value ->> 0 ORDER BY result.key`,
    [JSON.stringify(matches.map(({ id, textCoverage }) => [id, textCoverage]))],
  );
}

/** Returns the best hadith of all collections for words or a question in English, Indonesian or Arabic. */
export async function searchHadith(
  database: ContentDatabase,
  query: string,
  options: SearchOptions,
): Promise<HadithResult[]> {
  if (!isSearchable(query, options.limit)) return [];
  return findHadith(database, await planQuery(database, query, options.language), options);
}
