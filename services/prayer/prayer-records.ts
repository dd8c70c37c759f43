import { memoize, zipObject } from 'es-toolkit';
import * as v from 'valibot';

import { defineRecord } from '@/services/storage/records';
import {
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  finiteNumberSchema,
} from '@/services/storage/schemas';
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

const locationSchema = v.object({
  latitude: createNumberSchema(-90, 90),
  longitude: createNumberSchema(-180, 180),
  /** Null far from any city in the table. */
  name: v.nullable(createTextSchema(200)),
  countryCode: v.nullable(v.pipe(v.string(), v.length(2))),
  source: v.picklist(['gps', 'manual']),
  /** Null follows the phone's time zone. */
  timeZone: v.nullable(v.pipe(createTextSchema(64), v.check(isKnownTimeZone, 'timeZone is not an IANA time zone'))),
});

const prayerSettingsSchema = v.object({
  location: v.nullable(locationSchema),
  /** Null follows the location's country, as does a null `asrSchool`. */
  method: v.nullable(v.picklist(PRAYER_METHODS)),
  asrSchool: v.nullable(v.picklist(ASR_SCHOOLS)),
  adjustmentMinutes: v.object(
    fillByPrayer(createIntegerSchema(-MAXIMUM_ADJUSTMENT_MINUTES, MAXIMUM_ADJUSTMENT_MINUTES)),
  ),
  hijriAdjustmentDays: createIntegerSchema(-MAXIMUM_HIJRI_ADJUSTMENT_DAYS, MAXIMUM_HIJRI_ADJUSTMENT_DAYS),
  isAdhanOn: v.object(fillByPrayer(v.boolean())),
  pauseMinutes: v.picklist(PAUSE_MINUTE_CHOICES),
});

export type PrayerSettings = v.InferOutput<typeof prayerSettingsSchema>;
export type PrayerLocation = v.InferOutput<typeof locationSchema>;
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
export const endedPauseRecord = defineRecord('ended-prayer-pause', finiteNumberSchema, 0);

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
