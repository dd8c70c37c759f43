import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/theme-provider';
import { createStarPath } from '@/utils/star-path';

import { Text } from './Text';

const STAR_PATH = createStarPath(20, 20, 20);

/** The number of a verse, surah or hadith inside an eight-point star. */
export function StarBadge({ number, size = 40 }: { number: number; size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 40 40" style={StyleSheet.absoluteFill}>
        <Path d={STAR_PATH} fill={colors.primaryContainer} />
      </Svg>
      <Text variant="caption" color="onPrimaryContainer" maxFontSizeMultiplier={1.15} style={styles.number}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  number: { fontWeight: '700' },
});
