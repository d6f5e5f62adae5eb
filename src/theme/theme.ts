import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type ColorName } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  shadows: Record<'card' | 'floating' | 'brand', string>;
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    shadows: {
      card: '0px 4px 12px rgba(43, 26, 82, 0.04)',
      floating: '0px 8px 28px rgba(43, 26, 82, 0.14)',
      brand: '0px 10px 22px rgba(160, 48, 170, 0.26)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    shadows: {
      card: '0px 4px 12px rgba(0, 0, 0, 0.12)',
      floating: '0px 8px 28px rgba(0, 0, 0, 0.5)',
      brand: '0px 10px 22px rgba(0, 0, 0, 0.4)',
    },
  },
};

/** A foreground with the background on which it keeps a contrast of 4.5:1. */
export const tones = {
  primary: { foreground: 'primary', background: 'primaryMuted' },
  secondary: { foreground: 'secondary', background: 'secondaryMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  success: { foreground: 'success', background: 'successMuted' },
  info: { foreground: 'info', background: 'infoMuted' },
  error: { foreground: 'error', background: 'errorMuted' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
