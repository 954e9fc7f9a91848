import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  testDir: 'tests/e2e',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  // Software GL can starve a touch on a busy machine. The report still names a test that needed its retry.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    contextOptions: { reducedMotion: 'reduce' },
    isMobile: true,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'] },
  },
  webServer: {
    command: `npx esbuild --serve=127.0.0.1:${port} --servedir=dev/dist --serve-fallback=dev/dist/index.html --log-level=error`,
    cwd: __dirname,
    port,
  },
});
