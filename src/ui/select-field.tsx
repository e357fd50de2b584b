import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Field, type FieldProps, useInputBoxStyle } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { SPACING } from './theme';
import { Touchable } from './touchable';

interface SelectFieldProps extends FieldProps {
  icon: LucideIcon;
  displayValue: string | null;
  placeholder: string;
  onPress(): void;
  isDisabled?: boolean;
}

/** A field that shows its value and opens a picker. Its accessible name is "label, value". */
export function SelectField({
  icon,
  displayValue,
  placeholder,
  onPress,
  isDisabled = false,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const boxStyle = useInputBoxStyle(fieldProps.error !== undefined);

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${displayValue ?? placeholder}`}
        disabled={isDisabled}
        onPress={handlePress}
        style={[boxStyle, styles.box]}
      >
        <Icon source={icon} color="textSecondary" />
        <Text color={displayValue === null ? 'textSecondary' : 'text'} style={styles.value}>
          {displayValue ?? placeholder}
        </Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  value: { flex: 1, fontSize: 16 },
});
