import { THEMES, type Theme } from '../../context/theme';
import type { ViewportPalette } from './types';

function createPalette({ colors }: Theme, glow: string): ViewportPalette {
  return { background: colors.background, glow, text: colors.text, badge: colors.primary, selection: colors.selection };
}

export const VIEWPORT_PALETTES = {
  light: createPalette(THEMES.light, '#FFFFFF'),
  dark: createPalette(THEMES.dark, '#1A2438'),
};

/** Red, green and blue for a, b and c, each with a contrast of at least 4.5 on its background. */
export const AXIS_COLORS = {
  light: ['#C9372C', '#1B7F45', '#2563D9'],
  dark: ['#FF7A70', '#5FD68B', '#74A9FF'],
};
