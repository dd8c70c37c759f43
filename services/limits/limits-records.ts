import * as v from 'valibot';

import { defineRecord } from '@/services/storage/records';
import {
  createIdSchema,
  createIntegerSchema,
  createListSchema,
  createNumberSchema,
  finiteNumberSchema,
  localDateSchema,
} from '@/services/storage/schemas';
import { LIMIT_CATEGORIES, LIMIT_STEP_MINUTES, MAXIMUM_LIMIT_MINUTES } from '@/types/limits';
import { createKeyedObject } from '@/utils/keyed-object';

export const wheelMinutesSchema = v.pipe(
  createNumberSchema(0, MAXIMUM_LIMIT_MINUTES),
  v.multipleOf(LIMIT_STEP_MINUTES),
);

const therapyMinutesSchema = v.pipe(wheelMinutesSchema, v.minValue(LIMIT_STEP_MINUTES));

const limitSchema = v.object({
  dailyMinutes: wheelMinutesSchema,
  therapy: v.nullable(
    v.object({
      targetMinutes: therapyMinutesSchema,
      stepMinutes: therapyMinutesSchema,
      stepDays: createIntegerSchema(1, 366),
      lastStepDate: localDateSchema,
    }),
  ),
});

export const limitsRecord = defineRecord(
  'limits',
  v.object(createKeyedObject(LIMIT_CATEGORIES, () => limitSchema)),
  createKeyedObject(LIMIT_CATEGORIES, () => ({ dailyMinutes: 0, therapy: null })),
);

const appChoiceSchema = v.object({
  packageName: createIdSchema(255),
  category: v.nullable(v.picklist(LIMIT_CATEGORIES)),
});

/** The categories that the user chose. They override the defaults, and null means no category. */
export const appChoicesRecord = defineRecord('app-choices', createListSchema(appChoiceSchema, 5000), []);

export type AppChoice = (typeof appChoicesRecord.defaultValue)[number];

/** When the app list was last seen. Apps installed later are marked as new. */
export const appsReviewedAtRecord = defineRecord('apps-reviewed-at', v.nullable(finiteNumberSchema), null);

/** Android cannot report the vendor's autostart setting, so this holds whether the user was taken to it. */
export const autostartVisitedRecord = defineRecord('autostart-visited', v.boolean(), false);
