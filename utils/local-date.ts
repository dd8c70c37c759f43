import { fromAbsolute, parseDate, setLocalTimeZone } from '@internationalized/date';
import { memoize } from 'es-toolkit';

import type { Clock } from '@/types/clock';

// The library remembers the zone that the process started in, and takes that zone's offsets from `Date`, which gives
// wrong times once the phone has changed zone. An override makes it read every zone's offsets from `Intl`.
setLocalTimeZone('UTC');

/** A calendar date as `YYYY-MM-DD`. Such strings sort chronologically. */
export type LocalDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const LOCAL_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** Shorter than the time between any two offset changes of one zone, which is at least 6.9 days from 1990 to 2100. */
const OFFSET_SAMPLE_INTERVAL_MS = 5 * DAY_MS;

/** Returns a function that reads the offset of `timeZone` at an instant, and keeps each result. */
const getOffsetSampler = memoize((timeZone: string) =>
  memoize((epochMs: number) => fromAbsolute(epochMs, timeZone).offset),
);

/**
 * Returns the milliseconds by which `timeZone` is ahead of UTC at `epochMs`. `Intl` calls into Java on Hermes, so it is
 * asked for `epochMs` itself only when the offset changes between the two samples around it.
 */
export function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  const sampleOffset = getOffsetSampler(timeZone);
  const sampleMs = Math.floor(epochMs / OFFSET_SAMPLE_INTERVAL_MS) * OFFSET_SAMPLE_INTERVAL_MS;
  const offsetMs = sampleOffset(sampleMs);
  const isConstant = offsetMs === sampleOffset(sampleMs + OFFSET_SAMPLE_INTERVAL_MS);
  return isConstant ? offsetMs : fromAbsolute(epochMs, timeZone).offset;
}

/** Returns a `Date` whose UTC fields are what a clock in `timeZone` shows at `epochMs`. */
function toWallClock(epochMs: number, timeZone: string): Date {
  return new Date(epochMs + getUtcOffsetMs(epochMs, timeZone));
}

/** Returns the date in `timeZone` at the instant `epochMs`. */
export function toLocalDate(epochMs: number, timeZone: string): LocalDate {
  return toWallClock(epochMs, timeZone).toISOString().slice(0, 10);
}

/** Returns the hour, from 0 to 23, and the minute in `timeZone` at the instant `epochMs`. */
export function toTimeOfDay(epochMs: number, timeZone: string): { hour: number; minute: number } {
  const wallClock = toWallClock(epochMs, timeZone);
  return { hour: wallClock.getUTCHours(), minute: wallClock.getUTCMinutes() };
}

/** Returns the first instant of `date` in `timeZone`, in epoch milliseconds. */
export function getStartOfDayMs(date: LocalDate, timeZone: string): number {
  return parseDate(date).toDate(timeZone).getTime();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return parseDate(date).add({ days: dayCount }).toString();
}

/** Returns the number of days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return parseDate(endDate).compare(parseDate(startDate));
}

/** Lists `dayCount` consecutive dates, beginning with `startDate`. */
export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  const firstDate = parseDate(startDate);
  return Array.from({ length: dayCount }, (_, dayIndex) => firstDate.add({ days: dayIndex }).toString());
}

/** Returns the phone's current date. */
export function getToday(clock: Clock): LocalDate {
  return toLocalDate(clock.getNowMs(), clock.getTimeZone());
}
