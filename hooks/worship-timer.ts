import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { addWorshipTime } from '@/services/activity/activity-service';
import { MINUTE_MS } from '@/utils/local-date';

import { useIsForeground } from './lifecycle-store';
import { useServices } from './services-provider';

const WORSHIP_PATH_PATTERN = /^\/(prayer|prayer-timetable|quran|reader|memorize|worship|hadith|matsurat)(\/|$)/;

/** Counts the time for which a worship screen is focused and visible, and saves it every minute. */
export function useWorshipTimer(): void {
  const services = useServices();
  const { clock, system } = services;
  const isWorshipPath = WORSHIP_PATH_PATTERN.test(usePathname());
  const isForeground = useIsForeground();
  const isCounting = isWorshipPath && isForeground;

  useEffect(() => {
    if (!isCounting) return;
    let savedUntilMs = clock.getElapsedRealtimeMs();
    const saveElapsedTime = (): void => {
      const elapsedMs = clock.getElapsedRealtimeMs();
      addWorshipTime(services, elapsedMs - savedUntilMs).catch(system.logError);
      savedUntilMs = elapsedMs;
    };
    const timer = setInterval(saveElapsedTime, MINUTE_MS);
    return () => {
      clearInterval(timer);
      saveElapsedTime();
    };
  }, [clock, isCounting, services, system]);
}
