import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useTheme } from '../../ui/theme';
import { CARD_HEIGHT, CARD_WIDTH, useCardScale } from './card-size';

interface CardFrameProps {
  /** Receives the view to capture. The rounded corners and the shadow are outside that view. */
  ref: Ref<View>;
  children: ReactNode;
}

export function CardFrame({ ref, children }: CardFrameProps): ReactElement {
  const { colors } = useTheme();
  const scale = useCardScale();
  const size = { width: Math.round(CARD_WIDTH * scale), height: Math.round(CARD_HEIGHT * scale) };
  return (
    <View
      style={[
        styles.frame,
        { boxShadow: `0 0 0 1px ${colors.border}, 0 14px 28px -14px ${colors.scrim}` },
      ]}
    >
      <View ref={ref} collapsable={false} style={size}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADIUS.card, overflow: 'hidden' },
});
