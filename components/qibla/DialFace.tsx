import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { DUSK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { useTranslation } from '@/hooks/preferences-provider';
import { useTheme } from '@/hooks/theme-provider';
import { createStarPath } from '@/utils/star-path';

/** The dial is drawn around the origin, with north up. */
export const DIAL_VIEW_BOX = '-170 -170 340 340';
export const DIAL_RADIUS = 144;

const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;
const TICK_DEGREES = range(0, 360, 5);

export function DialFace({ isAligned }: { isAligned: boolean }): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
      <Circle
        r={DIAL_RADIUS}
        fill={isAligned ? colors.successContainer : colors.surfaceContainerLow}
        stroke={isAligned ? colors.success : colors.outlineVariant}
        strokeWidth={isAligned ? 4 : 1}
      />
      {TICK_DEGREES.map((degrees) => (
        <Line
          key={degrees}
          y1={-DIAL_RADIUS + 9}
          y2={-DIAL_RADIUS + (degrees % 30 === 0 ? 23 : 16)}
          stroke={degrees % 30 === 0 ? colors.onSurfaceVariant : colors.outline}
          strokeWidth={degrees % 30 === 0 ? 2 : 1}
          strokeLinecap="round"
          transform={`rotate(${degrees})`}
        />
      ))}
      {CARDINAL_POINTS.map((point, pointIndex) => (
        <G key={point} transform={`rotate(${pointIndex * 90})`}>
          <SvgText
            y={-DIAL_RADIUS + 46}
            textAnchor="middle"
            fontFamily="Roboto, sans-serif"
            fontSize={17}
            fontWeight="600"
            fill={point === 'north' ? colors.error : colors.onSurfaceVariant}
          >
            {t(`qibla.cardinalPoints.${point}`)}
          </SvgText>
        </G>
      ))}
      <Path d={createStarPath(0, 0, 70) + createStarPath(0, 0, 46)} fill="none" stroke={colors.outlineVariant} />
    </Svg>
  );
}

/** The needle and the Kaaba, both at `bearing`. */
export function DialNeedle({ bearing, isAligned }: { bearing: number; isAligned: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
      <G transform={`rotate(${bearing})`}>
        <Path d="M0 -92L17 14L0 3L-17 14Z" fill={isAligned ? colors.success : colors.primary} />
        <G transform={`translate(0 ${-DIAL_RADIUS + 6})`}>
          <Circle r={21} fill={DUSK_COLORS.amber} stroke={colors.surface} strokeWidth={2} />
          <Rect x={-10} y={-11} width={20} height={22} rx={2} fill={LIGHT_COLORS.onSurface} />
          <Path d="M-10 -4.5H10" stroke={DUSK_COLORS.amber} strokeWidth={3} />
        </G>
      </G>
    </Svg>
  );
}
