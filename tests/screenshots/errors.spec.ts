import { READY_TIMEOUT_MS } from '../../src/data/webview/types';
import { analyzeTrajectory, openTool } from '../support/analysis-page';
import {
  chooseStartOption,
  createPresetProject,
  expect,
  getControl,
  restartApp,
  tapControl,
  test,
} from '../support/app-page';
import { importFile } from '../support/file-page';
import { openLibraryOrbitals } from '../support/orbital-page';
import { createPlatinum, fillCutSurface } from '../support/surface-page';
import { closePanel, openLattice } from '../support/workspace-page';
import { captureWhenShown } from './capture';
import { alterWorkerReplies, executeSql, failJobs, silencePages } from './faults';

test('a screen that fails to render', async ({ page }) => {
  await createPresetProject(page);
  await alterWorkerReplies(page, 'wyckoffSites', 'unknownField');
  await openLattice(page);
  await tapControl(page, 'Find symmetry');
  await captureWhenShown(page, 'error-screen', 'This screen stopped working');
});

test('a damaged project', async ({ page }) => {
  await createPresetProject(page);
  await createPresetProject(page, 'Rock salt', 'Ionic');
  await tapControl(page, 'Projects');
  await expect(getControl(page, /^Rock salt,/)).toBeVisible();
  await executeSql(page, 'DELETE FROM lattices');
  await tapControl(page, /^Aluminium,/);
  await captureWhenShown(page, 'error-damaged-project', 'This project is damaged');
});

test('unreadable tables', async ({ page }) => {
  await analyzeTrajectory(page);
  await executeSql(page, 'DROP TABLE dataset_chunks; DROP TABLE analysis_results; DROP TABLE chat_messages');
  await restartApp(page);
  await captureWhenShown(page, 'error-frame', 'Could not load this frame');
  await tapControl(page, 'Saved results');
  await captureWhenShown(page, 'error-saved-results', 'Could not read the results');
  await tapControl(page, 'Close Saved results');
  await tapControl(page, 'Assistant');
  await captureWhenShown(page, 'error-chat', 'Could not open the chat');
  await executeSql(page, 'ALTER TABLE projects RENAME TO lost_projects');
  await tapControl(page, 'Projects');
  await captureWhenShown(page, 'error-project-list', 'Could not load your projects');
});

test('a database from a newer version', async ({ page }) => {
  await executeSql(page, 'PRAGMA user_version = 1000');
  await restartApp(page);
  await captureWhenShown(page, 'error-newer-database', 'newer version');
});

test('failed jobs on a crystal', async ({ page }) => {
  await createPlatinum(page);
  await fillCutSurface(page);
  await tapControl(page, 'Create slab');
  await failJobs(page);
  await tapControl(page, 'Plane view');
  await captureWhenShown(page, 'error-plane-view', 'Could not show this plane');
  await tapControl(page, 'Back');
  if (await getControl(page, 'Close Plane').isVisible()) await closePanel(page, 'Plane');
  await openLattice(page);
  await tapControl(page, 'Find symmetry');
  await captureWhenShown(page, 'error-symmetry', 'The calculation failed');
  await closePanel(page, 'Symmetry');
  await openTool(page, 'XRD');
  await captureWhenShown(page, 'error-analysis', 'The calculation failed');
});

test('orbitals that cannot be calculated', async ({ page }) => {
  await openLibraryOrbitals(page, 'Water');
  await failJobs(page);
  await tapControl(page, 'Calculate orbitals');
  await captureWhenShown(page, 'error-orbitals', 'The calculation stopped');
  await tapControl(page, 'Back');
  await restartApp(page);
  await importFile(page, 'Oganesson.xyz', '1\n\nOg 0 0 0\n');
  await tapControl(page, 'Orbitals');
  await captureWhenShown(page, 'orbitals-refused', 'Orbitals cannot be calculated');
});

test('a canvas that does not open', async ({ page }) => {
  await page.clock.install();
  await silencePages(page);
  await chooseStartOption(page, 'New molecule');
  await tapControl(page, 'Draw');
  await captureWhenShown(page, 'loading-canvas', 'Opening the canvas…');
  await page.clock.fastForward(READY_TIMEOUT_MS);
  await captureWhenShown(page, 'error-canvas', 'The canvas did not open');
});
