import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Page } from '@/components/ui/Page';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StepperRow } from '@/components/ui/StepperRow';
import { Text } from '@/components/ui/Text';
import { PRAYER_ICONS } from '@/constants/prayer-icons';
import {
  useHijriDateText,
  usePrayerClock,
  usePrayerTimeFormatter,
  useUpdatePrayerSettings,
} from '@/hooks/prayer-store';
import { useTranslation } from '@/hooks/preferences-provider';
import {
  countAdjustments,
  MAXIMUM_ADJUSTMENT_MINUTES,
  MAXIMUM_HIJRI_ADJUSTMENT_DAYS,
  prayerSettingsRecord,
} from '@/services/prayer/prayer-records';
import { calculatePrayerDay } from '@/services/prayer/prayer-times';
import { PRAYERS } from '@/types/prayer';

import { type LocatedSettings, LocationGate } from './LocationGate';

const NO_ADJUSTMENTS = pick(prayerSettingsRecord.defaultValue, ['adjustmentMinutes', 'hijriAdjustmentDays']);

function formatSignedNumber(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}

function Adjustments({ settings, calculation }: LocatedSettings): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdatePrayerSettings();
  const formatPrayerTime = usePrayerTimeFormatter();
  const { today } = usePrayerClock(calculation);
  const hijriDateText = useHijriDateText(today);
  const day = calculatePrayerDay(calculation, today);
  return (
    <ScrollContent>
      <Text color="onSurfaceVariant">{t('prayer.adjustments.help')}</Text>
      <Group title={t('prayer.adjustments.minutes')}>
        {PRAYERS.map((prayer) => (
          <StepperRow
            key={prayer}
            icon={PRAYER_ICONS[prayer]}
            title={t(`common.prayers.${prayer}`)}
            description={formatPrayerTime(day[prayer])}
            value={settings.adjustmentMinutes[prayer]}
            minimum={-MAXIMUM_ADJUSTMENT_MINUTES}
            maximum={MAXIMUM_ADJUSTMENT_MINUTES}
            formatValue={formatSignedNumber}
            onChange={(minutes) => updateSettings.mutate({ adjustmentMinutes: { [prayer]: minutes } })}
          />
        ))}
      </Group>
      <Group title={t('prayer.adjustments.days')}>
        <StepperRow
          icon="calendar"
          title={t('prayer.adjustments.hijri')}
          description={hijriDateText}
          value={settings.hijriAdjustmentDays}
          minimum={-MAXIMUM_HIJRI_ADJUSTMENT_DAYS}
          maximum={MAXIMUM_HIJRI_ADJUSTMENT_DAYS}
          formatValue={formatSignedNumber}
          onChange={(hijriAdjustmentDays) => updateSettings.mutate({ hijriAdjustmentDays })}
        />
      </Group>
      {countAdjustments(settings) > 0 && (
        <Button
          variant="text"
          label={t('prayer.adjustments.reset')}
          onPress={() => updateSettings.mutate(NO_ADJUSTMENTS)}
        />
      )}
    </ScrollContent>
  );
}

export function AdjustmentsPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('prayer.adjustments.title')}>
      <LocationGate>{(locatedSettings) => <Adjustments {...locatedSettings} />}</LocationGate>
    </Page>
  );
}
