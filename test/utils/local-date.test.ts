import { fromAbsolute } from '@internationalized/date';
import fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  getStartOfDayMs,
  getUtcOffsetMs,
  HOUR_MS,
  listDates,
  LOCAL_DATE_PATTERN,
  toLocalDate,
  toTimeOfDay,
} from '@/utils/local-date';

afterEach(() => jest.restoreAllMocks());

test('the local date follows the time zone', () => {
  expect(toLocalDate(Date.parse('2027-01-14T17:30:00Z'), 'Asia/Jakarta')).toBe('2027-01-15');
});

test('the time of day follows the time zone', () => {
  expect(toTimeOfDay(Date.parse('2027-01-14T18:35:00Z'), 'Asia/Kolkata')).toEqual({ hour: 0, minute: 5 });
});

test.each([
  ['America/Santiago', '2027-01-01'],
  ['Australia/Lord_Howe', '2027-01-01'],
  ['Africa/Cairo', '2027-01-01'],
  // Daylight saving lasted one week.
  ['America/Recife', '2000-01-01'],
])('the offset of %s equals that of Intl at every third hour of the year from %s', (timeZone, startDate) => {
  const instantsMs = Array.from({ length: 365 * 8 }, (_, index) => Date.parse(startDate) + 3 * index * HOUR_MS);
  expect(instantsMs.map((epochMs) => getUtcOffsetMs(epochMs, timeZone))).toEqual(
    instantsMs.map((epochMs) => fromAbsolute(epochMs, timeZone).offset),
  );
});

test('a second instant of the same day does not call Intl', () => {
  toLocalDate(Date.parse('2031-05-05T01:00Z'), 'Asia/Jakarta');
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
  toLocalDate(Date.parse('2031-05-05T09:00Z'), 'Asia/Jakarta');
  expect(formatToParts).not.toHaveBeenCalled();
});

test('a day whose midnight is skipped by daylight saving starts at 01:00', () => {
  expect(getStartOfDayMs('2027-09-05', 'America/Santiago')).toBe(Date.parse('2027-09-05T01:00:00-03:00'));
});

test('the pattern accepts every date of a year', () => {
  expect(listDates('2028-01-01', 366).filter((date) => !LOCAL_DATE_PATTERN.test(date))).toEqual([]);
});

test.each(['12027-01-15', '2027-01-15T00:00', '2027-13-01', '2027-01-00', '2027-01-32'])(
  'the pattern refuses %s',
  (text) => {
    expect(text).not.toMatch(LOCAL_DATE_PATTERN);
  },
);

test('listed dates cross a month boundary', () => {
  expect(listDates('2028-02-28', 3)).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

test('countDaysBetween inverts addDays', () => {
  const property = fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
    expect(countDaysBetween('2027-01-15', addDays('2027-01-15', dayCount))).toBe(dayCount);
  });
  fc.assert(property, { seed: 1 });
});

test('the zone in which the process started keeps its dates after the phone changes zone', () => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ timeZone: 'Asia/Jakarta' });
  const riyadhOffsetMinutes = -180;
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(riyadhOffsetMinutes);
  jest.resetModules();

  const freshModule = jest.requireActual('@/utils/local-date');

  expect(freshModule.toLocalDate(Date.parse('2027-01-14T17:30:00Z'), 'Asia/Jakarta')).toBe('2027-01-15');
});
