import { router } from 'expo-router';
import { useEffect } from 'react';

import { presentPushMessage } from '@/services/push/push-notice';

import { useAccount } from './account-store';
import { useTranslation } from './preferences-provider';
import { useServices } from './services-provider';
import { useSnackbar } from './snackbar-provider';

/** Shows push messages, and registers the phone at launch and after each sign-in. */
export function usePushTasks(): void {
  const services = useServices();
  const accountId = useAccount().data?.id;
  const { showSnackbar } = useSnackbar();
  const { t } = useTranslation();

  useEffect(
    () =>
      services.push.onMessage(async (message) => {
        if (await presentPushMessage(services, message)) return;
        showSnackbar({
          message: t('account.newSignIn.title'),
          action: { label: t('account.newSignIn.view'), onPress: () => router.navigate('/settings/account') },
        });
      }),
    [services, showSnackbar, t],
  );

  useEffect(() => {
    if (accountId) services.push.register().catch(services.system.logError);
  }, [accountId, services]);
}
