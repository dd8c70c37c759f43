import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MINIMUM_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface PageProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** A page that a link opened has no history, so it returns to Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A full-screen page with a back button, clear of the system bars and of the keyboard. */
export function Page({ title, actions, onBack = goBack, children }: PageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const [actionsWidth, setActionsWidth] = useState(MINIMUM_TARGET_SIZE);
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.page}>
      <View style={[styles.header, { marginTop: insets.top }]}>
        <View style={[styles.side, styles.back, { width: actionsWidth }]}>
          <IconButton icon="arrow-left" color="onSurface" label={t('common.back')} onPress={onBack} />
        </View>
        <Text variant="pageTitle" role="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <View style={styles.side} onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}>
          {actions}
        </View>
      </View>
      <View style={[styles.body, { marginBottom: insets.bottom }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.surface },
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  side: { minWidth: MINIMUM_TARGET_SIZE, flexDirection: 'row' },
  // As wide as the actions, which centres the title, but it gives that width up before a long title wraps.
  back: { flexShrink: 10_000 },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs },
  body: { flex: 1 },
}));
