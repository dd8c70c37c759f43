import { memoize } from 'es-toolkit';

import type { Language } from '@/types/preferences';
import { toTimeOfDay, type LocalDate } from '@/utils/local-date';

import type { Translator } from './translator';

const LOCALES: Record<Language, string> = { en: 'en-GB', id: 'id-ID' };

const DATE_STYLES = {
  weekday: { weekday: 'short' },
  short: { day: 'numeric', month: 'short' },
  long: { day: 'numeric', month: 'long' },
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Constructing a formatter calls into Java on Hermes, so each is kept. */
const getDateFormat = memoize(
  ([language, style]: [Language, DateStyle]) =>
    new Intl.DateTimeFormat(LOCALES[language], { ...DATE_STYLES[style], timeZone: 'UTC' }),
  { getCacheKey: String },
);

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatDate(date: LocalDate, language: Language, style: DateStyle): string {
  return getDateFormat([language, style]).format(new Date(date));
}

/** Formats the time of day as `15:29` or `3:29 PM`. */
export function formatTime(epochMs: number, timeZone: string, uses24HourFormat: boolean): string {
  const { hour, minute } = toTimeOfDay(epochMs, timeZone);
  if (uses24HourFormat) return `${padToTwoDigits(hour)}:${padToTwoDigits(minute)}`;
  return `${hour % 12 || 12}:${padToTwoDigits(minute)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Formats whole minutes as `42 min`, `1 h` or `1 h 12 min`. */
export function formatDuration(totalMinutes: number, t: Translator): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('common.duration.minutes', { minutes });
  return minutes === 0 ? t('common.duration.hours', { hours }) : t('common.duration.hoursMinutes', { hours, minutes });
}

/** Formats a file size in decimal megabytes or gigabytes, as Android's storage settings do. */
export function formatByteCount(byteCount: number, language: Language): string {
  const [size, unit] = byteCount < 1e9 ? [byteCount / 1e6, 'MB'] : [byteCount / 1e9, 'GB'];
  return `${size.toLocaleString(LOCALES[language], { maximumFractionDigits: size < 10 ? 1 : 0 })} ${unit}`;
}

/** Formats a daily limit as the wheel shows it, such as `0h45`. */
export function formatLimit(totalMinutes: number, t: Translator): string {
  return t('common.duration.limit', {
    hours: Math.floor(totalMinutes / 60),
    minutes: padToTwoDigits(totalMinutes % 60),
  });
}
