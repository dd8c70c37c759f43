import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeEntry } from '@/components/account/CodeEntry';
import { SignInFlow } from '@/components/account/SignInFlow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAccount, useApiErrorMessage, useRequestCode } from '@/hooks/account-store';
import { usePinStatus } from '@/hooks/pin-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServices } from '@/hooks/services-provider';
import { useSnackbar } from '@/hooks/snackbar-provider';
import { getRecoveryState, maskEmail, resetPin, type RecoveryState } from '@/services/pin/pin-recovery';

import { NewPinForm } from './NewPinForm';
import { StepHeading } from './StepHeading';

interface ForgotPinProps {
  onReset: () => void;
}

/** Asks for the new PIN while the mail is on its way, then for the code. */
function ResetSteps({ email, onReset }: ForgotPinProps & { email: string }): ReactElement {
  const services = useServices();
  const { showSnackbar } = useSnackbar();
  const { t } = useTranslation();
  const [newPin, setNewPin] = useState<string | null>(null);
  if (newPin === null) return <NewPinForm onSubmit={setNewPin} />;

  const submitCode = async (code: string): Promise<void> => {
    await resetPin(services, { code, newPin });
    showSnackbar({ message: t('pin.saved') });
    onReset();
  };
  return (
    <ScrollContent>
      <CodeEntry email={email} purpose="pinReset" onSubmit={submitCode} />
    </ScrollContent>
  );
}

function RecoverySteps({
  state,
  email,
  onReset,
}: ForgotPinProps & { state: RecoveryState; email: string }): ReactElement {
  const { t } = useTranslation();
  const codeRequest = useRequestCode('pinReset');
  const getErrorMessage = useApiErrorMessage();
  const [isSigningIn, setIsSigningIn] = useState(false);

  if (codeRequest.isSuccess) return <ResetSteps email={email} onReset={onReset} />;
  const canSignIn = state === 'signedOut' || state === 'otherAccount';
  if (canSignIn && isSigningIn) {
    return (
      <ScrollContent>
        <SignInFlow />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <View style={styles.heading}>
        <StepHeading
          icon={state === 'available' || state === 'signedOut' ? 'mail' : 'lock'}
          title={t(`pin.forgot.${state}.title`)}
          description={t(`pin.forgot.${state}.description`, { email: maskEmail(email) })}
        />
      </View>
      {state !== 'available' && (
        <Banner
          tone="neutral"
          icon="info"
          title={t(state === 'unlinked' ? 'pin.forgot.clearData.title' : 'pin.forgot.clearData.withoutAccess')}
          description={t('pin.forgot.clearData.description')}
        />
      )}
      {codeRequest.error && <Banner tone="error" icon="alert-circle" title={getErrorMessage(codeRequest.error)} />}
      {state === 'available' && (
        <Button
          label={t('pin.forgot.sendCode')}
          isBusy={codeRequest.isPending}
          onPress={() => codeRequest.mutate(email)}
        />
      )}
      {canSignIn && <Button label={t('pin.forgot.signIn')} onPress={() => setIsSigningIn(true)} />}
    </ScrollContent>
  );
}

export function ForgotPin({ onReset }: ForgotPinProps): ReactElement {
  const pinQuery = usePinStatus();
  const accountQuery = useAccount();
  return (
    <QueryView query={pinQuery}>
      {({ recoveryEmail }) => (
        <QueryView query={accountQuery}>
          {(account) => (
            <RecoverySteps
              state={getRecoveryState(recoveryEmail, account?.email)}
              email={recoveryEmail ?? ''}
              onReset={onReset}
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ heading: { flexGrow: 1, justifyContent: 'center' } });
