import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorRole } from '@/constants/colors';
import { useTheme } from '@/hooks/theme-provider';
import { createStarPath } from '@/utils/star-path';

const STAR_PATH = createStarPath(20, 20, 20);

interface StarFrameProps extends ViewProps {
  size: number;
  color: ColorRole;
}

/** Centres `children` on a filled eight-point star. */
export function StarFrame({ size, color, style, children, ...props }: StarFrameProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { width: size, height: size }, style]} {...props}>
      <Svg width={size} height={size} viewBox="0 0 40 40" style={StyleSheet.absoluteFill}>
        <Path d={STAR_PATH} fill={colors[color]} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
