import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/layout';
import { PRAYER_ICONS } from '@/constants/prayer-icons';
import { useHijriDateText, usePrayerClock, usePrayerTimeFormatter } from '@/hooks/prayer-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';
import { formatDate, formatDuration } from '@/services/localization/formatting';
import { getLocationName } from '@/services/prayer/location-service';
import { calculatePrayerDay } from '@/services/prayer/prayer-times';
import { type Prayer, PRAYERS } from '@/types/prayer';
import { addDays, countDaysBetween, MINUTE_MS } from '@/utils/local-date';

import type { LocatedSettings } from './LocationGate';
import { PeriodNavigator } from './PeriodNavigator';
import { PrayerRow } from './PrayerRow';

export function DayTimetable({ settings, location, calculation }: LocatedSettings): ReactElement {
  const styles = useStyles();
  const { t, language } = useTranslation();
  const formatPrayerTime = usePrayerTimeFormatter();
  const { nowMs, today, nextPrayer, zoneLabel } = usePrayerClock(calculation);
  const [dayOffset, setDayOffset] = useState(0);
  const date = addDays(today, dayOffset);
  const day = calculatePrayerDay(calculation, date);
  const hijriDateText = useHijriDateText(date);
  const remainingText = t('prayer.remaining', { duration: formatDuration((nextPrayer.atMs - nowMs) / MINUTE_MS, t) });

  function renderRow(prayer: Prayer): ReactElement {
    const atMs = day[prayer].getTime();
    const isNext = atMs === nextPrayer.atMs;
    const otherStatus = atMs <= nowMs ? 'past' : 'later';
    const notes = [
      ...(isNext ? [remainingText] : []),
      ...(prayer === 'fajr' ? [t('prayer.untilSunrise', { time: formatPrayerTime(day.sunrise) })] : []),
    ];
    return (
      <PrayerRow
        key={prayer}
        prayer={prayer}
        time={formatPrayerTime(atMs)}
        notes={notes}
        status={isNext ? 'next' : otherStatus}
        isAdhanOn={settings.isAdhanOn[prayer]}
      />
    );
  }

  return (
    <>
      <PeriodNavigator
        title={formatDate(date, language, 'full')}
        details={[hijriDateText, `${t('prayer.imsak')} ${formatPrayerTime(day.imsak)}`]}
        previousLabel={t('prayer.previousDay')}
        nextLabel={t('prayer.nextDay')}
        onStep={(step) => setDayOffset(dayOffset + step)}
      />
      {dayOffset === 0 && nextPrayer.date !== today && (
        <Row
          icon={PRAYER_ICONS[nextPrayer.prayer]}
          title={`${t(`common.prayers.${nextPrayer.prayer}`)} ${formatPrayerTime(nextPrayer.atMs)}`}
          value={remainingText}
          onPress={() => setDayOffset(countDaysBetween(today, nextPrayer.date))}
          style={styles.nextPrayer}
        />
      )}
      <View style={styles.timetable}>{PRAYERS.map(renderRow)}</View>
      {zoneLabel && (
        <Text variant="secondary" align="center">
          {t('prayer.shownInZone', { zone: zoneLabel, location: getLocationName(location) })}
        </Text>
      )}
      {dayOffset !== 0 && (
        <Button variant="tonal" icon="rotate-ccw" label={t('prayer.backToToday')} onPress={() => setDayOffset(0)} />
      )}
      {day.isEstimated && (
        <Banner
          tone="neutral"
          icon="info"
          title={t('prayer.estimated.title')}
          description={t('prayer.estimated.description')}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  nextPrayer: { borderRadius: RADII.group, backgroundColor: colors.primaryContainer },
  timetable: { padding: 6, borderRadius: RADII.group, backgroundColor: colors.surfaceContainerLow },
}));
