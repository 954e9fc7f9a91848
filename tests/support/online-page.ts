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
  const button = getControl(page, 'Hold to talk');
  await button.tap({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
