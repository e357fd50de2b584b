import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './button';
import { SCREEN_MARGIN, SPACING } from './theme';

/** The bottom padding with which a list scrolls clear of the button, also at the largest text. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export function FloatingButton(props: Omit<ComponentProps<typeof Button>, 'style'>): ReactElement {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SPACING.lg,
    boxShadow: '0 6px 16px #00000040',
  },
});
