import type { JobName, ResultOf } from '../utils/jobs/registry';
import type { JobState } from './useComputeJob';
import { useLatestValue } from './useLatestValue';

/** Keeps the last result of a job while the next one runs, so that a live preview does not blink. */
export function useLatestResult<Name extends JobName>(state: JobState<Name>): ResultOf<Name> | null {
  return useLatestValue(state.status === 'done' ? state.result : null);
}
