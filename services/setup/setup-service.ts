import { isEqual, mapValues } from 'es-toolkit';

import { getLimits } from '@/services/limits/current-limits';
import { setDailyMinutes } from '@/services/limits/limits-service';
import { requireAuthorization } from '@/services/pin/authorization';
import type { AppServices } from '@/types/app-services';
import type { MinutesByCategory, SetupProgress } from '@/types/setup';

import { applyProgressChanges, setupAnswersRecord, setupProgressRecord } from './setup-records';

const NO_LIMITS: MinutesByCategory = { social: 0, messaging: 0, games: 0 };

async function getDailyMinutes(services: AppServices): Promise<MinutesByCategory> {
  return mapValues(await getLimits(services), (limit) => limit.dailyMinutes);
}

/** Returns the limits that a suggestion must not replace, or null when the user has never chosen any. */
export async function getChosenLimits(services: AppServices): Promise<MinutesByCategory | null> {
  const dailyMinutes = await getDailyMinutes(services);
  const answers = await services.repository.read(setupAnswersRecord);
  return answers?.goals.includes('screenTime') || !isEqual(dailyMinutes, NO_LIMITS) ? dailyMinutes : null;
}

/** Starts from the last answers, or resumes an interrupted rerun without its limits, which may have changed since. */
export async function beginSetupRerun(services: AppServices): Promise<void> {
  await requireAuthorization(services, 'rerunSetup');
  const answers = await services.repository.read(setupAnswersRecord);
  await services.repository.update(setupProgressRecord, (progress) =>
    applyProgressChanges(null, { ...answers, ...progress, limits: null }),
  );
}

export function cancelSetupRerun({ repository }: AppServices): Promise<void> {
  return repository.remove(setupProgressRecord);
}

export async function updateSetupProgress({ repository }: AppServices, changes: Partial<SetupProgress>): Promise<void> {
  await repository.update(setupProgressRecord, (progress) => applyProgressChanges(progress, changes));
}

/** Applies `limits`. Unchanged limits need no PIN. */
export async function acceptLimits(services: AppServices, limits: MinutesByCategory): Promise<void> {
  if (!isEqual(limits, await getDailyMinutes(services))) await setDailyMinutes(services, limits);
  await updateSetupProgress(services, { limits });
}

export async function completeSetup(services: AppServices): Promise<void> {
  const { repository } = services;
  const { goals, audience, limits } = applyProgressChanges(await repository.read(setupProgressRecord), {});
  const isFirstRun = (await repository.read(setupAnswersRecord)) === null;
  // The user accepted limits, went back and removed the goal.
  if (isFirstRun && limits && !goals.includes('screenTime')) await acceptLimits(services, NO_LIMITS);
  await repository.update(setupAnswersRecord, () => ({ goals, audience }));
  await repository.remove(setupProgressRecord);
}
