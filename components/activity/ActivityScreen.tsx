import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { PermissionBanner } from '@/components/ui/PermissionBanner';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useActivityWeek } from '@/hooks/activity-store';
import { useToday } from '@/hooks/clock-store';
import { useIsPermissionGranted, useRequestPermission } from '@/hooks/permissions-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { WEEK_DAY_COUNT, type ActivityDay } from '@/services/activity/activity-service';
import { formatDate, formatDuration } from '@/services/localization/formatting';
import { addDays, type LocalDate } from '@/utils/local-date';

import { DaySummary } from './DaySummary';
import { WeekChart } from './WeekChart';

export function ActivityScreen(): ReactElement {
  const { t, language } = useTranslation();
  const today = useToday();
  const [weeksBefore, setWeeksBefore] = useState(0);
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const endDate = addDays(today, -weeksBefore * WEEK_DAY_COUNT);
  const weekQuery = useActivityWeek(endDate);
  const isAccessMissing = useIsPermissionGranted('usageAccess') === false;
  const requestPermission = useRequestPermission();
  const weekRange = [addDays(endDate, 1 - WEEK_DAY_COUNT), endDate]
    .map((date) => formatDate(date, language, 'short'))
    .join(' – ');

  function renderWeek(days: ActivityDay[]): ReactElement {
    const selectedDay = days.find((day) => day.date === chosenDate) ?? days.at(-1);
    const isEmpty = weeksBefore === 0 && days.every((day) => day.totalMinutes === 0);
    if (!selectedDay || (isAccessMissing && isEmpty)) {
      return (
        <EmptyState
          icon="bar-chart-2"
          title={t('activity.grantAccess')}
          description={t('common.permissions.usageAccess.reason')}
          action={{ label: t('common.openSettings'), onPress: () => requestPermission.mutate('usageAccess') }}
        />
      );
    }
    const dayName = selectedDay.date === today ? t('common.today') : formatDate(selectedDay.date, language, 'full');
    return (
      <>
        <PermissionBanner permission="usageAccess" title={t('activity.grantAccess')} />
        <View style={styles.header}>
          <IconButton
            icon="chevron-left"
            label={t('activity.previousWeek')}
            onPress={() => setWeeksBefore(weeksBefore + 1)}
          />
          <LiveRegion style={styles.headerTexts}>
            <Text variant="numeral" align="center" maxFontSizeMultiplier={1}>
              {formatDuration(selectedDay.totalMinutes, t)}
            </Text>
            <Text variant="secondary" align="center">{`${dayName} · ${weekRange}`}</Text>
          </LiveRegion>
          <IconButton
            icon="chevron-right"
            label={t('activity.nextWeek')}
            disabled={weeksBefore === 0}
            onPress={() => setWeeksBefore(weeksBefore - 1)}
          />
        </View>
        <WeekChart days={days} selectedDate={selectedDay.date} onSelect={setChosenDate} />
        <DaySummary day={selectedDay} />
      </>
    );
  }

  return (
    <ScrollContent>
      <QueryView query={weekQuery}>{renderWeek}</QueryView>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  headerTexts: { flex: 1 },
});
