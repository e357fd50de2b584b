import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { getPointOnCircle } from './geometry';
import { Icon } from './icon';
import { Column } from './layout';
import { GlyphPath } from './planet-glyph';
import { Text } from './text';
import { SPACING, useTheme } from './theme';

const CENTER = { x: 100, y: 100 };
const SHORT_WINDOW_HEIGHT = 700;
const PLANET_MARKERS = [
  { planet: 'venus', ...getPointOnCircle(CENTER, 68, -40) },
  { planet: 'jupiter', ...getPointOnCircle(CENTER, 92, 46) },
  { planet: 'mercury', ...getPointOnCircle(CENTER, 92, 155) },
] as const;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The actions that lead out of the state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <OrbitIllustration icon={icon} />
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Column>
      {children}
    </View>
  );
}

function OrbitIllustration({ icon }: Pick<EmptyStateProps, 'icon'>): ReactElement {
  const { colors } = useTheme();
  const size = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 124 : 200;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <G fill="none" stroke={colors.chartStroke}>
          <Circle cx={CENTER.x} cy={CENTER.y} r={92} />
          <Circle cx={CENTER.x} cy={CENTER.y} r={68} strokeDasharray="2 5" />
          <Circle cx={CENTER.x} cy={CENTER.y} r={44} />
        </G>
        {PLANET_MARKERS.map(({ planet, x, y }) => (
          <G key={planet}>
            <Circle cx={x} cy={y} r={15} fill={colors.surface} stroke={colors.chartStroke} />
            <GlyphPath planet={planet} centerX={x} centerY={y} size={17} stroke={colors[planet]} />
          </G>
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon source={icon} size={size * 0.18} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  text: { maxWidth: 320 },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
