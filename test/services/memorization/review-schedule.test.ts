import { scheduleReview } from '@/services/memorization/review-schedule';
import { DAY_MS } from '@/utils/local-date';

const START_MS = Date.UTC(2027, 0, 10, 5);

function createAttempt(overrides = {}) {
  return { surah: 112, fromAyah: 1, toAyah: 4, score: 100, textMode: 'hidden', atMs: START_MS, ...overrides };
}

const getIntervalDays = ([review]) => (review.dueAtMs - review.reviewedAtMs) / DAY_MS;

const reviewWhenDue = (reviews, overrides = {}) =>
  scheduleReview(reviews, createAttempt({ atMs: reviews[0].dueAtMs, ...overrides }));

const firstReviews = scheduleReview([], createAttempt());

test('lengthens the interval after each remembered review', () => {
  const secondReviews = reviewWhenDue(firstReviews);

  expect(getIntervalDays(secondReviews)).toBeGreaterThan(getIntervalDays(firstReviews));
  expect(getIntervalDays(reviewWhenDue(secondReviews))).toBeGreaterThan(getIntervalDays(secondReviews));
});

test('shortens the interval after a low score', () => {
  const reviews = reviewWhenDue(firstReviews);

  expect(getIntervalDays(reviewWhenDue(reviews, { score: 40 }))).toBeLessThan(getIntervalDays(reviews));
});

test('gives a shorter interval when first words were shown', () => {
  expect(getIntervalDays(reviewWhenDue(firstReviews, { textMode: 'firstWords' }))).toBeLessThan(
    getIntervalDays(reviewWhenDue(firstReviews)),
  );
});

test('schedules a range read from the text for the next day', () => {
  expect(getIntervalDays(scheduleReview([], createAttempt({ textMode: 'shown' })))).toBe(1);
});

test('keeps the schedule when the range is read from the text', () => {
  expect(reviewWhenDue(firstReviews, { textMode: 'shown' })).toEqual(firstReviews);
});

test('replaces the shorter ranges inside a remembered range', () => {
  const reviews = scheduleReview([], createAttempt({ toAyah: 2 }));

  expect(scheduleReview(reviews, createAttempt())).toMatchObject([{ fromAyah: 1, toAyah: 4 }]);
});

test('keeps the shorter ranges inside a forgotten range', () => {
  const reviews = scheduleReview([], createAttempt({ toAyah: 2 }));

  expect(scheduleReview(reviews, createAttempt({ score: 30 }))).toHaveLength(2);
});

test('schedules from the attempt when the clock was set back', () => {
  const [review] = scheduleReview(firstReviews, createAttempt({ atMs: START_MS - 400 * DAY_MS }));

  expect(review.dueAtMs).toBeLessThan(START_MS);
});
