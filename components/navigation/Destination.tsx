import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';

/** A top-level screen: a large title, with the buttons that open Assistant and Settings. */
export function Destination({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Text variant="title" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <IconButton
          variant="neutral"
          icon="message-circle"
          label={t('common.destinations.assistant')}
          onPress={() => router.navigate('/assistant')}
        />
        <IconButton
          variant="neutral"
          icon="settings"
          label={t('common.destinations.settings')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    paddingStart: SPACING.headerGutter,
    paddingEnd: SPACING.lg,
  },
  title: { flex: 1 },
}));
