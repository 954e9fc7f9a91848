import { createPresetProject, expect, getControl, tapControl, test } from '../support/app-page';
import { createTrajectoryText, exportFile, importFile } from '../support/file-page';
import { ROCK_SALT_CIF, WEDGE_DRAWING_MOL } from '../support/file-samples';

test('acceptance check 8: the CIF of FCC aluminium has the cell and 4 atom rows, and imports as 4 sites', async ({
  page,
}) => {
  await createPresetProject(page, 'FCC');
  const { name, content } = await exportFile(page, 'CIF');
  expect(name).toBe('Aluminium.cif');
  expect(content.toString()).toMatch(/_cell_length_a +4\.05/);
  expect(content.toString().match(/^Al\d+ /gm)).toHaveLength(4);

  await importFile(page, 'Reimported.cif', content);
  await expect(page.getByRole('heading', { name: 'Reimported' })).toBeVisible();
  await expect(page.getByText(/\b4 sites/).filter({ visible: true })).toBeVisible();
});

test('the PNG has at least twice the width of the screen', async ({ page }) => {
  await importFile(page, 'halite.cif', ROCK_SALT_CIF);
  const { content } = await exportFile(page, 'PNG');
  expect(content.toString('latin1', 1, 4)).toBe('PNG');
  expect(content.readUInt32BE(16)).toBeGreaterThanOrEqual(2 * page.viewportSize().width);
});

test('a bad file leaves the app usable, and a drawing then imports in 3D', async ({ page }) => {
  await importFile(page, 'photo.xyz', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0, 0]));
  await expect(page.getByText(/not a plain text file/)).toBeVisible();
  await tapControl(page, 'Close Could not import');
  await importFile(page, 'drawing.mol', WEDGE_DRAWING_MOL);
  await expect(page.getByText(/a 3D structure was built/)).toBeVisible();
});

test('a trajectory of several chunks is still listed after a reload', async ({ page }) => {
  await importFile(page, 'argon.extxyz', createTrajectoryText(200));
  await expect(page).toHaveURL(/workspace/);
  await page.getByRole('tab', { name: 'Projects' }).tap();
  await expect(getControl(page, /^argon, Ar · 500 atoms/)).toBeVisible();
  await page.reload();
  await expect(getControl(page, /^argon, Ar · 500 atoms/)).toBeVisible();
});
