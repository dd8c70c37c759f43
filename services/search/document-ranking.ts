import type { ContentDatabase } from '@/types/content';

import type { QueryPlan } from './query-plan';
import { scoreText } from './text-scores';

const NEIGHBOUR_WEIGHT = 0.2;
/** A document is dropped when its coverage is below this share of the best coverage. */
const MINIMUM_RELATIVE_COVERAGE = 0.3;

export interface RankedDocument {
  id: number;
  /** The share of the query that the document's text matches, plus the share that names topics of the verse. */
  coverage: number;
}

/** Returns the `count` ids with the highest scores, best first. */
function selectBestIds(ids: number[], scores: Float64Array, count: number): number[] {
  // Sorting a typed array calls no comparator, so it finds the threshold several times faster than sorting the ids.
  const sortedScores = new Float64Array(ids.map((id) => scores[id]!)).sort();
  const minimumScore = sortedScores[ids.length - count] ?? 0;
  return ids
    .filter((id) => scores[id]! >= minimumScore)
    .sort((first, second) => scores[second]! - scores[first]! || first - second)
    .slice(0, count);
}

/** Ranks verses by their own text, the text of the adjacent verses, and the topics that list them. */
export async function rankVerses(database: ContentDatabase, plan: QueryPlan, limit: number): Promise<RankedDocument[]> {
  const { matchedIds, scores: textScores, coverages, maximumCoverage } = await scoreText(database, 'verse', plan);
  const scores = new Float64Array(textScores.length);
  plan.boostsByVerseId.forEach((boost, id) => {
    if (textScores[id] === 0) matchedIds.push(id);
    scores[id] = boost.score;
    coverages[id]! += boost.coverage;
  });
  const ids = matchedIds.filter((id) => coverages[id]! >= MINIMUM_RELATIVE_COVERAGE * maximumCoverage);
  ids.forEach((id) => {
    scores[id]! += textScores[id]! + NEIGHBOUR_WEIGHT * (textScores[id - 1]! + textScores[id + 1]!);
  });
  return selectBestIds(ids, scores, limit).map((id) => ({ id, coverage: coverages[id]! }));
}

/** Ranks hadith by their title, narrator and text. The returned ids are `hadith.id` values. */
export async function rankHadith(database: ContentDatabase, plan: QueryPlan, limit: number): Promise<RankedDocument[]> {
  const { matchedIds, scores, coverages, maximumCoverage } = await scoreText(database, 'hadith', plan);
  const ids = matchedIds.filter((id) => coverages[id]! >= MINIMUM_RELATIVE_COVERAGE * maximumCoverage);
  return selectBestIds(ids, scores, limit).map((id) => ({ id, coverage: coverages[id]! }));
}
