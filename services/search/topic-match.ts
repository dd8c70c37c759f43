import type { ContentDatabase } from '@/types/content';

/** A lexicon topic, one of whose names is contained in the query. Only the JSON of the best topics is ever parsed. */
export interface TopicMatch {
  id: number;
  /** The stems or the roots of that name. */
  terms: string[];
  /** 1 for stems, and less for roots. */
  confidence: number;
  /** A JSON array of `Expansion`: the topic's names as they occur in the texts. */
  expansions: string;
  /** A JSON array of the document ids of the topic's verses, most relevant first. */
  verseIds: string;
}

/** Returns a match for each topic name whose terms are all in `queryTerms`. */
export async function matchTopics(database: ContentDatabase, queryTerms: string[]): Promise<TopicMatch[]> {
  const rows = await database.queryRows<Omit<TopicMatch, 'terms'> & { terms: string }>(
    `WITH query_term AS MATERIALIZED (SELECT value FROM json_each(?))
     SELECT id, terms, confidence, expansions, verse_ids AS verseIds FROM search_topic_name JOIN search_topic ON id = topic_id
     WHERE first_term IN query_term AND NOT EXISTS (SELECT 1 FROM json_each(terms) WHERE value NOT IN query_term)`,
    [JSON.stringify(queryTerms)],
  );
  return rows.map((row) => ({ ...row, terms: JSON.parse(row.terms) as string[] }));
}
