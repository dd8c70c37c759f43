import { array, object, string } from 'yup';

import { wheelMinutesSchema } from '@/services/limits/limits-records';
import { defineRecord } from '@/services/storage/records';
import { LIMIT_CATEGORIES } from '@/types/limits';
import { AUDIENCES, GOALS, SETUP_STEPS, type SetupAnswers, type SetupProgress } from '@/types/setup';
import { createKeyedObject } from '@/utils/keyed-object';

export const DEFAULT_ANSWERS: SetupAnswers = { goals: ['screenTime', 'worship'], audience: 'self' };

const FIRST_RUN_PROGRESS: SetupProgress = { ...DEFAULT_ANSWERS, step: 'language', limits: null };

const answersSchema = object({
  goals: array(string().oneOf(GOALS).required()).max(GOALS.length).required(),
  audience: string().oneOf(AUDIENCES).required(),
});

/** The answers of the last completed run of the wizard. Null keeps the app behind the wizard. */
export const setupAnswersRecord = defineRecord('setup', answersSchema.nullable().defined(), null);

/** The run under way, or null when there is none or it is still unchanged. */
export const setupProgressRecord = defineRecord(
  'setup-progress',
  answersSchema
    .shape({
      step: string().oneOf(SETUP_STEPS).required(),
      limits: object(createKeyedObject(LIMIT_CATEGORIES, () => wheelMinutesSchema))
        .nullable()
        .defined(),
    })
    .nullable()
    .defined(),
  null,
);

export function applyProgressChanges(progress: SetupProgress | null, changes: Partial<SetupProgress>): SetupProgress {
  return { ...FIRST_RUN_PROGRESS, ...progress, ...changes };
}
