/** A camera is fitted again whenever a panel opens, so it is fitted to a few points that span a large structure. */
import { findExtremes } from '../geometry/extremes';
import { readVector, type Vector3 } from '../geometry/vector';
import { listSampleIndices } from '../random';

const MAX_EXACT_POINT_COUNT = 10_000;
const SAMPLE_POINT_COUNT = 1_000;
/** The axes and body diagonals, whose extremes are the corners that a sample would miss. */
const DIRECTIONS: readonly Vector3[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
  [1, 1, 1],
  [-1, 1, 1],
  [1, -1, 1],
  [1, 1, -1],
];

/** Returns a flat x, y, z array itself or, if it is long, its extreme points and a sample of the rest. */
export function reduceFitPoints(points: ArrayLike<number>): ArrayLike<number> {
  const pointCount = points.length / 3;
  if (pointCount <= MAX_EXACT_POINT_COUNT) return points;
  const extremeIndices = DIRECTIONS.flatMap((direction) => findExtremes(points, direction)).map(
    ({ pointIndex }) => pointIndex,
  );
  return [...extremeIndices, ...listSampleIndices(pointCount, SAMPLE_POINT_COUNT)].flatMap((index) =>
    readVector(points, index),
  );
}
