import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useToday } from '@/hooks/clock-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useDayProgress } from '@/hooks/worship-store';

/** Today's card. Until the records are read, and when they cannot be, it is a link without a figure. */
export function WorshipProgressCard(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const progress = useDayProgress(today, today);
  const { doneCount = 0, totalCount = 1, isExcused = false } = progress ?? {};
  const status = isExcused ? t('worship.excused.label') : t('worship.progress', { doneCount, totalCount });

  return (
    <Card onPress={() => router.navigate('/worship')} style={styles.card}>
      {isExcused ? (
        <Icon name="pause-circle" size={28} color="warning" />
      ) : (
        <ProgressRing size={42} strokeWidth={4} value={doneCount} total={totalCount}>
          {doneCount === totalCount && <Icon name="check" size={18} color="primary" />}
        </ProgressRing>
      )}
      <View style={styles.texts}>
        {progress && <Text variant="cardTitle">{status}</Text>}
        <Text variant="secondary">{t('common.destinations.worship')}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.md },
  texts: { flex: 1 },
});
