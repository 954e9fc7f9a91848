import { tapControl, test } from '../support/app-page';
import { importFile } from '../support/file-page';
import { captureScreen } from './capture';

const NAME = 'High-entropy alloy after annealing at 1200 K, second refinement, final version';
const SYMBOLS = 'Al Ti V Cr Mn Fe Co Ni Cu Zn Zr Nb Mo Ru Rh Pd Ag Hf Ta W Re Os Ir Pt Au Si Ge'.split(' ');
const ALLOY_XYZ = [
  SYMBOLS.length,
  'Lattice="8.1 0 0 0 8.1 0 0 0 8.1"',
  ...SYMBOLS.map((symbol, index) => {
    const position = [1, 3, 9].map((stride) => 2.7 * (Math.floor(index / stride) % 3));
    return `${symbol} ${position.join(' ')}`;
  }),
].join('\n');

test('a long name and formula', async ({ page }) => {
  await importFile(page, `${NAME}.extxyz`, ALLOY_XYZ);
  await tapControl(page, 'Got it');
  await captureScreen(page, 'long-workspace');
  await tapControl(page, 'Export');
  await captureScreen(page, 'long-export');
  await tapControl(page, 'Close Export');
  for (const tabName of ['Analysis', 'Assistant', 'Projects']) {
    await page.getByRole('tab', { name: tabName }).tap();
    await captureScreen(page, `long-${tabName.toLowerCase()}`);
  }
  await page.getByRole('button', { name: NAME.slice(0, 20) }).click({ delay: 800 });
  await captureScreen(page, 'long-menu');
  await tapControl(page, 'Delete');
  await captureScreen(page, 'long-delete');
});
