/** An inclusive range. */
export interface Limits {
  readonly minimum: number;
  readonly maximum: number;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Never negative. The divisor of 0 and n is |n|. */
export function computeGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? Math.abs(first) : computeGreatestCommonDivisor(second, first % second);
}
