import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern, Rect, type RectProps, Stop } from 'react-native-svg';

import { DARK_COLORS, DUSK_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { ThemeProvider } from '@/hooks/theme-provider';
import { createStarPath } from '@/utils/star-path';

const TILE_SIZE = 64;
const TILE_PATH =
  createStarPath(TILE_SIZE / 2, TILE_SIZE / 2, TILE_SIZE / 2) + createStarPath(TILE_SIZE / 2, TILE_SIZE / 2, 13);

/** The first stop is transparent, so the pattern beneath it fades out as the gradient becomes opaque. */
const VARIANTS = {
  card: { endX: 0.42, endY: 1.2, colors: [DUSK_COLORS.top, DUSK_COLORS.middle, DUSK_COLORS.bottom] },
  screen: { endX: 0, endY: 1, colors: [DUSK_COLORS.top, '#161430', DARK_COLORS.surface] },
};
const STOP_OFFSETS = [0, 0.62, 1];

interface DuskSurfaceProps {
  /** `card` is a rounded hero card; `screen` fills its parent and fades into the night. */
  variant?: keyof typeof VARIANTS;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dusk gradient with its star pattern. Children use the dark theme in both modes. */
export function DuskSurface({ variant = 'card', style, children }: DuskSurfaceProps): ReactElement {
  const id = useId().replace(/\W/g, '');
  const { endX, endY, colors } = VARIANTS[variant];
  // On Android, a Rect keeps the pixel size that its percentages had at the first draw, even after a resize.
  const [size, setSize] = useState<Pick<RectProps, 'width' | 'height'>>({ width: '100%', height: '100%' });
  return (
    <View style={[styles.surface, styles[variant], style]}>
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: Math.ceil(layout.width), height: Math.ceil(layout.height) })
        }
      >
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern id={`${id}stars`} width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
              <Path d={TILE_PATH} fill="none" stroke={DUSK_COLORS.onDusk} strokeOpacity={0.09} />
            </Pattern>
            <LinearGradient id={`${id}dusk`} x1={0} y1={0} x2={endX} y2={endY}>
              {colors.map((color, index) => (
                <Stop key={color} offset={STOP_OFFSETS[index]} stopColor={color} stopOpacity={index === 0 ? 0 : 1} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect {...size} fill={`url(#${id}stars)`} />
          <Rect {...size} fill={`url(#${id}dusk)`} />
        </Svg>
      </View>
      <ThemeProvider isAlwaysDark>{children}</ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { backgroundColor: DUSK_COLORS.top, overflow: 'hidden' },
  card: { borderRadius: RADII.pill },
  screen: { flex: 1 },
});
