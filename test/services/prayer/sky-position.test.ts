import { getSkyPosition } from '@/services/prayer/sky-position';

const DAY = { sunrise: new Date('2027-01-15T07:00Z'), maghrib: new Date('2027-01-15T15:00Z') };

test.each([
  ['2027-01-15T07:00Z', true, 0],
  ['2027-01-15T13:00Z', true, 0.75],
  ['2027-01-15T15:00Z', false, 0],
  ['2027-01-15T19:00Z', false, 0.25],
  ['2027-01-15T03:00Z', false, 0.75],
  ['2027-01-14T23:00Z', false, 0.5],
])('at %s, isDaytime is %s and the fraction is %d', (time, isDaytime, fraction) => {
  expect(getSkyPosition(DAY, Date.parse(time))).toEqual({ isDaytime, fraction });
});
