import type { LimitScheduleEntry } from '@/types/guard';
import type { Therapy, UsageLimit } from '@/types/limits';
import { addDays, countDaysBetween, type LocalDate } from '@/utils/local-date';

export type TherapyTargetProblem = 'targetIsOff' | 'targetNotBelowLimit';

export function findTherapyTargetProblem(dailyMinutes: number, targetMinutes: number): TherapyTargetProblem | null {
  if (targetMinutes === 0) return 'targetIsOff';
  return targetMinutes < dailyMinutes ? null : 'targetNotBelowLimit';
}

function countRemainingSteps(dailyMinutes: number, { targetMinutes, stepMinutes }: Therapy): number {
  return Math.ceil((dailyMinutes - targetMinutes) / stepMinutes);
}

/** `stepNumber` is 1 for the next step. */
function getStep(dailyMinutes: number, therapy: Therapy, stepNumber: number): LimitScheduleEntry {
  return {
    fromDate: addDays(therapy.lastStepDate, stepNumber * therapy.stepDays),
    dailyMinutes: Math.max(therapy.targetMinutes, dailyMinutes - stepNumber * therapy.stepMinutes),
  };
}

/** Lists the steps that remain after `limit.dailyMinutes`, the last of which is the target. */
export function listTherapySteps({ dailyMinutes, therapy }: UsageLimit): LimitScheduleEntry[] {
  if (!therapy) return [];
  const stepCount = countRemainingSteps(dailyMinutes, therapy);
  return Array.from({ length: stepCount }, (_, stepIndex) => getStep(dailyMinutes, therapy, stepIndex + 1));
}

/** Returns `limit` after every step that is due on `date`, or the same object when none is. */
export function applyDueSteps(limit: UsageLimit, date: LocalDate): UsageLimit {
  const { dailyMinutes, therapy } = limit;
  if (!therapy) return limit;
  const elapsedStepCount = Math.floor(countDaysBetween(therapy.lastStepDate, date) / therapy.stepDays);
  const dueStepCount = Math.min(elapsedStepCount, countRemainingSteps(dailyMinutes, therapy));
  if (dueStepCount <= 0) return limit;
  const dueStep = getStep(dailyMinutes, therapy, dueStepCount);
  return { dailyMinutes: dueStep.dailyMinutes, therapy: { ...therapy, lastStepDate: dueStep.fromDate } };
}
