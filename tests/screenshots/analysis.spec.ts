import { createMeasuredText } from '../support/analysis-fixtures';
import {
  analyzePreset,
  analyzeTrajectory,
  chooseMeasuredFile,
  saveResult,
  tapFigureLabel,
} from '../support/analysis-page';
import { expect, getControl, tapControl, test } from '../support/app-page';
import { captureScreen } from './capture';

test('analysis of a crystal', async ({ page }) => {
  await page.getByRole('tab', { name: 'Analysis' }).tap();
  await captureScreen(page, 'analysis-empty');
  await analyzePreset(page, 'XRD', 'Perovskite', 'Ionic');
  await tapFigureLabel(page, 'Powder pattern', '110', 30);
  await captureScreen(page, 'analysis-xrd');
  await saveResult(page);
  await tapControl(page, /^Wavelength:/);
  await tapControl(page, 'Add Kα₂');
  await captureScreen(page, 'analysis-xrd-radiation');
  await getControl(page, 'Wavelength (Å)').fill('0.2');
  await tapControl(page, 'Close Radiation');
  await captureScreen(page, 'analysis-xrd-refused');
  await tapControl(page, 'RDF');
  await captureScreen(page, 'analysis-rdf');
  await tapControl(page, 'Electron');
  await tapFigureLabel(page, 'Electron diffraction pattern', '200', -17);
  await tapFigureLabel(page, 'Electron diffraction pattern', '110', -17);
  await captureScreen(page, 'analysis-electron');
  await saveResult(page);
  await tapControl(page, 'Trajectory');
  await captureScreen(page, 'analysis-not-applicable');
  await tapControl(page, 'Saved results');
  await captureScreen(page, 'analysis-saved-list');
  await tapControl(page, /^XRD · /);
  await captureScreen(page, 'analysis-saved');
});

test('analysis beside a measurement', async ({ page }) => {
  await analyzePreset(page, 'XRD');
  await chooseMeasuredFile(page, 'aluminium-scan-3.csv', createMeasuredText());
  await expect(getControl(page, 'Scale')).toBeVisible();
  await captureScreen(page, 'analysis-xrd-measured');
  await tapControl(page, 'Close Measured pattern');
  await tapControl(page, 'Export result');
  await captureScreen(page, 'analysis-export');
  await tapControl(page, 'Close Export result');
  await tapControl(page, 'Brillouin zone');
  await expect(page.getByText(/14\sfaces/)).toBeVisible();
  await captureScreen(page, 'analysis-zone');
});

test('analysis of a trajectory', async ({ page }) => {
  await analyzeTrajectory(page);
  await tapControl(page, 'Next frame');
  await captureScreen(page, 'analysis-frames');
  await tapControl(page, 'g(r)');
  await expect(getControl(page, 'Radial distribution function')).toBeVisible();
  await captureScreen(page, 'analysis-frame-rdf');
  await tapControl(page, 'MSD');
  await getControl(page, 'Time per frame (fs)').fill('100');
  await expect(page.getByText(/^D = /)).toBeVisible();
  await captureScreen(page, 'analysis-msd');
});
