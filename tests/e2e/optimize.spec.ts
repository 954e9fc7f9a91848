import type { Page } from '@playwright/test';

import { computeDistance, readVector } from '../../src/utils/geometry/vector';
import { ATOM_LAYOUT } from '../../src/utils/scene/types';
import { expect, getControl, tapControl, test } from '../support/app-page';
import { drawEthane } from '../support/editor-page';
import { importFile } from '../support/file-page';
import { createWaterCubeText, runOptimization } from '../support/optimize-page';
import { dragAtom, readViewport } from '../support/viewport-page';

/** The positions of the drawn atoms, in the order of the sites. */
async function readPositions(page: Page) {
  const { atoms } = (await readViewport(page)).scene;
  return Array.from({ length: atoms.length / ATOM_LAYOUT.stride }, (_, index) =>
    readVector(atoms.subarray(index * ATOM_LAYOUT.stride), 0),
  );
}

async function expectRelaxedBond(page: Page) {
  const [first, second] = await readPositions(page);
  expect(computeDistance(first, second)).toBeGreaterThan(1.5);
  expect(computeDistance(first, second)).toBeLessThan(1.56);
}

test('acceptance check 11: drawn ethane optimises to a C–C bond of 1.50–1.56 Å, and undo restores it', async ({
  page,
}) => {
  await drawEthane(page);
  await runOptimization(page, 'Already relaxed');
  await expectRelaxedBond(page);
  await tapControl(page, 'Done');

  await tapControl(page, 'Drag tool');
  await dragAtom(page, 0, { x: 70, y: -110 });
  await expect(getControl(page, 'Undo')).toBeEnabled();
  const draggedPositions = await readPositions(page);
  expect(Math.abs(computeDistance(draggedPositions[0], draggedPositions[1]) - 1.53)).toBeGreaterThan(0.1);

  await runOptimization(page, /^Converged in \d+ steps$/);
  await expectRelaxedBond(page);
  await tapControl(page, 'Undo');
  await expect.poll(() => readPositions(page)).toEqual(draggedPositions);
});

test('Cancel stops a long run in the worker and keeps its last state as one undo step', async ({ page }) => {
  await importFile(page, 'water.xyz', createWaterCubeText());
  await tapControl(page, 'Optimise');
  await expect(getControl(page, /^Step: [1-9]/)).toBeVisible();
  await tapControl(page, 'Cancel');
  await expect(page.getByText('The last state is kept.')).toBeVisible();
  await tapControl(page, 'Undo');
  await expect(getControl(page, 'Undo')).toBeDisabled();
});
