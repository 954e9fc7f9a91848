import { test, type Page } from '@playwright/test';

const ANIMATION_SETTLE_MS = 600;

/** Writes screenshots/<size>-<theme>/<name>.png. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
}
