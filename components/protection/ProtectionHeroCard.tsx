import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DuskSurface } from '@/components/ui/DuskSurface';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';
import { DUSK_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useTodayBlockedCount } from '@/hooks/protection-store';
import type { ProtectionStatus } from '@/services/protection/protection-status';

const STATE_ICONS: Record<ProtectionStatus['state'], IconName> = {
  on: 'shield',
  off: 'shield-off',
  waiting: 'clock',
  paused: 'pause',
  unsupported: 'shield-off',
};

export function ProtectionHeroCard({ state }: Pick<ProtectionStatus, 'state'>): ReactElement {
  const { t } = useTranslation();
  const blockedCount = useTodayBlockedCount();
  return (
    <DuskSurface style={styles.card}>
      <View style={styles.row}>
        <View style={[styles.badge, state === 'on' && styles.activeBadge]}>
          <Icon name={STATE_ICONS[state]} size={24} tint={state === 'on' ? DUSK_COLORS.top : DUSK_COLORS.onDusk} />
        </View>
        <LiveRegion style={styles.texts}>
          <Text variant="cardTitle" role="heading" style={[styles.text, styles.title]}>
            {t(`protection.states.${state}.title`)}
          </Text>
          <Text variant="secondary" style={styles.text}>
            {t(`protection.states.${state}.description`)}
          </Text>
        </LiveRegion>
      </View>
      {state !== 'unsupported' && (
        <View accessible style={styles.count}>
          <Text variant="numeral" style={styles.text}>
            {blockedCount ?? '–'}
          </Text>
          <Text variant="row" style={styles.text}>
            {t('protection.blockedToday')}
          </Text>
        </View>
      )}
    </DuskSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.cardGutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: { padding: SPACING.md, borderRadius: 24, backgroundColor: 'rgba(255, 255, 255, 0.16)' },
  activeBadge: { backgroundColor: DUSK_COLORS.amber },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: SPACING.sm },
  texts: { flex: 1 },
  text: { color: DUSK_COLORS.onDusk },
  title: { fontSize: 18, lineHeight: 24 },
});
