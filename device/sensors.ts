import type { MotionSensors } from '@/types/sensors';

export function createMotionSensors(): MotionSensors {
  throw new Error('createMotionSensors is not implemented');
}
