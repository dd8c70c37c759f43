import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack, Page } from '@/components/ui/Page';
import { usePinStatus } from '@/hooks/pin-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useSecureWindow } from '@/hooks/secure-window';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useSnackbar } from '@/hooks/snackbar-provider';
import { setPin } from '@/services/pin/pin-service';

import { NewPinForm } from './NewPinForm';

/** Sets or changes the PIN, then offers the recovery link if there is none. */
export function PinSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const recoveryEmail = usePinStatus().data?.recoveryEmail;
  const savePin = useServiceMutation(setPin);
  useSecureWindow();

  const finishSetup = (): void => {
    if (!recoveryEmail) return router.replace('/pin/recovery');
    showSnackbar({ message: t('pin.saved') });
    goBack();
  };

  return (
    <Page title={t('pin.title')}>
      <NewPinForm onSubmit={(pin) => savePin.mutate(pin, { onSuccess: finishSetup })} />
    </Page>
  );
}
