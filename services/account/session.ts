import { Mutex } from 'async-mutex';
import { attempt } from 'es-toolkit';
import * as v from 'valibot';

import { hasApiErrorCode } from '@/services/api/api-error';
import { nonEmptyTextSchema } from '@/services/storage/schemas';
import type { Account } from '@/types/api';
import type { AppServices } from '@/types/app-services';
import type { SecureStore } from '@/types/storage';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';
import { defineSingleton } from '@/utils/singleton';

const SESSION_KEY = 'account.session';

const sessionSchema = v.object({
  token: nonEmptyTextSchema,
  account: v.object({ id: nonEmptyTextSchema, email: nonEmptyTextSchema }),
  /** When another phone last signed in to the account, until the user dismisses the notice. */
  newSignInAtMs: v.optional(v.number()),
});

export type Session = v.InferOutput<typeof sessionSchema>;

type SessionServices = Pick<AppServices, 'secureStore' | 'system'>;

const getSessionState = defineSingleton((_secureStore: SecureStore) => ({
  mutex: new Mutex(),
  changes: createEmitter(),
}));

/** Returns null while signed out. A damaged value is logged and counts as signed out, so that sign-in can replace it. */
export async function getSession({ secureStore, system }: SessionServices): Promise<Session | null> {
  const text = await secureStore.getValue(SESSION_KEY);
  if (text === null) return null;
  const [error, session] = attempt(() => v.parse(sessionSchema, JSON.parse(text)));
  // The original error is not logged, because its message can quote the token.
  if (error) system.logError(new Error(`The value of ${SESSION_KEY} is not a valid session`));
  return session;
}

export async function getAccount(services: SessionServices): Promise<Account | null> {
  return (await getSession(services))?.account ?? null;
}

/** Replaces the session with the result of `updateValue`, with no other update in between. Null signs the phone out. */
export async function updateSession(
  services: SessionServices,
  updateValue: (session: Session | null) => Session | null,
): Promise<void> {
  const { secureStore } = services;
  const { mutex, changes } = getSessionState(secureStore);
  await mutex.runExclusive(async () => {
    const session = updateValue(await getSession(services));
    await (session ? secureStore.setValue(SESSION_KEY, JSON.stringify(session)) : secureStore.removeKey(SESSION_KEY));
  });
  changes.emit();
}

export function subscribeToSession({ secureStore }: SessionServices, listener: () => void): Unsubscribe {
  return getSessionState(secureStore).changes.subscribe(listener);
}

/** Runs `sendRequest` with the token, if signed in. When the server rejects the token, signs out and rethrows. */
export async function runWithToken(
  services: SessionServices,
  sendRequest: (token: string) => Promise<void>,
): Promise<void> {
  const token = (await getSession(services))?.token;
  if (!token) return;
  try {
    await sendRequest(token);
  } catch (error) {
    if (hasApiErrorCode(error, 'invalid_token')) {
      await updateSession(services, (session) => (session?.token === token ? null : session));
    }
    throw error;
  }
}
