import type { ContentDatabase } from '@/types/content';

import { type Expansion, parseExpansions } from './search-index';

/** A lexicon topic, one of whose names is contained in the query. */
export interface TopicMatch {
  id: number;
  /** The stems or the roots of that name. */
  terms: string[];
  /** 1 for stems, and less for roots. */
  confidence: number;
  /** The topic's names as they occur in the texts. */
  expansions: Expansion[];
  /** The document ids of the topic's verses, most relevant first. */
  verseIds: number[];
}

interface TopicRow {
  id: number;
  terms: string;
  confidence: number;
  expansions: string;
  verse_ids: string;
}

/** Returns a match for each topic name whose terms are all in `queryTerms`. */
export async function matchTopics(database: ContentDatabase, queryTerms: string[]): Promise<TopicMatch[]> {
  const rows = await database.queryRows<TopicRow>(
    `WITH query_term AS MATERIALIZED (SELECT value FROM json_each(?))
     SELECT id, terms, confidence, expansions, verse_ids FROM search_topic_name JOIN search_topic ON id = topic_id
     WHERE first_term IN query_term AND NOT EXISTS (SELECT 1 FROM json_each(terms) WHERE value NOT IN query_term)`,
    [JSON.stringify(queryTerms)],
  );
  return rows.map((row) => ({
    id: row.id,
    terms: JSON.parse(row.terms) as string[],
    confidence: row.confidence,
    expansions: parseExpansions(row.expansions),
    verseIds: JSON.parse(row.verse_ids) as number[],
  }));
}
