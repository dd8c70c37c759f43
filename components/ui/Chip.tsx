import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_ROLES, type Tone } from '@/constants/colors';
import { MINIMUM_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/theme-provider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A small status label. */
export function Chip({ label, icon, tone = 'primary' }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_ROLES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="caption" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

interface ChoiceChipProps {
  label: string;
  icon?: IconName;
  /** Makes the chip one option of a choice. Without it, the chip is a suggestion button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function ChoiceChip({ label, icon, isSelected, onPress }: ChoiceChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'onSurfaceVariant';
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outlineVariant };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, styles.choice, colorStyle]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text variant="label" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: 18,
  },
  label: { flexShrink: 1, fontWeight: '600' },
  target: { minHeight: MINIMUM_TARGET_SIZE, minWidth: MINIMUM_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  choice: { paddingHorizontal: SPACING.lg, paddingVertical: 7, borderWidth: 1 },
});
