import { createPresetProject, getControl, tapControl, test } from '../support/app-page';
import { tapAtom } from '../support/viewport-page';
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
