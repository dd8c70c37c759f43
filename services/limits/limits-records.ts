import { array, boolean, number, object, string } from 'yup';

import { defineRecord, localDateSchema } from '@/services/storage/records';
import { LIMIT_CATEGORIES, LIMIT_STEP_MINUTES, MAXIMUM_LIMIT_MINUTES } from '@/types/limits';
import { createKeyedObject } from '@/utils/keyed-object';

export const wheelMinutesSchema = number()
  .min(0)
  .max(MAXIMUM_LIMIT_MINUTES)
  .required()
  .test(
    'step',
    `\${path} must be a multiple of ${LIMIT_STEP_MINUTES}`,
    (minutes) => minutes % LIMIT_STEP_MINUTES === 0,
  );

const limitSchema = object({
  dailyMinutes: wheelMinutesSchema,
  therapy: object({
    targetMinutes: wheelMinutesSchema.min(LIMIT_STEP_MINUTES),
    stepMinutes: wheelMinutesSchema.min(LIMIT_STEP_MINUTES),
    stepDays: number().integer().min(1).max(366).required(),
    lastStepDate: localDateSchema,
  })
    .nullable()
    .defined(),
}).required();

export const limitsRecord = defineRecord(
  'limits',
  object(createKeyedObject(LIMIT_CATEGORIES, () => limitSchema)).required(),
  createKeyedObject(LIMIT_CATEGORIES, () => ({ dailyMinutes: 0, therapy: null })),
);

/** The categories that the user chose. They override the defaults, and null means no category. */
export const appChoicesRecord = defineRecord(
  'app-choices',
  array(
    object({
      packageName: string().max(255).required(),
      category: string().oneOf(LIMIT_CATEGORIES).nullable().defined(),
    }).required(),
  )
    .max(5000)
    .required(),
  [],
);

export type AppChoice = (typeof appChoicesRecord.defaultValue)[number];

/** When the app list was last seen. Apps installed later are marked as new. */
export const appsReviewedAtRecord = defineRecord('apps-reviewed-at', number().nullable().defined(), null);

/** Android cannot report the vendor's autostart setting, so this holds whether the user was taken to it. */
export const autostartVisitedRecord = defineRecord('autostart-visited', boolean().required(), false);
