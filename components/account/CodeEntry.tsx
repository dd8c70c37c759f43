import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { StarEmblem } from '@/components/ui/StarEmblem';
import { Text } from '@/components/ui/Text';
import { MINIMUM_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useApiErrorMessage, useRequestCode } from '@/hooks/account-store';
import { useNowMs } from '@/hooks/clock-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServices } from '@/hooks/services-provider';
import { CODE_LENGTH } from '@/services/account/account-input';
import { hasApiErrorCode } from '@/services/api/api-error';
import type { CodePurpose } from '@/types/api';

import { CodeField } from './CodeField';
import { EmailAddress } from './EmailAddress';

const RESEND_DELAY_MS = 30_000;

interface ResendButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

/** Shows a countdown instead of the button for the first `RESEND_DELAY_MS` after it mounts. */
function ResendButton({ isBusy, onPress }: ResendButtonProps): ReactElement {
  const { clock } = useServices();
  const { t } = useTranslation();
  const [deadlineMs] = useState(() => clock.getElapsedRealtimeMs() + RESEND_DELAY_MS);
  // Re-renders every second.
  useNowMs(1000);
  const seconds = Math.ceil((deadlineMs - clock.getElapsedRealtimeMs()) / 1000);
  if (seconds <= 0) return <Button variant="text" label={t('account.code.resend')} isBusy={isBusy} onPress={onPress} />;
  return (
    <View style={styles.countdown}>
      <Text variant="secondary" align="center">
        {t('account.code.resendIn', { seconds })}
      </Text>
    </View>
  );
}

interface CodeEntryProps {
  email: string;
  purpose: CodePurpose;
  /** Called with a complete code. The entry shows the reason when it rejects. */
  onSubmit: (code: string) => Promise<unknown>;
}

/** Asks for the code that has just been sent to `email`, and can request another. */
export function CodeEntry({ email, purpose, onSubmit }: CodeEntryProps): ReactElement {
  const { system } = useServices();
  const { t } = useTranslation();
  const getErrorMessage = useApiErrorMessage();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [resendCount, setResendCount] = useState(0);
  const codeRequest = useRequestCode(purpose);
  const submission = useMutation({
    mutationFn: (submittedCode: string) => onSubmit(submittedCode),
    onError: (error) => {
      // After a connection failure the code is kept, because it may be correct.
      if (hasApiErrorCode(error, 'invalid_code')) setCode('');
      setErrorMessage(getErrorMessage(error));
      system.playHaptic('error');
    },
  });

  function changeCode(nextCode: string): void {
    if (submission.isPending || nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) submission.mutate(nextCode);
  }

  function confirmCode(): void {
    setErrorMessage(code.length < CODE_LENGTH ? t('account.code.incomplete') : undefined);
    if (code.length === CODE_LENGTH) submission.mutate(code);
  }

  function resendCode(): void {
    setErrorMessage(undefined);
    codeRequest.mutate(email, {
      onSuccess: () => {
        setCode('');
        setResendCount(resendCount + 1);
      },
      onError: (error) => setErrorMessage(getErrorMessage(error)),
    });
  }

  return (
    <View style={styles.entry}>
      <StarEmblem icon="mail" size={64} />
      <Text variant="pageTitle" role="heading" align="center">
        {t('account.code.heading')}
      </Text>
      <View>
        <Text color="onSurfaceVariant" align="center">
          {t('account.code.body')}
        </Text>
        <EmailAddress email={email} />
      </View>
      <CodeField code={code} isInvalid={errorMessage !== undefined} onChange={changeCode} />
      <Text variant="secondary" color={errorMessage ? 'error' : 'onSurfaceVariant'} align="center" aria-live="polite">
        {errorMessage ?? t(resendCount > 0 ? 'account.code.resent' : 'account.code.hint')}
      </Text>
      <Button label={t('account.code.confirm')} isBusy={submission.isPending} onPress={confirmCode} />
      <ResendButton key={resendCount} isBusy={codeRequest.isPending} onPress={resendCode} />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MINIMUM_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  entry: { gap: SPACING.md },
});
