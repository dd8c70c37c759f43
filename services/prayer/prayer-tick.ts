import { syncGuardPolicy } from '@/services/guard/guard-policy';
import { setPrayerDone } from '@/services/worship/worship-day-service';
import { worshipDays } from '@/services/worship/worship-records';
import type { AppServices } from '@/types/app-services';
import type { PrayerTime } from '@/types/prayer';

import { listPrayerPauses } from './prayer-pauses';
import { endedPauseRecord } from './prayer-records';

/** Ends the pause in progress if its prayer is ticked. Call it after a tick; a tick made in advance skips no pause. */
export async function endTickedPause(services: AppServices): Promise<void> {
  const [pause] = await listPrayerPauses(services);
  if (!pause || pause.startsAt > services.clock.getNowMs()) return;
  const { prayers } = await services.repository.read(worshipDays.getRecord(pause.date));
  if (!prayers.includes(pause.prayer)) return;
  await services.repository.update(endedPauseRecord, () => pause.startsAt);
  await syncGuardPolicy(services);
}

/** "I have prayed": ticks the prayer and ends its pause. */
export async function markPrayed(services: AppServices, { date, prayer }: Omit<PrayerTime, 'atMs'>): Promise<void> {
  await setPrayerDone(services, date, prayer, true);
  await endTickedPause(services);
  // The open app reacts to the tick too. If it ended the pause first, its policy may not have reached the guard yet.
  await syncGuardPolicy(services);
}
