import { createPresetProject, expect, getControl, tapControl, test } from '../support/app-page';
import { importFile } from '../support/file-page';
import { ROCK_SALT_CIF } from '../support/file-samples';
import { openLibraryMolecule } from '../support/optimize-page';
import { measureDrawnLobes, openOrbitalFile, waitForSurfaces } from '../support/orbital-page';
import { enableWorkerFaults, killWebView, setWorkerFaults, waitForStalledJob } from '../support/worker-faults';
import { expectStatus } from '../support/workspace-page';

const STRONGEST_PEAK = /I 100\.0$/;
const ROCK_SALT_STATUS = 'Na₄Cl₄ · 8 sites';
const STRETCHED_WATER_XYZ = '3\nWater\nO 0 0 0\nH 1.05 0 0\nH 0 1.05 0\n';

test.beforeEach(({ page }) => enableWorkerFaults(page));

async function killWebViewOnce(page) {
  await waitForStalledJob(page);
  await setWorkerFaults(page, { stalledJob: null });
  await killWebView(page);
}

async function killWebViewTwice(page) {
  await waitForStalledJob(page);
  await killWebView(page);
  await waitForStalledJob(page, 2);
  await setWorkerFaults(page, { stalledJob: null });
  await killWebView(page);
}

test('an import finishes after the WebView is killed', async ({ page }) => {
  await setWorkerFaults(page, { stalledJob: 'importFile' });
  await importFile(page, 'halite.cif', ROCK_SALT_CIF);
  await killWebViewOnce(page);
  await expectStatus(page, ROCK_SALT_STATUS);
});

test('an import that kills the WebView twice says so and can be tried again', async ({ page }) => {
  await setWorkerFaults(page, { stalledJob: 'importFile' });
  await importFile(page, 'halite.cif', ROCK_SALT_CIF);
  await killWebViewTwice(page);
  await expect(page.getByText(/lack of memory/)).toBeVisible();
  await tapControl(page, 'Try again');
  await expectStatus(page, ROCK_SALT_STATUS);
});

test('an import whose worker dies can be tried again', async ({ page }) => {
  await setWorkerFaults(page, { crashingJob: 'importFile' });
  await importFile(page, 'halite.cif', ROCK_SALT_CIF);
  await tapControl(page, 'Try again');
  await expectStatus(page, ROCK_SALT_STATUS);
});

test('an analysis finishes after the WebView is killed', async ({ page }) => {
  await createPresetProject(page);
  await setWorkerFaults(page, { stalledJob: 'computePowderPattern' });
  await tapControl(page, 'Analysis');
  await killWebViewOnce(page);
  await expect(getControl(page, STRONGEST_PEAK)).toBeVisible();
});

test('an analysis whose worker dies can be tried again', async ({ page }) => {
  await createPresetProject(page);
  await setWorkerFaults(page, { crashingJob: 'computePowderPattern' });
  await tapControl(page, 'Analysis');
  await tapControl(page, 'Try again');
  await expect(getControl(page, STRONGEST_PEAK)).toBeVisible();
});

test('an optimization converges after the WebView is killed', async ({ page }) => {
  await importFile(page, 'water.xyz', STRETCHED_WATER_XYZ);
  await setWorkerFaults(page, { stalledJob: 'optimizeGeometry' });
  await tapControl(page, 'Optimise');
  await killWebViewOnce(page);
  await expect(page.getByText(/^Converged/)).toBeVisible();
});

test('an optimization that kills the WebView twice keeps its last state and can go on', async ({ page }) => {
  await importFile(page, 'water.xyz', STRETCHED_WATER_XYZ);
  await setWorkerFaults(page, { stalledJob: 'optimizeGeometry' });
  await tapControl(page, 'Optimise');
  await killWebViewTwice(page);
  await expect(page.getByText(/The last state is kept/)).toBeVisible();
  await tapControl(page, 'Optimise again');
  await expect(page.getByText(/^Converged/)).toBeVisible();
});

test('an orbital is drawn again after the WebView that held its grid is killed', async ({ page }) => {
  await openOrbitalFile(page, 'water-homo.cube');
  const { positive } = await measureDrawnLobes(page);
  await killWebView(page);
  await getControl(page, 'Isovalue').tap({ position: { x: 30, y: 22 } });
  await expect.poll(async () => (await measureDrawnLobes(page)).positive).toBeGreaterThan(1.1 * positive);
});

test('an orbital whose worker dies can be drawn again', async ({ page }) => {
  await setWorkerFaults(page, { crashingJob: 'buildLobes' });
  await openLibraryMolecule(page, 'Water');
  await tapControl(page, 'Orbitals');
  await tapControl(page, 'Calculate orbitals');
  await tapControl(page, 'Retry');
  await waitForSurfaces(page);
});
