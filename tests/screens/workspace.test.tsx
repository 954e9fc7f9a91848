import { fireEvent, screen } from 'expo-router/testing-library';

import { WATER } from '../support/crystals';
import { createPresetDraft } from '../support/presets';
import { createTestStore } from '../support/project-store';
import { pressControl, renderApp, typeIntoField } from '../support/render-app';
import { dragAtom, readViewport, tapAtom, tapEmptySpace } from '../support/viewport-screen';

const ALUMINUM_DRAFT = createPresetDraft('FCC');
const WATER_DRAFT = { name: 'Water', source: 'library', structure: WATER };

/** Returns a function that reads the structure as a restarted app would. */
async function openProject(draft) {
  const { connection } = await renderApp({ url: '/workspace', projects: [draft] });
  return async function readStoredStructure() {
    const { storage, readStoredProject } = createTestStore(connection);
    const [{ id }] = await storage.listProjects();
    return (await readStoredProject(id)).structure;
  };
}

async function expectStatus(text) {
  expect(await screen.findByLabelText(text)).toBeOnTheScreen();
}

test('without a project, the Workspace leads to Projects', async () => {
  await renderApp({ url: '/workspace' });
  await pressControl('Go to Projects');
  expect(screen).toHavePathname('/');
});

test('the gesture hint goes once it is acknowledged', async () => {
  await openProject(WATER_DRAFT);
  await pressControl('Got it');
  expect(await screen.findByText(/^Tap an atom to select it/)).toBeOnTheScreen();
});

test('acceptance check 3: typing a = 5.0 in a cubic project sets b and c at once and redraws the cell', async () => {
  await openProject(ALUMINUM_DRAFT);
  await pressControl('Lattice');
  await typeIntoField('a (Å)', '5.0');
  expect(screen.getByLabelText('b (Å)')).toHaveDisplayValue('5');
  expect(screen.getByLabelText('c (Å)')).toHaveDisplayValue('5');
  expect((await readViewport()).scene.latticeVectors[2][2]).toBeCloseTo(5);
});

test('a length that is typed past the limit keeps its text and leaves the cell as it was', async () => {
  await openProject(ALUMINUM_DRAFT);
  await pressControl('Lattice');
  for (const text of ['2', '25', '250']) await typeIntoField('a (Å)', text);
  expect(screen.getByLabelText('a (Å)')).toHaveDisplayValue('250');
  expect(screen.getByLabelText('b (Å)')).toHaveDisplayValue('4.05');
  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('undo restores a length while its field is still being typed in', async () => {
  await openProject(ALUMINUM_DRAFT);
  await pressControl('Lattice');
  await typeIntoField('a (Å)', '5');
  await pressControl('Undo');
  expect(screen.getByLabelText('a (Å)')).toHaveDisplayValue('4.05');
  expect(screen.getByText('Undone: Change lattice')).toBeOnTheScreen();
});

describe('a 2×2×2 supercell of FCC with one added atom', () => {
  beforeEach(async () => {
    await openProject(ALUMINUM_DRAFT);
    await pressControl('Add tool');
    await tapEmptySpace();
    await pressControl('Lattice');
    await pressControl('Supercell');
  });

  test('acceptance check 4: has 40 sites with "keep edits" on', async () => {
    await pressControl('Make supercell');
    await expectStatus(/ · 40 sites$/);
  });

  test('has 32 sites with "keep edits" off', async () => {
    await pressControl('Keep edits');
    await pressControl('Make supercell');
    await expectStatus('Al₃₂ · 32 sites');
  });
});

test('a supercell above 5,000 sites is refused with its count', async () => {
  await openProject(createPresetDraft('Rock salt'));
  await pressControl('Lattice');
  await pressControl('Supercell');
  for (const label of ['nx', 'ny', 'nz']) await typeIntoField(label, '10');
  expect(screen.getByText(/^8,000 sites is too many/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Make supercell')).toBeDisabled();
});

test('acceptance check 5: adding an atom, deleting another and undoing twice restores the sites', async () => {
  const readStoredStructure = await openProject(ALUMINUM_DRAFT);
  await pressControl('Add tool');
  await tapEmptySpace();
  await pressControl('Delete tool');
  await tapAtom(1);
  await expectStatus('Al₃C · 4 sites');
  await pressControl('Undo');
  await pressControl('Undo');
  await expectStatus('Al₄ · 4 sites');
  expect((await readStoredStructure()).sites).toEqual(ALUMINUM_DRAFT.structure.sites);
});

test('another space group shows its site count before it is applied', async () => {
  await openProject(createPresetDraft('Simple cubic'));
  await pressControl('Lattice');
  await pressControl(/^Space group:/);
  await typeIntoField('Number or symbol', '225');
  fireEvent(screen.getByLabelText('Number or symbol'), 'submitEditing');
  expect(await screen.findByText('The cell goes from 1 to 4 sites.')).toBeOnTheScreen();
  await pressControl('Apply group');
  await expectStatus(/ · 4 sites$/);
});

test('Find symmetry converts to the primitive cell', async () => {
  await openProject(createPresetDraft('Rock salt'));
  await pressControl('Lattice');
  await pressControl('Find symmetry');
  expect(await screen.findByLabelText('Cl, 4b, m-3m, 0.5, 0.5, 0.5')).toBeOnTheScreen();
  await pressControl('Primitive cell');
  await expectStatus('NaCl · 2 sites');
});

test('doping shows P1, and Find symmetry offers the group that remains', async () => {
  await openProject(ALUMINUM_DRAFT);
  await tapAtom(0);
  await pressControl('Edit');
  await pressControl(/^Element:/);
  await pressControl('Gold');
  await pressControl('Close Edit atom');
  await pressControl('Lattice');
  expect(screen.getByLabelText('Space group: 1 · P1')).toBeOnTheScreen();
  await pressControl('Find symmetry');
  await pressControl('Use this group');
  await pressControl('Close Symmetry');
  await pressControl('Lattice');
  expect(screen.getByLabelText('Space group: 221 · Pm-3m')).toBeOnTheScreen();
});

test('Add site applies the space group', async () => {
  await openProject(ALUMINUM_DRAFT);
  await pressControl('Add tool');
  await pressControl('Add site');
  for (const label of ['x / a', 'y / b', 'z / c']) await typeIntoField(label, '1/4');
  await pressControl('Add 8 sites');
  await expectStatus('Al₄C₈ · 12 sites');
});

test('Add site says so when the position is taken', async () => {
  await openProject(ALUMINUM_DRAFT);
  await pressControl('Add tool');
  await pressControl('Add site');
  await pressControl('Add 4 sites');
  expect(screen.getByText('There is already an atom (Al) at that position.')).toBeOnTheScreen();
});

test('three selected atoms show their angle', async () => {
  await openProject(WATER_DRAFT);
  for (const siteId of [1, 0, 2]) await tapAtom(siteId);
  expect(screen.getByText('Angle 104.5°')).toBeOnTheScreen();
});

test('the editor saves the label, charge, occupancy, coordinates and fixed flag', async () => {
  const readStoredStructure = await openProject(WATER_DRAFT);
  await tapAtom(0);
  await pressControl('Edit');
  const texts = { Label: 'Ow', Charge: '-1', Occupancy: '0,5', 'z (Å)': '0.25' };
  for (const [label, text] of Object.entries(texts)) await typeIntoField(label, text);
  await pressControl('Fixed');
  expect((await readStoredStructure()).sites[0]).toEqual({
    id: 0,
    species: [{ element: 'O', occupancy: 0.5 }],
    position: [0, 0, 0.25],
    charge: -1,
    label: 'Ow',
    isFixed: true,
  });
});

test('the menu selects by element', async () => {
  await openProject(WATER_DRAFT);
  await pressControl('More ways to select');
  await pressControl('All hydrogen (H)');
  await expectStatus('H₂O · 3 atoms · 2 selected');
});

test('a drag moves one atom and is saved', async () => {
  const readStoredStructure = await openProject(WATER_DRAFT);
  await pressControl('Drag tool');
  await dragAtom(1, { x: 40, y: 0 });
  const { sites } = await readStoredStructure();
  expect(sites.map(({ position }, index) => position.join() !== WATER.sites[index].position.join())).toEqual([
    false,
    true,
    false,
  ]);
});
