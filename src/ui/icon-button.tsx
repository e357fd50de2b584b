import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  showsLabel?: boolean;
  isDisabled?: boolean;
}

/** A compact tonal button for headers and toolbars. */
export function IconButton({
  icon,
  label,
  onPress,
  showsLabel = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.content,
          showsLabel && styles.labelled,
          { backgroundColor: colors.neutralBackground },
        ]}
      >
        <Icon source={icon} size={17} />
        {showsLabel && (
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  content: {
    minWidth: 36,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.pill,
  },
  labelled: { paddingHorizontal: SPACING.md },
});
