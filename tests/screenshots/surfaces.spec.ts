import { createPresetProject, getControl, tapControl, test } from '../support/app-page';
import { createPlatinum, fillCutSurface, openPlanePanel, tapSiteMarker } from '../support/surface-page';
import { readViewport } from '../support/viewport-page';
import { captureScreen } from './capture';

test('CO on Pt(111)', async ({ page }) => {
  await createPlatinum(page);
  await openPlanePanel(page);
  await captureScreen(page, 'surface-no-plane');
  await tapControl(page, 'Cut surface');
  await getControl(page, 'Fixed layers').fill('2');
  await captureScreen(page, 'surface-cut');
  await tapControl(page, 'Create slab');
  await captureScreen(page, 'surface-plane-panel');
  await tapControl(page, 'Plane view');
  await tapSiteMarker(page, 'top');
  await captureScreen(page, 'surface-plane-view');
  await tapControl(page, 'Undo');
  await tapControl(page, 'CO');
  await tapSiteMarker(page, 'fcc');
  await tapControl(page, 'Done');
  await readViewport(page);
  await captureScreen(page, 'surface-adsorbed');
});

test('rutile(110)', async ({ page }) => {
  await createPresetProject(page, 'Rutile', 'Ionic');
  await fillCutSurface(page, { h: 0, k: 0, l: 0 });
  await captureScreen(page, 'surface-cut-refused');
  await getControl(page, 'h').fill('1');
  await getControl(page, 'k').fill('1');
  await captureScreen(page, 'surface-cut-rutile');
  await tapControl(page, /^Termination/);
  await captureScreen(page, 'surface-terminations');
  await tapControl(page, 'Close Termination');
  await tapControl(page, 'Create slab');
  await tapControl(page, 'Plane view');
  await tapControl(page, 'H₂O');
  await tapSiteMarker(page, 'top');
  await captureScreen(page, 'surface-plane-view-rutile');
});
