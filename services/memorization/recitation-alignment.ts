/**
 * Aligns a transcript with the expected words by beam search. A hypothesis is a chain of exact matches; it gains a
 * point per matched word and pays for each gap. The work per token is bounded, whatever the length of the range.
 */
import type { RecitationIndex, WordSpan } from './recitation-index';

/** "كاف ها يا عين صاد" is five tokens for one word. */
const MAX_SPAN_TOKEN_COUNT = 5;
const BEAM_WIDTH = 12;
const OCCURRENCES_BEHIND = 2;
const OCCURRENCES_AHEAD = 4;

// Penalties are in points. Integers keep ties exact.
const POINTS_PER_WORD = 10;
const UNMATCHED_WORD_PENALTY = 2;
const EXTRA_TOKENS_PENALTY = 3;
const OMISSION_PENALTY = 7;
/** High enough that words said in the wrong order are not explained as a restart. */
const RESTART_PENALTY = 15;
const RESTARTED_WORD_PENALTY = 1;
/** Four matching words prove a jump of any length. */
const MAX_PENALTY = 30;
const BEAM_MARGIN = MAX_PENALTY + POINTS_PER_WORD;

/** The last match of a hypothesis: tokens `tokenStart` to `tokenEnd` spell words `start` to `end`. */
export interface Match extends WordSpan {
  tokenStart: number;
  tokenEnd: number;
  points: number;
  /** The number of matches in the chain, this one included. */
  depth: number;
  previous: Match | null;
}

/** The surviving hypotheses, best first. It is never empty. */
export type Beam = readonly Match[];

export const ROOT_MATCH: Match = { start: 0, end: 0, tokenStart: 0, tokenEnd: 0, points: 0, depth: 0, previous: null };

/** Returns the penalty for continuing after `previous` at word `wordIndex` and token `tokenIndex`. */
function getGapPenalty(index: RecitationIndex, previous: Match, wordIndex: number, tokenIndex: number): number {
  let wordCount = wordIndex - previous.end;
  if (wordCount < 0) return Math.min(MAX_PENALTY, RESTART_PENALTY - wordCount * RESTARTED_WORD_PENALTY);

  // Leaving out a whole opening formula is free.
  if (previous.end < index.rangeStart && index.entryIndexes.includes(previous.end)) {
    wordCount = wordIndex - Math.max(...index.entryIndexes.filter((entryIndex) => entryIndex <= wordIndex));
  }
  const tokenCount = tokenIndex - previous.tokenEnd;
  const lengthPenalty = wordCount > tokenCount ? OMISSION_PENALTY : wordCount < tokenCount ? EXTRA_TOKENS_PENALTY : 0;
  return Math.min(MAX_PENALTY, lengthPenalty + wordCount * UNMATCHED_WORD_PENALTY);
}

/** Returns the hypothesis in `beam` that best continues at `wordIndex` and `tokenIndex`, with its points after the gap. */
export function findBestPredecessor(
  index: RecitationIndex,
  beam: Beam,
  wordIndex: number,
  tokenIndex: number,
): { match: Match; points: number } {
  let match = ROOT_MATCH;
  let points = -Infinity;
  for (let rank = 0; rank < beam.length && beam[rank]!.points > points; rank++) {
    const candidate = beam[rank]!;
    const candidatePoints = candidate.points - getGapPenalty(index, candidate, wordIndex, tokenIndex);
    if (candidatePoints > points) {
      match = candidate;
      points = candidatePoints;
    }
  }
  return { match, points };
}

/** Returns the few `spans` around `wordIndex`. A rare word or phrase is therefore found anywhere in the range. */
function listNearestSpans(spans: WordSpan[], wordIndex: number): WordSpan[] {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (spans[middle]!.start < wordIndex) low = middle + 1;
    else high = middle;
  }
  return spans.slice(Math.max(0, low - OCCURRENCES_BEHIND), low + OCCURRENCES_AHEAD);
}

/** Adds `match` to the sorted `beam`, unless a hypothesis that ends at the same word is at least as good. */
function insertMatch(beam: Match[], match: Match): void {
  for (let rank = 0; rank < beam.length; rank++) {
    if (beam[rank]!.end !== match.end) continue;
    if (beam[rank]!.points >= match.points) return;
    beam.splice(rank, 1);
    break;
  }
  let rank = 0;
  while (rank < beam.length && beam[rank]!.points >= match.points) rank++;
  beam.splice(rank, 0, match);
}

/** Returns the beam after one more token. `beams[n]` is the beam after the first n `tokens`. */
export function advanceBeam(index: RecitationIndex, tokens: readonly string[], beams: readonly Beam[]): Beam {
  const tokenEnd = beams.length;
  const nextBeam = beams[tokenEnd - 1]!.slice();
  let key = '';

  for (let tokenStart = tokenEnd - 1; tokenStart >= Math.max(0, tokenEnd - MAX_SPAN_TOKEN_COUNT); tokenStart--) {
    key = tokens[tokenStart] + key;
    const spans = index.spansByKey.get(key);
    if (!spans) continue;

    const beam = beams[tokenStart]!;
    for (const { start, end } of listNearestSpans(spans, beam[0]!.end)) {
      const predecessor = findBestPredecessor(index, beam, start, tokenStart);
      const points = predecessor.points + POINTS_PER_WORD * Math.max(end - start, tokenEnd - tokenStart);
      const previous = predecessor.match;
      insertMatch(nextBeam, { start, end, tokenStart, tokenEnd, points, depth: previous.depth + 1, previous });
    }
  }

  const minPoints = nextBeam[0]!.points - BEAM_MARGIN;
  while (nextBeam.length > BEAM_WIDTH || nextBeam[nextBeam.length - 1]!.points < minPoints) nextBeam.pop();
  return nextBeam;
}
