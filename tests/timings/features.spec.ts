import { chooseStartOption, createPresetProject, getControl, tapControl, test } from '../support/app-page';
import { createRockSaltText } from '../support/display-page';
import { createTrajectoryText } from '../support/file-page';
import { openLibraryMolecule } from '../support/optimize-page';
import { fillCutSurface } from '../support/surface-page';
import { tapEmptySpace } from '../support/viewport-page';
import { closePanel, openLattice } from '../support/workspace-page';
import { copyProjectRow, imitatePhone, measureStep } from './measure';
import { formatNumber, getEnabledControl, getStatus, getText, measureImport } from './steps';

const MEGABYTE = 1_000_000;

function measureExport(page, suffix) {
  const shareFile = () => Promise.all([page.waitForEvent('download'), tapControl(page, 'Share CIF')]);
  return measureStep(page, `Export CIF, ${suffix}`, shareFile, getControl(page, 'Export'));
}

async function measureAnalysis(page, suffix) {
  const saveButton = getEnabledControl(page, 'Save to project');
  await measureStep(page, `XRD, ${suffix}`, () => tapControl(page, 'Analysis'), saveButton);
  for (const tool of ['RDF', 'Electron', 'Brillouin zone']) {
    await measureStep(page, `${tool}, ${suffix}`, () => tapControl(page, tool), saveButton);
  }
  await tapControl(page, 'Workspace');
}

test.beforeEach(({ page }) => imitatePhone(page));

for (const repeatCount of [2, 10]) {
  const siteCount = 5 * repeatCount ** 3;
  const suffix = `${formatNumber(siteCount)} sites`;
  test(`perovskite of ${suffix}`, async ({ page }) => {
    const measure = (name, step, result) => measureStep(page, `${name}, ${suffix}`, step, result);
    const measureTap = (name, label, result) => measure(name, () => tapControl(page, label), result);
    await createPresetProject(page, 'Perovskite', 'Ionic');
    await openLattice(page);
    await tapControl(page, 'Supercell');
    for (const axis of 'xyz') await getControl(page, `n${axis}`).fill(String(repeatCount));
    await measureTap('Supercell', 'Make supercell', getStatus(page, siteCount));
    const typeLength = () => getControl(page, 'a (Å)').fill(String(4 * repeatCount));
    await measure('Type a lattice constant', typeLength, getStatus(page, siteCount));
    await measureTap('Find symmetry', 'Find symmetry', getControl(page, 'Primitive cell'));
    await closePanel(page, 'Symmetry');
    await measureAnalysis(page, suffix);

    await tapControl(page, 'Add tool');
    await measure('Add an atom', () => tapEmptySpace(page), getStatus(page, siteCount + 1));
    await measureTap('Undo', 'Undo', getStatus(page, siteCount));
    await measureTap('Optimise', 'Optimise', getControl(page, 'Done'));
    await tapControl(page, 'Done');
    await measureTap('Open Export', 'Export', getControl(page, 'Share CIF'));
    await measureExport(page, suffix);
  });
}

for (const repeatCount of [4, 30]) {
  const siteCount = 4 * repeatCount ** 2;
  const suffix = `${formatNumber(siteCount)} sites`;
  test(`slab of ${suffix}`, async ({ page }) => {
    await createPresetProject(page);
    const fields = { 'Repeats along a': repeatCount, 'Repeats along b': repeatCount };
    const summary = getText(page, new RegExp(`${suffix}`));
    await measureStep(page, `Cut surface, ${suffix}`, () => fillCutSurface(page, fields), summary);
    const createSlab = () => tapControl(page, 'Create slab');
    await measureStep(page, `Create slab, ${suffix}`, createSlab, getStatus(page, siteCount));
    const openPlaneView = () => tapControl(page, 'Plane view');
    await measureStep(page, `Plane view, ${suffix}`, openPlaneView, page.getByTestId('fcc-markers'));
  });
}

for (const cellCount of [3, 18]) {
  const siteCount = 8 * cellCount ** 3;
  const suffix = `${formatNumber(siteCount)} sites`;
  test(`import of ${suffix}`, async ({ page }) => {
    const measureTap = (name, label, result) =>
      measureStep(page, `${name}, ${suffix}`, () => tapControl(page, label), result);
    await measureImport(page, `Import, ${suffix}`, createRockSaltText(cellCount), siteCount);
    await tapControl(page, 'Add tool');
    await measureStep(page, `Add an atom, ${suffix}`, () => tapEmptySpace(page), getStatus(page, siteCount + 1));
    await measureTap('Undo', 'Undo', getStatus(page, siteCount));
    await tapControl(page, 'Export');
    await measureExport(page, suffix);
    await createPresetProject(page);
    await tapControl(page, 'Projects');
    // The new project's thumbnail comes from the database, and so only after the queued writes.
    await page.getByTestId('structure-thumbnail').nth(1).waitFor();
    await measureTap('Open from the list', /^sample,/, getStatus(page, siteCount));
  });
}

for (const megabyteCount of [1, 50]) {
  const suffix = `${megabyteCount} MB trajectory`;
  test(suffix, async ({ page }) => {
    const frameCount = Math.floor((megabyteCount * MEGABYTE) / createTrajectoryText(1).length);
    await measureImport(page, `Import, ${suffix}`, createTrajectoryText(frameCount), 500);
    const openPlayer = () => tapControl(page, 'Analysis');
    await measureStep(page, `First frame, ${suffix}`, openPlayer, getEnabledControl(page, 'Play'));
    await measureStep(
      page,
      `MSD, ${suffix}`,
      () => tapControl(page, 'MSD'),
      getEnabledControl(page, 'Save to project'),
    );
  });
}

for (const [name, smiles, atomCount] of [
  ['aspirin', 'CC(=O)Oc1ccccc1C(=O)O', 21],
  ['a peptide', `${'N[C@@H](C)C(=O)'.repeat(9)}O`, 93],
]) {
  const suffix = `${name} of ${atomCount} atoms`;
  test(suffix, async ({ page }) => {
    const measureTap = (step, label, result) =>
      measureStep(page, `${step}, ${suffix}`, () => tapControl(page, label), result);
    await chooseStartOption(page, 'New molecule');
    await tapControl(page, 'Generator');
    await getControl(page, 'Formula or SMILES').fill(smiles);
    await measureTap('SMILES to 3D', /^Build /, getStatus(page, atomCount));
    await tapControl(page, 'Orbitals');
    await measureTap('Orbitals', 'Calculate orbitals', getEnabledControl(page, 'Export picture'));
  });
}

for (const projectCount of [5, 500]) {
  const suffix = `${projectCount} projects`;
  test(suffix, async ({ page }) => {
    const rows = page.getByLabel(/^Caffeine/);
    await openLibraryMolecule(page, 'Caffeine');
    await copyProjectRow(page, projectCount - 1);
    await measureStep(page, `Show the list, ${suffix}`, () => tapControl(page, 'Projects'), rows.nth(4));
    await rows.nth(2).hover();
    const scrollList = async () => {
      for (let step = 0; step < 20; step++) await page.mouse.wheel(0, 400);
    };
    await measureStep(page, `Scroll 8,000 points, ${suffix}`, scrollList, rows);
    const filterList = () => getControl(page, 'Name or formula').fill('caffeine 4');
    await measureStep(page, `Filter, ${suffix}`, filterList, getControl(page, /^Caffeine 4/));
  });
}

test('first showing of each screen and panel', async ({ page }) => {
  const measureTap = (label, result) => measureStep(page, `Open ${label}`, () => tapControl(page, label), result);
  await measureTap('New molecule', getControl(page, 'Filter by name or formula'));
  await measureTap('Generator', getControl(page, 'Formula or SMILES'));
  await measureTap('Draw', getControl(page, 'To 3D'));
  await tapControl(page, 'Close editor');
  await measureTap('Search online', page.getByRole('radio', { name: 'Material' }));
  await tapControl(page, 'Back');
  await measureTap('New crystal', getControl(page, 'Create crystal'));
  await measureStep(page, 'Open the elements', () => tapControl(page, /^Element:/), getControl(page, 'Platinum'));
  await tapControl(page, 'Platinum');
  await measureStep(page, 'Open the Workspace', () => tapControl(page, 'Create crystal'), getStatus(page, 4));
  await measureTap('Lattice', getControl(page, 'Find symmetry'));
  await closePanel(page, 'Lattice');
  await measureTap('Display', getControl(page, 'Wireframe'));
  await closePanel(page, 'Display');
  await measureTap('Analysis', getEnabledControl(page, 'Save to project'));
  await measureTap('Assistant', page.getByRole('textbox').filter({ visible: true }));
  await measureTap('Projects', getControl(page, /^Platinum,/));
});
