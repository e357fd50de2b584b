import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '../ui/theme';
import { FONT_FAMILY } from '../ui/typography';

const FONTS: NavigationTheme['fonts'] = {
  regular: { fontFamily: FONT_FAMILY.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILY.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILY.semiBold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILY.semiBold, fontWeight: 'normal' },
};

export function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: FONTS,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.care,
      },
    }),
    [colors, isDark],
  );
}
