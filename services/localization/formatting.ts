import { memoize } from 'es-toolkit';

import type { Language } from '@/types/preferences';
import type { LocalDate } from '@/utils/local-date';

import type { Translator } from './translator';

const DATE_LOCALES: Record<Language, string> = { en: 'en-GB', id: 'id-ID' };

const DATE_STYLES = {
  weekday: { weekday: 'short' },
  short: { day: 'numeric', month: 'short' },
  long: { day: 'numeric', month: 'long' },
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Constructing a formatter calls into Java on Hermes, so each is kept. */
const getDateTimeFormat = memoize(
  ([locale, options]: [string, Intl.DateTimeFormatOptions]) => new Intl.DateTimeFormat(locale, options),
  { getCacheKey: (localeAndOptions) => JSON.stringify(localeAndOptions) },
);

export function formatDate(date: LocalDate, language: Language, style: keyof typeof DATE_STYLES): string {
  return getDateTimeFormat([DATE_LOCALES[language], { ...DATE_STYLES[style], timeZone: 'UTC' }]).format(new Date(date));
}

/** Formats the time of day as `15:29` or `3:29 PM`. */
export function formatTime(epochMs: number, timeZone: string, uses24HourFormat: boolean): string {
  const format = uses24HourFormat
    ? getDateTimeFormat(['en-GB', { hour: '2-digit', minute: '2-digit', timeZone }])
    : getDateTimeFormat(['en-US', { hour: 'numeric', minute: '2-digit', timeZone }]);
  // Hermes on older phones numbers the hours from 1 to 24.
  return format.format(epochMs).replace(/^24/, '00');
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
  return `${size.toLocaleString(DATE_LOCALES[language], { maximumFractionDigits: size < 10 ? 1 : 0 })} ${unit}`;
}

/** Formats a daily limit as the wheel shows it, such as `0h45`. */
export function formatLimit(totalMinutes: number, t: Translator): string {
  return t('common.duration.limit', {
    hours: Math.floor(totalMinutes / 60),
    minutes: String(totalMinutes % 60).padStart(2, '0'),
  });
}
