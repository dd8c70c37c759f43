import { range, sum } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook, useTheme } from '@/hooks/theme-provider';
import type { ActivityDay } from '@/services/activity/activity-service';
import { formatDate, formatDuration } from '@/services/localization/formatting';
import { ACTIVITY_CATEGORIES } from '@/types/limits';
import type { LocalDate } from '@/utils/local-date';

const PLOT_HEIGHT = 184;
const BAR_WIDTH = 26;
const AXIS_WIDTH = 28;
const LABEL_HEIGHT = 16;
const INTERVAL_COUNT = 4;
const SHORT_INTERVALS_MINUTES = [15, 30];

/** Returns the minutes between grid lines: the smallest round interval at which `maximumMinutes` fits. */
function getGridInterval(maximumMinutes: number): number {
  const minimumInterval = maximumMinutes / INTERVAL_COUNT;
  return (
    SHORT_INTERVALS_MINUTES.find((interval) => interval >= minimumInterval) ?? Math.ceil(minimumInterval / 60) * 60
  );
}

function StackedBar({
  day,
  scale,
  isSelected,
}: {
  day: ActivityDay;
  scale: number;
  isSelected: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const heights = ACTIVITY_CATEGORIES.map((category) => day.minutes[category] * scale);
  return (
    <Svg width={BAR_WIDTH} height={PLOT_HEIGHT} opacity={isSelected ? 1 : 0.55}>
      {ACTIVITY_CATEGORIES.map((category, index) => (
        <Rect
          key={category}
          testID={`bar-${day.date}-${category}`}
          y={PLOT_HEIGHT - sum(heights.slice(0, index + 1))}
          width={BAR_WIDTH}
          height={heights[index]}
          rx={5}
          fill={colors[category]}
          stroke={colors.surfaceContainerLow}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}

interface WeekChartProps {
  days: ActivityDay[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function WeekChart({ days, selectedDate, onSelect }: WeekChartProps): ReactElement {
  const styles = useStyles();
  const { t, language } = useTranslation();
  const intervalMinutes = getGridInterval(Math.max(...days.map((day) => day.totalMinutes)));
  const formatAxisLabel = (minutes: number): string =>
    minutes % 60 === 0 ? t('activity.axisHours', { hours: minutes / 60 }) : t('activity.axisMinutes', { minutes });
  return (
    <Card style={styles.card}>
      <View>
        <View aria-hidden style={styles.grid}>
          {range(INTERVAL_COUNT + 1).map((lineIndex) => (
            <View key={lineIndex} style={styles.gridRow}>
              <Text variant="caption" maxFontSizeMultiplier={1} style={styles.axisLabel}>
                {formatAxisLabel(lineIndex * intervalMinutes)}
              </Text>
              <View style={styles.gridLine} />
            </View>
          ))}
        </View>
        <View role="radiogroup" style={styles.columns}>
          {days.map((day) => {
            const isSelected = day.date === selectedDate;
            return (
              <Touchable
                key={day.date}
                role="radio"
                aria-checked={isSelected}
                aria-label={`${formatDate(day.date, language, 'full')}, ${formatDuration(day.totalMinutes, t)}`}
                onPress={() => onSelect(day.date)}
                style={styles.column}
              >
                <StackedBar
                  day={day}
                  scale={PLOT_HEIGHT / (INTERVAL_COUNT * intervalMinutes)}
                  isSelected={isSelected}
                />
                <Text
                  variant="caption"
                  color={isSelected ? 'primary' : 'onSurfaceVariant'}
                  maxFontSizeMultiplier={1.3}
                  style={isSelected && styles.selectedLabel}
                >
                  {formatDate(day.date, language, 'weekday')}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingTop: SPACING.headerGutter, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  grid: {
    position: 'absolute',
    top: -LABEL_HEIGHT / 2,
    start: 0,
    end: 0,
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  gridRow: { height: LABEL_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  axisLabel: { width: AXIS_WIDTH },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.divider },
  columns: { flexDirection: 'row', marginStart: AXIS_WIDTH },
  column: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  selectedLabel: { fontWeight: '700' },
}));
