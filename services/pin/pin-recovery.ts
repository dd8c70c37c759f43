import { verifyPinResetCode } from '@/services/account/account-service';
import { getAccount } from '@/services/account/session';
import { logGuardEvent } from '@/services/protection/guard-log';
import type { AppServices } from '@/types/app-services';

import { beginAuthorization, requireAuthorization } from './authorization';
import { createStoredPin } from './pin-service';
import { readStoredPin, updateStoredPin } from './pin-storage';

/** Only `available` allows a reset. */
export type RecoveryState = 'unlinked' | 'signedOut' | 'otherAccount' | 'available';

export function getRecoveryState(recoveryEmail: string | null, signedInEmail: string | undefined): RecoveryState {
  if (recoveryEmail === null) return 'unlinked';
  if (signedInEmail === undefined) return 'signedOut';
  return signedInEmail === recoveryEmail ? 'available' : 'otherAccount';
}

/** Keeps the first character and the domain of `email`. */
export function maskEmail(email: string): string {
  return `${email.slice(0, 1)}•••${email.slice(email.lastIndexOf('@'))}`;
}

async function setRecoveryEmail(services: AppServices, recoveryEmail: string | null): Promise<void> {
  await updateStoredPin(services, (storedPin) => storedPin && { ...storedPin, recoveryEmail });
}

/** Lets the signed-in account reset the PIN. Signing in alone never does. */
export async function linkRecoveryAccount(services: AppServices): Promise<void> {
  await requireAuthorization(services, 'changeRecoveryEmail');
  const account = await getAccount(services);
  if (!account) throw new Error('linkRecoveryAccount requires a signed-in account');
  await setRecoveryEmail(services, account.email);
}

export async function unlinkRecoveryAccount(services: AppServices): Promise<void> {
  await requireAuthorization(services, 'changeRecoveryEmail');
  await setRecoveryEmail(services, null);
}

/** Replaces a forgotten PIN and ends any lockout. `code` is checked against the linked email, never one from the caller. */
export async function resetPin(
  services: AppServices,
  { code, newPin }: { code: string; newPin: string },
): Promise<void> {
  const storedPin = await readStoredPin(services);
  const account = await getAccount(services);
  const state = getRecoveryState(storedPin?.recoveryEmail ?? null, account?.email);
  if (state !== 'available' || !account) throw new Error(`The PIN cannot be reset in the recovery state "${state}"`);

  // Created first, so that a PIN that breaks a rule does not use up the code.
  const newStoredPin = createStoredPin(services, newPin, storedPin);
  await verifyPinResetCode(services, account.email, code);
  await logGuardEvent(services, { type: 'pinReset' });
  await updateStoredPin(services, () => newStoredPin);
  beginAuthorization(services);
}
