import {
  ALUMINUM,
  createCell,
  expandCrystal,
  PEROVSKITE,
  ROCK_SALT,
  RUTILE,
  SILICON,
} from '../../../tests/support/crystals';
import {
  appendAtoms,
  createFcc111Slab,
  createSlab,
  displaceRandomly,
  findMaxShift,
  getPosition,
  measureAngle,
  measureDistance,
  relaxStructure,
} from '../../../tests/support/force-field-fixtures';
import { cutTestSlab } from '../../../tests/support/slabs';
import { computeAngleDegrees, subtractVectors } from '../geometry/vector';
import { buildSupercell } from '../structure/edits/supercell';
import { getStandardSetting } from '../symmetry/space-groups';

const { slab: PLATINUM, fccHollow } = createFcc111Slab('Pt', 3.924);
const CALCITE = expandCrystal(getStandardSetting(167), createCell(4.99, 4.99, 17.062, 90, 90, 120), [
  ['Ca', [0, 0, 0]],
  ['C', [0, 0, 0.25]],
  ['O', [0.2568, 0, 0.25]],
]);
/** A perovskite whose lead is shifted along [111], so that it bonds to three oxygen atoms on one side. */
const POLAR_PEROVSKITE = expandCrystal(getStandardSetting(1), createCell(4.1), [
  ['Pb', [0.1, 0.1, 0.1]],
  ['Zr', [0.5, 0.5, 0.5]],
  ['O', [0, 0.5, 0.5]],
  ['O', [0.5, 0, 0.5]],
  ['O', [0.5, 0.5, 0]],
]);
const GALLIUM_ARSENIDE = expandCrystal(getStandardSetting(216), createCell(5.653), [
  ['Ga', [0, 0, 0]],
  ['As', [0.25, 0.25, 0.25]],
]);

const GALENA = expandCrystal(getStandardSetting(225), createCell(5.936), [
  ['Pb', [0, 0, 0]],
  ['S', [0.5, 0.5, 0.5]],
]);
const CUPRITE = expandCrystal(getStandardSetting(224), createCell(4.27), [
  ['Cu', [0, 0, 0]],
  ['O', [0.25, 0.25, 0.25]],
]);
const LITHIUM_OXIDE = expandCrystal(getStandardSetting(225), createCell(4.62), [
  ['Li', [0.25, 0.25, 0.25]],
  ['O', [0, 0, 0]],
]);
/** A silicate chain along c, whose bridging oxygen atoms bind no cation. */
const CHAIN_SILICATE = expandCrystal(getStandardSetting(1), createCell(3.7, 12, 3.2), [
  ['Mg', [0.5, 0.25, 0]],
  ['O', [0, 0.25, 0]],
  ['Si', [0, 0.385, 0]],
  ['O', [0, 0.41, 0.5]],
]);

/** Its Cu–O distance of 2.66 Å is at the limit of a bond, so any displacement leaves some oxygen unbound. */
const COPPER_SUPEROXIDE = expandCrystal(getStandardSetting(47), createCell(2.266, 5.96, 6.564), [
  ['Cu', [0.5, 0, 0.5]],
  ['O', [0.5, 0, 0.0949]],
]);

/** Adds CO, slightly tilted, with its carbon at `height` Å above the point (x, y) of the surface. */
const addCarbonMonoxide = ([x, y], height) =>
  appendAtoms(PLATINUM, [
    ['C', [x + 0.05, y, height]],
    ['O', [x + 0.25, y + 0.1, height + 1.13]],
  ]);

test.each([
  ['Al(111)', createFcc111Slab('Al', 4.05).slab, 'metallic'],
  ['Al(100)', createSlab(ALUMINUM, [2, 2, 2]), 'metallic'],
  ['NaCl(100)', createSlab(ROCK_SALT, [2, 2, 2]), 'ionic'],
  ['SrTiO3(100)', createSlab(PEROVSKITE, [2, 2, 3]), 'ionic'],
  ['rutile (001)', createSlab(RUTILE, [2, 2, 3]), 'ionic'],
  ['calcite', CALCITE, 'ionic'],
  ['cuprite', CUPRITE, 'ionic'],
  ['Li2O(100)', createSlab(LITHIUM_OXIDE, [1, 1, 3]), 'ionic'],
  ['a chain silicate', CHAIN_SILICATE, 'ionic'],
  ['a superoxide', buildSupercell(COPPER_SUPEROXIDE, [3, 2, 2]), 'ionic'],
  ['a polar lead perovskite', POLAR_PEROVSKITE, 'ionic'],
])('%s, displaced by 0.02 Å, keeps its structure', (_, crystal, frameworkKind) => {
  const displaced = displaceRandomly(crystal, 0.02);
  const { structure, scope } = relaxStructure(displaced);
  expect([scope.frameworkKind, findMaxShift(structure, displaced)]).toEqual([frameworkKind, 0]);
});

test.each([
  ['silicon', SILICON],
  ['gallium arsenide', GALLIUM_ARSENIDE],
])('%s is a covalent network and is not held', (_, crystal) => {
  expect(relaxStructure(crystal).scope).toMatchObject({ frameworkKind: null, freeAtomCount: 8 });
});

test.each([
  ['PbS', GALENA],
  ['rutile', RUTILE],
  ['cuprite', CUPRITE],
])('every atom of a freshly cut (111) slab of %s is held', (_, crystal) => {
  expect(relaxStructure(cutTestSlab(crystal, [1, 1, 1]).crystal).scope.freeAtomCount).toBe(0);
});

test('a released framework moves', () => {
  const slab = createSlab(ROCK_SALT, [1, 1, 2]);
  expect(findMaxShift(relaxStructure(slab, { releasesFramework: true }).structure, slab)).toBeGreaterThan(0.05);
});

describe.each([
  ['an fcc hollow, 2 Å up', fccHollow, 2, 0.8],
  ['an fcc hollow, 1.3 Å up', fccHollow, 1.3, 0.8],
  ['a bridge', [fccHollow[0], 0], 1.6, 1.2],
  ['a top site', [0, 0], 2, 1.8],
])('CO on %s of Pt(111)', (_, site, height, minHeight) => {
  const { structure } = relaxStructure(addCarbonMonoxide(site, height));
  const [carbon, oxygen] = [27, 28].map((index) => getPosition(structure, index));

  test('stands upright', () => {
    expect(computeAngleDegrees(subtractVectors(oxygen, carbon), [0, 0, 1])).toBeLessThan(5);
  });

  test('stays bound above its site', () => {
    expect(Math.hypot(carbon[0] - site[0], carbon[1] - site[1])).toBeLessThan(0.1);
    expect(carbon[2]).toBeGreaterThan(minHeight);
    expect(measureDistance(structure, 0, 27)).toBeLessThan(2.2);
  });
});

test.each(['O', 'H', 'Pt'])('an added %s atom settles in the hollow of Pt(111)', (element) => {
  const { structure, scope } = relaxStructure(
    appendAtoms(PLATINUM, [[element, [fccHollow[0] + 0.05, fccHollow[1], 2]]]),
  );
  expect(scope.freeAtomCount).toBe(1);
  expect(measureDistance(structure, 27, 0)).toBeCloseTo(measureDistance(structure, 27, 1), 2);
  expect(getPosition(structure, 27)[2]).toBeGreaterThan(0.3);
  expect(measureDistance(structure, 27, 0)).toBeLessThan(element === 'Pt' ? 2.9 : 2.2);
});

test('an oxygen atom 2 Å above a hollow of Al(111), beyond any drawn bond, binds to it', () => {
  const {
    slab,
    fccHollow: [x, y],
  } = createFcc111Slab('Al', 4.05);
  expect(measureDistance(relaxStructure(appendAtoms(slab, [['O', [x, y, 2]]])).structure, 27, 0)).toBeLessThan(2);
});

test('water on a titanium atom of SrTiO3 relaxes while the lattice oxygen stays', () => {
  const slab = createSlab(PEROVSKITE, [2, 2, 2]);
  const [x, y, z] = [1.9525, 1.9525, 5.8575];
  const water = [
    ['O', [x, y, z + 2.1]],
    ['H', [x + 0.9, y, z + 2.5]],
    ['H', [x - 0.9, y + 0.1, z + 2.5]],
  ];
  const { structure, scope } = relaxStructure(appendAtoms(slab, water));
  expect(scope.freeAtomCount).toBe(3);
  expect(Math.abs(measureAngle(structure, 41, 40, 42) - 104.5)).toBeLessThan(3);
});

test('an element pair that is switched off does not bind an adsorbate', () => {
  const { structure } = relaxStructure(addCarbonMonoxide(fccHollow, 2), {
    bondPairs: { 'C-Pt': false, 'O-Pt': false },
  });
  expect(measureDistance(structure, 0, 27)).toBeGreaterThan(2.8);
});
