import { Mutex } from 'async-mutex';
import { mapValues, pick } from 'es-toolkit';

import { getPackageCategories } from '@/services/limits/app-categories';
import { getLimitsOnDate } from '@/services/limits/current-limits';
import { DEFAULT_SYSTEM_CATEGORIES } from '@/services/limits/default-categories';
import { listTherapySteps } from '@/services/limits/therapy';
import { listPrayerPauses } from '@/services/prayer/prayer-pauses';
import { getPreferences } from '@/services/preferences/preferences-service';
import { getProtectionPolicy } from '@/services/protection/protection-policy';
import { gracesRecord } from '@/services/reminder/reminder-records';
import type { AppServices } from '@/types/app-services';
import type { GuardPolicy } from '@/types/guard';
import type { StoredRecord } from '@/types/storage';
import { getToday } from '@/utils/local-date';
import { defineSingleton } from '@/utils/singleton';

import { getGuardLabels } from './guard-labels';
import { reconcileGuardSettings, removeSettingsCopy, type GuardSettings } from './guard-settings';

const getPolicyMutex = defineSingleton((_services: AppServices) => new Mutex());

async function buildGuardPolicy(services: AppServices, settings: GuardSettings): Promise<GuardPolicy> {
  const [graces, prayerPauses, protection, { language }] = await Promise.all([
    services.repository.read(gracesRecord),
    listPrayerPauses(services),
    getProtectionPolicy(services, settings.protection),
    getPreferences(services),
  ]);
  const today = getToday(services.clock);
  return {
    version: 1,
    packageCategories: getPackageCategories(settings.appChoices),
    systemCategories: DEFAULT_SYSTEM_CATEGORIES,
    limitSchedules: mapValues(getLimitsOnDate(settings.limits, today), (limit) => [
      { fromDate: today, dailyMinutes: limit.dailyMinutes },
      ...listTherapySteps(limit),
    ]),
    graceDeadlines: mapValues(graces, (grace) => grace && pick(grace, ['bootCount', 'untilElapsedMs'])),
    prayerPauses,
    protection,
    labels: getGuardLabels(language),
  };
}

async function sendGuardPolicy(services: AppServices): Promise<void> {
  const settings = await reconcileGuardSettings(services);
  await services.screenGuard.setPolicy(await buildGuardPolicy(services, settings));
}

/** Sends the current settings to the guard. Calls are serialized, so an older policy never replaces a newer one. */
export function syncGuardPolicy(services: AppServices): Promise<void> {
  return getPolicyMutex(services).runExclusive(() => sendGuardPolicy(services));
}

/** Updates `record` and sends the new policy. A lost `record` is restored first, so `updateValue` gets its last value. */
export function updateGuardSetting<Value>(
  services: AppServices,
  record: StoredRecord<Value>,
  updateValue: (value: Value) => Value,
): Promise<void> {
  return getPolicyMutex(services).runExclusive(async () => {
    if ((await services.repository.read(record)) === record.defaultValue) await reconcileGuardSettings(services);
    await services.repository.update(record, updateValue);
    await sendGuardPolicy(services);
  });
}

/**
 * Runs `replaceRecords` with no sync in between, and restores no record that it removes. When it fails, the guard
 * enforces the remaining records again.
 */
export function replaceGuardSettings(services: AppServices, replaceRecords: () => Promise<void>): Promise<void> {
  return getPolicyMutex(services).runExclusive(async () => {
    await removeSettingsCopy(services);
    try {
      await replaceRecords();
    } catch (error) {
      await sendGuardPolicy(services);
      throw error;
    }
  });
}

/** Clears the guard and then runs `deleteRecords`, as `replaceGuardSettings` does. */
export function clearGuard(services: AppServices, deleteRecords: () => Promise<void>): Promise<void> {
  return replaceGuardSettings(services, async () => {
    await services.screenGuard.clearData();
    await deleteRecords();
  });
}
