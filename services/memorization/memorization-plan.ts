import { keyBy, range, sortBy } from 'es-toolkit';

import { getAyahCount, SURAH_COUNT } from '@/services/quran/verse-reference';
import type { Review, SurahProgress } from '@/types/memorization';
import type { VerseRange } from '@/types/quran';
import type { LocalDate } from '@/utils/local-date';

import { JUZ_AMMA_FIRST_SURAH, suggestNextRange, suggestRange } from './range-words';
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

/** Lists `surah` and those to learn after it: forwards up to Juz 'Amma or backwards within it, then from An-Nas down. */
function listSurahsFrom(surah: number): number[] {
  const remainingSurahs = range(SURAH_COUNT, 0, -1);
  if (surah === 1) return [surah, ...remainingSurahs];
  const step = surah < JUZ_AMMA_FIRST_SURAH ? 1 : -1;
  const end = step === 1 ? JUZ_AMMA_FIRST_SURAH : JUZ_AMMA_FIRST_SURAH - 1;
  return [...range(surah, end, step), ...remainingSurahs];
}

/** Skips the verses that were recited before, because `latest` is often the review of an early range. */
function suggestNewRange(latest: VerseRange, progressList: SurahProgress[]): VerseRange {
  const progressBySurah = keyBy(progressList, (progress) => progress.latest.surah);
  for (const [index, surah] of listSurahsFrom(latest.surah).entries()) {
    const progress = progressBySurah[surah];
    const recitedRanges = progress ? [progress.best, progress.latest, ...progress.reviews] : [];
    const newAyah = range(index === 0 ? latest.toAyah + 1 : 1, getAyahCount(surah) + 1).find((ayah) =>
      recitedRanges.every(({ fromAyah, toAyah }) => ayah < fromAyah || ayah > toAyah),
    );
    if (newAyah) return suggestRange(surah, newAyah);
  }
  return suggestNextRange(latest);
}

function chooseNextStep(dueReview: Review | undefined, progressList: SurahProgress[]): NextStep {
  const [progress] = progressList;
  if (dueReview) return { kind: 'review', range: dueReview };
  if (!progress) return { kind: 'first', range: suggestRange(1) };
  const { latest } = progress;
  const isRemembered = latest.score >= REMEMBERED_SCORE && latest.textMode === 'hidden';
  return isRemembered
    ? { kind: 'next', range: suggestNewRange(latest, progressList) }
    : { kind: 'again', range: latest };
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
    nextStep: chooseNextStep(dueReviews[0], progressList),
    reviews: reviews.slice(0, dueReviews.length + UPCOMING_REVIEW_COUNT),
  };
}
