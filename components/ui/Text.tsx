import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { TYPE_SCALE, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/theme-provider';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorRole>> = {
  secondary: 'onSurfaceVariant',
  caption: 'onSurfaceVariant',
  sectionLabel: 'primary',
};

/** Text that is already large grows less with the phone's font size, so that it still fits a small screen. */
const MAXIMUM_SCALES: Partial<Record<TextVariant, number>> = { display: 1.1, numeral: 1.2, title: 1.3, pageTitle: 1.5 };

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const textColor = colors[color ?? DEFAULT_COLORS[variant] ?? 'onSurface'];
  return (
    <NativeText
      maxFontSizeMultiplier={MAXIMUM_SCALES[variant]}
      style={[TYPE_SCALE[variant], { color: textColor, textAlign: align }, style]}
      {...props}
    />
  );
}
