import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { t } from '../../i18n/i18n';
import { MAXIMUM_FONT_SCALE } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { FONT_FAMILY } from '../../ui/typography';

interface EntryInputProps {
  value: string;
  onChange(text: string): void;
  placeholder: string;
  autoFocus: boolean;
}

/**
 * Grows with its text, so that the enclosing Screen scrolls the caret clear of the keyboard. It has
 * no maxLength, which would truncate pasted text.
 */
export function EntryInput({ onChange, ...inputProps }: EntryInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TextInput
      {...inputProps}
      multiline
      scrollEnabled={false}
      aria-label={t('journal.editor.label')}
      onChangeText={onChange}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    minHeight: 120,
    padding: 0,
    fontFamily: FONT_FAMILY.serif,
    fontSize: 19,
    lineHeight: 29,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
