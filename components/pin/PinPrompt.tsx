import { useEffect, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';

import { Page } from '@/components/ui/Page';
import { useIsForeground } from '@/hooks/lifecycle-store';
import { useObservableValue } from '@/hooks/observable-value';
import { usePinPrompt } from '@/hooks/pin-prompt-provider';
import { useTranslation } from '@/hooks/preferences-provider';
import { useSecureWindow } from '@/hooks/secure-window';
import type { ProtectedAction } from '@/services/pin/authorization';

import { ForgotPin } from './ForgotPin';
import { PinEntryForm } from './PinEntryForm';

function OpenPinPrompt({ action }: { action: ProtectedAction }): ReactElement | null {
  const { closePrompt } = usePinPrompt();
  const { t } = useTranslation();
  const [isRecovering, setIsRecovering] = useState(false);
  const isWindowReady = useSecureWindow();
  const isForeground = useIsForeground();
  // Recovery stays open, because the user leaves the app to read the code.
  useEffect(() => {
    if (!isForeground && !isRecovering) closePrompt(false);
  }, [closePrompt, isForeground, isRecovering]);
  if (!isWindowReady) return null;

  const title = isRecovering ? t('pin.forgot.action') : t('pin.title');
  const goBack = (): void => (isRecovering ? setIsRecovering(false) : closePrompt(false));
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={goBack}
    >
      <Page title={title} onBack={goBack}>
        {isRecovering ? (
          <ForgotPin onReset={() => closePrompt(true)} />
        ) : (
          <PinEntryForm
            action={action}
            onAccepted={() => closePrompt(true)}
            onForgotPin={() => setIsRecovering(true)}
          />
        )}
      </Page>
    </Modal>
  );
}

/** Shows the keypad for `requestPinEntry`. It is a modal and not a route, so that it covers an open dialog. */
export function PinPrompt(): ReactElement | null {
  const action = useObservableValue(usePinPrompt().requestedAction);
  return action && <OpenPinPrompt action={action} />;
}
