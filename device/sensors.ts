import { Accelerometer, Magnetometer } from 'expo-sensors';

import type { MotionSensors, Vector3 } from '@/types/sensors';

export function createMotionSensors(): MotionSensors {
  return {
    hasCompass: async () => (await Magnetometer.isAvailableAsync()) && (await Accelerometer.isAvailableAsync()),
    subscribe: (intervalMs, listener) => {
      let acceleration: Vector3 | undefined;
      Accelerometer.setUpdateInterval(intervalMs);
      Magnetometer.setUpdateInterval(intervalMs);
      const subscriptions = [
        Accelerometer.addListener((measurement) => {
          acceleration = measurement;
        }),
        Magnetometer.addListener((magneticField) => {
          if (acceleration) listener({ magneticField, acceleration });
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
