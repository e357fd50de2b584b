import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { SadeSatiPhase } from '../../domain/chart/sade-sati';
import { getPointOnCircle } from '../../ui/geometry';
import { useTheme } from '../../ui/theme';

const PHASE_ANGLES: Record<SadeSatiPhase, number> = { rising: 215, peak: 270, setting: 325 };

/** Saturn as a dot that rises, peaks and sets on an arc above the horizon. */
export function PhaseIcon({ phase, size }: { phase: SadeSatiPhase; size: number }): ReactElement {
  const { colors } = useTheme();
  const dot = getPointOnCircle({ x: 12, y: 17 }, 10, PHASE_ANGLES[phase]);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M2 17a10 10 0 0 1 20 0M0.6 17h22.8"
        fill="none"
        stroke={colors.saturn}
        strokeOpacity={0.5}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      <Circle cx={dot.x} cy={dot.y} r={3.2} fill={colors.saturn} />
    </Svg>
  );
}
