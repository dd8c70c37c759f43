import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook, useTheme } from '@/hooks/theme-provider';
import type { InstalledApp, LimitCategory } from '@/types/guard';

interface AppRowProps {
  app: InstalledApp;
  category: LimitCategory | null;
  isNew: boolean;
  onPress: () => void;
}

export function AppRow({ app: { label, iconUri }, category, isNew, onPress }: AppRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const icon = (
    <View aria-hidden style={styles.icon}>
      {iconUri ? <Image source={{ uri: iconUri }} style={styles.icon} /> : <Icon name="box" size={28} />}
    </View>
  );
  const categoryMark = (
    <>
      {isNew && <Chip label={t('limits.apps.new')} />}
      <View style={styles.category}>
        {category && <View style={[styles.dot, { backgroundColor: colors[category] }]} />}
        <Text variant="secondary" style={styles.categoryName}>
          {category ? t(`common.categories.${category}`) : t('limits.apps.noCategory')}
        </Text>
        <Icon name="chevron-down" size={16} />
      </View>
    </>
  );
  return (
    <Row title={label} leading={icon} trailing={categoryMark} hasWideTrailing onPress={onPress} style={styles.row} />
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: SPACING.cardGutter },
  icon: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  category: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceContainer,
  },
  categoryName: { flexShrink: 1 },
  dot: { width: 9, height: 9, borderRadius: 5 },
}));
