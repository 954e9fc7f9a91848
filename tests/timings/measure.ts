import { writeFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

const NAME_WIDTH = 58;
const TIME_WIDTH = 6;
/** A script may occupy the screen's thread for longer only behind a progress indicator. */
const MAX_BLOCK_MS = 100;

/** Starts a record in the page of the last input, of the scripts that delay a frame, and of the progress indicators. */
function startRecording() {
  globalThis.stopRecording?.();
  const controller = new AbortController();
  const record = { inputTime: performance.now(), longFrames: [], paints: [] };
  for (const type of ['pointerup', 'input', 'change']) {
    addEventListener(type, () => (record.inputTime = performance.now()), { capture: true, signal: controller.signal });
  }
  const observer = new PerformanceObserver((list) => record.longFrames.push(...list.getEntries()));
  observer.observe({ type: 'long-animation-frame' });
  const isShown = (indicator) => indicator.checkVisibility() && !indicator.matches('[aria-hidden="true"] *');
  const recordPaint = () => {
    const showsProgress = [...document.querySelectorAll('[role="progressbar"]')].some(isShown);
    record.paints.push({ time: performance.now(), showsProgress });
    if (!controller.signal.aborted) requestAnimationFrame(recordPaint);
  };
  recordPaint();
  globalThis.stopRecording = () => {
    record.longFrames.push(...observer.takeRecords());
    observer.disconnect();
    controller.abort();
    return record;
  };
}

/** Runs in the page once the result is on screen. It includes the database writes that follow. */
async function finishRecording() {
  const endTime = performance.now();
  for (let frame = 0; frame < 6 || globalThis.pendingRequestCount > 0; frame++)
    await new Promise(requestAnimationFrame);
  const { inputTime, longFrames, paints } = globalThis.stopRecording();
  const scripts = longFrames.flatMap((frame) =>
    frame.scripts
      // The test's own scripts have no source, and those of the worker's page have a thread of their own on a phone.
      .filter(({ sourceURL, windowAttribution }) => sourceURL !== '' && windowAttribution === 'self')
      .map(({ duration }) => ({
        duration,
        showsProgress: paints.findLast(({ time }) => time < frame.startTime)?.showsProgress,
      })),
  );
  const findLongest = (list) => Math.max(0, ...list.map(({ duration }) => duration));
  return {
    elapsedMs: endTime - inputTime,
    longestScriptMs: findLongest(scripts),
    longestBlockMs: findLongest(scripts.filter(({ showsProgress }) => !showsProgress)),
  };
}

/** With PROFILE_DIRECTORY set, starts a CPU profile of the screen's thread. Returns the function that writes it. */
async function startProfile(page: Page, name: string) {
  const directory = process.env.PROFILE_DIRECTORY;
  if (!directory) return () => undefined;
  const session = await page.context().newCDPSession(page);
  await session.send('Profiler.enable');
  await session.send('Profiler.start');
  return async () => {
    const { profile } = await session.send('Profiler.stop');
    await writeFile(`${directory}/${name.replace('/', '-')}.cpuprofile`, JSON.stringify(profile));
    await session.detach();
  };
}

/**
 * Prints the time from the last input of `performStep` until `result` is in the page and drawn, the longest script that
 * ran on the screen's thread meanwhile, and the longest with no progress indicator on screen. Chromium reports a script
 * only in a frame of 50 ms or more.
 */
export async function measureStep(page: Page, name: string, performStep: () => Promise<unknown>, result: Locator) {
  const indicator = page.getByTestId('busy-indicator').and(page.locator(':not([aria-hidden="true"] *)'));
  await indicator.waitFor({ state: 'detached' });
  const writeProfile = await startProfile(page, name);
  await page.evaluate(startRecording);
  await performStep();
  // Unlike an assertion, whose polling slows to once a second, this checks on every animation frame.
  while ((await result.count()) === 0 || (await indicator.count()) > 0) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  const { elapsedMs, longestScriptMs, longestBlockMs } = await page.evaluate(finishRecording);
  await writeProfile();
  const formatTime = (timeMs) => `${timeMs.toFixed(0).padStart(TIME_WIDTH)} ms`;
  const columns = [
    name.padEnd(NAME_WIDTH) + formatTime(elapsedMs),
    longestScriptMs > 0 && `longest script ${formatTime(longestScriptMs)}`,
    longestBlockMs > 0 && `without progress ${formatTime(longestBlockMs)}`,
    longestBlockMs > MAX_BLOCK_MS && 'MISSED',
  ];
  console.log(columns.filter(Boolean).join('   '));
}

/**
 * Has V8 interpret the screens, as Hermes does, while the workers keep their compilers: counting calls switches off the
 * optimizer of one thread. It also leaves out the GPU's work, which software would take seconds for in a large frame.
 */
export async function imitatePhone(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Profiler.enable');
  await session.send('Profiler.startPreciseCoverage', { callCount: true });
  await page.evaluate(() => {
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
