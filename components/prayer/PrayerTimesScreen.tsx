import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAdhanSounds } from '@/hooks/adhan-store';
import { useUpdatePrayerSettings } from '@/hooks/prayer-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { getLocationName } from '@/services/prayer/location-service';
import { countAdjustments } from '@/services/prayer/prayer-records';
import { ASR_SCHOOLS, PRAYERS } from '@/types/prayer';

import { AdhanPermissionBanner, AdhanPlayingBanner } from './AdhanBanners';
import { DayTimetable } from './DayTimetable';
import { type LocatedSettings, LocationGate, openLocationPage } from './LocationGate';
import { TestAdhanRow } from './TestAdhanRow';

function CalculationGroup({ settings, location, calculation }: LocatedSettings): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdatePrayerSettings();
  const adjustmentCount = countAdjustments(settings);
  return (
    <Group title={t('prayer.calculation')}>
      <Row
        icon="map-pin"
        title={t('prayer.location.title')}
        value={`${getLocationName(location)} · ${t(`prayer.location.sources.${location.source}`)}`}
        onPress={openLocationPage}
      />
      <Row
        icon="globe"
        title={t('prayer.method.title')}
        value={t(`prayer.method.names.${calculation.method}`)}
        onPress={() => router.navigate('/prayer-settings/method')}
      />
      <ChoiceRow
        icon="sliders"
        title={t('prayer.asrSchool.title')}
        choices={ASR_SCHOOLS.map((value) => ({
          value,
          title: t(`prayer.asrSchool.${value}.title`),
          description: t(`prayer.asrSchool.${value}.description`),
        }))}
        selectedValue={calculation.asrSchool}
        onSelect={(asrSchool) => updateSettings.mutate({ asrSchool })}
      />
      <Row
        icon="clock"
        title={t('prayer.adjustments.title')}
        value={
          adjustmentCount === 0
            ? t('prayer.adjustments.none')
            : t('prayer.adjustments.changedCount', { total: adjustmentCount })
        }
        onPress={() => router.navigate('/prayer-settings/adjustments')}
      />
      <Row icon="calendar" title={t('prayer.month.title')} onPress={() => router.navigate('/prayer-timetable')} />
    </Group>
  );
}

function AdhanGroup(): ReactElement {
  const { t } = useTranslation();
  const { data: sounds } = useAdhanSounds();
  return (
    <Group title={t('prayer.adhan.title')}>
      <Row
        icon="volume-2"
        title={t('prayer.sound.general')}
        value={sounds && t(`prayer.sound.sources.${sounds.sources.general}`)}
        onPress={() => router.navigate('/prayer-settings/sound')}
      />
      <TestAdhanRow />
    </Group>
  );
}

export function PrayerTimesScreen(): ReactElement {
  return (
    <LocationGate>
      {(locatedSettings) => (
        <ScrollContent>
          <AdhanPlayingBanner />
          <DayTimetable {...locatedSettings} />
          {PRAYERS.some((prayer) => locatedSettings.settings.isAdhanOn[prayer]) && <AdhanPermissionBanner />}
          <CalculationGroup {...locatedSettings} />
          <AdhanGroup />
        </ScrollContent>
      )}
    </LocationGate>
  );
}
