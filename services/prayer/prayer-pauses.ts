import type { AppServices } from '@/types/app-services';
import type { PrayerPause } from '@/types/guard';
import { DAY_MS, MINUTE_MS } from '@/utils/local-date';

import { endedPauseRecord, prayerSettingsRecord, toPrayerCalculation } from './prayer-records';
import { listPrayerTimes } from './prayer-times';

/** Outlasts a phone that withholds the daily refill alarm for two weeks. */
const PAUSE_DAY_COUNT = 14;

/** Lists the current and coming pauses in order, for the guard's policy. */
export async function listPrayerPauses({ repository, clock }: AppServices): Promise<PrayerPause[]> {
  const settings = await repository.read(prayerSettingsRecord);
  const calculation = toPrayerCalculation(settings, clock.getTimeZone());
  if (!calculation || settings.pauseMinutes === 0) return [];

  const endedPauseStartMs = await repository.read(endedPauseRecord);
  const durationMs = settings.pauseMinutes * MINUTE_MS;
  const nowMs = clock.getNowMs();
  return listPrayerTimes(calculation, nowMs - durationMs, nowMs + PAUSE_DAY_COUNT * DAY_MS)
    .filter(({ atMs }) => atMs !== endedPauseStartMs)
    .map(({ prayer, date, atMs }) => ({ prayer, date, startsAt: atMs, endsAt: atMs + durationMs }));
}
