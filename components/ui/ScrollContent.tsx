import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACING } from '@/constants/layout';

/** The scrolling body of a screen, with the card gutter and the gap between cards. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.cardGutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.headerGutter,
  },
});
