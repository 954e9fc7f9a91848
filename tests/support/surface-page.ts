import type { Page } from '@playwright/test';

import { chooseStartOption, expect, getControl, tapControl } from './app-page';

export async function createPlatinum(page: Page) {
  await chooseStartOption(page, 'New crystal');
  await tapControl(page, /^Element:/);
  await getControl(page, 'Name, symbol or number').fill('Pt');
  await tapControl(page, 'Platinum');
  await tapControl(page, 'Create crystal');
}

export function openPlanePanel(page: Page) {
  return page.getByRole('button', { name: 'Plane', exact: true }).tap();
}

/** Opens Cut surface from the Workspace and types `fields`, by label. */
export async function fillCutSurface(page: Page, fields: Record<string, number> = {}) {
  await openPlanePanel(page);
  await tapControl(page, 'Cut surface');
  for (const [label, value] of Object.entries(fields)) await getControl(page, label).fill(String(value));
}

/** Taps the marker of `kind` that is nearest to the middle of the plane view. */
export async function tapSiteMarker(page: Page, kind: string) {
  const markers = page.getByTestId(`${kind}-markers`);
  await expect(markers).toBeAttached();
  const { x, y } = await markers.evaluate((path: SVGPathElement) => {
    const view = path.ownerSVGElement.getBoundingClientRect();
    const centers = path
      .getAttribute('d')
      .split('M')
      .slice(1)
      .map((outline) => {
        const corners = outline
          .slice(0, -1)
          .split('L')
          .map((corner) => corner.split(' ').map(Number));
        const [u, v] = [0, 1].map((axis) => corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length);
        return new DOMPoint(u, v).matrixTransform(path.getScreenCTM());
      });
    const getDistance = (point) => Math.hypot(point.x - view.x - view.width / 2, point.y - view.y - view.height / 2);
    return centers.sort((first, second) => getDistance(first) - getDistance(second))[0].toJSON();
  });
  await page.touchscreen.tap(x, y);
}
