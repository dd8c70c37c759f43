import { groupBy, pick, uniqBy } from 'es-toolkit';

import type { AppServices } from '@/types/app-services';
import type { GuardEvent } from '@/types/guard';
import { toLocalDate } from '@/utils/local-date';

import { appendToGuardLog } from './guard-log';
import { blockEventsFamily, MAXIMUM_BLOCK_EVENTS_PER_DAY } from './protection-records';

/** Stores the block events and the guard log entries among `events`. Storing an event twice has no further effect. */
export async function storeProtectionEvents(services: AppServices, events: GuardEvent[]): Promise<void> {
  const { clock, repository } = services;
  const blockEvents = events
    .filter((event) => event.type === 'contentBlocked')
    .map((event) => pick(event, ['id', 'at', 'packageName']));
  const blockEventsByDate = groupBy(blockEvents, (event) => toLocalDate(event.at, clock.getTimeZone()));
  for (const [date, newEvents] of Object.entries(blockEventsByDate)) {
    await repository.update(blockEventsFamily.getRecord(date), (storedEvents) =>
      uniqBy([...storedEvents, ...newEvents], (event) => event.id).slice(-MAXIMUM_BLOCK_EVENTS_PER_DAY),
    );
  }
  await appendToGuardLog(
    services,
    events.filter((event) => event.type !== 'contentBlocked' && event.type !== 'reminderEnded'),
  );
}
