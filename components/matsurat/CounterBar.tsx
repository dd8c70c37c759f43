import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';

interface CounterBarProps {
  tapCount: number;
  repeatCount: number;
  onCount: () => void;
  /** Undefined at the first item. */
  onPrevious?: () => void;
  /** Undefined at the last item. */
  onNext?: () => void;
}

export function CounterBar({ tapCount, repeatCount, onCount, onPrevious, onNext }: CounterBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        variant="neutral"
        size={48}
        label={t('matsurat.previous')}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <Touchable aria-label={t('matsurat.counter', { tapCount, repeatCount })} onPress={onCount} style={styles.counter}>
        <Text variant="title" color="onPrimary" style={styles.count}>
          {tapCount} / {repeatCount}
        </Text>
        <Text variant="caption" color="onPrimary" align="center" maxFontSizeMultiplier={1.4}>
          {t(tapCount < repeatCount ? 'matsurat.tapHint' : 'common.done')}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        variant="neutral"
        size={48}
        label={t('matsurat.next')}
        disabled={!onNext}
        onPress={onNext}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  counter: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  count: { fontVariant: ['tabular-nums'] },
}));
