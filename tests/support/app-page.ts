import { expect, test as base, type Page } from '@playwright/test';

/** Runs in the page, whose only worker is SQLite's. That worker answers each request once. */
function countPendingWorkerRequests() {
  globalThis.pendingRequestCount = 0;
  globalThis.Worker = class extends Worker {
    constructor(...parameters) {
      super(...parameters);
      this.addEventListener('message', () => globalThis.pendingRequestCount--);
    }

    postMessage(...parameters) {
      globalThis.pendingRequestCount++;
      super.postMessage(...parameters);
    }
  };
}

/** Playwright's `test`, with the app open on a fresh install. An uncaught error in the page fails the test. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    // A browser only logs a malformed SVG attribute, such as NaN in a path. Android's path parser throws.
    page.on('console', (message) => /^Error: <\w+> attribute/.test(message.text()) && errors.push(message.text()));
    await page.addInitScript(countPendingWorkerRequests);
    await page.goto('/');
    await expect(page.getByText('Build your first structure')).toBeVisible();
    await runTest(page);
    expect(errors).toEqual([]);
  },
});
export { expect };

/** The visible control with this accessibility label. Tabs that are not shown stay mounted. */
export function getControl(page: Page, label: string | RegExp) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .last();
}

export async function tapControl(page: Page, label: string | RegExp) {
  await getControl(page, label).tap();
}

/** Chooses "New crystal", "New molecule", "Import file" or "Search online", whether or not there are projects. */
export async function chooseStartOption(page: Page, label: string) {
  await page.getByRole('tab', { name: 'Projects' }).tap();
  await expect(getControl(page, /^(New project|New crystal)$/)).toBeVisible();
  if (await getControl(page, 'New project').isVisible()) await tapControl(page, 'New project');
  await tapControl(page, label);
}

export async function createPresetProject(page: Page, preset = 'FCC', category = 'Metals') {
  await chooseStartOption(page, 'New crystal');
  await tapControl(page, category);
  await page.getByRole('radio', { name: preset, exact: true }).tap();
  await tapControl(page, 'Create crystal');
  await expect(page).toHaveURL(/workspace/);
}

/** Reveals the actions of a project row. */
export async function swipeRow(page: Page, label: RegExp) {
  const { x, y, width, height } = await getControl(page, label).boundingBox();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.synthesizeScrollGesture', {
    x: x + width - 30,
    y: y + height / 2,
    xDistance: -240,
    gestureSourceType: 'touch',
  });
}

export async function setStandInBehavior(page: Page, behavior: object) {
  await page.evaluate((value) => globalThis.setStandInBehavior(value), behavior);
}

/** Reloads the page once the queued writes have finished. */
export async function restartApp(page: Page) {
  await page.waitForFunction(() => globalThis.pendingRequestCount === 0);
  await page.reload();
}
