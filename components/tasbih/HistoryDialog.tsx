import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useToday } from '@/hooks/clock-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useRecentTotals } from '@/hooks/tasbih-store';
import { formatDate } from '@/services/localization/formatting';
import type { DayTotal } from '@/services/tasbih/tasbih-records';

function TotalList({ totals }: { totals: DayTotal[] }): ReactElement {
  const { t, language } = useTranslation();
  const today = useToday();
  const maximumCount = Math.max(1, ...totals.map(({ count }) => count));
  return (
    <View role="list" style={styles.list}>
      {totals.map(({ date, count }) => {
        const dateLabel = date === today ? t('common.today') : formatDate(date, language, 'full');
        return (
          <View key={date} accessible role="listitem" aria-label={`${dateLabel}: ${count}`} style={styles.day}>
            <View style={styles.labels}>
              <Text variant="secondary" color="onSurfaceVariant" style={styles.date}>
                {dateLabel}
              </Text>
              <Text variant="label">{count}</Text>
            </View>
            <ProgressBar fraction={count / maximumCount} />
          </View>
        );
      })}
    </View>
  );
}

export function HistoryDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('tasbih.history.title')}
      description={t('tasbih.history.description')}
      dismissLabel={t('common.close')}
      onDismiss={onDismiss}
    >
      <QueryView query={useRecentTotals()}>{(totals) => <TotalList totals={totals} />}</QueryView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  day: { gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  date: { flex: 1 },
});
