/** Returns a generator of reproducible values in [0, 1): the linear congruential generator of Numerical Recipes. */
export function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

const GOLDEN_RATIO_FRACTION = (Math.sqrt(5) - 1) / 2;

/** Returns term `index` of the golden-ratio sequence, which covers [0, 1) evenly and has no period. */
export function getLowDiscrepancyValue(index: number): number {
  return (index * GOLDEN_RATIO_FRACTION) % 1;
}

/** Stratified sampling: one index from each equal interval, at an offset that cannot alias with the order of a supercell. */
export function listSampleIndices(itemCount: number, sampleCount: number): number[] {
  const step = itemCount / sampleCount;
  return Array.from({ length: sampleCount }, (_, index) => Math.floor((index + getLowDiscrepancyValue(index)) * step));
}
