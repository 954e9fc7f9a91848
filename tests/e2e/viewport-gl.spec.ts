import { createPresetProject, expect, getControl, tapControl, test } from '../support/app-page';
import { findAtomPoint } from '../support/atom-points';
import { listNativeGlMethods } from '../support/expo-gl-source';
import { exportFile } from '../support/file-page';
import { countDrawCalls, splitIntoFrames, startGlRecording, takeGlCalls } from '../support/gl-recorder';
import { dragFinger, readViewport, tapAtom } from '../support/viewport-page';
import { closePanel, expectStatus, openLattice } from '../support/workspace-page';

const STRONTIUM_SITE_ID = 0;

/** Returns the GL calls of the last frame of a rotation. */
async function recordRotationFrame(page) {
  await readViewport(page);
  await takeGlCalls(page);
  await dragFinger(page, { x: 150, y: 300 }, { x: 180, y: 310 });
  await readViewport(page);
  return splitIntoFrames(await takeGlCalls(page)).at(-1);
}

test('every GL call is one that expo-gl implements on phones', async ({ page }) => {
  await startGlRecording(page);
  await createPresetProject(page, 'Perovskite', 'Ionic');
  await tapAtom(page, STRONTIUM_SITE_ID);
  await tapControl(page, 'Display');
  for (const label of ['Lattice grid', 'Crystal-form regions', 'Element', 'Wireframe', 'Space-filling']) {
    await tapControl(page, label);
  }
  await closePanel(page, 'Display');
  await exportFile(page, 'PNG');

  const calls = await takeGlCalls(page);
  const nativeMethods = listNativeGlMethods();
  expect(countDrawCalls(calls)).toBeGreaterThan(0);
  expect(nativeMethods.has('renderbufferStorageMultisample')).toBe(false);
  expect(calls.filter(({ name }) => !nativeMethods.has(name))).toEqual([]);
  // expo-gl ignores the source offset and length, the fourth and fifth parameters.
  expect(calls.filter(({ name, parameterCount }) => name === 'bufferSubData' && parameterCount > 3)).toEqual([]);
});

test('a frame of 320 sites takes the same GL calls as a frame of 5', async ({ page }) => {
  await startGlRecording(page);
  await createPresetProject(page, 'Perovskite', 'Ionic');
  const smallFrame = await recordRotationFrame(page);
  await openLattice(page);
  await tapControl(page, 'Supercell');
  for (const label of ['nx', 'ny', 'nz']) await getControl(page, label).fill('4');
  await tapControl(page, 'Make supercell');
  await closePanel(page, 'Lattice');
  await expectStatus(page, /320 sites/);

  expect(await recordRotationFrame(page)).toEqual(smallFrame);
  expect(countDrawCalls(smallFrame)).toBeLessThanOrEqual(12);
});

test('a view at rest draws no frame', async ({ page }) => {
  await startGlRecording(page);
  await createPresetProject(page);
  await recordRotationFrame(page);
  await readViewport(page);
  expect(await takeGlCalls(page)).toEqual([]);
});

test('an inactive app draws no frame until it returns', async ({ page }) => {
  const setVisibility = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await startGlRecording(page);
  await createPresetProject(page);
  await recordRotationFrame(page);
  await setVisibility('hidden');
  expect(await recordRotationFrame(page)).toBeUndefined();
  await setVisibility('visible');
  await expect.poll(async () => countDrawCalls(await takeGlCalls(page))).toBeGreaterThan(0);
});

test('the PNG has twice the resolution of the screen, with each atom where the view shows it', async ({ page }) => {
  await createPresetProject(page, 'Perovskite', 'Ionic');
  const state = await readViewport(page);
  const { x, y } = findAtomPoint(state, STRONTIUM_SITE_ID);
  const { content: png } = await exportFile(page, 'PNG');

  const { width, color } = await page.evaluate(
    async ([base64, column, row]) => {
      const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      return { width: image.width, color: [...context.getImageData(column, row, 1, 1).data] };
    },
    [png.toString('base64'), 2 * (x - state.frame.x), 2 * (y - state.frame.y)],
  );
  const [red, green, blue] = color;
  expect(width).toBe(2 * state.frame.width);
  expect(green).toBeGreaterThan(1.3 * Math.max(red, blue));
});

test('without a GL context the Workspace says so, and recovers on retry', async ({ page }) => {
  await page.evaluate(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = () => null;
    globalThis.restoreGetContext = () => (HTMLCanvasElement.prototype.getContext = getContext);
  });
  await createPresetProject(page);
  await expect(page.getByText('The 3D view could not start')).toBeVisible();
  await page.evaluate(() => void globalThis.restoreGetContext());
  await tapControl(page, 'Try again');
  await tapAtom(page, 0);
  await expectStatus(page, /1 selected/);
});
