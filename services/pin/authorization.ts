import type { AppServices } from '@/types/app-services';
import { MINUTE_MS } from '@/utils/local-date';
import { defineSingleton } from '@/utils/singleton';

import { getPinChanges, readStoredPin } from './pin-storage';

const AUTHORIZATION_DURATION_MS = 2 * MINUTE_MS;

/** What a PIN entry approves. The keypad names it, so that a parent cannot be misled about what a child has started. */
export type ProtectedAction =
  | 'changeLimit'
  | 'changeTherapy'
  | 'changeAppCategory'
  | 'changePrayerPause'
  | 'disableProtection'
  | 'lowerSensitivity'
  | 'changeUninstallGuard'
  | 'reviewGuardLog'
  | 'changePin'
  | 'removePin'
  | 'changeRecoveryEmail'
  | 'changeAccount'
  | 'deleteAccount'
  | 'importData'
  | 'deleteData'
  | 'rerunSetup';

export class AuthorizationRequiredError extends Error {
  constructor(readonly action: ProtectedAction) {
    super(`The action "${action}" requires a current PIN entry`);
  }
}

/** The deadline is on the monotonic clock and only in memory, so a clock change cannot extend it and a restart ends it. */
const getAuthorization = defineSingleton((services: AppServices) => {
  services.lifecycle.subscribe((isForeground) => {
    if (!isForeground) endAuthorization(services);
  });
  return { untilElapsedMs: 0 };
});

function setDeadline(services: AppServices, untilElapsedMs: number): void {
  getAuthorization(services).untilElapsedMs = untilElapsedMs;
  getPinChanges(services).emit();
}

/** Only for the PIN services, once the user has proved that they know the PIN. It has no effect in the background. */
export function beginAuthorization(services: AppServices): void {
  if (!services.lifecycle.isForeground()) return;
  setDeadline(services, services.clock.getElapsedRealtimeMs() + AUTHORIZATION_DURATION_MS);
}

export function endAuthorization(services: AppServices): void {
  setDeadline(services, 0);
}

export function hasCurrentEntry(services: AppServices): boolean {
  return services.clock.getElapsedRealtimeMs() < getAuthorization(services).untilElapsedMs;
}

/** True when no PIN is set, or when it was entered recently. */
export async function isAuthorized(services: AppServices): Promise<boolean> {
  return (await readStoredPin(services)) === null || hasCurrentEntry(services);
}

/** Throws `AuthorizationRequiredError` when a PIN is set and was not entered recently. */
export async function requireAuthorization(services: AppServices, action: ProtectedAction): Promise<void> {
  if (!(await isAuthorized(services))) throw new AuthorizationRequiredError(action);
}
