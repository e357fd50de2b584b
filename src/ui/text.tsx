import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ThemeColor, useTheme } from './theme';
import { TEXT_STYLES, type TextVariant } from './typography';

export const MAXIMUM_FONT_SCALE = 2;

/** The font scale from which side-by-side layouts stack. */
export const LARGE_FONT_SCALE = 1.3;

/** Large variants scale less than body text, as in both platforms' own type scales. */
const REDUCED_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
  quote: 1.6,
  subheading: 1.75,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ThemeColor;
  isCentered?: boolean;
  /** Uses equal-width digits, for times that tick or align in a column. Inter only. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={REDUCED_FONT_SCALES[variant] ?? MAXIMUM_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
