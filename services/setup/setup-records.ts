import * as v from 'valibot';

import { wheelMinutesSchema } from '@/services/limits/limits-records';
import { defineRecord } from '@/services/storage/records';
import { createListSchema } from '@/services/storage/schemas';
import { LIMIT_CATEGORIES } from '@/types/limits';
import { AUDIENCES, GOALS, SETUP_STEPS, type SetupAnswers, type SetupProgress } from '@/types/setup';
import { createKeyedObject } from '@/utils/keyed-object';

export const DEFAULT_ANSWERS: SetupAnswers = { goals: ['screenTime', 'worship'], audience: 'self' };

const FIRST_RUN_PROGRESS: SetupProgress = { ...DEFAULT_ANSWERS, step: 'language', limits: null };

const answersSchema = v.object({
  goals: createListSchema(v.picklist(GOALS), GOALS.length),
  audience: v.picklist(AUDIENCES),
});

const progressSchema = v.object({
  ...answersSchema.entries,
  step: v.picklist(SETUP_STEPS),
  limits: v.nullable(v.object(createKeyedObject(LIMIT_CATEGORIES, () => wheelMinutesSchema))),
});

/** The answers of the last completed run of the wizard. Null keeps the app behind the wizard. */
export const setupAnswersRecord = defineRecord('setup', v.nullable(answersSchema), null);

/** The run under way, or null when there is none or it is still unchanged. */
export const setupProgressRecord = defineRecord('setup-progress', v.nullable(progressSchema), null);

export function applyProgressChanges(progress: SetupProgress | null, changes: Partial<SetupProgress>): SetupProgress {
  return { ...FIRST_RUN_PROGRESS, ...progress, ...changes };
}
