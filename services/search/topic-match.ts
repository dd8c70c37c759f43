import { isSubset } from 'es-toolkit';

import type { ContentDatabase } from '@/types/content';

import { type Expansion, parseExpansions } from './search-index';

/** A lexicon topic, one of whose names is contained in the query. */
export interface TopicMatch {
  id: number;
  /** The terms of that name. */
  terms: string[];
  /** True when another matched name includes these terms and more, as "day of judgment" includes "judgment". */
  isPartOfLongerName: boolean;
  /** The topic's names as they occur in the texts. */
  expansions: Expansion[];
  /** The document ids of the topic's verses, most relevant first. */
  verseIds: number[];
}

interface TopicRow {
  id: number;
  terms: string;
  expansions: string;
  verse_ids: string;
}

/** Returns a match for each topic name whose terms are all in `queryTerms`. */
export async function matchTopics(database: ContentDatabase, queryTerms: string[]): Promise<TopicMatch[]> {
  const rows = await database.queryRows<TopicRow>(
    `WITH query_term AS MATERIALIZED (SELECT value FROM json_each(?))
     SELECT id, terms, expansions, verse_ids FROM search_topic_name JOIN search_topic ON id = topic_id
     WHERE first_term IN query_term AND NOT EXISTS (SELECT 1 FROM json_each(terms) WHERE value NOT IN query_term)`,
    [JSON.stringify(queryTerms)],
  );
  const names = rows.map((row) => ({ row, terms: JSON.parse(row.terms) as string[] }));
  return names.map(({ row, terms }) => ({
    id: row.id,
    terms,
    isPartOfLongerName: names.some((other) => other.terms.length > terms.length && isSubset(other.terms, terms)),
    expansions: parseExpansions(row.expansions),
    verseIds: JSON.parse(row.verse_ids) as number[],
  }));
}
