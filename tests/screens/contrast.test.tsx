import { FIGURE_PALETTES } from '../../components/plot/palette';
import { THEMES } from '../../context/theme';
import { findLabelColor } from '../../src/utils/molecule/depiction/label-colors';
import { ELEMENTS } from '../../src/utils/tables/elements';
import { computeContrast } from '../support/contrast';

// WCAG 2.2 level AA, success criteria 1.4.3 and 1.4.11.
const TEXT_CONTRAST = 4.5;
const GRAPHIC_CONTRAST = 3;

const PLAIN_BACKGROUNDS = ['background', 'surface', 'surfaceVariant'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...PLAIN_BACKGROUNDS, 'primaryContainer', 'errorContainer', 'selectionContainer'],
  secondaryText: [...PLAIN_BACKGROUNDS, 'primaryContainer', 'selectionContainer'],
  primary: ['background', 'surface'],
  onPrimaryContainer: [...PLAIN_BACKGROUNDS, 'primaryContainer', 'errorContainer'],
  error: [...PLAIN_BACKGROUNDS, 'errorContainer'],
  onPrimary: ['primary'],
  onError: ['error'],
  background: ['text'],
};
const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
  backgrounds.map((background) => [textColor, background]),
);

test('black on white has the greatest contrast', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(['light', 'dark'])('the %s theme', (colorScheme) => {
  const { colors } = THEMES[colorScheme];
  const listFaintColors = (candidates, minimumContrast) =>
    candidates.filter((color) => computeContrast(color, colors.surface) < minimumContrast);

  test.each(TEXT_PAIRS)('%s is readable on %s', (textColor, background) => {
    expect(computeContrast(colors[textColor], colors[background])).toBeGreaterThanOrEqual(TEXT_CONTRAST);
  });

  test.each(['background', 'surface'])('a switch that is off is visible on %s', (background) => {
    expect(computeContrast(colors.inactiveTrack, colors[background])).toBeGreaterThanOrEqual(GRAPHIC_CONTRAST);
  });

  test('the curves of a plot are visible', () => {
    expect(listFaintColors(FIGURE_PALETTES[colorScheme].series, GRAPHIC_CONTRAST)).toEqual([]);
  });

  test('the atom labels of a drawing are readable', () => {
    const labelColors = ELEMENTS.flatMap(({ symbol }) => findLabelColor(symbol, colorScheme === 'dark') ?? []);
    expect(listFaintColors(labelColors, TEXT_CONTRAST)).toEqual([]);
  });
});
