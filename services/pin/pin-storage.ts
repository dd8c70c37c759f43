import { Mutex } from 'async-mutex';
import * as v from 'valibot';

import { nonEmptyTextSchema } from '@/services/storage/schemas';
import type { AppServices } from '@/types/app-services';
import { createEmitter } from '@/utils/emitter';
import { defineSingleton } from '@/utils/singleton';

const STORAGE_KEY = 'pin';

const storedPinSchema = v.object({
  digest: v.object({ salt: nonEmptyTextSchema, iterationCount: v.number(), hash: nonEmptyTextSchema }),
  failedAttemptCount: v.number(),
  lockout: v.nullable(v.object({ bootCount: v.number(), untilElapsedMs: v.number() })),
  /** The email of the account that may reset the PIN. */
  recoveryEmail: v.nullable(v.string()),
});

export type StoredPin = v.InferOutput<typeof storedPinSchema>;

const getPinMutex = defineSingleton((_services: AppServices) => new Mutex());

/** Emits after each write of the stored PIN, and when an authorization begins or is ended. */
export const getPinChanges = defineSingleton((_services: AppServices) => createEmitter());

/** Returns null when no PIN is set. An unreadable value throws, so that damage never counts as "no PIN". */
export async function readStoredPin({ secureStore }: AppServices): Promise<StoredPin | null> {
  const text = await secureStore.getValue(STORAGE_KEY);
  return text === null ? null : v.parse(storedPinSchema, JSON.parse(text));
}

/** Reads, applies `updateValue` and writes, with no other update in between. Null removes the PIN. */
export function updateStoredPin<Value extends StoredPin | null>(
  services: AppServices,
  updateValue: (storedPin: StoredPin | null) => Value | Promise<Value>,
): Promise<Value> {
  return getPinMutex(services).runExclusive(async () => {
    const storedPin = await updateValue(await readStoredPin(services));
    if (storedPin) await services.secureStore.setValue(STORAGE_KEY, JSON.stringify(storedPin));
    else await services.secureStore.removeKey(STORAGE_KEY);
    getPinChanges(services).emit();
    return storedPin;
  });
}
