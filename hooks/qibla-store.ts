import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { createQiblaTracker, type QiblaReading } from '@/services/qibla/qibla-tracker';
import type { Coordinates } from '@/types/location';
import { createObservable, type Observable } from '@/utils/observable';

import { useIsForeground } from './lifecycle-store';
import { useServiceQuery } from './service-query';
import { useServices } from './services-provider';

export const READING_INTERVAL_MS = 50;

export type QiblaReadings = Observable<QiblaReading | null>;

export function useHasCompass(): UseQueryResult<boolean> {
  return useServiceQuery(['compass'], ({ sensors }) => sensors.hasCompass());
}

/** Runs the sensors while the screen is visible. Readings go to the returned observable and re-render nothing here. */
export function useQiblaReadings({ latitude, longitude }: Coordinates, hasCompass: boolean): QiblaReadings {
  const { sensors, clock, system } = useServices();
  const [readings] = useState(() => createObservable<QiblaReading | null>(null));
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused && hasCompass;

  useEffect(() => {
    if (!isActive) return;
    const trackReading = createQiblaTracker({ latitude, longitude }, clock.getNowMs());
    return sensors.subscribe(READING_INTERVAL_MS, (motionReading) => {
      const reading = trackReading(motionReading);
      if (reading?.isAligned && !readings.getValue()?.isAligned) system.playHaptic('success');
      readings.setValue(reading);
    });
  }, [isActive, latitude, longitude, sensors, clock, system, readings]);

  return readings;
}

/** One field of the latest reading. The component re-renders only when that field changes. */
export function useQiblaField<Key extends keyof QiblaReading>(
  readings: QiblaReadings,
  key: Key,
): QiblaReading[Key] | undefined {
  return useSyncExternalStore(readings.subscribe, () => readings.getValue()?.[key]);
}
