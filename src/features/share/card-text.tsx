import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { type ThemeColor, useTheme } from '../../ui/theme';
import { FONT_FAMILY } from '../../ui/typography';
import { CARD_WIDTH, useCardScale } from './card-size';

/** The left edge of left-aligned text, in card units. */
const CARD_MARGIN = 30;

/** Sizes are in card units. */
const VARIANTS = {
  display: { fontFamily: FONT_FAMILY.serif, fontSize: 58, lineHeight: 72, letterSpacing: -0.5 },
  title: { fontFamily: FONT_FAMILY.serif, fontSize: 35, lineHeight: 44, letterSpacing: 0 },
  quote: { fontFamily: FONT_FAMILY.serifItalic, fontSize: 17, lineHeight: 24, letterSpacing: 0 },
  label: { fontFamily: FONT_FAMILY.medium, fontSize: 12.5, lineHeight: 18, letterSpacing: 0 },
  overline: { fontFamily: FONT_FAMILY.semiBold, fontSize: 11, lineHeight: 16, letterSpacing: 0.7 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 11, lineHeight: 16, letterSpacing: 0 },
};

interface CardTextProps {
  variant: keyof typeof VARIANTS;
  /** The distance from the card's top edge, in card units. */
  top: number;
  /** The width at which the text wraps, in card units. */
  width?: number;
  align?: 'left' | 'center';
  color?: ThemeColor;
  children: ReactNode;
}

/** Text that scales with the card and ignores the font scale, so every phone exports one layout. */
export function CardText({
  variant,
  top,
  width = CARD_WIDTH - CARD_MARGIN,
  align = 'center',
  color = 'text',
  children,
}: CardTextProps): ReactElement {
  const { colors } = useTheme();
  const scale = useCardScale();
  const { fontFamily, fontSize, lineHeight, letterSpacing } = VARIANTS[variant];
  const left = align === 'left' ? CARD_MARGIN : (CARD_WIDTH - width) / 2;
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.text,
        variant === 'overline' && styles.uppercase,
        {
          top: top * scale,
          left: left * scale,
          width: width * scale,
          fontFamily,
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
          letterSpacing: letterSpacing * scale,
          textAlign: align,
          color: colors[color],
        },
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute' },
  uppercase: { textTransform: 'uppercase' },
});
