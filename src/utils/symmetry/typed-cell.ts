/** A crystal reduced to what its symmetry depends on. */
import { wrapCoordinate } from '../geometry/cell';
import { invertMatrix, multiplyMatrices, type Matrix3 } from '../geometry/matrix';
import { ZERO_VECTOR, type Vector3 } from '../geometry/vector';
import type { Site, Species } from '../structure/types';

/** The sites of a fully periodic cell as the symmetry search sees them. */
export interface TypedCell {
  readonly vectors: Matrix3;
  /** Fractional, as a flat u, v, w array. */
  readonly positions: Float64Array;
  /** Sites of different types are never equivalent. */
  readonly types: Int32Array;
}

function getSpeciesKey(species: readonly Species[]): string {
  if (species.length === 1 && species[0].occupancy === 1) return species[0].element;
  return species
    .map(({ element, occupancy }) => element + occupancy.toFixed(3))
    .sort()
    .join();
}

/** Sites share a type when their elements and occupancies agree. */
export function createTypedCell(vectors: Matrix3, sites: readonly Site[]): TypedCell {
  const positions = new Float64Array(3 * sites.length);
  const types = new Int32Array(sites.length);
  const typeByKey = new Map<string, number>();
  for (let index = 0; index < sites.length; index++) {
    const { position, species } = sites[index];
    const key = getSpeciesKey(species);
    if (!typeByKey.has(key)) typeByKey.set(key, typeByKey.size);
    types[index] = typeByKey.get(key) ?? 0;
    positions[3 * index] = position[0];
    positions[3 * index + 1] = position[1];
    positions[3 * index + 2] = position[2];
  }
  return { vectors, positions, types };
}

/** Expresses the same sites in the basis `matrix` · `vectors`, with the origin moved to `origin`. */
export function changeBasis(cell: TypedCell, matrix: Matrix3, origin: Vector3 = ZERO_VECTOR): TypedCell {
  const [a, b, c] = invertMatrix(matrix);
  const positions = new Float64Array(cell.positions.length);
  for (let start = 0; start < positions.length; start += 3) {
    const u = cell.positions[start] - origin[0];
    const v = cell.positions[start + 1] - origin[1];
    const w = cell.positions[start + 2] - origin[2];
    for (let axis = 0; axis < 3; axis++) {
      positions[start + axis] = wrapCoordinate(u * a[axis] + v * b[axis] + w * c[axis]);
    }
  }
  return { vectors: multiplyMatrices(matrix, cell.vectors), positions, types: cell.types };
}
