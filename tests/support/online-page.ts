import type { Page } from '@playwright/test';

import { getControl, tapControl } from './app-page';

export async function submitSearch(page: Page, query: string) {
  const field = getControl(page, /^(Name or PubChem CID|Formula or material ID)$/);
  await field.fill(query);
  await field.press('Enter');
}

export async function askQuestion(page: Page, text: string) {
  await getControl(page, 'Question').fill(text);
  await tapControl(page, 'Send');
}

/** Returns the function that releases the button. */
export async function holdMicrophone(page: Page) {
  await getControl(page, 'Hold to talk').hover();
  await page.mouse.down();
  return () => page.mouse.up();
}
