import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  timeout: 600_000,
  expect: { timeout: 120_000 },
  workers: 1,
  reporter: 'line',
  use: { ...baseConfig.use, actionTimeout: 120_000 },
});
