/** The scenes of docs/images. */
import { openTool, tapFigureLabel } from '../support/analysis-page';
import { createPresetProject, getControl, tapControl, test } from '../support/app-page';
import { openLibraryOrbitals, waitForSurfaces } from '../support/orbital-page';
import { createPlatinum, fillCutSurface, tapSiteMarker } from '../support/surface-page';
import { readViewport } from '../support/viewport-page';
import { closePanel, openLattice } from '../support/workspace-page';
import { captureScreen } from './capture';

test('strontium titanate', async ({ page }) => {
  await createPresetProject(page, 'Perovskite', 'Ionic');
  await tapControl(page, 'Got it');
  await openTool(page, 'XRD');
  await tapFigureLabel(page, 'Powder pattern', '110', 30);
  await captureScreen(page, 'readme-xrd');
  await page.getByRole('tab', { name: 'Workspace' }).tap();
  await openLattice(page);
  await tapControl(page, 'Supercell');
  await tapControl(page, 'Make supercell');
  if (await getControl(page, 'Close Lattice').isVisible()) await closePanel(page, 'Lattice');
  await readViewport(page);
  await captureScreen(page, 'readme-workspace');
});

test('CO on platinum', async ({ page }) => {
  await createPlatinum(page);
  await fillCutSurface(page);
  await tapControl(page, 'Create slab');
  await tapControl(page, 'Plane view');
  await tapControl(page, 'CO');
  await tapSiteMarker(page, 'fcc');
  await captureScreen(page, 'readme-plane-view');
});

test('an orbital of benzene', async ({ page }) => {
  await openLibraryOrbitals(page, 'Benzene');
  await tapControl(page, 'Calculate orbitals');
  await waitForSurfaces(page);
  await captureScreen(page, 'readme-orbital');
});
