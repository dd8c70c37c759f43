import { array, number, object, string } from 'yup';

import { defineRecord, defineRecordFamily, localDateSchema } from '@/services/storage/records';
import { ACTIVITY_CATEGORIES, LIMIT_CATEGORIES } from '@/types/limits';
import { createKeyedObject } from '@/utils/keyed-object';

export const MAXIMUM_DAILY_REMINDER_COUNT = 1000;

const reminderSchema = object({
  id: string().max(100).required(),
  at: number().required(),
  category: string().oneOf(LIMIT_CATEGORIES).required(),
  tapCount: number().integer().min(0).required(),
  outcome: string()
    .oneOf(['closed', 'grace', 'abandoned'] as const)
    .required(),
}).required();

/** One record per date. */
export const activityDays = defineRecordFamily(
  'activity-day',
  object({
    durationsMs: object(createKeyedObject(ACTIVITY_CATEGORIES, () => number().min(0).required())).required(),
    reminders: array(reminderSchema).max(MAXIMUM_DAILY_REMINDER_COUNT).required(),
  }).required(),
  { durationsMs: createKeyedObject(ACTIVITY_CATEGORIES, () => 0), reminders: [] },
);

/** The date before which the guard's totals have been copied into `activityDays`. */
export const usageArchiveDateRecord = defineRecord('usage-archive-date', localDateSchema, '2000-01-01');
