import { logGuardEvent } from '@/services/protection/guard-log';
import type { AppServices } from '@/types/app-services';

import { beginAuthorization, endAuthorization, hasCurrentEntry, requireAuthorization } from './authorization';
import { addFailedAttempt, getLockoutRemainingMs, MAXIMUM_ATTEMPT_COUNT } from './lockout';
import { createPinDigest, matchesDigest } from './pin-digest';
import { newPinSchema } from './pin-rules';
import { readStoredPin, updateStoredPin, type StoredPin } from './pin-storage';

export interface PinStatus {
  isSet: boolean;
  /** Whether a recent entry still authorizes protected actions. */
  isUnlocked: boolean;
  lockoutRemainingMs: number;
  remainingAttemptCount: number;
  recoveryEmail: string | null;
}

/** `lockedOut` is the wrong entry that starts a lockout; `refused` is an entry during one, which is not checked. */
type PinEntryResult = 'accepted' | 'wrong' | 'lockedOut' | 'refused';

export async function getPinStatus(services: AppServices): Promise<PinStatus> {
  const storedPin = await readStoredPin(services);
  return {
    isSet: storedPin !== null,
    isUnlocked: storedPin !== null && hasCurrentEntry(services),
    lockoutRemainingMs: storedPin ? getLockoutRemainingMs(services.clock, storedPin) : 0,
    remainingAttemptCount: MAXIMUM_ATTEMPT_COUNT - (storedPin?.failedAttemptCount ?? 0),
    recoveryEmail: storedPin?.recoveryEmail ?? null,
  };
}

/** Returns what to store for the new `pin`. Throws yup's `ValidationError` when it breaks a rule. */
export function createStoredPin(services: AppServices, pin: string, previousPin: StoredPin | null): StoredPin {
  return {
    digest: createPinDigest(services.system, newPinSchema.validateSync(pin)),
    failedAttemptCount: 0,
    lockout: null,
    recoveryEmail: previousPin?.recoveryEmail ?? null,
  };
}

/** Sets the first PIN, or replaces the current one. */
export async function setPin(services: AppServices, pin: string): Promise<void> {
  await updateStoredPin(services, async (previousPin) => {
    await requireAuthorization(services, 'changePin');
    return createStoredPin(services, pin, previousPin);
  });
  beginAuthorization(services);
}

/** Removes the PIN with its recovery link. */
export async function removePin(services: AppServices): Promise<void> {
  await requireAuthorization(services, 'removePin');
  await updateStoredPin(services, () => null);
  endAuthorization(services);
}

/** Removes a lockout that has ended, which the next reboot would otherwise start again. */
export async function removeEndedLockout(services: AppServices): Promise<void> {
  const hasEndedLockout = (storedPin: StoredPin | null): storedPin is StoredPin =>
    storedPin !== null && storedPin.lockout !== null && getLockoutRemainingMs(services.clock, storedPin) === 0;
  if (!hasEndedLockout(await readStoredPin(services))) return;
  await updateStoredPin(services, (storedPin) =>
    hasEndedLockout(storedPin) ? { ...storedPin, lockout: null } : storedPin,
  );
}

function checkEntry(
  { clock }: AppServices,
  pin: string,
  storedPin: StoredPin | null,
): { result: PinEntryResult; updatedPin: StoredPin | null } {
  if (!storedPin) return { result: 'accepted', updatedPin: null };
  if (getLockoutRemainingMs(clock, storedPin) > 0) return { result: 'refused', updatedPin: storedPin };
  if (matchesDigest(pin, storedPin.digest)) {
    return { result: 'accepted', updatedPin: { ...storedPin, failedAttemptCount: 0, lockout: null } };
  }
  const updatedPin = addFailedAttempt(clock, storedPin);
  return { result: updatedPin.lockout ? 'lockedOut' : 'wrong', updatedPin };
}

/**
 * Checks `pin`, and authorizes protected actions when it is correct. Every entry is written before its result is
 * returned, so neither closing the app nor a full disk gives an uncounted guess.
 */
export async function enterPin(services: AppServices, pin: string): Promise<PinEntryResult> {
  let result = 'refused' as PinEntryResult;
  await updateStoredPin(services, (storedPin) => {
    const entry = checkEntry(services, pin, storedPin);
    result = entry.result;
    return entry.updatedPin;
  });
  if (result === 'accepted') beginAuthorization(services);
  if (result === 'lockedOut') await logGuardEvent(services, { type: 'pinLockout' });
  return result;
}
