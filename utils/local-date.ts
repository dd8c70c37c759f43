import { fromAbsolute, parseDate, setLocalTimeZone, toCalendarDate } from '@internationalized/date';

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

/** Returns the date in `timeZone` at the instant `epochMs`. */
export function toLocalDate(epochMs: number, timeZone: string): LocalDate {
  return toCalendarDate(fromAbsolute(epochMs, timeZone)).toString();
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
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex));
}

/** Returns the phone's current date. */
export function getToday(clock: Clock): LocalDate {
  return toLocalDate(clock.getNowMs(), clock.getTimeZone());
}
