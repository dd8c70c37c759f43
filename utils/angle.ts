export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the angle in [0, 360) that equals `degrees`. */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest rotation from `startDegrees` to `endDegrees`, in [-180, 180); clockwise is positive. */
export function getShortestRotation(startDegrees: number, endDegrees: number): number {
  return normalizeDegrees(endDegrees - startDegrees + 180) - 180;
}
