import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { usePinStatus } from '@/hooks/pin-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServices } from '@/hooks/services-provider';
import type { ProtectedAction } from '@/services/pin/authorization';
import { pinSchema } from '@/services/pin/pin-rules';
import { enterPin, getPinStatus } from '@/services/pin/pin-service';
import { SECOND_MS } from '@/utils/local-date';

import { PinForm } from './PinForm';

function formatLockoutTime(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / SECOND_MS);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

interface PinEntryFormProps {
  action: ProtectedAction;
  onAccepted: () => void;
  onForgotPin: () => void;
}

export function PinEntryForm({ action, onAccepted, onForgotPin }: PinEntryFormProps): ReactElement {
  const services = useServices();
  const { t } = useTranslation();

  const submitPin = async (pin: string): Promise<string | void> => {
    const result = await enterPin(services, pin);
    if (result === 'accepted') return onAccepted();
    if (result !== 'wrong') return services.system.playHaptic('error');
    return t('pin.errors.wrong', { count: (await getPinStatus(services)).remainingAttemptCount });
  };

  return (
    <QueryView query={usePinStatus()}>
      {({ lockoutRemainingMs }) => {
        const isLockedOut = lockoutRemainingMs > 0;
        return (
          <PinForm
            icon={isLockedOut ? 'clock' : 'lock'}
            title={t(isLockedOut ? 'pin.lockout.title' : 'pin.enterTitle')}
            description={t(isLockedOut ? 'pin.lockout.description' : `pin.actions.${action}`)}
            schema={pinSchema}
            onSubmit={submitPin}
            lockNotice={
              isLockedOut && (
                <Text variant="display" color="primary" role="timer">
                  {formatLockoutTime(lockoutRemainingMs)}
                </Text>
              )
            }
            footer={<Button variant="text" label={t('pin.forgot.action')} onPress={onForgotPin} />}
          />
        );
      }}
    </QueryView>
  );
}
