import { hasAnyLimit } from '@/services/limits/current-limits';
import { prayerSettingsRecord } from '@/services/prayer/prayer-records';
import { protectionSettingsRecord } from '@/services/protection/protection-records';
import { DEFAULT_ANSWERS, setupAnswersRecord } from '@/services/setup/setup-records';
import type { AppServices } from '@/types/app-services';

export interface TodayLayout {
  hero: 'prayer' | 'usage' | 'protection';
  showsScreenTime: boolean;
  showsPrayerChecklist: boolean;
}

/** A feature appears when it was a goal in the wizard, or when the user has set it up since. */
export async function getTodayLayout(services: AppServices): Promise<TodayLayout> {
  const { goals } = (await services.repository.read(setupAnswersRecord)) ?? DEFAULT_ANSWERS;
  const { location } = await services.repository.read(prayerSettingsRecord);
  const { isEnabled: isProtectionEnabled } = await services.repository.read(protectionSettingsRecord);
  const showsScreenTime = goals.includes('screenTime') || (await hasAnyLimit(services));

  function chooseHero(): TodayLayout['hero'] {
    if (goals.includes('worship') || location) return 'prayer';
    if (showsScreenTime) return 'usage';
    return goals.includes('protection') || isProtectionEnabled ? 'protection' : 'prayer';
  }

  const hero = chooseHero();
  return { hero, showsScreenTime, showsPrayerChecklist: hero === 'prayer' && !showsScreenTime };
}
