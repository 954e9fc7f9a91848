/** The cell that Miller indices on screen refer to. */
import { computeCellParameters } from '../geometry/cell';
import {
  computeDeterminant,
  IDENTITY_MATRIX,
  invertMatrix,
  mapRows,
  multiplyMatrices,
  type Matrix3,
} from '../geometry/matrix';
import { scaleVector } from '../geometry/vector';
import { computeGreatestCommonDivisor, isNearInteger } from '../numbers';
import { findSystemConstraints, type CrystalSystem } from './crystal-system';

const INTEGER_TOLERANCE = 1e-6;

/**
 * Returns the change of basis from the cell `vectors` to the cell of the indices. A conventional cell in any setting,
 * such as Pbnm or P2₁/n, keeps the axes under which it was published, and so does a supercell along those axes. Any
 * other cell is indexed in the standard one, `conventionalMatrix` · `vectors`.
 */
export function findIndexMatrix(vectors: Matrix3, conventionalMatrix: Matrix3, system: CrystalSystem): Matrix3 {
  const givenAxes = invertMatrix(conventionalMatrix);
  if (!givenAxes.flat().every((value) => isNearInteger(value, INTEGER_TOLERANCE))) return conventionalMatrix;
  const matrix = mapRows(IDENTITY_MATRIX, (row, axis) =>
    scaleVector(row, 1 / givenAxes[axis].map(Math.round).reduce(computeGreatestCommonDivisor, 0)),
  );
  const volumeRatio = Math.abs(computeDeterminant(multiplyMatrices(matrix, givenAxes)));
  const fitsSystem = findSystemConstraints(computeCellParameters(multiplyMatrices(matrix, vectors)), system);
  return Math.round(volumeRatio) === 1 && fitsSystem ? matrix : conventionalMatrix;
}

/** Whether `matrix` is `scale` times the identity. */
export function isUniformScale(matrix: Matrix3, scale: number): boolean {
  return matrix.every((row, rowIndex) =>
    row.every((value, axis) => Math.abs(value - (axis === rowIndex ? scale : 0)) < INTEGER_TOLERANCE),
  );
}
