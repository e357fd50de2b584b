import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type ThemeColor, useTheme } from './theme';

interface ProgressBarProps {
  label: string;
  percent: number;
  color: ThemeColor;
}

export function ProgressBar({ label, percent, color }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, { backgroundColor: colors.neutralBackground }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
