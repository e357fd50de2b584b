import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

/** A read-only row of a ListCard. The value moves below the label when they do not fit one line. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible isJustified isWrapping style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyMedium" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  value: { flexShrink: 1 },
});
