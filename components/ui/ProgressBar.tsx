import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { createStylesHook, useTheme } from '@/hooks/theme-provider';

interface ProgressBarProps {
  /** From 0 to 1; larger values fill the bar. */
  fraction: number;
  color?: ColorRole;
  /** What TalkBack reads. Without it, the bar is decoration beside text that gives the same figure. */
  label?: string;
}

export function ProgressBar({ fraction, color = 'primary', label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.surfaceContainerHighest },
  fill: { height: 6, borderRadius: 3 },
}));
