/** Bases of a lattice. A change of basis is a matrix M, with new vectors = M · old vectors. */
import {
  computeDeterminant,
  IDENTITY_MATRIX,
  invertMatrix,
  mapRows,
  multiplyMatrices,
  multiplyMatrixVector,
  multiplyVectorMatrix,
  scaleMatrix,
  transposeMatrix,
  type Matrix3,
} from '../geometry/matrix';
import {
  addVectors,
  AXES,
  computeDistance,
  computeDotProduct,
  computeLength,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../geometry/vector';
import type { SymmetryOperation } from './operation';

/** Smaller changes of length are rounding errors, on which the reduction would never end. */
const MIN_SHORTENING = 1e-6;
const UNIT_STEPS = [-1, 0, 1];
export const NEAREST_LATTICE_POINTS = UNIT_STEPS.flatMap((a) =>
  UNIT_STEPS.flatMap((b) => UNIT_STEPS.map((c): Vector3 => [a, b, c])),
);

/** Returns the integer change of basis to the shortest (Minkowski-reduced) right-handed vectors. */
export function findReducedBasis(vectors: Matrix3): Matrix3 {
  const rows = [...IDENTITY_MATRIX];
  const getVector = (row: Vector3): Vector3 => multiplyVectorMatrix(row, vectors);
  const removeProjection = (row: Vector3, other: Vector3): Vector3 => {
    const direction = getVector(other);
    const ratio = computeDotProduct(getVector(row), direction) / computeDotProduct(direction, direction);
    return subtractVectors(row, scaleVector(other, Math.round(ratio)));
  };
  let isReduced = false;
  while (!isReduced) {
    isReduced = true;
    for (const axis of AXES) {
      const [row, second, third] = [rows[axis], rows[(axis + 1) % 3], rows[(axis + 2) % 3]];
      const diagonals = [addVectors(second, third), subtractVectors(second, third)];
      for (const other of [second, third, ...diagonals]) {
        const candidate = removeProjection(row, other);
        if (computeLength(getVector(candidate)) > computeLength(getVector(rows[axis])) - MIN_SHORTENING) continue;
        rows[axis] = candidate;
        isReduced = false;
      }
    }
  }
  const handedness = Math.sign(computeDeterminant(vectors));
  return scaleMatrix([rows[0], rows[1], rows[2]], handedness);
}

/** Returns a basis of the lattice that the unit vectors and `numerators` / `order` generate, by Euclid's algorithm. */
export function extendBasis(numerators: Vector3, order: number): Matrix3 {
  let remainder = numerators;
  return mapRows(IDENTITY_MATRIX, (unitVector, axis) => {
    let row = scaleVector(unitVector, order);
    while (remainder[axis] !== 0) {
      const quotient = Math.round(row[axis] / remainder[axis]);
      [row, remainder] = [remainder, subtractVectors(row, scaleVector(remainder, quotient))];
    }
    return scaleVector(row, 1 / order);
  });
}

/** Returns the rotations, acting on fractional columns, that keep the shape of a reduced basis. */
export function listLatticeRotations(vectors: Matrix3, toleranceAngstrom: number): Matrix3[] {
  const points = NEAREST_LATTICE_POINTS.map((indices) => ({ indices, vector: multiplyVectorMatrix(indices, vectors) }));
  const [imagesA, imagesB, imagesC] = vectors.map((axisVector) =>
    points.filter(({ vector }) => Math.abs(computeLength(vector) - computeLength(axisVector)) <= toleranceAngstrom),
  );
  const [distanceAB, distanceBC, distanceCA] = AXES.map((axis) =>
    computeDistance(vectors[axis], vectors[(axis + 1) % 3]),
  );
  const matchesDistance = (first: Vector3, second: Vector3, distance: number): boolean =>
    Math.abs(computeDistance(first, second) - distance) <= toleranceAngstrom;

  const rotations: Matrix3[] = [];
  for (const a of imagesA) {
    for (const b of imagesB.filter(({ vector }) => matchesDistance(a.vector, vector, distanceAB))) {
      for (const c of imagesC) {
        if (!matchesDistance(b.vector, c.vector, distanceBC) || !matchesDistance(c.vector, a.vector, distanceCA))
          continue;
        rotations.push(transposeMatrix([a.indices, b.indices, c.indices]));
      }
    }
  }
  return rotations.filter((rotation) => Math.abs(computeDeterminant(rotation)) === 1);
}

/** Expresses `operation` in the basis `matrix` · its own. */
export function transformOperation({ rotation, translation }: SymmetryOperation, matrix: Matrix3): SymmetryOperation {
  const toOldColumn = transposeMatrix(matrix);
  const toNewColumn = invertMatrix(toOldColumn);
  return {
    rotation: multiplyMatrices(toNewColumn, multiplyMatrices(rotation, toOldColumn)),
    translation: multiplyMatrixVector(toNewColumn, translation),
  };
}

/** Sorts `rows`, which are coefficients of `vectors`, by the length of the lattice vector that each gives. */
export function sortByLength(rows: readonly Vector3[], vectors: Matrix3): Vector3[] {
  const getLength = (row: Vector3): number => computeLength(multiplyVectorMatrix(row, vectors));
  return [...rows].sort((first, second) => getLength(first) - getLength(second));
}
