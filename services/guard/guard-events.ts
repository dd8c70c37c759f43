import { storeReminderEvents } from '@/services/activity/activity-service';
import { storeProtectionEvents } from '@/services/protection/protection-events';
import type { AppServices } from '@/types/app-services';

/** Moves the guard's events into storage. They are acknowledged only afterwards, so an interruption loses none. */
export async function collectGuardEvents(services: AppServices): Promise<void> {
  const events = await services.screenGuard.getEvents();
  if (events.length === 0) return;
  await storeReminderEvents(services, events);
  await storeProtectionEvents(services, events);
  await services.screenGuard.acknowledgeEvents(events.map((event) => event.id));
}
