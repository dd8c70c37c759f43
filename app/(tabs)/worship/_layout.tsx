import type { ReactElement } from 'react';

import { Destination } from '@/components/navigation/Destination';
import { TopTabs } from '@/components/navigation/TopTabs';
import { useTranslation } from '@/hooks/preferences-provider';

export default function WorshipLayout(): ReactElement {
  const { t } = useTranslation();
  return (
    <Destination title={t('common.destinations.worship')}>
      <TopTabs
        titles={{ index: t('common.tabs.today'), tasbih: t('common.tabs.tasbih'), hadith: t('common.tabs.hadith') }}
      />
    </Destination>
  );
}
