import { array, number, object, type ObjectSchema, string } from 'yup';

import { SURAH_COUNT } from '@/services/quran/verse-reference';
import { defineRecordFamily } from '@/services/storage/records';
import type { MemorizeAttempt, SurahProgress } from '@/types/memorization';

const positiveIntegerSchema = number().integer().min(1).required();

const rangeSchema = object({
  surah: positiveIntegerSchema.max(SURAH_COUNT),
  fromAyah: positiveIntegerSchema,
  toAyah: positiveIntegerSchema,
});

const scoredRangeSchema = rangeSchema.shape({
  score: number().min(0).max(100).required(),
  textMode: string().oneOf(['shown', 'firstWords', 'hidden']).required(),
  atMs: number().required(),
});

const attemptSchema: ObjectSchema<MemorizeAttempt> = scoredRangeSchema.shape({
  id: string().required(),
  wordResults: string()
    .matches(/^[cmw]+$/)
    .required(),
});

const reviewSchema = rangeSchema.shape({
  stability: number().positive().required(),
  difficulty: number().min(1).max(10).required(),
  reviewedAtMs: number().required(),
  dueAtMs: number().required(),
});

const mistakeSchema = object({
  ayah: positiveIntegerSchema,
  wordIndex: positiveIntegerSchema,
  mistakeCount: positiveIntegerSchema,
});

const surahProgressSchema: ObjectSchema<SurahProgress> = object({
  best: scoredRangeSchema.required(),
  latest: scoredRangeSchema.required(),
  mistakes: array(mistakeSchema).required(),
  reviews: array(reviewSchema).required(),
});

/** The attempts of one date. */
export const memorizeAttemptRecords = defineRecordFamily('memorizeAttempts', array(attemptSchema).required(), []);

/** The summary of one surah's attempts, by surah number. */
export const surahProgressRecords = defineRecordFamily('memorizeProgress', surahProgressSchema.nullable(), null);
