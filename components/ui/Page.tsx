import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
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
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.page}>
      <View style={[styles.header, { marginTop: insets.top }]}>
        <View style={styles.side}>
          <IconButton icon="arrow-left" color="onSurface" label={t('common.back')} onPress={onBack} />
        </View>
        <Text variant="pageTitle" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <View style={[styles.side, styles.actions]}>{actions}</View>
      </View>
      <View style={[styles.body, { marginBottom: insets.bottom }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.surface },
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MINIMUM_TARGET_SIZE, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  body: { flex: 1 },
}));
