import type { ReactElement } from 'react';

import { Destination } from '@/components/navigation/Destination';
import { TopTabs } from '@/components/navigation/TopTabs';
import { useTranslation } from '@/hooks/preferences-provider';

export default function QuranLayout(): ReactElement {
  const { t } = useTranslation();
  return (
    <Destination title={t('common.destinations.quran')}>
      <TopTabs
        titles={{
          index: t('common.tabs.surahs'),
          juz: t('common.tabs.juz'),
          saved: t('common.tabs.saved'),
          memorize: t('common.tabs.memorize'),
        }}
      />
    </Destination>
  );
}
