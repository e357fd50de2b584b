import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from './theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent, so that text inside wraps. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: ColumnProps): ReactElement {
  return (
    <View
      style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

interface RowProps extends ColumnProps {
  /** Puts the free space between the children. */
  isJustified?: boolean;
  isWrapping?: boolean;
}

export function Row({ isJustified, isWrapping, style, ...columnProps }: RowProps): ReactElement {
  return (
    <Column
      style={[styles.row, isJustified && styles.justified, isWrapping && styles.wrapping, style]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  justified: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
