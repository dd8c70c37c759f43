import { keepPreviousData, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { formatTime } from '@/services/localization/formatting';
import { searchCities } from '@/services/prayer/city-search';
import type { City } from '@/services/prayer/city-table';
import { toHijriDate } from '@/services/prayer/hijri-date';
import {
  applyPrayerSettingsChanges,
  type PrayerSettings,
  type PrayerSettingsChanges,
  prayerSettingsRecord,
  toPrayerCalculation,
} from '@/services/prayer/prayer-records';
import { updatePrayerSettings } from '@/services/prayer/prayer-settings';
import { findNextPrayer } from '@/services/prayer/prayer-times';
import { getForeignZoneLabel } from '@/services/prayer/time-format';
import type { PrayerCalculation, PrayerTime } from '@/types/prayer';
import { type LocalDate, MINUTE_MS, toLocalDate } from '@/utils/local-date';

import { useNowMs } from './clock-store';
import { useTranslation } from './preferences-provider';
import { useServiceMutation } from './service-mutation';
import { useRecord, useServiceQuery } from './service-query';
import { useServices } from './services-provider';

export function usePrayerSettings(): UseQueryResult<PrayerSettings> {
  return useRecord(prayerSettingsRecord);
}

export function useUpdatePrayerSettings(): UseMutationResult<void, Error, PrayerSettingsChanges> {
  return useServiceMutation(updatePrayerSettings, {
    getOptimisticUpdate: (changes) => ({
      record: prayerSettingsRecord,
      updateValue: (settings: PrayerSettings) => applyPrayerSettingsChanges(settings, changes),
    }),
  });
}

export function usePhoneTimeZone(): string {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, clock.getTimeZone);
}

/** Null while the settings load, and until a location is set. */
export function usePrayerCalculation(): PrayerCalculation | null {
  const { data: settings } = usePrayerSettings();
  const phoneTimeZone = usePhoneTimeZone();
  return settings ? toPrayerCalculation(settings, phoneTimeZone) : null;
}

interface PrayerClock {
  /** Rounded down to the minute. */
  nowMs: number;
  /** The date at the location, which can differ from the phone's. */
  today: LocalDate;
  nextPrayer: PrayerTime;
  /** Null when the location's clock agrees with the phone's. */
  zoneLabel: string | null;
}

export function usePrayerClock(calculation: PrayerCalculation): PrayerClock {
  const nowMs = useNowMs(MINUTE_MS);
  const phoneTimeZone = usePhoneTimeZone();
  return {
    nowMs,
    today: toLocalDate(nowMs, calculation.timeZone),
    nextPrayer: findNextPrayer(calculation, nowMs),
    zoneLabel: getForeignZoneLabel(calculation.timeZone, phoneTimeZone, nowMs),
  };
}

/** Returns a function that formats a time in the location's time zone and the phone's 12- or 24-hour format. */
export function usePrayerTimeFormatter(): (time: Date | number) => string {
  const { clock } = useServices();
  const phoneTimeZone = usePhoneTimeZone();
  const timeZone = usePrayerSettings().data?.location?.timeZone ?? phoneTimeZone;
  const uses24HourFormat = useSyncExternalStore(clock.subscribe, clock.uses24HourFormat);
  // A no-break space keeps "AM" on the line of its time.
  return (time) => formatTime(Number(time), timeZone, uses24HourFormat).replace(' ', '\u00a0');
}

/** Formats `date` in the Hijri calendar, with the user's adjustment. */
export function useHijriDateText(date: LocalDate): string {
  const { t } = useTranslation();
  const { day, month, year } = toHijriDate(date, usePrayerSettings().data?.hijriAdjustmentDays);
  return t('prayer.hijriDate', { day, month: t(`prayer.hijriMonths.${month}`), year });
}

export function useCitySearch(query: string): UseQueryResult<City[]> {
  return useServiceQuery(['cities', query], ({ contentDatabase }) => searchCities(contentDatabase, query), {
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
}
