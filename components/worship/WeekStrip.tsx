import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MINIMUM_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';
import { useDayProgress } from '@/hooks/worship-store';
import { formatDate } from '@/services/localization/formatting';
import { addDays, countDaysBetween, listDates, type LocalDate } from '@/utils/local-date';

const WEEK_LENGTH = 7;
const RING_SIZE = 36;
/** So many steps that the ring is one continuous arc. */
const RING_STEP_COUNT = 100;

interface WeekStripProps {
  today: LocalDate;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

function DayCell({ date, today, selectedDate, onSelect }: WeekStripProps & { date: LocalDate }): ReactElement {
  const styles = useStyles();
  const { t, language } = useTranslation();
  const progress = useDayProgress(date, today);
  const isSelected = date === selectedDate;
  const textColor = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
  const status = progress && (progress.isExcused ? t('worship.excused.label') : t('worship.progress', { ...progress }));

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatDate(date, language, 'full'), status].filter(Boolean).join(', ')}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text variant="caption" color={textColor} maxFontSizeMultiplier={1.4}>
        {formatDate(date, language, 'weekday')}
      </Text>
      <View style={[styles.disc, progress?.isExcused && styles.excusedDisc]}>
        {progress?.isExcused ? (
          <Icon name="pause" size={16} color="onWarningContainer" />
        ) : (
          <ProgressRing
            size={RING_SIZE}
            strokeWidth={3}
            value={progress ? (RING_STEP_COUNT * progress.doneCount) / progress.totalCount : 0}
            total={RING_STEP_COUNT}
          >
            <Text variant="label" color={textColor} maxFontSizeMultiplier={1.2}>
              {Number(date.slice(-2))}
            </Text>
          </ProgressRing>
        )}
      </View>
    </Touchable>
  );
}

/** Seven days with their progress. The latest page ends today. */
export function WeekStrip(props: WeekStripProps): ReactElement {
  const { today, selectedDate, onSelect } = props;
  const styles = useStyles();
  const { t, language } = useTranslation();
  const pageIndex = Math.floor(countDaysBetween(selectedDate, today) / WEEK_LENGTH);
  const firstDate = addDays(today, 1 - WEEK_LENGTH * (pageIndex + 1));
  const isToday = selectedDate === today;
  const isThisYear = selectedDate.slice(0, 4) === today.slice(0, 4);

  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('worship.previousWeek')}
          onPress={() => onSelect(addDays(selectedDate, -WEEK_LENGTH))}
        />
        <Touchable onPress={() => onSelect(today)} style={styles.heading}>
          <Text variant="cardTitle" align="center" maxFontSizeMultiplier={1.6}>
            {formatDate(selectedDate, language, isThisYear ? 'full' : 'withYear')}
          </Text>
          <Text variant="caption" color={isToday ? 'onSurfaceVariant' : 'primary'}>
            {t(isToday ? 'common.today' : 'worship.backToToday')}
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-right"
          label={t('worship.nextWeek')}
          disabled={pageIndex === 0}
          onPress={() => onSelect(addDays(selectedDate, WEEK_LENGTH))}
        />
      </View>
      <View role="radiogroup" style={styles.row}>
        {listDates(firstDate, WEEK_LENGTH).map((date) => (
          <DayCell key={date} date={date} {...props} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Wider than the cards, so that seven 48 dp targets fit a 360 dp screen.
  strip: { marginHorizontal: -SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1, minHeight: MINIMUM_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  day: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 6, borderRadius: RADII.group },
  selectedDay: { backgroundColor: colors.primaryContainer },
  disc: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RING_SIZE / 2,
    backgroundColor: colors.surface,
  },
  excusedDisc: { backgroundColor: colors.warningContainer },
}));
