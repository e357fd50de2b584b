import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';

import type { Planet } from '../domain/astronomy/planet';
import { GlyphPath } from './planet-glyph';
import { DARK_THEME, LIGHT_THEME, PLANET_GRADIENTS } from './theme';

/** The diameter of the glow divided by the diameter of the sphere. */
const GLOW_SCALE = 2.1;

interface OrbGroupProps {
  planet: Planet;
  centerX: number;
  centerY: number;
  /** The diameter of the sphere, without its glow. */
  size: number;
}

/** A shaded, glowing sphere with a planet's glyph, as an element of an enclosing Svg. */
export function OrbGroup({ planet, centerX, centerY, size }: OrbGroupProps): ReactElement {
  const glowId = useId();
  const sphereId = useId();
  const color = DARK_THEME.colors[planet];
  return (
    <G>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset="0.4" stopColor={color} stopOpacity={0.38} />
          <Stop offset="0.7" stopColor={color} stopOpacity={0.12} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={sphereId} cx="34%" cy="28%" fx="34%" fy="28%" r="78%">
          <Stop offset="0" stopColor={LIGHT_THEME.colors.onPrimary} />
          <Stop offset="0.45" stopColor={color} />
          <Stop offset="1" stopColor={LIGHT_THEME.colors[planet]} />
        </RadialGradient>
      </Defs>
      <Circle cx={centerX} cy={centerY} r={(size * GLOW_SCALE) / 2} fill={`url(#${glowId})`} />
      <Circle cx={centerX} cy={centerY} r={size / 2} fill={`url(#${sphereId})`} />
      <GlyphPath
        planet={planet}
        centerX={centerX}
        centerY={centerY}
        size={size * 0.55}
        stroke={PLANET_GRADIENTS[planet].start}
      />
    </G>
  );
}

/** Occupies size × size points; the glow overflows that box. */
export const PlanetOrb = memo(function PlanetOrb({
  planet,
  size,
}: Pick<OrbGroupProps, 'planet' | 'size'>): ReactElement {
  const glowSize = size * GLOW_SCALE;
  const glowOffset = (size - glowSize) / 2;
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <View style={[styles.glow, { left: glowOffset, top: glowOffset }]}>
        <Svg width={glowSize} height={glowSize}>
          <OrbGroup planet={planet} centerX={glowSize / 2} centerY={glowSize / 2} size={size} />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  box: { pointerEvents: 'none' },
  glow: { position: 'absolute' },
});
