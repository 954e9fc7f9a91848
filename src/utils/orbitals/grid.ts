import type { Matrix3 } from '../geometry/matrix';
import type { Vector3 } from '../geometry/vector';

/** Point (i, j, k) is at origin + i·axes[0] + j·axes[1] + k·axes[2], in Å. */
export interface GridGeometry {
  readonly dimensions: Vector3;
  readonly origin: Vector3;
  readonly axes: Matrix3;
}

export interface ScalarGrid extends GridGeometry {
  /** In the order of a cube file: k varies fastest, then j, then i. */
  readonly values: Float32Array;
}

export interface ValueRange {
  readonly min: number;
  readonly max: number;
}

export function countPoints(dimensions: Vector3): number {
  return dimensions[0] * dimensions[1] * dimensions[2];
}

export function getPointIndex(dimensions: Vector3, [i, j, k]: Vector3): number {
  return (i * dimensions[1] + j) * dimensions[2] + k;
}

export function findValueRange(values: Float32Array): ValueRange {
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < values.length; index++) {
    if (values[index] < min) min = values[index];
    if (values[index] > max) max = values[index];
  }
  return { min, max };
}

/** Returns the largest magnitude on the six faces. A surface below that value reaches the edge of the grid. */
export function findBoundaryMagnitude({ dimensions, values }: ScalarGrid): number {
  const [iCount, jCount, kCount] = dimensions;
  let magnitude = 0;
  for (let i = 0; i < iCount; i++) {
    for (let j = 0; j < jCount; j++) {
      const isFaceRow = i === 0 || j === 0 || i === iCount - 1 || j === jCount - 1;
      const step = isFaceRow ? 1 : Math.max(1, kCount - 1);
      const rowOffset = (i * jCount + j) * kCount;
      for (let k = 0; k < kCount; k += step) magnitude = Math.max(magnitude, Math.abs(values[rowOffset + k]));
    }
  }
  return magnitude;
}
