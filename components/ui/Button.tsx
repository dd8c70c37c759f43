import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { MINIMUM_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/theme-provider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  danger: { background: 'error', foreground: 'onError' },
  outlined: { background: null, foreground: 'primary' },
  text: { background: null, foreground: 'primary' },
} satisfies Record<string, { background: ColorRole | null; foreground: ColorRole }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  isBusy,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        variant === 'outlined' && { borderWidth: 1, borderColor: colors.outline },
        variant === 'text' && styles.textButton,
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden size={18} color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="label" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MINIMUM_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.headerGutter,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  textButton: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, fontSize: 15 },
});
