import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_400Regular_Italic } from '@expo-google-fonts/fraunces/400Regular_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { StyleSheet } from 'react-native';

/** One family per face: fontWeight and fontStyle do not select faces of a custom font. */
export const FONT_FAMILY = {
  serif: 'Fraunces_400Regular',
  serifItalic: 'Fraunces_400Regular_Italic',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
} as const;

export const FONT_SOURCES = {
  [FONT_FAMILY.serif]: Fraunces_400Regular,
  [FONT_FAMILY.serifItalic]: Fraunces_400Regular_Italic,
  [FONT_FAMILY.regular]: Inter_400Regular,
  [FONT_FAMILY.medium]: Inter_500Medium,
  [FONT_FAMILY.semiBold]: Inter_600SemiBold,
};

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: FONT_FAMILY.serif, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: FONT_FAMILY.serif, fontSize: 30, lineHeight: 37 },
  heading: { fontFamily: FONT_FAMILY.serif, fontSize: 23, lineHeight: 30 },
  subheading: { fontFamily: FONT_FAMILY.serif, fontSize: 18, lineHeight: 24 },
  quote: { fontFamily: FONT_FAMILY.serifItalic, fontSize: 21, lineHeight: 28 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.medium, fontSize: 13.5, lineHeight: 19 },
  labelStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 13.5, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12.5, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 12.5, lineHeight: 18 },
  overline: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 11.5,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof TEXT_STYLES;
