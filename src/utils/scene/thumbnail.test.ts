import { createChainMolecule, createPerovskite } from '../../../benchmarks/scene-structures';
import { createCubicCrystal, SPINEL } from '../../../tests/support/bonding-structures';
import { ALUMINUM, PEROVSKITE, WATER } from '../../../tests/support/crystals';
import { createMolecule } from '../structure/structure';
import { getElementColor } from './colors';
import { buildThumbnail, THUMBNAIL_EXTENT } from './thumbnail';

const listShapes = (structure, kind) => buildThumbnail(structure).shapes.filter((shape) => shape.kind === kind);

test('FCC shows its 14 spheres, inside the frame', () => {
  const spheres = listShapes(ALUMINUM, 'sphere');
  const edges = spheres.flatMap(({ x, y, radius }) => [x - radius, x + radius, y - radius, y + radius]);
  expect(spheres).toHaveLength(14);
  expect(edges.every((edge) => edge >= 0 && edge <= THUMBNAIL_EXTENT)).toBe(true);
});

test('perovskite shows its octahedron', () => {
  expect(listShapes(PEROVSKITE, 'faces').length).toBeGreaterThan(0);
});

test('a molecule shows its bonds in the colors of their atoms', () => {
  const colors = new Set(listShapes(WATER, 'lines').map((shape) => shape.color));
  expect(colors).toEqual(new Set([getElementColor('O', 'dark'), getElementColor('H', 'dark')]));
});

test('the sample of a large supercell includes every element', () => {
  expect(new Set(listShapes(createPerovskite([10, 10, 10]), 'dots').map((shape) => shape.color)).size).toBe(3);
});

test.each([
  ['an empty molecule', createMolecule([], [])],
  ['a blank lattice', createCubicCrystal(4, [])],
  ['spinel', SPINEL],
  ['a crystal of 400 sites', createPerovskite([4, 4, 5])],
  ['a crystal of 50,000 sites', createPerovskite([20, 20, 25])],
  ['a molecule of 50,000 sites', createChainMolecule(50_000)],
])('the thumbnail of %s is small, valid JSON', (_, structure) => {
  const thumbnail = buildThumbnail(structure);
  const json = JSON.stringify(thumbnail);
  expect(json.length).toBeLessThan(32_000);
  expect(thumbnail.shapes.length).toBeLessThan(160);
  expect(json).not.toMatch(/NaN|null/);
});
