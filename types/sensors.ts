/** A vector in Android's device axes: x to the right edge, y to the top edge, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface MotionReading {
  /** In microtesla. */
  magneticField: Vector3;
  /** In g, including gravity: (0, 0, 1) when the phone lies face up. */
  acceleration: Vector3;
}

export interface MotionSensors {
  /** Resolves to true when the phone has both a magnetometer and an accelerometer. */
  hasCompass(): Promise<boolean>;
  /** Starts the sensors, and returns the function that stops them. */
  subscribe(intervalMs: number, listener: (reading: MotionReading) => void): () => void;
}
