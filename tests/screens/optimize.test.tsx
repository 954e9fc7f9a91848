import { screen, waitFor } from 'expo-router/testing-library';

import { Viewport } from '../../components/viewport/Viewport';
import { computeDistance, readVector } from '../../src/utils/geometry/vector';
import { embedSmiles } from '../../src/utils/molecule/embedding/embed';
import { ATOM_LAYOUT } from '../../src/utils/scene/types';
import { createMolecule, createSite } from '../../src/utils/structure/structure';
import { createEditorHost } from '../support/editor-host';
import { createPresetDraft } from '../support/presets';
import { pressControl, renderApp } from '../support/render-app';
import { dragAtom, readViewport } from '../support/viewport-screen';

/** Longer than the replay of a quick run. */
const AFTER_REPLAY = { timeout: 5_000 };

const openStructure = (structure, services = {}) =>
  renderApp({ url: '/workspace', projects: [{ name: 'Test', source: 'blank', structure }], services });
const createLoneAtom = (element) => createMolecule([createSite(0, element, [0, 0, 0])], []);

async function measureCarbonBond() {
  const { atoms } = (await readViewport()).scene;
  return computeDistance(readVector(atoms, 0), readVector(atoms.subarray(ATOM_LAYOUT.stride), 0));
}

test('acceptance check 11: drawn ethane optimises to a C–C bond of 1.50–1.56 Å, and undo restores it', async () => {
  const editor = createEditorHost();
  await renderApp({ url: '/draw', services: { WebViewHost: editor.WebViewHost } });
  await editor.drawStroke([0, 0], [50, 0]);
  await pressControl('To 3D');
  await pressControl('Drag tool');
  await dragAtom(0, { x: 70, y: -110 });
  const draggedLength = await measureCarbonBond();
  expect(Math.abs(draggedLength - 1.53)).toBeGreaterThan(0.1);

  await pressControl('Optimise');
  await screen.findByText(/^Converged in \d+ steps$/, {}, AFTER_REPLAY);
  expect(Math.abs((await measureCarbonBond()) - 1.53)).toBeLessThan(0.03);

  await pressControl('Undo');
  expect(await measureCarbonBond()).toBe(draggedLength);
});

test('a metal is held, and the panel says so', async () => {
  await openStructure(createPresetDraft('FCC').structure);
  await pressControl('Optimise');
  expect(await screen.findByText(/metallic framework \(4 atoms\) is held/)).toBeTruthy();
});

test('a released framework takes part in the next run', async () => {
  await openStructure(createPresetDraft('FCC').structure);
  await pressControl('Optimise');
  await pressControl('Release the framework');
  await pressControl('Optimise again');
  expect(await screen.findByText('Already relaxed')).toBeTruthy();
});

test('Cancel stops the job', async () => {
  const runJob = jest.fn(() => new Promise(() => {}));
  await openStructure(embedSmiles('CC'), { compute: { runJob } });
  await pressControl('Optimise');
  await pressControl('Cancel');
  expect(screen.getByText('Cancelled')).toBeTruthy();
  expect(runJob.mock.calls.find(([name]) => name === 'optimizeGeometry')[2].signal.aborted).toBe(true);
});

test('an element that the force field lacks is named', async () => {
  await openStructure(createLoneAtom('Og'));
  await pressControl('Optimise');
  expect(await screen.findByText(/no parameters for Og/)).toBeTruthy();
});

test('Add hydrogens turns a carbon atom into methane in one undoable step', async () => {
  await openStructure(createLoneAtom('C'));
  await pressControl('Add hydrogens');
  expect(await screen.findByLabelText(/^CH₄ · 5/)).toBeTruthy();
  await pressControl('Undo');
  expect(await screen.findByLabelText(/^C · 1/)).toBeTruthy();
});

test('R/S labels mark the centre of L-alanine as S', async () => {
  await openStructure(embedSmiles('N[C@@H](C)C(=O)O'));
  await pressControl('R/S labels');
  await waitFor(() => expect(screen.UNSAFE_getByType(Viewport).props.siteBadges).toEqual(new Map([[1, 'S']])));
});

test('R/S labels on an achiral molecule say that it has no centre', async () => {
  await openStructure(embedSmiles('CCO'));
  await pressControl('R/S labels');
  expect(await screen.findByText('This molecule has no R or S centre')).toBeTruthy();
});
