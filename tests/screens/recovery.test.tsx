import { screen } from 'expo-router/testing-library';

import { directComputeClient } from '../support/direct-compute-client';
import { createPresetDraft } from '../support/presets';
import { createTestStore } from '../support/project-store';
import { pressControl, renderApp } from '../support/render-app';

const FAILURE_TITLE = 'This screen stopped working';
const projects = [createPresetDraft('Rock salt'), createPresetDraft('FCC')];

/** Its symmetry result lacks the list that the Wyckoff table, inside a panel, renders. */
const faultyCompute = {
  runJob: async (...job) => ({ ...(await directComputeClient.runJob(...job)), wyckoffSites: null }),
};

describe('a render error inside a panel', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await renderApp({ url: '/workspace', projects, services: { compute: faultyCompute } });
    await pressControl('Lattice');
    await pressControl('Find symmetry');
    await screen.findByText(FAILURE_TITLE);
  });
  afterEach(() => console.error.mockRestore());

  test('ends with "Try again"', async () => {
    await pressControl('Try again');
    expect(await screen.findByLabelText('Al₄ · 4 sites')).toBeOnTheScreen();
  });

  test('ends when another project is opened', async () => {
    await pressControl('Projects');
    await pressControl(/^Rock salt/);
    expect(await screen.findByLabelText('Na₄Cl₄ · 8 sites')).toBeOnTheScreen();
  });
});

test('a damaged thumbnail leaves its row in the list', async () => {
  const { actions, connection } = createTestStore();
  actions.createProject(projects[0]);
  await actions.refreshProjects();
  await connection.execAsync(`UPDATE projects SET thumbnail = '{"shapes":7}'`);
  await renderApp({ connection });
  expect(await screen.findByLabelText(/^Rock salt/)).toBeOnTheScreen();
});

test('a damaged saved result can be deleted', async () => {
  const { connection } = await renderApp({ url: '/analysis', projects });
  await connection.execAsync(`INSERT INTO analysis_results SELECT id, 'a', 'xrd', '', 0, '{"desc', '' FROM projects`);
  await pressControl(/^Saved results/);
  await pressControl(/^Delete XRD/);
  await pressControl('Delete');
  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});
