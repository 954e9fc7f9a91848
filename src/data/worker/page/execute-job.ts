import { JOBS, type JobName } from '../../../utils/jobs/registry';
import type { Job } from '../../../utils/jobs/types';
import { serializeError, type JobResponse, type RunRequest } from '../protocol';

const PROGRESS_INTERVAL_MS = 50;

/** Runs one job to its end, and passes its progress and then its result or error to `respond`. */
export function executeJob({ jobId, name, payload }: RunRequest, respond: (response: JobResponse) => void): void {
  const job = JOBS[name as JobName] as Job<unknown, unknown>;
  let lastReportTime = -Infinity;
  try {
    const result = job(payload, (progress) => {
      if (Date.now() - lastReportTime < PROGRESS_INTERVAL_MS) return;
      lastReportTime = Date.now();
      respond({ type: 'progress', jobId, payload: progress });
    });
    respond({ type: 'result', jobId, payload: result });
  } catch (error) {
    respond({ type: 'error', jobId, error: serializeError(error) });
  }
}
