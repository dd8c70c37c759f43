import { range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { DARK_COLORS, DUSK_COLORS } from '@/constants/colors';
import type { SetupStep } from '@/types/setup';
import { createStarPath } from '@/utils/star-path';

const { amber: AMBER, top: NIGHT, onDusk: WHITE } = DUSK_COLORS;

const HOURGLASS_PATH = 'M-8-11H8M-8 11H8M-6-11c0 9 12 13 12 22M6-11C6-2-6 2-6 11';
const SHIELD_PATH = 'M0-12 10-8V0C10 6 5 10 0 12.5-5 10-10 6-10 0V-8Z';
const CRESCENT_PATH = 'M2-11A11 11 0 1 0 11 3 8.5 8.5 0 0 1 2-11Z';
const ARCH_PATH = 'M-34 90V-6C-34-34-10-38 0-56 10-38 34-34 34-6V90Z';

interface PositionProps {
  x: number;
  y: number;
  scale: number;
}

/** An amber star with an outline around it. `children` are drawn on it in the colour of the night. */
function Medallion({ x, y, scale, children }: PositionProps & { children: ReactNode }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d={createStarPath(0, 0, 34)} fill="none" stroke={AMBER} strokeOpacity={0.55} strokeWidth={1 / scale} />
      <Path d={createStarPath(0, 0, 27)} fill={AMBER} />
      <G fill="none" stroke={NIGHT} strokeWidth={2.2}>
        {children}
      </G>
    </G>
  );
}

function Lantern({ x, y, scale }: PositionProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle r={46} fill="url(#glow)" />
      <Path d="M0-400V-40" stroke={AMBER} strokeOpacity={0.7} strokeWidth={1 / scale} />
      <Circle cy={-37} r={3} fill="none" stroke={AMBER} strokeWidth={1.5} />
      <Path d="M-13-20C-12-29-3-29 0-34 3-29 12-29 13-20ZM-11 24H11L6 30H2L0 36-2 30H-6Z" fill={NIGHT} stroke={AMBER} />
      <Path d="M-14-17H14L20 6 12 21H-12L-20 6Z" fill={AMBER} />
      <Path d={createStarPath(0, 2, 10)} fill={NIGHT} />
      <Circle cy={2} r={3.2} fill={AMBER} />
    </G>
  );
}

function PauseMotif(): ReactElement {
  return (
    <>
      <Path d={createStarPath(0, -4, 72)} fill="none" stroke={AMBER} strokeOpacity={0.25} />
      <Medallion x={0} y={-4} scale={1.7}>
        <Path d="M-5-8V8M5-8V8" strokeWidth={5} />
      </Medallion>
    </>
  );
}

function GoalsMotif(): ReactElement {
  return (
    <>
      <Path d="M-128 80A128 112 0 0 1 128 80" fill="none" stroke={WHITE} strokeOpacity={0.5} strokeDasharray="2 6" />
      <Medallion x={-84} y={-8} scale={0.9}>
        <Path d={HOURGLASS_PATH} />
      </Medallion>
      <Medallion x={0} y={-28} scale={1.2}>
        <Path d={SHIELD_PATH} />
      </Medallion>
      <Medallion x={84} y={-8} scale={0.9}>
        <Path d={CRESCENT_PATH} />
      </Medallion>
    </>
  );
}

function LanternsMotif(): ReactElement {
  return (
    <>
      <Lantern x={-58} y={-16} scale={1.05} />
      <Lantern x={0} y={24} scale={0.72} />
      <Lantern x={58} y={-8} scale={1.2} />
    </>
  );
}

function DoorwayMotif(): ReactElement {
  return (
    <>
      <Path d={ARCH_PATH} transform="scale(1.5 1.26)" fill="none" stroke={AMBER} strokeOpacity={0.25} />
      <Path d={ARCH_PATH} transform="scale(1.24 1.13)" fill="none" stroke={AMBER} strokeOpacity={0.55} />
      <Path d={ARCH_PATH} fill={AMBER} />
      <Path d={createStarPath(0, 2, 16)} fill={NIGHT} />
      <Path d="M-4 8H4L8 40H-8Z" fill={NIGHT} />
    </>
  );
}

function DialMotif(): ReactElement {
  const rings = [
    { radius: 64, fraction: 0.72, color: DARK_COLORS.social },
    { radius: 53, fraction: 0.56, color: DARK_COLORS.messaging },
    { radius: 42, fraction: 0.38, color: DARK_COLORS.games },
  ];
  return (
    <>
      {rings.map(({ radius, fraction, color }) => (
        <G key={radius} transform="rotate(-90)" fill="none" strokeWidth={6}>
          <Circle r={radius} stroke={WHITE} strokeOpacity={0.14} />
          <Circle r={radius} stroke={color} strokeDasharray={[2 * Math.PI * radius * fraction, 2 * Math.PI * radius]} />
        </G>
      ))}
      <Medallion x={0} y={0} scale={0.98}>
        <Path d={HOURGLASS_PATH} />
      </Medallion>
    </>
  );
}

function ShieldMotif(): ReactElement {
  return (
    <G transform="translate(0 -3)">
      <Path d={SHIELD_PATH} transform="scale(5.6)" fill="none" stroke={AMBER} strokeOpacity={0.3} strokeWidth={0.2} />
      <Path d={SHIELD_PATH} transform="scale(4.7)" fill={NIGHT} stroke={AMBER} strokeWidth={0.5} />
      <Medallion x={0} y={-3} scale={1}>
        <Rect x={-8} y={-2} width={16} height={12} rx={2.5} />
        <Path d="M-5-2V-6A5 5 0 0 1 5-6V-2" />
      </Medallion>
    </G>
  );
}

function SunriseMotif(): ReactElement {
  return (
    <G transform="translate(0 30)">
      {range(-75, 90, 15).map((angle) => (
        <Path
          key={angle}
          d={angle % 30 === 0 ? 'M0-70V-96' : 'M0-70V-82'}
          transform={`rotate(${angle})`}
          stroke={AMBER}
          strokeOpacity={0.75}
          strokeWidth={2}
        />
      ))}
      <Circle r={59} fill={AMBER} opacity={0.25} />
      <Circle r={50} fill={AMBER} />
      <Path d={createStarPath(0, -6, 30)} fill="none" stroke={NIGHT} strokeWidth={2} />
      <Path d="M-10-6-3 1 10-13" fill="none" stroke={NIGHT} strokeWidth={3.5} />
    </G>
  );
}

export const MOTIFS: Record<SetupStep, () => ReactElement> = {
  language: PauseMotif,
  goals: GoalsMotif,
  audience: LanternsMotif,
  permissions: DoorwayMotif,
  limits: DialMotif,
  protection: ShieldMotif,
  summary: SunriseMotif,
};
