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

/** A free-standing cube of diamond silicon, whose bare surfaces take hundreds of steps to relax. */
export function createSiliconText(repeatCount: number) {
  const basis = ['000', '022', '202', '220', '111', '133', '313', '331'];
  const lines = Array.from({ length: 8 * repeatCount ** 3 }, (_, index) => {
    const cell = Math.floor(index / 8);
    const position = [0, 1, 2].map((axis) => {
      const cellIndex = Math.floor(cell / repeatCount ** axis) % repeatCount;
      return (5.6 * (cellIndex + Number(basis[index % 8][axis]) / 4)).toFixed(4);
    });
    return `Si ${position.join(' ')}\n`;
  });
  return `${lines.length}\nSilicon\n${lines.join('')}`;
}
