import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsFontLarge } from '@/components/ui/font-scale';
import { IconButton } from '@/components/ui/IconButton';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';

interface PeriodNavigatorProps {
  title: string;
  details: string[];
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
}

/** The heading of a day or a month, between the buttons that step through them. */
export function PeriodNavigator({
  title,
  details,
  previousLabel,
  nextLabel,
  onStep,
}: PeriodNavigatorProps): ReactElement {
  const isFontLarge = useIsFontLarge();
  return (
    <View style={styles.navigator}>
      <IconButton icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <LiveRegion style={styles.texts}>
        <Text variant="cardTitle" role="heading" align="center" maxFontSizeMultiplier={1.6}>
          {title}
        </Text>
        <Text variant="secondary" align="center">
          {details.join(isFontLarge ? '\n' : ' · ')}
        </Text>
      </LiveRegion>
      <IconButton icon="chevron-right" label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
