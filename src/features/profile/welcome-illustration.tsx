import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getPointOnCircle } from '../../ui/geometry';
import { OrbGroup } from '../../ui/planet-orb';
import { SPACING, useTheme } from '../../ui/theme';

const CENTER = { x: 200, y: 200 };
const ORBIT_RADII = [72, 103, 134, 165, 196];
const ORBS = [
  { planet: 'sun', radius: 0, angle: 0, size: 72 },
  { planet: 'mercury', radius: 72, angle: -35, size: 25 },
  { planet: 'moon', radius: 103, angle: -126, size: 29 },
  { planet: 'venus', radius: 103, angle: 143, size: 31 },
  { planet: 'mars', radius: 134, angle: 43, size: 27 },
  { planet: 'jupiter', radius: 165, angle: -63, size: 41 },
  { planet: 'saturn', radius: 165, angle: -165, size: 35 },
] as const;

/** The seven hora lords on concentric orbits, scaled to the space that the text leaves. */
export function WelcomeIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 400 400" style={StyleSheet.absoluteFill}>
        {ORBIT_RADII.map((radius, index) => (
          <Circle
            key={radius}
            cx={CENTER.x}
            cy={CENTER.y}
            r={radius}
            fill="none"
            stroke={colors.border}
            strokeDasharray={index % 2 === 1 ? '2 5' : undefined}
          />
        ))}
        {ORBS.map(({ planet, radius, angle, size }) => {
          const { x, y } = getPointOnCircle(CENTER, radius, angle);
          return <OrbGroup key={planet} planet={planet} centerX={x} centerY={y} size={size} />;
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 150, marginVertical: SPACING.sm },
});
