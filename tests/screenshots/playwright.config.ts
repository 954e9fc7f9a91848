import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  [360, 740],
  [390, 844],
  [844, 390],
  [1180, 820],
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  timeout: 240_000,
  projects: VIEWPORTS.flatMap(([width, height]) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${width}x${height}-${colorScheme}`,
      use: { viewport: { width, height }, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
