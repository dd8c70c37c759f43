import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DUSK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import type { MarkDay } from '@/hooks/worship-store';
import { markMatsurat } from '@/services/worship/worship-day-service';
import type { MatsuratProgress } from '@/services/worship/worship-records';
import type { MatsuratPeriod } from '@/types/matsurat';

/** The colours of dawn and night, which are the same in both themes. */
const APPEARANCES = {
  morning: { icon: 'sunrise', backgroundColor: LIGHT_COLORS.warningContainer, color: LIGHT_COLORS.onWarningContainer },
  evening: { icon: 'moon', backgroundColor: DUSK_COLORS.top, color: DUSK_COLORS.onDusk },
} as const;

interface MatsuratCardProps {
  period: MatsuratPeriod;
  progress: MatsuratProgress;
  /** The reader records today's reading, so an earlier day's card only changes its done mark. */
  isToday: boolean;
  markDay: MarkDay;
}

export function MatsuratCard({ period, progress, isToday, markDay }: MatsuratCardProps): ReactElement {
  const { t } = useTranslation();
  const { icon, backgroundColor, color } = APPEARANCES[period];
  const toggleDone = (): void => markDay((day) => markMatsurat(day, period, !progress.isDone));

  function getStatus(): string {
    if (progress.isDone) return t('common.done');
    if (!isToday) return t('matsurat.markDone');
    return progress.position === null ? t(`matsurat.periods.${period}.time`) : t('matsurat.resume');
  }

  return (
    <View style={styles.container}>
      <Touchable
        onPress={isToday ? () => router.push({ pathname: '/matsurat', params: { period } }) : toggleDone}
        style={[styles.card, { backgroundColor }]}
      >
        <Icon name={icon} size={26} tint={color} />
        <View>
          <Text variant="cardTitle" style={{ color }}>
            {t(`matsurat.periods.${period}.name`)}
          </Text>
          <Text variant="secondary" style={{ color }}>
            {getStatus()}
          </Text>
        </View>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={progress.isDone}
        aria-label={t(`matsurat.periods.${period}.title`)}
        onPress={toggleDone}
        style={styles.checkbox}
      >
        <View style={[styles.mark, { borderColor: color }, progress.isDone && { backgroundColor: color }]}>
          {progress.isDone && <Icon name="check" size={15} tint={backgroundColor} />}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  card: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingVertical: 14, borderRadius: RADII.group },
  checkbox: { position: 'absolute', top: 0, end: 0, padding: 15 },
  mark: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: 12, borderWidth: 2 },
});
