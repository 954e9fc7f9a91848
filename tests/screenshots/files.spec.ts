import { expect, tapControl, test } from '../support/app-page';
import { createTrajectoryText, importFile } from '../support/file-page';
import { BRASS_CIF, FORMATE_MOL, ROCK_SALT_CIF, WEDGE_DRAWING_MOL } from '../support/file-samples';
import { captureScreen } from './capture';

test('import', async ({ page }) => {
  await importFile(page, 'halite, refined at 295 K (second attempt).cif', ROCK_SALT_CIF.replace('Cl1', 'Xx1'));
  await expect(page.getByText('Could not import')).toBeVisible();
  await captureScreen(page, 'import-error');
  await tapControl(page, 'Close Could not import');

  await importFile(page, 'screening.sdf', `${FORMATE_MOL}$$$$\n${WEDGE_DRAWING_MOL}$$$$\n`.repeat(20));
  await expect(page.getByText('Choose a structure')).toBeVisible();
  await captureScreen(page, 'import-parts');
  await page.getByLabel('bromochlorofluoromethane').first().tap();
  await expect(page.getByText('Imported')).toBeVisible();
  await captureScreen(page, 'import-notices');
  await tapControl(page, 'View structure');
  await tapControl(page, 'Export');
  await captureScreen(page, 'export-molecule');
  await tapControl(page, 'Close Export');

  await importFile(page, 'argon.extxyz', createTrajectoryText(2000));
  await expect(page.getByText('Importing')).toBeVisible();
  await captureScreen(page, 'import-progress');
});

test('export', async ({ page }) => {
  await importFile(page, 'Alpha brass.cif', BRASS_CIF);
  await tapControl(page, 'Export');
  await captureScreen(page, 'export-crystal');
  await tapControl(page, 'XYZ');
  await captureScreen(page, 'export-losses');
});
