import { chooseStartOption, createPresetProject, expect, getControl, tapControl, test } from '../support/app-page';
import { openLibraryOrbitals } from '../support/orbital-page';
import { fillCutSurface } from '../support/surface-page';
import { closePanel, openLattice } from '../support/workspace-page';
import { captureScreen } from './capture';

/** Drops the worker's replies, so that every later job stays running. */
async function suspendWorker(page) {
  await page.waitForFunction(() => window[0]?.ReactNativeWebView && window[0].document.readyState === 'complete');
  await page.evaluate(() => void (window[0].ReactNativeWebView.postMessage = () => {}));
}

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
