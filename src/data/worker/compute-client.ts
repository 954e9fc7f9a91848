import { DomainError } from '../../utils/errors';
import type { InputOf, JobName, ProgressOf, ResultOf } from '../../utils/jobs/registry';

export interface JobOptions<Progress> {
  /** Aborting rejects the job with the error code "job-cancelled". */
  readonly signal?: AbortSignal;
  readonly onProgress?: (progress: Progress) => void;
  /**
   * By default a job has a worker to itself, which cancelling terminates. The persistent worker runs short jobs in
   * order and keeps module state between them, until the system kills the WebView.
   */
  readonly worker?: 'persistent';
}

export interface ComputeClient {
  runJob<Name extends JobName>(
    name: Name,
    input: InputOf<Name>,
    options?: JobOptions<ProgressOf<Name>>,
  ): Promise<ResultOf<Name>>;
}

/** Whether the job failed for a reason other than its input, so that the same job may succeed on a retry. */
export function isWorkerFailure(error: unknown): boolean {
  return error instanceof DomainError && ['job-failed', 'worker-unavailable', 'worker-terminated'].includes(error.code);
}

export function createCancellationError(name: string): DomainError {
  return new DomainError('job-cancelled', `job ${name} was cancelled`);
}
