import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n/i18n';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { useSheetRegistration } from './open-sheets';
import { SearchFocusContext } from './search-field';
import { Text } from './text';
import { RADIUS, SCREEN_MARGIN, SPACING, ThemeContext, useSystemTheme, useTheme } from './theme';
import { useSheetAnimation } from './use-sheet-animation';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays between the title and the scrolling content. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Keeps the height constant while the content changes, as search results do. */
  isFullHeight?: boolean;
}

/** A modal bottom sheet. It is open while mounted. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <SheetModal title={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
    </SheetModal>
  );
}

/**
 * The native window of a sheet. A flow of several steps swaps SheetPanels inside one SheetModal,
 * because iOS leaves a Modal on screen when it unmounts together with a Modal nested in it.
 */
export function SheetModal({
  title,
  onClose,
  children,
}: Pick<SheetProps, 'title' | 'onClose' | 'children'>): ReactElement {
  const theme = useSystemTheme();
  const [isPresented, setIsPresented] = useState(false);
  useSheetRegistration(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      onShow={() => setIsPresented(true)}
    >
      {/* A Modal is a separate native root on Android, so it needs its own gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <ThemeContext value={theme}>
          <SearchFocusContext value={isPresented}>{children}</SearchFocusContext>
        </ThemeContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

export function SheetPanel({
  title,
  onClose,
  children,
  header,
  footer,
  isFullHeight,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { dragGesture, panelStyle, scrimStyle } = useSheetAnimation(onClose);
  const panelColors = { backgroundColor: colors.background, borderColor: colors.border };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + SPACING.md }]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isFullHeight && styles.fill,
          panelColors,
          { paddingBottom: insets.bottom },
          panelStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.titleBar}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <Row gap="sm">
              <Text role="heading" variant="heading" style={styles.fill}>
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        {header && <View style={styles.fixedContent}>{header}</View>}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.fixedContent}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  titleBar: {
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.lg,
  },
  handle: { alignSelf: 'center', width: 36, height: 5, borderRadius: RADIUS.pill },
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
  fixedContent: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
