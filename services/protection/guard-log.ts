import { uniqBy } from 'es-toolkit';

import type { AppServices } from '@/types/app-services';

import { guardLogRecord, MAXIMUM_LOG_ENTRY_COUNT, type GuardLogEntry } from './protection-records';

/** Ignores an entry whose `id` is already in the log. */
export async function appendToGuardLog({ repository }: AppServices, newEntries: GuardLogEntry[]): Promise<void> {
  if (newEntries.length === 0) return;
  await repository.update(guardLogRecord, (entries) =>
    uniqBy([...entries, ...newEntries], (entry) => entry.id).slice(-MAXIMUM_LOG_ENTRY_COUNT),
  );
}

export function logPinEvent(services: AppServices, type: 'pinLockout' | 'pinReset'): Promise<void> {
  return appendToGuardLog(services, [{ id: services.system.createId(), at: services.clock.getNowMs(), type }]);
}
