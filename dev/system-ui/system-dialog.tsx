import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { Card } from '../../src/ui/card';
import { Column } from '../../src/ui/layout';
import { Text } from '../../src/ui/text';
import { RADIUS, SCREEN_MARGIN, SPACING, useTheme } from '../../src/ui/theme';

interface SystemDialogProps {
  title: string;
  message: string;
  onClose(): void;
  children?: ReactNode;
  buttons: ReactNode;
}

export function SystemDialog({
  title,
  message,
  onClose,
  children,
  buttons,
}: SystemDialogProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Card testID="system-dialog" style={styles.panel}>
          <Column gap="xs">
            <Text role="heading" variant="heading" isCentered>
              {title}
            </Text>
            <Text color="textSecondary" isCentered>
              {message}
            </Text>
          </Column>
          {children}
          <Column gap="sm">{buttons}</Column>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SCREEN_MARGIN },
  panel: {
    width: '100%',
    maxWidth: 330,
    maxHeight: '100%',
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    boxShadow: '0 18px 48px #00000040',
  },
});
