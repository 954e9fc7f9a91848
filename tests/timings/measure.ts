import type { Locator, Page } from '@playwright/test';

const NAME_WIDTH = 58;
const TIME_WIDTH = 6;

/** Starts a record in the page of the last touch or typed text, and of the animation frames that scripts delay. */
function startRecording() {
  globalThis.stopRecording?.();
  const controller = new AbortController();
  const record = { inputTime: performance.now(), scripts: [] };
  for (const type of ['pointerup', 'input', 'change']) {
    addEventListener(type, () => (record.inputTime = performance.now()), { capture: true, signal: controller.signal });
  }
  const readFrames = (frames) => record.scripts.push(...frames.flatMap(({ scripts }) => scripts));
  const observer = new PerformanceObserver((list) => readFrames(list.getEntries()));
  observer.observe({ type: 'long-animation-frame' });
  globalThis.stopRecording = () => {
    readFrames(observer.takeRecords());
    observer.disconnect();
    controller.abort();
    return record;
  };
}

/**
 * Prints the time from the last input of `performStep` until `result` is in the page and drawn, and the longest script that ran
 * on the screen's thread meanwhile. Chromium reports a script only in a frame of 50 ms or more.
 */
export async function measureStep(page: Page, name: string, performStep: () => Promise<unknown>, result: Locator) {
  await page.evaluate(startRecording);
  await performStep();
  // Unlike an assertion, whose polling slows to once a second, this checks on every animation frame.
  const drawingIndicator = page.getByText(/^Drawing .* atoms…$/).and(page.locator(':not([aria-hidden="true"] *)'));
  while ((await result.count()) === 0 || (await drawingIndicator.count()) > 0) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  const { elapsedMs, longestScriptMs } = await page.evaluate(async () => {
    const endTime = performance.now();
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    const { inputTime, scripts } = globalThis.stopRecording();
    // Earlier scripts are the test's own, such as its search for a point to tap.
    const ownScripts = scripts.filter(({ startTime, duration }) => startTime + duration >= inputTime);
    return {
      elapsedMs: endTime - inputTime,
      longestScriptMs: Math.max(0, ...ownScripts.map(({ duration }) => duration)),
    };
  });
  const formatTime = (timeMs) => `${timeMs.toFixed(0).padStart(TIME_WIDTH)} ms`;
  const script = longestScriptMs > 0 ? `   longest script ${formatTime(longestScriptMs)}` : '';
  console.log(name.padEnd(NAME_WIDTH) + formatTime(elapsedMs) + script);
}

/** Leaves the GPU's work out of the timings. Without a GPU, Chromium would take seconds for each large frame. */
export function skipDrawCalls(page: Page) {
  return page.evaluate(() => {
    for (const name of ['drawArrays', 'drawElements', 'drawArraysInstanced', 'drawElementsInstanced']) {
      WebGL2RenderingContext.prototype[name] = () => undefined;
    }
  });
}

/** Repeats the one row of the project list, through the app's database, which it finds in the React tree. */
export function copyProjectRow(page: Page, copyCount: number) {
  const columns = 'kind, source, created_at, updated_at, display, formula, site_count, is_thumbnail_stale, thumbnail';
  const statement = `
    WITH RECURSIVE numbers (number) AS (SELECT 1 UNION SELECT number + 1 FROM numbers WHERE number < ${copyCount})
    INSERT INTO projects (id, name, ${columns}) SELECT number, name || ' ' || number, ${columns} FROM projects, numbers`;
  return page.getByRole('tablist').evaluate(async (element, source) => {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
    while (!fiber.memoizedProps?.value?.projectStore) fiber = fiber.return;
    const { projectStore, database } = fiber.memoizedProps.value;
    await projectStore.actions.refreshProjects();
    await database.write((sql) => sql.execAsync(source));
  }, statement);
}
