import { measureDistance, measureDistanceToSegment, type Point } from '../../geometry/point';
import { BOND_LENGTH, findNearestAtomIndex, type Drawing } from './drawing';

/** The path of one finger, in drawing units. A tap has one point. */
export interface Stroke {
  readonly points: readonly Point[];
  /** How far from an atom or a bond a touch still hits it. */
  readonly hitRadius: number;
}

export interface Target {
  readonly kind: 'atom' | 'bond';
  readonly index: number;
}

/** The fraction of a bond's length, at each end, that belongs to the atom. */
const ATOM_FRACTION = 0.32;

export function isTap({ points }: Stroke): boolean {
  return points.length === 1;
}

export function getEndPoint({ points }: Stroke): Point {
  return points[points.length - 1];
}

/** An atom has priority near the ends of a bond and the bond in its middle, so both can be hit at any zoom. */
export function findTarget(drawing: Drawing, point: Point, hitRadius: number): Target | null {
  const { atoms, bonds } = drawing;
  const atomIndex = findNearestAtomIndex(drawing, point, Math.max(hitRadius, ATOM_FRACTION * BOND_LENGTH));
  const atom: Target | null = atomIndex >= 0 ? { kind: 'atom', index: atomIndex } : null;

  const distances = bonds.map(({ from, to }) => measureDistanceToSegment(point, atoms[from], atoms[to]));
  const bondIndex = distances.indexOf(Math.min(...distances, hitRadius));
  if (bondIndex < 0) return atom;
  const bond: Target = { kind: 'bond', index: bondIndex };
  if (!atom) return bond;

  const [fromDistance, toDistance] = [bonds[bondIndex].from, bonds[bondIndex].to].map((index) =>
    Math.sqrt(Math.max(0, measureDistance(point, atoms[index]) ** 2 - distances[bondIndex] ** 2)),
  );
  const isNearEnd = Math.min(fromDistance, toDistance) < ATOM_FRACTION * (fromDistance + toDistance);
  return isNearEnd || measureDistance(point, atoms[atomIndex]) < distances[bondIndex] ? atom : bond;
}

export function findStartTarget(drawing: Drawing, { points, hitRadius }: Stroke): Target | null {
  return findTarget(drawing, points[0], hitRadius);
}
