import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from './Icon';
import { TONE_ROLES, type Tone } from '@/constants/colors';
import { useTheme } from '@/hooks/theme-provider';
import { createStarPath } from '@/utils/star-path';

const STAR_PATH = createStarPath(20, 20, 20);

interface StarEmblemProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative icon inside the eight-point star. */
export function StarEmblem({ icon, size = 72, tone = 'primary' }: StarEmblemProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_ROLES[tone];
  return (
    <View aria-hidden style={[styles.emblem, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 40 40" style={StyleSheet.absoluteFill}>
        <Path d={STAR_PATH} fill={colors[background]} />
      </Svg>
      <Icon name={icon} size={size * 0.38} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ emblem: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' } });
