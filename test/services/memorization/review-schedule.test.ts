import { scheduleReview } from '@/services/memorization/review-schedule';
import { IKHLAS } from '@/test/support/memorization';
import { DAY_MS, HOUR_MS } from '@/utils/local-date';

const START_MS = Date.parse('2027-01-10T12:00:00+07:00');

function scheduleAttempt(reviews, overrides = {}) {
  return scheduleReview(
    reviews,
    { ...IKHLAS, score: 100, textMode: 'hidden', atMs: START_MS, ...overrides },
    'Asia/Jakarta',
  );
}

const getIntervalDays = ([review]) => (review.dueAtMs - review.reviewedAtMs) / DAY_MS;

const reviewWhenDue = (reviews, overrides = {}) => scheduleAttempt(reviews, { atMs: reviews[0].dueAtMs, ...overrides });

const firstReviews = scheduleAttempt([]);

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
  expect(getIntervalDays(scheduleAttempt([], { textMode: 'shown' }))).toBe(1);
});

test('keeps the schedule when the range is read from the text', () => {
  expect(reviewWhenDue(firstReviews, { textMode: 'shown' })).toEqual(firstReviews);
});

test('replaces the shorter ranges inside a remembered range', () => {
  const reviews = scheduleAttempt([], { toAyah: 2 });

  expect(scheduleAttempt(reviews)).toMatchObject([{ fromAyah: 1, toAyah: 4 }]);
});

test('keeps the shorter ranges inside a forgotten range', () => {
  const reviews = scheduleAttempt([], { toAyah: 2 });

  expect(scheduleAttempt(reviews, { score: 30 })).toHaveLength(2);
});

test('schedules from the attempt when the clock was set back', () => {
  const [review] = scheduleAttempt(firstReviews, { atMs: START_MS - 400 * DAY_MS });

  expect(review.dueAtMs).toBeLessThan(START_MS);
});

test('counts local days, so a review at dawn equals one at noon', () => {
  const reviews = scheduleAttempt([], { textMode: 'shown' });
  const noonMs = START_MS + DAY_MS;

  const [dawnReview] = scheduleAttempt(reviews, { atMs: noonMs - 7 * HOUR_MS });

  expect(dawnReview.stability).toBe(scheduleAttempt(reviews, { atMs: noonMs })[0].stability);
});

test.each([
  [69, 1],
  [70, 2],
  [89, 2],
  [90, 3],
])('a first score of %i is due after %i days', (score, expected) => {
  expect(getIntervalDays(scheduleAttempt([], { score }))).toBe(expected);
});

test('replaces the review of the same range', () => {
  expect(reviewWhenDue(firstReviews, { score: 30 })).toHaveLength(1);
});

test.each([
  [1, 3],
  [2, 4],
])('keeps a longer range when its verses %i to %i are remembered', (fromAyah, toAyah) => {
  expect(scheduleAttempt(firstReviews, { fromAyah, toAyah })).toHaveLength(2);
});

test('revisits a well-known range about twice a year', () => {
  let reviews = firstReviews;
  for (let reviewCount = 0; reviewCount < 10; reviewCount++) reviews = reviewWhenDue(reviews);

  expect(getIntervalDays(reviews)).toBeLessThanOrEqual(183);
});

test('replaces a shorter range that ends with the remembered one', () => {
  expect(scheduleAttempt(scheduleAttempt([], { fromAyah: 3 }))).toMatchObject([{ fromAyah: 1, toAyah: 4 }]);
});
