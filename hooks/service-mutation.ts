import { useMutation, type QueryKey, type UseMutationResult } from '@tanstack/react-query';

import { AuthorizationRequiredError } from '@/services/pin/authorization';
import type { AppServices } from '@/types/app-services';

import { usePinPrompt } from './pin-prompt-provider';
import { useTranslation } from './preferences-provider';
import { getQueryCache, type OptimisticUpdate } from './query-cache';
import { useServices } from './services-provider';
import { useSnackbar } from './snackbar-provider';

interface ServiceMutationOptions<Variables, Value> {
  /** The change to show through `useRecord` until the action settles. A failure rolls it back. */
  getOptimisticUpdate?: (variables: Variables) => OptimisticUpdate<Value>;
  /** Queries to refetch afterwards, other than those that follow the repository. */
  invalidates?: QueryKey[];
  /** The snackbar text for a failure, or null when the screen shows it. The default says that nothing was saved. */
  getErrorMessage?: (error: Error) => string | null;
}

/**
 * Runs a service function that changes something. When the function requires the PIN, asks for it and runs the function
 * again; a cancelled prompt fails with `AuthorizationRequiredError` and shows no message.
 */
export function useServiceMutation<Variables = void, Result = void, Value = unknown>(
  runAction: (services: AppServices, variables: Variables) => Promise<Result>,
  { getOptimisticUpdate, invalidates = [], getErrorMessage }: ServiceMutationOptions<Variables, Value> = {},
): UseMutationResult<Result, Error, Variables> {
  const services = useServices();
  const { queryClient, beginOptimisticUpdate } = getQueryCache(services);
  const { requestPinEntry } = usePinPrompt();
  const { showSnackbar } = useSnackbar();
  const { t } = useTranslation();

  return useMutation({
    mutationFn: async (variables: Variables) => {
      try {
        return await runAction(services, variables);
      } catch (error) {
        if (error instanceof AuthorizationRequiredError && (await requestPinEntry(error.action))) {
          return runAction(services, variables);
        }
        throw error;
      }
    },
    onMutate: (variables) => ({
      endUpdate: getOptimisticUpdate && beginOptimisticUpdate(getOptimisticUpdate(variables)),
    }),
    onError: (error) => {
      if (error instanceof AuthorizationRequiredError) return;
      const message = getErrorMessage ? getErrorMessage(error) : t('common.saveFailed');
      if (message === null) return;
      services.system.logError(error);
      showSnackbar({ message });
    },
    onSettled: (_result, _error, _variables, context) =>
      Promise.all([
        context?.endUpdate?.(),
        ...invalidates.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
      ]),
  });
}
