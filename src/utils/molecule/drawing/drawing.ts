import { measureDistance, type Point } from '../../geometry/point';
import type { BondOrder } from '../../structure/types';

/** The unit of a drawing is one screen point at 100% zoom. */
export const BOND_LENGTH = 56;

/** Atoms closer than this are the same atom. */
const MERGE_DISTANCE = 0.3 * BOND_LENGTH;

export interface DrawnAtom extends Point {
  readonly element: string;
  readonly charge: number;
}

export type BondStereo = 'none' | 'wedge' | 'hash';

export interface BondStyle {
  readonly order: BondOrder;
  readonly stereo: BondStereo;
}

/** `from` and `to` are atom indices. A wedge or hash has its narrow end at `from`. */
export interface DrawnBond extends BondStyle {
  readonly from: number;
  readonly to: number;
}

/** An immutable 2D structure diagram, as plain JSON. Hydrogens are implicit unless they are drawn. */
export interface Drawing {
  readonly atoms: readonly DrawnAtom[];
  readonly bonds: readonly DrawnBond[];
}

export const EMPTY_DRAWING: Drawing = { atoms: [], bonds: [] };
export const SINGLE_BOND: BondStyle = { order: 1, stereo: 'none' };

export function listAtomBonds({ bonds }: Drawing, atomIndex: number): DrawnBond[] {
  return bonds.filter(({ from, to }) => from === atomIndex || to === atomIndex);
}

export function listNeighbors(drawing: Drawing, atomIndex: number): number[] {
  return listAtomBonds(drawing, atomIndex).map(({ from, to }) => (from === atomIndex ? to : from));
}

export function sumBondOrders(drawing: Drawing, atomIndex: number): number {
  return listAtomBonds(drawing, atomIndex).reduce((sum, { order }) => sum + order, 0);
}

/** Returns −1 if the atoms are not bonded. */
export function findBondIndex({ bonds }: Drawing, first: number, second: number): number {
  return bonds.findIndex(({ from, to }) => (from === first && to === second) || (from === second && to === first));
}

/** Returns −1 if no atom is within `maxDistance`. */
export function findNearestAtomIndex({ atoms }: Drawing, point: Point, maxDistance = MERGE_DISTANCE): number {
  const distances = atoms.map((atom) => measureDistance(atom, point));
  return distances.indexOf(Math.min(...distances, maxDistance));
}

/** The indices of every atom that a path of bonds joins to `atomIndex`, itself included. */
export function collectFragment(drawing: Drawing, atomIndex: number): Set<number> {
  const fragment = new Set([atomIndex]);
  for (const member of fragment) listNeighbors(drawing, member).forEach((neighbor) => fragment.add(neighbor));
  return fragment;
}

/** Reuses the atom that is already at `point`, if there is one. */
export function ensureAtom(drawing: Drawing, { x, y }: Point, element: string): [Drawing, atomIndex: number] {
  const existingIndex = findNearestAtomIndex(drawing, { x, y });
  if (existingIndex >= 0) return [drawing, existingIndex];
  return [{ ...drawing, atoms: [...drawing.atoms, { element, charge: 0, x, y }] }, drawing.atoms.length];
}

export function updateAtom(drawing: Drawing, atomIndex: number, changes: Partial<DrawnAtom>): Drawing {
  const atoms = drawing.atoms.map((atom, index) => (index === atomIndex ? { ...atom, ...changes } : atom));
  return { ...drawing, atoms };
}

/** Adds `bond`, or replaces the bond between its atoms. */
export function setBond(drawing: Drawing, bond: DrawnBond): Drawing {
  if (bond.from === bond.to) return drawing;
  const bondIndex = findBondIndex(drawing, bond.from, bond.to);
  const bonds = [...drawing.bonds];
  bonds[bondIndex >= 0 ? bondIndex : bonds.length] = bond;
  return { ...drawing, bonds };
}

export function removeAtoms({ atoms, bonds }: Drawing, atomIndices: readonly number[]): Drawing {
  const keptIndices = atoms.map((_, index) => index).filter((index) => !atomIndices.includes(index));
  return {
    atoms: keptIndices.map((index) => atoms[index]),
    bonds: bonds
      .map((bond) => ({ ...bond, from: keptIndices.indexOf(bond.from), to: keptIndices.indexOf(bond.to) }))
      .filter(({ from, to }) => from >= 0 && to >= 0),
  };
}
