import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInFlow } from '@/components/account/SignInFlow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { goBack, Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useAccount, useSignOut } from '@/hooks/account-store';
import { usePinStatus } from '@/hooks/pin-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import { linkRecoveryAccount, maskEmail, unlinkRecoveryAccount } from '@/services/pin/pin-recovery';

import { StepHeading } from './StepHeading';

function LinkedAccount({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const unlink = useServiceMutation(unlinkRecoveryAccount);
  return (
    <>
      <View style={styles.heading}>
        <StepHeading
          icon="check"
          title={t('pin.recovery.linkedTitle')}
          description={t('pin.recovery.linkedDescription', { email: maskEmail(email) })}
        />
      </View>
      <Button label={t('common.done')} onPress={goBack} />
      <Button variant="text" label={t('pin.recovery.unlink')} onPress={() => unlink.mutate()} />
    </>
  );
}

/** Spells out `signedInEmail`, because a child may have signed in before the PIN was set. */
function LinkOffer({ signedInEmail }: { signedInEmail: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const link = useServiceMutation(linkRecoveryAccount);
  const signOut = useSignOut();
  const [isSigningIn, setIsSigningIn] = useState(false);

  if (isSigningIn && !signedInEmail) return <SignInFlow />;
  return (
    <>
      <View style={styles.heading}>
        <StepHeading
          icon="mail"
          title={t('pin.recovery.offerTitle')}
          description={t('pin.recovery.offerDescription')}
        />
      </View>
      <Banner
        tone="warning"
        icon="eye-off"
        title={t('pin.recovery.warning')}
        description={t('pin.recovery.warningDetail')}
      />
      {signedInEmail ? (
        <>
          <Text variant="cardTitle" align="center" maxFontSizeMultiplier={1.2}>
            {signedInEmail}
          </Text>
          <Button
            label={t('pin.recovery.link')}
            aria-label={`${t('pin.recovery.link')} ${signedInEmail}`}
            onPress={() => link.mutate()}
          />
          <Button
            variant="outlined"
            label={t('pin.recovery.otherEmail')}
            onPress={() => signOut.mutate(undefined, { onSuccess: () => setIsSigningIn(true) })}
          />
        </>
      ) : (
        <Button label={t('pin.recovery.signIn')} onPress={() => setIsSigningIn(true)} />
      )}
      <Button variant="text" label={t('pin.recovery.skip')} onPress={goBack} />
    </>
  );
}

export function RecoveryScreen(): ReactElement {
  const { t } = useTranslation();
  const pinQuery = usePinStatus();
  const accountQuery = useAccount();
  return (
    <Page title={t('pin.recovery.title')}>
      <ScrollContent>
        <QueryView query={pinQuery}>
          {({ isSet, recoveryEmail }) => {
            if (!isSet) return pinQuery.isFetching ? null : <Redirect href="/pin/setup" />;
            if (recoveryEmail) return <LinkedAccount email={recoveryEmail} />;
            return (
              <QueryView query={accountQuery}>{(account) => <LinkOffer signedInEmail={account?.email} />}</QueryView>
            );
          }}
        </QueryView>
      </ScrollContent>
    </Page>
  );
}

const styles = StyleSheet.create({ heading: { flexGrow: 1, justifyContent: 'center' } });
