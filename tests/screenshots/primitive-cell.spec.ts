import { tapControl, test } from '../support/app-page';
import { importFile } from '../support/file-page';
import { SILICON_CARBIDE_POSCAR } from '../support/file-samples';
import { tapAtom } from '../support/viewport-page';
import { closePanel, expectStatus, openLattice } from '../support/workspace-page';
import { captureScreen, captureWhenShown } from './capture';

test('a primitive cell with a partly fixed atom', async ({ page }) => {
  await importFile(page, 'POSCAR', SILICON_CARBIDE_POSCAR.replace('T T T', 'F F T'));
  await expectStatus(page, 'SiC · 2 sites');
  await tapAtom(page, 1);
  await captureScreen(page, 'workspace-partly-fixed');
  await tapControl(page, 'Edit');
  await captureScreen(page, 'workspace-edit-partly-fixed');
  await closePanel(page, 'Edit atom');
  await openLattice(page);
  await captureWhenShown(page, 'lattice-nonstandard-cell', 'Not the group’s standard cell');
});
