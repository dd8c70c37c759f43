import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';

/** An address has no spaces to wrap at, so it scales less than other text. */
const MAXIMUM_FONT_SCALE = 1.3;

export function EmailAddress({ email, style }: { email: string } & Pick<TextProps, 'style'>): ReactElement {
  return (
    <Text variant="cardTitle" align="center" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE} style={style}>
      {email}
    </Text>
  );
}
