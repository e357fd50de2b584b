import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { t } from '../i18n/i18n';
import { Text } from './text';
import { RADIUS, useTheme } from './theme';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** Lays out a form control with its label above and its error, or else its hint, below. */
export function Field({
  label,
  isOptional = false,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Text variant="label">
        {label}
        {isOptional && (
          <Text variant="caption" color="textSecondary">{` ${t('common.optional')}`}</Text>
        )}
      </Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="caption" color="care">
      {message}
    </Text>
  );
}

/** Returns the box style shared by text inputs and by fields that open a picker. */
export function useInputBoxStyle(hasError: boolean, isFocused = false): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor: hasError ? colors.care : validBorderColor },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
