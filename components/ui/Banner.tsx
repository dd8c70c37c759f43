import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_ROLES, type Tone } from '@/constants/colors';
import { MINIMUM_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/theme-provider';

import { useIsFontLarge } from './font-scale';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  description?: string;
  /** Makes the whole banner a button, with `label` under its text. */
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

export function Banner({ tone, icon, title, description, action, trailing }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_ROLES[tone];
  const isFontLarge = useIsFontLarge();
  const Container = action ? Touchable : View;
  return (
    <Container onPress={action?.onPress} style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.texts}>
        <Text variant="row" color={foreground}>
          {title}
        </Text>
        {description ? (
          <Text variant="secondary" color={foreground}>
            {description}
          </Text>
        ) : null}
        {action && (
          <Text variant="label" color={foreground} style={styles.action}>
            {action.label}
          </Text>
        )}
      </View>
      {trailing ?? (action && !isFontLarge && <Icon name="chevron-right" size={20} color={foreground} />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MINIMUM_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.group,
  },
  texts: { flex: 1 },
  action: { marginTop: SPACING.xs, textDecorationLine: 'underline' },
});
