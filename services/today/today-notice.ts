import { getLimitsStatus, isEnforcementNeeded, type LimitsProblem } from '@/services/limits/limits-status';
import { prayerSettingsRecord } from '@/services/prayer/prayer-records';
import { getProtectionStatus } from '@/services/protection/protection-status';
import { setupProgressRecord } from '@/services/setup/setup-records';
import type { AppServices } from '@/types/app-services';

export type TodayNotice =
  { type: 'limits'; problem: LimitsProblem } | { type: 'protectionPaused' | 'adhan' | 'unfinishedSetup' };

/** With these the limits work, but may not keep working. */
const MINOR_PROBLEMS: LimitsProblem[] = ['autostart', 'battery'];

async function findLimitsProblem(services: AppServices): Promise<LimitsProblem | null> {
  if (!(await isEnforcementNeeded(services))) return null;
  const status = await getLimitsStatus(services);
  return status === 'active' || status === 'noLimits' ? null : status;
}

async function isAdhanHindered({ notifications, permissions, repository }: AppServices): Promise<boolean> {
  const { location, isAdhanOn } = await repository.read(prayerSettingsRecord);
  if (!location || !Object.values(isAdhanOn).includes(true)) return false;
  return (
    !(await permissions.isGranted('notifications')) ||
    !(await permissions.isGranted('exactAlarms')) ||
    (await notifications.isChannelBlocked('prayerSilent')) ||
    (await notifications.isChannelBlocked('prayerTone'))
  );
}

/** Returns the most serious problem of a feature that is in use, or null when nothing needs attention. */
export async function findTodayNotice(services: AppServices): Promise<TodayNotice | null> {
  if ((await getProtectionStatus(services)).state === 'paused') return { type: 'protectionPaused' };
  const problem = await findLimitsProblem(services);
  if (problem && !MINOR_PROBLEMS.includes(problem)) return { type: 'limits', problem };
  if (await isAdhanHindered(services)) return { type: 'adhan' };
  if (problem) return { type: 'limits', problem };
  return (await services.repository.read(setupProgressRecord)) ? { type: 'unfinishedSetup' } : null;
}
