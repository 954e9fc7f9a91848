import { formatCompactIndices } from '../../analysis/miller-indices';
import type { Vector3 } from '../../geometry/vector';

/** Returns "{111}", or "{1 −1 0}" where the indices need separating. */
export function formatFormIndices(indices: Vector3): string {
  return `{${formatCompactIndices(indices)}}`;
}
