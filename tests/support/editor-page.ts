import type { Page } from '@playwright/test';

import { chooseStartOption, expect, tapControl } from './app-page';

/** [x, y] from the center of the canvas. */
type CanvasPoint = readonly [number, number];

const MOVE_STEP_COUNT = 6;

export function getCanvasFrame(page: Page) {
  return page.getByTestId('editor-canvas').frameLocator('iframe');
}

export async function openEditor(page: Page) {
  await chooseStartOption(page, 'New molecule');
  await tapControl(page, 'Draw');
  await expect(page.getByText('Tap or drag to draw')).toBeVisible();
  // The page ignores touches until the app has sent it the drawing, which its first frame shows.
  await expect(getCanvasFrame(page).locator('#molecule path')).toHaveCount(2);
}

/** Puts down one finger for each path, moves them together from start to end, and lifts them. */
export async function touchCanvas(page: Page, ...paths: { start: CanvasPoint; end?: CanvasPoint }[]) {
  const box = await page.getByTestId('editor-canvas').boundingBox();
  const session = await page.context().newCDPSession(page);
  const listTouchPoints = (fraction: number) =>
    paths.map(({ start, end = start }, id) => ({
      id,
      x: box.x + box.width / 2 + start[0] + fraction * (end[0] - start[0]),
      y: box.y + box.height / 2 + start[1] + fraction * (end[1] - start[1]),
    }));
  for (let fingerCount = 1; fingerCount <= paths.length; fingerCount++) {
    const touchPoints = listTouchPoints(0).slice(0, fingerCount);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  }
  for (let step = 1; step <= MOVE_STEP_COUNT && paths.some(({ end }) => end); step++) {
    const touchPoints = listTouchPoints(step / MOVE_STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function tapCanvas(page: Page, x: number, y: number) {
  await touchCanvas(page, { start: [x, y] });
}

export async function dragOnCanvas(page: Page, startX: number, startY: number, endX: number, endY: number) {
  await touchCanvas(page, { start: [startX, startY], end: [endX, endY] });
}

/** Draws ethane with one drag and converts it, which opens the Workspace. */
export async function drawEthane(page: Page) {
  await openEditor(page);
  await dragOnCanvas(page, -30, 0, 30, 0);
  await expect(page.getByRole('heading', { name: 'C₂H₆' })).toBeVisible();
  await tapControl(page, 'To 3D');
  await expect(page).toHaveURL(/workspace/);
}
