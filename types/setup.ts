import type { LimitCategory } from './guard';

export const GOALS = ['screenTime', 'protection', 'worship'] as const;
export type Goal = (typeof GOALS)[number];

/** Who uses the phone. */
export const AUDIENCES = ['self', 'child', 'shared'] as const;
export type Audience = (typeof AUDIENCES)[number];

export const SETUP_STEPS = ['language', 'goals', 'audience', 'permissions', 'limits', 'protection', 'summary'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export type MinutesByCategory = Record<LimitCategory, number>;

export interface SetupAnswers {
  goals: Goal[];
  audience: Audience;
}

export interface SetupProgress extends SetupAnswers {
  step: SetupStep;
  /** The limits that the user edited or accepted in this run, or null before that. */
  limits: MinutesByCategory | null;
}
