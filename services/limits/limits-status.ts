import { isRecentRun } from '@/services/guard/guard-liveness';
import { syncGuardPolicy } from '@/services/guard/guard-policy';
import { prayerSettingsRecord } from '@/services/prayer/prayer-records';
import type { AppServices } from '@/types/app-services';

import { hasAnyLimit } from './current-limits';
import { autostartVisitedRecord } from './limits-records';

/** What keeps the limits or the prayer pause from working, or from working reliably. */
export type LimitsProblem =
  'usageAccess' | 'overlay' | 'notRunning' | 'backgroundActivityStart' | 'autostart' | 'battery';

export type LimitsStatus = 'active' | 'noLimits' | LimitsProblem;

/** True when a limit or the prayer pause is on. */
export async function isEnforcementNeeded(services: AppServices): Promise<boolean> {
  return (await hasAnyLimit(services)) || (await services.repository.read(prayerSettingsRecord)).pauseMinutes > 0;
}

/** Reports the most serious problem first. `active` requires a recent poll by the guard, not only the permissions. */
export async function getLimitsStatus(services: AppServices): Promise<LimitsStatus> {
  const { clock, permissions, repository, screenGuard } = services;
  if (!(await permissions.isGranted('usageAccess'))) return 'usageAccess';
  if (!(await isEnforcementNeeded(services))) return 'noLimits';
  if (!(await permissions.isGranted('overlay'))) return 'overlay';
  const { lastPollAt, wasActivityStartBlocked, hasVendorAutostart } = await screenGuard.getStatus();
  if (!isRecentRun(clock, lastPollAt)) return 'notRunning';
  if (wasActivityStartBlocked) return 'backgroundActivityStart';
  if (hasVendorAutostart && !(await repository.read(autostartVisitedRecord))) return 'autostart';
  if (!(await permissions.isGranted('battery'))) return 'battery';
  return (await hasAnyLimit(services)) ? 'active' : 'noLimits';
}

/** Restarts the guard, or opens the setting in which the user can fix `problem`. */
export async function resolveLimitsProblem(services: AppServices, problem: LimitsProblem): Promise<void> {
  switch (problem) {
    case 'notRunning':
      return syncGuardPolicy(services);
    case 'backgroundActivityStart':
      return services.screenGuard.openVendorSetting(problem);
    case 'autostart':
      await services.screenGuard.openVendorSetting(problem);
      await services.repository.update(autostartVisitedRecord, () => true);
      return;
    default:
      await services.permissions.request(problem);
  }
}
