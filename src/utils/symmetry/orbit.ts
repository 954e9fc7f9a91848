import { computeWrappedDistance, wrapPosition, type PeriodicCell } from '../geometry/cell';
import type { Vector3 } from '../geometry/vector';
import { applyOperation, type SymmetryOperation } from './operation';

/** Symmetry images closer than this are one site. */
export const MERGE_DISTANCE_ANGSTROM = 0.1;

/** Returns the distinct images of a fractional position, wrapped into the cell. Their count is its multiplicity. */
export function computeOrbit(
  position: Vector3,
  operations: readonly SymmetryOperation[],
  cell: PeriodicCell,
): Vector3[] {
  const orbit: Vector3[] = [];
  for (const operation of operations) {
    const image = wrapPosition(applyOperation(operation, position), cell.periodicity);
    if (orbit.every((other) => computeWrappedDistance(image, other, cell) >= MERGE_DISTANCE_ANGSTROM))
      orbit.push(image);
  }
  return orbit;
}
