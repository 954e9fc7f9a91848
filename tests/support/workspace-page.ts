import type { Page } from '@playwright/test';

import { expect, getControl, tapControl } from './app-page';

/** On a tablet the panel is docked, and so open already. */
export async function openLattice(page: Page) {
  await expect(getControl(page, /^(Lattice|Find symmetry)$/)).toBeVisible();
  if (await getControl(page, 'Lattice').isVisible()) await tapControl(page, 'Lattice');
}

export function closePanel(page: Page, title: string) {
  return tapControl(page, `Close ${title}`);
}

/** `text` is the whole status bar, such as "Al₄ · 4 sites · 1 selected". */
export function expectStatus(page: Page, text: string | RegExp) {
  return expect(getControl(page, text)).toBeVisible();
}
