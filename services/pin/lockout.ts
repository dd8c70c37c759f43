import type { Clock } from '@/types/clock';
import { MINUTE_MS } from '@/utils/local-date';

import type { StoredPin } from './pin-storage';

export const MAXIMUM_ATTEMPT_COUNT = 5;
const LOCKOUT_DURATION_MS = 5 * MINUTE_MS;

/** Returns 0 when entry is open. After a reboot the lockout runs again from the moment of boot. */
export function getLockoutRemainingMs(clock: Clock, { lockout }: StoredPin): number {
  if (!lockout) return 0;
  const untilElapsedMs = lockout.bootCount === clock.getBootCount() ? lockout.untilElapsedMs : LOCKOUT_DURATION_MS;
  return Math.max(0, untilElapsedMs - clock.getElapsedRealtimeMs());
}

export function addFailedAttempt(clock: Clock, storedPin: StoredPin): StoredPin {
  const failedAttemptCount = storedPin.failedAttemptCount + 1;
  if (failedAttemptCount < MAXIMUM_ATTEMPT_COUNT) return { ...storedPin, failedAttemptCount, lockout: null };
  const untilElapsedMs = clock.getElapsedRealtimeMs() + LOCKOUT_DURATION_MS;
  return { ...storedPin, failedAttemptCount: 0, lockout: { bootCount: clock.getBootCount(), untilElapsedMs } };
}
