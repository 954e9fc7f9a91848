import { THEMES, type Theme } from '../../context/theme';
import type { FigurePalette } from '../../src/utils/figure/figure';

/** After the primary color. Each has a contrast of 3 or more on its theme's surface. */
const SERIES_COLORS = {
  light: ['#D9600B', '#6B4FD8', '#C02F78', '#2568D9', '#5E7F12'],
  dark: ['#FF9F5A', '#B3A1FF', '#FF8CC0', '#7FB0FF', '#B5D957'],
};

function createPalette({ colors, colorScheme }: Theme): FigurePalette {
  return {
    background: colors.surface,
    text: colors.text,
    secondaryText: colors.secondaryText,
    grid: colors.outline,
    selection: colors.selection,
    series: [colors.primary, ...SERIES_COLORS[colorScheme]],
  };
}

export const FIGURE_PALETTES = { light: createPalette(THEMES.light), dark: createPalette(THEMES.dark) };
