import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { limitsRecord } from '@/services/limits/limits-records';
import { suggestLimits, type LimitSuggestion } from '@/services/setup/limit-suggestion';
import { applyProgressChanges, setupAnswersRecord, setupProgressRecord } from '@/services/setup/setup-records';
import { getChosenLimits, updateSetupProgress } from '@/services/setup/setup-service';
import type { MinutesByCategory, SetupAnswers, SetupProgress } from '@/types/setup';

import { useTranslation } from './preferences-provider';
import { useServiceMutation } from './service-mutation';
import { useRecord, useServiceQuery } from './service-query';

/** The data is null until the wizard has been completed. */
export function useSetupAnswers(): UseQueryResult<SetupAnswers | null> {
  return useRecord(setupAnswersRecord);
}

export function useUpdateSetupProgress(): UseMutationResult<void, Error, Partial<SetupProgress>> {
  return useServiceMutation(updateSetupProgress, {
    getOptimisticUpdate: (changes) => ({
      record: setupProgressRecord,
      updateValue: (progress: SetupProgress | null) => applyProgressChanges(progress, changes),
    }),
  });
}

/** Starts one step before the limits, once the answers are final, so that the user rarely waits for the reply. */
export function useLimitSuggestion({ step, goals, audience }: SetupProgress): LimitSuggestion | undefined {
  const { language } = useTranslation();
  return useServiceQuery(
    ['limit-suggestion', language, goals, audience],
    (services) => suggestLimits(services, { goals, audience }),
    { enabled: goals.includes('screenTime') && (step === 'permissions' || step === 'limits'), gcTime: 0 },
  ).data;
}

export function useChosenLimits(): UseQueryResult<MinutesByCategory | null> {
  return useServiceQuery(['chosen-limits'], getChosenLimits, {
    dependsOn: [limitsRecord, setupAnswersRecord],
    gcTime: 0,
  });
}
