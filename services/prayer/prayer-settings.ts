import { isEqual, omit } from 'es-toolkit';

import { syncGuardPolicy } from '@/services/guard/guard-policy';
import { requireAuthorization } from '@/services/pin/authorization';
import type { AppServices } from '@/types/app-services';

import {
  applyPrayerSettingsChanges,
  type PrayerSettings,
  type PrayerSettingsChanges,
  prayerSettingsRecord,
} from './prayer-records';

/** A pause is weakened when it is shortened, and when its prayer times move, since they could be moved into the night. */
function weakensPrayerPause(current: PrayerSettings, next: PrayerSettings): boolean {
  if (next.pauseMinutes < current.pauseMinutes) return true;
  if (current.pauseMinutes === 0) return false;
  const unrelatedKeys = ['hijriAdjustmentDays', 'isAdhanOn', 'pauseMinutes'] as const;
  return !isEqual(omit(current, unrelatedKeys), omit(next, unrelatedKeys));
}

/** Saves `changes`. Requires authorization when they weaken the prayer pause. */
export async function updatePrayerSettings(services: AppServices, changes: PrayerSettingsChanges): Promise<void> {
  const current = await services.repository.read(prayerSettingsRecord);
  if (weakensPrayerPause(current, applyPrayerSettingsChanges(current, changes)))
    await requireAuthorization(services, 'changePrayerPause');
  await services.repository.update(prayerSettingsRecord, (settings) => applyPrayerSettingsChanges(settings, changes));
  await syncGuardPolicy(services);
}
