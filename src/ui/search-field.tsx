import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactElement, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { t } from '../i18n/i18n';
import { useInputBoxStyle } from './field';
import { Icon } from './icon';
import { Row } from './layout';
import { MAXIMUM_FONT_SCALE } from './text';
import { useTheme } from './theme';
import { Touchable } from './touchable';
import { FONT_FAMILY } from './typography';

/**
 * Focuses the SearchField below it when true. autoFocus is too early inside a Modal: Android opens
 * no keyboard until the dialog's window is shown.
 */
export const SearchFocusContext = createContext(false);

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(false, isFocused);
  const inputRef = useRef<TextInput>(null);
  const shouldFocus = useContext(SearchFocusContext);

  useEffect(() => {
    if (shouldFocus) {
      inputRef.current?.focus();
    }
  }, [shouldFocus]);

  return (
    <Row gap="sm" style={[boxStyle, styles.box]}>
      <Icon source={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        ref={inputRef}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <Touchable
          aria-label={t('common.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        >
          <Icon source={X} color="textSecondary" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 46, paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clear: { alignItems: 'center' },
});
