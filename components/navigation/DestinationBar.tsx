import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';

const DESTINATIONS = [
  { routeName: 'index', labelKey: 'today', icon: 'home' },
  { routeName: 'prayer', labelKey: 'prayer', icon: 'clock' },
  { routeName: 'quran', labelKey: 'quran', icon: 'book-open' },
  { routeName: 'worship', labelKey: 'worship', icon: 'heart' },
  { routeName: 'guard', labelKey: 'guard', icon: 'shield' },
] as const satisfies { routeName: string; labelKey: string; icon: IconName }[];

/** The bottom navigation bar. */
export function DestinationBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {DESTINATIONS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.item}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={icon} color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'} />
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.25}
              style={isSelected && styles.selectedLabel}
            >
              {t(`common.destinations.${labelKey}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surfaceContainer },
  item: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: 10 },
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  selectedLabel: { fontWeight: '700' },
}));
