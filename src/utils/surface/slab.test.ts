import { createCell, expandCrystal } from '../../../tests/support/crystals';
import { cutTestSlab } from '../../../tests/support/slabs';
import { computeCellParameters, computeCellVolume } from '../geometry/cell';
import { listEffectiveBonds } from '../structure/bonding/bonds';
import { computeComposition, formatFormula } from '../structure/composition';
import { buildSupercell } from '../structure/edits/supercell';
import { getMainElement } from '../structure/structure';
import { findSymmetry } from '../symmetry/find-symmetry';
import { getStandardSetting, SPACE_GROUP_SETTINGS } from '../symmetry/space-groups';
import { buildPrimitiveCell } from '../symmetry/standard-cells';

const platinum = expandCrystal(getStandardSetting(225), createCell(3.924), [['Pt', [0, 0, 0]]]);
const baddeleyite = expandCrystal(getStandardSetting(14), createCell(5.151, 5.212, 5.317, 90, 99.23), [
  ['Zr', [0.2754, 0.0395, 0.2083]],
  ['O', [0.07, 0.3317, 0.3447]],
  ['O', [0.4496, 0.7569, 0.4792]],
]);
const barite = expandCrystal(getStandardSetting(62), createCell(8.884, 5.457, 7.157), [
  ['Ba', [0.1845, 0.25, 0.1585]],
  ['S', [0.437, 0.75, 0.191]],
  ['O', [0.587, 0.75, 0.107]],
  ['O', [0.318, 0.75, 0.05]],
  ['O', [0.412, 0.97, 0.311]],
]);

const getFormula = ({ sites }) => formatFormula(computeComposition(sites));
const getArea = ({ lattice: { vectors } }) => computeCellVolume(vectors) / vectors[2][2];

// Formula, area (Å²) and thickness (Å) of the slabs of pymatgen's SlabGenerator.
describe.each([
  ['fcc(111)', platinum, [1, 1, 1], 4, 'Pt4', 6.667, 6.797],
  ['bcc(110)', 'BCC', [1, 1, 0], 4, 'Fe4', 5.81, 6.081],
  ['hcp(0001)', 'HCP', [0, 0, 1], 8, 'Mg8', 8.918, 18.239],
  ['rutile(110)', 'Rutile', [1, 1, 0], 4, 'Ti8O16', 19.224, 12.282],
  ['SrTiO3(001)', 'Perovskite', [0, 0, 1], 4, 'Sr4Ti4O12', 15.249, 13.668],
  ['monoclinic ZrO2(-111)', baddeleyite, [-1, 1, 1], 4, 'Zr16O32', 44.507, 11.989],
])('%s', (_, source, indices, layerCount, formula, area, thickness) => {
  const { id } = cutTestSlab(source, indices, { layerCount }).terminations.find(
    ({ isStoichiometric }) => isStoichiometric,
  );
  const slab = cutTestSlab(source, indices, { layerCount, terminationId: id });
  test(`holds ${formula}`, () => expect(getFormula(slab.crystal)).toBe(formula));
  test(`has an area of ${area} Å²`, () => expect(getArea(slab.crystal)).toBeCloseTo(area, 2));
  test(`is ${thickness} Å thick`, () => expect(slab.thicknessAngstrom).toBeCloseTo(thickness, 2));
});

test('indices refer to the conventional cell when the crystal is a primitive cell', () => {
  const primitive = buildPrimitiveCell(platinum, findSymmetry(platinum));
  expect(computeCellParameters(cutTestSlab(primitive, [1, 0, 0]).crystal.lattice.vectors).gamma).toBeCloseTo(90);
});

test('(100) of the primitive cell itself is a close-packed plane', () => {
  const primitive = buildPrimitiveCell(platinum, findSymmetry(platinum));
  expect(getArea(cutTestSlab(primitive, [1, 0, 0], { usesGivenCell: true }).crystal)).toBeCloseTo(6.667, 2);
});

test('fixing two of four layers fixes the 18 lowest atoms of a 3×3 slab', () => {
  const { sites } = cutTestSlab(platinum, [1, 1, 1], { repeatA: 3, repeatB: 3, fixedLayerCount: 2 }).crystal;
  expect(sites.map(({ isFixed }) => isFixed)).toEqual(sites.map(({ position }) => position[2] < 0.5));
  expect(sites.filter(({ isFixed }) => isFixed)).toHaveLength(18);
});

test('the vacuum is the gap to the next image', () => {
  const { crystal, thicknessAngstrom } = cutTestSlab(platinum, [2, 1, 1], { vacuumAngstrom: 12 });
  expect(crystal.lattice.vectors[2][2] - thicknessAngstrom).toBeCloseTo(12);
});

test('SrTiO3(001) defaults to a symmetric slab and offers both faces', () => {
  const symmetricTerminations = cutTestSlab('Perovskite', [0, 0, 1]).terminations.slice(0, 2);
  expect(
    symmetricTerminations
      .map(({ topFormula, bottomFormula, isSymmetric }) => [topFormula, bottomFormula, isSymmetric])
      .sort(),
  ).toEqual([
    ['SrO', 'SrO', true],
    ['TiO2', 'TiO2', true],
  ]);
});

test.each([
  ['Rock salt', [1, 0, 0], false],
  ['Rock salt', [1, 1, 1], true],
  ['Zinc blende', [1, 1, 0], false],
  ['Zinc blende', [1, 1, 1], true],
  ['Wurtzite', [0, 0, 1], true],
  ['Wurtzite', [1, 0, 0], false],
  ['Fluorite', [1, 1, 1], false],
  ['Perovskite', [0, 0, 1], false],
  ['Perovskite', [1, 1, 0], true],
])('the default face of %s %j is polar: %s', (preset, indices, isPolar) => {
  expect(cutTestSlab(preset, indices).terminations[0].isPolar).toBe(isPolar);
});

test('a layer of wurtzite(0001) is one bilayer', () => {
  expect(getFormula(cutTestSlab('Wurtzite', [0, 0, 1], { layerCount: 3 }).crystal)).toBe('Ga3N3');
});

test('Si(111) is cut through the widely spaced bonds', () => {
  expect(cutTestSlab('Diamond', [1, 1, 1]).terminations[0].gapAngstrom).toBeCloseTo(2.352, 2);
});

test('a cut keeps every sulfate ion whole', () => {
  const { crystal } = cutTestSlab(barite, [2, 1, 0], { layerCount: 2 });
  const sulfurBonds = listEffectiveBonds(crystal).filter(
    ({ indexA, indexB }) =>
      [indexA, indexB]
        .map((index) => getMainElement(crystal.sites[index]))
        .sort()
        .join() === 'O,S',
  );
  expect(sulfurBonds).toHaveLength(4 * computeComposition(crystal.sites).S);
});

test('(000) is refused', () => {
  expect(() => cutTestSlab('FCC', [0, 0, 0])).toThrow('(0 0 0)');
});

test('more than 5,000 sites are refused', () => {
  expect(() => cutTestSlab('FCC', [1, 1, 1], { repeatA: 30, repeatB: 30, layerCount: 6 })).toThrow('5400 sites');
});

test.each([
  ['cell', [1, 1, 1]],
  ['supercell', [2, 1, 1]],
])('the indices of a %s in Pbnm are those of Pbnm, not of Pnma', (_, repeats) => {
  const setting = SPACE_GROUP_SETTINGS.find(({ hmSetting }) => hmSetting === 'P b n m');
  const olivineCations = expandCrystal(setting, createCell(4.756, 10.207, 5.98), [
    ['Mg', [0.9915, 0.2774, 0.25]],
    ['Si', [0.4262, 0.094, 0.25]],
  ]);
  const { crystal } = cutTestSlab(buildSupercell(olivineCations, repeats), [0, 1, 0]);
  expect(getArea(crystal)).toBeCloseTo(4.756 * 5.98);
});

test('a cell with a non-periodic axis is refused', () => {
  const film = { ...platinum, lattice: { ...platinum.lattice, periodicity: [true, true, false] } };
  expect(() => cutTestSlab(film, [1, 1, 1])).toThrow('non-periodic axis');
});
