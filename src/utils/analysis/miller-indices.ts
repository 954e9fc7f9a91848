/** Converts and compares Miller indices. */
import { multiplyMatrixVector, type Matrix3 } from '../geometry/matrix';
import { mapVector, subtractVectors, ZERO_VECTOR, type Vector3 } from '../geometry/vector';

/** Which cell the indices on screen refer to. */
export type IndexBasis = 'conventional' | 'cell';

/** One reflection in both bases. Conventional indices are fractional for a superstructure below the tolerance. */
export type MillerIndices = Readonly<Record<IndexBasis, Vector3>>;

/** A rank distinguishes indices up to ±2048 in steps of 1/16, within the 53 bits of a double. */
const RANK_STEPS_PER_INDEX = 16;
const RANK_RADIX = 2 ** 16;

/** Returns the indices in the cell whose vectors are `matrix` · the present vectors, without rounding error or −0. */
export function transformIndices(matrix: Matrix3, hkl: Vector3): Vector3 {
  return mapVector(multiplyMatrixVector(matrix, hkl), (index) => Math.round(index * 1e6) / 1e6 + 0);
}

/** Subtraction, unlike negation, gives no −0. */
export function negateIndices(hkl: Vector3): Vector3 {
  return subtractVectors(ZERO_VECTOR, hkl);
}

/**
 * Returns a number that identifies the indices. In a family it is lowest for the member that tables print: the fewest
 * negative indices, then descending h, k and l.
 */
export function rankIndices(h: number, k: number, l: number): number {
  const stepsH = Math.round(RANK_STEPS_PER_INDEX * h);
  const stepsK = Math.round(RANK_STEPS_PER_INDEX * k);
  const stepsL = Math.round(RANK_STEPS_PER_INDEX * l);
  const negativeCount = Number(stepsH < 0) + Number(stepsK < 0) + Number(stepsL < 0);
  return ((negativeCount * RANK_RADIX - stepsH) * RANK_RADIX - stepsK) * RANK_RADIX - stepsL;
}

/** Returns hkl or its inverse, whichever tables print. */
export function chooseFriedelMate(hkl: Vector3): Vector3 {
  const mate = negateIndices(hkl);
  return rankIndices(...hkl) <= rankIndices(...mate) ? hkl : mate;
}
