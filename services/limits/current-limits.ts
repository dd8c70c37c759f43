import { isEqual, mapValues } from 'es-toolkit';

import type { AppServices } from '@/types/app-services';
import type { UsageLimits } from '@/types/limits';
import { getToday, type LocalDate } from '@/utils/local-date';

import { limitsRecord } from './limits-records';
import { applyDueSteps } from './therapy';

export function getLimitsOnDate(storedLimits: UsageLimits, date: LocalDate): UsageLimits {
  return mapValues(storedLimits, (limit) => applyDueSteps(limit, date));
}

export async function getLimits({ repository, clock }: AppServices): Promise<UsageLimits> {
  return getLimitsOnDate(await repository.read(limitsRecord), getToday(clock));
}

export async function hasAnyLimit(services: AppServices): Promise<boolean> {
  return Object.values(await getLimits(services)).some((limit) => limit.dailyMinutes > 0);
}

/** Stores the therapy steps that are due, so that setting the clock back cannot undo them. */
export async function storeDueSteps({ repository, clock }: AppServices): Promise<void> {
  await repository.update(limitsRecord, (storedLimits) => {
    const limits = getLimitsOnDate(storedLimits, getToday(clock));
    return isEqual(limits, storedLimits) ? storedLimits : limits;
  });
}
