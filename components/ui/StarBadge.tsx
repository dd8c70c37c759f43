import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StarFrame } from './StarFrame';
import { Text } from './Text';

/** The number of a verse, surah or hadith inside an eight-point star. */
export function StarBadge({ number, size = 40 }: { number: number; size?: number }): ReactElement {
  return (
    <StarFrame size={size} color="primaryContainer">
      <Text variant="caption" color="onPrimaryContainer" maxFontSizeMultiplier={1.15} style={styles.number}>
        {number}
      </Text>
    </StarFrame>
  );
}

const styles = StyleSheet.create({ number: { fontWeight: '700' } });
