import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme-provider';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Omit<RowProps, 'onPress' | 'trailing' | 'value'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. It is drawn here because React Native's `Switch` has the Material 2 shape. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? 22 : 3, { duration: MOTION_DURATION_MS }) },
      { scale: withTiming(isOn ? 1.1 : 0.75, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    borderRadius: 15,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceContainerHighest,
  },
  activeTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.outline },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
