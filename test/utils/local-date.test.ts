import fc from 'fast-check';

import { addDays, countDaysBetween, getStartOfDayMs, listDates, toLocalDate } from '@/utils/local-date';

afterEach(() => jest.restoreAllMocks());

test('the local date follows the time zone', () => {
  expect(toLocalDate(Date.parse('2027-01-14T17:30:00Z'), 'Asia/Jakarta')).toBe('2027-01-15');
});

test('a day whose midnight is skipped by daylight saving starts at 01:00', () => {
  expect(getStartOfDayMs('2027-09-05', 'America/Santiago')).toBe(Date.parse('2027-09-05T01:00:00-03:00'));
});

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
