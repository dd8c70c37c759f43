import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { usePinStatus } from '@/hooks/pin-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useProtectionStatus } from '@/hooks/protection-store';
import type { Audience } from '@/types/setup';

import { TaskRow } from './TaskRow';

export function ProtectionStep({ audience }: { audience: Audience }): ReactElement {
  const { t } = useTranslation();
  const state = useProtectionStatus().data?.state;
  return (
    <Group>
      <TaskRow
        icon="lock"
        title={t('setup.protection.pin')}
        description={t(audience === 'self' ? 'setup.protection.pinForSelf' : 'setup.protection.pinForGuardian')}
        isDone={usePinStatus().data?.isSet}
        actionLabel={t('setup.protection.setPin')}
        onPress={() => router.push('/pin/setup')}
      />
      {state === 'unsupported' ? (
        <Row
          icon="shield-off"
          title={t('protection.states.unsupported.title')}
          description={t('protection.states.unsupported.description')}
        />
      ) : (
        <TaskRow
          icon="shield"
          title={t('setup.protection.content')}
          description={t('setup.protection.contentDescription')}
          isDone={state && (state === 'on' || state === 'waiting')}
          actionLabel={t('setup.protection.turnOn')}
          onPress={() => router.push('/protection/setup')}
        />
      )}
    </Group>
  );
}
