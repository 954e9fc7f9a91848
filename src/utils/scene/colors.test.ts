import { ELEMENTS } from '../tables/elements';
import { getElementRgb } from './colors';

/** WCAG's relative luminance. */
function computeLuminance(color) {
  const [red, green, blue] = [16, 8, 0].map((shift) => {
    const value = ((color >> shift) & 255) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([
  ['dark', 0x0d121c, 3],
  ['light', 0xf5f7fa, 1.3],
])('every element stands out from the %s background', (colorScheme, background, minimumContrast) => {
  const faintElements = ELEMENTS.filter(({ symbol }) => {
    const ratio = (computeLuminance(getElementRgb(symbol, colorScheme)) + 0.05) / (computeLuminance(background) + 0.05);
    return Math.max(ratio, 1 / ratio) < minimumContrast;
  });
  expect(faintElements.map((element) => element.symbol)).toEqual([]);
});
