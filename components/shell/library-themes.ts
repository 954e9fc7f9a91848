/** The design tokens in the forms that Paper and the router take, so that none of their default colors shows. */
import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from 'expo-router';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { THEMES, type Theme } from '../../context/theme';

function createPaperTheme(base: MD3Theme, { colors }: Theme): MD3Theme {
  return {
    ...base,
    colors: {
      ...base.colors,
      ...colors,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      backdrop: colors.scrim,
    },
  };
}

function createNavigationTheme(base: NavigationTheme, { colors }: Theme): NavigationTheme {
  const { primary, background, text, surface, outline } = colors;
  return { ...base, colors: { ...base.colors, primary, background, text, card: surface, border: outline } };
}

export const PAPER_THEMES = {
  light: createPaperTheme(MD3LightTheme, THEMES.light),
  dark: createPaperTheme(MD3DarkTheme, THEMES.dark),
};
export const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, THEMES.light),
  dark: createNavigationTheme(DarkTheme, THEMES.dark),
};
