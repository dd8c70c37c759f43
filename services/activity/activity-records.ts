import * as v from 'valibot';

import { defineRecord, defineRecordFamily } from '@/services/storage/records';
import {
  createIdSchema,
  createIntegerSchema,
  createListSchema,
  createNumberSchema,
  finiteNumberSchema,
  localDateSchema,
} from '@/services/storage/schemas';
import { ACTIVITY_CATEGORIES, LIMIT_CATEGORIES } from '@/types/limits';
import { createKeyedObject } from '@/utils/keyed-object';

export const MAXIMUM_DAILY_REMINDER_COUNT = 1000;

const reminderSchema = v.object({
  id: createIdSchema(100),
  at: finiteNumberSchema,
  category: v.picklist(LIMIT_CATEGORIES),
  tapCount: createIntegerSchema(0),
  outcome: v.picklist(['closed', 'grace', 'abandoned']),
});

/** One record per date. */
export const activityDays = defineRecordFamily(
  'activity-day',
  v.object({
    durationsMs: v.object(createKeyedObject(ACTIVITY_CATEGORIES, () => createNumberSchema(0))),
    reminders: createListSchema(reminderSchema, MAXIMUM_DAILY_REMINDER_COUNT),
  }),
  { durationsMs: createKeyedObject(ACTIVITY_CATEGORIES, () => 0), reminders: [] },
);

/** The date before which the guard's totals have been copied into `activityDays`. */
export const usageArchiveDateRecord = defineRecord('usage-archive-date', localDateSchema, '2000-01-01');
