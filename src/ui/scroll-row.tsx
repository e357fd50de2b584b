import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';

import { SCREEN_MARGIN, SPACING } from './theme';

/** A row that scrolls horizontally through the screen's margins. */
export function ScrollRow(
  props: Pick<ViewProps, 'role' | 'aria-label' | 'children'>,
): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
