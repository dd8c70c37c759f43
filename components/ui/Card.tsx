import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { createStylesHook, useTheme } from '@/hooks/theme-provider';

import { Touchable } from './Touchable';

interface CardProps {
  /** Outlines the card and draws a stripe of this colour along its start edge. */
  stripeColor?: ColorRole;
  onPress?: () => void;
  /** What TalkBack reads for a pressable card, in place of its text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ stripeColor, onPress, label, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} aria-label={label} style={[styles.card, stripeColor && styles.outlined, style]}>
      {stripeColor && <View style={[styles.stripe, { backgroundColor: colors[stripeColor] }]} />}
      {children}
    </Container>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { backgroundColor: colors.surfaceContainerLow, borderRadius: RADII.group, padding: SPACING.lg },
  outlined: { borderRadius: RADII.card, borderWidth: 1, borderColor: colors.outlineVariant, paddingStart: 28 },
  stripe: { position: 'absolute', start: 11, top: 14, bottom: 14, width: 5, borderRadius: 3 },
}));
