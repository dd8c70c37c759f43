import { array, number, object, type ObjectSchema, string } from 'yup';

import { SURAH_COUNT } from '@/services/quran/verse-reference';
import { defineRecordFamily, instantSchema } from '@/services/storage/records';
import { type MemorizeAttempt, type SurahProgress, TEXT_MODES } from '@/types/memorization';

export const MAX_STORED_MISTAKE_COUNT = 100;
/** The length of Al-Baqarah, the longest range. */
const MAX_WORD_COUNT = 6116;
const MAX_ID_LENGTH = 64;
const MAX_LIST_LENGTH = 5000;

const MISTAKES_PATTERN = new RegExp(`^(\\d{1,3}:\\d{1,3}x[1-9]\\d{0,5};){0,${MAX_STORED_MISTAKE_COUNT}}$`);

const positiveIntegerSchema = number().integer().min(1).required();

const rangeSchema = object({
  surah: positiveIntegerSchema.max(SURAH_COUNT),
  fromAyah: positiveIntegerSchema,
  toAyah: positiveIntegerSchema,
});

const scoredRangeSchema = rangeSchema.shape({
  score: number().min(0).max(100).required(),
  textMode: string().oneOf(TEXT_MODES).required(),
  atMs: instantSchema,
});

const attemptSchema: ObjectSchema<MemorizeAttempt> = scoredRangeSchema.shape({
  id: string().max(MAX_ID_LENGTH).required(),
  wordResults: string()
    .max(MAX_WORD_COUNT)
    .matches(/^[cmw]+$/)
    .required(),
});

export const reviewSchema = rangeSchema.shape({
  stability: number().positive().required(),
  difficulty: number().min(1).max(10).required(),
  reviewedAtMs: instantSchema,
  dueAtMs: instantSchema,
});

const surahProgressSchema: ObjectSchema<SurahProgress> = object({
  best: scoredRangeSchema.required(),
  latest: scoredRangeSchema.required(),
  mistakes: string().matches(MISTAKES_PATTERN).defined(),
  reviews: array(reviewSchema).max(MAX_LIST_LENGTH).required(),
});

/** The attempts of one date. */
export const memorizeAttemptRecords = defineRecordFamily(
  'memorizeAttempts',
  array(attemptSchema).max(MAX_LIST_LENGTH).required(),
  [],
);

/** The summary of one surah's attempts, by surah number. */
export const surahProgressRecords = defineRecordFamily('memorizeProgress', surahProgressSchema.nullable(), null);
