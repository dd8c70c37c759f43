import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { useTheme } from '@/hooks/theme-provider';

interface ProgressBarProps {
  /** From 0 to 1; larger values fill the bar. */
  fraction: number;
  color?: ColorRole;
  /** A literal colour for the unfilled part, on surfaces that do not follow the theme. */
  trackTint?: string;
  /** What TalkBack reads. Without it, the bar is decoration beside text that gives the same figure. */
  label?: string;
}

export function ProgressBar({ fraction, color = 'primary', trackTint, label }: ProgressBarProps): ReactElement {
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
      style={[styles.track, { backgroundColor: trackTint ?? colors.surfaceContainerHighest }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3 },
  fill: { height: 6, borderRadius: 3 },
});
