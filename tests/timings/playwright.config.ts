import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const { launchOptions } = baseConfig.use;
/** V8 without its compilers interprets bytecode, as Hermes does. WebAssembly is unaffected. */
const INTERPRETER_FLAG = '--js-flags=--no-sparkplug --no-maglev --no-turbofan';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  timeout: 600_000,
  expect: { timeout: 120_000 },
  workers: 1,
  reporter: 'line',
  use: { ...baseConfig.use, actionTimeout: 30_000 },
  projects: [
    { name: 'compiled' },
    {
      name: 'interpreted',
      use: { launchOptions: { ...launchOptions, args: [...launchOptions.args, INTERPRETER_FLAG] } },
    },
  ],
});
