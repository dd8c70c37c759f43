import { requireAuthorization } from '@/services/pin/authorization';
import { readStoredPin } from '@/services/pin/pin-storage';
import { getPreferences } from '@/services/preferences/preferences-service';
import type { CodePurpose } from '@/types/api';
import type { AppServices } from '@/types/app-services';

import { getSession, runWithToken, updateSession } from './session';

/** Has the server mail a new code to `email`, in the app's language. */
export async function requestCode(services: AppServices, email: string, purpose: CodePurpose): Promise<void> {
  const { language } = await getPreferences(services);
  await services.api.requestCode({ email, purpose, language });
}

/** Resolves if `code` is the current `pinReset` code of `email`. The session is not changed. */
export function verifyPinResetCode(services: AppServices, email: string, code: string): Promise<void> {
  return services.api.verifyPinResetCode({ email, code });
}

/** Not awaited: the phone has already discarded `token`, which expires on the server if this request fails. */
function revokeToken({ api, system }: AppServices, token: string): void {
  api.signOut(token).catch(system.logError);
}

/**
 * Signs in with a `signIn` code. Replacing a session needs the PIN, unless `email` is the PIN's recovery email: a child
 * who signed in with another account could otherwise keep the parent from resetting a forgotten PIN.
 */
export async function signIn(services: AppServices, email: string, code: string): Promise<void> {
  const previousSession = await getSession(services);
  if (previousSession && (await readStoredPin(services))?.recoveryEmail !== email) {
    await requireAuthorization(services, 'changeAccount');
  }
  const session = await services.api.verifyCode({ email, code });
  await updateSession(services, () => session);
  if (previousSession) revokeToken(services, previousSession.token);
}

/** Signs this phone out, also while it is offline. */
export async function signOut(services: AppServices): Promise<void> {
  await requireAuthorization(services, 'changeAccount');
  const session = await getSession(services);
  await updateSession(services, () => null);
  if (session) revokeToken(services, session.token);
}

/** Deletes the account on the server, which signs every phone out. The phone stays signed in if that fails. */
export async function deleteAccount(services: AppServices): Promise<void> {
  await requireAuthorization(services, 'deleteAccount');
  await runWithToken(services, services.api.deleteAccount);
  await updateSession(services, () => null);
}

export function dismissSignInNotice(services: AppServices): Promise<void> {
  return updateSession(services, (session) => session && { ...session, newSignInAtMs: undefined });
}
