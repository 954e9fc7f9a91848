import { readFileSync } from 'node:fs';

import { expect, getControl, restartApp, tapControl, test } from '../support/app-page';
import {
  measureDrawnLobes,
  measureLobeAreas,
  openLibraryOrbitals,
  openOrbitalFile,
  waitForSurfaces,
} from '../support/orbital-page';
import { moveFingers } from '../support/viewport-page';

/** Fractions of the view. */
const VISIBLE_AREA = 0.02;
const HIDDEN_AREA = 0.002;

function pollArea(page, sign) {
  return expect.poll(async () => (await measureDrawnLobes(page))[sign]);
}

async function expectBothLobes(page) {
  await pollArea(page, 'positive').toBeGreaterThan(VISIBLE_AREA);
  await pollArea(page, 'negative').toBeGreaterThan(VISIBLE_AREA);
}

test('a Molden file opens on its HOMO, and the list and switches change what is drawn', async ({ page }) => {
  await openOrbitalFile(page, 'water.molden');
  await expect(getControl(page, /^HOMO, number 5/)).toBeChecked();
  await expectBothLobes(page);

  await tapControl(page, 'Negative lobe');
  await pollArea(page, 'negative').toBeLessThan(HIDDEN_AREA);

  // The oxygen 1s orbital is a small sphere of one sign.
  await tapControl(page, 'Negative lobe');
  await tapControl(page, /^HOMO−4, number 1/);
  await pollArea(page, 'negative').toBeLessThan(HIDDEN_AREA);
  await pollArea(page, 'positive').toBeGreaterThan(HIDDEN_AREA);
});

test("a cube file's surfaces follow the slider before the finger lifts", async ({ page }) => {
  await openOrbitalFile(page, 'water-homo.cube');
  await expectBothLobes(page);
  const initialAreas = await measureDrawnLobes(page);

  const view = await getControl(page, '3D view').boundingBox();
  const slider = await page.getByRole('slider', { name: 'Isovalue' }).boundingBox();
  const getPoint = (fraction) => ({ x: slider.x + fraction * slider.width, y: slider.y + slider.height / 2 - view.y });
  await moveFingers(page, [[getPoint(0.5), getPoint(0.85)]], () =>
    pollArea(page, 'positive').toBeLessThan(initialAreas.positive / 2),
  );
  await expect(page.getByText(/^±0\.1\d$/)).toBeVisible();
});

test("the library's benzene gives its HOMO, which is still there after a restart", async ({ page }) => {
  await openLibraryOrbitals(page, 'Benzene');
  await tapControl(page, 'Calculate orbitals');
  await expect(getControl(page, /^HOMO, number 15, −12\.\d\d eV, occupation 2/)).toBeChecked();
  await expect(page.getByText(/qualitative method/)).toBeVisible();
  await expectBothLobes(page);

  await restartApp(page);
  await waitForSurfaces(page);
  await expectBothLobes(page);
});

test('the exported picture shows both lobes', async ({ page }) => {
  await openOrbitalFile(page, 'water.molden');
  const downloadEvent = page.waitForEvent('download');
  await tapControl(page, 'Export picture');
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('water HOMO.png');
  const { positive, negative } = await measureLobeAreas(page, readFileSync(await download.path()));
  expect(Math.min(positive, negative)).toBeGreaterThan(VISIBLE_AREA);
});
