/** Cells as files give them, and the conversion of their atoms to sites. */
import { DomainError } from '../../errors';
import {
  computeCellHeights,
  computeCellVolume,
  wrapPosition,
  type PeriodicCell,
  type Periodicity,
} from '../../geometry/cell';
import { invertMatrix, mapRows, multiplyVectorMatrix, type Matrix3 } from '../../geometry/matrix';
import {
  AXES,
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  findPerpendicular,
  normalizeVector,
  readVector,
  scaleVector,
  type Vector3,
} from '../../geometry/vector';
import { applyFixedAxes } from '../../structure/fixed-axes';
import { createCrystal, createLattice, createMolecule, createSite } from '../../structure/structure';
import type { AxisFlags, Site, Structure } from '../../structure/types';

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
  let minimum = Infinity;
  let maximum = -Infinity;
  for (let index = 0; index < positions.length / 3; index++) {
    const projection = computeDotProduct(readVector(positions, index), direction);
    minimum = Math.min(minimum, projection);
    maximum = Math.max(maximum, projection);
  }
  return maximum - minimum;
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

/** One structure of a file that lists every atom, without symmetry. */
export interface AtomList {
  readonly elements: readonly string[];
  /** Cartesian x, y, z in Å. */
  readonly positions: Float64Array;
  readonly cell: PeriodicCell | null;
  /** By atom: its fixed coordinates. Null, or past the end, where the file gives none. */
  readonly fixedAxes: readonly (AxisFlags | null)[];
}

export function buildStructure({ elements, positions, cell, fixedAxes }: AtomList): Structure {
  const buildSites = (convertPosition: (position: Vector3) => Vector3): Site[] =>
    elements.map((element, index) => {
      const site = createSite(index, element, convertPosition(readVector(positions, index)));
      const flags = fixedAxes[index];
      return flags ? applyFixedAxes(site, flags) : site;
    });
  if (!cell) {
    return createMolecule(
      buildSites((position) => position),
      [],
    );
  }
  assertCellUsable(cell.vectors, elements.length);
  const inverse = invertMatrix(cell.vectors);
  return createCrystal(
    { ...createLattice(cell.vectors), periodicity: cell.periodicity },
    buildSites((position) => wrapPosition(multiplyVectorMatrix(position, inverse), cell.periodicity)),
  );
}
