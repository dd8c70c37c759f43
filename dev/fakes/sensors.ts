import type { MotionSensors } from '@/types/sensors';

import type { PhoneState } from './phone-state';

export function createFakeMotionSensors(_state: PhoneState): MotionSensors {
  return {} as MotionSensors;
}
