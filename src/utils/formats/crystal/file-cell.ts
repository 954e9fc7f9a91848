/** Checks and completes the cell that a file gives. */
import { DomainError } from '../../errors';
import { computeCellHeights, computeCellVolume, type PeriodicCell, type Periodicity } from '../../geometry/cell';
import { findExtremes } from '../../geometry/extremes';
import { mapRows, type Matrix3 } from '../../geometry/matrix';
import {
  AXES,
  computeCrossProduct,
  computeLength,
  findPerpendicular,
  normalizeVector,
  scaleVector,
  type Vector3,
} from '../../geometry/vector';

const VACUUM_ANGSTROM = 15;
/** No real crystal comes near these bounds, and a neighbor search beyond them would not finish. */
const MIN_CELL_HEIGHT_ANGSTROM = 0.3;
const MIN_VOLUME_PER_SITE_ANGSTROM3 = 0.3;
export const MAX_LENGTH_ANGSTROM = 100_000;

export function assertCellUsable(vectors: Matrix3, siteCount: number): void {
  const volume = computeCellVolume(vectors);
  const isUsable =
    volume >= MIN_VOLUME_PER_SITE_ANGSTROM3 * siteCount &&
    computeCellHeights(vectors).every((height) => height >= MIN_CELL_HEIGHT_ANGSTROM) &&
    vectors.every((vector) => computeLength(vector) <= MAX_LENGTH_ANGSTROM);
  if (isUsable) return;
  throw new DomainError(
    'file-degenerate-cell',
    `cell is degenerate: vectors ${JSON.stringify(vectors)} with volume ${volume} cannot hold ${siteCount} sites`,
  );
}

function computeExtent(positions: Float64Array, direction: Vector3): number {
  const [least, greatest] = findExtremes(positions, direction);
  return greatest.component - least.component;
}

/**
 * ASE writes slabs and wires with zero vectors. Each becomes a non-periodic axis, perpendicular to the others, as long
 * as the atoms' extent plus 15 Å. Returns null if all three are zero.
 */
export function completeCell(vectors: Matrix3, periodicity: Periodicity, positions: Float64Array): PeriodicCell | null {
  const isZero = vectors.map((vector) => computeLength(vector) === 0);
  if (isZero.every(Boolean)) return null;
  const rows = [...vectors];
  for (const axis of AXES.filter((index) => isZero[index])) {
    const others = [rows[(axis + 1) % 3], rows[(axis + 2) % 3]].filter((vector) => computeLength(vector) > 0);
    const direction =
      others.length === 2 ? normalizeVector(computeCrossProduct(others[0], others[1])) : findPerpendicular(others[0]);
    rows[axis] = scaleVector(direction, computeExtent(positions, direction) + VACUUM_ANGSTROM);
  }
  return {
    vectors: mapRows(vectors, (_, axis) => rows[axis]),
    periodicity: [periodicity[0] && !isZero[0], periodicity[1] && !isZero[1], periodicity[2] && !isZero[2]],
  };
}
