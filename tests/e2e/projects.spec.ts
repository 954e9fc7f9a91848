import {
  chooseStartOption,
  createPresetProject,
  expect,
  getControl,
  setStandInBehavior,
  swipeRow,
  tapControl,
  test,
} from '../support/app-page';
import { listAtomPoints } from '../support/atom-points';
import { readViewport } from '../support/viewport-page';
import { expectStatus } from '../support/workspace-page';

test('acceptance check 1: a fresh install shows four ways to start and no projects', async ({ page }) => {
  for (const label of ['New crystal', 'New molecule', 'Import file', 'Search online'])
    await expect(getControl(page, label)).toBeVisible();
  await expect(page.getByText(/\d atoms/)).toHaveCount(0);
});

test('acceptance check 2: the FCC preset shows its boundary copies and counts 4 sites', async ({ page }) => {
  await chooseStartOption(page, 'New crystal');
  await getControl(page, 'a (Å)').fill('4.05');
  await tapControl(page, 'Create crystal');
  await expectStatus(page, 'Al₄ · 4 sites');
  expect(listAtomPoints(await readViewport(page))).toHaveLength(14);
});

test('a change that could not be saved survives a restart after Retry', async ({ page }) => {
  await setStandInBehavior(page, { isWriteFailing: true });
  await createPresetProject(page);
  await expect(page.getByText('Could not save')).toBeVisible();
  await setStandInBehavior(page, { isWriteFailing: false });
  await tapControl(page, 'Retry');
  await expect(getControl(page, 'Retry')).toBeHidden();
  await page.reload();
  await expectStatus(page, 'Al₄ · 4 sites');
});

test('swiping a row reveals its actions', async ({ page }) => {
  await createPresetProject(page);
  await tapControl(page, 'Projects');
  await swipeRow(page, /^Aluminium,/);
  await tapControl(page, 'Duplicate');
  await expect(getControl(page, /^Aluminium copy,/)).toBeVisible();
});
