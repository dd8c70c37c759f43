import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { type QiblaReadings, READING_INTERVAL_MS, useQiblaField } from '@/hooks/qibla-store';
import { useTheme } from '@/hooks/theme-provider';
import { getShortestRotation } from '@/utils/angle';

import { DIAL_RADIUS, DIAL_VIEW_BOX, DialFace, DialNeedle } from './DialFace';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const TIMING = { duration: 2 * READING_INTERVAL_MS, easing: Easing.linear };

interface QiblaDialProps {
  bearing: number;
  readings: QiblaReadings;
  size: number;
}

/** Follows the readings on the UI thread. React renders it again only when the alignment changes. */
export function QiblaDial({ bearing, readings, size }: QiblaDialProps): ReactElement {
  const { colors } = useTheme();
  const isAligned = useQiblaField(readings, 'isAligned') ?? false;
  const heading = useSharedValue(0);

  useEffect(() => {
    // The target is unwrapped here as well, because the readings start afresh whenever the sensors restart.
    let targetHeading = 0;
    return readings.subscribe((reading) => {
      if (!reading) return;
      targetHeading += getShortestRotation(targetHeading, reading.heading);
      heading.set(withTiming(targetHeading, TIMING));
    });
  }, [readings, heading]);

  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-heading.get()}deg` }] }));
  const turnArcProps = useAnimatedProps(() => {
    const radians = ((bearing - heading.get()) * Math.PI) / 180;
    const x = DIAL_RADIUS * Math.sin(radians);
    const y = -DIAL_RADIUS * Math.cos(radians);
    return {
      d: `M0 ${-DIAL_RADIUS}A${DIAL_RADIUS} ${DIAL_RADIUS} 0 0 ${x > 0 ? 1 : 0} ${x.toFixed(1)} ${y.toFixed(1)}`,
    };
  });

  return (
    <View aria-hidden style={[styles.dial, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <DialFace isAligned={isAligned} />
      </Animated.View>
      <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
        <AnimatedPath
          animatedProps={turnArcProps}
          fill="none"
          stroke={isAligned ? colors.success : colors.primary}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path d="M-8 -170H8L0 -158Z" fill={isAligned ? colors.success : colors.onSurface} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <DialNeedle bearing={bearing} isAligned={isAligned} />
      </Animated.View>
    </View>
  );
}

// The corners of the rotating layers would otherwise extend the scrollable area.
const styles = StyleSheet.create({ dial: { alignSelf: 'center', overflow: 'hidden' } });
