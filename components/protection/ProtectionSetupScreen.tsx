import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepHeading } from '@/components/pin/StepHeading';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { goBack, Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACING } from '@/constants/layout';
import { useRequestPermission } from '@/hooks/permissions-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useProtectionStatus } from '@/hooks/protection-store';
import { useServiceMutation } from '@/hooks/service-mutation';
import { PROTECTION_PERMISSIONS } from '@/services/protection/protection-records';
import { setProtectionEnabled } from '@/services/protection/protection-service';
import type { ProtectionStatus } from '@/services/protection/protection-status';

const DISCLOSURE_POINTS = [
  { name: 'memory', icon: 'cpu' },
  { name: 'text', icon: 'type' },
  { name: 'storage', icon: 'cloud-off' },
] as const;

function Disclosure({ onAgree }: { onAgree: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <StepHeading
        icon="shield"
        title={t('protection.setup.disclosure.title')}
        description={t('protection.setup.disclosure.description')}
      />
      <Group>
        {DISCLOSURE_POINTS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`protection.setup.disclosure.${name}.title`)}
            description={t(`protection.setup.disclosure.${name}.description`)}
          />
        ))}
      </Group>
      <View style={styles.actions}>
        <Button label={t('protection.setup.disclosure.agree')} onPress={onAgree} />
        <Button variant="text" label={t('protection.setup.disclosure.decline')} onPress={goBack} />
      </View>
    </ScrollContent>
  );
}

function PermissionList({ status: { state, missingPermissions } }: { status: ProtectionStatus }): ReactElement {
  const { t } = useTranslation();
  const permissionRequest = useRequestPermission();
  const enabledChange = useServiceMutation(setProtectionEnabled);
  return (
    <ScrollContent>
      <StepHeading
        icon="sliders"
        title={t('protection.setup.permissions.title')}
        description={t('protection.setup.permissions.description')}
      />
      <Group>
        {PROTECTION_PERMISSIONS.map((name) => (
          <Row
            key={name}
            title={t(`common.permissions.${name}.title`)}
            description={t(`common.permissions.${name}.reason`)}
            hasWideTrailing
            trailing={
              missingPermissions.includes(name) ? (
                <Button
                  variant="tonal"
                  label={t('common.allow')}
                  aria-label={t('protection.setup.permissions.allow', {
                    permission: t(`common.permissions.${name}.title`),
                  })}
                  onPress={() => permissionRequest.mutate(name)}
                />
              ) : (
                <Chip tone="success" icon="check" label={t('protection.setup.permissions.allowed')} />
              )
            }
          />
        ))}
      </Group>
      {missingPermissions.includes('accessibility') && permissionRequest.variables === 'accessibility' && (
        <Banner
          tone="neutral"
          icon="help-circle"
          title={t('protection.setup.permissions.restrictedTitle')}
          description={t('protection.setup.permissions.restrictedDescription')}
        />
      )}
      <View style={styles.actions}>
        <Button
          label={state === 'off' ? t('protection.setup.permissions.turnOn') : t('common.done')}
          disabled={missingPermissions.length > 0}
          isBusy={enabledChange.isPending}
          onPress={() => enabledChange.mutate(true, { onSuccess: goBack })}
        />
      </View>
    </ScrollContent>
  );
}

/** The disclosure, then the permissions. Protection is turned on only at the end. */
export function ProtectionSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const [hasAgreed, setHasAgreed] = useState(false);
  return (
    <Page title={t('protection.setup.title')}>
      <QueryView query={useProtectionStatus()}>
        {(status) => {
          if (status.state === 'unsupported') {
            return (
              <EmptyState
                icon="shield-off"
                title={t('protection.states.unsupported.title')}
                description={`${t('protection.states.unsupported.description')} ${t('protection.unsupportedNote')}`}
              />
            );
          }
          return hasAgreed ? <PermissionList status={status} /> : <Disclosure onAgree={() => setHasAgreed(true)} />;
        }}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({ actions: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.xs } });
