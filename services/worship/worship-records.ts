import { array, boolean, number, object, string, type InferType } from 'yup';

import { defineRecord, defineRecordFamily, localDateSchema } from '@/services/storage/records';
import { PRAYERS } from '@/types/prayer';

export const MAXIMUM_PRACTICE_COUNT = 50;
export const MAXIMUM_TITLE_LENGTH = 60;
/** Above `MAXIMUM_PRACTICE_COUNT`, because a day keeps the ticks of deleted practices so that undo restores them. */
const MAXIMUM_TICK_COUNT = 500;
const MAXIMUM_MATSURAT_POSITION = 100;
const MAXIMUM_REPEAT_COUNT = 100;

const practiceIdSchema = string().max(64).required();

/** The length is counted in code points, so that an emoji is not counted twice. */
export const practiceTitleSchema = string()
  .required()
  .test('max', `\${path} must be at most ${MAXIMUM_TITLE_LENGTH} characters`, (title) => {
    return Array.from(title ?? '').length <= MAXIMUM_TITLE_LENGTH;
  });

const practiceSchema = object({ id: practiceIdSchema, title: practiceTitleSchema, startDate: localDateSchema });

export type Practice = InferType<typeof practiceSchema>;

export const practicesRecord = defineRecord(
  'practices',
  array(practiceSchema.required()).max(MAXIMUM_PRACTICE_COUNT).required(),
  [],
);

const matsuratProgressSchema = object({
  isDone: boolean().required(),
  /** The position of the open item, or null when no reading is under way. */
  position: number().integer().min(1).max(MAXIMUM_MATSURAT_POSITION).nullable().defined(),
  /** The taps of each item, at index `position - 1`. */
  tapCounts: array(number().integer().min(0).max(MAXIMUM_REPEAT_COUNT).required())
    .max(MAXIMUM_MATSURAT_POSITION)
    .required(),
}).required();

export type MatsuratProgress = InferType<typeof matsuratProgressSchema>;

const worshipDaySchema = object({
  prayers: array(string().oneOf(PRAYERS).required()).max(PRAYERS.length).required(),
  practiceIds: array(practiceIdSchema).max(MAXIMUM_TICK_COUNT).required(),
  isExcused: boolean().required(),
  morning: matsuratProgressSchema,
  evening: matsuratProgressSchema,
}).required();

export type WorshipDay = InferType<typeof worshipDaySchema>;

/** One record per local date. */
export const worshipDays = defineRecordFamily('worship-day', worshipDaySchema, {
  prayers: [],
  practiceIds: [],
  isExcused: false,
  morning: { isDone: false, position: null, tapCounts: [] },
  evening: { isDone: false, position: null, tapCounts: [] },
});
