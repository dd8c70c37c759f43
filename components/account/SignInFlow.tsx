import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useSignIn } from '@/hooks/account-store';
import { useTranslation } from '@/hooks/preferences-provider';

import { CodeEntry } from './CodeEntry';
import { EmailForm } from './EmailForm';

/** Asks for the email, then for the code that was sent to it. */
export function SignInFlow({ onSignedIn }: { onSignedIn?: () => void }): ReactElement {
  const { t } = useTranslation();
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  const signIn = useSignIn(email);

  if (!isCodeSent) {
    return (
      <EmailForm defaultEmail={email} onCodeSent={(sentEmail) => setProgress({ email: sentEmail, isCodeSent: true })} />
    );
  }
  return (
    <>
      <CodeEntry email={email} purpose="signIn" onSubmit={(code) => signIn.mutateAsync(code).then(onSignedIn)} />
      <Button
        variant="text"
        label={t('account.signIn.changeEmail')}
        onPress={() => setProgress({ email, isCodeSent: false })}
      />
    </>
  );
}
