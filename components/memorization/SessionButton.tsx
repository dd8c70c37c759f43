import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useObservableValue } from '@/hooks/observable-value';
import { createStylesHook } from '@/hooks/theme-provider';
import type { Observable } from '@/utils/observable';

const MAIN_SIZE = 64;
const SIDE_SIZE = 48;

interface SessionButtonProps {
  icon: IconName;
  label: string;
  isMain?: boolean;
  /** The input level, drawn as a halo. */
  level?: Observable<number>;
  disabled?: boolean;
  onPress: () => void;
}

function LevelHalo({ level }: { level: Observable<number> }): ReactElement {
  const scale = 1.15 + 0.25 * useObservableValue(level);
  return <View style={[useStyles().halo, { transform: [{ scale }] }]} />;
}

/** A round button with its label underneath, so that a child need not guess the icon. */
export function SessionButton({ icon, label, isMain, level, disabled, onPress }: SessionButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.button}>
      <View style={styles.iconArea}>
        {level && <LevelHalo level={level} />}
        <View style={[styles.circle, isMain && styles.mainCircle]}>
          <Icon name={icon} size={isMain ? 28 : 20} color={isMain ? 'onPrimary' : 'onPrimaryContainer'} />
        </View>
      </View>
      <Text variant={isMain ? 'label' : 'secondary'} align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', gap: SPACING.sm },
  iconArea: { width: MAIN_SIZE, height: MAIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: MAIN_SIZE,
    height: MAIN_SIZE,
    borderRadius: MAIN_SIZE / 2,
    backgroundColor: colors.primaryContainer,
  },
  circle: {
    width: SIDE_SIZE,
    height: SIDE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MAIN_SIZE / 2,
    backgroundColor: colors.primaryContainer,
  },
  mainCircle: {
    width: MAIN_SIZE,
    height: MAIN_SIZE,
    backgroundColor: colors.primary,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.28)',
  },
}));
