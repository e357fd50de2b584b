import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING, useTheme } from './theme';

interface ScreenProps {
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and rises with the keyboard. */
  footer?: ReactNode;
  /** The edges that no native header or tab bar covers. A tab screen passes ['top']. */
  safeEdges?: readonly ('top' | 'bottom')[];
  /** False when children bring their own list or scroll view, and their own margins. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The root of every screen: background, safe area, scrolling and keyboard avoidance. */
export function Screen({
  children,
  header,
  footer,
  safeEdges = ['bottom'],
  isScrollable = true,
  contentStyle,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const topInset = safeEdges.includes('top') ? insets.top : 0;
  const bottomInset = safeEdges.includes('bottom') ? insets.bottom : 0;
  const background = { backgroundColor: colors.background };

  return (
    <View style={[styles.fill, background, { paddingTop: topInset, paddingBottom: bottomInset }]}>
      {header && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={[SCREEN_CONTENT_STYLE, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, background]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** The margins and spacing of a screen's scrolling content, also for a screen's own list. */
export const SCREEN_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  gap: SPACING.lg,
  paddingHorizontal: SCREEN_MARGIN,
  paddingTop: SPACING.sm,
  paddingBottom: SPACING.xl,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
});
