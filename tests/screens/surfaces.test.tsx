import { act, fireEvent, screen } from 'expo-router/testing-library';

import { computeCartesianPositions, createMolecule, createSite } from '../../src/utils/structure/structure';
import { createPresetDraft } from '../support/presets';
import { createTestStore } from '../support/project-store';
import { pressControl, renderApp, typeIntoField } from '../support/render-app';
import { cutTestSlab } from '../support/slabs';
import { tapAtom } from '../support/viewport-screen';

const slabDraft = {
  name: 'Al (100)',
  source: 'surface',
  structure: cutTestSlab('FCC', [1, 0, 0], { repeatA: 2, repeatB: 2 }).crystal,
};

async function openPlanePanel(draft) {
  const app = await renderApp({ url: '/workspace', projects: [draft] });
  fireEvent.press(await screen.findByRole('button', { name: 'Plane' }));
  return app;
}

async function readStoredStructure(connection) {
  const { store, actions } = createTestStore(connection);
  await actions.restoreLastProject();
  return store.getState().document.structure;
}

async function addOnHollow() {
  const canvas = await screen.findByLabelText('Surface seen from above');
  fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
  await act(async () => fireEvent(canvas, 'accessibilityAction', { nativeEvent: { actionName: 'hollow' } }));
}

test('acceptance check 6: three collinear atoms give an error and no plane', async () => {
  const structure = createMolecule(
    [createSite(0, 'O', [-1.16, 0, 0]), createSite(1, 'C', [0, 0, 0]), createSite(2, 'O', [1.16, 0, 0])],
    [],
  );
  const { connection } = await openPlanePanel({ name: 'Carbon dioxide', source: 'import', structure });
  for (const siteId of [0, 1, 2]) await tapAtom(siteId);
  await act(async () => fireEvent.press(screen.getAllByLabelText('Define plane').at(-1)));
  expect(await screen.findByText(/lie on one line/)).toBeOnTheScreen();
  expect((await readStoredStructure(connection)).planes).toEqual([]);
});

test('acceptance check 7: a hollow site takes O 2.0 Å above the plane, and undo removes it', async () => {
  const { connection } = await renderApp({ url: '/plane?planeId=0', projects: [slabDraft] });
  await addOnHollow();
  const positions = computeCartesianPositions(await readStoredStructure(connection));
  expect(positions[3 * 16 + 2] - positions[3 * 15 + 2]).toBeCloseTo(2, 9);
  await pressControl('Undo');
  expect((await readStoredStructure(connection)).sites).toHaveLength(16);
});

test('selecting the − side takes every atom below the top plane', async () => {
  await openPlanePanel(slabDraft);
  await pressControl('Select − side');
  expect(await screen.findByLabelText('Al₁₆ · 16 sites · 12 selected')).toBeOnTheScreen();
});

test('(000) is refused with a message', async () => {
  await openPlanePanel(createPresetDraft('FCC'));
  await pressControl('Cut surface');
  for (const label of ['h', 'k', 'l']) await typeIntoField(label, '0');
  expect(await screen.findByText(/is not a plane/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Create slab')).toBeDisabled();
});

test('a plane that no longer exists leads back to the Workspace', async () => {
  await renderApp({ url: '/plane?planeId=7', projects: [slabDraft] });
  expect(await screen.findByText('No plane to show')).toBeOnTheScreen();
});
