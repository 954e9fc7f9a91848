import { writeFile } from 'node:fs/promises';

import { chooseStartOption, getControl, test } from '../support/app-page';
import { measureStep } from './measure';

export const formatNumber = (value) => value.toLocaleString('en-GB');
export const getStatus = (page, count) => getControl(page, new RegExp(` · ${formatNumber(count)} (sites|atoms)$`));
export const getText = (page, text) => page.getByText(text).filter({ visible: true });

export function getEnabledControl(page, label) {
  return getControl(page, label).and(page.locator(':not([aria-disabled="true"])'));
}

/** From a path, since Playwright passes no buffer of 50 MB. The content decides the format. */
export async function measureImport(page, name, text, siteCount) {
  const path = test.info().outputPath('sample');
  await writeFile(path, text);
  const fileChooser = page.waitForEvent('filechooser');
  await chooseStartOption(page, 'Import file');
  await measureStep(page, name, async () => (await fileChooser).setFiles(path), getStatus(page, siteCount));
}
