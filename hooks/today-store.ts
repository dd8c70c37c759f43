import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { GUARD_STATUS_INTERVAL_MS } from '@/constants/refresh';
import { autostartVisitedRecord, limitsRecord } from '@/services/limits/limits-records';
import { prayerSettingsRecord } from '@/services/prayer/prayer-records';
import { protectionSettingsRecord } from '@/services/protection/protection-records';
import { setupAnswersRecord, setupProgressRecord } from '@/services/setup/setup-records';
import { getTodayLayout, type TodayLayout } from '@/services/today/today-layout';
import { findTodayNotice, type TodayNotice } from '@/services/today/today-notice';

import { PERMISSIONS_KEY } from './permissions-store';
import { useServiceQuery } from './service-query';

const FEATURE_RECORDS = [limitsRecord, prayerSettingsRecord, protectionSettingsRecord];

export function useTodayLayout(): UseQueryResult<TodayLayout> {
  return useServiceQuery(['today-layout'], getTodayLayout, { dependsOn: [...FEATURE_RECORDS, setupAnswersRecord] });
}

export function useTodayNotice(): TodayNotice | null | undefined {
  const isFocused = useIsFocused();
  return useServiceQuery([...PERMISSIONS_KEY, 'today-notice'], findTodayNotice, {
    dependsOn: [...FEATURE_RECORDS, autostartVisitedRecord, setupProgressRecord],
    isLive: true,
    refetchInterval: ({ state: { data } }) => isFocused && data?.type === 'limits' && GUARD_STATUS_INTERVAL_MS,
  }).data;
}
