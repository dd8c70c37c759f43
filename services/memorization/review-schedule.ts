import { type Card, createEmptyCard, fsrs, type Grade, Rating, State } from 'ts-fsrs';

import type { MemorizeAttempt, Review } from '@/types/memorization';
import type { VerseRange } from '@/types/quran';
import { countDaysBetween, type LocalDate, toLocalDate } from '@/utils/local-date';

/** From this score on, a range counts as remembered. */
export const REMEMBERED_SCORE = 90;
export const PARTLY_REMEMBERED_SCORE = 70;

// Reviews are whole days apart, and a range is revisited at least twice a year.
const scheduler = fsrs({ enable_short_term: false, maximum_interval: 180 });

function getGrade({ score, textMode }: MemorizeAttempt): Grade {
  if (textMode === 'shown' || score < PARTLY_REMEMBERED_SCORE) return Rating.Again;
  return score >= REMEMBERED_SCORE && textMode === 'hidden' ? Rating.Good : Rating.Hard;
}

/** ts-fsrs counts elapsed days between UTC dates, so it is given the local date as midnight UTC. */
function toSchedulerDate(epochMs: number, timeZone: string): Date {
  return new Date(toLocalDate(epochMs, timeZone));
}

function toCard({ stability, difficulty }: Review, lastReviewDate: Date): Card {
  return {
    ...createEmptyCard(lastReviewDate),
    stability,
    difficulty,
    state: State.Review,
    last_review: lastReviewDate,
  };
}

function containsRange(outer: VerseRange, inner: VerseRange): boolean {
  return outer.fromAyah <= inner.fromAyah && inner.toAyah <= outer.toAyah;
}

export function isSameRange(first: VerseRange, second: VerseRange): boolean {
  return first.surah === second.surah && first.fromAyah === second.fromAyah && first.toAyah === second.toAyah;
}

/** A review is due for the whole of its date, from when the result is 0 or less. */
export function countDaysUntilReview(review: Review, today: LocalDate, timeZone: string): number {
  return countDaysBetween(today, toLocalDate(review.dueAtMs, timeZone));
}

/**
 * Returns one surah's `reviews` after `attempt`. Reading from the text starts a schedule but never changes one, and a
 * remembered range replaces the shorter ranges inside it.
 */
export function scheduleReview(reviews: Review[], attempt: MemorizeAttempt, timeZone: string): Review[] {
  const review = reviews.find((candidate) => isSameRange(candidate, attempt));
  if (review && attempt.textMode === 'shown') return reviews;

  // The scheduler rejects an instant before the last review, which a changed phone clock would produce.
  const reviewDate = toSchedulerDate(Math.max(attempt.atMs, review?.reviewedAtMs ?? 0), timeZone);
  const previousCard = review
    ? toCard(review, toSchedulerDate(review.reviewedAtMs, timeZone))
    : createEmptyCard(reviewDate);
  const grade = getGrade(attempt);
  const { card } = scheduler.next(previousCard, reviewDate, grade);
  const intervalMs = card.due.getTime() - reviewDate.getTime();
  const { surah, fromAyah, toAyah, atMs } = attempt;
  const { stability, difficulty } = card;

  return [
    ...reviews.filter((other) => other !== review && !(grade === Rating.Good && containsRange(attempt, other))),
    { surah, fromAyah, toAyah, stability, difficulty, reviewedAtMs: atMs, dueAtMs: atMs + intervalMs },
  ];
}
