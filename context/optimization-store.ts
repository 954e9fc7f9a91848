/** One project's Optimise: runs the job, shows its frames as the preview, and commits one undoable edit. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isWorkerFailure, type ComputeClient } from '../src/data/worker/compute-client';
import type { StopReason } from '../src/utils/force-field/minimizer';
import { displaceSites, type OptimizationFrame } from '../src/utils/force-field/optimization-frame';
import type { OptimizationResult, OptimizationScope, OptimizationSnapshot } from '../src/utils/force-field/optimize';
import type { PairSwitches } from '../src/utils/structure/bonding/types';
import { updateSymmetry } from '../src/utils/structure/edits/broken-symmetry';
import { diffStructures } from '../src/utils/structure/patch';
import type { Structure } from '../src/utils/structure/types';
import type { ProjectStore } from './project-store';

/** `outdated`: the structure was edited during or after the run, or its project was closed. */
type OptimizationStatus = 'running' | StopReason | 'cancelled' | 'outdated' | 'failed';

export interface OptimizationState {
  readonly status: OptimizationStatus;
  /** What the viewport shows. Null before the first frame. */
  readonly snapshot: OptimizationSnapshot | null;
  /** As the latest frame of any run reported it. */
  readonly scope: OptimizationScope | null;
  readonly error: unknown;
}

interface RunOptions {
  readonly releasesFramework: boolean;
  /** Whether to animate a run that ended before it could be seen. */
  readonly isReplayed: boolean;
}

export interface OptimizationStore extends StoreApi<OptimizationState> {
  startRun(options: RunOptions): void;
  /** Keeps the last state that the job reported. */
  cancelRun(): void;
  /** Cancels the run and stops watching the project. */
  dispose(): void;
}

interface Run {
  readonly input: Structure;
  readonly controller: AbortController;
  /** The project's structure as this run last left it, and null while it commits. Any other outdates the run. */
  expectedStructure: Structure | null;
  latestSnapshot: OptimizationSnapshot | null;
  /** Set once the result is committed. */
  result: OptimizationResult | null;
  timer: ReturnType<typeof setTimeout> | null;
  readonly unsubscribe: () => void;
}

const REPLAY_INTERVAL_MS = 40;
/** Drawing a frame takes time in proportion to the atom count, so a large structure skips frames. */
const FRAME_DELAY_MS_PER_SITE = 0.1;
const STARTING_STATE = { status: 'running', snapshot: null, error: null } as const;

export function createOptimizationStore(projectStore: ProjectStore, compute: ComputeClient): OptimizationStore {
  const store = createStore<OptimizationState>(() => ({ ...STARTING_STATE, scope: null }));
  const { commitEdit, setPreview, addClosingListener } = projectStore.actions;
  let currentRun: Run | null = null;
  let ownPreview: Structure | null = null;

  const applyFrame = ({ input }: Run, frame: OptimizationFrame): Structure => ({
    ...input,
    sites: displaceSites(input, frame),
  });

  function showSnapshot(run: Run, snapshot: OptimizationSnapshot): void {
    ownPreview = applyFrame(run, snapshot.frame);
    setPreview(ownPreview);
    store.setState({ snapshot, scope: snapshot.scope });
  }

  function commitFrame(run: Run, frame: OptimizationFrame): void {
    run.expectedStructure = null;
    commitEdit('Optimise', updateSymmetry(run.input, diffStructures(run.input, applyFrame(run, frame))));
    run.expectedStructure = projectStore.getState().document?.structure ?? null;
  }

  function endRun(run: Run, state: Partial<OptimizationState>): void {
    run.controller.abort();
    if (run.timer !== null) clearTimeout(run.timer);
    if (ownPreview && projectStore.getState().preview === ownPreview) setPreview(null);
    store.setState(state);
  }

  function showProgress(run: Run, snapshot: OptimizationSnapshot): void {
    if (run.controller.signal.aborted) return;
    run.latestSnapshot = snapshot;
    run.timer ??= setTimeout(() => {
      run.timer = null;
      showSnapshot(run, run.latestSnapshot ?? snapshot);
    }, FRAME_DELAY_MS_PER_SITE * run.input.sites.length);
  }

  /** The result is already committed, so the replay only changes what is shown. */
  function replayFrames(
    run: Run,
    result: OptimizationResult,
    [frame, ...laterFrames]: readonly OptimizationFrame[],
  ): void {
    if (!frame) return endRun(run, { status: result.stopReason, snapshot: result, scope: result.scope });
    showSnapshot(run, { ...result, frame, energies: result.energies.slice(0, frame.stepCount + 1) });
    run.timer = setTimeout(() => replayFrames(run, result, laterFrames), REPLAY_INTERVAL_MS);
  }

  async function executeRun(
    run: Run,
    bondPairs: PairSwitches,
    { releasesFramework, isReplayed }: RunOptions,
  ): Promise<void> {
    const { signal } = run.controller;
    try {
      const input = { structure: run.input, bondPairs, releasesFramework };
      const onProgress = (snapshot: OptimizationSnapshot): void => showProgress(run, snapshot);
      const result = await compute.runJob('optimizeGeometry', input, { signal, onProgress });
      if (signal.aborted) return;
      if (run.timer !== null) clearTimeout(run.timer);
      run.result = result;
      commitFrame(run, result.frame);
      const shownStepCount = store.getState().snapshot?.frame.stepCount ?? -1;
      replayFrames(
        run,
        result,
        result.replayFrames.filter(({ stepCount }) => isReplayed && stepCount > shownStepCount),
      );
    } catch (error) {
      if (signal.aborted) return;
      const snapshot = isWorkerFailure(error) ? run.latestSnapshot : null;
      if (snapshot) commitFrame(run, snapshot.frame);
      endRun(run, { status: 'failed', snapshot, error });
    }
  }

  function cancelRun(): void {
    const run = currentRun;
    if (!run || run.controller.signal.aborted) return;
    if (run.result) return replayFrames(run, run.result, []);
    if (run.latestSnapshot) commitFrame(run, run.latestSnapshot.frame);
    endRun(run, { status: 'cancelled', snapshot: run.latestSnapshot });
  }

  function dispose(): void {
    cancelRun();
    currentRun?.unsubscribe();
    currentRun = null;
  }

  /** Returns the function that stops watching. */
  function watchProject(projectId: string): () => void {
    const removeClosingListener = addClosingListener(cancelRun);
    const unsubscribe = projectStore.subscribe(({ document }) => {
      const run = currentRun;
      if (!run || run.expectedStructure === null) return;
      if (document?.project.id === projectId && document.structure === run.expectedStructure) return;
      run.unsubscribe();
      endRun(run, { status: 'outdated', snapshot: null });
    });
    return () => {
      removeClosingListener();
      unsubscribe();
    };
  }

  function startRun(options: RunOptions): void {
    dispose();
    const { document } = projectStore.getState();
    if (!document) return;
    const run: Run = {
      input: document.structure,
      controller: new AbortController(),
      expectedStructure: document.structure,
      latestSnapshot: null,
      result: null,
      timer: null,
      unsubscribe: watchProject(document.project.id),
    };
    currentRun = run;
    store.setState(STARTING_STATE);
    void executeRun(run, document.project.display.bondPairs, options);
  }

  return { ...store, startRun, cancelRun, dispose };
}
