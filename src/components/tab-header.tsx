import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';

export function TabHeader({ title }: { title: string }): ReactElement {
  return (
    <Row isJustified isWrapping style={styles.header}>
      <Text role="heading" variant="title">
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm },
});
