import { fromAbsolute } from '@internationalized/date';

import { addDays, getStartOfDayMs, MINUTE_MS, toLocalDate } from '@/utils/local-date';

import {
  endRequest,
  enforcePolicy,
  getRemainingGraceMs,
  getRemainingMs,
  getResumedCategories,
  isFeatureRunning,
  logEvent,
  WARNING_LEAD_MS,
} from './enforcement';
import { JEDA_PACKAGE, LAUNCHER_PACKAGE } from './sample-apps';
import type { ClockReading, SimulationState } from './state';
import { addUsage, moveDay, startNextDay, type UsageLedger } from './usage-ledger';

const MIN_LOGGED_SHIFT_MS = 2 * MINUTE_MS;

export function updateLedgers({ guard }: SimulationState, updateLedger: (ledger: UsageLedger) => UsageLedger): void {
  guard.recordedUsage = updateLedger(guard.recordedUsage);
  guard.usage = updateLedger(guard.usage);
}

/** Returns the time until the next instant at which a poll could decide differently, midnight aside. */
function getNextDecisionDelayMs(state: SimulationState): number {
  const categoryDelays = getResumedCategories(state).flatMap((category) => [
    getRemainingMs(state, category) - WARNING_LEAD_MS,
    getRemainingMs(state, category),
    getRemainingGraceMs(state, category),
  ]);
  const pauseDelays = (state.guard.policy?.prayerPauses ?? [])
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
    .map((instant) => instant - state.phone.clock.wallTimeMs);
  const delays = isFeatureRunning(state, 'limits') ? [...categoryDelays, ...pauseDelays] : [];
  return Math.min(...delays.filter((delayMs) => delayMs > 0));
}

/** Lets `durationMs` pass in as few steps as give the same result as a poll every second. */
function passTime(state: SimulationState, durationMs: number): void {
  const { phone, guard } = state;
  let remainingMs = durationMs;
  while (remainingMs > 0) {
    const { wallTimeMs, elapsedMs, timeZone } = phone.clock;
    const nextDate = addDays(guard.usage.day.date, 1);
    const midnightDelayMs = getStartOfDayMs(nextDate, timeZone) - wallTimeMs;
    const stepMs = Math.min(remainingMs, midnightDelayMs, getNextDecisionDelayMs(state));

    guard.recordedUsage = addUsage(guard.recordedUsage, getResumedCategories(state), stepMs);
    for (const feature of ['limits', 'protection'] as const) {
      const coverage = guard.coverage[feature];
      if (coverage && phone.isScreenOn && !isFeatureRunning(state, feature)) coverage.missedMs += stepMs;
    }
    if (stepMs === midnightDelayMs) updateLedgers(state, (ledger) => startNextDay(ledger, nextDate));
    phone.clock = { ...phone.clock, wallTimeMs: wallTimeMs + stepMs, elapsedMs: elapsedMs + stepMs };
    remainingMs -= stepMs;
    enforcePolicy(state);
  }
}

function rebootPhone(state: SimulationState): void {
  const { phone, guard } = state;
  endRequest(state, 'abandoned');
  // Jeda stays in front, so that the preview keeps showing it.
  if (!phone.openPackages.includes(JEDA_PACKAGE)) phone.openPackages = [LAUNCHER_PACKAGE];
  Object.assign(phone, { content: null, isInCall: false, isServiceRunning: true });
  guard.lastLeave = null;
}

/** Brings `state` from its last clock reading to `reading`. */
export function advanceTo(state: SimulationState, reading: ClockReading): void {
  const { phone, guard } = state;
  if (reading.bootCount === phone.clock.bootCount) passTime(state, reading.elapsedMs - phone.clock.elapsedMs);
  else rebootPhone(state);

  const getLocalTimeMs = ({ wallTimeMs, timeZone }: ClockReading): number =>
    wallTimeMs + fromAbsolute(reading.wallTimeMs, timeZone).offset;
  const shiftMs = getLocalTimeMs(reading) - getLocalTimeMs(phone.clock);
  phone.clock = reading;
  updateLedgers(state, (ledger) => moveDay(ledger, toLocalDate(reading.wallTimeMs, reading.timeZone)));
  if (guard.policy && Math.abs(shiftMs) >= MIN_LOGGED_SHIFT_MS) logEvent(state, { type: 'clockChanged', shiftMs });
}
