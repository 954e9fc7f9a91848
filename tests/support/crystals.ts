// Small structures from the literature, for the tests of symmetry and edits.
import { buildCellVectors } from '../../src/utils/geometry/cell';
import {
  createBond,
  createCrystal,
  createLattice,
  createMolecule,
  createSite,
} from '../../src/utils/structure/structure';
import { computeOrbit } from '../../src/utils/symmetry/orbit';
import { getStandardSetting, listOperations } from '../../src/utils/symmetry/space-groups';

export function createCell(a, b = a, c = a, alpha = 90, beta = 90, gamma = 90) {
  return { a, b, c, alpha, beta, gamma };
}

/** `asymmetricUnit` is a list of [element, fractional position]. */
export function expandCrystal(setting, cell, asymmetricUnit) {
  const lattice = {
    ...createLattice(buildCellVectors(cell)),
    system: setting.crystalSystem,
    hallNumber: setting.hallNumber,
  };
  const sites = asymmetricUnit
    .flatMap(([element, position]) =>
      computeOrbit(position, listOperations(setting), lattice).map((image) => [element, image]),
    )
    .map(([element, position], id) => createSite(id, element, position));
  return createCrystal(lattice, sites);
}

export const ALUMINUM = expandCrystal(getStandardSetting(225), createCell(4.05), [['Al', [0, 0, 0]]]);

export const SILICON = expandCrystal(getStandardSetting(227), createCell(5.431), [['Si', [0.125, 0.125, 0.125]]]);

export const ROCK_SALT = expandCrystal(getStandardSetting(225), createCell(5.64), [
  ['Na', [0, 0, 0]],
  ['Cl', [0.5, 0.5, 0.5]],
]);

export const PEROVSKITE = expandCrystal(getStandardSetting(221), createCell(3.905), [
  ['Sr', [0, 0, 0]],
  ['Ti', [0.5, 0.5, 0.5]],
  ['O', [0, 0.5, 0.5]],
]);

export const RUTILE = expandCrystal(getStandardSetting(136), createCell(4.594, 4.594, 2.959), [
  ['Ti', [0, 0, 0]],
  ['O', [0.305, 0.305, 0]],
]);

/** α-quartz, P3₁21. */
export const QUARTZ = expandCrystal(getStandardSetting(152), createCell(4.916, 4.916, 5.405, 90, 90, 120), [
  ['Si', [0.4697, 0, 1 / 3]],
  ['O', [0.4135, 0.2669, 0.2142]],
]);

export const WATER = createMolecule(
  [createSite(0, 'O', [0, 0, 0]), createSite(1, 'H', [0.757, 0.586, 0]), createSite(2, 'H', [-0.757, 0.586, 0])],
  [createBond(0, 0, 1), createBond(1, 0, 2)],
);
