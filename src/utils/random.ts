/** Returns a generator of reproducible values in [0, 1): the linear congruential generator of Numerical Recipes. */
export function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}
