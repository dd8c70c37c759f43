import { formatByteCount, formatDuration, formatLimit, formatTime } from '@/services/localization/formatting';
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
  [true, /^00:05$/],
  [false, /^12:05\sAM$/],
])('five past midnight with uses24HourFormat %s reads %s', (uses24HourFormat, expectedPattern) => {
  expect(formatTime(Date.parse('2027-01-15T00:05:00+07:00'), 'Asia/Jakarta', uses24HourFormat)).toMatch(
    expectedPattern,
  );
});

test.each([
  [2_450_000, '2,5 MB'],
  [104_351_896, '104 MB'],
  [8e9, '8 GB'],
])('%i bytes read %s in Indonesian', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount, 'id')).toBe(expectedText);
});
