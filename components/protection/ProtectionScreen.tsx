import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PinGroup } from '@/components/pin/PinGroup';
import { Banner } from '@/components/ui/Banner';
import { Group } from '@/components/ui/Group';
import { PermissionBanner } from '@/components/ui/PermissionBanner';
import { QueryView } from '@/components/ui/QueryView';
import { RadioRow } from '@/components/ui/RadioRow';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useIsPermissionGranted } from '@/hooks/permissions-store';
import { useIsPinSet } from '@/hooks/pin-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useProtectionStatus, useSetUninstallGuardEnabled, useUnreviewedEntryCount } from '@/hooks/protection-store';
import { useServiceMutation } from '@/hooks/service-mutation';
import { SENSITIVITIES } from '@/services/protection/protection-records';
import { setProtectionEnabled, setSensitivity } from '@/services/protection/protection-service';
import type { ProtectionStatus } from '@/services/protection/protection-status';

import { ProtectionHeroCard } from './ProtectionHeroCard';

/** The disclosure comes before every request for the permissions, so each way to turn protection on leads there. */
function openSetup(): void {
  router.push('/protection/setup');
}

function openGuardLog(): void {
  router.push('/protection/log');
}

function StateBanner({ state }: Pick<ProtectionStatus, 'state'>): ReactElement | null {
  const { t } = useTranslation();
  const settingsPage = useServiceMutation(({ permissions }) => permissions.openSettings('accessibility'), {
    getErrorMessage: () => t('common.settingsUnavailable'),
  });
  switch (state) {
    case 'paused':
      return (
        <Banner
          tone="warning"
          icon="alert-triangle"
          title={t('protection.permissionNeeded')}
          action={{ label: t('protection.reviewPermissions'), onPress: openSetup }}
        />
      );
    case 'waiting':
      return (
        <Banner
          tone="neutral"
          icon="info"
          title={t('protection.stalled.title')}
          description={t('protection.stalled.description')}
          action={{ label: t('common.openSettings'), onPress: () => settingsPage.mutate() }}
        />
      );
    case 'unsupported':
      return <Banner tone="neutral" icon="info" title={t('protection.unsupportedNote')} />;
    case 'on':
      return <PermissionBanner permission="notifications" title={t('protection.noPauseNotice')} />;
    case 'off':
      return null;
  }
}

/** Stays until the log is marked as read, which needs the PIN. */
function GuardLogBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isPinSet = useIsPinSet();
  const unreviewedCount = useUnreviewedEntryCount();
  if (!isPinSet || unreviewedCount === 0) return null;
  return (
    <Banner
      tone="primary"
      icon="list"
      title={t('protection.log.notice', { count: unreviewedCount })}
      action={{ label: t('protection.log.open'), onPress: openGuardLog }}
    />
  );
}

function ScannerSettings({ status: { state, sensitivity } }: { status: ProtectionStatus }): ReactElement {
  const { t } = useTranslation();
  const enabledChange = useServiceMutation(setProtectionEnabled);
  const sensitivityChange = useServiceMutation(setSensitivity);
  return (
    <>
      <Group>
        <SwitchRow
          icon="eye-off"
          title={t('protection.toggle.title')}
          description={t('protection.toggle.description')}
          isOn={state !== 'off'}
          onChange={(isOn) => (isOn ? openSetup() : enabledChange.mutate(false))}
        />
      </Group>
      <Group title={t('protection.sensitivity.title')}>
        {SENSITIVITIES.map((level) => (
          <RadioRow
            key={level}
            title={t(`protection.sensitivity.${level}.title`)}
            description={t(`protection.sensitivity.${level}.description`)}
            isSelected={level === sensitivity}
            onPress={() => sensitivityChange.mutate(level)}
          />
        ))}
      </Group>
    </>
  );
}

function ParentGroup(): ReactElement {
  const { t } = useTranslation();
  const isDeviceAdmin = useIsPermissionGranted('deviceAdmin');
  const uninstallGuardChange = useSetUninstallGuardEnabled();
  return (
    <Group title={t('protection.forParents')}>
      <SwitchRow
        icon="anchor"
        title={t('protection.uninstallGuard.title')}
        description={t('protection.uninstallGuard.description')}
        isOn={isDeviceAdmin === true}
        onChange={uninstallGuardChange.mutate}
      />
      <Row
        icon="list"
        title={t('protection.log.title')}
        description={t('protection.log.summary')}
        onPress={openGuardLog}
      />
    </Group>
  );
}

export function ProtectionScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useProtectionStatus()}>
      {(status) => (
        <ScrollContent>
          <ProtectionHeroCard state={status.state} />
          <StateBanner state={status.state} />
          <GuardLogBanner />
          {status.state !== 'unsupported' && <ScannerSettings status={status} />}
          <PinGroup />
          <ParentGroup />
          {status.state !== 'unsupported' && (
            <Text variant="secondary" style={styles.note}>
              {t('protection.limitations')}
            </Text>
          )}
        </ScrollContent>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.xs } });
