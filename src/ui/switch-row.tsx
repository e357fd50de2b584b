import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, Switch, type ViewStyle } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './text';
import { LIGHT_THEME, MINIMUM_TOUCH_SIZE, useTheme } from './theme';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  style?: StyleProp<ViewStyle>;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  style,
}: SwitchRowProps): ReactElement {
  const { colors, isDark } = useTheme();
  const offColor = `${colors.textSecondary}59`;
  return (
    <Row gap="md" style={[styles.row, style]}>
      <Column isFlexible>
        <Text variant="bodyMedium">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{
          false: offColor,
          true: isDark ? LIGHT_THEME.colors.chartStroke : colors.primary,
        }}
        thumbColor={LIGHT_THEME.colors.surface}
        ios_backgroundColor={offColor}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MINIMUM_TOUCH_SIZE },
});
