import type { LocalDate } from '@/utils/local-date';

import type { Coordinates } from './location';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

export const PRAYER_METHODS = [
  'kemenag',
  'jakim',
  'singapore',
  'ummAlQura',
  'turkey',
  'qatar',
  'kuwait',
  'dubai',
  'tehran',
  'egyptian',
  'karachi',
  'northAmerica',
  'muslimWorldLeague',
  'moonsightingCommittee',
] as const;
export type PrayerMethod = (typeof PRAYER_METHODS)[number];

export const ASR_SCHOOLS = ['standard', 'hanafi'] as const;
export type AsrSchool = (typeof ASR_SCHOOLS)[number];

/** Everything that determines the prayer times of a date. */
export interface PrayerCalculation extends Coordinates {
  /** The IANA time zone in which dates are read and times are shown. */
  timeZone: string;
  method: PrayerMethod;
  asrSchool: AsrSchool;
  adjustmentMinutes?: Record<Prayer, number>;
}

export interface PrayerDay extends Record<Prayer | 'imsak' | 'sunrise', Date> {
  date: LocalDate;
  /** True when a high-latitude rule replaced at least one astronomical time. */
  isEstimated: boolean;
}

export interface PrayerTime {
  prayer: Prayer;
  /** The day that the prayer belongs to. At high latitudes `atMs` can fall after that day's midnight. */
  date: LocalDate;
  atMs: number;
}
