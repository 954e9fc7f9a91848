import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { useServices } from '../../context/services';
import type { JobOptions } from '../data/worker/compute-client';
import type { InputOf, JobName, ProgressOf, ResultOf } from '../utils/jobs/registry';

export type JobState<Name extends JobName> =
  | { readonly status: 'idle' | 'cancelled' }
  | { readonly status: 'running'; readonly progress: ProgressOf<Name> | null }
  | { readonly status: 'done'; readonly result: ResultOf<Name> }
  | { readonly status: 'failed'; readonly error: unknown };

export interface ComputeJob<Name extends JobName> {
  readonly state: JobState<Name>;
  /** Cancels the previous run. Resolves to the result, or to null after a failure or cancellation; `state` says which. */
  readonly startJob: (input: InputOf<Name>) => Promise<ResultOf<Name> | null>;
  readonly cancelJob: () => void;
}

type WorkerChoice = JobOptions<never>['worker'];

const IDLE_STATE = { status: 'idle' } as const;
const STARTING_STATE = { status: 'running', progress: null } as const;

/** A job that the user starts. Unmounting cancels it. */
export function useComputeJob<Name extends JobName>(name: Name, worker?: WorkerChoice): ComputeJob<Name> {
  const { compute } = useServices();
  const [state, setState] = useState<JobState<Name>>(IDLE_STATE);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const startJob = useCallback(
    async (input: InputOf<Name>) => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const updateState = (nextState: JobState<Name>): void => {
        if (!signal.aborted) setState(nextState);
      };
      updateState(STARTING_STATE);
      try {
        const result = await compute.runJob(name, input, {
          signal,
          worker,
          onProgress: (progress) => updateState({ status: 'running', progress }),
        });
        updateState({ status: 'done', result });
        return signal.aborted ? null : result;
      } catch (error) {
        updateState({ status: 'failed', error });
        return null;
      }
    },
    [compute, name, worker],
  );

  const cancelJob = useCallback(() => {
    controllerRef.current?.abort();
    setState((current) => (current.status === 'running' ? { status: 'cancelled' } : current));
  }, []);

  return useMemo(() => ({ state, startJob, cancelJob }), [state, startJob, cancelJob]);
}

export interface JobResult<Name extends JobName> {
  /** Always belongs to the current `input`. */
  readonly state: JobState<Name>;
  readonly retryJob: () => void;
  readonly cancelJob: () => void;
}

/** A job that runs whenever the memoized `input` changes. Null runs nothing. */
export function useJobResult<Name extends JobName>(
  name: Name,
  input: InputOf<Name> | null,
  worker?: WorkerChoice,
): JobResult<Name> {
  const { state, startJob, cancelJob } = useComputeJob(name, worker);
  const [startedInput, setStartedInput] = useState<InputOf<Name> | null>(null);
  const retryJob = useCallback(() => {
    setStartedInput(input);
    if (input !== null) void startJob(input);
  }, [input, startJob]);
  useEffect(() => {
    const timer = setTimeout(retryJob);
    return () => {
      clearTimeout(timer);
      cancelJob();
    };
  }, [retryJob, cancelJob]);

  const currentState = startedInput === input ? state : STARTING_STATE;
  return { state: input === null ? IDLE_STATE : currentState, retryJob, cancelJob };
}
