import { chooseStartOption, createPresetProject, getControl, tapControl, test } from '../support/app-page';
import { findAtomPoint } from '../support/atom-points';
import { importFile } from '../support/file-page';
import { moveFingers, readViewport, tapAtom } from '../support/viewport-page';
import { closePanel, openLattice } from '../support/workspace-page';
import { captureScreen } from './capture';

test('workspace', async ({ page }) => {
  await tapControl(page, 'Workspace');
  await captureScreen(page, 'workspace-empty');
  await createPresetProject(page, 'Perovskite', 'Ionic');
  await captureScreen(page, 'workspace-first-run');
  await tapAtom(page, 0);
  await captureScreen(page, 'workspace-selection');
  await tapControl(page, 'Edit');
  await captureScreen(page, 'workspace-edit-atom');
  await tapControl(page, 'Mix in another element');
  await getControl(page, 'Name, symbol or number').fill('Ba');
  await tapControl(page, 'Barium');
  await captureScreen(page, 'workspace-mixed-site');
  await closePanel(page, 'Edit atom');
  await tapAtom(page, 1);
  await tapControl(page, 'Add tool');
  await tapControl(page, 'Undo');
  await captureScreen(page, 'workspace-add-tool');
  await tapControl(page, 'Add site');
  await getControl(page, 'x / a').fill('1/4');
  await captureScreen(page, 'workspace-add-site');
});

test('lattice', async ({ page }) => {
  await createPresetProject(page, 'Rock salt', 'Ionic');
  await openLattice(page);
  await captureScreen(page, 'lattice');
  await tapControl(page, /^Space group:/);
  await getControl(page, 'Number or symbol').fill('227');
  await tapControl(page, /^227/);
  await captureScreen(page, 'lattice-space-group');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Supercell');
  await getControl(page, 'nz').fill('1');
  await captureScreen(page, 'lattice-supercell');
  await tapControl(page, 'Make supercell');
  await tapControl(page, 'Find symmetry');
  await getControl(page, 'Primitive cell').waitFor();
  await captureScreen(page, 'lattice-symmetry');
});

test('empty cell', async ({ page }) => {
  await chooseStartOption(page, 'New crystal');
  await tapControl(page, 'Blank');
  await tapControl(page, 'Create crystal');
  await getControl(page, 'Add site').waitFor();
  await captureScreen(page, 'workspace-empty-cell');
});

test('largest supercell', async ({ page }) => {
  await createPresetProject(page, 'Perovskite', 'Ionic');
  await openLattice(page);
  await tapControl(page, 'Supercell');
  for (const label of ['nx', 'ny', 'nz']) await getControl(page, label).fill('10');
  await tapControl(page, 'Make supercell');
  await getControl(page, 'a (Å)').fill('4');
  await captureScreen(page, 'lattice-too-small');
  await tapControl(page, 'Supercell');
  await captureScreen(page, 'lattice-supercell-refused');
});

test('molecule', async ({ page }) => {
  await importFile(page, 'formaldehyde.xyz', '4\n\nC 0 0 0\nO 0 0 1.21\nH 0 0.94 -0.59\nH 0 -0.94 -0.59\n');
  await tapControl(page, 'Drag tool');
  const start = findAtomPoint(await readViewport(page), 1);
  await moveFingers(page, [[start, { x: start.x + 24, y: start.y }]], () => captureScreen(page, 'workspace-drag'));
  await tapControl(page, 'More ways to select');
  await captureScreen(page, 'workspace-selection-menu');
  await tapControl(page, 'Select all');
  await tapControl(page, 'Edit');
  await captureScreen(page, 'workspace-edit-atoms');
  await closePanel(page, 'Edit 4 atoms');
  await tapControl(page, 'Bond');
  await tapControl(page, 'More ways to select');
  await tapControl(page, 'Select all');
  await captureScreen(page, 'workspace-bonds');
  await tapControl(page, 'Order');
  await captureScreen(page, 'workspace-bond-order');
});
