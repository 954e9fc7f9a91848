import { computeGreatestCommonDivisor, isNearInteger } from '../numbers';
import { mapVector, type Vector3 } from './vector';

const MAX_DENOMINATOR = 10_000;
const INTEGER_TOLERANCE = 1e-5;

/** Returns the smallest integers in the proportion of the rational `indices`, which are not all 0, with their signs. */
export function reduceIndices(indices: Vector3): Vector3 {
  for (let denominator = 1; denominator <= MAX_DENOMINATOR; denominator++) {
    if (!indices.every((index) => isNearInteger(index * denominator, INTEGER_TOLERANCE))) continue;
    const integers = mapVector(indices, (index) => Math.round(index * denominator));
    const divisor = integers.reduce(computeGreatestCommonDivisor, 0);
    // Adding 0 turns −0 into 0.
    return mapVector(integers, (integer) => integer / divisor + 0);
  }
  throw new RangeError(`indices [${indices}] have no common denominator up to ${MAX_DENOMINATOR}`);
}
