import { mapValues } from 'es-toolkit';
import fc from 'fast-check';

import { createMotionReading } from '@/dev/fakes/sensors';
import { calculateMagneticHeading } from '@/services/qibla/compass-heading';
import { calculateKaabaDistanceKm, calculateQiblaBearing } from '@/services/qibla/qibla-bearing';
import { createQiblaTracker } from '@/services/qibla/qibla-tracker';
import { JAKARTA_LOCATION } from '@/test/support/prayer-locations';
import { getShortestRotation } from '@/utils/angle';

const CAPE_TOWN = { latitude: -33.9249, longitude: 18.4241 };
const NOW_MS = Date.parse('2027-01-01');
/** Jakarta's bearing of 295.1° minus its declination of 0.65°. */
const ALIGNED_MAGNETIC_HEADING = 294.5;

function holdPose(track, pose) {
  return Array.from({ length: 40 }, () => track(createMotionReading(pose))).at(-1);
}

describe('the heading', () => {
  test('a flat phone with north at its left edge faces east', () => {
    const reading = { magneticField: { x: -20, y: 0, z: -40 }, acceleration: { x: 0, y: 0, z: 1 } };
    expect(calculateMagneticHeading(reading)).toBeCloseTo(90);
  });

  test('an upright phone with north behind its screen faces north', () => {
    const reading = { magneticField: { x: 0, y: -40, z: -20 }, acceleration: { x: 0, y: 1, z: 0 } };
    expect(calculateMagneticHeading(reading)).toBeCloseTo(0);
  });

  test('an upright phone with north at its left edge faces east', () => {
    const reading = { magneticField: { x: -20, y: -40, z: 0 }, acceleration: { x: 0, y: 1, z: 0 } };
    expect(calculateMagneticHeading(reading)).toBeCloseTo(90);
  });

  test('the strength of the acceleration does not change it', () => {
    const { magneticField, acceleration } = createMotionReading({ magneticHeading: 50, pitch: 30, roll: 20 });
    const reading = { magneticField, acceleration: mapValues(acceleration, (component) => 1.5 * component) };
    expect(calculateMagneticHeading(reading)).toBeCloseTo(50);
  });

  test('tilt does not change it', () => {
    const tilt = fc.integer({ min: -55, max: 55 });
    const poses = fc.record({ magneticHeading: fc.integer({ min: 0, max: 359 }), pitch: tilt, roll: tilt });
    const property = fc.property(poses, (pose) => {
      expect(
        getShortestRotation(pose.magneticHeading, calculateMagneticHeading(createMotionReading(pose))),
      ).toBeCloseTo(0);
    });
    fc.assert(property, { seed: 1 });
  });

  test.each([0, NaN])('a field of %d gives none', (value) => {
    const reading = { magneticField: { x: value, y: value, z: value }, acceleration: { x: 0, y: 0, z: 1 } };
    expect(calculateMagneticHeading(reading)).toBeNull();
  });
});

describe('the tracker', () => {
  test('in Cape Town, magnetic north is 50° left of a bearing of 23°', () => {
    const reading = createQiblaTracker(CAPE_TOWN, NOW_MS)(createMotionReading({ magneticHeading: 0 }));
    expect([Math.round(calculateQiblaBearing(CAPE_TOWN)), reading.turnDegrees]).toEqual([23, 50]);
  });

  test('readings that alternate between 359° and 1° keep the dial at north', () => {
    const track = createQiblaTracker(JAKARTA_LOCATION, NOW_MS);
    const headings = Array.from(
      { length: 100 },
      (_, index) => track(createMotionReading({ magneticHeading: index % 2 ? 1 : 359 })).heading,
    );
    expect(Math.max(...headings) - Math.min(...headings)).toBeLessThan(1.5);
    expect(Math.abs(getShortestRotation(0, headings.at(-1)))).toBeLessThan(1);
  });

  test('alignment begins within 3° and lasts until 5°', () => {
    const track = createQiblaTracker(JAKARTA_LOCATION, NOW_MS);
    const states = [4, 3, 5, 6].map(
      (offset) => holdPose(track, { magneticHeading: ALIGNED_MAGNETIC_HEADING + offset }).isAligned,
    );
    expect(states).toEqual([false, true, true, false]);
  });

  describe('given a reading without a direction', () => {
    const EMPTY_READING = createMotionReading({ magneticHeading: 0, fieldMicrotesla: 0 });

    test('has no result at first', () => {
      expect(createQiblaTracker(JAKARTA_LOCATION, NOW_MS)(EMPTY_READING)).toBeNull();
    });

    test('keeps the last heading, as inaccurate and not aligned', () => {
      const track = createQiblaTracker(JAKARTA_LOCATION, NOW_MS);
      const lastReading = holdPose(track, { magneticHeading: ALIGNED_MAGNETIC_HEADING });
      expect(track(EMPTY_READING)).toEqual({ ...lastReading, isAligned: false, isAccuracyLow: true });
    });
  });

  test('accuracy is low beside a magnet and recovers away from it', () => {
    const track = createQiblaTracker(JAKARTA_LOCATION, NOW_MS);
    const states = [44, 120, 44].map(
      (fieldMicrotesla) => holdPose(track, { magneticHeading: 0, fieldMicrotesla }).isAccuracyLow,
    );
    expect(states).toEqual([false, true, false]);
  });

  test("the Earth's weak field in the South Atlantic is not low accuracy", () => {
    const track = createQiblaTracker({ latitude: -22.9, longitude: -43.2 }, NOW_MS);
    expect(holdPose(track, { magneticHeading: 0, fieldMicrotesla: 23 }).isAccuracyLow).toBe(false);
  });
});

test('Jakarta is about 7,920 km from the Kaaba', () => {
  expect(calculateKaabaDistanceKm(JAKARTA_LOCATION)).toBeCloseTo(7920, -1);
});
