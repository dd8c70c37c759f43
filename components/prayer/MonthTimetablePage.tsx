import { endOfMonth, parseDate, startOfMonth } from '@internationalized/date';
import { compact } from 'es-toolkit';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import type { ColorRole } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { usePrayerClock, usePrayerTimeFormatter } from '@/hooks/prayer-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';
import { formatDate } from '@/services/localization/formatting';
import { getLocationName } from '@/services/prayer/location-service';
import { calculatePrayerDay } from '@/services/prayer/prayer-times';
import { removeDayPeriod } from '@/services/prayer/time-format';
import { type PrayerDay, PRAYERS } from '@/types/prayer';
import { listDates } from '@/utils/local-date';

import { type LocatedSettings, LocationGate } from './LocationGate';
import { PeriodNavigator } from './PeriodNavigator';

const COLUMNS = ['imsak', ...PRAYERS] as const;
const ROW_HEIGHT = 38;
const ROW_COUNT_ABOVE_TODAY = 3;

/** Seven columns leave no room for larger text. The Times tab shows each day at any font size. */
function Cell({ text, color, isHeading }: { text: string; color?: ColorRole; isHeading?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Text
      variant={isHeading ? 'caption' : 'secondary'}
      color={color}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={styles.cell}
    >
      {text}
    </Text>
  );
}

function MonthTimetable({ location, calculation }: LocatedSettings): ReactElement {
  const styles = useStyles();
  const { t, language } = useTranslation();
  const formatPrayerTime = usePrayerTimeFormatter();
  const { today, zoneLabel } = usePrayerClock(calculation);
  const [monthOffset, setMonthOffset] = useState(0);
  const firstDate = startOfMonth(parseDate(today)).add({ months: monthOffset }).toString();
  const days = listDates(firstDate, endOfMonth(parseDate(firstDate)).day).map((date) =>
    calculatePrayerDay(calculation, date),
  );
  const methodName = t(`prayer.method.names.${calculation.method}`);
  const columnTitles = COLUMNS.map((column) => t(column === 'imsak' ? 'prayer.imsak' : `common.prayers.${column}`));
  const estimateLabel = days.some((day) => day.isEstimated) && t('prayer.estimated.label');
  const scrollView = useRef<ScrollView>(null);

  function scrollToToday(): void {
    const firstRowIndex = days.findIndex((day) => day.date === today) - ROW_COUNT_ABOVE_TODAY;
    scrollView.current?.scrollTo({ y: Math.max(0, firstRowIndex) * ROW_HEIGHT, animated: false });
  }

  function renderDay(day: PrayerDay, dayIndex: number): ReactElement {
    const color = day.date === today ? 'onPrimaryContainer' : 'onSurface';
    const times = COLUMNS.map((column) => formatPrayerTime(day[column]));
    const label = [
      formatDate(day.date, language, 'full'),
      ...times.map((time, index) => `${columnTitles[index]} ${time}`),
    ].join(', ');
    return (
      <View
        key={day.date}
        accessible
        role="group"
        aria-label={label}
        style={[styles.row, dayIndex % 2 === 0 && styles.stripe, day.date === today && styles.today]}
      >
        <Cell isHeading color={color} text={`${formatDate(day.date, language, 'weekday')} ${dayIndex + 1}`} />
        {times.map((time) => (
          <Cell key={time} color={color} text={removeDayPeriod(time)} />
        ))}
      </View>
    );
  }

  return (
    <>
      <View style={styles.table}>
        <PeriodNavigator
          title={formatDate(firstDate, language, 'month')}
          details={compact([getLocationName(location), zoneLabel, methodName, estimateLabel])}
          previousLabel={t('prayer.month.previous')}
          nextLabel={t('prayer.month.next')}
          onStep={(step) => setMonthOffset(monthOffset + step)}
        />
        <View aria-hidden style={styles.row}>
          {[t('prayer.month.date'), ...columnTitles].map((title) => (
            <Cell key={title} isHeading color="primary" text={title} />
          ))}
        </View>
      </View>
      <ScrollView
        key={firstDate}
        ref={scrollView}
        onContentSizeChange={scrollToToday}
        contentContainerStyle={[styles.table, styles.body]}
      >
        {days.map(renderDay)}
      </ScrollView>
    </>
  );
}

export function MonthTimetablePage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('prayer.month.title')}>
      <LocationGate>{(locatedSettings) => <MonthTimetable {...locatedSettings} />}</LocationGate>
    </Page>
  );
}

const useStyles = createStylesHook((colors) => ({
  table: { paddingHorizontal: SPACING.sm },
  body: { paddingBottom: SPACING.lg },
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', borderRadius: RADII.input },
  stripe: { backgroundColor: colors.surfaceContainerLow },
  today: { backgroundColor: colors.primaryContainer },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
}));
