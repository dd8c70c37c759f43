import * as v from 'valibot';

import { memorizeAttemptRecords, surahProgressRecords } from '@/services/memorization/memorization-records';
import { IKHLAS } from '@/test/support/memorization';

const RESULT = { ...IKHLAS, score: 80, textMode: 'hidden', atMs: 0 };
const ATTEMPT = { ...RESULT, id: 'a', wordResults: 'cmw' };
const REVIEW = { ...IKHLAS, stability: 2, difficulty: 5, reviewedAtMs: 0, dueAtMs: 1 };
const PROGRESS = { best: RESULT, latest: RESULT, mistakes: '3:4x2;1:2x1;', reviews: [REVIEW] };

const isValidAttempt = (attempt) => v.is(memorizeAttemptRecords.schema, [attempt]);
const isValidProgress = (progress) => v.is(surahProgressRecords.schema, progress);

test('a complete attempt is valid', () => {
  expect(isValidAttempt(ATTEMPT)).toBe(true);
});

test.each([
  { surah: 115 },
  { score: -1 },
  { score: 101 },
  { textMode: 'blurred' },
  { wordResults: 'xc' },
  { wordResults: 'cx' },
])('an attempt with %j is invalid', (changes) => {
  expect(isValidAttempt({ ...ATTEMPT, ...changes })).toBe(false);
});

test('a complete progress is valid', () => {
  expect(isValidProgress(PROGRESS)).toBe(true);
});

test.each([
  ['a difficulty below 1', { reviews: [{ ...REVIEW, difficulty: 0.5 }] }],
  ['no mistakes field', { mistakes: undefined }],
  ['a mistake count of zero', { mistakes: '3:4x0;' }],
  ['a fractional word index', { mistakes: '3:4.5x1;' }],
  ['a second mistake without a verse', { mistakes: '3:4x2;2x1;' }],
  ['101 mistakes', { mistakes: '3:4x2;'.repeat(101) }],
])('a progress with %s is invalid', (_defect, changes) => {
  expect(isValidProgress({ ...PROGRESS, ...changes })).toBe(false);
});
