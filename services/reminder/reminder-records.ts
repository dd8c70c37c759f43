import * as v from 'valibot';

import { defineRecord } from '@/services/storage/records';
import { createIdSchema, createOptionalFieldsSchema, finiteNumberSchema } from '@/services/storage/schemas';
import { LIMIT_CATEGORIES } from '@/types/limits';
import { createKeyedObject } from '@/utils/keyed-object';

const graceSchema = v.object({
  usageDayId: createIdSchema(100),
  bootCount: finiteNumberSchema,
  untilElapsedMs: finiteNumberSchema,
});

/** The latest grace period of each category. */
export const gracesRecord = defineRecord(
  'graces',
  createOptionalFieldsSchema(createKeyedObject(LIMIT_CATEGORIES, () => graceSchema)),
  {},
);
