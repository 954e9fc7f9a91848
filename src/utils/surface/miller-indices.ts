/** Lattice planes. The plane (hkl) has the normal h a* + k b* + l c*. */
import { computeReciprocalVectors } from '../geometry/cell';
import { reduceIndices } from '../geometry/coprime-indices';
import {
  computeDeterminant,
  IDENTITY_MATRIX,
  multiplyMatrixVector,
  multiplyVectorMatrix,
  type Matrix3,
} from '../geometry/matrix';
import {
  computeAngleDegrees,
  computeDotProduct,
  mapVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../geometry/vector';
import { computeGreatestCommonDivisor } from '../numbers';

interface IndexSearch {
  readonly maxIndex: number;
  readonly toleranceDegrees: number;
}

const EXACT_SEARCH: IndexSearch = { maxIndex: 12, toleranceDegrees: 0.05 };
/** Finds the plane of a relaxed surface, whose atoms are not quite level. */
export const RUMPLED_SEARCH: IndexSearch = { maxIndex: 1, toleranceDegrees: 8 };

/** Keeps rounding errors from deciding between equally short bases, as in a hexagonal net. */
const GAUSS_TOLERANCE = 1e-6;

/** Returns the indices of the lattice plane with the Cartesian `normal`, or null if it has no small ones. */
export function findMillerIndices(
  vectors: Matrix3,
  normal: Vector3,
  { maxIndex, toleranceDegrees } = EXACT_SEARCH,
): Vector3 | null {
  const reciprocalVectors = computeReciprocalVectors(vectors);
  const components = multiplyMatrixVector(vectors, normal);
  const maxComponent = Math.max(...components.map(Math.abs));
  for (let largestIndex = 1; largestIndex <= maxIndex; largestIndex++) {
    const indices = mapVector(components, (value) => Math.round((value * largestIndex) / maxComponent));
    if (computeAngleDegrees(multiplyVectorMatrix(indices, reciprocalVectors), normal) <= toleranceDegrees)
      return reduceIndices(indices);
  }
  return null;
}

/** Gauss reduction: the two shortest vectors of a plane lattice, the shorter first, at 90° or more. */
function reducePlaneBasis(vectors: Matrix3, firstRow: Vector3, secondRow: Vector3): [Vector3, Vector3] {
  const multiplyRows = (u: Vector3, v: Vector3): number =>
    computeDotProduct(multiplyVectorMatrix(u, vectors), multiplyVectorMatrix(v, vectors));
  let [shorter, longer] = [firstRow, secondRow];
  for (;;) {
    if (multiplyRows(longer, longer) < multiplyRows(shorter, shorter) - GAUSS_TOLERANCE)
      [shorter, longer] = [longer, shorter];
    const ratio = multiplyRows(shorter, longer) / multiplyRows(shorter, shorter);
    if (Math.abs(ratio) <= 0.5 + GAUSS_TOLERANCE)
      return [shorter, ratio > GAUSS_TOLERANCE ? scaleVector(longer, -1) : longer];
    longer = subtractVectors(longer, scaleVector(shorter, Math.round(ratio)));
  }
}

/**
 * Returns a unimodular change of basis whose first two rows span the primitive cell of the plane with the coprime
 * `indices`, counterclockwise about its normal, and whose third row steps to the next lattice plane.
 */
export function findSurfaceBasis(vectors: Matrix3, indices: Vector3): Matrix3 {
  if (indices.reduce(computeGreatestCommonDivisor, 0) !== 1)
    throw new RangeError(`indices [${indices}] are not coprime`);
  // Euclid's algorithm on the number of planes that each row crosses.
  const countPlanes = (row: Vector3): number => computeDotProduct(row, indices);
  let stepRow = IDENTITY_MATRIX[2];
  const [firstRow, secondRow] = [IDENTITY_MATRIX[0], IDENTITY_MATRIX[1]].map((unitRow) => {
    let row = unitRow;
    while (countPlanes(row) !== 0) {
      const quotient = Math.trunc(countPlanes(stepRow) / countPlanes(row));
      [stepRow, row] = [row, subtractVectors(stepRow, scaleVector(row, quotient))];
    }
    return row;
  });
  stepRow = scaleVector(stepRow, countPlanes(stepRow));

  const [u, v] = reducePlaneBasis(vectors, firstRow, secondRow);
  const [a, b, c] = [u, v, stepRow].map((row) => multiplyVectorMatrix(row, vectors));
  return computeDeterminant([a, b, c]) > 0 ? [u, v, stepRow] : [v, u, stepRow];
}
