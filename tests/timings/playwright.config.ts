import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const { launchOptions } = baseConfig.use;

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  timeout: 600_000,
  expect: { timeout: 120_000 },
  workers: 1,
  reporter: 'line',
  use: {
    ...baseConfig.use,
    actionTimeout: 30_000,
    // With V8's baseline compiler off, `imitatePhone` leaves the screens to its interpreter.
    launchOptions: { ...launchOptions, args: [...launchOptions.args, '--js-flags=--no-sparkplug'] },
  },
});
