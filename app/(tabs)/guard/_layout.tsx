import type { ReactElement } from 'react';

import { Destination } from '@/components/navigation/Destination';
import { TopTabs } from '@/components/navigation/TopTabs';
import { useTranslation } from '@/hooks/preferences-provider';

export default function GuardLayout(): ReactElement {
  const { t } = useTranslation();
  return (
    <Destination title={t('common.destinations.guard')}>
      <TopTabs
        titles={{
          index: t('common.tabs.limits'),
          protection: t('common.tabs.protection'),
          activity: t('common.tabs.activity'),
        }}
      />
    </Destination>
  );
}
