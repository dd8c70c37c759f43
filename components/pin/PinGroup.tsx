import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { Group } from '@/components/ui/Group';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { useFreshPinEntry, usePinStatus } from '@/hooks/pin-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useServices } from '@/hooks/services-provider';
import { useSnackbar } from '@/hooks/snackbar-provider';
import { endAuthorization } from '@/services/pin/authorization';
import { maskEmail } from '@/services/pin/pin-recovery';
import { removePin, type PinStatus } from '@/services/pin/pin-service';

function PinRows({ status: { isSet, isUnlocked, recoveryEmail } }: { status: PinStatus }): ReactElement {
  const services = useServices();
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const requestFreshEntry = useFreshPinEntry();
  const removal = useServiceMutation(removePin);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const openSetup = (): void => router.push('/pin/setup');
  const confirmRemoval = (): void => {
    setIsConfirmingRemoval(false);
    endAuthorization(services);
    removal.mutate(undefined, { onSuccess: () => showSnackbar({ message: t('pin.remove.done') }) });
  };

  if (!isSet) {
    return (
      <Group title={t('pin.title')}>
        <Row icon="lock" title={t('pin.set.title')} description={t('pin.set.description')} onPress={openSetup} />
      </Group>
    );
  }
  return (
    <>
      <Group title={t('pin.title')}>
        <Row icon="key" title={t('pin.change')} onPress={() => requestFreshEntry('changePin', openSetup)} />
        <Row
          icon="mail"
          title={t('pin.recovery.title')}
          description={recoveryEmail ? maskEmail(recoveryEmail) : t('pin.recovery.notLinked')}
          onPress={() => requestFreshEntry('changeRecoveryEmail', () => router.push('/pin/recovery'))}
        />
        <Row
          icon="trash-2"
          title={t('pin.remove.title')}
          isDestructive
          trailing={null}
          onPress={() => setIsConfirmingRemoval(true)}
        />
        {isUnlocked && (
          <Row
            icon="unlock"
            title={t('pin.lockNow.title')}
            description={t('pin.lockNow.description')}
            trailing={null}
            onPress={() => endAuthorization(services)}
          />
        )}
      </Group>
      {isConfirmingRemoval && (
        <Dialog
          title={t('pin.remove.question')}
          description={t('pin.remove.description')}
          action={{ label: t('pin.remove.action'), variant: 'danger', onPress: confirmRemoval }}
          onDismiss={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}

/** The settings group that sets, changes and removes the PIN. */
export function PinGroup(): ReactElement {
  return <QueryView query={usePinStatus()}>{(status) => <PinRows status={status} />}</QueryView>;
}
