import { keyBy, range, sortBy } from 'es-toolkit';

import { getAyahCount, SURAH_COUNT } from '@/services/quran/verse-reference';
import type { Review, SurahProgress } from '@/types/memorization';
import type { VerseRange } from '@/types/quran';
import { addDays, getStartOfDayMs, type LocalDate } from '@/utils/local-date';

import { JUZ_AMMA_FIRST_SURAH, suggestNextRange, suggestRange } from './range-words';
import { REMEMBERED_SCORE } from './review-schedule';

const UPCOMING_REVIEW_COUNT = 3;
const MAX_LISTED_REVIEW_COUNT = 10;

export interface NextStep {
  kind: 'first' | 'review' | 'again' | 'byHeart' | 'next';
  range: VerseRange;
}

interface MemorizationPlan {
  nextStep: NextStep;
  /** The due reviews, the longest overdue first, then the next few; `MAX_LISTED_REVIEW_COUNT` at most. */
  reviews: Review[];
  /** Includes the due reviews that are not listed. */
  dueCount: number;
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
  if (latest.score < REMEMBERED_SCORE) return { kind: 'again', range: latest };
  if (latest.textMode !== 'hidden') return { kind: 'byHeart', range: latest };
  return { kind: 'next', range: suggestNewRange(latest, progressList) };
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
  const endOfTodayMs = getStartOfDayMs(addDays(today, 1), timeZone);
  const dueReviews = reviews.filter((review) => review.dueAtMs < endOfTodayMs);
  return {
    nextStep: chooseNextStep(dueReviews[0], progressList),
    reviews: reviews.slice(0, Math.min(dueReviews.length + UPCOMING_REVIEW_COUNT, MAX_LISTED_REVIEW_COUNT)),
    dueCount: dueReviews.length,
  };
}
