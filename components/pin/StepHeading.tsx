import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsFontLarge } from '@/components/ui/font-scale';
import type { IconName } from '@/components/ui/Icon';
import { StarEmblem } from '@/components/ui/StarEmblem';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';

export interface StepHeadingProps {
  icon: IconName;
  title: string;
  description: string;
}

/** The centred heading of one step in a PIN or protection flow. */
export function StepHeading({ icon, title, description }: StepHeadingProps): ReactElement {
  const isFontLarge = useIsFontLarge();
  return (
    <View style={styles.heading}>
      {!isFontLarge && <StarEmblem icon={icon} size={64} />}
      <Text variant="pageTitle" role="heading" align="center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.sm } });
