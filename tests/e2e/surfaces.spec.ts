import { readStructureFile } from '../../src/utils/formats/read-structure-file';
import { computeAngleDegrees, subtractVectors } from '../../src/utils/geometry/vector';
import { listEffectiveBonds } from '../../src/utils/structure/bonding/bonds';
import { computeComposition } from '../../src/utils/structure/composition';
import { convertToCartesian } from '../../src/utils/structure/structure';
import { createPresetProject, expect, getControl, tapControl, test } from '../support/app-page';
import { exportFile, importFile } from '../support/file-page';
import { createPlatinum, fillCutSurface, openPlanePanel, tapSiteMarker } from '../support/surface-page';
import { tapAtom } from '../support/viewport-page';
import { expectStatus } from '../support/workspace-page';

async function exportStructure(page, format) {
  const { name, content } = await exportFile(page, format);
  const { structure } = readStructureFile(content, name);
  return { structure, positions: structure.sites.map(({ position }) => convertToCartesian(structure, position)) };
}

test('acceptance check 6: three collinear atoms give an error and no plane', async ({ page }) => {
  await importFile(page, 'co2.xyz', '3\n\nO -1.16 0 0\nC 0 0 0\nO 1.16 0 0\n');
  await expectStatus(page, /3 atoms/);
  await openPlanePanel(page);
  for (const siteId of [0, 1, 2]) await tapAtom(page, siteId);
  await tapControl(page, 'Define plane');
  await expect(page.getByText(/lie on one line/)).toBeVisible();
  await expect(getControl(page, 'Undo')).toBeDisabled();
});

test('acceptance check 7: a tap on a hollow site adds O 2.0 Å above the plane, and undo removes it', async ({
  page,
}) => {
  await createPresetProject(page);
  await fillCutSurface(page, { k: 0, l: 0, 'Repeats along a': 2, 'Repeats along b': 2 });
  await tapControl(page, 'Create slab');
  await tapControl(page, 'Plane view');
  await tapSiteMarker(page, 'hollow');
  await tapControl(page, 'Done');
  const { positions } = await exportStructure(page, 'POSCAR');
  expect(positions[16][2] - positions[15][2]).toBeCloseTo(2, 5);
  await tapControl(page, 'Undo');
  await expectStatus(page, 'Al₁₆ · 16 sites');
});

test('CO on an fcc hollow of Pt(111) stays upright and bound after Optimise, and exports as a POSCAR', async ({
  page,
}) => {
  await createPlatinum(page);
  await fillCutSurface(page, { 'Fixed layers': 2 });
  await tapControl(page, 'Create slab');
  await tapControl(page, 'Plane view');
  await tapControl(page, 'CO');
  await tapSiteMarker(page, 'fcc');
  await tapControl(page, 'Done');
  await tapControl(page, 'Optimise');
  await expect(page.getByText(/Converged/)).toBeVisible();
  await tapControl(page, 'Done');

  const { structure, positions } = await exportStructure(page, 'POSCAR');
  expect(computeComposition(structure.sites)).toEqual({ Pt: 36, C: 1, O: 1 });
  expect(structure.sites.filter(({ isFixed }) => isFixed)).toHaveLength(18);
  expect(listEffectiveBonds(structure).filter(({ indexB }) => indexB === 36)).toHaveLength(3);
  expect(computeAngleDegrees(subtractVectors(positions[37], positions[36]), [0, 0, 1])).toBeLessThan(5);
});
