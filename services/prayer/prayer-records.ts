import { memoize, zipObject } from 'es-toolkit';
import { boolean, type InferType, number, object, string } from 'yup';

import { defineRecord } from '@/services/storage/records';
import { ASR_SCHOOLS, type Prayer, PRAYER_METHODS, type PrayerCalculation, PRAYERS } from '@/types/prayer';

import { getDefaultAsrSchool, getDefaultMethod } from './prayer-methods';

export const MAXIMUM_ADJUSTMENT_MINUTES = 30;
export const MAXIMUM_HIJRI_ADJUSTMENT_DAYS = 2;
/** 0 turns the prayer pause off. */
export const PAUSE_MINUTE_CHOICES = [0, 10, 15, 20] as const;

function fillByPrayer<Value>(value: Value): Record<Prayer, Value> {
  return zipObject(PRAYERS, Array<Value>(PRAYERS.length).fill(value));
}

/** Memoized, because every read of the record validates it and Hermes scans all zone ids for each format. */
export const isKnownTimeZone = memoize((timeZone: string): boolean => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
});

const locationSchema = object({
  latitude: number().min(-90).max(90).required(),
  longitude: number().min(-180).max(180).required(),
  /** Null far from any city in the table. */
  name: string().max(200).nullable().defined(),
  countryCode: string().length(2).nullable().defined(),
  source: string()
    .oneOf(['gps', 'manual'] as const)
    .required(),
  /** Null follows the phone's time zone. */
  timeZone: string()
    .max(64)
    .nullable()
    .defined()
    .test('timeZone', '${path} is not an IANA time zone', (timeZone) => !timeZone || isKnownTimeZone(timeZone)),
});

const prayerSettingsSchema = object({
  location: locationSchema.nullable().defined(),
  /** Null follows the location's country, as does a null `asrSchool`. */
  method: string().oneOf(PRAYER_METHODS).nullable().defined(),
  asrSchool: string().oneOf(ASR_SCHOOLS).nullable().defined(),
  adjustmentMinutes: object(
    fillByPrayer(number().integer().min(-MAXIMUM_ADJUSTMENT_MINUTES).max(MAXIMUM_ADJUSTMENT_MINUTES).required()),
  ).required(),
  hijriAdjustmentDays: number()
    .integer()
    .min(-MAXIMUM_HIJRI_ADJUSTMENT_DAYS)
    .max(MAXIMUM_HIJRI_ADJUSTMENT_DAYS)
    .required(),
  isAdhanOn: object(fillByPrayer(boolean().required())).required(),
  pauseMinutes: number().oneOf(PAUSE_MINUTE_CHOICES).required(),
}).required();

export type PrayerSettings = InferType<typeof prayerSettingsSchema>;
export type PrayerLocation = InferType<typeof locationSchema>;
/** The settings to change. The per-prayer maps may list only some prayers. */
export type PrayerSettingsChanges = Partial<Omit<PrayerSettings, 'adjustmentMinutes' | 'isAdhanOn'>> & {
  adjustmentMinutes?: Partial<PrayerSettings['adjustmentMinutes']>;
  isAdhanOn?: Partial<PrayerSettings['isAdhanOn']>;
};

export const prayerSettingsRecord = defineRecord('prayer-settings', prayerSettingsSchema, {
  location: null,
  method: null,
  asrSchool: null,
  adjustmentMinutes: fillByPrayer(0),
  hijriAdjustmentDays: 0,
  isAdhanOn: fillByPrayer(true),
  pauseMinutes: 0,
});

/** The start of the last pause that the user ended early, in epoch milliseconds. */
export const endedPauseRecord = defineRecord('ended-prayer-pause', number().required(), 0);

/** Resolves the settings that follow the country or the phone. Null until a location is set. */
export function toPrayerCalculation(settings: PrayerSettings, phoneTimeZone: string): PrayerCalculation | null {
  const { location } = settings;
  if (!location) return null;
  return {
    latitude: location.latitude,
    longitude: location.longitude,
    timeZone: location.timeZone ?? phoneTimeZone,
    method: settings.method ?? getDefaultMethod(location.countryCode),
    asrSchool: settings.asrSchool ?? getDefaultAsrSchool(location.countryCode),
    adjustmentMinutes: settings.adjustmentMinutes,
  };
}

export function applyPrayerSettingsChanges(settings: PrayerSettings, changes: PrayerSettingsChanges): PrayerSettings {
  return {
    ...settings,
    ...changes,
    adjustmentMinutes: { ...settings.adjustmentMinutes, ...changes.adjustmentMinutes },
    isAdhanOn: { ...settings.isAdhanOn, ...changes.isAdhanOn },
  };
}

export function countAdjustments({ adjustmentMinutes, hijriAdjustmentDays }: PrayerSettings): number {
  return [...Object.values(adjustmentMinutes), hijriAdjustmentDays].filter((adjustment) => adjustment !== 0).length;
}
