import { computeCrossProduct, computeDotProduct, readVector, scaleVector, type Vector3 } from './vector';

/** Three rows. */
export type Matrix3 = readonly [Vector3, Vector3, Vector3];

export const IDENTITY_MATRIX: Matrix3 = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

export function mapRows(matrix: Matrix3, transform: (row: Vector3, rowIndex: number) => Vector3): Matrix3 {
  return [transform(matrix[0], 0), transform(matrix[1], 1), transform(matrix[2], 2)];
}

export function scaleMatrix(matrix: Matrix3, factor: number): Matrix3 {
  return mapRows(matrix, (row) => scaleVector(row, factor));
}

/** Reads the first nine of `values`, row by row. */
export function readMatrix(values: ArrayLike<number>): Matrix3 {
  return [readVector(values, 0), readVector(values, 1), readVector(values, 2)];
}

/** Returns matrix · vector, with `vector` as a column. */
export function multiplyMatrixVector(matrix: Matrix3, vector: Vector3): Vector3 {
  return [
    computeDotProduct(matrix[0], vector),
    computeDotProduct(matrix[1], vector),
    computeDotProduct(matrix[2], vector),
  ];
}

/** Returns vector · matrix, with `vector` as a row. With lattice vectors as rows, this maps fractional to Cartesian. */
export function multiplyVectorMatrix(vector: Vector3, matrix: Matrix3): Vector3 {
  const a = matrix[0];
  const b = matrix[1];
  const c = matrix[2];
  return [
    vector[0] * a[0] + vector[1] * b[0] + vector[2] * c[0],
    vector[0] * a[1] + vector[1] * b[1] + vector[2] * c[1],
    vector[0] * a[2] + vector[1] * b[2] + vector[2] * c[2],
  ];
}

export function multiplyMatrices(left: Matrix3, right: Matrix3): Matrix3 {
  return mapRows(left, (row) => multiplyVectorMatrix(row, right));
}

export function transposeMatrix([a, b, c]: Matrix3): Matrix3 {
  return [
    [a[0], b[0], c[0]],
    [a[1], b[1], c[1]],
    [a[2], b[2], c[2]],
  ];
}

export function computeDeterminant([a, b, c]: Matrix3): number {
  return computeDotProduct(a, computeCrossProduct(b, c));
}

export function invertMatrix(matrix: Matrix3): Matrix3 {
  const [a, b, c] = matrix;
  const cofactors: Matrix3 = [computeCrossProduct(b, c), computeCrossProduct(c, a), computeCrossProduct(a, b)];
  return transposeMatrix(scaleMatrix(cofactors, 1 / computeDeterminant(matrix)));
}
