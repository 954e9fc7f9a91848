/**
 * Bond orders and formal charges from connectivity and geometry. Each atom's neighbors and shape say how many π bonds
 * it can form, each bond's length says whether it can hold one, and a matching pairs them up. It works without
 * hydrogens, as in protein files, and on periodic graphs. Bonds to metals are single and use no valence.
 */
import { computeAngleDegrees, computeLength, scaleVector, type Vector3 } from '../../geometry/vector';
import type { BondOrder } from '../../structure/types';
import { getElement } from '../../tables/elements';
import { countValenceElectrons, getOctetValence } from '../topology/valence';
import { assignPiBonds, PI_PRIORITY, type AtomPair } from './pi-bonds';

export interface GeometricBond extends AtomPair {
  /** From atom `first` to atom `second`, in Å. */
  readonly vector: Vector3;
}

export interface PerceivedBonding {
  /** By bond. */
  readonly orders: BondOrder[];
  /** By atom. */
  readonly charges: number[];
}

interface Neighbor {
  readonly atom: Atom;
  readonly vector: Vector3;
  /** The bond's length over the sum of the covalent radii. */
  readonly lengthRatio: number;
}

interface Atom {
  readonly element: string;
  /** 0 for a metal. */
  readonly group: number;
  /** Without metals. */
  readonly neighbors: Neighbor[];
  isCoordinated: boolean;
  valence: number;
}

/** C–C up to 1.45 Å can be double where only the geometry tells, and up to 1.60 Å where hydrogens fix the valence. */
const MAX_DOUBLE_RATIO = 0.955;
const MAX_DOUBLE_RATIO_WITH_HYDROGENS = 1.05;
/** C–C up to 1.26 Å and C–N up to 1.22 Å. */
const MAX_TRIPLE_RATIO = 0.83;
/** C–O up to 1.31 Å is a carbonyl group and not a hydroxyl group whose hydrogen is missing. */
const MAX_CARBONYL_RATIO = 0.92;
const MIN_LINEAR_ANGLE_DEGREES = 155;
/** A tetrahedral atom has 328°, a carbon of C60 has 348°. */
const MIN_PLANAR_ANGLE_SUM_DEGREES = 342;

const { carbon, required, optional, charged } = PI_PRIORITY;

function computeLengthRatio(elements: readonly string[], { first, second, vector }: GeometricBond): number {
  const radiusSum = getElement(elements[first]).covalentRadius + getElement(elements[second]).covalentRadius;
  return computeLength(vector) / radiusSum;
}

function isLinear({ neighbors }: Atom): boolean {
  return computeAngleDegrees(neighbors[0].vector, neighbors[1].vector) > MIN_LINEAR_ANGLE_DEGREES;
}

function isPlanar({ neighbors }: Atom): boolean {
  const angles = neighbors.map(({ vector }, index) => computeAngleDegrees(vector, neighbors[(index + 1) % 3].vector));
  return angles[0] + angles[1] + angles[2] > MIN_PLANAR_ANGLE_SUM_DEGREES;
}

/** Sulfones, phosphates, perchlorates and the like: one π bond to each terminal atom, up to the group's valence. */
function countHypervalentPiBonds(atom: Atom): number {
  const { element, group, neighbors } = atom;
  if (getElement(element).period < 3 || group < 15 || neighbors.length < 2) return 0;
  const terminalCount = neighbors.filter(
    ({ atom: other }) => other.neighbors.length === 1 && (other.group === 16 || other.group === 15),
  ).length;
  const hasLonePair = neighbors.length === 2 || (neighbors.length === 3 && !isPlanar(atom));
  const maxCount = countValenceElectrons(getElement(element)) - (hasLonePair ? 2 : 0) - neighbors.length;
  const count = Math.min(terminalCount, maxCount);
  // Electrons stay paired, so the count has the parity of its maximum.
  return Math.max(0, count - ((maxCount - count) % 2));
}

function listPiPriorities(atom: Atom, hasHydrogens: boolean): number[] {
  const { group, neighbors } = atom;
  const hypervalentCount = countHypervalentPiBonds(atom);
  if (hypervalentCount > 0) return Array<number>(hypervalentCount).fill(required);
  if (neighbors.length === 0 || neighbors.length > 3) return [];
  const { lengthRatio } = neighbors[0];
  const isTerminal = neighbors.length === 1;
  const isTriple = isTerminal && lengthRatio < MAX_TRIPLE_RATIO;
  const heteroatomPriority = hasHydrogens && !atom.isCoordinated ? required : optional;

  if (group === 14) {
    if (neighbors.length === 3) return hasHydrogens || isPlanar(atom) ? [carbon] : [];
    return isTriple || (!isTerminal && isLinear(atom)) ? [carbon, carbon] : [carbon];
  }
  if (group === 15) {
    if (isTerminal) return isTriple ? [required, required] : [heteroatomPriority];
    if (neighbors.length === 2) return isLinear(atom) ? [required, charged] : [heteroatomPriority];
    return isPlanar(atom) ? [charged] : [];
  }
  if (group === 16) {
    if (!isTerminal) return neighbors.length === 2 && hasHydrogens ? [charged] : [];
    const isCarbonMonoxide = neighbors[0].atom.neighbors.length === 1 && neighbors[0].atom.element === 'C';
    if (isCarbonMonoxide && isTriple) return [required, charged];
    return [lengthRatio < MAX_CARBONYL_RATIO ? required : heteroatomPriority];
  }
  return [];
}

function isCation({ element, valence }: Atom): boolean {
  return (element === 'N' && valence === 4) || (element === 'O' && valence === 3);
}

/** An atom that lacks a bond is an anion only where hydrogens are listed, or where it balances a cation. */
function computeCharge(atom: Atom, hasHydrogens: boolean): number {
  const { element, group, neighbors, valence } = atom;
  if (isCation(atom)) return 1;
  if (element === 'B' && valence === 4) {
    const isInBorane = neighbors.some(
      ({ atom: other }) => other.element === 'B' || (other.group === 1 && other.valence > 1),
    );
    return isInBorane ? 0 : -1;
  }
  if (hasHydrogens && ((element === 'P' && valence === 4) || (element === 'S' && valence === 3))) return 1;
  // Hexafluorophosphate and its relatives.
  if (group === 15 && neighbors.length === 6 && neighbors.every((other) => other.atom.group === 17)) return -1;
  const isAzideEnd = neighbors.some((other) => isCation(other.atom) && other.atom.neighbors.length === 2);
  if (element === 'N' && valence === 2 && isAzideEnd) return -1;
  if (neighbors.length !== 1 || group < 14 || group > 16) return 0;
  if (valence !== getOctetValence(getElement(element), -1)) return 0;
  const { atom: center } = neighbors[0];
  const isOxoanion = hasHydrogens && !atom.isCoordinated && center.valence > center.neighbors.length;
  return isCation(center) || (isOxoanion && group === 16) ? -1 : 0;
}

export function perceiveBondOrders(elements: readonly string[], bonds: readonly GeometricBond[]): PerceivedBonding {
  const atoms = elements.map((element): Atom => ({
    element,
    group: getElement(element).isMetal ? 0 : (getElement(element).group ?? 0),
    neighbors: [],
    isCoordinated: false,
    valence: 0,
  }));
  const covalentBonds: (GeometricBond & { index: number; lengthRatio: number })[] = [];
  bonds.forEach((bond, index) => {
    const [first, second] = [atoms[bond.first], atoms[bond.second]];
    if (first.group === 0 || second.group === 0) {
      first.isCoordinated = second.isCoordinated = true;
      return;
    }
    const lengthRatio = computeLengthRatio(elements, bond);
    first.neighbors.push({ atom: second, vector: bond.vector, lengthRatio });
    second.neighbors.push({ atom: first, vector: scaleVector(bond.vector, -1), lengthRatio });
    covalentBonds.push({ ...bond, index, lengthRatio });
  });

  // Many files list no hydrogens, or only those on nitrogen and oxygen.
  const isHydrogenOnCarbon = (atom: Atom): boolean => atom.element === 'H' && atom.neighbors[0]?.atom.element === 'C';
  const hasHydrogens = !elements.includes('C') || atoms.some(isHydrogenOnCarbon);
  const maxRatio = hasHydrogens ? MAX_DOUBLE_RATIO_WITH_HYDROGENS : MAX_DOUBLE_RATIO;
  const candidates = covalentBonds
    .filter(({ first, second, lengthRatio }) => first !== second && lengthRatio < maxRatio)
    .sort((first, second) => first.lengthRatio - second.lengthRatio);
  const piCounts = assignPiBonds(
    atoms.map((atom) => listPiPriorities(atom, hasHydrogens)),
    candidates,
  );

  const orders = bonds.map((): BondOrder => 1);
  candidates.forEach(({ index }, candidateIndex) => {
    orders[index] = Math.min(1 + piCounts[candidateIndex], 3) as BondOrder;
  });
  for (const { first, second, index } of covalentBonds) {
    atoms[first].valence += orders[index];
    atoms[second].valence += orders[index];
  }
  return { orders, charges: atoms.map((atom) => computeCharge(atom, hasHydrogens)) };
}
