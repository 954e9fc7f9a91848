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

export function isNearInteger(value: number, tolerance: number): boolean {
  return Math.abs(value - Math.round(value)) < tolerance;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Returns the first of the items with the lowest cost. `items` is not empty. */
export function findMinimumBy<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}
