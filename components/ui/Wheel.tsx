import { clamp } from 'es-toolkit';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MINIMUM_TARGET_SIZE } from '@/constants/layout';
import { useServices } from '@/hooks/services-provider';

import { Text } from './Text';

export const WHEEL_ITEM_HEIGHT = MINIMUM_TARGET_SIZE;
export const WHEEL_PADDING = 2 * WHEEL_ITEM_HEIGHT;

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WheelProps {
  label: string;
  /** Shown after the selected value. */
  unit: string;
  values: number[];
  value: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

/** A column of numbers that is scrolled, tapped, or adjusted with TalkBack's swipes. */
export function Wheel({ label, unit, values, value, formatValue = String, onChange }: WheelProps): ReactElement {
  const { system } = useServices();
  const scrollView = useRef<ScrollView>(null);
  const selectedIndex = values.indexOf(value);

  function selectIndex(index: number): void {
    const newValue = values[index];
    if (newValue === undefined || newValue === value) return;
    system.playHaptic('selection');
    onChange(newValue);
  }

  function scrollToIndex(index: number): void {
    scrollView.current?.scrollTo({ y: index * WHEEL_ITEM_HEIGHT, animated: false });
  }

  function moveToIndex(index: number): void {
    selectIndex(index);
    scrollToIndex(index);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={values[0]}
      aria-valuemax={values.at(-1)}
      aria-valuenow={value}
      aria-valuetext={`${value} ${unit}`}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        moveToIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      style={styles.wheel}
    >
      <ScrollView
        ref={scrollView}
        importantForAccessibility="no-hide-descendants"
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        snapToInterval={WHEEL_ITEM_HEIGHT}
        scrollEventThrottle={16}
        contentContainerStyle={styles.items}
        onContentSizeChange={() => scrollToIndex(selectedIndex)}
        onScroll={({ nativeEvent }) =>
          selectIndex(clamp(Math.round(nativeEvent.contentOffset.y / WHEEL_ITEM_HEIGHT), 0, values.length - 1))
        }
      >
        {values.map((itemValue, index) => {
          const distance = Math.abs(index - selectedIndex);
          return (
            <Text
              key={itemValue}
              align="center"
              color={distance === 0 ? 'onPrimaryContainer' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={1}
              onPress={() => moveToIndex(index)}
              style={[styles.item, distance === 0 && styles.selectedItem, distance > 1 && styles.distantItem]}
            >
              {formatValue(itemValue)}
              {distance === 0 && (
                <Text variant="label" color="onPrimaryContainer" maxFontSizeMultiplier={1} style={styles.unit}>
                  {` ${unit}`}
                </Text>
              )}
            </Text>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1, height: WHEEL_ITEM_HEIGHT + 2 * WHEEL_PADDING },
  items: { paddingVertical: WHEEL_PADDING },
  // A fixed height keeps the items on the snap interval, so their text does not grow with the phone's font size.
  item: { height: WHEEL_ITEM_HEIGHT, lineHeight: WHEEL_ITEM_HEIGHT, fontSize: 22, fontVariant: ['tabular-nums'] },
  selectedItem: { fontSize: 28, fontWeight: '700' },
  distantItem: { fontSize: 17, opacity: 0.8 },
  unit: { lineHeight: WHEEL_ITEM_HEIGHT },
});
