export interface JobProgress {
  /** 0 to 1. */
  readonly fraction: number;
}

/** The worker forwards at most 20 reports a second and drops the rest. */
export type ProgressReporter<Progress extends JobProgress = JobProgress> = (progress: Progress) => void;

/**
 * A synchronous function that the worker runs. Its input, progress and result are JSON values, so typed arrays travel
 * as base64. Bulk data goes in a top-level `chunks: string[]` of the input or result, whose items (about 1 MB each)
 * cross the bridge one by one without being parsed.
 */
export type Job<Input, Result, Progress extends JobProgress = JobProgress> = (
  input: Input,
  reportProgress: ProgressReporter<Progress>,
) => Result;
