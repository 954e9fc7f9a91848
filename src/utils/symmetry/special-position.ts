import { computeWrappedDistance, wrapDifference, type PeriodicCell } from '../geometry/cell';
import { addVectors, computeCentroid, subtractVectors, type Vector3 } from '../geometry/vector';
import { applyOperation, type SymmetryOperation } from './operation';
import { MERGE_DISTANCE_ANGSTROM } from './orbit';

/** One pass can end close enough to a further symmetry element, and at most three meet in a point. */
const PASS_COUNT = 3;

/** Moves a position onto the symmetry elements next to it, so that 0.333, 0.667 becomes 1/3, 2/3. */
export function snapToSpecialPosition(
  position: Vector3,
  operations: readonly SymmetryOperation[],
  cell: PeriodicCell,
): Vector3 {
  let center = position;
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    const start = center;
    const offsets = operations
      .map((operation) => applyOperation(operation, start))
      .filter((image) => computeWrappedDistance(image, start, cell) < MERGE_DISTANCE_ANGSTROM)
      .map((image) => wrapDifference(subtractVectors(image, start)));
    center = addVectors(start, computeCentroid(offsets));
  }
  return center;
}
