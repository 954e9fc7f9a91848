/** The design tokens. LOOK.md says how they are used. */
import { StyleSheet, useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  background: '#F5F7FA',
  surface: '#FFFFFF',
  surfaceVariant: '#EBEFF4',
  outline: '#DCE2EA',
  text: '#111826',
  secondaryText: '#586377',
  primary: '#0A7A80',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D9F2F1',
  /** Darker than `primary`, which stays below 4.5:1 on the light theme's tinted backgrounds. */
  onPrimaryContainer: '#086B71',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBE9E7',
  selection: '#FFB020',
  selectionContainer: '#FFF3DA',
  positiveLobe: '#3D8BFF',
  negativeLobe: '#FF8A3D',
  /** The track of a switch that is off. */
  inactiveTrack: '#838EA1',
  scrim: 'rgba(17, 24, 38, 0.45)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  background: '#0D121C',
  surface: '#171E2B',
  surfaceVariant: '#222B3B',
  outline: '#2B3547',
  text: '#EEF2F8',
  secondaryText: '#9BA7BA',
  primary: '#55DBD2',
  onPrimary: '#04292B',
  primaryContainer: '#143A3F',
  onPrimaryContainer: '#55DBD2',
  error: '#FFB4AB',
  onError: '#4A0A06',
  errorContainer: '#3F2124',
  selectionContainer: '#3A3020',
  inactiveTrack: '#66748C',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export const RADII = { field: 12, button: 14, card: 16, sheet: 24 } as const;
export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET = 44;
/** From this window width: a navigation rail, side panels and a grid of projects. */
export const WIDE_LAYOUT_WIDTH = 768;
export const SIDE_PANEL_WIDTH = 372;

export interface Theme {
  readonly colorScheme: 'light' | 'dark';
  readonly colors: Readonly<Record<ColorName, string>>;
}

export const THEMES = {
  light: { colorScheme: 'light', colors: LIGHT_COLORS },
  dark: { colorScheme: 'dark', colors: DARK_COLORS },
} as const satisfies Record<string, Theme>;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Theme['colorScheme'], Styles>> = {};
  const getSheet = (theme: Theme): Styles => (sheets[theme.colorScheme] ??= StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getSheet(useTheme());
  };
}
