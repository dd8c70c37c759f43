import { mapValues } from 'es-toolkit';

import { updateGuardSetting } from '@/services/guard/guard-policy';
import { requireAuthorization } from '@/services/pin/authorization';
import { logProtectedChange } from '@/services/protection/guard-log';
import type { AppServices } from '@/types/app-services';
import type { LimitCategory } from '@/types/guard';
import type { Therapy, UsageLimit } from '@/types/limits';
import { getToday } from '@/utils/local-date';

import { getLimitsOnDate } from './current-limits';
import { limitsRecord } from './limits-records';
import { findTherapyTargetProblem } from './therapy';

const THERAPY_STEP_DAYS = 7;

export interface TherapyChange {
  category: LimitCategory;
  /** Null turns therapy off and keeps the current limit. */
  plan: Pick<Therapy, 'targetMinutes' | 'stepMinutes'> | null;
}

function updateLimits(
  services: AppServices,
  updateLimit: (limit: UsageLimit, category: LimitCategory) => UsageLimit,
): Promise<void> {
  return updateGuardSetting(services, limitsRecord, (storedLimits) =>
    mapValues(getLimitsOnDate(storedLimits, getToday(services.clock)), updateLimit),
  );
}

/** 0 is no limit, and so higher than any other value. */
function isLimitRaised(previousMinutes: number, dailyMinutes: number): boolean {
  return (dailyMinutes || Infinity) > (previousMinutes || Infinity);
}

/** A changed limit restarts its therapy week, or ends the therapy when the limit is no longer above the target. */
export async function setDailyMinutes(
  services: AppServices,
  minutesByCategory: Partial<Record<LimitCategory, number>>,
): Promise<void> {
  await requireAuthorization(services, 'changeLimit');
  const raisedLimits: { category: LimitCategory; dailyMinutes: number }[] = [];
  await updateLimits(services, (limit, category) => {
    const dailyMinutes = minutesByCategory[category] ?? limit.dailyMinutes;
    if (dailyMinutes === limit.dailyMinutes) return limit;
    if (isLimitRaised(limit.dailyMinutes, dailyMinutes)) raisedLimits.push({ category, dailyMinutes });
    const { therapy } = limit;
    if (!therapy || findTherapyTargetProblem(dailyMinutes, therapy.targetMinutes))
      return { dailyMinutes, therapy: null };
    return { dailyMinutes, therapy: { ...therapy, lastStepDate: getToday(services.clock) } };
  });
  for (const raisedLimit of raisedLimits) await logProtectedChange(services, { type: 'limitRaised', ...raisedLimit });
}

/** Changing a running therapy keeps the date of its next step. */
export async function setTherapy(services: AppServices, { category, plan }: TherapyChange): Promise<void> {
  await requireAuthorization(services, 'changeTherapy');
  await updateLimits(services, (limit, limitCategory) => {
    if (limitCategory !== category) return limit;
    const { dailyMinutes, therapy } = limit;
    if (!plan) return { dailyMinutes, therapy: null };
    const problem = findTherapyTargetProblem(dailyMinutes, plan.targetMinutes);
    if (problem) throw new RangeError(`${problem}: targetMinutes ${plan.targetMinutes}, dailyMinutes ${dailyMinutes}`);
    const isRunning = therapy && therapy.targetMinutes < dailyMinutes;
    const lastStepDate = isRunning ? therapy.lastStepDate : getToday(services.clock);
    return { dailyMinutes, therapy: { ...plan, stepDays: THERAPY_STEP_DAYS, lastStepDate } };
  });
}
