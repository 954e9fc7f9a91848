import { createPresetProject, tapControl, test } from '../support/app-page';
import { moveFingers, pinchViewport, readViewport } from '../support/viewport-page';
import { captureScreen } from './capture';

test('viewport', async ({ page }) => {
  await createPresetProject(page, 'Rutile', 'Ionic');
  const { camera } = await readViewport(page);
  const { x, y } = camera.center;
  await tapControl(page, 'View direction');
  await captureScreen(page, 'viewport-directions');
  await tapControl(page, 'View along c');
  await tapControl(page, 'Box tool');
  const box = [
    { x: x - 120, y: y - 100 },
    { x: x + 40, y: y + 60 },
  ];
  await moveFingers(page, [box], () => captureScreen(page, 'viewport-box'));
  await tapControl(page, 'View direction');
  await tapControl(page, 'Oblique view');
  await pinchViewport(page, camera.center, 2.2);
  await captureScreen(page, 'viewport-zoomed');
});

test('viewport without graphics', async ({ page }) => {
  await page.evaluate(() => void (HTMLCanvasElement.prototype.getContext = () => null));
  await createPresetProject(page);
  await captureScreen(page, 'viewport-failure');
});
