/** Brings about the waiting and failed states that a working app passes too quickly, or never reaches. */
import type { Page } from '@playwright/test';

/** The worker's page must be the first frame, so call this before the 2D editor opens. */
function waitForWorkerPage(page: Page) {
  return page.waitForFunction(() => window[0]?.ReactNativeWebView && window[0].document.readyState === 'complete');
}

/** Drops the worker's replies, so that every later job stays running. */
export async function suspendWorker(page: Page) {
  await waitForWorkerPage(page);
  await page.evaluate(() => void (window[0].ReactNativeWebView.postMessage = () => {}));
}

/** Replaces `text` in each later reply of the worker. */
export async function alterWorkerReplies(page: Page, text: string, replacement: string) {
  await waitForWorkerPage(page);
  await page.evaluate(
    (texts) => {
      const bridge = window[0].ReactNativeWebView;
      const { postMessage } = bridge;
      bridge.postMessage = (frame) => postMessage(frame.replace(...texts));
    },
    [text, replacement],
  );
}

export function failJobs(page: Page) {
  return alterWorkerReplies(page, '"type":"result"', '"type":"error","error":{"code":"job-failed","details":{}}');
}

export async function executeSql(page: Page, source: string) {
  await page.waitForFunction(() => globalThis.pendingRequestCount === 0);
  await page.evaluate((sql) => globalThis.databaseConnection.execAsync(sql), source);
}

/** Leaves every later query unanswered. */
export async function suspendDatabase(page: Page) {
  await page.evaluate(() => void (globalThis.databaseConnection.getAllAsync = () => new Promise(() => {})));
}

/** Keeps the messages of every embedded page from the app, as if the page had not loaded. */
export async function silencePages(page: Page) {
  await page.evaluate(() => addEventListener('message', (event) => event.stopImmediatePropagation(), true));
}
