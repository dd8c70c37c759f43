import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { SectionLabel } from '@/components/ui/Group';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MINIMUM_TARGET_SIZE, SPACING } from '@/constants/layout';
import { PRAYER_ICONS } from '@/constants/prayer-icons';
import { useTranslation } from '@/hooks/preferences-provider';
import type { MarkDay } from '@/hooks/worship-store';
import { markExcused, markPrayer } from '@/services/worship/worship-day-service';
import type { WorshipDay } from '@/services/worship/worship-records';
import { PRAYERS } from '@/types/prayer';

import { CheckCircle } from './CheckCircle';

export function PrayerChecklist({ day, markDay }: { day: WorshipDay; markDay: MarkDay }): ReactElement {
  const { t } = useTranslation();
  const { isExcused } = day;
  const progress = t('worship.progress', { doneCount: day.prayers.length, totalCount: PRAYERS.length });

  return (
    <View>
      <View style={styles.header}>
        <SectionLabel>{isExcused ? t('worship.prayers') : `${t('worship.prayers')} · ${progress}`}</SectionLabel>
        <Touchable
          role="switch"
          aria-checked={isExcused}
          aria-label={t('worship.excused.label')}
          accessibilityHint={t('worship.excused.hint')}
          onPress={() => markDay((currentDay) => markExcused(currentDay, !isExcused))}
          style={styles.excusedSwitch}
        >
          <Chip
            icon={isExcused ? 'check' : 'pause'}
            tone={isExcused ? 'warning' : 'neutral'}
            label={t(isExcused ? 'worship.excused.label' : 'worship.excused.mark')}
          />
        </Touchable>
      </View>
      <Card style={styles.card}>
        <View style={styles.prayers}>
          {PRAYERS.map((prayer) => {
            const isDone = day.prayers.includes(prayer);
            return (
              <Touchable
                key={prayer}
                role="checkbox"
                aria-checked={isDone}
                onPress={() => markDay((currentDay) => markPrayer(currentDay, prayer, !isDone))}
                style={styles.prayer}
              >
                <CheckCircle isChecked={isDone} size={48} icon={isExcused ? 'minus' : PRAYER_ICONS[prayer]} />
                <Text variant="secondary" color="onSurface" maxFontSizeMultiplier={1.15} style={styles.name}>
                  {t(`common.prayers.${prayer}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
        {isExcused && (
          <Text variant="secondary" align="center" style={styles.note}>
            {t('worship.excused.note')}
          </Text>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  excusedSwitch: { minHeight: MINIMUM_TARGET_SIZE, justifyContent: 'center' },
  card: { gap: SPACING.md, paddingHorizontal: SPACING.xs, paddingVertical: 14 },
  prayers: { flexDirection: 'row' },
  prayer: { flex: 1, alignItems: 'center', gap: 6 },
  name: { fontWeight: '500' },
  note: { paddingHorizontal: SPACING.md },
});
