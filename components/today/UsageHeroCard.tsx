import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { DuskSurface } from '@/components/ui/DuskSurface';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DUSK_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useLimitUsage } from '@/hooks/limits-store';
import { useIsPermissionGranted } from '@/hooks/permissions-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { formatDuration } from '@/services/localization/formatting';

/** Today's total, for a user without prayer times. It opens the activity log. */
export function UsageHeroCard(): ReactElement {
  const { t } = useTranslation();
  const { data: usageByCategory } = useLimitUsage();
  const isMeasured = useIsPermissionGranted('usageAccess') && usageByCategory;
  const usages = Object.values(usageByCategory ?? {});
  const usedMinutes = sumBy(usages, (usage) => usage.usedMinutes);
  const remainingMinutes = sumBy(usages, (usage) => Math.max(0, usage.dailyMinutes - usage.usedMinutes));
  const hasLimits = usages.some((usage) => usage.dailyMinutes > 0);

  function describeRemainder(): string {
    if (!isMeasured || !hasLimits) return t('today.usage.activity');
    if (remainingMinutes === 0) return t('today.usage.noneLeft');
    return t('today.usage.left', { duration: formatDuration(remainingMinutes, t) });
  }

  return (
    <DuskSurface>
      <Touchable onPress={() => router.navigate('/guard/activity')} style={styles.card}>
        <Icon name="sunset" size={32} tint={DUSK_COLORS.amber} />
        <Text variant="row" align="center" style={styles.text}>
          {t('today.usage.title')}
        </Text>
        <Text variant="display" maxFontSizeMultiplier={1} align="center" style={[styles.text, styles.total]}>
          {isMeasured ? formatDuration(usedMinutes, t) : '–'}
        </Text>
        <Chip label={describeRemainder()} />
      </Touchable>
    </DuskSurface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.headerGutter },
  text: { color: DUSK_COLORS.onDusk },
  total: { fontSize: 40, lineHeight: 48 },
});
