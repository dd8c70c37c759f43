import { keepPreviousData, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { mapValues } from 'es-toolkit';
import { useIsFocused } from 'expo-router';

import { GUARD_STATUS_INTERVAL_MS } from '@/constants/refresh';
import { toWholeMinutes } from '@/services/activity/activity-service';
import { getAppAssignments, type AppAssignments } from '@/services/limits/app-categories';
import { listInstalledApps, type ListedApp } from '@/services/limits/app-list';
import { getLimits } from '@/services/limits/current-limits';
import {
  appChoicesRecord,
  appsReviewedAtRecord,
  autostartVisitedRecord,
  limitsRecord,
} from '@/services/limits/limits-records';
import {
  getLimitsStatus,
  resolveLimitsProblem,
  type LimitsProblem,
  type LimitsStatus,
} from '@/services/limits/limits-status';
import { prayerSettingsRecord } from '@/services/prayer/prayer-records';
import type { LimitCategory } from '@/types/guard';
import type { UsageLimit } from '@/types/limits';
import { MINUTE_MS } from '@/utils/local-date';

import { useToday } from './clock-store';
import { PERMISSIONS_KEY } from './permissions-store';
import { useTranslation } from './preferences-provider';
import { useServiceMutation } from './service-mutation';
import { useServiceQuery } from './service-query';

export interface LimitUsage extends UsageLimit {
  usedMinutes: number;
  isReached: boolean;
}

/** Today's limit and usage of each category. */
export function useLimitUsage(): UseQueryResult<Record<LimitCategory, LimitUsage>> {
  return useServiceQuery(
    [...PERMISSIONS_KEY, 'limit-usage', useToday()],
    async (services) => {
      const [limits, usageDay] = await Promise.all([getLimits(services), services.screenGuard.getUsageDay()]);
      return mapValues(limits, (limit, category) => {
        const usedMinutes = toWholeMinutes(usageDay.durationsMs[category]);
        return { ...limit, usedMinutes, isReached: limit.dailyMinutes > 0 && usedMinutes >= limit.dailyMinutes };
      });
    },
    { dependsOn: [limitsRecord], isLive: true, refetchInterval: MINUTE_MS, placeholderData: keepPreviousData },
  );
}

export function useInstalledApps(): UseQueryResult<ListedApp[]> {
  return useServiceQuery(['installed-apps'], listInstalledApps, { isLive: true });
}

/** Separate from `useInstalledApps`, so that a change of category does not query Android's package manager again. */
export function useAppAssignments(): UseQueryResult<AppAssignments> {
  return useServiceQuery(['app-assignments'], getAppAssignments, {
    dependsOn: [appChoicesRecord, appsReviewedAtRecord],
  });
}

export function useLimitsStatus(): UseQueryResult<LimitsStatus> {
  return useServiceQuery([...PERMISSIONS_KEY, 'limits-status'], getLimitsStatus, {
    dependsOn: [limitsRecord, prayerSettingsRecord, autostartVisitedRecord],
    isLive: true,
    refetchInterval: useIsFocused() && GUARD_STATUS_INTERVAL_MS,
  });
}

export function useResolveLimitsProblem(): UseMutationResult<void, Error, LimitsProblem> {
  const { t } = useTranslation();
  return useServiceMutation(resolveLimitsProblem, {
    invalidates: [PERMISSIONS_KEY],
    getErrorMessage: () => t('common.settingsUnavailable'),
  });
}
