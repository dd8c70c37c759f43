import { useCallback, useSyncExternalStore } from 'react';

import type { Clock } from '@/types/clock';
import { getToday, MINUTE_MS, type LocalDate } from '@/utils/local-date';

import { useServices } from './services-provider';

/** Reads the clock at each multiple of `intervalMs` and after a time change; re-renders only when the result differs. */
function useClockValue<Value extends string | number>(intervalMs: number, readValue: (clock: Clock) => Value): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tick = (): void => {
        clearTimeout(timer);
        timer = setTimeout(tick, intervalMs - (clock.getNowMs() % intervalMs));
        notify();
      };
      tick();
      const unsubscribe = clock.subscribe(tick);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, intervalMs],
  );
  return useSyncExternalStore(subscribe, () => readValue(clock));
}

/** The wall clock, rounded down to a multiple of `intervalMs`. */
export function useNowMs(intervalMs: number): number {
  return useClockValue(intervalMs, (clock) => Math.floor(clock.getNowMs() / intervalMs) * intervalMs);
}

/** The phone's date. It changes at local midnight. */
export function useToday(): LocalDate {
  return useClockValue(MINUTE_MS, getToday);
}
