import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TONE_ROLES, type Tone } from '@/constants/colors';

import { Icon, type IconName } from './Icon';
import { StarFrame } from './StarFrame';

interface StarEmblemProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative icon inside the eight-point star. */
export function StarEmblem({ icon, size = 72, tone = 'primary' }: StarEmblemProps): ReactElement {
  const { background, foreground } = TONE_ROLES[tone];
  return (
    <StarFrame aria-hidden size={size} color={background} style={styles.emblem}>
      <Icon name={icon} size={size * 0.38} color={foreground} />
    </StarFrame>
  );
}

const styles = StyleSheet.create({ emblem: { alignSelf: 'center' } });
