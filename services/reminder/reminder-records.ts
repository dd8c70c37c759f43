import { number, object, string } from 'yup';

import { defineRecord } from '@/services/storage/records';
import { LIMIT_CATEGORIES } from '@/types/limits';
import { createKeyedObject } from '@/utils/keyed-object';

const graceSchema = object({
  usageDayId: string().max(100).required(),
  bootCount: number().required(),
  untilElapsedMs: number().required(),
}).optional();

/** The latest grace period of each category. */
export const gracesRecord = defineRecord(
  'graces',
  object(createKeyedObject(LIMIT_CATEGORIES, () => graceSchema)).required(),
  createKeyedObject(LIMIT_CATEGORIES, () => undefined),
);
