import type { PeriodicCell } from '../geometry/cell';
import { multiplyVectorMatrix } from '../geometry/matrix';
import { findNeighbors } from '../geometry/neighbors';
import { addVectors, scaleVector, subtractVectors, type Vector3 } from '../geometry/vector';

export interface LateralNeighbor {
  readonly index: number;
  /** To the neighbor's periodic image, with the difference in height as z. */
  readonly vector: Vector3;
  /** In the plane. */
  readonly distance: number;
}

/** Lists, for each position in a surface frame, the others within `cutoffAngstrom` when seen from above. */
export function listLateralNeighbors(
  positions: readonly Vector3[],
  cell: PeriodicCell,
  cutoffAngstrom: number,
): LateralNeighbor[][] {
  const neighbors = positions.map((): LateralNeighbor[] => []);
  const flatPositions = Float64Array.from(positions.flatMap(([x, y]) => [x, y, 0]));
  findNeighbors(flatPositions, cell, cutoffAngstrom, (first, second, squaredDistance, offsetA, offsetB) => {
    const image = addVectors(positions[second], multiplyVectorMatrix([offsetA, offsetB, 0], cell.vectors));
    const vector = subtractVectors(image, positions[first]);
    const distance = Math.sqrt(squaredDistance);
    neighbors[first].push({ index: second, vector, distance });
    neighbors[second].push({ index: first, vector: scaleVector(vector, -1), distance });
  });
  return neighbors;
}
