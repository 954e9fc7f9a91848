import {
  ANHYDRITE,
  createCubicCrystal,
  createUnbondedMolecule,
  GALENA,
  TRIPHYLITE,
} from '../../../../tests/support/bonding-structures';
import { ALUMINUM, PEROVSKITE, RUTILE, SILICON, WATER } from '../../../../tests/support/crystals';
import { buildSupercell } from '../edits/supercell';
import { createBond, getMainElement } from '../structure';
import { findDefaultBonds, listEffectiveBonds } from './bonds';
import { packVector, unpackOffset } from './packed-offset';
import { getPairKey } from './pair-table';

function countByPair(structure, bonds = listEffectiveBonds(structure)) {
  const counts = {};
  for (const { indexA, indexB } of bonds) {
    const key = getPairKey(getMainElement(structure.sites[indexA]), getMainElement(structure.sites[indexB]));
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

function countDefaultBonds(atoms) {
  const molecule = createUnbondedMolecule(atoms);
  return countByPair(molecule, findDefaultBonds(molecule));
}

describe('the distance rule', () => {
  test('gives each silicon atom four bonds', () => {
    expect(countByPair(SILICON)).toEqual({ 'Si-Si': 16 });
  });

  test.each([
    [1.74, 3],
    [1.76, 2],
  ])('bonds two bonded carbon atoms only below 1.15 × 1.52 Å: %d Å gives %d bonds', (distance, bondCount) => {
    const positions = [-1.5, 0, distance, distance + 1.5];
    expect(countDefaultBonds(positions.map((x) => ['C', [x, 0, 0]]))).toEqual({ 'C-C': bondCount });
  });

  test.each([
    [0.74, { 'H-H': 1 }],
    [0.85, {}],
  ])('bonds otherwise unbonded hydrogen atoms up to 1.35 × 0.62 Å: %d Å', (distance, expected) => {
    expect(
      countDefaultBonds([
        ['H', [0, 0, 0]],
        ['H', [distance, 0, 0]],
      ]),
    ).toEqual(expected);
  });

  test('gives aluminum twelve neighbors', () => {
    expect(countByPair(ALUMINUM)).toEqual({ 'Al-Al': 24 });
  });

  test('completes the octahedra of PbS', () => {
    expect(countByPair(GALENA)).toEqual({ 'Pb-S': 24 });
  });

  test('gives LiFePO4 FeO6, LiO6 and PO4', () => {
    expect(countByPair(TRIPHYLITE)).toEqual({ 'Fe-O': 24, 'Li-O': 24, 'O-P': 16 });
  });

  test('completes the shell of a metal with hydrogen only if it has no other ligand', () => {
    const hydride = [
      ['Mg', [0, 0, 0]],
      ['H', [1.9, 0, 0]],
      ['H', [-2.2, 0, 0]],
      ['C', [-3.3, 0, 0]],
    ];
    expect(countDefaultBonds(hydride)['H-Mg']).toBe(2);
    expect(countDefaultBonds([...hydride, ['O', [0, 2, 0]]])['H-Mg']).toBe(1);
  });

  test('bonds an atom to its own images', () => {
    const offsets = listEffectiveBonds(createCubicCrystal(3.1, [['Po', [0, 0, 0]]])).map((bond) => bond.imageOffset);
    expect(offsets.sort()).toEqual([
      [0, 0, 1],
      [0, 1, 0],
      [1, 0, 0],
    ]);
  });

  test('crosses no axis that is not periodic', () => {
    const slab = { ...ALUMINUM, lattice: { ...ALUMINUM.lattice, periodicity: [true, true, false] } };
    const bonds = listEffectiveBonds(slab);
    expect(bonds).toHaveLength(16);
    expect(bonds.every((bond) => bond.imageOffset[2] === 0)).toBe(true);
  });

  test('finds the same bonds for sites outside the cell', () => {
    const sites = RUTILE.sites.map((site) => ({
      ...site,
      position: site.position.map((value) => value + site.id - 2),
    }));
    expect(countByPair({ ...RUTILE, sites })).toEqual({ 'O-Ti': 12 });
  });

  test('does not bond the two positions of a split site', () => {
    const crystal = createCubicCrystal(10, [
      ['O', [0.5, 0.5, 0.5]],
      ['O', [0.55, 0.5, 0.5]],
    ]);
    const sites = crystal.sites.map((site) => ({ ...site, species: [{ element: 'O', occupancy: 0.5 }] }));
    expect(listEffectiveBonds({ ...crystal, sites })).toEqual([]);
  });

  test('derives no bonds in a cell so small that its atoms overlap', () => {
    const { sites } = buildSupercell(PEROVSKITE, [4, 4, 4]);
    expect(listEffectiveBonds({ ...createCubicCrystal(1, []), sites })).toEqual([]);
  });
});

describe('element pairs', () => {
  test('with the metal pairs on, each Sr of SrTiO3 has 8 Sr–Ti and 6 Sr–Sr bonds', () => {
    const bonds = listEffectiveBonds(PEROVSKITE, { 'Sr-Ti': true, 'Sr-Sr': true });
    expect(countByPair(PEROVSKITE, bonds)).toEqual({
      'O-Sr': 12,
      'O-Ti': 6,
      'Sr-Ti': 8,
      'Sr-Sr': 3,
    });
  });

  test('metal pairs that oxygen bridges start off', () => {
    expect(countByPair(PEROVSKITE)).toEqual({ 'O-Sr': 12, 'O-Ti': 6 });
  });

  test('the Ca–S contacts of a sulfate start off', () => {
    expect(countByPair(ANHYDRITE, listEffectiveBonds(ANHYDRITE, { 'Ca-S': true }))['Ca-S']).toBeGreaterThan(0);
    expect(countByPair(ANHYDRITE)).toEqual({ 'Ca-O': 32, 'O-S': 16 });
  });

  test('a less electronegative bridge leaves a metal–ligand pair on', () => {
    const molecule = createUnbondedMolecule([
      ['Ti', [0, 0, 0]],
      ['C', [2, 0, 0]],
      ['O', [1.9, 1.2, 0]],
    ]);
    expect(countByPair(molecule, findDefaultBonds(molecule))).toEqual({ 'C-O': 1, 'C-Ti': 1, 'O-Ti': 1 });
  });

  test('switches override the defaults', () => {
    const bonds = listEffectiveBonds(PEROVSKITE, { 'Sr-Ti': true, 'O-Sr': false });
    expect(countByPair(PEROVSKITE, bonds)).toEqual({ 'O-Ti': 6, 'Sr-Ti': 8 });
  });

  test('a supercell has the bonds of its cell, multiplied', () => {
    expect(countByPair(buildSupercell(TRIPHYLITE, [2, 3, 2]))).toEqual({ 'Fe-O': 288, 'Li-O': 288, 'O-P': 192 });
  });
});

describe('stored bonds', () => {
  const [derivedBond] = listEffectiveBonds(SILICON);
  const reversedBond = {
    ...createBond(0, derivedBond.indexB, derivedBond.indexA),
    imageOffset: derivedBond.imageOffset.map((value) => -value),
  };

  test('a molecule keeps its stored bonds at any length', () => {
    const sites = WATER.sites.map((site) => ({ ...site, position: site.position.map((value) => 5 * value) }));
    expect(countByPair({ ...WATER, sites })).toEqual({ 'H-O': 2 });
  });

  test('a molecule derives no bonds', () => {
    expect(listEffectiveBonds({ ...WATER, bonds: [] })).toEqual([]);
  });

  test('a removed bond suppresses the derived one, in either direction', () => {
    expect(listEffectiveBonds({ ...SILICON, bonds: [{ ...reversedBond, isRemoved: true }] })).toHaveLength(15);
  });

  test('a stored bond sets the order of the derived one', () => {
    const bonds = listEffectiveBonds({ ...SILICON, bonds: [{ ...reversedBond, order: 2 }] });
    expect(bonds).toHaveLength(16);
    expect(bonds.filter((bond) => bond.order === 2)).toEqual([{ ...derivedBond, order: 2 }]);
  });

  test('a manual bond to an image of its own site keeps its offset', () => {
    const bonds = listEffectiveBonds({ ...SILICON, bonds: [{ ...createBond(0, 0, 0), imageOffset: [0, 1, 0] }] });
    expect(bonds.find((bond) => bond.indexA === bond.indexB).imageOffset).toEqual([0, 1, 0]);
  });

  test('a manual bond shows although its pair starts off', () => {
    expect(countByPair({ ...PEROVSKITE, bonds: [createBond(0, 0, 1)] })['Sr-Ti']).toBe(1);
  });
});

test.each([[[0, 0, 0]], [[-1, 1, -1]], [[300, -2000, 7]]])('unpackOffset inverts packVector for %j', (offset) => {
  expect(unpackOffset(packVector(offset))).toEqual(offset);
});
