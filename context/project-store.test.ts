import { injectWriteFailures } from '../dev/failing-database';
import { createBond, createMolecule, createSite } from '../src/utils/structure/structure';
import { createPresetDraft } from '../tests/support/presets';
import { createTestStore } from '../tests/support/project-store';
import { createSqliteConnection } from '../tests/support/sqlite-connection';

const dataset = { kind: 'trajectory', metadata: { frameCount: 2 }, chunks: ['first', 'second'] };
const addOxygen = (id) => ({ sites: { upserts: [createSite(id, 'O', [0.1 + 0.2, 1 / 3, id / 7])] } });

/** `failure.countdown` statements succeed, and the next one fails; while `failure.isDiskFull`, all fail. */
function createFailingStore() {
  const failure = { countdown: Infinity, isDiskFull: false };
  const connection = injectWriteFailures(
    createSqliteConnection(),
    () => failure.isDiskFull || failure.countdown-- === 0,
  );
  return { ...createTestStore(connection), failure };
}

describe('saving', () => {
  test('a stored project equals the one in memory, to the last bit of each coordinate', async () => {
    const { store, actions, readStoredProject } = createTestStore();
    actions.createProject({ ...createPresetDraft('Wurtzite'), dataset });
    actions.commitEdit('Add atom', addOxygen(4));
    actions.updateDisplay({ mode: 'spaceFill' });
    expect(await readStoredProject()).toEqual(store.getState().document);
  });

  test('a molecule larger than one batch of rows keeps its order, bonds and labels', async () => {
    const { actions, readStoredProject } = createTestStore();
    const sites = Array.from({ length: 4100 }, (_, id) => ({
      ...createSite(id, 'C', [id, 0, 0]),
      label: `'"; -- ${id}`,
      isFixed: id % 2 === 0,
    }));
    const structure = createMolecule(sites, [createBond(0, 0, 4099, 2)]);
    actions.createProject({ name: 'Chain', source: 'import', structure });
    expect((await readStoredProject()).structure).toEqual(structure);
  });

  test('a new project stays out of the list until it is written', async () => {
    const { store, actions } = createTestStore();
    await actions.refreshProjects();
    actions.createProject({ ...createPresetDraft('FCC'), dataset });
    expect(store.getState().summaries).toBeNull();
  });

  test('a restart reopens the project that was open, not the newest', async () => {
    const { store, actions, connection } = createTestStore();
    actions.createProject(createPresetDraft('FCC'));
    const { id } = store.getState().document.project;
    actions.createProject(createPresetDraft('BCC'));
    await actions.openProject(id);
    await actions.refreshProjects();
    const restarted = createTestStore(connection);
    await restarted.actions.restoreLastProject();
    expect(restarted.store.getState().document.project.name).toBe('Aluminium');
  });

  test('a duplicate keeps its dataset after the original is deleted', async () => {
    const { store, actions } = createTestStore();
    actions.createProject({ ...createPresetDraft('FCC'), dataset });
    await actions.refreshProjects();
    const [original] = store.getState().summaries;
    await actions.duplicateProject(original);
    await actions.deleteProject(original.id);
    await actions.openProject(store.getState().summaries[0].id);
    expect(await actions.loadDatasetChunk(store.getState().document.datasets[0], 1)).toBe('second');
  });

  test('deleting a project leaves none of its rows', async () => {
    const { store, actions, connection } = createTestStore();
    actions.createProject({ ...createPresetDraft('FCC'), dataset });
    await actions.deleteProject(store.getState().document.project.id);
    const query =
      'SELECT 1 FROM sites UNION SELECT 1 FROM lattices UNION SELECT 1 FROM bases UNION SELECT 1 FROM dataset_chunks';
    expect(await connection.getAllAsync(query, [])).toEqual([]);
  });
});

describe('undo', () => {
  test('keeps the last 200 edits', () => {
    const { store, actions } = createTestStore();
    actions.createProject(createPresetDraft('FCC'));
    for (let id = 4; id < 209; id++) actions.commitEdit('Add atom', addOxygen(id));
    for (let count = 0; count < 205; count++) actions.undoEdit();
    expect(store.getState().document.structure.sites).toHaveLength(9);
  });

  test('a new edit clears redo', () => {
    const { store, actions } = createTestStore();
    actions.createProject(createPresetDraft('FCC'));
    actions.commitEdit('Add atom', addOxygen(4));
    actions.undoEdit();
    actions.commitEdit('Add atom', addOxygen(5));
    expect(store.getState().redoStack).toEqual([]);
  });
});

describe('a failed write', () => {
  const CREATION_STATEMENT_COUNT = 12;
  const EDIT_STATEMENT_COUNT = 4;

  test.each([...Array(CREATION_STATEMENT_COUNT).keys()])(
    'at statement %i of a new project stores nothing until a retry stores it whole',
    async (index) => {
      const { store, actions, storage, connection, failure, readStoredProject } = createFailingStore();
      failure.countdown = index;
      actions.createProject({ ...createPresetDraft('FCC'), dataset });
      await storage.listProjects();
      expect(await connection.getAllAsync('SELECT id FROM projects', [])).toEqual([]);
      await actions.retrySave();
      expect(await readStoredProject()).toEqual(store.getState().document);
    },
  );

  test.each([...Array(EDIT_STATEMENT_COUNT).keys()])(
    'at statement %i of an edit is made good by the next edit',
    async (index) => {
      const { store, actions, failure, readStoredProject } = createFailingStore();
      actions.createProject(createPresetDraft('FCC'));
      const { structure } = await readStoredProject();
      failure.countdown = index;
      actions.commitEdit('Replace', {
        lattice: { ...structure.lattice, hallNumber: 1 },
        sites: { ...addOxygen(4).sites, removedIds: [0] },
      });
      expect((await readStoredProject()).structure).toEqual(structure);
      actions.commitEdit('Add atom', addOxygen(5));
      expect(await readStoredProject()).toEqual(store.getState().document);
    },
  );

  test('keeps the change while another project is open', async () => {
    const { store, actions, failure } = createFailingStore();
    failure.isDiskFull = true;
    actions.createProject(createPresetDraft('FCC'));
    actions.commitEdit('Add atom', addOxygen(4));
    const { id } = store.getState().document.project;
    actions.createProject(createPresetDraft('BCC'));
    await actions.openProject(id);
    expect(store.getState().document.structure.sites).toHaveLength(5);
  });

  test('on a database that is really full is reported until a retry succeeds', async () => {
    const { store, actions, connection } = createTestStore();
    await actions.refreshProjects();
    await connection.execAsync('PRAGMA max_page_count = 1');
    actions.createProject({ ...createPresetDraft('FCC'), dataset: { ...dataset, chunks: ['x'.repeat(100_000)] } });
    await actions.refreshProjects();
    expect(store.getState().saveFailureCount).toBeGreaterThan(0);
    await connection.execAsync('PRAGMA max_page_count = 100000');
    await actions.retrySave();
    expect(store.getState().saveFailureCount).toBe(0);
  });
});

describe('a damaged row', () => {
  test.each([
    `UPDATE sites SET position = '[0,'`,
    `UPDATE sites SET species = '[{"element":"Xx"}]'`,
    'DELETE FROM lattices',
  ])('after %s is refused, and another project still opens', async (statement) => {
    const { store, actions, connection } = createTestStore();
    actions.createProject(createPresetDraft('FCC'));
    await actions.refreshProjects();
    const damagedId = store.getState().document.project.id;
    await connection.execAsync(statement);
    actions.createProject(createPresetDraft('BCC'));
    await actions.refreshProjects();
    const restarted = createTestStore(connection);
    await expect(restarted.actions.openProject(damagedId)).rejects.toMatchObject({ code: 'damaged-project' });
    await restarted.actions.openProject(store.getState().document.project.id);
    expect(restarted.store.getState().document.project.name).toBe('Iron');
  });
});
