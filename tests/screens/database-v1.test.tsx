import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { screen, waitFor } from 'expo-router/testing-library';

import { readStructure } from '../../src/data/database/structure-repository';
import { decodeFrame } from '../../src/utils/formats/trajectory';
import { computeComposition } from '../../src/utils/structure/composition';
import { createTestStore } from '../support/project-store';
import { pressControl, renderApp } from '../support/render-app';
import { createSqliteConnection } from '../support/sqlite-connection';

/** Loads the stored database, and opens the project called `name`. */
async function openStoredProject(name) {
  const connection = createSqliteConnection();
  await connection.execAsync(readFileSync(join(__dirname, '../fixtures/database-v1.sql'), 'utf8'));
  const { store, actions } = createTestStore(connection);
  await actions.refreshProjects();
  await actions.openProject(store.getState().summaries.find((summary) => summary.name === name).id);
  await actions.refreshProjects();
  return { connection, actions, document: store.getState().document };
}

describe('a version 1 database', () => {
  test('lists all six projects', async () => {
    await renderApp(await openStoredProject('Aluminium'));
    expect(await screen.findAllByLabelText(/ atoms?, (Crystal|Molecule)/)).toHaveLength(6);
  });

  test('keeps the edits of a crystal', async () => {
    const { structure, basis, project } = (await openStoredProject('Rock salt')).document;
    expect(computeComposition(structure.sites)).toEqual({ Na: 3.75, K: 0.25, Cl: 4 });
    expect(structure.sites[0]).toMatchObject({ label: 'Na1', charge: 1, isFixed: true });
    expect(structure.bonds).toMatchObject([{ order: 2, imageOffset: [0, -1, 0] }, { isRemoved: true }]);
    expect([structure.planes.length, basis.sites.length, project.display.mode]).toEqual([1, 8, 'fusedStick']);
  });

  test('stores the fixed axes of a site once it is migrated', async () => {
    const { connection, actions, document } = await openStoredProject('Aluminium');
    const site = { ...document.structure.sites[1], fixedAxes: [true, false, true] };
    actions.commitEdit('Fix atoms', { sites: { upserts: [site] } });
    await actions.refreshProjects();
    const { sites } = await readStructure(connection, document.project.id);
    expect(sites).toStrictEqual(document.structure.sites.with(1, site));
  });

  test('keeps the bond orders of a molecule', async () => {
    const { bonds } = (await openStoredProject('Formaldehyde')).document.structure;
    expect(bonds.map(({ order }) => order).sort()).toEqual([1, 1, 2]);
  });

  test('keeps the frames of a trajectory', async () => {
    const { actions, document } = await openStoredProject('Argon run');
    const [header] = document.datasets;
    const { positions } = decodeFrame(header.metadata, await actions.loadDatasetChunk(header, 0), 3);
    expect([...positions]).toEqual([1.5, 0, 0, 3, 3, 4.5]);
  });

  test.each(['Helium density', 'Hydrogen 1s'])('draws a surface from the volumetric data of %s', async (name) => {
    await renderApp({ url: '/orbitals', connection: (await openStoredProject(name)).connection });
    const findMesh = () => screen.UNSAFE_root.findAll(({ props }) => props.meshes?.[0]?.indices.length > 0);
    await waitFor(() => expect(findMesh()).not.toHaveLength(0));
  });

  test.each([
    ['Aluminium', /^XRD · /, /38\.47, hkl 1 1 1/],
    ['Aluminium', /^RDF · /, /n\(r\) 12\.00$/],
    ['Aluminium', /^Electron.* · /, /hkl 2 0 0/],
    ['Aluminium', /^Brillouin zone · /, /^Point W/],
    ['Argon run', /^Trajectory · /, /^Mean squared displacement/],
  ])('reopens the result of %s saved as %s', async (name, rowLabel, expectedLabel) => {
    await renderApp({ url: '/analysis', connection: (await openStoredProject(name)).connection });
    await pressControl('Saved results');
    await pressControl(rowLabel);
    await screen.findByText(/^Saved · /);
    expect(await screen.findAllByLabelText(expectedLabel)).not.toHaveLength(0);
  });

  test('keeps the chat', async () => {
    await renderApp({ url: '/assistant', connection: (await openStoredProject('Aluminium')).connection });
    expect(await screen.findByText('Face-centred cubic.')).toBeOnTheScreen();
  });
});
