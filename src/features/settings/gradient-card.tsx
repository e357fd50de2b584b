import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Planet } from '../../domain/astronomy/planet';
import { GradientPanel } from '../../ui/gradient-panel';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';

interface GradientCardProps {
  planet: Planet;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Has a border in dark mode, where the top of a gradient is as dark as the screen. */
export function GradientCard({ planet, children, style }: GradientCardProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <GradientPanel
      planet={planet}
      style={[styles.card, isDark && { borderWidth: 1, borderColor: colors.border }, style]}
    >
      {children}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADIUS.card },
});
