/** Splits a salt or solvate into its molecules, and sets them side by side again. */
import {
  addVectors,
  computeCentroid,
  computeDistance,
  computeDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../geometry/vector';
import { createMolecularGraph, findComponents } from '../topology/graph';
import type { MoleculeSpecification } from './types';

export interface Fragment {
  /** The index in the whole molecule of each atom of `specification`. */
  readonly atomIndices: readonly number[];
  readonly specification: MoleculeSpecification;
}

export interface PositionedAtom {
  readonly position: Vector3;
  readonly charge: number;
}

const CONTACT_DISTANCE_ANGSTROM = 3;
const GRID_STEPS = [-3, -1, 1, 3];
const APPROACH_DIRECTIONS = GRID_STEPS.flatMap((x) =>
  GRID_STEPS.flatMap((y) => GRID_STEPS.map((z) => normalizeVector([x, y, z]))),
);

/** Returns the connected parts, the largest first. */
export function splitFragments(molecule: MoleculeSpecification): Fragment[] {
  const components = findComponents(createMolecularGraph(molecule.atoms, molecule.bonds));
  return components
    .map(({ atoms }) => [...atoms].sort((first, second) => first - second))
    .sort((first, second) => second.length - first.length)
    .map((atomIndices) => {
      const localIndices = new Map(atomIndices.map((atom, index) => [atom, index]));
      const getLocalIndex = (atom: number): number => localIndices.get(atom) ?? -1;
      const selectConstraints = <Item extends { atoms: readonly number[] }>(items: readonly Item[]): Item[] =>
        items
          .filter(({ atoms }) => localIndices.has(atoms[0]))
          .map((item) => ({ ...item, atoms: item.atoms.map(getLocalIndex) }));
      const specification = {
        atoms: atomIndices.map((atom) => molecule.atoms[atom]),
        bonds: molecule.bonds
          .filter(({ indexA }) => localIndices.has(indexA))
          .map((bond) => ({ ...bond, indexA: getLocalIndex(bond.indexA), indexB: getLocalIndex(bond.indexB) })),
        chiralConstraints: selectConstraints(molecule.chiralConstraints).map((constraint) => ({
          ...constraint,
          center: constraint.center === undefined ? undefined : getLocalIndex(constraint.center),
        })),
        doubleBondConstraints: selectConstraints(molecule.doubleBondConstraints),
        coordinationConstraints: selectConstraints(molecule.coordinationConstraints),
      };
      return { atomIndices, specification };
    });
}

/** Returns how far `movingPoints` must go along `direction` until no later position overlaps `fixedPoints`. */
function computeClearance(
  fixedPoints: readonly Vector3[],
  movingPoints: readonly Vector3[],
  direction: Vector3,
): number {
  let clearance = 0;
  for (const fixedPoint of fixedPoints) {
    for (const movingPoint of movingPoints) {
      const separation = subtractVectors(fixedPoint, movingPoint);
      const along = computeDotProduct(separation, direction);
      const discriminant = CONTACT_DISTANCE_ANGSTROM ** 2 - computeDotProduct(separation, separation) + along * along;
      if (discriminant > 0) clearance = Math.max(clearance, along + Math.sqrt(discriminant));
    }
  }
  return clearance;
}

function computeCoulombEnergy(first: readonly PositionedAtom[], second: readonly PositionedAtom[]): number {
  let energy = 0;
  for (const { position, charge } of first.filter((atom) => atom.charge !== 0)) {
    for (const other of second) energy += (charge * other.charge) / computeDistance(position, other.position);
  }
  return energy;
}

/** Moves `fragment` to touch `placedAtoms` on the side with the lowest Coulomb energy or, if neutral, the nearest side. */
export function dockFragment(
  placedAtoms: readonly PositionedAtom[],
  fragment: readonly PositionedAtom[],
): readonly PositionedAtom[] {
  if (placedAtoms.length === 0) return fragment;
  const translateAtoms = (offset: Vector3): PositionedAtom[] =>
    fragment.map(({ position, charge }) => ({ position: addVectors(position, offset), charge }));
  const fixedPoints = placedAtoms.map(({ position }) => position);
  const origin = subtractVectors(
    computeCentroid(fixedPoints),
    computeCentroid(fragment.map(({ position }) => position)),
  );
  const movingPoints = translateAtoms(origin).map(({ position }) => position);
  const placements = APPROACH_DIRECTIONS.map((direction) => {
    const clearance = computeClearance(fixedPoints, movingPoints, direction);
    const atoms = translateAtoms(addVectors(origin, scaleVector(direction, clearance)));
    return { atoms, clearance, energy: computeCoulombEnergy(atoms, placedAtoms) };
  });
  placements.sort((first, second) => first.energy - second.energy || first.clearance - second.clearance);
  return placements[0].atoms;
}
