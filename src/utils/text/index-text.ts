/** Prints Miller indices. */
import { OVERBAR } from '../figure/figure';
import type { Vector3 } from '../geometry/vector';
import { formatNumber } from './number-text';

function formatIndex(index: number): string {
  return formatNumber(index, 2).replace('-', '−');
}

/** Returns "1 −1 0". */
export function formatIndices(hkl: Vector3): string {
  return hkl.map(formatIndex).join(' ');
}

/** Returns "110", or "1 −1 10" where the indices need separating. */
export function formatCompactIndices(hkl: Vector3): string {
  const parts = hkl.map(formatIndex);
  return parts.join(parts.every((part) => part.length === 1) ? '' : ' ');
}

/** For a figure: "110" with an overbar on each negative index, or "1 −1 10" where the indices need separating. */
export function formatIndexLabel(hkl: Vector3): string {
  if (!hkl.every((index) => Number.isInteger(index) && Math.abs(index) < 10)) return formatIndices(hkl);
  return hkl.map((index) => (index < 0 ? `${-index}${OVERBAR}` : index)).join('');
}

/** For a plane: "(111)" or "(1 −1 0)". */
export function formatMillerIndices(hkl: Vector3): string {
  return `(${formatCompactIndices(hkl)})`;
}

/** For a crystal form: "{111}" or "{1 −1 0}". */
export function formatFormIndices(hkl: Vector3): string {
  return `{${formatCompactIndices(hkl)}}`;
}
