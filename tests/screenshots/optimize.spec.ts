import { createPresetProject, expect, getControl, tapControl, test } from '../support/app-page';
import { importFile } from '../support/file-page';
import { createWaterCubeText, openLibraryMolecule, runOptimization } from '../support/optimize-page';
import { captureScreen } from './capture';

const BARE_BUTANOL = '5\nButan-2-ol\nC 0 0 0\nC 1.5 0.2 0\nO 1.9 1 1.15\nC 2.3 -1.15 0\nC 3.8 -0.9 -0.3\n';
const CO_ON_PLATINUM = [
  '14',
  'Lattice="5.549 0 0 2.7745 4.8056 0 0 0 14"',
  ...Array.from({ length: 12 }, (_, index) => {
    const layer = Math.floor(index / 4);
    const [u, v] = [index % 2, Math.floor(index / 2) % 2].map((value) => value + 0.5 - layer / 3);
    return `Pt ${2.7745 * (u + v / 2)} ${2.4028 * v} ${6 - 2.2655 * layer}`;
  }),
  'C 3.47 2 8',
  'O 3.7 2.1 9.12\n',
].join('\n');

test('Add hydrogens, Optimise and R/S labels', async ({ page }) => {
  await importFile(page, 'Butan-2-ol.xyz', BARE_BUTANOL);
  await tapControl(page, 'Add hydrogens');
  await captureScreen(page, 'optimize-hydrogens-added');
  await runOptimization(page, /^Converged/);
  await captureScreen(page, 'optimize-converged');
  await tapControl(page, 'Done');
  await openLibraryMolecule(page, 'Morphine');
  await tapControl(page, 'R/S labels');
  await captureScreen(page, 'optimize-stereo-labels');
});

test('a held framework', async ({ page }) => {
  await createPresetProject(page);
  await runOptimization(page, 'Nothing to relax');
  await captureScreen(page, 'optimize-nothing-to-relax');
  await tapControl(page, 'Done');
  await importFile(page, 'CO on Pt(111).xyz', CO_ON_PLATINUM);
  await runOptimization(page, /^Converged/);
  await captureScreen(page, 'optimize-adsorbate');
});

test('a long run and a failed one', async ({ page }) => {
  await importFile(page, 'Oganesson.xyz', '1\n\nOg 0 0 0\n');
  await runOptimization(page, 'Could not optimise');
  await captureScreen(page, 'optimize-failed');
  await tapControl(page, 'Done');
  await importFile(page, 'Water.xyz', createWaterCubeText());
  await tapControl(page, 'Optimise');
  await expect(getControl(page, /^Step: [1-9]/)).toBeVisible();
  await captureScreen(page, 'optimize-running');
});
