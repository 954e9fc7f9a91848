import { useState } from 'react';

import type { JobName, ResultOf } from '../utils/jobs/registry';
import type { JobState } from './useComputeJob';

/** Keeps the last result of a job while the next one runs, so that a live preview does not blink. */
export function useLatestResult<Name extends JobName>(state: JobState<Name>): ResultOf<Name> | null {
  const [latestResult, setLatestResult] = useState<ResultOf<Name> | null>(null);
  if (state.status === 'done' && state.result !== latestResult) setLatestResult(state.result);
  return state.status === 'done' ? state.result : latestResult;
}
