/** Where new atoms go, by the conventions of structure diagrams: zigzag chains, straight triple bonds, 30° steps. */
import { measureAngle, measureDistance, offsetPoint, type Point } from '../../geometry/point';
import { findMinimumBy } from '../../numbers';
import type { BondOrder } from '../../structure/types';
import { BOND_LENGTH, listAtomBonds, listNeighbors, updateAtom, type Drawing } from './drawing';

const SNAP_ANGLE = Math.PI / 6;
const FIRST_BOND_ANGLE = -Math.PI / 6;
const CHAIN_ANGLE = (2 * Math.PI) / 3;

/** Of the widest gap between bonds. Crowding decides among the gaps that are at least this wide. */
const WIDE_GAP_FRACTION = 0.75;

export function snapAngle(angle: number): number {
  return Math.round(angle / SNAP_ANGLE) * SNAP_ANGLE;
}

/** Grows with the number and nearness of the atoms around `point`. */
export function measureCrowding({ atoms }: Drawing, point: Point): number {
  return atoms.reduce((sum, atom) => sum + 1 / (1 + measureDistance(atom, point) ** 2), 0);
}

/** Whether an atom with these two bonds is sp-hybridized. */
function isLinear(firstOrder: BondOrder, secondOrder: BondOrder): boolean {
  return firstOrder + secondOrder >= 4;
}

function listWidestGapBisectors(angles: readonly number[]): number[] {
  const sortedAngles = [...angles].sort((first, second) => first - second);
  const gaps = sortedAngles.map((angle, index) => (sortedAngles[index + 1] ?? sortedAngles[0] + 2 * Math.PI) - angle);
  const minimumGap = WIDE_GAP_FRACTION * Math.max(...gaps);
  return gaps.flatMap((gap, index) => (gap >= minimumGap ? [sortedAngles[index] + gap / 2] : []));
}

function listBondAngles(drawing: Drawing, atomIndex: number): number[] {
  const atom = drawing.atoms[atomIndex];
  return listNeighbors(drawing, atomIndex).map((neighbor) => measureAngle(atom, drawing.atoms[neighbor]));
}

function selectLeastCrowdedAngle(drawing: Drawing, atomIndex: number, angles: readonly number[]): number {
  const atom = drawing.atoms[atomIndex];
  return findMinimumBy(angles, (angle) => measureCrowding(drawing, offsetPoint(atom, angle, BOND_LENGTH)));
}

/** The direction that points away from the atom's bonds. */
export function findOutwardAngle(drawing: Drawing, atomIndex: number): number {
  const angles = listBondAngles(drawing, atomIndex);
  if (angles.length === 0) return Math.PI / 2;
  return selectLeastCrowdedAngle(drawing, atomIndex, listWidestGapBisectors(angles));
}

export function findNextBondAngle(drawing: Drawing, atomIndex: number, order: BondOrder): number {
  const bonds = listAtomBonds(drawing, atomIndex);
  if (bonds.length === 0) return FIRST_BOND_ANGLE;
  if (bonds.length > 1 || isLinear(bonds[0].order, order)) return findOutwardAngle(drawing, atomIndex);

  const [angle] = listBondAngles(drawing, atomIndex);
  const [first, second] = [angle + CHAIN_ANGLE, angle - CHAIN_ANGLE];
  // Both turns are equally free after the first bond; the flatter one keeps the chain horizontal.
  if (drawing.atoms.length === 2) return Math.abs(Math.sin(first)) < Math.abs(Math.sin(second)) ? first : second;
  return selectLeastCrowdedAngle(drawing, atomIndex, [first, second]);
}

/** If the atom is sp-hybridized and has a terminal neighbor, rotates that neighbor into line. */
export function straightenLinearAtom(drawing: Drawing, atomIndex: number): Drawing {
  const bonds = listAtomBonds(drawing, atomIndex);
  if (bonds.length !== 2 || !isLinear(bonds[0].order, bonds[1].order)) return drawing;
  const neighbors = listNeighbors(drawing, atomIndex);
  const terminalIndex = neighbors.findLastIndex((neighbor) => listNeighbors(drawing, neighbor).length === 1);
  if (terminalIndex < 0) return drawing;
  const atom = drawing.atoms[atomIndex];
  const angle = measureAngle(drawing.atoms[neighbors[1 - terminalIndex]], atom);
  return updateAtom(drawing, neighbors[terminalIndex], offsetPoint(atom, angle, BOND_LENGTH));
}
