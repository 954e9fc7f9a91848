import { chooseStartOption, createPresetProject, expect, getControl, tapControl, test } from '../support/app-page';
import { dragOnCanvas, openEditor } from '../support/editor-page';
import { openLibraryOrbitals } from '../support/orbital-page';
import { createPlatinum, fillCutSurface } from '../support/surface-page';
import { closePanel, openLattice } from '../support/workspace-page';
import { captureScreen, captureWhenShown } from './capture';
import { suspendDatabase, suspendWorker } from './faults';

test('jobs on a crystal', async ({ page }) => {
  await createPresetProject(page);
  await suspendWorker(page);
  await fillCutSurface(page);
  await captureScreen(page, 'loading-slab');
  await closePanel(page, 'Cut surface');
  await openLattice(page);
  await tapControl(page, 'Find symmetry');
  await captureScreen(page, 'loading-symmetry');
  await closePanel(page, 'Symmetry');
  await page.getByRole('tab', { name: 'Analysis' }).tap();
  await captureScreen(page, 'loading-analysis');
  await tapControl(page, 'Cancel');
  await captureWhenShown(page, 'analysis-cancelled', 'Cancelled');
});

test('jobs on a molecule', async ({ page }) => {
  await openLibraryOrbitals(page, 'Water');
  await suspendWorker(page);
  await tapControl(page, 'Calculate orbitals');
  await captureScreen(page, 'loading-orbitals');
  await tapControl(page, 'Back');
  await chooseStartOption(page, 'New molecule');
  await tapControl(page, 'Generator');
  await getControl(page, 'Formula or SMILES').fill('C4H10');
  await expect(page.getByText('Finding molecules…')).toBeVisible();
  await captureScreen(page, 'loading-generator');
});

test('a drawing on its way to 3D', async ({ page }) => {
  await suspendWorker(page);
  await openEditor(page);
  await dragOnCanvas(page, -30, 0, 30, 0);
  await tapControl(page, 'To 3D');
  await captureWhenShown(page, 'loading-drawing', 'Building in 3D…');
});

test('the plane view', async ({ page }) => {
  await createPlatinum(page);
  await fillCutSurface(page);
  await tapControl(page, 'Create slab');
  await suspendWorker(page);
  await tapControl(page, 'Plane view');
  await captureWhenShown(page, 'loading-plane-view', 'Finding adsorption sites…');
});

test('a slow database', async ({ page }) => {
  await suspendDatabase(page);
  await tapControl(page, 'Assistant');
  await captureWhenShown(page, 'loading-chat', 'Opening the chat…');
  await createPresetProject(page);
  await tapControl(page, 'Projects');
  await captureWhenShown(page, 'loading-projects', 'Loading projects…');
});
