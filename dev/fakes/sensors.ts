import type { MotionReading, MotionSensors, Vector3 } from '@/types/sensors';
import { toRadians } from '@/utils/angle';

import { createPersistedState } from './key-value-store';
import type { PhoneState } from './phone-state';

/** Angles are in degrees. `pitch` raises the top edge, and `roll` lowers the right edge. */
interface PhonePose {
  magneticHeading: number;
  pitch?: number;
  roll?: number;
  fieldMicrotesla?: number;
}

interface CompassState extends PhonePose {
  hasCompass: boolean;
}

export interface FakeMotionSensors extends MotionSensors {
  getState(): CompassState;
  updateState(changes: Partial<CompassState>): void;
  subscriberCount: number;
}

/** The field in Jakarta, where it points above the horizon. */
export const EARTH_FIELD_MICROTESLA = 44.5;
const INCLINATION_DEGREES = -29;

function rotatePair(first: number, second: number, degrees: number): [number, number] {
  const [sine, cosine] = [Math.sin(toRadians(degrees)), Math.cos(toRadians(degrees))];
  return [first * cosine - second * sine, first * sine + second * cosine];
}

/** Expresses a vector given as east, north and up in the axes of a phone at `pose`. */
function toDeviceAxes(
  [east, north, up]: [number, number, number],
  { magneticHeading, pitch = 0, roll = 0 }: PhonePose,
): Vector3 {
  const [right, forward] = rotatePair(east, north, magneticHeading);
  const [y, normal] = rotatePair(forward, up, -pitch);
  const [x, z] = rotatePair(right, normal, roll);
  return { x, y, z };
}

export function createMotionReading(pose: PhonePose): MotionReading {
  const [north, up] = rotatePair(pose.fieldMicrotesla ?? EARTH_FIELD_MICROTESLA, 0, -INCLINATION_DEGREES);
  return { magneticField: toDeviceAxes([0, north, up], pose), acceleration: toDeviceAxes([0, 0, 1], pose) };
}

export function createFakeMotionSensors({ storage }: PhoneState): FakeMotionSensors {
  const state = createPersistedState<CompassState>(storage, 'compass', { hasCompass: true, magneticHeading: 271 });
  const sensors: FakeMotionSensors = {
    subscriberCount: 0,
    getState: state.getValue,
    updateState: (changes) => state.setValue({ ...state.getValue(), ...changes }),
    hasCompass: async () => state.getValue().hasCompass,
    subscribe: (intervalMs, listener) => {
      const timer = setInterval(() => listener(createMotionReading(state.getValue())), intervalMs);
      sensors.subscriberCount++;
      return () => {
        clearInterval(timer);
        sensors.subscriberCount--;
      };
    },
  };
  return sensors;
}
