import * as v from 'valibot';

import { SURAH_COUNT } from '@/services/quran/verse-reference';
import { defineRecordFamily } from '@/services/storage/records';
import {
  createIdSchema,
  createIntegerSchema,
  createListSchema,
  createNumberSchema,
  createTextSchema,
  finiteNumberSchema,
  instantSchema,
} from '@/services/storage/schemas';
import { type MemorizeAttempt, type SurahProgress, TEXT_MODES } from '@/types/memorization';

export const MAX_STORED_MISTAKE_COUNT = 100;
/** The length of Al-Baqarah, the longest range. */
const MAX_WORD_COUNT = 6116;
const MAX_ID_LENGTH = 64;
const MAX_LIST_LENGTH = 5000;

const MISTAKES_PATTERN = new RegExp(`^(\\d{1,3}:\\d{1,3}x[1-9]\\d{0,5};){0,${MAX_STORED_MISTAKE_COUNT}}$`);

const rangeFields = {
  surah: createIntegerSchema(1, SURAH_COUNT),
  fromAyah: createIntegerSchema(1),
  toAyah: createIntegerSchema(1),
};

const scoredRangeSchema = v.object({
  ...rangeFields,
  score: createNumberSchema(0, 100),
  textMode: v.picklist(TEXT_MODES),
  atMs: instantSchema,
});

const attemptSchema: v.GenericSchema<MemorizeAttempt> = v.object({
  ...scoredRangeSchema.entries,
  id: createIdSchema(MAX_ID_LENGTH),
  wordResults: v.pipe(createTextSchema(MAX_WORD_COUNT), v.regex(/^[cmw]+$/)),
});

export const reviewSchema = v.object({
  ...rangeFields,
  stability: v.pipe(finiteNumberSchema, v.gtValue(0)),
  difficulty: createNumberSchema(1, 10),
  reviewedAtMs: instantSchema,
  dueAtMs: instantSchema,
});

const surahProgressSchema: v.GenericSchema<SurahProgress> = v.object({
  best: scoredRangeSchema,
  latest: scoredRangeSchema,
  mistakes: v.pipe(v.string(), v.regex(MISTAKES_PATTERN)),
  reviews: createListSchema(reviewSchema, MAX_LIST_LENGTH),
});

/** The attempts of one date. */
export const memorizeAttemptRecords = defineRecordFamily(
  'memorizeAttempts',
  createListSchema(attemptSchema, MAX_LIST_LENGTH),
  [],
);

/** The summary of one surah's attempts, by surah number. */
export const surahProgressRecords = defineRecordFamily('memorizeProgress', v.nullable(surahProgressSchema), null);
