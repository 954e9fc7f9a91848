import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { chooseStartOption, tapControl } from './app-page';

/** Chooses "Import file" and picks a file with this content. */
export async function importFile(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await chooseStartOption(page, 'Import file');
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Shares the open project from the Workspace, and returns the file. `label` names the format. */
export async function exportFile(page: Page, label: string) {
  await tapControl(page, 'Export');
  await page.getByRole('radio', { name: label, exact: true }).tap();
  const pendingDownload = page.waitForEvent('download');
  await tapControl(page, `Share ${label}`);
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Returns an extended XYZ trajectory of 500 atoms, about 20 kB a frame. */
export function createTrajectoryText(frameCount: number) {
  const atomLines = Array.from({ length: 500 }, (_, index) => {
    const position = [index % 10, Math.floor(index / 10) % 10, Math.floor(index / 100)];
    return `Ar ${position.map((value) => (3.7 * value).toFixed(8)).join(' ')}\n`;
  });
  return `500\nLattice="37 0 0 0 37 0 0 0 18.5"\n${atomLines.join('')}`.repeat(frameCount);
}
