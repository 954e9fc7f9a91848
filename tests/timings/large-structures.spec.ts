import { getControl, tapControl, test } from '../support/app-page';
import { createRockSaltText, openDisplay } from '../support/display-page';
import { openPlanePanel } from '../support/surface-page';
import { dragFinger, readViewport, tapViewport } from '../support/viewport-page';
import { closePanel, openLattice } from '../support/workspace-page';
import { imitatePhone, measureStep } from './measure';
import { formatNumber, getEnabledControl, getStatus, getText, measureImport } from './steps';

const BOHR_ANGSTROM = 0.529177;
const WATER_SPACING_ANGSTROM = 3.1;

/** Returns the element and position of each atom in a cube of `width`³ water molecules. */
function listWaterAtoms(width) {
  const molecule = [
    ['O', 0, 0],
    ['H', 0.757, 0.586],
    ['H', -0.757, 0.586],
  ];
  return Array.from({ length: width ** 3 }, (_, index) => {
    const steps = [index % width, Math.floor(index / width) % width, Math.floor(index / width ** 2)];
    const [x, y, z] = steps.map((step) => WATER_SPACING_ANGSTROM * step);
    return molecule.map(([element, dx, dy]) => ({ element, position: [x + dx, y + dy, z] }));
  }).flat();
}

function createWaterText(width) {
  const lines = listWaterAtoms(width).map(({ element, position }) => [element, ...position].join(' '));
  return [lines.length, '', ...lines].join('\n');
}

/** Returns a cube file of the water cluster, with a standing wave on `pointCount`³ points. */
function createCubeText(width, pointCount) {
  const atoms = listWaterAtoms(width);
  const step = (WATER_SPACING_ANGSTROM * width) / pointCount / BOHR_ANGSTROM;
  const wave = Array.from({ length: pointCount }, (_, index) => Math.sin((4 * Math.PI * index) / pointCount));
  return [
    'wave',
    '',
    `${atoms.length} 0 0 0`,
    ...[`${step} 0 0`, `0 ${step} 0`, `0 0 ${step}`].map((axis) => `${pointCount} ${axis}`),
    ...atoms.map(({ element, position }) =>
      [element === 'O' ? 8 : 1, 0, ...position.map((value) => value / BOHR_ANGSTROM)].join(' '),
    ),
    ...wave.flatMap((x) => wave.map((y) => wave.map((z) => (0.1 * x * y * z).toExponential(3)).join(' '))),
  ].join('\n');
}

function createMeasurer(page, suffix) {
  const measure = (name, step, result) => measureStep(page, `${name}, ${suffix}`, step, result);
  return { measure, measureTap: (name, label, result) => measure(name, () => tapControl(page, label), result) };
}

async function measureEditing(page, suffix, siteCount, elementOption) {
  const { measure, measureTap } = createMeasurer(page, suffix);
  const view = getControl(page, '3D view');
  const selectedStatus = getControl(page, / selected$/);
  const { frame, camera } = await readViewport(page);
  const { center } = camera;
  const chooseSelection = async (name, option) => {
    await measureTap('Open the selection menu', 'More ways to select', getControl(page, 'Select all'));
    await measureTap(name, option, selectedStatus);
  };
  // A click, since Chromium spends the tap after a drag on stopping its fling.
  const chooseTool = (name) => getControl(page, `${name} tool`).click();
  const clearSelection = () =>
    measure('Clear the selection', () => getControl(page, 'Clear selection').click(), getStatus(page, siteCount));

  await measure('Rotate', () => dragFinger(page, center, { x: center.x + 30, y: center.y + 20 }), view);
  await measure('Select an atom', () => tapViewport(page, center), selectedStatus);
  await chooseSelection('Select its fragment', 'Connected fragment');
  await clearSelection();
  await chooseTool('Drag');
  await measure('Drag an atom', () => dragFinger(page, center, { x: center.x + 8, y: center.y }), view);
  await chooseTool('Box');
  const corners = [
    { x: 4, y: frame.y + 60 },
    { x: frame.width - 4, y: frame.y + frame.height - 4 },
  ];
  await measure('Box-select everything', () => dragFinger(page, ...corners), selectedStatus);
  await chooseTool('Drag');
  await measure('Drag everything', () => dragFinger(page, center, { x: center.x + 8, y: center.y }), view);
  await clearSelection();
  await chooseTool('Select');
  await chooseSelection('Select an element', elementOption);
  await measureTap('Open Edit', 'Edit', getControl(page, 'Fixed'));
  await measureTap('Fix the selection', 'Fixed', view);
  await measure('Type a charge', () => getControl(page, 'Charge').fill('1'), view);
  await tapControl(page, /^Close Edit/);
  await measureTap('Delete the selection', 'Delete tool', getControl(page, / (sites|atoms)$/));
  await measureTap('Undo the deletion', 'Undo', getStatus(page, siteCount));
  await page.getByRole('radio', { name: 'Bond', exact: true }).tap();
  await chooseSelection('Select all bonds', 'Select all');
  await clearSelection();

  await measure('Open Display', () => openDisplay(page), getControl(page, 'Wireframe'));
  await measureTap('Space-filling', 'Space-filling', view);
  await measureTap('Labels', 'Site name', view);
  await closePanel(page, 'Display');
  await measure('Dark mode', () => page.emulateMedia({ colorScheme: 'dark' }), view);
  await measureTap('Show the list', 'Projects', getControl(page, /^sample,/));
  await measureTap('Return to the Workspace', 'Workspace', view);
}

test.beforeEach(({ page }) => imitatePhone(page));

for (const cellCount of [8, 18]) {
  const siteCount = 8 * cellCount ** 3;
  const suffix = `crystal of ${formatNumber(siteCount)} sites`;
  test(suffix, async ({ page }) => {
    const { measure, measureTap } = createMeasurer(page, suffix);
    await measureImport(page, `Import, ${suffix}`, createRockSaltText(cellCount), siteCount);
    await measure('Open Lattice', () => openLattice(page), getControl(page, 'Find symmetry'));
    await measure(
      'Type a lattice constant',
      () => getControl(page, 'a (Å)').fill(String(5.5 * cellCount)),
      getControl(page, '3D view'),
    );
    await measureTap('Find symmetry', 'Find symmetry', getControl(page, 'Primitive cell'));
    await closePanel(page, 'Symmetry');
    await measure('Open Plane', () => openPlanePanel(page), getControl(page, 'Cut surface'));
    await measureTap('Open Cut surface', 'Cut surface', getEnabledControl(page, 'Create slab'));
    await closePanel(page, 'Cut surface');
    await page.getByRole('radio', { name: 'Atom', exact: true }).tap();
    await measureTap('XRD', 'Analysis', getEnabledControl(page, 'Save to project'));
    await measureTap('Save the result', 'Save to project', getText(page, /^Saved/));
    await tapControl(page, 'Workspace');
    await measureEditing(page, suffix, siteCount, 'All sodium (Na)');
  });
}

for (const width of [11, 25]) {
  const atomCount = 3 * width ** 3;
  const suffix = `cluster of ${formatNumber(atomCount)} atoms`;

  test(suffix, async ({ page }) => {
    const { measureTap } = createMeasurer(page, suffix);
    await measureImport(page, `Import, ${suffix}`, createWaterText(width), atomCount);
    await measureTap('Add hydrogens', 'Add hydrogens', getText(page, 'No hydrogens are missing'));
    await measureTap('R/S labels', 'R/S labels', getText(page, /no R or S centre/));
    await tapControl(page, 'R/S labels');
    await measureEditing(page, suffix, atomCount, 'All oxygen (O)');
  });

  test(`trajectory of a ${suffix}`, async ({ page }) => {
    const { measure, measureTap } = createMeasurer(page, `trajectory of ${formatNumber(atomCount)} atoms`);
    await measureImport(page, `Import, trajectory of a ${suffix}`, `${createWaterText(width)}\n`.repeat(3), atomCount);
    await measureTap('First frame', 'Analysis', getControl(page, '3D view'));
    const showNextFrame = async () => {
      await tapControl(page, 'Next frame');
      await page.getByTestId('busy-indicator').waitFor({ state: 'attached' });
    };
    await measure('Next frame', showNextFrame, getText(page, '2 / 3'));
  });

  test(`cube file of a ${suffix}`, async ({ page }) => {
    const { measureTap } = createMeasurer(page, `cube file of ${formatNumber(atomCount)} atoms`);
    await measureImport(page, `Import, cube file of a ${suffix}`, createCubeText(width, 6 * width), atomCount);
    await measureTap('Show the surfaces', 'Orbitals', getEnabledControl(page, 'Export picture'));
  });
}
