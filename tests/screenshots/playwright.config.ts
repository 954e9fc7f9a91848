import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { DeviceConditions } from './device-conditions';

const VIEWPORTS = [
  { width: 360, height: 740 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 1180, height: 820 },
];
const PORTRAIT_CONDITIONS: DeviceConditions = { fontScale: 1.3, insets: { top: 32, right: 0, bottom: 24, left: 0 } };
const LANDSCAPE_CONDITIONS: DeviceConditions = { fontScale: 1, insets: { top: 0, right: 47, bottom: 21, left: 47 } };
const deviceScaleFactor = Number(process.env.SCREENSHOT_SCALE ?? 2);

function defineProject(viewport, colorScheme, suffix = colorScheme, conditions?: DeviceConditions) {
  return {
    name: `${viewport.width}x${viewport.height}-${suffix}`,
    use: { viewport, colorScheme, deviceScaleFactor },
    metadata: { conditions },
  };
}

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  timeout: 240_000,
  projects: [
    ...VIEWPORTS.flatMap((viewport) => [defineProject(viewport, 'light'), defineProject(viewport, 'dark')]),
    defineProject(VIEWPORTS[0], 'light', 'large-text', PORTRAIT_CONDITIONS),
    defineProject(VIEWPORTS[2], 'dark', 'notch', LANDSCAPE_CONDITIONS),
  ],
});
