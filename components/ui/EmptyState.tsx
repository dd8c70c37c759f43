import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Button } from './Button';
import { useIsFontLarge } from './font-scale';
import type { IconName } from './Icon';
import { StarEmblem } from './StarEmblem';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, description, action }: EmptyStateProps): ReactElement {
  const isFontLarge = useIsFontLarge();
  return (
    <View style={styles.container}>
      {!isFontLarge && <StarEmblem icon={icon} size={80} />}
      <Text variant="pageTitle" align="center" role="heading" style={styles.spaced}>
        {title}
      </Text>
      {description ? (
        <Text color="onSurfaceVariant" align="center">
          {description}
        </Text>
      ) : null}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.spaced} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.headerGutter,
    paddingVertical: 32,
  },
  spaced: { marginTop: SPACING.sm },
});
