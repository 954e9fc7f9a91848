import type { Page } from '@playwright/test';

import { chooseStartOption, expect, getControl, tapControl } from './app-page';

export async function runOptimization(page: Page, expectedTitle: string | RegExp) {
  await tapControl(page, 'Optimise');
  await expect(page.getByText(expectedTitle)).toBeVisible();
}

export async function openLibraryMolecule(page: Page, name: string) {
  await chooseStartOption(page, 'New molecule');
  await getControl(page, 'Filter by name or formula').fill(name);
  await tapControl(page, new RegExp(`^${name},`));
  await expect(page).toHaveURL(/workspace/);
}

/** A cube of 512 water molecules, whose soft contacts take many hundreds of steps to relax. */
export function createWaterCubeText() {
  const lines = Array.from({ length: 512 }, (_, index) => {
    const [x, y, z] = [index % 8, Math.floor(index / 8) % 8, Math.floor(index / 64)].map((value) => 2.9 * value);
    return `O ${x} ${y} ${z}\nH ${x + 0.76} ${y + 0.59} ${z}\nH ${x - 0.76} ${y + 0.59} ${z}\n`;
  });
  return `1536\nWater\n${lines.join('')}`;
}
