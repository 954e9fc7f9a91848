/** Camera rotations. The rows of each matrix are the world directions of screen right, screen up and the viewer. */
import { IDENTITY_MATRIX, mapRows, multiplyMatrices, transposeMatrix, type Matrix3 } from '../geometry/matrix';
import {
  addVectors,
  computeAngleDegrees,
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  findPerpendicular,
  normalizeVector,
  RADIANS_PER_DEGREE,
  scaleVector,
  type Vector3,
} from '../geometry/vector';

/** Near this direction, the sites of the FCC, rock-salt and perovskite cells are farthest apart on screen. */
const OBLIQUE_YAW_DEGREES = -29;
const OBLIQUE_PITCH_DEGREES = 13;
/** In a hexagonal cell the yaw above would look almost along [210]. */
const HEXAGONAL_YAW_DEGREES = -17;
const HEXAGONAL_MIN_SKEW_DEGREES = 20;
const PARALLEL_TOLERANCE = 1e-9;

/** Returns the rotation with `direction` toward the viewer and `up` as nearly upward as that allows. */
export function createViewRotation(direction: Vector3, up: Vector3): Matrix3 {
  const toward = normalizeVector(direction);
  const side = computeCrossProduct(up, toward);
  const right = computeLength(side) > PARALLEL_TOLERANCE ? normalizeVector(side) : findPerpendicular(toward);
  return [right, computeCrossProduct(toward, right), toward];
}

/** Rotates the picture about `viewAxis`, given in view coordinates, by Rodrigues' formula. */
export function rotateView(rotation: Matrix3, viewAxis: Vector3, angleRadians: number): Matrix3 {
  const axis = normalizeVector(viewAxis);
  const cosine = Math.cos(angleRadians);
  const turn = mapRows(IDENTITY_MATRIX, (row) =>
    addVectors(
      addVectors(scaleVector(row, cosine), scaleVector(computeCrossProduct(row, axis), Math.sin(angleRadians))),
      scaleVector(axis, computeDotProduct(axis, row) * (1 - cosine)),
    ),
  );
  const [, up, toward] = multiplyMatrices(turn, rotation);
  // Orthonormalize, so that rounding errors do not accumulate over a long gesture.
  return createViewRotation(toward, up);
}

export function tiltView(rotation: Matrix3, yawDegrees: number, pitchDegrees: number): Matrix3 {
  const yawed = rotateView(rotation, [0, 1, 0], yawDegrees * RADIANS_PER_DEGREE);
  return rotateView(yawed, [1, 0, 0], pitchDegrees * RADIANS_PER_DEGREE);
}

/** The customary drawing of a cell with rows a, b, c: the ab plane horizontal, a to the front left, b to the right. */
export function createObliqueRotation([a, b, c]: Matrix3 = IDENTITY_MATRIX): Matrix3 {
  const normal = computeCrossProduct(a, b);
  const up = computeDotProduct(normal, c) < 0 ? scaleVector(normal, -1) : normal;
  const isHexagonal = Math.abs(computeAngleDegrees(a, b) - 90) > HEXAGONAL_MIN_SKEW_DEGREES;
  return tiltView(
    createViewRotation(a, up),
    isHexagonal ? HEXAGONAL_YAW_DEGREES : OBLIQUE_YAW_DEGREES,
    OBLIQUE_PITCH_DEGREES,
  );
}

/** The view with row `axis` of `vectors` toward the viewer: c is up along a and b, and a is to the right along c. */
export function createAxisRotation(vectors: Matrix3, axis: number): Matrix3 {
  const [a, , c] = vectors;
  return createViewRotation(vectors[axis], axis === 2 ? computeCrossProduct(c, a) : c);
}

/** Interpolates along the shortest turn; `fraction` runs from 0 at `start` to 1 at `end`. */
export function interpolateRotations(start: Matrix3, end: Matrix3, fraction: number): Matrix3 {
  const turn = multiplyMatrices(end, transposeMatrix(start));
  const cosine = (turn[0][0] + turn[1][1] + turn[2][2] - 1) / 2;
  if (cosine > 1 - PARALLEL_TOLERANCE) return end;

  // turn + turnᵀ − 2 cos θ I = 2 (1 − cos θ) n nᵀ gives the axis n at any angle, 180° included.
  const transposed = transposeMatrix(turn);
  const outerProduct = mapRows(turn, (row, index) =>
    addVectors(addVectors(row, transposed[index]), scaleVector(IDENTITY_MATRIX[index], -2 * cosine)),
  );
  const axis = normalizeVector(outerProduct.reduce((u, v) => (computeLength(v) > computeLength(u) ? v : u)));
  const skewPart: Vector3 = [turn[2][1] - turn[1][2], turn[0][2] - turn[2][0], turn[1][0] - turn[0][1]];
  return rotateView(start, axis, fraction * Math.atan2(computeDotProduct(skewPart, axis) / 2, cosine));
}
