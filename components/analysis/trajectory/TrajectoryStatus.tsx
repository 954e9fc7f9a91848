import type { ReactElement } from 'react';

import { FailureMessage, JobStatus, type JobStatusSource } from '../JobStatus';

interface TrajectoryStatusProps {
  readonly job: JobStatusSource;
  /** Why the frames that the job needs could not be read, or null. */
  readonly loadError: unknown;
  readonly onReload: () => void;
}

export function TrajectoryStatus({ job, loadError, onReload }: TrajectoryStatusProps): ReactElement {
  return loadError ? (
    <FailureMessage title="Could not load the frames" error={loadError} onRetry={onReload} />
  ) : (
    <JobStatus job={job} />
  );
}
