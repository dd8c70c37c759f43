import type { ReactElement } from 'react';

import { ARABIC_FONT_FAMILY, ARABIC_LINE_HEIGHT_RATIO } from '@/constants/typography';

import { Text, type TextProps } from './Text';

interface ArabicTextProps extends Omit<TextProps, 'variant'> {
  size?: number;
}

/** Right-aligned explicitly, because Android aligns even Arabic to the left in a left-to-right app. */
export function ArabicText({ size = 28, style, ...props }: ArabicTextProps): ReactElement {
  const fontStyle = { fontFamily: ARABIC_FONT_FAMILY, fontSize: size, lineHeight: size * ARABIC_LINE_HEIGHT_RATIO };
  return <Text align="right" maxFontSizeMultiplier={1.3} style={[fontStyle, style]} {...props} />;
}
