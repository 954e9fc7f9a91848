import { strFromU8, unzipSync } from 'fflate';

import { createMeasuredText } from '../support/analysis-fixtures';
import {
  analyzePreset,
  analyzeTrajectory,
  chooseMeasuredFile,
  exportResult,
  locateInFigure,
  performGesture,
  reopenSavedResult,
  saveResult,
  tapFigureLabel,
} from '../support/analysis-page';
import { expect, getControl, tapControl, test } from '../support/app-page';
import { readViewport } from '../support/viewport-page';

const POWDER_PLOT = 'Powder pattern';

test('acceptance check 9: the strongest peak of FCC aluminium with Cu Kα is (111) near 38.5°', async ({ page }) => {
  await analyzePreset(page, 'XRD');
  await expect(getControl(page, 'Wavelength: Cu Kα · 1.5406 Å')).toBeVisible();
  await expect(getControl(page, /I 100\.0$/)).toHaveAccessibleName(/^2θ \(°\) 38\.47, hkl 1 1 1,/);
});

test('a tapped peak selects its row, and a pinch zooms in on it', async ({ page }) => {
  await analyzePreset(page, 'XRD');
  const plot = getControl(page, POWDER_PLOT);
  await tapFigureLabel(page, POWDER_PLOT, '200', 30);
  await expect(getControl(page, /hkl 2 0 0/)).toHaveAttribute('aria-selected', 'true');
  await performGesture(page, 'Pinch', { ...(await locateInFigure(page, POWDER_PLOT, 0.5, 0.5)), scaleFactor: 3 });
  await expect(plot.getByText('311')).toBeHidden();
  await tapControl(page, 'Reset zoom');
  await expect(plot.getByText('311')).toBeVisible();
});

test('a magnified spot pattern follows a drag', async ({ page }) => {
  const label = 'Electron diffraction pattern';
  await analyzePreset(page, 'Electron');
  const center = await locateInFigure(page, label, 0.5, 0.5);
  await performGesture(page, 'Pinch', { ...center, scaleFactor: 2 });
  const spotLabel = getControl(page, label).getByText('200', { exact: true });
  const { x } = await spotLabel.boundingBox();
  await performGesture(page, 'Scroll', { ...center, xDistance: -60 });
  await expect.poll(async () => (await spotLabel.boundingBox()).x).toBeLessThan(x - 20);
});

test('a neutron pattern with a measured overlay is saved, reopened and exported', async ({ page }) => {
  await analyzePreset(page, 'XRD');
  await tapControl(page, /^Wavelength:/);
  await tapControl(page, 'Neutrons');
  await tapControl(page, 'Close Radiation');
  await chooseMeasuredFile(page, '=scan.csv', createMeasuredText());
  await getControl(page, 'Zero shift (°)').fill('-0.08');
  await tapControl(page, 'Close Measured pattern');
  await saveResult(page);
  await reopenSavedResult(page, /^XRD · Neutron/);
  await expect(getControl(page, POWDER_PLOT).getByText('=scan.csv')).toBeVisible();
  const csv = String(await exportResult(page, 'Profile (CSV)'));
  expect(csv).toContain(`# measured_file,"'=scan.csv"`);
  expect(csv).toMatch(/^5,0,19\.92,/m);
  const png = await exportResult(page, 'Picture (PNG)');
  expect([png.toString('latin1', 1, 4), png.readUInt32BE(16)]).toEqual(['PNG', 1400]);
});

test('the Ti–O distribution of a perovskite is saved and reopened', async ({ page }) => {
  await analyzePreset(page, 'RDF', 'Perovskite', 'Ionic');
  await getControl(page, 'r max (Å)').fill('3');
  await tapControl(page, 'Pair: Total');
  await tapControl(page, 'Ti–O');
  await saveResult(page);
  await reopenSavedResult(page, /^RDF · 3 Å/);
  const { x, y } = await locateInFigure(page, 'Radial distribution function', 0.62, 0.5);
  await page.touchscreen.tap(x, y);
  await expect(page.getByText(/^r 1\.975 Å · g .* · n 6\.00$/)).toBeVisible();
});

test('two tapped spots of a reopened electron pattern give their angle', async ({ page }) => {
  await analyzePreset(page, 'Electron');
  await tapControl(page, /^Zone axis:/);
  await tapControl(page, '[110]');
  await getControl(page, 'v').fill('-1');
  await tapControl(page, 'Close Zone axis');
  await saveResult(page);
  await reopenSavedResult(page, /^Electron · \[1 −1 0\]/);
  await tapFigureLabel(page, 'Electron diffraction pattern', '002', -17);
  await tapFigureLabel(page, 'Electron diffraction pattern', '111', -17);
  await expect(page.getByText('(1 1 1) · d 2.3383 Å · 54.74° to (0 0 2)')).toBeVisible();
});

test('a reopened Brillouin zone rotates and exports its KPOINTS', async ({ page }) => {
  await analyzePreset(page, 'Brillouin zone');
  await saveResult(page);
  await reopenSavedResult(page, /^Brillouin zone · Face-centred cubic/);
  const zone = page.getByRole('img', { name: 'Brillouin zone' });
  const readOutline = () => zone.locator('path').first().getAttribute('d');
  const outline = await readOutline();
  await performGesture(page, 'Scroll', { ...(await locateInFigure(page, 'Brillouin zone', 0.3, 0.5)), xDistance: 80 });
  await expect.poll(readOutline).not.toBe(outline);
  const files = unzipSync(await exportResult(page, 'KPOINTS and POSCAR (ZIP)'));
  expect(strFromU8(files.KPOINTS)).toMatch(/0\.5000+ +0\.2500+ +0\.7500+ ! W/);
});

test('a trajectory plays in 3D, and its per-frame RDF follows the scrubber', async ({ page }) => {
  await analyzeTrajectory(page);
  const readAtoms = async () => JSON.stringify((await readViewport(page)).scene);
  const firstFrame = await readAtoms();
  await tapControl(page, 'Play');
  await expect(page.getByText(/^([3-9]|\d\d) \/ 60$/)).toBeVisible();
  await tapControl(page, 'Pause');
  expect(await readAtoms()).not.toBe(firstFrame);
  await tapControl(page, 'g(r)');
  const slider = page.getByRole('slider', { name: 'Frame' });
  await slider.tap({ position: { x: (await slider.boundingBox()).width - 12, y: 22 } });
  await expect(page.getByText('g(r), total, frame 60')).toBeVisible();
});

test('a plain XYZ trajectory that is given its cell returns its diffusion coefficient, also after reopening', async ({
  page,
}) => {
  await analyzeTrajectory(page, { hasCell: false });
  await tapControl(page, /^Cell:/);
  for (const axis of 'abc') await getControl(page, `${axis} (Å)`).fill('16');
  await tapControl(page, 'Use this cell');
  await tapControl(page, 'MSD');
  await getControl(page, 'Time per frame (fs)').fill('100');
  await saveResult(page);
  await reopenSavedResult(page, /^Trajectory · MSD/);
  await expect(getControl(page, 'Cell: 16 × 16 × 16 Å')).toBeVisible();
  await expect(page.getByText(/^D = (1\.[5-9]|2\.[0-4])\d × 10⁻⁵ cm²\/s$/)).toBeVisible();
});
