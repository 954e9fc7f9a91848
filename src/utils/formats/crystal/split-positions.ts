/** A disordered atom just off a symmetry element, whose copies are too close together to be separate sites. */
import { computeWrappedDistance, type PeriodicCell } from '../../geometry/cell';
import type { Vector3 } from '../../geometry/vector';
import { isNearInteger } from '../../numbers';
import { applyOperation, type SymmetryOperation } from '../../symmetry/operation';
import { MERGE_DISTANCE_ANGSTROM } from '../../symmetry/orbit';
import { snapToSpecialPosition } from '../../symmetry/special-position';

/** Copies that are closer are one position, printed with few digits. */
const ROUNDING_DISTANCE_ANGSTROM = 0.02;
/** In sixths: 0.33 and 0.66 stand for thirds, however large the cell. */
const SIXTH_TOLERANCE = 0.045;

export interface SplitPosition {
  readonly center: Vector3;
  readonly copyCount: number;
}

function isRoundedSixth(value: number): boolean {
  return isNearInteger(6 * value, SIXTH_TOLERANCE) && Math.round(6 * value) % 3 !== 0;
}

/** Returns null unless distinct copies of `position` would merge into one site. */
export function findSplitPosition(
  position: Vector3,
  operations: readonly SymmetryOperation[],
  cell: PeriodicCell,
): SplitPosition | null {
  // Most shared sites are at exact eighths, whose copies coincide or are far apart.
  if (position.every((value) => Number.isInteger(8 * value)) || position.some(isRoundedSixth)) return null;
  const countImagesWithin = (point: Vector3, distance: number): number =>
    operations.filter((operation) => computeWrappedDistance(applyOperation(operation, point), point, cell) < distance)
      .length;
  const nearbyCount = countImagesWithin(position, MERGE_DISTANCE_ANGSTROM);
  const coincidentCount = nearbyCount === 1 ? 1 : countImagesWithin(position, ROUNDING_DISTANCE_ANGSTROM);
  if (nearbyCount === coincidentCount) return null;
  const center = snapToSpecialPosition(position, operations, cell);
  return { center, copyCount: countImagesWithin(center, ROUNDING_DISTANCE_ANGSTROM) / coincidentCount };
}
