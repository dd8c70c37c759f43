import { groupBy } from 'es-toolkit';

import type { ContentDatabase } from '@/types/content';

import { decodePostingList, type Posting, POSTING_SCORE_SCALE } from './posting-list';
import type { ProximityClause, QueryPlan, TermClause } from './query-plan';
import { DOCUMENT_COUNT, type DocumentKind, ROWID_OFFSETS } from './search-index';

/** The best alternative for a word counts in full, and each further one by this much. */
const FURTHER_ALTERNATIVE_WEIGHT = 0.15;
/** How much of a document's score depends on its matching every part of the query. */
const COVERAGE_WEIGHT = 0.8;

/** How well each document's own text matches a query. `scores` and `coverages` are indexed by document id. */
export interface TextScores {
  matchedIds: number[];
  scores: Float64Array;
  /** From 0 to about 1: the share of the query that the document matches. */
  coverages: Float64Array;
  maximumCoverage: number;
}

async function loadPostingLists(
  database: ContentDatabase,
  kind: DocumentKind,
  clauses: TermClause[],
): Promise<Map<string, Uint16Array>> {
  if (clauses.length === 0) return new Map();
  const rows = await database.queryRows<{ term: string; postings: Uint8Array }>(
    `SELECT term, ${kind}_postings AS postings FROM json_each(?) CROSS JOIN search_term ON term = value
     WHERE length(postings) > 0`,
    [JSON.stringify(clauses.map(({ term }) => term))],
  );
  return new Map(rows.map(({ term, postings }) => [term, decodePostingList(postings)]));
}

/** Returns a weighted score for each pair of a clause and a document that matches it. */
async function matchProximityClauses(
  database: ContentDatabase,
  kind: DocumentKind,
  clauses: ProximityClause[],
): Promise<Posting[]> {
  if (clauses.length === 0) return [];
  const offset = ROWID_OFFSETS[kind];
  return database.queryRows(
    `SELECT search_document.id - ${offset} AS id, -bm25(search_index) * prior * (value ->> 1) AS score
     FROM json_each(?) CROSS JOIN search_index(value ->> 0) CROSS JOIN search_document ON search_document.id = search_index.rowid
     WHERE search_index.rowid BETWEEN ${offset + 1} AND ${offset + DOCUMENT_COUNT}`,
    [JSON.stringify(clauses.map(({ expression, weight }) => [expression, weight]))],
  );
}

/** Sums the matches of `clauses`, which must be in descending order of coverage. */
function sumTermScores(
  clauses: TermClause[],
  postingLists: Map<string, Uint16Array>,
): Omit<TextScores, 'maximumCoverage'> {
  const matchedIds: number[] = [];
  const scores = new Float64Array(DOCUMENT_COUNT);
  const coverages = new Float64Array(DOCUMENT_COUNT);
  const bestScores = new Float64Array(DOCUMENT_COUNT);
  for (const alternatives of Object.values(groupBy(clauses, ({ keywordIndex }) => keywordIndex))) {
    bestScores.fill(0);
    for (const { term, coverage } of alternatives) {
      const postings = postingLists.get(term) ?? [];
      const weight = coverage / POSTING_SCORE_SCALE;
      const { length } = postings;
      for (let index = 0; index < length; index += 2) {
        const id = postings[index]!;
        const score = postings[index + 1]! * weight;
        const bestScore = bestScores[id]!;
        const totalScore = scores[id]!;
        if (totalScore === 0) matchedIds.push(id);
        if (bestScore === 0) coverages[id]! += coverage;
        if (score > bestScore) bestScores[id] = score;
        const weakerScore = score > bestScore ? bestScore : score;
        scores[id] = totalScore + score - (1 - FURTHER_ALTERNATIVE_WEIGHT) * weakerScore;
      }
    }
  }
  return { matchedIds, scores, coverages };
}

/** Scores the verses or the hadith that match a clause of `plan`. */
export async function scoreText(database: ContentDatabase, kind: DocumentKind, plan: QueryPlan): Promise<TextScores> {
  const [postingLists, proximityMatches] = await Promise.all([
    loadPostingLists(database, kind, plan.termClauses),
    matchProximityClauses(database, kind, plan.proximityClauses),
  ]);
  const { matchedIds, scores, coverages } = sumTermScores(plan.termClauses, postingLists);
  for (const { id, score } of proximityMatches) {
    if (scores[id] === 0) matchedIds.push(id);
    scores[id]! += score;
  }
  let maximumCoverage = 0;
  matchedIds.forEach((id) => {
    const coverage = coverages[id]!;
    scores[id]! *= 1 - COVERAGE_WEIGHT + COVERAGE_WEIGHT * coverage;
    if (coverage > maximumCoverage) maximumCoverage = coverage;
  });
  return { matchedIds, scores, coverages, maximumCoverage };
}
