import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createSite } from '../src/utils/structure/structure';
import { createPresetDraft } from '../tests/support/presets';
import { createTestStore } from '../tests/support/project-store';
import { createSqliteConnection } from '../tests/support/sqlite-connection';

const dataset = { kind: 'trajectory', metadata: { frameCount: 2 }, chunks: ['first', 'second'] };

test('a restart between two chunks of an import finds only the earlier project', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'cellwright-'));
  const path = join(directory, 'projects.db');
  const connection = createSqliteConnection(path);
  await new Promise((reportInterruption) => {
    const runAsync = (source, params) =>
      params.includes('second') ? new Promise(reportInterruption) : connection.runAsync(source, params);
    const { actions } = createTestStore({ ...connection, runAsync });
    actions.createProject(createPresetDraft('BCC'));
    actions.createProject({ ...createPresetDraft('FCC'), dataset });
  });

  const restarted = createTestStore(createSqliteConnection(path));
  await restarted.actions.refreshProjects();
  rmSync(directory, { recursive: true });
  expect(restarted.store.getState().summaries).toMatchObject([{ name: 'Iron' }]);
});

test('an edit that arrives during the deletion does not bring the project back', async () => {
  const { store, actions } = createTestStore();
  actions.createProject(createPresetDraft('FCC'));
  const deletion = actions.deleteProject(store.getState().document.project.id);
  actions.commitEdit('Optimise', { sites: { upserts: [createSite(0, 'Al', [0.1, 0, 0])] } });
  await deletion;
  expect(store.getState().summaries).toEqual([]);
});

test.each([
  `UPDATE projects SET display = '{"mode"'`,
  `UPDATE projects SET display = '{"mode":"ribbon"}'`,
  `UPDATE bases SET structure = '{"sites":['`,
  `UPDATE bases SET structure = '{}'`,
  `UPDATE datasets SET metadata = '{"frameCount"'`,
])('the structure still opens after %s', async (statement) => {
  const { store, actions, connection, readStoredProject } = createTestStore();
  actions.createProject({ ...createPresetDraft('FCC'), dataset });
  await actions.refreshProjects();
  await connection.execAsync(statement);
  expect((await readStoredProject()).structure).toEqual(store.getState().document.structure);
});

test.each(['BEGIN', 'COMMIT'])('an edit whose %s fails is made good by the next edit', async (statement) => {
  const connection = createSqliteConnection();
  const execAsync = jest.fn(connection.execAsync);
  const { store, actions, readStoredProject } = createTestStore({ ...connection, execAsync });
  actions.createProject(createPresetDraft('FCC'));
  await actions.refreshProjects();
  execAsync.mockImplementation((source) =>
    source === statement ? Promise.reject(new Error('disk I/O error')) : connection.execAsync(source),
  );
  actions.commitEdit('Add atom', { sites: { upserts: [createSite(4, 'O', [0.1, 0, 0])] } });
  expect((await readStoredProject()).structure.sites).toHaveLength(4);

  execAsync.mockImplementation(connection.execAsync);
  actions.commitEdit('Add atom', { sites: { upserts: [createSite(5, 'O', [0.3, 0, 0])] } });
  expect(await readStoredProject()).toEqual(store.getState().document);
});
