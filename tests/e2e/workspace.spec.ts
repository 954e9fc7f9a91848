import { createPresetProject, expect, getControl, restartApp, tapControl, test } from '../support/app-page';
import { findAtomPoint } from '../support/atom-points';
import { dragFinger, moveFingers, pinchViewport, readViewport, tapAtom, tapEmptySpace } from '../support/viewport-page';
import { closePanel, expectStatus, openLattice } from '../support/workspace-page';

test.beforeEach(({ page }) => createPresetProject(page, 'FCC'));

test('acceptance check 3: typing a = 5.0 in a cubic project sets b and c at once and redraws the cell', async ({
  page,
}) => {
  await openLattice(page);
  await getControl(page, 'a (Å)').fill('5.0');
  await expect(getControl(page, 'b (Å)')).toHaveValue('5');
  await expect(getControl(page, 'c (Å)')).toHaveValue('5');
  expect((await readViewport(page)).scene.latticeVectors[2][2]).toBeCloseTo(5);
});

test('acceptance check 4: a 2×2×2 supercell of FCC with one added atom has 40 sites', async ({ page }) => {
  await tapControl(page, 'Add tool');
  await tapEmptySpace(page);
  await openLattice(page);
  await tapControl(page, 'Supercell');
  await expect(getControl(page, 'Keep edits')).toBeChecked();
  await tapControl(page, 'Make supercell');
  await expectStatus(page, 'Al₃₂C₈ · 40 sites');
});

test('acceptance check 5: adding an atom, deleting another and undoing twice restores the sites', async ({ page }) => {
  const listCenters = async () => [...(await readViewport(page)).scene.bounds.pointSets[0]].sort();
  const originalCenters = await listCenters();
  await tapControl(page, 'Add tool');
  await tapEmptySpace(page);
  await tapControl(page, 'Delete tool');
  await tapAtom(page, 1);
  await expectStatus(page, 'Al₃C · 4 sites');
  await tapControl(page, 'Undo');
  await tapControl(page, 'Undo');
  await expectStatus(page, 'Al₄ · 4 sites');
  expect(await listCenters()).toEqual(originalCenters);
});

test('rotate, pinch and pan move the camera under a tap tool, and edit nothing', async ({ page }) => {
  await tapControl(page, 'Delete tool');
  const opening = await readViewport(page);
  const atomPoint = findAtomPoint(opening, 0);

  await dragFinger(page, atomPoint, { x: atomPoint.x - 70, y: atomPoint.y });
  const { camera: rotated } = await readViewport(page);
  expect(rotated.rotation).not.toEqual(opening.camera.rotation);

  await pinchViewport(page, rotated.center, 1.5);
  const { camera: zoomed } = await readViewport(page);
  expect(zoomed.scale).toBeGreaterThan(1.2 * rotated.scale);

  await pinchViewport(page, zoomed.center, 1, { x: 50, y: 0 });
  expect((await readViewport(page)).camera.target).not.toEqual(zoomed.target);
  await expect(getControl(page, 'Undo')).toBeDisabled();
});

test('dragging an atom shows a distance, and is one undo step', async ({ page }) => {
  await tapControl(page, 'Drag tool');
  const start = findAtomPoint(await readViewport(page), 1);
  await moveFingers(page, [[start, { x: start.x + 30, y: start.y + 20 }]], () =>
    expect(page.getByText(/^Al2–Al\d\s+\d\.\d{3} Å$/)).toBeVisible(),
  );
  await tapControl(page, 'Undo');
  await expect(getControl(page, 'Undo')).toBeDisabled();
});

test('a box around the cell selects each site once', async ({ page }) => {
  await tapControl(page, 'Box tool');
  const { frame } = await readViewport(page);
  await dragFinger(page, { x: 4, y: frame.y + 60 }, { x: frame.width - 4, y: frame.y + frame.height - 4 });
  await expectStatus(page, 'Al₄ · 4 sites · 4 selected');
});

test('the worker finds the primitive cell, which a restart keeps', async ({ page }) => {
  await openLattice(page);
  await tapControl(page, 'Find symmetry');
  await tapControl(page, 'Primitive cell');
  await expectStatus(page, 'Al · 1 site');
  await closePanel(page, 'Symmetry');
  await tapControl(page, 'Projects');
  await expect(getControl(page, /^Aluminium, Al · 1 atom/)).toBeVisible();
  await restartApp(page);
  await tapControl(page, 'Workspace');
  await expectStatus(page, 'Al · 1 site');
});
