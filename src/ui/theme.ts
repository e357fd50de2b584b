import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import type { Planet } from '../domain/astronomy/planet';
import type { Signal } from '../domain/timing/score';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;
export const RADIUS = { input: 14, card: 18, sheet: 28, pill: 999 } as const;
export const SCREEN_MARGIN = 20;

/** Below this window width, layouts drop decoration and spacing to keep text on one line. */
export const NARROW_WINDOW_WIDTH = 360;
export const MINIMUM_TOUCH_SIZE = 44;

/** Text colour tokens. Each has a contrast of at least 4.5:1 on background and surface. */
export type TextColor = 'text' | 'textSecondary' | 'accent' | Signal;

type ColorToken =
  | TextColor
  | `${Signal}Background`
  | 'background'
  | 'surface'
  | 'highlight'
  | 'border'
  | 'chartStroke'
  | 'primary'
  | 'onPrimary'
  | 'scrim';

export interface Theme {
  isDark: boolean;
  /** A planet's token is its glyph and text colour on this theme's background. */
  colors: Record<ColorToken | Planet, string>;
}

export type ThemeColor = keyof Theme['colors'];

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    background: '#F8F3EA',
    surface: '#FFFDF9',
    highlight: '#F6EDDA',
    border: '#E6DDCC',
    text: '#1E1A2E',
    textSecondary: '#665F72',
    accent: '#9A4A0F',
    chartStroke: '#C9A45C',
    primary: '#221D3D',
    onPrimary: '#FFFBF2',
    scrim: '#1E1A2E73',
    supportive: '#17694A',
    supportiveBackground: '#DDEFE2',
    neutral: '#5F596C',
    neutralBackground: '#EDE7DC',
    care: '#A63A26',
    careBackground: '#FAE3DB',
    sun: '#A8480B',
    moon: '#4A5F8F',
    mars: '#AE2F32',
    mercury: '#15704F',
    jupiter: '#87610A',
    venus: '#A53C74',
    saturn: '#4547A8',
    rahu: '#4C6270',
    ketu: '#7A5A43',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#0D0E20',
    surface: '#181A31',
    highlight: '#2B2836',
    border: '#2A2C49',
    text: '#F5F0E6',
    textSecondary: '#A7A4BD',
    accent: '#F3C877',
    chartStroke: '#8A7442',
    primary: '#F3C877',
    onPrimary: '#1E1A2E',
    scrim: '#000000A6',
    supportive: '#7FDDB0',
    supportiveBackground: '#15352F',
    neutral: '#B9B4CC',
    neutralBackground: '#262842',
    care: '#FF9E8A',
    careBackground: '#3E2029',
    sun: '#FFB866',
    moon: '#D5E0F7',
    mars: '#FF9585',
    mercury: '#84E0B4',
    jupiter: '#F7D679',
    venus: '#FBB4D4',
    saturn: '#A9AFFF',
    rahu: '#A5C2D1',
    ketu: '#D9BBA0',
  },
};

/** For content on a planet's gradient, which is dark in both colour schemes. */
export const GRADIENT_THEME: Theme = {
  isDark: true,
  colors: {
    ...DARK_THEME.colors,
    surface: '#FFFFFF14',
    border: '#FFFFFF29',
    text: '#FFFBF2',
    textSecondary: '#E2DAD8',
    neutralBackground: '#FFFFFF24',
  },
};

export const PLANET_GRADIENTS: Record<Planet, { start: string; end: string }> = {
  sun: { start: '#1F1024', end: '#7A3314' },
  moon: { start: '#0E1430', end: '#35476F' },
  mars: { start: '#1D0D22', end: '#741F2C' },
  mercury: { start: '#08172A', end: '#125548' },
  jupiter: { start: '#20112F', end: '#7C4716' },
  venus: { start: '#1B1030', end: '#71305E' },
  saturn: { start: '#0B0D29', end: '#2F3181' },
  rahu: { start: '#0C131F', end: '#2F4451' },
  ketu: { start: '#17121C', end: '#54402F' },
};

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns the value for ThemeContext that follows the system's colour scheme. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
