import { createPresetProject, expect, getControl, restartApp, tapControl, test } from '../support/app-page';
import { createRockSaltText, openDisplay } from '../support/display-page';
import { importFile } from '../support/file-page';
import { readViewport } from '../support/viewport-page';
import { expectStatus } from '../support/workspace-page';

test('display choices reach the view and survive a reload', async ({ page }) => {
  await createPresetProject(page, 'Perovskite', 'Ionic');
  expect((await readViewport(page)).scene.polyhedronFaces.length).toBeGreaterThan(0);
  await openDisplay(page);
  await tapControl(page, 'Polyhedra');
  await tapControl(page, 'Wireframe');
  await restartApp(page);
  await openDisplay(page);
  await expect(getControl(page, 'Wireframe')).toBeChecked();
  const { scene } = await readViewport(page);
  expect([scene.polyhedronFaces.length, scene.bonds.length]).toEqual([0, 0]);
});

test('a crystal form carves a particle from an imported supercell', async ({ page }) => {
  await importFile(page, 'salt.extxyz', createRockSaltText(3));
  await openDisplay(page);
  await tapControl(page, 'Crystal-form regions');
  await tapControl(page, 'Remove {111}');
  await getControl(page, 'Distance of {100} (Å)').fill('3');
  await tapControl(page, 'Select atoms outside');
  await expectStatus(page, /216 sites · 189 selected/);
});
