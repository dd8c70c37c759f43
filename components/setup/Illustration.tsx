import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { DuskSurface } from '@/components/ui/DuskSurface';
import { DUSK_COLORS } from '@/constants/colors';
import type { SetupStep } from '@/types/setup';
import { createStarPath } from '@/utils/star-path';

import { MOTIFS } from './Motifs';

const GLOW_COLOR = '#FFB38A';
const FAR_SKYLINE_COLOR = '#4A3489';
const MOON_PATH = 'M-112-68a13 13 0 1 0 11 17 10.5 10.5 0 0 1-11-17Z';

/** The light on the water below the skyline, from the shore outwards. */
const RIPPLE_PATHS = [
  'M-52 99H-30M-22 99H46',
  'M-36 109H18M26 109H38M-128 107H-110M96 111H122',
  'M-28 119H-18M-10 119H28',
  'M-18 129H12M-92 127H-76M66 131H80',
  'M-6 139H8',
];

/** x, y and radius. Those outside the view box appear when the card is taller or wider than it. */
const SKY_STARS = [
  [-118, -104, 3.5],
  [-96, -18, 2],
  [-122, 12, 1.6],
  [-72, -70, 2.5],
  [84, -64, 3.5],
  [132, -40, 2],
  [104, -8, 2.5],
  [-176, -30, 3],
  [184, -58, 2.5],
  [-62, -100, 2],
  [-30, -132, 3.5],
  [48, -108, 2],
  [118, -136, 3],
] as const;
const SKY_PATH = SKY_STARS.map(([x, y, radius]) => createStarPath(x, y, radius)).join('');

/** Returns the path of a domed hall whose dome begins at `baseY`. */
function createDomePath(centerX: number, baseY: number, radius: number): string {
  const height = radius * 1.45;
  return (
    `M${centerX - radius} 260V${baseY}c${-radius * 0.3} ${-height * 0.6} ${radius * 0.7} ${-height * 0.7} ${radius} ${-height}` +
    `c${radius * 0.3} ${height * 0.3} ${radius * 1.3} ${height * 0.4} ${radius} ${height}V260Z`
  );
}

function createMinaretPath(centerX: number, tipY: number): string {
  return `M${centerX - 4} 260V${tipY + 30}h-2.5v-4h3.5v-13l3-13 3 13v13h3.5v4h-2.5V260Z`;
}

const FAR_SKYLINE_PATH = [
  'M-400 260V66H-60q60 14 120 0H400V260Z',
  createDomePath(-84, 62, 12),
  createDomePath(-196, 58, 16),
  createDomePath(128, 56, 17),
  createDomePath(212, 62, 12),
  createMinaretPath(98, 18),
  createMinaretPath(-168, 14),
].join('');

const NEAR_SKYLINE_PATH = [
  'M-400 260V74H-70q70 16 140 2H400V260Z',
  createDomePath(-122, 60, 19),
  createDomePath(-150, 70, 9),
  createDomePath(-94, 70, 9),
  createDomePath(156, 70, 13),
  createMinaretPath(-76, 22),
  createMinaretPath(180, 22),
].join('');

/** A dusk sky over a skyline, with the motif of `step` drawn around the origin. */
export function Illustration({ step }: { step: SetupStep }): ReactElement {
  const Motif = MOTIFS[step];
  return (
    <DuskSurface style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="-140 -78 280 170">
          <Defs>
            <RadialGradient id="glow">
              <Stop offset={0} stopColor={GLOW_COLOR} stopOpacity={0.5} />
              <Stop offset={0.45} stopColor={GLOW_COLOR} stopOpacity={0.16} />
              <Stop offset={1} stopColor={GLOW_COLOR} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cy={10} r={130} fill="url(#glow)" />
          <Path d={SKY_PATH} fill={DUSK_COLORS.onDusk} opacity={0.75} />
          <Path d={MOON_PATH} fill={DUSK_COLORS.onDusk} opacity={0.9} />
          <G strokeLinecap="round" strokeLinejoin="round">
            <Motif />
          </G>
          <Path d={FAR_SKYLINE_PATH} fill={FAR_SKYLINE_COLOR} />
          <Path d={NEAR_SKYLINE_PATH} fill={DUSK_COLORS.top} />
          {RIPPLE_PATHS.map((path, index) => (
            <Path
              key={path}
              d={path}
              stroke={DUSK_COLORS.amber}
              strokeOpacity={0.6 - index * 0.11}
              strokeWidth={2}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
    </DuskSurface>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, minHeight: 112, maxHeight: 380 } });
