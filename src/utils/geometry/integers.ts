/** Never negative. The divisor of 0 and n is |n|. */
export function computeGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? Math.abs(first) : computeGreatestCommonDivisor(second, first % second);
}
