import { computeDistance, mapVector, type Vector3 } from '../geometry/vector';
import type { SceneBounds } from './types';

export interface Box {
  readonly minimum: Vector3;
  readonly maximum: Vector3;
}

/** Returns the box around flat x, y, z arrays, or the origin if they are all empty. */
export function measureBox(pointSets: readonly Float32Array[]): Box {
  let [minX, minY, minZ] = [Infinity, Infinity, Infinity];
  let [maxX, maxY, maxZ] = [-Infinity, -Infinity, -Infinity];
  for (const points of pointSets) {
    for (let index = 0, length = points.length; index < length; index += 3) {
      const x = points[index];
      const y = points[index + 1];
      const z = points[index + 2];
      if (x < minX) minX = x;
      if (x > maxX) maxX = x;
      if (y < minY) minY = y;
      if (y > maxY) maxY = y;
      if (z < minZ) minZ = z;
      if (z > maxZ) maxZ = z;
    }
  }
  if (minX > maxX) return { minimum: [0, 0, 0], maximum: [0, 0, 0] };
  return { minimum: [minX, minY, minZ], maximum: [maxX, maxY, maxZ] };
}

export function computeBounds(pointSets: readonly Float32Array[], padding: number): SceneBounds {
  const { minimum, maximum } = measureBox(pointSets);
  const center = mapVector(minimum, (value, axis) => (value + maximum[axis]) / 2);
  return { pointSets, padding, center, radius: computeDistance(center, maximum) + padding };
}
