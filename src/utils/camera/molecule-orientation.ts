import { IDENTITY_MATRIX, multiplyMatrixVector, type Matrix3 } from '../geometry/matrix';
import {
  addVectors,
  computeCentroid,
  computeCrossProduct,
  normalizeVector,
  readVector,
  removeComponent,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../geometry/vector';
import { createViewRotation, tiltView } from './orientation';

const MAX_SAMPLE_COUNT = 400;
const ITERATION_COUNT = 40;
/** Enough for depth to show, and for the atoms of a symmetric molecule not to hide each other. */
const YAW_DEGREES = -14;
const DEFAULT_PITCH_DEGREES = -20;
/** Å². Added to the diagonal, so that the iteration has a limit for a line or a point. */
const REGULARIZATION = 1e-6;

function computeCovariance(points: readonly Vector3[]): Matrix3 {
  const centroid = computeCentroid(points);
  const offsets = points.map((point) => subtractVectors(point, centroid));
  const computeRow = (axis: number): Vector3 =>
    offsets.reduce(
      (sum, offset) => addVectors(sum, scaleVector(offset, offset[axis] / points.length)),
      scaleVector(IDENTITY_MATRIX[axis], REGULARIZATION),
    );
  return [computeRow(0), computeRow(1), computeRow(2)];
}

/**
 * The opening view of a molecule with flat x, y, z `positions`: its longest principal axis across the screen and its
 * flattest side toward the viewer, tilted back by `pitchDegrees`. The axes are found by orthogonal iteration.
 */
export function createMoleculeRotation(positions: ArrayLike<number>, pitchDegrees = DEFAULT_PITCH_DEGREES): Matrix3 {
  const pointCount = positions.length / 3;
  if (pointCount === 0) return tiltView(IDENTITY_MATRIX, YAW_DEGREES, pitchDegrees);
  const sampleCount = Math.min(pointCount, MAX_SAMPLE_COUNT);
  const covariance = computeCovariance(
    Array.from({ length: sampleCount }, (_, index) =>
      readVector(positions, Math.floor((index * pointCount) / sampleCount)),
    ),
  );

  // Start slightly off the Cartesian axes, which are often exact eigenvectors.
  let right: Vector3 = [1, 0.013, 0.007];
  let up: Vector3 = [0.011, 1, 0.017];
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    right = normalizeVector(multiplyMatrixVector(covariance, right));
    up = normalizeVector(removeComponent(multiplyMatrixVector(covariance, up), right));
  }
  return tiltView(createViewRotation(computeCrossProduct(right, up), up), YAW_DEGREES, pitchDegrees);
}
