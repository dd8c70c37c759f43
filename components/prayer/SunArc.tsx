import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { DARK_COLORS, DUSK_COLORS } from '@/constants/colors';
import type { SkyPosition } from '@/services/prayer/sky-position';

export const ARC_HEIGHT = 124;
const MARGIN = 14;
const CRESCENT_PATH = 'M8 1.5A8 8 0 1 1 -1.5 -8A6.3 6.3 0 0 0 8 1.5Z';

/** The sun's path from sunrise to Maghrib, or the moon's through the night. */
export function SunArc({ position, width }: { position: SkyPosition; width: number }): ReactElement {
  const radiusX = width / 2 - MARGIN;
  const radiusY = ARC_HEIGHT - 2 * MARGIN;
  const baseY = ARC_HEIGHT - MARGIN;
  const x = width / 2 - radiusX * Math.cos(Math.PI * position.fraction);
  const y = baseY - radiusY * Math.sin(Math.PI * position.fraction);
  const arcCommand = `A${radiusX} ${radiusY} 0 0 1`;
  const color = position.isDaytime ? DUSK_COLORS.amber : DARK_COLORS.onPrimaryContainer;
  return (
    <Svg width={width} height={ARC_HEIGHT} fill="none" strokeLinecap="round">
      <Path
        d={`M${x} ${y}${arcCommand} ${width - MARGIN} ${baseY}`}
        stroke={DUSK_COLORS.onDusk}
        strokeOpacity={0.35}
        strokeWidth={1.5}
        strokeDasharray="2 6"
      />
      <Path d={`M${MARGIN} ${baseY}${arcCommand} ${x} ${y}`} stroke={color} strokeWidth={2} />
      <G transform={`translate(${x} ${y})`}>
        {!position.isDaytime && <Circle r={MARGIN - 1} fill={DUSK_COLORS.top} />}
        <Circle r={MARGIN - 1} fill={color} fillOpacity={0.25} />
        {position.isDaytime ? <Circle r={7.5} fill={color} /> : <Path d={CRESCENT_PATH} fill={color} />}
      </G>
    </Svg>
  );
}
