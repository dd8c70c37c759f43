import type { ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
  useWindowDimensions,
} from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { TYPE_SCALE, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/theme-provider';

export interface TextProps extends Omit<NativeTextProps, 'allowFontScaling'> {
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

/**
 * Applies `scale` to the font size and the line height alike. Android limits only the font size by
 * `maxFontSizeMultiplier`, and from version 14 scales a large line height less than its font, which clips Arabic marks.
 */
function scaleTextStyle(style: StyleProp<TextStyle>, scale: number): StyleProp<TextStyle> {
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}

export function Text({
  variant = 'body',
  color,
  align,
  style,
  maxFontSizeMultiplier = MAXIMUM_SCALES[variant],
  'aria-live': ariaLive,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const textColor = colors[color ?? DEFAULT_COLORS[variant] ?? 'onSurface'];
  const textStyle = [TYPE_SCALE[variant], { color: textColor, textAlign: align }, style];
  return (
    <NativeText
      // Unlike View, React Native's Text ignores aria-live.
      accessibilityLiveRegion={ariaLive === 'off' ? 'none' : ariaLive}
      allowFontScaling={!maxFontSizeMultiplier}
      style={scaleTextStyle(textStyle, maxFontSizeMultiplier ? Math.min(fontScale, maxFontSizeMultiplier) : 1)}
      {...props}
    />
  );
}
