/** The progress callback of a job that is called directly. */
export function ignoreProgress(): void {}
