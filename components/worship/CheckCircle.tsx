import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/Icon';
import { MOTION_DURATION_MS } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme-provider';

/** Reanimated skips it when the phone asks for reduced motion. */
const CHECK_ANIMATION = ZoomIn.duration(MOTION_DURATION_MS);

interface CheckCircleProps {
  isChecked: boolean;
  size: number;
  /** Shown while unchecked. */
  icon?: IconName;
}

/** The mark of a checkbox. The control that holds it carries the role and the state. */
export function CheckCircle({ isChecked, size, icon }: CheckCircleProps): ReactElement {
  const styles = useStyles();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.circle, shape, isChecked && styles.checkedCircle]}>
      {isChecked ? (
        <Animated.View entering={CHECK_ANIMATION}>
          <Icon name="check" size={Math.max(17, size * 0.46)} color="onPrimary" />
        </Animated.View>
      ) : (
        icon && <Icon name={icon} size={20} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderColor: colors.outline },
  checkedCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
