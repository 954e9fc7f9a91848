import type { Page } from '@playwright/test';

import { expect, getControl, tapControl } from './app-page';
import { importFile } from './file-page';
import { openLibraryMolecule } from './optimize-page';
import { readOrbitalFixture } from './orbital-fixtures';

export function waitForSurfaces(page: Page) {
  return expect(getControl(page, 'Export picture')).toBeEnabled();
}

export async function openOrbitalFile(page: Page, fileName: string) {
  await importFile(page, fileName, readOrbitalFixture(fileName));
  await tapControl(page, 'Orbitals');
  await waitForSurfaces(page);
}

export async function openLibraryOrbitals(page: Page, moleculeName: string) {
  await openLibraryMolecule(page, moleculeName);
  await tapControl(page, 'Orbitals');
}

/** Returns the fraction of a picture's pixels that are blue (positive) and orange (negative). */
export function measureLobeAreas(page: Page, png: Buffer) {
  return page.evaluate(async (base64) => {
    const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    const areas = { positive: 0, negative: 0 };
    for (let index = 0; index < data.length; index += 4) {
      const [red, green, blue] = data.subarray(index, index + 3);
      if (blue - red > 60) areas.positive += 4 / data.length;
      if (red - blue > 60 && green - blue > 25) areas.negative += 4 / data.length;
    }
    return areas;
  }, png.toString('base64'));
}

export async function measureDrawnLobes(page: Page) {
  const clip = await getControl(page, '3D view').boundingBox();
  return measureLobeAreas(page, await page.screenshot({ clip }));
}
