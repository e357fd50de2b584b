import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Field, type FieldProps, useInputBoxStyle } from './field';
import { MAXIMUM_FONT_SCALE } from './text';
import { SPACING, useTheme } from './theme';
import { FONT_FAMILY } from './typography';

interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onChange' | 'onFocus' | 'onBlur'> {
  onChange(text: string): void;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  style,
  onChange,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(error !== undefined, isFocused);
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          boxStyle,
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILY.regular, fontSize: 16 },
  multiline: {
    minHeight: 104,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    lineHeight: 23,
    textAlignVertical: 'top',
  },
});
