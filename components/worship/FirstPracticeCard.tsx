import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';

/** The empty state of the practice list. */
export function FirstPracticeCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('worship.practices.title')}</SectionLabel>
      <Card onPress={onPress} style={styles.card}>
        <Icon name="feather" size={48} color="primary" />
        <View style={styles.texts}>
          <Text variant="cardTitle">{t('worship.practices.empty')}</Text>
          <Text variant="secondary">{t('worship.practices.emptyBody')}</Text>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.cardGutter },
  texts: { flex: 1, gap: 2 },
});
