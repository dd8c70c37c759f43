import type { ContentDatabase } from '@/types/content';

import type { QueryPlan } from './query-plan';
import { HADITH_ID_OFFSET, MAXIMUM_RESULT_COUNT } from './search-index';

/** The best alternative for a word counts in full, and each further one by this much. */
const FURTHER_ALTERNATIVE_WEIGHT = 0.15;
/** How much of a document's score depends on its matching every part of the query. */
const COVERAGE_WEIGHT = 0.8;
const NEIGHBOUR_WEIGHT = 0.2;
/** A document is dropped when its coverage is below this share of the best coverage. */
const MINIMUM_RELATIVE_COVERAGE = 0.3;

export interface RankedDocument {
  id: number;
  score: number;
  /** From 0 to about 1: the share of the query that the document's text matches. */
  textCoverage: number;
  /** The share of the query that names topics of this verse. */
  topicCoverage: number;
}

const RANKING_SQL = `
  WITH clause AS MATERIALIZED (
    SELECT value ->> 0 AS group_index, value ->> 1 AS expression, value ->> 2 AS weight, value ->> 3 AS coverage
    FROM json_each(?)
  ),
  hit AS MATERIALIZED (
    SELECT search_index.rowid AS id, group_index, -bm25(search_index) * weight AS score, coverage
    FROM clause CROSS JOIN search_index
    WHERE search_index MATCH expression AND search_index.rowid BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)
  ),
  group_hit AS (
    SELECT id, max(score) + ${FURTHER_ALTERNATIVE_WEIGHT} * (sum(score) - max(score)) AS score, max(coverage) AS coverage
    FROM hit GROUP BY id, group_index
  ),
  document AS (SELECT id, sum(score) AS score, sum(coverage) AS coverage FROM group_hit GROUP BY id)
  SELECT id, score * prior * (1 - ${COVERAGE_WEIGHT} + ${COVERAGE_WEIGHT} * coverage) AS score, coverage AS textCoverage, 0 AS topicCoverage
  FROM document JOIN search_document USING (id)
  ORDER BY id IN (SELECT value FROM json_each(?)) DESC, 2 DESC, id LIMIT ?`;

function scoreText(
  database: ContentDatabase,
  plan: QueryPlan,
  idRange: [number, number],
  limit: number,
): Promise<RankedDocument[]> {
  const clauses = plan.clauses.map(({ groupIndex, expression, weight, coverage }) => [
    groupIndex,
    expression,
    weight,
    coverage,
  ]);
  const boostedIds = [...plan.boostsByVerseId.keys()];
  return database.queryRows(RANKING_SQL, [
    JSON.stringify(clauses),
    ...idRange,
    JSON.stringify(boostedIds),
    limit + boostedIds.length,
  ]);
}

function selectBest(documents: RankedDocument[], limit: number): RankedDocument[] {
  const minimumCoverage = MINIMUM_RELATIVE_COVERAGE * Math.max(0, ...documents.map(({ textCoverage }) => textCoverage));
  return documents
    .filter(({ textCoverage, topicCoverage }) => textCoverage + topicCoverage >= minimumCoverage)
    .sort((first, second) => second.score - first.score || first.id - second.id)
    .slice(0, Math.min(limit, MAXIMUM_RESULT_COUNT));
}

/** Ranks verses by their own text, the text of the adjacent verses, and the topics that list them. */
export async function rankVerses(database: ContentDatabase, plan: QueryPlan, limit: number): Promise<RankedDocument[]> {
  const textMatches = await scoreText(database, plan, [1, HADITH_ID_OFFSET], MAXIMUM_RESULT_COUNT);
  const matchesById = new Map(textMatches.map((match) => [match.id, match]));
  const getTextScore = (id: number): number => matchesById.get(id)?.score ?? 0;

  const documents = [...new Set([...matchesById.keys(), ...plan.boostsByVerseId.keys()])].map((id) => {
    const boost = plan.boostsByVerseId.get(id);
    return {
      id,
      score: getTextScore(id) + NEIGHBOUR_WEIGHT * (getTextScore(id - 1) + getTextScore(id + 1)) + (boost?.score ?? 0),
      textCoverage: matchesById.get(id)?.textCoverage ?? 0,
      topicCoverage: boost?.coverage ?? 0,
    };
  });
  return selectBest(documents, limit);
}

/** Ranks hadith by their title, narrator and text. The returned ids are `hadith.id` values. */
export async function rankHadith(database: ContentDatabase, plan: QueryPlan, limit: number): Promise<RankedDocument[]> {
  const textMatches = await scoreText(database, plan, [HADITH_ID_OFFSET + 1, 2 * HADITH_ID_OFFSET], limit);
  return selectBest(textMatches, limit).map((match) => ({ ...match, id: match.id - HADITH_ID_OFFSET }));
}
