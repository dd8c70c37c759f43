import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MINIMUM_TARGET_SIZE, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme-provider';

function TopTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const [offsetByRouteKey, setOffsetByRouteKey] = useState<Record<string, number>>({});
  const selectedOffset = offsetByRouteKey[state.routes[state.index]?.key ?? ''];

  // With a large font the tabs overflow, and a link can select one that is off screen.
  useEffect(() => {
    if (selectedOffset) scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - MINIMUM_TARGET_SIZE) });
  }, [selectedOffset]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollView}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {state.routes.map((route, routeIndex) => {
          const isSelected = routeIndex === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsetByRouteKey((offsets) => ({ ...offsets, [route.key]: layout.x }))
              }
              style={styles.tab}
            >
              <Text
                variant="sectionLabel"
                maxFontSizeMultiplier={1.3}
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
              >
                {descriptors[route.key]?.options.title}
              </Text>
              {isSelected && <View style={styles.underline} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

/** The sibling routes of a layout as tabs. `titles` maps each route's name to its title, in order. */
export function TopTabs({ titles }: { titles: Record<string, string> }): ReactElement {
  return (
    <Tabs
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={(props) => <TopTabBar {...props} />}
    >
      {Object.entries(titles).map(([name, title]) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  tabs: { paddingHorizontal: SPACING.md },
  tab: { minHeight: MINIMUM_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
  underline: {
    position: 'absolute',
    start: SPACING.md,
    end: SPACING.md,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primary,
  },
}));
