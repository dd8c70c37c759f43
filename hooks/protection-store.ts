import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { GUARD_STATUS_INTERVAL_MS } from '@/constants/refresh';
import { countUnreviewedEntries } from '@/services/protection/guard-log';
import { blockEventsFamily, guardLogRecord, protectionSettingsRecord } from '@/services/protection/protection-records';
import { setUninstallGuardEnabled } from '@/services/protection/protection-service';
import { getProtectionStatus, type ProtectionStatus } from '@/services/protection/protection-status';

import { useToday } from './clock-store';
import { PERMISSIONS_KEY } from './permissions-store';
import { useTranslation } from './preferences-provider';
import { useServiceMutation } from './service-mutation';
import { useRecord, useServiceQuery } from './service-query';

export function useProtectionStatus(): UseQueryResult<ProtectionStatus> {
  const isFocused = useIsFocused();
  return useServiceQuery([...PERMISSIONS_KEY, 'protectionStatus'], getProtectionStatus, {
    dependsOn: [protectionSettingsRecord],
    isLive: true,
    refetchInterval: ({ state: { data } }) =>
      isFocused && (data?.state === 'on' || data?.state === 'waiting') && GUARD_STATUS_INTERVAL_MS,
  });
}

/** Undefined until the count is known. */
export function useTodayBlockedCount(): number | undefined {
  return useRecord(blockEventsFamily.getRecord(useToday())).data?.length;
}

export function useUnreviewedEntryCount(): number {
  return countUnreviewedEntries(useRecord(guardLogRecord).data ?? []);
}

export function useSetUninstallGuardEnabled(): UseMutationResult<void, Error, boolean> {
  const { t } = useTranslation();
  return useServiceMutation(setUninstallGuardEnabled, {
    invalidates: [PERMISSIONS_KEY],
    getErrorMessage: () => t('common.settingsUnavailable'),
  });
}
