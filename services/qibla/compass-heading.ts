import type { MotionReading, Vector3 } from '@/types/sensors';
import { normalizeDegrees, toDegrees } from '@/utils/angle';

/** The sine of the pitch (about 60°) above which the phone counts as held upright. */
const UPRIGHT_PITCH_SINE = 0.87;
/** Below this, in microtesla times g, the field is parallel to gravity or the phone is falling. */
const MINIMUM_HORIZONTAL_FIELD = 1;

export function getMagnitude({ x, y, z }: Vector3): number {
  return Math.hypot(x, y, z);
}

function getCrossProduct(first: Vector3, second: Vector3): Vector3 {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

/**
 * Returns the tilt-compensated direction of the phone's top edge, or of its back when it is held upright, in degrees
 * clockwise from magnetic north. Returns null when `reading` defines no direction.
 */
export function calculateMagneticHeading({ magneticField, acceleration }: MotionReading): number | null {
  const east = getCrossProduct(magneticField, acceleration);
  if (!(getMagnitude(east) >= MINIMUM_HORIZONTAL_FIELD)) return null;

  const gravity = getMagnitude(acceleration);
  const up = { x: acceleration.x / gravity, y: acceleration.y / gravity, z: acceleration.z / gravity };
  const north = getCrossProduct(up, east);
  const radians = up.y > UPRIGHT_PITCH_SINE ? Math.atan2(-east.z, -north.z) : Math.atan2(east.y, north.y);
  return normalizeDegrees(toDegrees(radians));
}
