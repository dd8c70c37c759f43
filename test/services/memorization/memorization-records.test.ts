import { memorizeAttemptRecords, surahProgressRecords } from '@/services/memorization/memorization-records';
import { IKHLAS } from '@/test/support/memorization';

const RESULT = { ...IKHLAS, score: 80, textMode: 'hidden', atMs: 0 };
const ATTEMPT = { ...RESULT, id: 'a', wordResults: 'cmw' };
const REVIEW = { ...IKHLAS, stability: 2, difficulty: 5, reviewedAtMs: 0, dueAtMs: 1 };
const MISTAKE = { ayah: 1, wordIndex: 1, mistakeCount: 1 };
const PROGRESS = { best: RESULT, latest: RESULT, mistakes: [MISTAKE], reviews: [REVIEW] };

const isValidAttempt = (attempt) => memorizeAttemptRecords.schema.isValidSync([attempt], { strict: true });
const isValidProgress = (progress) => surahProgressRecords.schema.isValidSync(progress, { strict: true });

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
  ['a text for its mistakes', { mistakes: 'none' }],
  ['a null mistake', { mistakes: [null] }],
  ['a mistake count of zero', { mistakes: [{ ...MISTAKE, mistakeCount: 0 }] }],
  ['a fractional word index', { mistakes: [{ ...MISTAKE, wordIndex: 1.5 }] }],
  ['a second mistake without a verse', { mistakes: [MISTAKE, { ...MISTAKE, ayah: undefined }] }],
  ['101 mistakes', { mistakes: Array(101).fill(MISTAKE) }],
])('a progress with %s is invalid', (_defect, changes) => {
  expect(isValidProgress({ ...PROGRESS, ...changes })).toBe(false);
});
