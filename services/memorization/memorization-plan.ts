import { sortBy } from 'es-toolkit';

import type { Review, SurahProgress } from '@/types/memorization';
import type { VerseRange } from '@/types/quran';
import type { LocalDate } from '@/utils/local-date';

import { suggestNextRange, suggestRange } from './range-words';
import { countDaysUntilReview, REMEMBERED_SCORE } from './review-schedule';

const UPCOMING_REVIEW_COUNT = 3;

export interface NextStep {
  kind: 'first' | 'review' | 'again' | 'next';
  range: VerseRange;
}

interface MemorizationPlan {
  nextStep: NextStep;
  /** Every due review, the longest overdue first, then the next few. */
  reviews: Review[];
}

function chooseNextStep(dueReview: Review | undefined, progress: SurahProgress | undefined): NextStep {
  if (dueReview) return { kind: 'review', range: dueReview };
  if (!progress) return { kind: 'first', range: suggestRange(1) };
  const { latest } = progress;
  const isRemembered = latest.score >= REMEMBERED_SCORE && latest.textMode === 'hidden';
  return isRemembered ? { kind: 'next', range: suggestNextRange(latest) } : { kind: 'again', range: latest };
}

/** `progressList` has the most recently recited surah first. */
export function createMemorizationPlan(
  progressList: SurahProgress[],
  today: LocalDate,
  timeZone: string,
): MemorizationPlan {
  const reviews = sortBy(
    progressList.flatMap((progress) => progress.reviews),
    ['dueAtMs'],
  );
  const dueReviews = reviews.filter((review) => countDaysUntilReview(review, today, timeZone) <= 0);
  return {
    nextStep: chooseNextStep(dueReviews[0], progressList[0]),
    reviews: reviews.slice(0, dueReviews.length + UPCOMING_REVIEW_COUNT),
  };
}
