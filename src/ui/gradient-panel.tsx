import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createRange } from '../domain/array';
import type { Planet } from '../domain/astronomy/planet';
import { GRADIENT_THEME, PLANET_GRADIENTS, ThemeContext } from './theme';

/** Returns a deterministic pseudo-random number in [0, 1) for seed. */
function hashToFraction(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

const STARS = createRange(42).map((index) => ({
  cx: `${100 * hashToFraction(4 * index + 1)}%`,
  cy: `${92 * hashToFraction(4 * index + 2)}%`,
  r: 0.4 + 0.7 * hashToFraction(4 * index + 3),
  opacity: 0.1 + 0.4 * hashToFraction(4 * index + 4),
}));

const GradientBackground = memo(function GradientBackground({
  planet,
}: {
  planet: Planet;
}): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {/* A viewBox stretches on resize; react-native-svg caches a shape sized in percent. */}
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.05" stopColor={PLANET_GRADIENTS[planet].start} />
            <Stop offset="1" stopColor={PLANET_GRADIENTS[planet].end} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill={GRADIENT_THEME.colors.text} />
        ))}
      </Svg>
    </View>
  );
});

/** A view filled with a planet's starry gradient. Its children use GRADIENT_THEME. */
export function GradientPanel({
  planet,
  style,
  children,
  ...viewProps
}: ViewProps & { planet: Planet }): ReactElement {
  return (
    <View
      style={[styles.panel, { backgroundColor: PLANET_GRADIENTS[planet].start }, style]}
      {...viewProps}
    >
      <GradientBackground planet={planet} />
      <ThemeContext value={GRADIENT_THEME}>{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
});
