import { clamp } from 'es-toolkit';

import type { PrayerDay } from '@/types/prayer';
import { DAY_MS } from '@/utils/local-date';

export interface SkyPosition {
  isDaytime: boolean;
  /** From 0 to 1: through the day from sunrise to Maghrib, or through the night from Maghrib to sunrise. */
  fraction: number;
}

/** `day` may be any day near `nowMs`: its sunrise and Maghrib are taken to repeat every 24 hours. */
export function getSkyPosition(day: PrayerDay, nowMs: number): SkyPosition {
  const daylightMs = day.maghrib.getTime() - day.sunrise.getTime();
  const sinceSunriseMs = (nowMs - day.sunrise.getTime() + DAY_MS) % DAY_MS;
  const isDaytime = sinceSunriseMs < daylightMs;
  const fraction = isDaytime ? sinceSunriseMs / daylightMs : (sinceSunriseMs - daylightMs) / (DAY_MS - daylightMs);
  return { isDaytime, fraction: clamp(fraction, 0, 1) };
}
