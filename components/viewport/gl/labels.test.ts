import { buildScene } from '../../../src/utils/scene/build-scene';
import { DEFAULT_DISPLAY_SETTINGS } from '../../../src/utils/scene/display-settings';
import { createPresetDraft } from '../../../tests/support/presets';
import { GLYPH_LAYOUT, LABEL_FONT_GRID, LABEL_KIND } from './label-layout';
import { buildGlyphInstances, createFontAtlas, listSiteLabels } from './labels';

function readGlyphField(text, field) {
  const instances = buildGlyphInstances([{ text, position: [0, 0, 0], radius: 1 }], LABEL_KIND.atom);
  return [...instances].filter((_, index) => index % GLYPH_LAYOUT.stride === GLYPH_LAYOUT[field]);
}

test('a label is centered on its atom', () => {
  const [first, middle, last] = readGlyphField('OHO', 'offsetEm');
  expect([first + last, middle]).toEqual([expect.closeTo(0), expect.closeTo(0)]);
  expect(first).toBeLessThan(0);
});

test('an overbar sits above its digit and takes no width', () => {
  const [first, second] = readGlyphField('11', 'offsetEm');
  expect(readGlyphField('1\u03051', 'offsetEm')).toEqual([first, first, second]);
});

test('a character that the font lacks is drawn as a question mark', () => {
  expect(readGlyphField('𝛺', 'glyphIndex')).toEqual(readGlyphField('?', 'glyphIndex'));
});

test('the stored atlas has the size of the font grid', () => {
  const { cellSize, columnCount, rowCount } = LABEL_FONT_GRID;
  expect(createFontAtlas().image.data).toHaveLength(cellSize ** 2 * columnCount * rowCount);
});

test('a badge appears on all eight images of a corner site', () => {
  const { structure } = createPresetDraft('FCC');
  const scene = buildScene(structure, DEFAULT_DISPLAY_SETTINGS, 'light');
  const cornerSite = structure.sites.find(({ position }) => position.every((value) => value === 0));
  expect(listSiteLabels(scene, new Map([[cornerSite.id, 'R']]))).toHaveLength(8);
});
