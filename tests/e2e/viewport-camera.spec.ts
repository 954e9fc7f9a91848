import { getRectangleCenter, projectPoint, unprojectPoint } from '../../src/utils/camera/camera';
import { computeAngleDegrees } from '../../src/utils/geometry/vector';
import { createPresetProject, expect, tapControl, test } from '../support/app-page';
import { findEmptyPoint } from '../support/atom-points';
import { dragFinger, pinchViewport, readViewport, tapViewport } from '../support/viewport-page';

const START = { x: 120, y: 350 };
const END = { x: 220, y: 350 };

test('one finger rotates without zooming', async ({ page }) => {
  await createPresetProject(page);
  const { camera: before } = await readViewport(page);
  await dragFinger(page, START, END);
  const { camera: after } = await readViewport(page);
  expect(computeAngleDegrees(before.rotation[2], after.rotation[2])).toBeGreaterThan(30);
  expect(after.scale).toBe(before.scale);
});

test('two fingers zoom and pan, keeping the picture under them', async ({ page }) => {
  await createPresetProject(page);
  const { camera: before } = await readViewport(page);
  await pinchViewport(page, START, 2, { x: 60, y: 40 });
  const { camera: after } = await readViewport(page);
  const point = projectPoint(after, unprojectPoint(before, START));
  expect(after.scale / before.scale).toBeCloseTo(2, 1);
  expect(Math.hypot(point.x - (START.x + 60), point.y - (START.y + 40))).toBeLessThan(2);
  expect(after.rotation).toEqual(before.rotation);
});

test('a double tap on empty space fits the structure', async ({ page }) => {
  await createPresetProject(page);
  const { camera, frame } = await readViewport(page);
  await pinchViewport(page, getRectangleCenter(frame), 0.5);
  const zoomedOut = await readViewport(page);
  expect(zoomedOut.camera.scale).toBeLessThan(camera.scale);
  const point = findEmptyPoint(zoomedOut);
  // The interval between the taps must not depend on the speed of the machine.
  await page.clock.setFixedTime(Date.now());
  await tapViewport(page, point);
  await tapViewport(page, point);
  expect((await readViewport(page)).camera.scale).toBeCloseTo(camera.scale);
});

test('the triad turns the view along c', async ({ page }) => {
  await createPresetProject(page);
  await tapControl(page, 'View direction');
  await tapControl(page, 'View along c');
  const { camera, scene } = await readViewport(page);
  expect(computeAngleDegrees(camera.rotation[2], scene.latticeVectors[2])).toBeCloseTo(0);
});

test('the camera outlasts a visit to another tab, which releases the canvas', async ({ page }) => {
  await createPresetProject(page);
  await readViewport(page);
  await dragFinger(page, START, END);
  const { camera } = await readViewport(page);
  // Chromium can spend a tap on stopping the fling that the drag started.
  await page.getByRole('tab', { name: 'Projects' }).click();
  await expect(page.locator('canvas')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Workspace' }).tap();
  expect((await readViewport(page)).camera).toEqual(camera);
});

test('moving the camera causes no React render', async ({ page }) => {
  // React reports each commit, of the app and of fiber's tree alike, to the hook of its developer tools.
  await page.addInitScript(() => {
    globalThis.commitCount = 0;
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => globalThis.commitCount++,
    };
  });
  await page.reload();
  await createPresetProject(page);
  const getCommitCount = () => page.evaluate(() => globalThis.commitCount);

  // Background renders follow the opening of a project. A render that a gesture causes would fail every attempt.
  await expect(async () => {
    const { camera } = await readViewport(page);
    const commitCount = await getCommitCount();
    await dragFinger(page, START, END);
    await pinchViewport(page, START, 1.5, { x: 30, y: 30 });
    expect((await readViewport(page)).camera).not.toEqual(camera);
    expect(commitCount).toBeGreaterThan(0);
    expect(await getCommitCount()).toBe(commitCount);
  }).toPass({ timeout: 30_000 });
});
