import type { LimitScheduleEntry } from '@/types/guard';
import type { UsageLimit } from '@/types/limits';
import { addDays, type LocalDate } from '@/utils/local-date';

export type TherapyTargetProblem = 'targetIsOff' | 'targetNotBelowLimit';

export function findTherapyTargetProblem(dailyMinutes: number, targetMinutes: number): TherapyTargetProblem | null {
  if (targetMinutes === 0) return 'targetIsOff';
  return targetMinutes < dailyMinutes ? null : 'targetNotBelowLimit';
}

/** Lists the steps that remain after `limit.dailyMinutes`, the last of which is the target. */
export function listTherapySteps({ dailyMinutes, therapy }: UsageLimit): LimitScheduleEntry[] {
  if (!therapy) return [];
  const { targetMinutes, stepMinutes, stepDays, lastStepDate } = therapy;
  const stepCount = Math.ceil((dailyMinutes - targetMinutes) / stepMinutes);
  return Array.from({ length: stepCount }, (_, stepIndex) => ({
    fromDate: addDays(lastStepDate, (stepIndex + 1) * stepDays),
    dailyMinutes: Math.max(targetMinutes, dailyMinutes - (stepIndex + 1) * stepMinutes),
  }));
}

/** Returns `limit` after every step that is due on `date`, or the same object when none is. */
export function applyDueSteps(limit: UsageLimit, date: LocalDate): UsageLimit {
  const dueStep = listTherapySteps(limit)
    .filter((step) => step.fromDate <= date)
    .at(-1);
  if (!dueStep || !limit.therapy) return limit;
  return { dailyMinutes: dueStep.dailyMinutes, therapy: { ...limit.therapy, lastStepDate: dueStep.fromDate } };
}
