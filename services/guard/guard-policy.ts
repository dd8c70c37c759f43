import { Mutex } from 'async-mutex';
import { mapValues, pick } from 'es-toolkit';

import { getPackageCategories } from '@/services/limits/app-categories';
import { getLimits } from '@/services/limits/current-limits';
import { DEFAULT_SYSTEM_CATEGORIES } from '@/services/limits/default-categories';
import { listTherapySteps } from '@/services/limits/therapy';
import { getTranslator } from '@/services/localization/translator';
import { listPrayerPauses } from '@/services/prayer/prayer-pauses';
import { getPreferences } from '@/services/preferences/preferences-service';
import { getProtectionPolicy } from '@/services/protection/protection-policy';
import { gracesRecord } from '@/services/reminder/reminder-records';
import type { AppServices } from '@/types/app-services';
import type { GuardPolicy } from '@/types/guard';
import { getToday } from '@/utils/local-date';
import { defineSingleton } from '@/utils/singleton';

import { createGuardLabels } from './guard-labels';

const getPolicyMutex = defineSingleton((_services: AppServices) => new Mutex());

async function buildGuardPolicy(services: AppServices): Promise<GuardPolicy> {
  const [limits, packageCategories, graces, prayerPauses, protection, { language }] = await Promise.all([
    getLimits(services),
    getPackageCategories(services),
    services.repository.read(gracesRecord),
    listPrayerPauses(services),
    getProtectionPolicy(services),
    getPreferences(services),
  ]);
  return {
    version: 1,
    packageCategories,
    systemCategories: DEFAULT_SYSTEM_CATEGORIES,
    limitSchedules: mapValues(limits, (limit) => [
      { fromDate: getToday(services.clock), dailyMinutes: limit.dailyMinutes },
      ...listTherapySteps(limit),
    ]),
    graceDeadlines: mapValues(graces, (grace) => grace && pick(grace, ['bootCount', 'untilElapsedMs'])),
    prayerPauses,
    protection,
    labels: createGuardLabels(getTranslator(language)),
  };
}

/**
 * Clears the guard and then runs `deleteRecords`, with no sync in between that would restore the old policy. When
 * `deleteRecords` fails, the guard enforces the remaining records again.
 */
export function clearGuard(services: AppServices, deleteRecords: () => Promise<void>): Promise<void> {
  return getPolicyMutex(services).runExclusive(async () => {
    await services.screenGuard.clearData();
    try {
      await deleteRecords();
    } catch (error) {
      await services.screenGuard.setPolicy(await buildGuardPolicy(services));
      throw error;
    }
  });
}

/** Runs `replaceRecords` with no sync in between. Call `syncGuardPolicy` afterwards. */
export function replaceGuardSettings(services: AppServices, replaceRecords: () => Promise<void>): Promise<void> {
  return getPolicyMutex(services).runExclusive(replaceRecords);
}

/** Sends the current settings to the guard. Calls are serialized, so an older policy never replaces a newer one. */
export function syncGuardPolicy(services: AppServices): Promise<void> {
  return getPolicyMutex(services).runExclusive(async () =>
    services.screenGuard.setPolicy(await buildGuardPolicy(services)),
  );
}
