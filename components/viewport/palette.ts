import { THEMES, type Theme } from '../../context/theme';
import type { ViewportPalette } from './types';

function getThemeColors({ colors }: Theme): Pick<ViewportPalette, 'background' | 'text' | 'badge' | 'selection'> {
  return { background: colors.background, text: colors.text, badge: colors.primary, selection: colors.selection };
}

export const VIEWPORT_PALETTES: Record<Theme['colorScheme'], ViewportPalette> = {
  light: { ...getThemeColors(THEMES.light), glow: '#FFFFFF', ambientLight: 0.36, fogStrength: 0.46 },
  dark: { ...getThemeColors(THEMES.dark), glow: '#1A2438', ambientLight: 0.2, fogStrength: 0.64 },
};

/** Red, green and blue for a, b and c, each with a contrast of at least 4.5 on its background. */
export const AXIS_COLORS = {
  light: ['#C9372C', '#1B7F45', '#2563D9'],
  dark: ['#FF7A70', '#5FD68B', '#74A9FF'],
};
