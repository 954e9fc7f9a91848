/** The colors of the scene: Jmol's element colors, softened, and kept distinct from both backgrounds. */
import { ELEMENTS, getElement } from '../tables/elements';
import type { ColorScheme } from './types';

export const WHITE = 0xffffff;
export const BLACK = 0x000000;
export const SELECTION_COLOR = 0xffb020;

interface GuideColors {
  readonly cell: number;
  readonly grid: number;
  readonly vacancy: number;
  readonly form: number;
  readonly plane: number;
}

export const GUIDE_COLORS: Readonly<Record<ColorScheme, GuideColors>> = {
  light: { cell: 0x6b7689, grid: 0xc3cbd8, vacancy: 0xf4f6fa, form: 0x0a7a80, plane: 0x6a5ae0 },
  dark: { cell: 0x8794a8, grid: 0x39455b, vacancy: 0xf4f6fa, form: 0x55dbd2, plane: 0xa89cff },
};

/** The most common elements are tuned one by one. Al and Ti leave Jmol's grays, which dull their polyhedra. */
const TUNED_COLORS: Readonly<Record<string, number>> = {
  N: 0x4a72f0,
  O: 0xec4638,
  F: 0x96d96a,
  Na: 0xa56be8,
  Mg: 0x9bcf45,
  Al: 0xa3b6d2,
  Si: 0xe2b87e,
  P: 0xf7a63c,
  S: 0xecd045,
  Cl: 0x4ccb62,
  Ca: 0x6cc98c,
  Ti: 0x64a5ea,
  Fe: 0xb9673e,
  Zn: 0x8591dc,
  Sr: 0x3cb868,
  Ba: 0x2fa870,
};

const SCHEME_COLORS: Readonly<Record<ColorScheme, Readonly<Record<string, number>>>> = {
  light: { H: 0xd3d9e2, C: 0x646c78 },
  dark: { H: 0xedf0f5, C: 0x868e9a },
};

const DESATURATION = 0.2;
const MAX_LIGHT_LINE_LUMA = 160;
const LUMA_RANGES: Readonly<Record<ColorScheme, readonly [number, number]>> = { light: [70, 185], dark: [105, 210] };

/** Returns the color that lies `fraction` of the way from `color` to `target`. */
export function mixColors(color: number, target: number, fraction: number): number {
  const mixChannel = (shift: number): number =>
    Math.round(((color >> shift) & 255) * (1 - fraction) + ((target >> shift) & 255) * fraction) << shift;
  return mixChannel(16) | mixChannel(8) | mixChannel(0);
}

export function formatColor(color: number): string {
  return `#${color.toString(16).padStart(6, '0').toUpperCase()}`;
}

/** Reads "#RRGGBB". */
export function parseColor(text: string): number {
  return parseInt(text.slice(1), 16);
}

/** Rec. 709 luma, 0–255. */
function computeLuma(color: number): number {
  return 0.2126 * (color >> 16) + 0.7152 * ((color >> 8) & 255) + 0.0722 * (color & 255);
}

function softenColor(color: number, colorScheme: ColorScheme): number {
  const luma = computeLuma(color);
  const softColor = mixColors(color, Math.round(luma) * 0x010101, DESATURATION);
  const [minimum, maximum] = LUMA_RANGES[colorScheme];
  if (luma > maximum) return mixColors(softColor, BLACK, 1 - maximum / luma);
  if (luma < minimum) return mixColors(softColor, WHITE, (minimum - luma) / (255 - luma));
  return softColor;
}

const colorCaches: Readonly<Record<ColorScheme, Map<string, number>>> = { light: new Map(), dark: new Map() };

/** Returns 0xRRGGBB. */
export function getElementRgb(symbol: string, colorScheme: ColorScheme): number {
  let color = colorCaches[colorScheme].get(symbol);
  if (color === undefined) {
    color =
      SCHEME_COLORS[colorScheme][symbol] ??
      TUNED_COLORS[symbol] ??
      softenColor(parseColor(getElement(symbol).color), colorScheme);
    colorCaches[colorScheme].set(symbol, color);
  }
  return color;
}

/** Returns 0xRRGGBB by atomic number. A line has no dark rim to set a pale color off from the light background. */
export function listElementColors(colorScheme: ColorScheme, isForLines: boolean): number[] {
  const colors = [BLACK, ...ELEMENTS.map(({ symbol }) => getElementRgb(symbol, colorScheme))];
  if (!isForLines || colorScheme === 'dark') return colors;
  return colors.map((color) => mixColors(color, BLACK, Math.max(1 - MAX_LIGHT_LINE_LUMA / computeLuma(color), 0)));
}

/** Returns "#RRGGBB", as the viewport draws the element. */
export function getElementColor(symbol: string, colorScheme: ColorScheme): string {
  return formatColor(getElementRgb(symbol, colorScheme));
}
