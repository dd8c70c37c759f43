import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsFontLarge } from '@/components/ui/font-scale';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';

interface GuardScreenLayoutProps {
  /** The small uppercase line above the title. */
  label: string;
  title: string;
  /** The buttons or hint at the bottom. */
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of the reminder, prayer pause and block screens. Back does not leave them, so the footer never scrolls away. */
export function GuardScreenLayout({ label, title, footer, children }: GuardScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFontLarge = useIsFontLarge();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[styles.header, isFontLarge && styles.compactHeader]}>
          <Text variant="sectionLabel" align="center" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
          <Text variant="pageTitle" role="heading" align="center" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </View>
        <View style={styles.body}>{children}</View>
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.headerGutter },
  header: { gap: SPACING.sm, marginTop: 36 },
  compactHeader: { gap: 0, marginTop: SPACING.md },
  body: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.headerGutter,
    marginTop: SPACING.md,
    marginBottom: SPACING.cardGutter,
  },
});
