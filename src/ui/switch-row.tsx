import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, Switch, type ViewStyle } from 'react-native';

import { Row } from './layout';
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
    <Row gap="md" style={style}>
      {/* Extends the touch target. Screen readers and keyboards operate the Switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <Text variant="bodyMedium">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </Pressable>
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
  label: { flex: 1, minHeight: MINIMUM_TOUCH_SIZE, justifyContent: 'center' },
});
