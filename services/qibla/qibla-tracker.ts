import { magneticField } from 'magvar';

import type { Coordinates } from '@/types/location';
import type { MotionReading } from '@/types/sensors';
import { getShortestRotation } from '@/utils/angle';

import { calculateMagneticHeading, getMagnitude } from './compass-heading';
import { calculateQiblaBearing } from './qibla-bearing';

/** The weight of a new reading in the exponential moving averages. */
const SMOOTHING_FACTOR = 0.2;

// Each state is entered at one threshold and left at another, so that it does not flicker on the boundary.
const ALIGNED_ENTER_DEGREES = 3;
const ALIGNED_EXIT_DEGREES = 5;
const LOW_ACCURACY_ENTER_RATIO = 0.3;
const LOW_ACCURACY_EXIT_RATIO = 0.2;

export interface QiblaReading {
  /** Degrees from true north. Continuous: it passes 360 or 0 instead of jumping, so it can be animated directly. */
  heading: number;
  /** The whole degrees left to turn; positive is to the right. */
  turnDegrees: number;
  isAligned: boolean;
  /** The measured field strength is far from the Earth's at this location: metal, a magnet, or no calibration. */
  isAccuracyLow: boolean;
}

/** Returns a filter that turns each sensor reading into a `QiblaReading`, or null until a heading is known. */
export function createQiblaTracker(
  coordinates: Coordinates,
  nowMs: number,
): (reading: MotionReading) => QiblaReading | null {
  const bearing = calculateQiblaBearing(coordinates);
  const earthField = magneticField(coordinates.latitude, coordinates.longitude, 0, new Date(nowMs));
  const expectedMicrotesla = earthField.f / 1000;
  let previous: QiblaReading | null = null;
  let strengthError = 0;

  return (reading) => {
    const magneticHeading = calculateMagneticHeading(reading);
    const currentError = Math.abs(getMagnitude(reading.magneticField) / expectedMicrotesla - 1);
    if (magneticHeading === null) return previous && { ...previous, isAligned: false, isAccuracyLow: true };

    const trueHeading = magneticHeading + earthField.declination;
    const heading = previous
      ? previous.heading + SMOOTHING_FACTOR * getShortestRotation(previous.heading, trueHeading)
      : trueHeading;
    strengthError = previous ? strengthError + SMOOTHING_FACTOR * (currentError - strengthError) : currentError;
    const turnDegrees = Math.round(getShortestRotation(heading, bearing));
    previous = {
      heading,
      turnDegrees,
      isAligned: Math.abs(turnDegrees) <= (previous?.isAligned ? ALIGNED_EXIT_DEGREES : ALIGNED_ENTER_DEGREES),
      isAccuracyLow: strengthError > (previous?.isAccuracyLow ? LOW_ACCURACY_EXIT_RATIO : LOW_ACCURACY_ENTER_RATIO),
    };
    return previous;
  };
}
