import { uniqBy } from 'es-toolkit';

import { requireAuthorization } from '@/services/pin/authorization';
import { readStoredPin } from '@/services/pin/pin-storage';
import type { AppServices } from '@/types/app-services';

import { guardLogRecord, MAXIMUM_LOG_ENTRY_COUNT, type GuardLogEntry } from './protection-records';

type EntryDetails = Omit<GuardLogEntry, 'id' | 'at'>;

/** Ignores an entry whose `id` is already in the log. */
export async function appendToGuardLog({ repository }: AppServices, newEntries: GuardLogEntry[]): Promise<void> {
  if (newEntries.length === 0) return;
  await repository.update(guardLogRecord, (entries) =>
    uniqBy([...entries, ...newEntries], (entry) => entry.id).slice(-MAXIMUM_LOG_ENTRY_COUNT),
  );
}

export function logGuardEvent(services: AppServices, details: EntryDetails): Promise<void> {
  return appendToGuardLog(services, [{ id: services.system.createId(), at: services.clock.getNowMs(), ...details }]);
}

/** Logs a change that needed the PIN, so that a parent can notice a PIN that a child has learned. */
export async function logProtectedChange(services: AppServices, details: EntryDetails): Promise<void> {
  if (await readStoredPin(services)) await logGuardEvent(services, details);
}

export function countUnreviewedEntries(entries: GuardLogEntry[]): number {
  return entries.filter((entry) => !entry.isReviewed).length;
}

export async function markGuardLogReviewed(services: AppServices): Promise<void> {
  await requireAuthorization(services, 'reviewGuardLog');
  await services.repository.update(guardLogRecord, (entries) =>
    entries.map((entry) => ({ ...entry, isReviewed: true })),
  );
}
