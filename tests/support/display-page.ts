import type { Page } from '@playwright/test';

import { expect, getControl, tapControl } from './app-page';

/** On a tablet the panel is docked, and so open already. */
export async function openDisplay(page: Page) {
  await expect(getControl(page, /^(Display|Wireframe)$/)).toBeVisible();
  if (await getControl(page, 'Display').isVisible()) await tapControl(page, 'Display');
}

/** Returns a cubic block of rock salt with 8 · `cellCount`³ sites, as extended XYZ. */
export function createRockSaltText(cellCount: number) {
  const width = 2 * cellCount;
  const lines = Array.from({ length: width ** 3 }, (_, index) => {
    const steps = [index % width, Math.floor(index / width) % width, Math.floor(index / width ** 2)];
    const element = (steps[0] + steps[1] + steps[2]) % 2 === 0 ? 'Na' : 'Cl';
    return `${element} ${steps.map((step) => (2.82 * step).toFixed(2)).join(' ')}`;
  });
  const edge = (2.82 * width).toFixed(2);
  return [lines.length, `Lattice="${edge} 0 0 0 ${edge} 0 0 0 ${edge}"`, ...lines].join('\n');
}
