import { createMeasuredText } from '../support/analysis-fixtures';
import {
  analyzePreset,
  analyzeTrajectory,
  chooseMeasuredFile,
  locateInFigure,
  performGesture,
  saveResult,
  tapFigureLabel,
} from '../support/analysis-page';
import { expect, getControl, tapControl, test } from '../support/app-page';
import { closePanel } from '../support/workspace-page';
import { captureScreen, captureWhenShown } from './capture';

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
  await tapControl(page, 'Saved results');
  await tapControl(page, /^Delete XRD/);
  await captureScreen(page, 'analysis-delete');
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

test('panels and empty results', async ({ page }) => {
  await analyzePreset(page, 'XRD');
  for (const [name, control, title] of [
    ['saved-empty', 'Saved results', 'Saved results'],
    ['projects', /^Project:/, 'Project'],
    ['xrd-options', 'Pattern options', 'Pattern options'],
    ['xrd-compare', 'Compare with a measured pattern', 'Measured pattern'],
  ]) {
    await tapControl(page, control);
    await captureScreen(page, `analysis-${name}`);
    await closePanel(page, title);
  }
  await tapControl(page, /^2θ range/);
  await getControl(page, 'To (°)').fill('20');
  await captureWhenShown(page, 'analysis-xrd-range', 'No peaks in this range');
  await closePanel(page, '2θ range');
  await tapControl(page, 'Electron');
  const focus = await locateInFigure(page, 'Electron diffraction pattern', 0.6, 0.4);
  await performGesture(page, 'Pinch', { ...focus, scaleFactor: 2 });
  await tapControl(page, /^Zone axis:/);
  await captureScreen(page, 'analysis-zone-axis');
});

test('a trajectory without a cell', async ({ page }) => {
  await analyzeTrajectory(page, { hasCell: false });
  await tapControl(page, 'g(r)');
  await tapControl(page, /^Pair:/);
  await captureScreen(page, 'analysis-pairs');
  await tapControl(page, 'Close Pair');
  await tapControl(page, /^Cell:/);
  await captureScreen(page, 'analysis-simulation-cell');
});
