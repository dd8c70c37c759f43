import type { ReactElement } from 'react';

import { Destination } from '@/components/navigation/Destination';
import { TodayScreen } from '@/components/today/TodayScreen';
import { useTranslation } from '@/hooks/preferences-provider';

export default function TodayRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Destination title={t('common.appName')}>
      <TodayScreen />
    </Destination>
  );
}
