import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { MINIMUM_TARGET_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/theme-provider';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  plain: { background: null, foreground: 'onSurfaceVariant' },
  neutral: { background: 'surfaceContainerHighest', foreground: 'onSurfaceVariant' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  filled: { background: 'primary', foreground: 'onPrimary' },
} satisfies Record<string, { background: ColorRole | null; foreground: ColorRole }>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What TalkBack reads. */
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorRole;
  /** The diameter of the visible circle. The touch target is never smaller than 48. */
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = 40,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const circleStyle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Touchable aria-label={label} style={[styles.centered, styles.target, style]} {...props}>
      <View style={[styles.centered, circleStyle, background && { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={Math.max(20, size * 0.42)} color={color ?? foreground} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: { minWidth: MINIMUM_TARGET_SIZE, minHeight: MINIMUM_TARGET_SIZE },
});
