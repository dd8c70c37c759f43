import * as v from 'valibot';

import { defineRecord, defineRecordFamily } from '@/services/storage/records';
import {
  createIdSchema,
  createIntegerSchema,
  createListSchema,
  localDateSchema,
  nonEmptyTextSchema,
} from '@/services/storage/schemas';
import { PRAYERS } from '@/types/prayer';

export const MAXIMUM_PRACTICE_COUNT = 50;
export const MAXIMUM_TITLE_LENGTH = 60;
/** Above `MAXIMUM_PRACTICE_COUNT`, because a day keeps the ticks of deleted practices so that undo restores them. */
const MAXIMUM_TICK_COUNT = 500;
const MAXIMUM_MATSURAT_POSITION = 100;
const MAXIMUM_REPEAT_COUNT = 100;

const practiceIdSchema = createIdSchema(64);

/** The length is counted in code points, so that an emoji is not counted twice. */
export function isTitleWithinLimit(title: string): boolean {
  return Array.from(title).length <= MAXIMUM_TITLE_LENGTH;
}

const practiceSchema = v.object({
  id: practiceIdSchema,
  title: v.pipe(nonEmptyTextSchema, v.check(isTitleWithinLimit, `title exceeds ${MAXIMUM_TITLE_LENGTH} characters`)),
  startDate: localDateSchema,
});

export type Practice = v.InferOutput<typeof practiceSchema>;

export const practicesRecord = defineRecord('practices', createListSchema(practiceSchema, MAXIMUM_PRACTICE_COUNT), []);

const matsuratProgressSchema = v.object({
  isDone: v.boolean(),
  /** The position of the open item, or null when no reading is under way. */
  position: v.nullable(createIntegerSchema(1, MAXIMUM_MATSURAT_POSITION)),
  /** The taps of each item, at index `position - 1`. */
  tapCounts: createListSchema(createIntegerSchema(0, MAXIMUM_REPEAT_COUNT), MAXIMUM_MATSURAT_POSITION),
});

export type MatsuratProgress = v.InferOutput<typeof matsuratProgressSchema>;

const worshipDaySchema = v.object({
  prayers: createListSchema(v.picklist(PRAYERS), PRAYERS.length),
  practiceIds: createListSchema(practiceIdSchema, MAXIMUM_TICK_COUNT),
  isExcused: v.boolean(),
  morning: matsuratProgressSchema,
  evening: matsuratProgressSchema,
});

export type WorshipDay = v.InferOutput<typeof worshipDaySchema>;

/** One record per local date. */
export const worshipDays = defineRecordFamily('worship-day', worshipDaySchema, {
  prayers: [],
  practiceIds: [],
  isExcused: false,
  morning: { isDone: false, position: null, tapCounts: [] },
  evening: { isDone: false, position: null, tapCounts: [] },
});
