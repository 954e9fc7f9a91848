import { act, screen } from 'expo-router/testing-library';

import { buildSupercell } from '../../src/utils/structure/edits/supercell';
import { createCrystal, createLattice } from '../../src/utils/structure/structure';
import { SPACE_GROUP_SETTINGS } from '../../src/utils/symmetry/space-groups';
import { ALUMINUM, createCell, expandCrystal, WATER } from '../support/crystals';
import { createPresetDraft } from '../support/presets';
import { createTestStore } from '../support/project-store';
import { pressControl, renderApp, typeIntoField } from '../support/render-app';
import { listCenterElements, readAtoms, readBonds } from '../support/scene-instances';
import { readViewport } from '../support/viewport-screen';

async function openDisplay(draft = createPresetDraft('Perovskite')) {
  const app = await renderApp({ url: '/workspace', projects: [draft] });
  await pressControl('Display');
  return app;
}

/** As a file gives it: in P1, with no record of the cell that it repeats. */
async function openForms(repeats = [3, 3, 2]) {
  const { lattice, sites } = buildSupercell(ALUMINUM, repeats);
  const structure = createCrystal(createLattice(lattice.vectors), sites);
  await openDisplay({ name: 'Aluminium', source: 'import', structure });
  await pressControl('Crystal-form regions');
  await act(() => jest.advanceTimersByTimeAsync(50));
}

async function readScene() {
  return (await readViewport()).scene;
}

test('a mode applies at once', async () => {
  await openDisplay();
  await pressControl('Wireframe');
  expect(screen.getByLabelText('Wireframe')).toBeChecked();
  expect((await readScene()).bondLines.length).toBeGreaterThan(0);
});

test('switching the hexagonal prism off leaves the two atoms of the HCP cell', async () => {
  await openDisplay(createPresetDraft('HCP'));
  expect(readAtoms(await readScene())).toHaveLength(17);
  await pressControl('Hexagonal prism');
  expect(readAtoms(await readScene())).toHaveLength(2);
});

test('the choices are saved with the project', async () => {
  const { connection } = await openDisplay();
  await pressControl('Space-filling');
  await pressControl('Lattice grid');
  await pressControl('Sr–Ti');
  await readScene();
  const { store, actions } = createTestStore(connection);
  await actions.restoreLastProject();
  expect(store.getState().document.project.display).toMatchObject({
    mode: 'spaceFill',
    showGrid: true,
    bondPairs: { 'Sr-Ti': true },
  });
});

test('switching images off leaves one sphere for each site of FCC', async () => {
  await openDisplay(createPresetDraft('FCC'));
  await pressControl('Periodic images');
  expect(readAtoms(await readScene())).toHaveLength(4);
});

test('a chosen center is added to the automatic ones, until Reset', async () => {
  await openDisplay();
  await pressControl('Polyhedra around Sr');
  expect(listCenterElements(await readScene())).toEqual(['Sr', 'Ti']);
  await pressControl('Reset polyhedron centres');
  expect(listCenterElements(await readScene())).toEqual(['Ti']);
});

test('the panel says why space-filling has no polyhedra', async () => {
  await openDisplay();
  await pressControl('Space-filling');
  expect(screen.getByText('Not shown in space-filling mode')).toBeOnTheScreen();
});

test('bridged metal pairs start off, and a switch draws them', async () => {
  await openDisplay();
  await pressControl('Polyhedra');
  expect(screen.getByLabelText('Sr–Ti')).not.toBeChecked();
  const bondCount = readBonds(await readScene()).length;
  await pressControl('Sr–Ti');
  expect(readBonds(await readScene())).toHaveLength(bondCount + 8);
});

test('a molecule has labels and no crystal options', async () => {
  await openDisplay({ name: 'Water', source: 'import', structure: WATER });
  await pressControl('Site name');
  expect((await readScene()).atomLabels.map((label) => label.text)).toEqual(['O1', 'H2', 'H3']);
  expect(screen.queryByLabelText('Lattice grid')).toBeNull();
});

test('a supercell in P1 gets the forms of its conventional cell', async () => {
  await openForms();
  expect((await readScene()).guideLabels.map((label) => label.text)).toEqual(['{111}', '{100}']);
});

test('a crystal in Pbnm gets forms with the indices of Pbnm', async () => {
  const setting = SPACE_GROUP_SETTINGS.find(({ hmSetting }) => hmSetting === 'P b n m');
  const structure = expandCrystal(setting, createCell(4.756, 10.207, 5.98), [
    ['Mg', [0.9915, 0.2774, 0.25]],
    ['Si', [0.4262, 0.094, 0.25]],
  ]);
  await openDisplay({ name: 'Olivine cations', source: 'import', structure });
  await pressControl('Crystal-form regions');
  await act(() => jest.advanceTimersByTimeAsync(50));
  expect((await readScene()).guideLabels[0].text).toBe('{010}');
});

test('"Select atoms outside" leaves the atoms within the typed distances', async () => {
  await openForms([4, 4, 4]);
  await typeIntoField('Distance of {100} (Å)', '2.1');
  await pressControl('Select atoms outside');
  // A cube with faces at 2.1 Å holds an atom and its 12 neighbors.
  expect(await screen.findByLabelText(/256 sites · 243 selected/)).toBeOnTheScreen();
});

test('an added form gets a row, and Reset removes it', async () => {
  await openForms();
  await pressControl('Add form');
  expect(screen.getByLabelText('Distance of {110} (Å)')).toBeOnTheScreen();
  await pressControl('Reset to predicted habit');
  expect(screen.queryByLabelText('Distance of {110} (Å)')).toBeNull();
});

test('indices that are all zero cannot be added', async () => {
  await openForms();
  await typeIntoField('h', '0');
  await typeIntoField('k', '0');
  expect(screen.getByText('The indices cannot all be zero')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add form')).toBeDisabled();
});
