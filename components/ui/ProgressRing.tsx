import { range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorRole } from '@/constants/colors';
import { useTheme } from '@/hooks/theme-provider';

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  value: number;
  total: number;
  color?: ColorRole;
  /** Centred inside the ring. */
  children?: ReactNode;
}

/** Draws one segment per unit of `total`, or a continuous arc when the segments would not fit. */
export function ProgressRing({
  size,
  strokeWidth,
  value,
  total,
  color = 'primary',
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const unitLength = circumference / Math.max(total, 1);
  const gapLength = strokeWidth * 1.9;

  const renderArc = (start: number, length: number, isFilled: boolean): ReactElement => (
    <Circle
      key={`${start}-${isFilled}`}
      cx={center}
      cy={center}
      r={radius}
      stroke={colors[isFilled ? color : 'surfaceContainerHighest']}
      strokeDasharray={[length, circumference]}
      transform={`rotate(${(360 * start) / circumference - 90} ${center} ${center})`}
    />
  );
  const arcs =
    total > 1 && unitLength > gapLength
      ? range(total).map((index) =>
          renderArc(index * unitLength + gapLength / 2, unitLength - gapLength, index < value),
        )
      : [renderArc(0, circumference, false), value > 0 && renderArc(0, value * unitLength, true)];

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} fill="none" strokeWidth={strokeWidth} strokeLinecap="round">
          {arcs}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } });
