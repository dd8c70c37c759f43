import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAccount } from '@/hooks/account-store';
import { useTranslation } from '@/hooks/preferences-provider';

import { AccountDetails } from './AccountDetails';
import { SignInFlow } from './SignInFlow';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('account.title')}>
      <ScrollContent>
        <QueryView query={useAccount()}>
          {(account) => (account ? <AccountDetails account={account} /> : <SignInFlow />)}
        </QueryView>
      </ScrollContent>
    </Page>
  );
}
