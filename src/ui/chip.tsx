import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, role = 'radio' }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const chipColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable role={role} aria-label={label} aria-checked={isSelected} hasHaptic onPress={onPress}>
      <View style={[styles.chip, chipColors]}>
        <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} isCentered>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    marginVertical: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm - 1,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
