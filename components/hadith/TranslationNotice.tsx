import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';

export function TranslationNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Icon name="info" size={16} />
      <Text variant="caption" style={styles.text}>
        {t('hadith.translationNotice')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.xs },
  text: { flex: 1, fontWeight: '400' },
});
