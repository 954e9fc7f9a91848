import { createPresetProject, getControl, tapControl, test } from '../support/app-page';
import { createRockSaltText, openDisplay } from '../support/display-page';
import { importFile } from '../support/file-page';
import { captureScreen } from './capture';

test('display', async ({ page }) => {
  await createPresetProject(page, 'Perovskite', 'Ionic');
  await openDisplay(page);
  await captureScreen(page, 'display');
  await tapControl(page, 'Element');
  await tapControl(page, 'Sr–Sr');
  await getControl(page, 'Sr–Ti').scrollIntoViewIfNeeded();
  await captureScreen(page, 'display-bonds');
});

test('crystal forms', async ({ page }) => {
  await importFile(page, 'salt.extxyz', createRockSaltText(3));
  await openDisplay(page);
  await tapControl(page, 'Polyhedra');
  await tapControl(page, 'Crystal-form regions');
  await getControl(page, 'Distance of {100} (Å)').scrollIntoViewIfNeeded();
  await captureScreen(page, 'display-forms');
  await tapControl(page, 'Add form');
  await getControl(page, 'Distance of {110} (Å)').fill('40');
  await getControl(page, 'h').fill('1.5');
  await tapControl(page, 'Select atoms outside');
  await captureScreen(page, 'display-forms-edited');
});
