import type { VerseRange } from './quran';

export type WordStatus = 'correct' | 'missed' | 'wrong';

export interface RecitationResult {
  /** The percentage of correct words, from 0 to 100. */
  score: number;
  wordResults: { status: WordStatus }[];
}

export interface RecitationProgress {
  /** One entry per word of the range; null until the word is reached. */
  statuses: (WordStatus | null)[];
  /** The index of the word that the reciter should say next. It equals the word count at the end of the range. */
  nextWordIndex: number;
}

export const TEXT_MODES = ['shown', 'firstWords', 'hidden'] as const;

export type TextMode = (typeof TEXT_MODES)[number];

export interface ScoredRange extends VerseRange {
  score: number;
  textMode: TextMode;
  atMs: number;
}

export interface MemorizeAttempt extends ScoredRange {
  id: string;
  /** The initial of each word's status, in reading order: "ccmw". */
  wordResults: string;
}

/** The spaced-repetition state of one range. `stability` and `difficulty` are the FSRS memory parameters. */
export interface Review extends VerseRange {
  stability: number;
  difficulty: number;
  reviewedAtMs: number;
  dueAtMs: number;
}

export interface SurahProgress {
  best: ScoredRange;
  latest: ScoredRange;
  /** "3:4x2;" for word 4 of verse 3 missed twice, and so on, most often missed first. Only one screen parses it. */
  mistakes: string;
  reviews: Review[];
}
