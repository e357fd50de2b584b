import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { computeIlluminatedFraction } from '../domain/timing/almanac';
import { DARK_THEME, LIGHT_THEME, PLANET_GRADIENTS } from './theme';

/** Lengths are in viewBox units, from the centre of the disc. */
const RADIUS = 46;
const VIEW_BOX_SIZE = 100;
const CRATERS = [
  { cx: -15, cy: -18, r: 11 },
  { cx: 13, cy: -22, r: 7 },
  { cx: 24, cy: -4, r: 9 },
  { cx: -26, cy: 8, r: 7 },
  { cx: -4, cy: 25, r: 6 },
  { cx: 25, cy: 22, r: 4 },
];
const SHADOW_COLOR = LIGHT_THEME.colors.primary;

/** Returns the outline of the lit area: the right limb, then back along the terminator. */
function createLitPath(illuminatedFraction: number): string {
  const terminatorRadius = RADIUS * Math.abs(2 * illuminatedFraction - 1);
  const sweepFlag = illuminatedFraction > 0.5 ? 1 : 0;
  return `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 1 0 ${RADIUS}A${terminatorRadius.toFixed(2)} ${RADIUS} 0 0 ${sweepFlag} 0 ${-RADIUS}Z`;
}

/** Returns the side on which an observer at latitude sees the Moon lit. Both are in degrees. */
export function getLitSide(elongation: number, latitude: number): 'left' | 'right' {
  const isWaxing = elongation < 180;
  const isNorthern = latitude >= 0;
  return isWaxing === isNorthern ? 'right' : 'left';
}

interface MoonPhaseProps {
  /** In degrees: 0 is new and 180 is full. */
  elongation: number;
  size: number;
  litSide?: 'left' | 'right';
}

export function MoonPhase({ elongation, size, litSide = 'right' }: MoonPhaseProps): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Defs>
        <RadialGradient
          id={gradientId}
          cx={10}
          cy={-10}
          fx={10}
          fy={-10}
          r={60}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset="0.3" stopColor={LIGHT_THEME.colors.onPrimary} />
          <Stop offset="1" stopColor={DARK_THEME.colors.moon} />
        </RadialGradient>
      </Defs>
      <Circle r={RADIUS} fill={SHADOW_COLOR} />
      <G transform={`scale(${litSide === 'right' ? 1 : -1} 1)`}>
        <Path
          d={createLitPath(computeIlluminatedFraction(elongation))}
          fill={`url(#${gradientId})`}
        />
      </G>
      {CRATERS.map((crater) => (
        <Circle key={crater.cx} {...crater} fill={PLANET_GRADIENTS.moon.end} fillOpacity={0.12} />
      ))}
      <Circle
        r={RADIUS}
        fill="none"
        stroke={DARK_THEME.colors.textSecondary}
        strokeWidth={VIEW_BOX_SIZE / size}
        strokeOpacity={0.8}
      />
    </Svg>
  );
}
