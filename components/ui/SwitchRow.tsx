import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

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
  const transitionDuration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const transform = isOn ? [{ translateX: 22 }, { scale: 1.1 }] : [{ translateX: 3 }, { scale: 0.75 }];
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View
            style={[
              styles.thumb,
              isOn && styles.activeThumb,
              { transform, transitionProperty: 'transform', transitionDuration },
            ]}
          />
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
