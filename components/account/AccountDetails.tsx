import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { DuskSurface } from '@/components/ui/DuskSurface';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { DUSK_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useDeleteAccount, useDismissSignInNotice, useNewSignInAtMs, useSignOut } from '@/hooks/account-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServices } from '@/hooks/services-provider';
import { formatSignInNotice } from '@/services/push/push-notice';
import type { Account } from '@/types/api';

import { EmailAddress } from './EmailAddress';

function SignInNotice(): ReactElement | null {
  const { clock } = useServices();
  const { t, language } = useTranslation();
  const atMs = useNewSignInAtMs();
  const dismissal = useDismissSignInNotice();
  if (atMs === null) return null;
  const { title, body } = formatSignInNotice(clock, language, atMs);
  return (
    <Banner
      tone="warning"
      icon="smartphone"
      title={title}
      description={body}
      trailing={
        <IconButton icon="x" color="onWarningContainer" label={t('common.close')} onPress={() => dismissal.mutate()} />
      }
    />
  );
}

export function AccountDetails({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const mutations = { signOut: useSignOut(), delete: useDeleteAccount() };
  const [confirmation, setConfirmation] = useState<keyof typeof mutations | null>(null);

  return (
    <>
      <DuskSurface style={styles.hero}>
        <Icon name="check-circle" size={32} tint={DUSK_COLORS.amber} />
        <Text variant="pageTitle" role="heading" style={styles.heroText}>
          {t('account.signedIn')}
        </Text>
        <EmailAddress email={account.email} style={styles.heroText} />
      </DuskSurface>
      <SignInNotice />
      <Group title={t('account.benefits.title')}>
        <Row
          icon="key"
          title={t('account.benefits.pin')}
          description={t('account.benefits.pinBody')}
          onPress={() => router.dismissTo('/guard/protection')}
        />
        <Row icon="bell" title={t('account.benefits.notice')} description={t('account.benefits.noticeBody')} />
      </Group>
      <Group>
        <Row icon="log-out" title={t('account.signOut.action')} onPress={() => setConfirmation('signOut')} />
        <Row
          isDestructive
          icon="trash-2"
          title={t('account.delete.action')}
          onPress={() => setConfirmation('delete')}
        />
      </Group>
      {confirmation && (
        <Dialog
          title={t(`account.${confirmation}.title`)}
          description={t(`account.${confirmation}.body`)}
          action={{
            label: t(`account.${confirmation}.action`),
            variant: confirmation === 'delete' ? 'danger' : 'filled',
            isBusy: mutations[confirmation].isPending,
            onPress: () => mutations[confirmation].mutate(undefined, { onSettled: () => setConfirmation(null) }),
          }}
          onDismiss={() => setConfirmation(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.headerGutter },
  heroText: { maxWidth: '100%', color: DUSK_COLORS.onDusk },
});
