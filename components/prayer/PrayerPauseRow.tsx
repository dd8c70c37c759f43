import { type ReactElement, useState } from 'react';

import { ChoiceDialog } from '@/components/ui/ChoiceDialog';
import { Divider } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { usePrayerSettings, useUpdatePrayerSettings } from '@/hooks/prayer-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { formatDuration } from '@/services/localization/formatting';
import { PAUSE_MINUTE_CHOICES } from '@/services/prayer/prayer-records';

import { openLocationPage } from './LocationGate';

export function PrayerPauseRow(): ReactElement {
  const { t } = useTranslation();
  const { data: settings } = usePrayerSettings();
  const updateSettings = useUpdatePrayerSettings();
  const [isChoosing, setIsChoosing] = useState(false);
  const formatChoice = (minutes: number): string => (minutes === 0 ? t('common.off') : formatDuration(minutes, t));

  return (
    <>
      <Row
        icon="pause-circle"
        title={t('prayer.pause.title')}
        description={t('prayer.pause.description')}
        value={settings && formatChoice(settings.pauseMinutes)}
        onPress={() => setIsChoosing(true)}
      />
      {settings && settings.pauseMinutes > 0 && !settings.location && (
        <>
          <Divider />
          <Row isDestructive icon="map-pin" title={t('prayer.pause.needsLocation')} onPress={openLocationPage} />
        </>
      )}
      {settings && isChoosing && (
        <ChoiceDialog
          title={t('prayer.pause.title')}
          description={t('prayer.pause.help')}
          choices={PAUSE_MINUTE_CHOICES.map((value) => ({ value, title: formatChoice(value) }))}
          selectedValue={settings.pauseMinutes}
          onSelect={(pauseMinutes) => updateSettings.mutate({ pauseMinutes })}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
