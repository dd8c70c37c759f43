import { Fragment, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { ARABIC_FONT_FAMILY } from '@/constants/typography';

const SALAWAT_LIGATURE = 'ﷺ';

/** Draws the salawat ligature in the bundled Arabic font, because a system font may lack it. */
export function TranslationText({ children, ...props }: TextProps & { children: string }): ReactElement {
  return (
    <Text {...props}>
      {children.split(SALAWAT_LIGATURE).map((part, partIndex) => (
        <Fragment key={partIndex}>
          {partIndex > 0 && <NativeText style={styles.ligature}>{SALAWAT_LIGATURE}</NativeText>}
          {part}
        </Fragment>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({ ligature: { fontFamily: ARABIC_FONT_FAMILY } });
