import { SILICON } from '../tests/support/crystals';
import { directComputeClient } from '../tests/support/direct-compute-client';
import { displaceRandomly, measureDistance } from '../tests/support/force-field-fixtures';
import { createTestStore } from '../tests/support/project-store';
import { DomainError } from '../src/utils/errors';
import { displaceSites } from '../src/utils/force-field/optimization-frame';
import { optimizeGeometry } from '../src/utils/force-field/optimize';
import { embedSmiles } from '../src/utils/molecule/embedding/embed';
import { replaceElement } from '../src/utils/structure/edits/change-sites';
import { createOptimizationStore } from './optimization-store';

const STRAINED_ETHANE = displaceRandomly(embedSmiles('CC'), 0.3);
const RESULT = optimizeGeometry({ structure: STRAINED_ETHANE });
const PROGRESS = { ...RESULT, frame: RESULT.replayFrames[2] };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a run whose job reports and ends only when the test says so, even after it was aborted. */
function startRun({ structure = STRAINED_ETHANE, isReplayed = false, compute = null } = {}) {
  const job = {};
  const manualCompute = {
    runJob: (_name, _input, options) =>
      new Promise((resolve, reject) => Object.assign(job, options, { resolve, reject })),
  };
  const { store: projectStore, actions, readStoredProject } = createTestStore();
  actions.createProject({ name: 'Test', source: 'blank', structure });
  const store = createOptimizationStore(projectStore, compute ?? manualCompute);
  store.startRun({ releasesFramework: false, isReplayed });
  const finishJob = async () => {
    job.resolve(RESULT);
    await jest.advanceTimersByTimeAsync(0);
  };
  const reportProgress = async () => {
    job.onProgress(PROGRESS);
    await jest.advanceTimersByTimeAsync(10);
  };
  return { store, actions, job, finishJob, reportProgress, readStoredProject, getProject: projectStore.getState };
}

test('progress is shown as the preview and leaves the structure alone', async () => {
  const { reportProgress, getProject } = startRun();
  await reportProgress();
  expect(getProject().preview.sites).toEqual(displaceSites(STRAINED_ETHANE, PROGRESS.frame));
  expect(getProject().document.structure).toBe(STRAINED_ETHANE);
});

test('the result is one undoable edit', async () => {
  const { reportProgress, finishJob, actions, getProject } = startRun();
  await reportProgress();
  await finishJob();
  expect(measureDistance(getProject().document.structure, 0, 1)).toBeCloseTo(1.519, 2);
  actions.undoEdit();
  expect(getProject()).toMatchObject({ document: { structure: STRAINED_ETHANE }, undoStack: [], preview: null });
});

test.each(['cancelRun', 'dispose'])('%s stops the job and keeps its last state as one edit', async (method) => {
  const { store, job, reportProgress, finishJob, getProject } = startRun();
  await reportProgress();
  store[method]();
  await finishJob();
  expect(job.signal.aborted).toBe(true);
  expect(getProject().document.structure.sites).toEqual(displaceSites(STRAINED_ETHANE, PROGRESS.frame));
  expect(getProject()).toMatchObject({ undoStack: [{ label: 'Optimise' }], preview: null });
});

test('cancelling before the first frame changes nothing', () => {
  const { store, getProject } = startRun();
  store.cancelRun();
  expect([store.getState().status, getProject().undoStack]).toEqual(['cancelled', []]);
});

test('an edit during the run is not overwritten by its result', async () => {
  const { store, actions, reportProgress, finishJob, getProject } = startRun();
  await reportProgress();
  actions.commitEdit('Replace', replaceElement(STRAINED_ETHANE, [0], 'Si'));
  const edited = getProject().document.structure;
  await reportProgress();
  await finishJob();
  store.dispose();
  expect(getProject().document.structure).toBe(edited);
  expect([store.getState().status, getProject().preview]).toEqual(['outdated', null]);
});

test('the result does not land in another project, even one with the same structure', async () => {
  const { store, actions, reportProgress, finishJob, getProject } = startRun();
  await reportProgress();
  actions.createProject({ name: 'Other', source: 'blank', structure: STRAINED_ETHANE });
  await finishJob();
  store.dispose();
  expect(getProject().document.structure).toBe(STRAINED_ETHANE);
});

test('opening another project saves the last state of the run', async () => {
  const { actions, reportProgress, readStoredProject, getProject } = startRun();
  await reportProgress();
  const { id } = getProject().document.project;
  actions.createProject({ name: 'Other', source: 'blank', structure: SILICON });
  expect((await readStoredProject(id)).structure.sites).toEqual(displaceSites(STRAINED_ETHANE, PROGRESS.frame));
});

test('a restart in the middle of a run finds the structure from before it', async () => {
  const { reportProgress, readStoredProject } = startRun();
  await reportProgress();
  expect((await readStoredProject()).structure).toEqual(STRAINED_ETHANE);
});

test('a killed worker leaves the last state as one edit', async () => {
  const { job, reportProgress, getProject } = startRun();
  await reportProgress();
  job.reject(new DomainError('worker-terminated', 'the WebView was terminated'));
  await jest.advanceTimersByTimeAsync(0);
  expect(getProject().document.structure.sites).toEqual(displaceSites(STRAINED_ETHANE, PROGRESS.frame));
  expect(getProject().undoStack).toMatchObject([{ label: 'Optimise' }]);
});

test('a failed job clears the preview and keeps its error', async () => {
  const { store, job, reportProgress, getProject } = startRun();
  await reportProgress();
  const error = new DomainError('worker-failed', 'the worker was terminated');
  job.reject(error);
  await jest.advanceTimersByTimeAsync(0);
  expect([store.getState().error, getProject().preview]).toEqual([error, null]);
});

test('a quick run is saved at once and replayed from its first frame', async () => {
  const { store, finishJob, getProject } = startRun({ isReplayed: true });
  await finishJob();
  expect([getProject().undoStack.length, getProject().preview.sites]).toEqual([1, STRAINED_ETHANE.sites]);
  await jest.advanceTimersByTimeAsync(5_000);
  expect([store.getState().status, getProject().preview]).toEqual(['converged', null]);
});

test('a crystal whose atoms relax away from its space group is relabelled P1', async () => {
  const { getProject } = startRun({ structure: displaceRandomly(SILICON, 0.05), compute: directComputeClient });
  await jest.advanceTimersByTimeAsync(100);
  expect(getProject().document.structure.lattice.hallNumber).toBe(1);
});
