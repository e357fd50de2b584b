import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Planet } from '../domain/astronomy/planet';
import { RADIUS, type ThemeColor, useTheme } from './theme';

const GLYPH_BOX_SIZE = 24;

/** Paths rather than the Unicode symbols, which phones render as emoji. */
const GLYPH_PATHS: Record<Planet, string> = {
  sun: 'M12 4a8 8 0 1 0 0 16a8 8 0 1 0 0-16M12 11.2a.8.8 0 1 0 0 1.6a.8.8 0 1 0 0-1.6',
  moon: 'M8 4.2a8.2 8.2 0 1 1 0 15.6a8.6 8.6 0 0 0 0-15.6Z',
  mars: 'M10 8.5a5.5 5.5 0 1 0 0 11a5.5 5.5 0 1 0 0-11M14 10l5.5-5.5M14.5 4.5h5v5',
  mercury: 'M12 7a4.3 4.3 0 1 0 0 8.6a4.3 4.3 0 1 0 0-8.6M8 3a4 4 0 0 0 8 0M12 15.6V22M9 19h6',
  jupiter: 'M5 8c0-4.5 6.5-4.7 6.5 0c0 3.5-3 6.5-6 8.5H20M16 5v16',
  venus: 'M12 3.5a5.2 5.2 0 1 0 0 10.4a5.2 5.2 0 1 0 0-10.4M12 14v7.5M8.5 18h7',
  saturn: 'M9 3v14M6 6.5h6M9 12.5c2-3.8 7.5-3.2 7.5.8c0 2.7-2.8 4-2.8 6.2c0 1.5 1.5 1.9 2.8 1',
  rahu: 'M6 16a2.2 2.2 0 1 0 2.2 2.2C8.2 15 6 13.5 6 10a6 6 0 0 1 12 0c0 3.5-2.2 5-2.2 8.2A2.2 2.2 0 1 0 18 16',
  ketu: 'M6 8a2.2 2.2 0 1 1 2.2-2.2C8.2 9 6 10.5 6 14a6 6 0 0 0 12 0c0-3.5-2.2-5-2.2-8.2A2.2 2.2 0 1 1 18 8',
};

interface GlyphPathProps {
  planet: Planet;
  centerX: number;
  centerY: number;
  size: number;
  stroke: string;
  opacity?: number;
}

/** A planet's glyph as an element of an enclosing Svg. */
export function GlyphPath({
  planet,
  centerX,
  centerY,
  size,
  stroke,
  opacity,
}: GlyphPathProps): ReactElement {
  return (
    <Path
      d={GLYPH_PATHS[planet]}
      transform={`translate(${centerX - size / 2} ${centerY - size / 2}) scale(${size / GLYPH_BOX_SIZE})`}
      fill="none"
      stroke={stroke}
      strokeOpacity={opacity}
      strokeWidth={1.7}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface PlanetGlyphProps {
  planet: Planet;
  size?: number;
  color?: ThemeColor;
}

export const PlanetGlyph = memo(function PlanetGlyph({
  planet,
  size = 20,
  color = planet,
}: PlanetGlyphProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size}>
      <GlyphPath
        planet={planet}
        centerX={size / 2}
        centerY={size / 2}
        size={size}
        stroke={colors[color]}
      />
    </Svg>
  );
});

/** A planet's glyph on a disc tinted with its colour. */
export function PlanetAvatar({ planet, size = 38 }: Omit<PlanetGlyphProps, 'color'>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.avatar, { width: size, height: size, backgroundColor: `${colors[planet]}24` }]}
    >
      <PlanetGlyph planet={planet} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
