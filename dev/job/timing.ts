export interface TimedResult<Result> {
  readonly result: Result;
  readonly elapsedMs: number;
}

/** Calls `run` `repeatCount` times, at least once, and returns its last result and its median duration. */
export function measureMedian<Result>(run: () => Result, repeatCount: number): TimedResult<Result> {
  const durations: number[] = [];
  let result: Result;
  do {
    const startTime = performance.now();
    result = run();
    durations.push(performance.now() - startTime);
  } while (durations.length < repeatCount);
  durations.sort((first, second) => first - second);
  return { result, elapsedMs: durations[durations.length >> 1] };
}
