import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MINIMUM_TARGET_SIZE, RADII } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';

const SHORTCUTS = [
  { labelKey: 'common.tabs.qibla', icon: 'compass', href: '/prayer/qibla' },
  { labelKey: 'common.tabs.tasbih', icon: 'beads', href: '/worship/tasbih' },
  { labelKey: 'today.matsurat', icon: 'sunrise', href: '/matsurat' },
  { labelKey: 'common.tabs.memorize', icon: 'mic', href: '/quran/memorize' },
] as const;

export function Shortcuts(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.shortcuts}>
      {SHORTCUTS.map(({ labelKey, icon, href }) => (
        <Touchable key={href} onPress={() => router.navigate(href)} style={styles.shortcut}>
          <View style={styles.tile}>
            <Icon name={icon} color="onPrimaryContainer" />
          </View>
          <Text variant="secondary" align="center" style={styles.label}>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // With a large font the labels no longer fit one row, and the shortcuts wrap.
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  shortcut: { flexGrow: 1, minWidth: '24%', alignItems: 'center', gap: 4 },
  tile: {
    width: MINIMUM_TARGET_SIZE,
    height: MINIMUM_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.group,
    backgroundColor: colors.primaryContainer,
  },
  label: { fontWeight: '500' },
}));
