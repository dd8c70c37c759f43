import { getUtcOffsetMs, MINUTE_MS, SECOND_MS } from '@/utils/local-date';

const INDONESIAN_ZONE_NAMES: Record<string, string> = {
  'Asia/Jakarta': 'WIB',
  'Asia/Pontianak': 'WIB',
  'Asia/Makassar': 'WITA',
  'Asia/Jayapura': 'WIT',
};

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a remaining time as "1:12:40". Rounds up, so that "0:00:00" appears only when the time has come. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(seconds / 3600)}:${padNumber(Math.floor(seconds / 60) % 60)}:${padNumber(seconds % 60)}`;
}

/** Removes "AM" or "PM" from `time`, for tables in which the prayer's name already tells the half of the day. */
export function removeDayPeriod(time: string): string {
  return time.replace(/\s*[AP]M$/, '');
}

/** Names `timeZone` as "WITA" or "UTC+5:30". Returns null when the phone's clock shows the same time. */
export function getForeignZoneLabel(timeZone: string, phoneTimeZone: string, atMs: number): string | null {
  const offsetMs = getUtcOffsetMs(atMs, timeZone);
  if (offsetMs === getUtcOffsetMs(atMs, phoneTimeZone)) return null;
  const offsetMinutes = Math.abs(offsetMs) / MINUTE_MS;
  const minuteSuffix = offsetMinutes % 60 === 0 ? '' : `:${padNumber(offsetMinutes % 60)}`;
  return (
    INDONESIAN_ZONE_NAMES[timeZone] ?? `UTC${offsetMs < 0 ? '−' : '+'}${Math.floor(offsetMinutes / 60)}${minuteSuffix}`
  );
}
