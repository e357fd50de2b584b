import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { SingleChoiceProps } from './chip-group';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isDark } = useTheme();
  const selectedStyle = [
    styles.selected,
    { backgroundColor: isDark ? `${colors.text}24` : colors.surface },
  ];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.neutralBackground }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            hasHaptic
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'neutral'}
                isCentered
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.input },
  target: { flexGrow: 1, flexShrink: 1, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.input - TRACK_PADDING,
  },
  selected: { boxShadow: '0 1px 3px #1E1A2E29' },
});
