import type { ReactElement } from 'react';

import { Destination } from '@/components/navigation/Destination';
import { TopTabs } from '@/components/navigation/TopTabs';
import { useTranslation } from '@/hooks/preferences-provider';

export default function PrayerLayout(): ReactElement {
  const { t } = useTranslation();
  return (
    <Destination title={t('common.destinations.prayer')}>
      <TopTabs titles={{ index: t('common.tabs.times'), qibla: t('common.tabs.qibla') }} />
    </Destination>
  );
}
