import { stopAdhan } from '@/services/adhan/adhan-playback';
import { syncGuardPolicy } from '@/services/guard/guard-policy';
import { setPrayerDone } from '@/services/worship/worship-day-service';
import { worshipDays } from '@/services/worship/worship-records';
import type { AppServices } from '@/types/app-services';
import type { PrayerPause } from '@/types/guard';

import { listPrayerPauses } from './prayer-pauses';
import { endedPauseRecord } from './prayer-records';

async function endPause(services: AppServices, pause: PrayerPause): Promise<void> {
  await services.repository.update(endedPauseRecord, () => pause.startsAt);
  await syncGuardPolicy(services);
}

/** Ends the pause in progress if its prayer is ticked. Call it after a tick; a tick made in advance skips no pause. */
export async function endTickedPause(services: AppServices): Promise<void> {
  const [pause] = await listPrayerPauses(services);
  if (!pause || pause.startsAt > services.clock.getNowMs()) return;
  const { prayers } = await services.repository.read(worshipDays.getRecord(pause.date));
  if (prayers.includes(pause.prayer)) await endPause(services, pause);
}

/** Ends `pause` from its screen: stops the Adhan, and ticks the prayer unless its day is excused. */
export async function leavePause(services: AppServices, pause: PrayerPause): Promise<void> {
  stopAdhan(services, { needsFollowUp: false });
  const { isExcused } = await services.repository.read(worshipDays.getRecord(pause.date));
  if (!isExcused) await setPrayerDone(services, pause.date, pause.prayer, true);
  await endPause(services, pause);
}
