import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { useNextScheduledAdhan, useSendTestAdhan } from '@/hooks/adhan-store';
import { usePrayerTimeFormatter } from '@/hooks/prayer-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { formatDate } from '@/services/localization/formatting';

/** Sends a test with the sound of the next scheduled Adhan, which it names. */
export function TestAdhanRow(): ReactElement {
  const { t, language } = useTranslation();
  const formatPrayerTime = usePrayerTimeFormatter();
  const { data: nextAdhan, isPending } = useNextScheduledAdhan();
  const sendTest = useSendTestAdhan();
  const description = nextAdhan
    ? t('prayer.adhan.nextAlarm', {
        prayer: t(`common.prayers.${nextAdhan.prayer}`),
        date: formatDate(nextAdhan.date, language, 'short'),
        time: formatPrayerTime(nextAdhan.atMs),
      })
    : t(isPending ? 'common.loading' : 'prayer.adhan.noAlarm');
  return (
    <Row
      icon="send"
      title={t('prayer.adhan.test')}
      description={description}
      trailing={null}
      onPress={() => sendTest.mutate(nextAdhan?.prayer ?? 'dhuhr')}
    />
  );
}
