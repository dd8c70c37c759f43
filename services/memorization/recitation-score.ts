import { maxBy, range } from 'es-toolkit';

import type { RecitationResult, RecitationProgress, WordStatus } from '@/types/memorization';

import { advanceBeam, type Beam, findBestPredecessor, type Match, ROOT_MATCH } from './recitation-alignment';
import { buildRecitationIndex } from './recitation-index';
import { splitTokens } from './spoken-forms';

/** How many unmatched words a wrong token is compared with. */
const SUBSTITUTION_CANDIDATE_COUNT = 4;

export interface RecitationScorer {
  /** Replaces the text of the current utterance. `isFinal` ends the utterance, so that the next text follows it. */
  updateUtterance(text: string, isFinal: boolean): RecitationProgress;
  /** Scores everything heard so far; the words that were not reached count as missed. */
  getResult(): RecitationResult;
}

/** A match whose statuses are written, with the values that it overwrote from `offset` on. */
interface AppliedMatch {
  match: Match;
  offset: number;
  previousStatuses: (WordStatus | null)[];
}

/** Returns the share of letters that two keys have in common, from 0 to 1. */
function getSimilarity(firstKey: string, secondKey: string): number {
  const sharedCount = [...firstKey].filter((letter) => secondKey.includes(letter)).length;
  return sharedCount / Math.max(firstKey.length, secondKey.length);
}

/** Labels the unmatched `wordKeys`: each of the unmatched `tokens` makes a similar word wrong, and the rest are missed. */
function labelGap(wordKeys: string[], tokens: string[]): WordStatus[] {
  const statuses = new Array<WordStatus>(wordKeys.length).fill(tokens.length < wordKeys.length ? 'missed' : 'wrong');
  if (tokens.length >= wordKeys.length) return statuses;

  let nextIndex = 0;
  tokens.forEach((token, tokenIndex) => {
    const indexLimit = wordKeys.length - (tokens.length - tokenIndex - 1);
    const candidateIndexes = range(nextIndex, Math.min(indexLimit, nextIndex + SUBSTITUTION_CANDIDATE_COUNT));
    const wrongIndex = maxBy(candidateIndexes, (index) => getSimilarity(token, wordKeys[index]!)) ?? nextIndex;
    statuses[wrongIndex] = 'wrong';
    nextIndex = wrongIndex + 1;
  });
  return statuses;
}

/** Creates the scorer of one recitation. `expectedWords` are vocalized imla'i words. */
export function createRecitationScorer(expectedWords: readonly string[]): RecitationScorer {
  const index = buildRecitationIndex(expectedWords);
  const { wordKeys, rangeStart } = index;
  const tokens: string[] = [];
  const beams: Beam[] = [[ROOT_MATCH]];
  const statuses = new Array<WordStatus | null>(wordKeys.length).fill(null);
  const appliedMatches: AppliedMatch[] = [{ match: ROOT_MATCH, offset: 0, previousStatuses: [] }];
  let utteranceStart = 0;

  /** Aligns only the tokens that differ from the preceding text of the utterance. */
  function replaceUtteranceTokens(utteranceTokens: string[]): void {
    const firstChangedIndex = utteranceTokens.findIndex((token, offset) => token !== tokens[utteranceStart + offset]);
    const unchangedCount = firstChangedIndex < 0 ? utteranceTokens.length : firstChangedIndex;
    tokens.length = utteranceStart + unchangedCount;
    beams.length = tokens.length + 1;
    for (const token of utteranceTokens.slice(unchangedCount)) {
      tokens.push(token);
      beams.push(advanceBeam(index, tokens, beams));
    }
  }

  function applyMatch(match: Match): void {
    const previous = match.previous ?? ROOT_MATCH;
    const offset = Math.min(previous.end, match.start);
    appliedMatches.push({ match, offset, previousStatuses: statuses.slice(offset, match.end) });

    const gapStart = Math.max(previous.end, rangeStart);
    if (gapStart < match.start) {
      labelGap(wordKeys.slice(gapStart, match.start), tokens.slice(previous.tokenEnd, match.tokenStart)).forEach(
        (status, gapOffset) => {
          // A word that was right before a restart stays right when its repetition is misheard.
          if (status === 'missed' || statuses[gapStart + gapOffset] !== 'correct')
            statuses[gapStart + gapOffset] = status;
        },
      );
    }
    statuses.fill('correct', match.start, match.end);
  }

  /** Makes `statuses` describe the chain that ends in `lastMatch`, by changing only where it left the applied chain. */
  function applyChain(lastMatch: Match): void {
    const newMatches: Match[] = [];
    let sharedMatch = lastMatch;
    while (appliedMatches[sharedMatch.depth]?.match !== sharedMatch) {
      newMatches.push(sharedMatch);
      sharedMatch = sharedMatch.previous ?? ROOT_MATCH;
    }
    for (const { offset, previousStatuses } of appliedMatches.splice(sharedMatch.depth + 1).reverse()) {
      previousStatuses.forEach((status, statusOffset) => (statuses[offset + statusOffset] = status));
    }
    newMatches.reverse().forEach(applyMatch);
  }

  return {
    updateUtterance(text, isFinal) {
      replaceUtteranceTokens(splitTokens(text));
      if (isFinal) utteranceStart = tokens.length;
      const bestMatch = beams[tokens.length]![0]!;
      applyChain(bestMatch);
      return { statuses: statuses.slice(rangeStart), nextWordIndex: Math.max(0, bestMatch.end - rangeStart) };
    },

    getResult() {
      const lastMatch = findBestPredecessor(index, beams[tokens.length]!, wordKeys.length, tokens.length).match;
      applyChain(lastMatch);
      const gapStart = Math.max(lastMatch.end, rangeStart);
      const gapStatuses = labelGap(wordKeys.slice(gapStart), tokens.slice(lastMatch.tokenEnd));
      const finalStatuses = range(rangeStart, wordKeys.length).map(
        (wordIndex) => statuses[wordIndex] ?? gapStatuses[wordIndex - gapStart] ?? 'missed',
      );

      const correctCount = finalStatuses.filter((status) => status === 'correct').length;
      return {
        score: correctCount === 0 ? 0 : (100 * correctCount) / finalStatuses.length,
        wordResults: finalStatuses.map((status) => ({ status })),
      };
    },
  };
}

/** Scores a whole `transcript`. The score is the percentage of `expectedWords` that are correct. */
export function scoreRecitation(expectedWords: readonly string[], transcript: string): RecitationResult {
  const scorer = createRecitationScorer(expectedWords);
  scorer.updateUtterance(transcript, true);
  return scorer.getResult();
}
