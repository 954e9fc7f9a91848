import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createDiffusionText } from './analysis-fixtures';
import { createPresetProject, expect, getControl, tapControl } from './app-page';
import { importFile } from './file-page';

export async function openTool(page: Page, toolName: string) {
  await page.getByRole('tab', { name: 'Analysis' }).tap();
  await tapControl(page, toolName);
}

export async function analyzePreset(page: Page, toolName: string, preset = 'FCC', category = 'Metals') {
  await createPresetProject(page, preset, category);
  await openTool(page, toolName);
}

export async function analyzeTrajectory(page: Page, options = {}) {
  await importFile(page, 'noble-gases.xyz', createDiffusionText(options));
  await expect(page).toHaveURL(/workspace/);
  await openTool(page, 'Trajectory');
}

/** A figure is transparent until it has been laid out at its real size. */
async function waitForFigure(page: Page, label: string) {
  await expect(getControl(page, label)).toHaveCSS('opacity', '1');
  await getControl(page, label).scrollIntoViewIfNeeded();
}

/** Returns the page coordinates of a point given in fractions of a figure's width and height. */
export async function locateInFigure(page: Page, label: string, xFraction: number, yFraction: number) {
  await waitForFigure(page, label);
  const { x, y, width, height } = await getControl(page, label).boundingBox();
  return { x: x + xFraction * width, y: y + yFraction * height };
}

/** Taps where a label of a figure is drawn, or `offsetY` points below it. */
export async function tapFigureLabel(page: Page, figureLabel: string, text: string, offsetY = 0) {
  await waitForFigure(page, figureLabel);
  const { x, y, width, height } = await getControl(page, figureLabel).getByText(text, { exact: true }).boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2 + offsetY);
}

/** Sends one of Chromium's synthetic touch gestures. */
export async function performGesture(page: Page, kind: 'Pinch' | 'Scroll', parameters: object) {
  const session = await page.context().newCDPSession(page);
  await session.send(`Input.synthesize${kind}Gesture`, { ...parameters, gestureSourceType: 'touch' });
  await session.detach();
}

export async function chooseMeasuredFile(page: Page, name: string, content: string) {
  await tapControl(page, 'Compare with a measured pattern');
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, /^(Choose a file|Another file)$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

export async function saveResult(page: Page) {
  await tapControl(page, 'Save to project');
  await expect(getControl(page, 'Saved to project')).toBeVisible();
}

/** Restarts the app and opens the saved result whose row matches `title`. */
export async function reopenSavedResult(page: Page, title: RegExp) {
  await page.reload();
  await tapControl(page, 'Saved results');
  await tapControl(page, title);
  await expect(page.getByText(/^Saved · /)).toBeVisible();
}

export async function exportResult(page: Page, label: string) {
  await tapControl(page, 'Export result');
  const pendingDownload = page.waitForEvent('download');
  await tapControl(page, label);
  const content = await readFile(await (await pendingDownload).path());
  await tapControl(page, 'Close Export result');
  return content;
}
