import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useLimitUsage, type LimitUsage } from '@/hooks/limits-store';
import { useIsPermissionGranted } from '@/hooks/permissions-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { formatDuration } from '@/services/localization/formatting';
import type { LimitCategory } from '@/types/guard';
import { LIMIT_CATEGORIES } from '@/types/limits';

function UsageLine({ category, limit }: { category: LimitCategory; limit: LimitUsage }): ReactElement {
  const { t } = useTranslation();
  const { usedMinutes, dailyMinutes, isReached } = limit;
  const used = formatDuration(usedMinutes, t);
  return (
    <View style={styles.line}>
      <View style={styles.spread}>
        <Text variant="row">{t(`common.categories.${category}`)}</Text>
        <Text variant="secondary" color={isReached ? 'error' : 'onSurfaceVariant'} style={isReached && styles.reached}>
          {dailyMinutes > 0
            ? t('limits.usedOfLimit', { used, limit: formatDuration(dailyMinutes, t) })
            : t('limits.usedWithoutLimit', { used })}
        </Text>
      </View>
      <ProgressBar fraction={dailyMinutes > 0 ? usedMinutes / dailyMinutes : 0} color={category} />
    </View>
  );
}

/** Today's usage against each limit. It opens the Limits screen. */
export function ScreenTimeCard(): ReactElement {
  const { t } = useTranslation();
  const { data: limits, isError } = useLimitUsage();
  const isAccessMissing = useIsPermissionGranted('usageAccess') === false;
  return (
    <Card onPress={() => router.navigate('/guard')} style={styles.card}>
      <View style={styles.spread}>
        <Text variant="cardTitle">{t('limits.screenTime')}</Text>
        <Icon name="chevron-right" size={20} />
      </View>
      {isAccessMissing || isError ? (
        <Text color="onSurfaceVariant">
          {isAccessMissing ? t('activity.grantAccess') : t('common.loadFailed.title')}
        </Text>
      ) : (
        limits &&
        LIMIT_CATEGORIES.map((category) => <UsageLine key={category} category={category} limit={limits[category]} />)
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: SPACING.md },
  line: { gap: 5 },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  reached: { fontWeight: '700' },
});
