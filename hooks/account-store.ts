import { useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { deleteAccount, dismissSignInNotice, requestCode, signIn, signOut } from '@/services/account/account-service';
import { getAccount, getSession, subscribeToSession } from '@/services/account/session';
import { ApiError } from '@/services/api/api-error';
import { formatDuration } from '@/services/localization/formatting';
import type { Account, CodePurpose } from '@/types/api';
import type { AppServices } from '@/types/app-services';

import { useTranslation } from './preferences-provider';
import { useServiceMutation } from './service-mutation';
import { useServiceQuery } from './service-query';
import { useServices } from './services-provider';
import { useSnackbar } from './snackbar-provider';

const SESSION_KEY = ['session'];
const DEFAULT_RETRY_SECONDS = 60;

/** For mutations whose screen shows the failure beside the field. */
const INLINE_ERROR = { getErrorMessage: () => null };

function useSessionQuery<Value>(name: string, load: (services: AppServices) => Promise<Value>): UseQueryResult<Value> {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () => subscribeToSession(services, () => void queryClient.invalidateQueries({ queryKey: [...SESSION_KEY, name] })),
    [name, queryClient, services],
  );
  return useServiceQuery([...SESSION_KEY, name], load, { isLive: true });
}

/** The signed-in account, or null. */
export function useAccount(): UseQueryResult<Account | null> {
  return useSessionQuery('account', getAccount);
}

/** When another phone last signed in, or null if there is no such notice. */
export function useNewSignInAtMs(): number | null {
  return (
    useSessionQuery('notice', async (services) => (await getSession(services))?.newSignInAtMs ?? null).data ?? null
  );
}

/** Returns a function that gives the text for the failure of an account request. */
export function useApiErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (!(error instanceof ApiError)) return t('common.saveFailed');
    switch (error.code) {
      case 'invalid_code':
        return t('account.errors.invalidCode');
      case 'invalid_request':
      case 'email_rejected':
        return t('account.errors.emailRejected');
      case 'invalid_token':
        return t('account.errors.sessionExpired');
      case 'mail_unavailable':
        return t('account.errors.mailUnavailable');
      case 'rate_limited': {
        const minutes = Math.ceil((error.retryAfterSeconds ?? DEFAULT_RETRY_SECONDS) / 60);
        return t('account.errors.rateLimited', { duration: formatDuration(minutes, t) });
      }
      default:
        return t('account.errors.unreachable');
    }
  };
}

/** The variable is the email. */
export function useRequestCode(purpose: CodePurpose): UseMutationResult<void, Error, string> {
  return useServiceMutation((services, email: string) => requestCode(services, email, purpose), INLINE_ERROR);
}

/** The variable is the code. */
export function useSignIn(email: string): UseMutationResult<void, Error, string> {
  return useServiceMutation((services, code: string) => signIn(services, email, code), INLINE_ERROR);
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useServiceMutation(signOut);
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { showSnackbar } = useSnackbar();
  const { t } = useTranslation();
  return useServiceMutation(
    async (services) => {
      await deleteAccount(services);
      showSnackbar({ message: t('account.delete.done') });
    },
    { getErrorMessage: useApiErrorMessage() },
  );
}

export function useDismissSignInNotice(): UseMutationResult<void, Error, void> {
  return useServiceMutation(dismissSignInNotice);
}
