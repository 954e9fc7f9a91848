import { tapControl, test } from '../support/app-page';
import { openLibraryOrbitals, openOrbitalFile, waitForSurfaces } from '../support/orbital-page';
import { tapAtom } from '../support/viewport-page';
import { captureScreen } from './capture';

test('calculated orbitals', async ({ page }) => {
  await openLibraryOrbitals(page, 'Benzene');
  await captureScreen(page, 'orbitals-prompt');
  await tapControl(page, 'Calculate orbitals');
  await waitForSurfaces(page);
  await captureScreen(page, 'orbitals');
  await tapControl(page, 'Back');
  await tapControl(page, 'Delete tool');
  await tapAtom(page, 6);
  await tapControl(page, 'Orbitals');
  await waitForSurfaces(page);
  await captureScreen(page, 'orbitals-edited');
});

test('cube file', async ({ page }) => {
  await openOrbitalFile(page, 'water-homo.cube');
  await captureScreen(page, 'orbitals-cube');
  await tapControl(page, /^Type an isovalue/);
  await captureScreen(page, 'orbitals-isovalue');
});
