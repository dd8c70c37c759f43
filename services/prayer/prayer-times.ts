import { type CalculationParameters, Coordinates, HighLatitudeRule, Madhab, PrayerTimes } from 'adhan';
import { clamp, memoize } from 'es-toolkit';

import { type PrayerCalculation, type PrayerDay, PRAYERS, type PrayerTime } from '@/types/prayer';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  getUtcOffsetMs,
  listDates,
  type LocalDate,
  MINUTE_MS,
  toLocalDate,
} from '@/utils/local-date';

import { createMethodParameters } from './prayer-methods';

const IMSAK_OFFSET_MS = 10 * MINUTE_MS;
const HIGH_LATITUDE = 48;
const MOONSIGHTING_HIGH_LATITUDE = 55;
const POLAR_CIRCLE_LATITUDE = 66.5;
/** Up to this latitude the sun rises and sets on every day of the year. */
const MAXIMUM_CALCULATED_LATITUDE = 65;

/**
 * Returns the solar date whose noon falls on `date` in `timeZone`, as adhan reads it: in the process's own time zone.
 * It differs from `date` where the date line bends around a country, as in Kiribati and Samoa.
 */
function getSolarDate(longitude: number, timeZone: string, date: LocalDate): Date {
  const utcMidnightMs = Date.parse(date);
  const dayOffset = Math.round(longitude / 360 - getUtcOffsetMs(utcMidnightMs, timeZone) / DAY_MS);
  const utcDate = new Date(utcMidnightMs + dayOffset * DAY_MS);
  return new Date(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate(), 12);
}

/** True above 48°, and from the lower latitude at which a steep Fajr angle is not reached in summer. */
function isHighLatitude(latitude: number, parameters: CalculationParameters): boolean {
  return Math.abs(latitude) > Math.min(HIGH_LATITUDE, POLAR_CIRCLE_LATITUDE - parameters.fajrAngle);
}

/** Keeps Fajr and Isha within one seventh of the night. adhan's rule does not cover an Isha at a fixed interval. */
function applySeventhOfNightRule(times: PrayerTimes): PrayerTimes {
  const parameters = times.calculationParameters;
  const nightMs = DAY_MS - (times.sunset.getTime() - times.sunrise.getTime());
  parameters.highLatitudeRule = HighLatitudeRule.SeventhOfTheNight;
  parameters.ishaInterval = Math.min(parameters.ishaInterval, Math.round(nightMs / 7 / MINUTE_MS));
  return new PrayerTimes(times.coordinates, times.date, parameters);
}

/** adhan rounds away the seconds, but keeps the milliseconds of a time that a night fraction produced. */
function truncateToMinute(time: Date): Date {
  return new Date(Math.floor(time.getTime() / MINUTE_MS) * MINUTE_MS);
}

function getLaterTime(time: Date, previousTime: Date): Date {
  return new Date(Math.max(time.getTime(), previousTime.getTime() + MINUTE_MS));
}

function calculateUncachedDay(calculation: PrayerCalculation, date: LocalDate): PrayerDay {
  const latitude = clamp(calculation.latitude, -MAXIMUM_CALCULATED_LATITUDE, MAXIMUM_CALCULATED_LATITUDE);
  // adhan places the noon of -180° on the same date as that of +180°.
  const longitude = calculation.longitude === -180 ? 180 : calculation.longitude;
  const parameters = createMethodParameters(calculation.method, calculation, date);
  parameters.madhab = calculation.asrSchool === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.adjustments = { ...parameters.adjustments, ...calculation.adjustmentMinutes };

  const solarDate = getSolarDate(longitude, calculation.timeZone, date);
  const angleTimes = new PrayerTimes(new Coordinates(latitude, longitude), solarDate, parameters);
  const times = isHighLatitude(latitude, parameters) ? applySeventhOfNightRule(angleTimes) : angleTimes;
  const isEstimated =
    latitude !== calculation.latitude ||
    (calculation.method === 'moonsightingCommittee' && latitude >= MOONSIGHTING_HIGH_LATITUDE) ||
    times.fajr.getTime() !== angleTimes.fajr.getTime() ||
    times.isha.getTime() !== angleTimes.isha.getTime();

  // On very short days and nights, margins and adjustments could otherwise reorder neighbouring times.
  const { sunrise, dhuhr } = times;
  const fajr = new Date(Math.min(truncateToMinute(times.fajr).getTime(), sunrise.getTime() - MINUTE_MS));
  const asr = getLaterTime(times.asr, dhuhr);
  const maghrib = getLaterTime(times.maghrib, asr);
  const isha = getLaterTime(truncateToMinute(times.isha), maghrib);
  const imsak = new Date(fajr.getTime() - IMSAK_OFFSET_MS);
  return { date, imsak, fajr, sunrise, dhuhr, asr, maghrib, isha, isEstimated };
}

/** Today, the Times tab, the alarms and the pauses read the same days, and read them again each minute or delivery. */
let dayCache: { calculationKey: string; getDay: (date: LocalDate) => PrayerDay } | undefined;

/** Calculates the times of `date`. They are always valid and strictly increasing, whatever the latitude. */
export function calculatePrayerDay(calculation: PrayerCalculation, date: LocalDate): PrayerDay {
  const calculationKey = JSON.stringify(calculation);
  if (dayCache?.calculationKey !== calculationKey) {
    dayCache = { calculationKey, getDay: memoize((dayDate: LocalDate) => calculateUncachedDay(calculation, dayDate)) };
  }
  return dayCache.getDay(date);
}

/** Lists the prayers after `startMs` and up to `endMs`, in order. */
export function listPrayerTimes(calculation: PrayerCalculation, startMs: number, endMs: number): PrayerTime[] {
  // A day's Isha can fall after its midnight and its Fajr before, so one more date is read on each side.
  const firstDate = toLocalDate(startMs - DAY_MS, calculation.timeZone);
  const lastDate = toLocalDate(endMs + DAY_MS, calculation.timeZone);
  return listDates(firstDate, countDaysBetween(firstDate, lastDate) + 1)
    .map((date) => calculatePrayerDay(calculation, date))
    .flatMap((day) => PRAYERS.map((prayer) => ({ prayer, date: day.date, atMs: day[prayer].getTime() })))
    .filter(({ atMs }) => atMs > startMs && atMs <= endMs);
}

export function findNextPrayer(calculation: PrayerCalculation, nowMs: number): PrayerTime {
  let day = calculatePrayerDay(calculation, toLocalDate(nowMs, calculation.timeZone));
  // Before Fajr, the previous day's Isha can still be ahead.
  if (nowMs < day.fajr.getTime()) day = calculatePrayerDay(calculation, addDays(day.date, -1));
  while (day.isha.getTime() <= nowMs) day = calculatePrayerDay(calculation, addDays(day.date, 1));
  const prayer = PRAYERS.find((name) => day[name].getTime() > nowMs) ?? 'isha';
  return { prayer, date: day.date, atMs: day[prayer].getTime() };
}
