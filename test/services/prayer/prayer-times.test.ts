import fc from 'fast-check';

import { toHijriDate } from '@/services/prayer/hijri-date';
import { getDefaultAsrSchool, getDefaultMethod } from '@/services/prayer/prayer-methods';
import { calculatePrayerDay, findNextPrayer, listPrayerTimes } from '@/services/prayer/prayer-times';
import { ASR_SCHOOLS, PRAYER_METHODS, PRAYERS } from '@/types/prayer';
import { addDays, DAY_MS, listDates, MINUTE_MS, toLocalDate } from '@/utils/local-date';

const createCalculation = (latitude, longitude, timeZone, method) => ({
  latitude,
  longitude,
  timeZone,
  method,
  asrSchool: 'standard',
});
const JAKARTA = createCalculation(-6.170089, 106.83105, 'Asia/Jakarta', 'kemenag');
const BANDUNG = createCalculation(-6.921583, 107.605997, 'Asia/Jakarta', 'kemenag');
const MECCA = createCalculation(21.4225, 39.8262, 'Asia/Riyadh', 'ummAlQura');
const REYKJAVIK = createCalculation(64.1466, -21.9426, 'Atlantic/Reykjavik', 'muslimWorldLeague');
const CHICAGO = createCalculation(41.7924, -87.5999, 'America/Chicago', 'northAmerica');
const KIRITIMATI = createCalculation(1.87, -157.43, 'Pacific/Kiritimati', 'muslimWorldLeague');
const TROMSO = createCalculation(69.6492, 18.9553, 'Europe/Oslo', 'muslimWorldLeague');
const BERLIN = createCalculation(52.5186, 13.4092, 'Europe/Berlin', 'muslimWorldLeague');

function getTime(calculation, date, name) {
  const format = new Intl.DateTimeFormat('en-GB', { timeZone: calculation.timeZone, timeStyle: 'short' });
  return format.format(calculatePrayerDay(calculation, date)[name]);
}

describe('published timetables', () => {
  test('Jakarta matches Kemenag', () => {
    const times = PRAYERS.map((prayer) => getTime(JAKARTA, '2026-03-01', prayer));
    expect(times).toEqual(['04:43', '12:09', '15:12', '18:15', '19:24']);
  });

  test('Bandung uses the highland Maghrib angle', () => {
    expect(getTime(BANDUNG, '2026-03-01', 'maghrib')).toBe('18:16');
  });

  test('Imsak is 10 minutes before Fajr', () => {
    expect(getTime(JAKARTA, '2026-03-01', 'imsak')).toBe('04:33');
  });

  test('Umm al-Qura delays Isha from the first day of Ramadan', () => {
    expect(['2026-02-17', '2026-02-18'].map((date) => getTime(MECCA, date, 'isha'))).toEqual(['19:50', '20:20']);
  });
});

describe('settings', () => {
  test('the Hanafi Asr is about an hour later', () => {
    const standardAsr = calculatePrayerDay(JAKARTA, '2026-03-01').asr;
    const hanafiAsr = calculatePrayerDay({ ...JAKARTA, asrSchool: 'hanafi' }, '2026-03-01').asr;
    expect((hanafiAsr - standardAsr) / MINUTE_MS).toBeGreaterThan(55);
  });

  test('an adjustment moves only its own prayer', () => {
    const adjusted = { ...JAKARTA, adjustmentMinutes: { fajr: 0, dhuhr: 0, asr: 0, maghrib: -3, isha: 0 } };
    const times = PRAYERS.map((prayer) => getTime(adjusted, '2026-03-01', prayer));
    expect(times).toEqual(['04:43', '12:09', '15:12', '18:12', '19:24']);
  });

  test.each([
    ['ID', 'kemenag'],
    ['MY', 'jakim'],
    ['DE', 'muslimWorldLeague'],
    [null, 'muslimWorldLeague'],
  ])('the default method of %s is %s', (countryCode, method) => {
    expect(getDefaultMethod(countryCode)).toBe(method);
  });

  test('the default Asr school follows the country', () => {
    expect(['ID', 'PK'].map(getDefaultAsrSchool)).toEqual(['standard', 'hanafi']);
  });
});

describe('dates and time zones', () => {
  test('the next prayer in Reykjavik at 23:00 in June is Maghrib after midnight', () => {
    expect(findNextPrayer(REYKJAVIK, Date.parse('2023-06-25T23:00Z'))).toEqual({
      prayer: 'maghrib',
      date: '2023-06-25',
      atMs: Date.parse('2023-06-26T00:03Z'),
    });
  });

  test("after midnight, the previous day's Isha is still next", () => {
    expect(findNextPrayer(REYKJAVIK, Date.parse('2023-06-26T00:10Z'))).toMatchObject({
      prayer: 'isha',
      date: '2023-06-25',
    });
  });

  test.each(['2022-11-06T00:30-05:00', '2022-11-06T03:00-06:00'])(
    'Fajr in Chicago on the day daylight saving ends is 05:10 at UTC-6 when asked at %s',
    (now) => {
      expect(findNextPrayer(CHICAGO, Date.parse(now)).atMs).toBe(Date.parse('2022-11-06T05:10-06:00'));
    },
  );

  test('every time in Kiritimati falls on the requested date', () => {
    for (const date of listDates('2027-01-01', 365)) {
      const day = calculatePrayerDay(KIRITIMATI, date);
      expect(PRAYERS.map((prayer) => toLocalDate(day[prayer].getTime(), KIRITIMATI.timeZone))).toEqual(
        Array(5).fill(date),
      );
    }
  });

  test.each([
    ['Apia', -171.76, 'Pacific/Apia'],
    ['Honolulu', -157.86, 'Pacific/Honolulu'],
    ['Auckland in summer', 174.76, 'Pacific/Auckland'],
    ['the antimeridian, from the east', -180, 'Pacific/Fiji'],
    ['the antimeridian, from the west', 180, 'Pacific/Fiji'],
  ])('Dhuhr at %s falls on the requested date', (_name, longitude, timeZone) => {
    const { dhuhr } = calculatePrayerDay({ ...KIRITIMATI, longitude, timeZone }, '2027-01-15');
    expect(toLocalDate(dhuhr.getTime(), timeZone)).toBe('2027-01-15');
  });

  test('a prayer is no longer next at its own minute', () => {
    expect(findNextPrayer(JAKARTA, Date.parse('2026-03-01T19:24+07:00'))).toMatchObject({
      prayer: 'fajr',
      date: '2026-03-02',
    });
  });

  test('the next prayer is the first listed one, at any latitude and instant', () => {
    const calculations = fc.constantFrom(JAKARTA, REYKJAVIK, KIRITIMATI, TROMSO, { ...TROMSO, timeZone: 'Asia/Tokyo' });
    const instants = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
    const property = fc.property(calculations, fc.noBias(instants), (calculation, nowMs) => {
      expect(findNextPrayer(calculation, nowMs)).toEqual(listPrayerTimes(calculation, nowMs, nowMs + DAY_MS)[0]);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('a list excludes its start and includes its end', () => {
    const times = listPrayerTimes(JAKARTA, Date.parse('2026-03-01T12:09+07:00'), Date.parse('2026-03-01T18:15+07:00'));
    expect(times.map(({ prayer }) => prayer)).toEqual(['asr', 'maghrib']);
  });

  test('a day is calculated once for equal settings', () => {
    expect(calculatePrayerDay({ ...JAKARTA }, '2026-03-01')).toBe(calculatePrayerDay({ ...JAKARTA }, '2026-03-01'));
  });

  test('seven days hold 35 prayers', () => {
    expect(
      listPrayerTimes(JAKARTA, Date.parse('2026-03-01T10:00+07:00'), Date.parse('2026-03-08T10:00+07:00')),
    ).toHaveLength(35);
  });
});

describe('high latitudes', () => {
  test.each([
    ['Tromsø in winter', TROMSO, '2027-12-21', true],
    ['Berlin in summer', BERLIN, '2027-06-21', true],
    ['Berlin in winter', BERLIN, '2027-12-21', false],
    ['Jakarta', JAKARTA, '2027-06-21', false],
    [
      'London in summer, by the Moonsighting Committee',
      { ...BERLIN, latitude: 51.5, method: 'moonsightingCommittee' },
      '2027-06-21',
      false,
    ],
    [
      '55° north, by the Moonsighting Committee',
      { ...BERLIN, latitude: 55, method: 'moonsightingCommittee' },
      '2027-12-21',
      true,
    ],
    ['55° north in winter', { ...BERLIN, latitude: 55 }, '2027-12-21', false],
    ['48° north in summer', { ...BERLIN, latitude: 48 }, '2027-06-21', false],
    [
      '47° north in summer, with a Fajr angle of 20°',
      { ...BERLIN, latitude: 47, method: 'singapore' },
      '2027-06-21',
      true,
    ],
    ['Berlin in October, when only Fajr is limited', { ...BERLIN, method: 'ummAlQura' }, '2027-10-05', true],
  ])('the estimated label for %s', (_name, calculation, date, isEstimated) => {
    expect(calculatePrayerDay(calculation, date).isEstimated).toBe(isEstimated);
  });

  test('a fixed Isha interval is kept when the night is long enough', () => {
    const { maghrib, isha } = calculatePrayerDay({ ...BERLIN, method: 'ummAlQura' }, '2027-12-21');
    expect((isha - maghrib) / MINUTE_MS).toBe(90);
  });

  test('estimated times fall on whole minutes', () => {
    const times = listPrayerTimes(TROMSO, Date.parse('2027-01-01'), Date.parse('2028-01-01'));
    expect(times.filter(({ atMs }) => atMs % MINUTE_MS !== 0)).toEqual([]);
  });

  test('times increase until the next Fajr for any location, method and adjustment', () => {
    const minutes = fc.integer({ min: -30, max: 30 });
    const calculations = fc.record({
      latitude: fc.integer({ min: -900, max: 900 }).map((tenths) => tenths / 10),
      longitude: fc.integer({ min: -180, max: 180 }),
      method: fc.constantFrom(...PRAYER_METHODS),
      asrSchool: fc.constantFrom(...ASR_SCHOOLS),
      adjustmentMinutes: fc.record({ fajr: minutes, dhuhr: minutes, asr: minutes, maghrib: minutes, isha: minutes }),
    });
    const dates = fc.constantFrom('2027-06-21', '2027-12-21', ...listDates('2027-01-01', 365));
    const property = fc.property(calculations, dates, (values, date) => {
      const hours = Math.round(values.longitude / 15);
      const calculation = { ...values, timeZone: `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}` };
      const { imsak, fajr, sunrise, dhuhr, asr, maghrib, isha } = calculatePrayerDay(calculation, date);
      const times = [
        imsak,
        fajr,
        sunrise,
        dhuhr,
        asr,
        maghrib,
        isha,
        calculatePrayerDay(calculation, addDays(date, 1)).fajr,
      ];
      return times.slice(1).every((time, index) => time > times[index]);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('the Hijri date', () => {
  test('follows the Umm al-Qura calendar', () => {
    expect(toHijriDate('2027-01-15')).toEqual({ year: 1448, month: 'shaban', day: 7 });
  });

  test('an adjustment crosses a month boundary', () => {
    expect(toHijriDate('2026-02-18', -1)).toEqual({ year: 1447, month: 'shaban', day: 29 });
  });
});
