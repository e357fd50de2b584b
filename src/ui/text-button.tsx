import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  hasChevron?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  hasChevron = false,
  style,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.button, style]}>
      <Text variant="labelStrong" color="accent" style={styles.label}>
        {label}
      </Text>
      {hasChevron && <Icon source={ChevronRight} size={15} color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { flexShrink: 1 },
});
