import { getShortestRotation, normalizeDegrees, toDegrees, toRadians } from '@/utils/angle';

test('180 degrees are pi radians', () => {
  expect(toRadians(180)).toBeCloseTo(Math.PI);
});

test('pi radians are 180 degrees', () => {
  expect(toDegrees(Math.PI)).toBeCloseTo(180);
});

test.each([
  [-10, 350],
  [360, 0],
  [725, 5],
])('%d degrees normalize to %d', (degrees, expectedDegrees) => {
  expect(normalizeDegrees(degrees)).toBe(expectedDegrees);
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
  [0, 180, -180],
])('the shortest rotation from %d to %d is %d', (startDegrees, endDegrees, expectedDegrees) => {
  expect(getShortestRotation(startDegrees, endDegrees)).toBe(expectedDegrees);
});
