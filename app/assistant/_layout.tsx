import type { ReactElement } from 'react';

import { TopTabs } from '@/components/navigation/TopTabs';
import { Page } from '@/components/ui/Page';
import { useTranslation } from '@/hooks/preferences-provider';

export default function AssistantLayout(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('common.destinations.assistant')}>
      <TopTabs titles={{ index: t('common.tabs.ask'), search: t('common.tabs.search') }} />
    </Page>
  );
}
