import type { Unsubscribe } from '@/utils/emitter';

export interface Clock {
  /** The wall clock in epoch milliseconds. The user can change it. */
  getNowMs(): number;
  /** The phone's IANA time zone. */
  getTimeZone(): string;
  /** The monotonic clock: milliseconds since boot, including sleep. */
  getElapsedRealtimeMs(): number;
  /** Increases at every boot. Monotonic readings are comparable only under the same count. */
  getBootCount(): number;
  uses24HourFormat(): boolean;
  /** Calls `listener` when the time or the time zone may have changed without the app's timers running. */
  subscribe(listener: () => void): Unsubscribe;
}
