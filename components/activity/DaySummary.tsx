import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useTranslation } from '@/hooks/preferences-provider';
import { useTheme } from '@/hooks/theme-provider';
import type { ActivityDay } from '@/services/activity/activity-service';
import { formatDuration } from '@/services/localization/formatting';
import { ACTIVITY_CATEGORIES } from '@/types/limits';

const OUTCOMES = ['closed', 'grace', 'abandoned'] as const;

/** The totals of one day, which are also the chart's legend, and its reminder outcomes. */
export function DaySummary({ day }: { day: ActivityDay }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { closed, grace, abandoned } = day.outcomeCounts;
  const reminderCount = closed + grace + abandoned;
  const outcomeTexts = OUTCOMES.filter((outcome) => day.outcomeCounts[outcome] > 0).map((outcome) =>
    t(`activity.outcomes.${outcome}`, { count: day.outcomeCounts[outcome] }),
  );
  return (
    <>
      <Group>
        {ACTIVITY_CATEGORIES.map((category) => (
          <Row
            key={category}
            accessible
            leading={<View style={[styles.swatch, { backgroundColor: colors[category] }]} />}
            title={t(`common.categories.${category}`)}
            value={formatDuration(day.minutes[category], t)}
            style={styles.row}
          />
        ))}
      </Group>
      {reminderCount > 0 && (
        <Banner
          tone="primary"
          icon="pause-circle"
          title={t('activity.pauseCount', { count: reminderCount })}
          description={outcomeTexts.join(' · ')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 44 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
