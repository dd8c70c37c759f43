import type { Clock } from '@/types/clock';
import { HOUR_MS } from '@/utils/local-date';

import { createPersistedState, type FakeStorage } from './key-value-store';

export interface FakeClock extends Clock {
  /** Moves the wall clock and the monotonic clock forward together. */
  advance(durationMs: number): void;
  /** Moves the wall clock alone, as the user can in Android's settings. */
  setWallClock(epochMs: number): void;
  setTimeZone(timeZone: string): void;
  set24HourFormat(uses24HourFormat: boolean): void;
  /** Restarts the monotonic clock and increases the boot count. */
  reboot(): void;
}

export interface FakeClockOptions {
  startMs: number;
  timeZone: string;
  /** The real time source that the clock runs with. Without it, the clock moves only when told to. */
  readSourceMs?: () => number;
}

export function createFakeClock(storage: FakeStorage, options: FakeClockOptions): FakeClock {
  const { startMs, timeZone, readSourceMs = () => 0 } = options;
  const state = createPersistedState(storage, 'clock', {
    wallOffsetMs: startMs - readSourceMs(),
    elapsedOffsetMs: HOUR_MS - readSourceMs(),
    bootCount: 1,
    timeZone,
    uses24HourFormat: true,
  });
  const updateState = (changes: Partial<ReturnType<typeof state.getValue>>): void =>
    state.setValue({ ...state.getValue(), ...changes });
  updateState({});

  return {
    getNowMs: () => readSourceMs() + state.getValue().wallOffsetMs,
    getTimeZone: () => state.getValue().timeZone,
    getElapsedRealtimeMs: () => readSourceMs() + state.getValue().elapsedOffsetMs,
    getBootCount: () => state.getValue().bootCount,
    uses24HourFormat: () => state.getValue().uses24HourFormat,
    subscribe: (listener) => state.subscribe(() => listener()),
    advance: (durationMs) => {
      const { wallOffsetMs, elapsedOffsetMs } = state.getValue();
      updateState({ wallOffsetMs: wallOffsetMs + durationMs, elapsedOffsetMs: elapsedOffsetMs + durationMs });
    },
    setWallClock: (epochMs) => updateState({ wallOffsetMs: epochMs - readSourceMs() }),
    setTimeZone: (newTimeZone) => updateState({ timeZone: newTimeZone }),
    set24HourFormat: (uses24HourFormat) => updateState({ uses24HourFormat }),
    reboot: () => updateState({ elapsedOffsetMs: -readSourceMs(), bootCount: state.getValue().bootCount + 1 }),
  };
}
