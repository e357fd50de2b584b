import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GradientPanel } from './gradient-panel';
import { RADIUS, SPACING, useTheme } from './theme';

/** A rounded GradientPanel. It has a border in the dark theme, whose background matches its top. */
export function GradientCard({
  style,
  ...panelProps
}: ComponentProps<typeof GradientPanel>): ReactElement {
  const { colors, isDark } = useTheme();
  const border = isDark && { borderWidth: 1, borderColor: colors.border };
  return <GradientPanel style={[styles.card, border, style]} {...panelProps} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADIUS.card },
});
