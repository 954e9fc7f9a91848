/** Kills the hidden WebView's page, or one of its Web Workers, at a chosen point of a job. */
import type { Page } from '@playwright/test';

/** Runs in each frame. The faults are kept in the top one, which outlives the compute page. */
function wrapWorkers() {
  if (window === top) {
    globalThis.workerFaults = { stalledJob: null, crashingJob: null, stallCount: 0 };
    return;
  }
  const faults = top.workerFaults;
  globalThis.Worker = class extends Worker {
    constructor(url) {
      super(url);
      this.addEventListener('message', (event) => {
        if (event.data.type !== 'result' || this.jobName !== faults.stalledJob) return;
        event.stopImmediatePropagation();
        faults.stallCount++;
      });
    }

    postMessage(request) {
      this.jobName = request.name;
      const isCrashing = request.name === faults.crashingJob;
      if (isCrashing) faults.crashingJob = null;
      // Null is no request, so the worker throws outside any job.
      super.postMessage(isCrashing ? null : request);
    }
  };
}

export async function enableWorkerFaults(page: Page) {
  await page.addInitScript(wrapWorkers);
  await page.reload();
}

/** `stalledJob` runs but never delivers its result. `crashingJob` ends the next worker that receives it. */
export function setWorkerFaults(page: Page, faults: { stalledJob?: string | null; crashingJob?: string }) {
  return page.evaluate((changes) => void Object.assign(globalThis.workerFaults, changes), faults);
}

export function waitForStalledJob(page: Page, stallCount = 1) {
  return page.waitForFunction((count) => globalThis.workerFaults.stallCount >= count, stallCount);
}

/** Calls `onTerminate` of the WebView host, as react-native-webview does when the system ends the page's process. */
export function killWebView(page: Page) {
  return page.evaluate(() => {
    const iframe = document.querySelector('iframe');
    let fiber = iframe[Object.keys(iframe).find((key) => key.startsWith('__reactFiber'))];
    while (!fiber.memoizedProps?.onTerminate) fiber = fiber.return;
    fiber.memoizedProps.onTerminate();
  });
}
