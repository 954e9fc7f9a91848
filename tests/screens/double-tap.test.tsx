import { act, fireEvent, screen } from 'expo-router/testing-library';

import { embedSmiles } from '../../src/utils/molecule/embedding/embed';
import { createMolecule, createSite } from '../../src/utils/structure/structure';
import { createEditorHost } from '../support/editor-host';
import { CESIUM_CHLORIDE_CIF, ROCK_SALT_CIF } from '../support/file-samples';
import { createPresetDraft } from '../support/presets';
import { pressControl, pressControlTwice, renderApp, typeIntoField } from '../support/render-app';
import { tapAtom } from '../support/viewport-screen';

const ALUMINUM = createPresetDraft('FCC');
const WATER = { name: 'Water', source: 'import', structure: embedSmiles('O') };

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(300));
const openWorkspace = (draft) => renderApp({ url: '/workspace', projects: [draft] });
const openPlanePanel = async () => fireEvent.press(await screen.findByRole('button', { name: 'Plane' }));

async function countRows({ connection }, table) {
  await advanceTime();
  return (await connection.getAllAsync(`SELECT * FROM ${table}`, [])).length;
}

async function renderWithFile(text) {
  const app = await renderApp();
  app.services.files.pickFile.mockResolvedValue({ name: 'a.cif', readChunks: async () => [btoa(text)] });
  return app;
}

describe('a double tap creates one project', () => {
  test.each([
    ['CCO', 'Build Ethanol'],
    ['CCCCCF', 'Build C₅H₁₁F'],
  ])("on the generator's candidate for %s", async (text, label) => {
    const app = await renderApp();
    await pressControl('New molecule');
    await pressControl('Generator');
    await typeIntoField('Formula or SMILES', text);
    await advanceTime();
    await pressControlTwice(label);
    expect(await countRows(app, 'projects')).toBe(1);
  });

  test('on "To 3D"', async () => {
    const { WebViewHost, drawStroke } = createEditorHost();
    const app = await renderApp({ url: '/draw', services: { WebViewHost } });
    await drawStroke([0, 0], [56, 0]);
    await pressControlTwice('To 3D');
    expect(await countRows(app, 'projects')).toBe(1);
  });

  test('on "Import file"', async () => {
    const app = await renderWithFile(ROCK_SALT_CIF);
    await pressControlTwice('Import file');
    expect(await countRows(app, 'projects')).toBe(1);
  });

  test("on one of a file's structures", async () => {
    const app = await renderWithFile(`${ROCK_SALT_CIF}\n${CESIUM_CHLORIDE_CIF}`);
    await pressControl('Import file');
    await screen.findByText('Choose a structure');
    await act(async () => [1, 2].forEach(() => fireEvent.press(screen.getByText('Block 2'))));
    expect(await countRows(app, 'projects')).toBe(1);
  });

  test('on "Create slab"', async () => {
    const app = await openWorkspace(ALUMINUM);
    await openPlanePanel();
    await pressControl('Cut surface');
    await screen.findByLabelText(/^Termination/);
    await pressControlTwice('Create slab');
    expect((await countRows(app, 'projects')) - 1).toBe(1);
  });
});

describe('a double tap makes one edit', () => {
  test('on "Make supercell"', async () => {
    const app = await openWorkspace(ALUMINUM);
    await pressControl('Lattice');
    await pressControl('Supercell');
    await pressControlTwice('Make supercell');
    await pressControl('Undo');
    expect(await countRows(app, 'sites')).toBe(4);
  });

  test('on the button that adds a site', async () => {
    const app = await openWorkspace(WATER);
    await pressControl('Add tool');
    await pressControl('Add site');
    await typeIntoField('x (Å)', '5');
    await pressControlTwice('Add 1 atom');
    expect(await countRows(app, 'sites')).toBe(4);
  });

  test('on "Define plane"', async () => {
    const app = await openWorkspace(WATER);
    await openPlanePanel();
    for (const siteId of [0, 1, 2]) await tapAtom(siteId);
    await pressControlTwice('Define plane');
    expect(await countRows(app, 'planes')).toBe(1);
  });

  test('on "Add hydrogens"', async () => {
    const app = await openWorkspace({ ...WATER, structure: createMolecule([createSite(0, 'C', [0, 0, 0])], []) });
    await pressControlTwice('Add hydrogens');
    expect(await countRows(app, 'sites')).toBe(5);
  });

  test('on "Primitive cell"', async () => {
    const app = await openWorkspace(ALUMINUM);
    await pressControl('Lattice');
    await pressControl('Find symmetry');
    await pressControlTwice('Primitive cell');
    await pressControl('Undo');
    expect(await countRows(app, 'sites')).toBe(4);
  });
});

test('a double tap on "Calculate orbitals" stores one dataset', async () => {
  const app = await renderApp({ url: '/orbitals', projects: [WATER] });
  await pressControlTwice('Calculate orbitals');
  expect(await countRows(app, 'datasets')).toBe(1);
});

test("a double tap on a result's export shares one file", async () => {
  const { services } = await renderApp({ url: '/analysis', projects: [ALUMINUM] });
  await screen.findByLabelText(/I 100\.0$/);
  await pressControl('Export result');
  await pressControlTwice('Peaks (CSV)');
  expect(services.files.shareFile).toHaveBeenCalledTimes(1);
});

test('a double tap on Send asks one question', async () => {
  const app = await renderApp({ url: '/assistant' });
  await typeIntoField('Question', 'What is a slab?');
  await pressControlTwice('Send');
  expect(await countRows(app, "chat_messages WHERE role = 'user'")).toBe(1);
});
