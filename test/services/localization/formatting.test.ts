import {
  formatByteCount,
  formatDate,
  formatDuration,
  formatLimit,
  formatTime,
} from '@/services/localization/formatting';
import { getTranslator } from '@/services/localization/translator';

const t = getTranslator('en');

test.each([
  [0, '0 min'],
  [60, '1 h'],
  [72, '1 h 12 min'],
])('a duration of %i minutes reads %s', (minutes, expectedText) => {
  expect(formatDuration(minutes, t)).toBe(expectedText);
});

test('a limit has two digits of minutes', () => {
  expect(formatLimit(5, t)).toBe('0h05');
});

test.each([
  ['00:05', true, '00:05'],
  ['00:05', false, '12:05 AM'],
  ['11:59', false, '11:59 AM'],
  ['12:00', false, '12:00 PM'],
  ['15:29', false, '3:29 PM'],
])('%s with uses24HourFormat %s reads %s', (time, uses24HourFormat, expectedText) => {
  expect(formatTime(Date.parse(`2027-01-15T${time}:59+07:00`), 'Asia/Jakarta', uses24HourFormat)).toBe(expectedText);
});

test.each([
  ['en', 'weekday', 'Fri'],
  ['en', 'short', '15 Jan'],
  ['en', 'long', '15 January'],
  ['en', 'withYear', '15 Jan 2027'],
  ['en', 'month', 'January 2027'],
  ['id', 'long', '15 Januari'],
  ['id', 'full', 'Jumat, 15 Januari'],
] as const)('a date in language %s and style %s reads %s', (language, style, expectedText) => {
  expect(formatDate('2027-01-15', language, style)).toBe(expectedText);
});

test.each([
  [2_450_000, '2,5 MB'],
  [104_351_896, '104 MB'],
  [10_400_000, '10 MB'],
  [1e9, '1 GB'],
  [8e9, '8 GB'],
])('%i bytes read %s in Indonesian', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount, 'id')).toBe(expectedText);
});
