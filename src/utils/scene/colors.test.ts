import { computeContrast } from '../../../tests/support/contrast';
import { ELEMENTS } from '../tables/elements';
import { getElementRgb } from './colors';

test.each([
  ['dark', 0x0d121c, 3],
  ['light', 0xf5f7fa, 1.3],
])('every element stands out from the %s background', (colorScheme, background, minimumContrast) => {
  const faintElements = ELEMENTS.filter(
    ({ symbol }) => computeContrast(getElementRgb(symbol, colorScheme), background) < minimumContrast,
  );
  expect(faintElements.map((element) => element.symbol)).toEqual([]);
});
