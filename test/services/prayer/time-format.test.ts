import { formatCountdown, getForeignZoneLabel, removeDayPeriod } from '@/services/prayer/time-format';

test.each([
  [4_360_000, '1:12:40'],
  [1, '0:00:01'],
  [-500, '0:00:00'],
])('a countdown of %d ms reads %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  ['Asia/Makassar', 'WITA'],
  ['Asia/Kolkata', 'UTC+5:30'],
  ['America/Chicago', 'UTC−5'],
  ['Africa/Accra', 'UTC+0'],
  ['Asia/Bangkok', null],
])('on a phone in Jakarta, %s is labelled %s', (timeZone, expected) => {
  expect(getForeignZoneLabel(timeZone, 'Asia/Jakarta', Date.parse('2026-06-21'))).toBe(expected);
});

test.each([
  ['3:30\u00a0PM', '3:30'],
  ['15:30', '15:30'],
])('%s without its day period is %s', (time, expected) => {
  expect(removeDayPeriod(time)).toBe(expected);
});
