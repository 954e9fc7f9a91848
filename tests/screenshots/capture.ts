import { expect, test, type Page } from '@playwright/test';

import { findClippedTexts, findControlFaults } from './control-audit';
import { applyDeviceConditions } from './device-conditions';

const ANIMATION_SETTLE_MS = 600;
const SETTLE_FRAME_COUNT = 4;

/** Software GL can spend the whole settling time on compiling shaders. */
function waitForFrames(page: Page) {
  return page.evaluate(async (frameCount) => {
    for (let frame = 0; frame < frameCount; frame++) await new Promise(requestAnimationFrame);
  }, SETTLE_FRAME_COUNT);
}

/** Writes screenshots/<project>/<name>.png, and checks the controls that it shows. */
export async function captureScreen(page: Page, name: string) {
  const { conditions } = test.info().project.metadata;
  if (conditions) await applyDeviceConditions(page, conditions);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  // The safe areas can change the layout and so mount new text.
  if (conditions) await applyDeviceConditions(page, conditions);
  await waitForFrames(page);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
  expect.soft(await findControlFaults(page), name).toEqual([]);
  expect.soft(await findClippedTexts(page), name).toEqual([]);
}

/** Waits for `text`, so that the picture is sure to show the state that it is named after. */
export async function captureWhenShown(page: Page, name: string, text: string) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, name);
}
