import { buildSupercell } from '../src/utils/structure/edits/supercell';
import { selectSites } from '../src/utils/structure/selection';
import { ALUMINUM } from '../tests/support/crystals';
import { openWorkspace } from '../tests/support/workspace-stores';

const LARGE_CRYSTAL = buildSupercell(ALUMINUM, [10, 10, 10]);
const EVERY_SITE = selectSites(LARGE_CRYSTAL.sites.map(({ id }) => id));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a small edit of a large structure applies at once', () => {
  const { actions } = openWorkspace(LARGE_CRYSTAL);
  actions.deleteSelection(selectSites([0]));
  expect(actions.getStructure().sites).toHaveLength(3_999);
});

test('a large edit asks for progress before it starts', () => {
  const { actions, workspaceStore } = openWorkspace(LARGE_CRYSTAL);
  actions.deleteSelection(EVERY_SITE);
  expect([workspaceStore.getState().pendingTaskCount, actions.getStructure().sites.length]).toEqual([1, 4_000]);
  jest.runOnlyPendingTimers();
  expect([workspaceStore.getState().pendingTaskCount, actions.getStructure().sites.length]).toEqual([0, 0]);
});

test('a small task waits behind a large one', () => {
  const { actions } = openWorkspace(LARGE_CRYSTAL);
  const names = [];
  actions.runBulkTask(4_000, () => names.push('large'));
  actions.runBulkTask(1, () => names.push('small'));
  jest.runOnlyPendingTimers();
  expect(names).toEqual(['large', 'small']);
});

test('a waiting edit never reaches the next project', () => {
  const { actions, projectStore } = openWorkspace(LARGE_CRYSTAL);
  actions.deleteSelection(EVERY_SITE);
  projectStore.actions.createProject({ name: 'Next', source: 'preset', structure: ALUMINUM });
  jest.runOnlyPendingTimers();
  expect(actions.getStructure()).toBe(ALUMINUM);
});

test('a second Undo with nothing left to undo does nothing', () => {
  const { actions } = openWorkspace(LARGE_CRYSTAL);
  actions.deleteSelection(EVERY_SITE);
  jest.runOnlyPendingTimers();
  actions.stepHistory('undo');
  actions.stepHistory('undo');
  jest.runOnlyPendingTimers();
  expect(actions.getStructure().sites).toEqual(LARGE_CRYSTAL.sites);
});
