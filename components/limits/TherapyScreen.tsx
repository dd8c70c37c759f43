import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DuskSurface } from '@/components/ui/DuskSurface';
import { useIsFontLarge } from '@/components/ui/font-scale';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { DUSK_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useLimitUsage } from '@/hooks/limits-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { LIMIT_CATEGORIES } from '@/types/limits';

import { TherapyGroup } from './TherapyGroup';

const ILLUSTRATION_BAR_HEIGHTS = [64, 52, 40, 28];

export function TherapyScreen(): ReactElement {
  const { t } = useTranslation();
  const isFontLarge = useIsFontLarge();
  const limitUsage = useLimitUsage();
  return (
    <Page title={t('limits.therapy.title')}>
      <QueryView query={limitUsage}>
        {(limits) => (
          <ScrollContent>
            <DuskSurface style={styles.introduction}>
              <View style={styles.texts}>
                <Text variant="cardTitle">{t('limits.therapy.heading')}</Text>
                <Text variant="secondary" color="onSurface">
                  {t('limits.therapy.explanation')}
                </Text>
              </View>
              {!isFontLarge && (
                <View style={styles.bars}>
                  {ILLUSTRATION_BAR_HEIGHTS.map((height) => (
                    <View key={height} style={[styles.bar, { height }]} />
                  ))}
                </View>
              )}
            </DuskSurface>
            {LIMIT_CATEGORIES.map((category) => (
              <TherapyGroup key={category} category={category} limit={limits[category]} />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.cardGutter },
  texts: { flex: 1, gap: SPACING.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 5 },
  bar: { width: 12, borderRadius: 4, backgroundColor: DUSK_COLORS.amber },
});
