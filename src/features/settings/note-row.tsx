import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

interface NoteRowProps {
  title: string;
  text: string;
  badge?: ReactNode;
  children?: ReactNode;
}

/** A titled paragraph in a ListCard. */
export function NoteRow({ title, text, badge, children }: NoteRowProps): ReactElement {
  return (
    <Column gap="xs" style={styles.note}>
      <Row isJustified isWrapping gap="xs">
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {badge}
      </Row>
      <Text color="textSecondary">{text}</Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { padding: SPACING.lg },
  title: { flexShrink: 1 },
});
