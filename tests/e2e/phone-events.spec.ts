import {
  chooseStartOption,
  createPresetProject,
  expect,
  getControl,
  restartApp,
  swipeRow,
  tapControl,
  test,
} from '../support/app-page';
import { openLibraryMolecule } from '../support/optimize-page';
import { fillCutSurface, openPlanePanel } from '../support/surface-page';
import { tapAtom } from '../support/viewport-page';
import { expectStatus } from '../support/workspace-page';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };
const DOUBLE_TAP_INTERVAL_MS = 150;
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Taps twice on the right half of a control. The page's clock stands still, so a slow machine keeps the interval. */
async function doubleTapControl(page, label) {
  await getControl(page, label).tap({ trial: true });
  const { x, y, width, height } = await getControl(page, label).boundingBox();
  // The fake clock could not clear the guard's real timer of an earlier tap.
  await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(Date.now());
  await page.touchscreen.tap(x + 0.75 * width, y + height / 2);
  await page.clock.runFor(DOUBLE_TAP_INTERVAL_MS);
  await page.touchscreen.tap(x + 0.75 * width, y + height / 2);
  await page.clock.resume();
}

test('the second tap on "Create slab" does not reach the tab bar beneath', async ({ page }) => {
  await createPresetProject(page);
  await fillCutSurface(page);
  await doubleTapControl(page, 'Create slab');
  await expect(getControl(page, 'Plane view')).toBeVisible();
  await expect(page).toHaveURL(/workspace/);
});

test('the second tap on "Create crystal" does not reach the tab bar beneath', async ({ page }) => {
  await chooseStartOption(page, 'New crystal');
  await doubleTapControl(page, 'Create crystal');
  await expectStatus(page, 'Al₄ · 4 sites');
  await expect(page).toHaveURL(/workspace/);
});

test('the second tap on a button does not close the panel that it opened', async ({ page }) => {
  await createPresetProject(page);
  await tapControl(page, 'Projects');
  await doubleTapControl(page, 'New project');
  await expect(getControl(page, 'Import file')).toBeVisible();
});

test('the second tap on "Define plane" does not press the controls of the new plane', async ({ page }) => {
  await openLibraryMolecule(page, 'Water');
  await openPlanePanel(page);
  for (const siteId of [0, 1, 2]) await tapAtom(page, siteId);
  await doubleTapControl(page, 'Define plane');
  await expect(getControl(page, 'Plane view')).toBeVisible();
  await expect(page.getByText(/Select exactly 3 atoms/)).toHaveCount(0);
});

test('a double tap on the Duplicate of a swiped row makes one copy', async ({ page }) => {
  await createPresetProject(page);
  await tapControl(page, 'Projects');
  await swipeRow(page, /^Aluminium,/);
  await doubleTapControl(page, 'Duplicate');
  await expect(getControl(page, /^Aluminium copy,/)).toBeVisible();
  await restartApp(page);
  await expect(page.getByLabel(/^Aluminium/)).toHaveCount(2);
});

for (const [name, from, to] of [
  ['to landscape', PORTRAIT, LANDSCAPE],
  ['to portrait', LANDSCAPE, PORTRAIT],
]) {
  test(`rotating ${name} keeps the text and the focus of a field in a panel`, async ({ page }) => {
    await page.setViewportSize(from);
    await chooseStartOption(page, 'New crystal');
    const field = getControl(page, 'a (Å)');
    await field.fill('4.0.5');
    await page.setViewportSize(to);
    const isSidePanel = async () => (await getControl(page, 'Create crystal').boundingBox()).x > PORTRAIT.width;
    await expect.poll(isSidePanel).toBe(to === LANDSCAPE);
    await expect(getControl(page, 'Create crystal')).toBeInViewport();
    await expect(field).toHaveValue('4.0.5');
    await expect(field).toBeFocused();
  });
}
