import type { Vector3 } from '../../geometry/vector';

/** Returns "{111}", or "{1 −1 0}" where the indices need separating. */
export function formatFormIndices(indices: Vector3): string {
  const parts = indices.map((index) => String(index).replace('-', '−'));
  return `{${parts.join(parts.every((part) => part.length === 1) ? '' : ' ')}}`;
}
