import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { readStructureText } from '../../src/utils/formats/read-structure-file';
import { directComputeClient } from '../support/direct-compute-client';
import { computeSignedVolume, createMoleculeFromRows, readOrbitalFixture } from '../support/orbital-fixtures';
import { createTestStore } from '../support/project-store';
import { pressControl, renderApp, typeIntoField } from '../support/render-app';
import { isViewportBusy, readViewport } from '../support/viewport-screen';

const POSITIVE_COLOR = '#3D8BFF';
const DENSITY_TEXT = '\n\n1 -1 -1 -1\n2 2 0 0\n2 0 2 0\n2 0 0 2\n2 2 0 0 0\n9 8 7 6 5 4 3 2';
const DIFFUSE_TEXT = '[Atoms] AU\nH 1 1 0 0 0\n[GTO]\n1 0\ns 1 1.0\n0.2 1.0\n[MO]\nOccup= 1\n1 1.0\n';

function createFileDraft(fileName, text = readOrbitalFixture(fileName)) {
  const { structure, dataset } = readStructureText(text, fileName);
  return { name: 'Water', source: 'import', structure, dataset };
}

const moldenDraft = createFileDraft('water.molden');
const waterDraft = { ...moldenDraft, dataset: null };

function openViewer(draft, services) {
  return renderApp({ url: '/orbitals', projects: [draft], services });
}

function getMeshes() {
  return screen.UNSAFE_root.findAll(({ props }) => props.meshes)[0].props.meshes;
}

/** Waits for surfaces other than `previousMeshes`. */
async function waitForMeshes(previousMeshes = []) {
  await screen.findByTestId('viewport');
  await waitFor(() => expect([undefined, previousMeshes[0]?.positions]).not.toContain(getMeshes()[0]?.positions));
  return getMeshes();
}

function stepSlider(actionName) {
  const slider = screen.getByRole('adjustable', { name: 'Isovalue' });
  return act(async () => fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }));
}

/** A compute client that passes each `buildLobes` request through `intercept`. */
function interceptLobeJobs(intercept) {
  const runJob = async (name, input, options) => {
    if (name === 'buildLobes') await intercept(input);
    return directComputeClient.runJob(name, input, options);
  };
  return { compute: { runJob } };
}

describe('a Molden file', () => {
  test('opens on its HOMO with both lobes at ±0.020', async () => {
    await openViewer(moldenDraft);
    expect(await waitForMeshes()).toHaveLength(2);
    expect(screen.getByLabelText('HOMO, number 5, −10.65 eV, occupation 2')).toBeChecked();
    expect(screen.getByText('±0.020')).toBeOnTheScreen();
  });

  test('choosing the LUMO draws another surface', async () => {
    await openViewer(moldenDraft);
    const homoMeshes = await waitForMeshes();
    await pressControl(/^LUMO, number 6/);
    const [positive, negative] = (await waitForMeshes(homoMeshes)).map(computeSignedVolume);
    expect(Math.abs(Math.log(positive / negative))).toBeGreaterThan(0.1);
  });

  test('raising the isovalue shrinks the lobes', async () => {
    await openViewer(moldenDraft);
    const initialMeshes = await waitForMeshes();
    await stepSlider('increment');
    const [smallerMesh] = await waitForMeshes(initialMeshes);
    expect(computeSignedVolume(smallerMesh)).toBeLessThan(computeSignedVolume(initialMeshes[0]));
  });

  test('a typed isovalue is shown in full', async () => {
    await openViewer(moldenDraft);
    await pressControl(/^Type an isovalue/);
    await typeIntoField('Exact value', '0.0375');
    await pressControl('Apply');
    expect(screen.getByText('±0.0375')).toBeOnTheScreen();
  });

  test('an isovalue above the largest value is explained', async () => {
    await openViewer(createFileDraft('diffuse.molden', DIFFUSE_TEXT));
    await pressControl(/^Type an isovalue/);
    await typeIntoField('Exact value', '0.4');
    await pressControl('Apply');
    expect(await screen.findByText(/^No surface at this isovalue/)).toBeOnTheScreen();
  });

  test('a switch hides its lobe', async () => {
    await openViewer(moldenDraft);
    await waitForMeshes();
    await pressControl('Negative lobe');
    expect(getMeshes().map(({ color }) => color)).toEqual([POSITIVE_COLOR]);
  });

  test('edited atoms leave the orbitals on their own geometry, with a notice', async () => {
    await openViewer({ ...moldenDraft, structure: createMoleculeFromRows([['Ne', 5, 5, 5]]) });
    expect(await screen.findByText(/Atoms were edited/)).toBeOnTheScreen();
    expect((await readViewport()).scene.legend.map(({ element }) => element).sort()).toEqual(['H', 'O']);
    expect(screen.queryByLabelText('Recalculate')).toBeNull();
  });
});

describe('a density cube', () => {
  test('has no negative lobe', async () => {
    await openViewer(createFileDraft('density.cube', DENSITY_TEXT));
    expect(await screen.findByLabelText('Negative lobe')).toBeDisabled();
  });

  test('says when its surface meets the edge of the grid', async () => {
    await openViewer(createFileDraft('density.cube', DENSITY_TEXT));
    expect(await screen.findByText(/reaches the edge of the grid/)).toBeOnTheScreen();
  });
});

describe('the worker', () => {
  test('receives only the newest isovalue after a slow request', async () => {
    const isovalues = [];
    let pendingRequest = Promise.resolve();
    let finishRequest;
    await openViewer(
      moldenDraft,
      interceptLobeJobs(({ isovalue }) => {
        isovalues.push(isovalue);
        return pendingRequest;
      }),
    );
    await waitForMeshes();
    isovalues.length = 0;
    pendingRequest = new Promise((resolve) => (finishRequest = resolve));
    for (let step = 0; step < 4; step++) await stepSlider('increment');
    await act(async () => finishRequest());
    await waitFor(() => expect(isovalues).toEqual([0.027, 0.066]));
  });

  test('is sent the data again after it has lost the grid', async () => {
    let hasLostGrid = false;
    const chunkCounts = [];
    await openViewer(
      moldenDraft,
      interceptLobeJobs((input) => {
        if (hasLostGrid) chunkCounts.push(input.chunks.length);
        if (hasLostGrid) input.fieldKey = 'after restart';
      }),
    );
    const initialMeshes = await waitForMeshes();
    hasLostGrid = true;
    await stepSlider('increment');
    await waitForMeshes(initialMeshes);
    expect(chunkCounts).toEqual([0, 2]);
  });

  test('is reported as busy while a surface takes long', async () => {
    await openViewer(
      moldenDraft,
      interceptLobeJobs(() => new Promise(() => undefined)),
    );
    await screen.findByTestId('viewport');
    expect(isViewportBusy()).toBe(true);
    expect(screen.getByLabelText('Export picture')).toBeDisabled();
  });

  test('can be retried after a failure', async () => {
    await openViewer(moldenDraft, interceptLobeJobs(jest.fn().mockRejectedValueOnce(new Error('worker crashed'))));
    await pressControl('Retry');
    expect(await waitForMeshes()).toHaveLength(2);
  });
});

describe('calculating orbitals', () => {
  test('shows the HOMO, labelled as qualitative', async () => {
    await openViewer(waterDraft);
    await pressControl('Calculate orbitals');
    expect(await screen.findByLabelText('HOMO, number 4, −14.80 eV, occupation 2')).toBeChecked();
    expect(screen.getByText(/qualitative method/)).toBeOnTheScreen();
  });

  test('saves the result with the project', async () => {
    const { connection } = await openViewer(waterDraft);
    await pressControl('Calculate orbitals');
    await waitForMeshes();
    const { store, actions } = createTestStore(connection);
    await actions.restoreLastProject();
    expect(store.getState().document.datasets.map(({ metadata }) => metadata.source)).toEqual(['huckel']);
  });

  test('is offered again after an edit', async () => {
    const dataset = await directComputeClient.runJob('calculateOrbitals', { structure: waterDraft.structure });
    await openViewer({
      ...waterDraft,
      dataset,
      structure: createMoleculeFromRows([0, 0.74].map((z) => ['H', 0, 0, z])),
    });
    await pressControl('Recalculate');
    expect(await screen.findByText('Water · 2 orbitals')).toBeOnTheScreen();
    expect(screen.queryByText(/Atoms were edited/)).toBeNull();
  });

  test('names an element without parameters', async () => {
    await openViewer({ ...waterDraft, structure: createMoleculeFromRows([['Fe', 0, 0, 0]]) });
    expect(await screen.findByText(/no extended Hückel parameters for iron \(Fe\)/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Calculate orbitals')).toBeNull();
  });

  test('can be cancelled', async () => {
    await openViewer(waterDraft, { compute: { runJob: () => new Promise(() => undefined) } });
    await pressControl('Calculate orbitals');
    await pressControl('Cancel');
    expect(screen.getByLabelText('Calculate orbitals')).toBeOnTheScreen();
  });
});

test('without a project the screen leads to Projects', async () => {
  await renderApp({ url: '/orbitals' });
  await pressControl('Go to Projects');
  expect(screen).toHavePathname('/');
});
