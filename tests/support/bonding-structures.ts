// Structures whose coordination is known from the literature, for the tests of bonds and scenes.
import { createCrystal, createLattice, createMolecule, createSite } from '../../src/utils/structure/structure';
import { getStandardSetting } from '../../src/utils/symmetry/space-groups';
import { createCell, expandCrystal } from './crystals';

export const GALENA = expandCrystal(getStandardSetting(225), createCell(5.936), [
  ['Pb', [0, 0, 0]],
  ['S', [0.5, 0.5, 0.5]],
]);

export const FLUORITE = expandCrystal(getStandardSetting(225), createCell(5.463), [
  ['Ca', [0, 0, 0]],
  ['F', [0.25, 0.25, 0.25]],
]);

export const SPINEL = expandCrystal(getStandardSetting(227), createCell(8.08), [
  ['Mg', [0.125, 0.125, 0.125]],
  ['Al', [0.5, 0.5, 0.5]],
  ['O', [0.2625, 0.2625, 0.2625]],
]);

/** LiFePO₄. */
export const TRIPHYLITE = expandCrystal(getStandardSetting(62), createCell(10.332, 6.01, 4.692), [
  ['Li', [0, 0, 0]],
  ['Fe', [0.2822, 0.25, 0.9747]],
  ['P', [0.0949, 0.25, 0.4183]],
  ['O', [0.0968, 0.25, 0.7428]],
  ['O', [0.4571, 0.25, 0.206]],
  ['O', [0.1656, 0.0466, 0.2848]],
]);

/** CaSO₄, in Cmcm. */
export const ANHYDRITE = expandCrystal(getStandardSetting(63), createCell(6.995, 6.245, 6.993), [
  ['Ca', [0, 0.3476, 0.75]],
  ['S', [0, 0.1556, 0.25]],
  ['O', [0.1699, 0.0162, 0.25]],
  ['O', [0, 0.2975, 0.0819]],
]);

/** Solid CO₂, whose molecules lie on the corners and faces of the cell. */
export const DRY_ICE = expandCrystal(getStandardSetting(205), createCell(5.624), [
  ['C', [0, 0, 0]],
  ['O', [0.1185, 0.1185, 0.1185]],
]);

/** `atoms` is a list of [element, Cartesian position]. */
export function createUnbondedMolecule(atoms) {
  return createMolecule(
    atoms.map(([element, position], id) => createSite(id, element, position)),
    [],
  );
}

/** `atoms` is a list of [element, fractional position]. */
export function createCubicCrystal(edge, atoms) {
  const vectors = [
    [edge, 0, 0],
    [0, edge, 0],
    [0, 0, edge],
  ];
  return createCrystal(createLattice(vectors), createUnbondedMolecule(atoms).sites);
}
