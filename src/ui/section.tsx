import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './text';
import { TextButton } from './text-button';

interface SectionProps {
  title: string;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="md">
      <Row isJustified isWrapping gap="sm">
        <Text role="heading" variant="subheading" style={styles.title}>
          {title}
        </Text>
        {action && <TextButton {...action} hasChevron style={styles.action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  // The touch target overlaps the gaps so that an action does not change the heading's height.
  action: { marginVertical: -10 },
});
