import type { LocalDate } from '@/utils/local-date';

import type { LimitCategory } from './guard';

export const LIMIT_CATEGORIES = ['social', 'messaging', 'games'] as const satisfies LimitCategory[];

export const ACTIVITY_CATEGORIES = ['worship', ...LIMIT_CATEGORIES] as const;
export type ActivityCategory = (typeof ACTIVITY_CATEGORIES)[number];

export const LIMIT_STEP_MINUTES = 5;
export const MAXIMUM_LIMIT_MINUTES = 12 * 60;

export interface Therapy {
  targetMinutes: number;
  stepMinutes: number;
  stepDays: number;
  /** The date from which `dailyMinutes` has applied. */
  lastStepDate: LocalDate;
}

export interface UsageLimit {
  /** 0 means no limit. */
  dailyMinutes: number;
  therapy: Therapy | null;
}

export type UsageLimits = Record<LimitCategory, UsageLimit>;
