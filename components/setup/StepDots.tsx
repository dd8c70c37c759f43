import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';

export function StepDots({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t('setup.stepNumber', { stepNumber: stepIndex + 1, stepCount });
  return (
    <View accessible role="img" aria-label={label} aria-live="polite" style={styles.dots}>
      {range(stepCount).map((index) => (
        <View
          key={index}
          style={[styles.dot, index <= stepIndex && styles.reached, index === stepIndex && styles.current]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.outlineVariant },
  reached: { backgroundColor: colors.primary },
  current: { width: 24 },
}));
