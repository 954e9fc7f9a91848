import { act, fireEvent, screen } from 'expo-router/testing-library';

import { clearImportRequest, redirectSystemPath } from '../../src/data/import-request';
import { DomainError } from '../../src/utils/errors';
import { directComputeClient } from '../support/direct-compute-client';
import {
  BRASS_CIF,
  CESIUM_CHLORIDE_CIF,
  readText,
  ROCK_SALT_CIF,
  WATER_XYZ,
  WEDGE_DRAWING_MOL,
} from '../support/file-samples';
import { createPresetDraft } from '../support/presets';
import { pressControl, renderApp } from '../support/render-app';

afterEach(() => act(clearImportRequest));

function createSourceFile(name, text) {
  return { name, readChunks: async () => [Buffer.from(text).toString('base64')] };
}

function createFileService(file = null) {
  return {
    pickFile: jest.fn(async () => file),
    receiveFile: jest.fn(() => file),
    shareFile: jest.fn(async () => undefined),
  };
}

async function startImport(name, text, services = {}) {
  await renderApp({ services: { files: createFileService(createSourceFile(name, text)), ...services } });
  await pressControl('Import file');
}

async function openExportPanel(draft) {
  const files = createFileService();
  await renderApp({ url: '/workspace', projects: [draft], services: { files } });
  await pressControl('Export');
  return files;
}

function createDraft(text) {
  return { name: 'Sample', source: 'import', structure: readText(text).structure };
}

describe('import', () => {
  test('a picked file opens in the Workspace', async () => {
    await startImport('halite.cif', ROCK_SALT_CIF);
    expect(await screen.findByText(/8 sites/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/workspace');
  });

  test('a bad file shows its cause and line, and creates nothing', async () => {
    await startImport('water.xyz', WATER_XYZ.replace('O  ', 'Xx '));
    expect(await screen.findByText('Line 3: “Xx” is not a chemical element.')).toBeOnTheScreen();
    await pressControl('Close Could not import');
    expect(screen.getByText('Build your first structure')).toBeOnTheScreen();
  });

  test('the user chooses among the blocks of a file', async () => {
    await startImport('halides.cif', ROCK_SALT_CIF + CESIUM_CHLORIDE_CIF);
    await pressControl('caesium_chloride');
    expect(await screen.findByText(/2 sites/)).toBeOnTheScreen();
  });

  test('a notice says how the file was read', async () => {
    await startImport('drawing.mol', WEDGE_DRAWING_MOL);
    expect(await screen.findByText(/2D drawing.*adding 1 hydrogen\./)).toBeOnTheScreen();
  });

  test('a trajectory says that its other frames were kept', async () => {
    await startImport('path.xyz', WATER_XYZ.repeat(3));
    expect(await screen.findByText(/first of 3 frames/)).toBeOnTheScreen();
  });

  test('Cancel stops the job and creates nothing', async () => {
    const compute = { runJob: jest.fn(() => new Promise(() => undefined)) };
    await startImport('halite.cif', ROCK_SALT_CIF, { compute });
    await pressControl('Cancel');
    expect(compute.runJob.mock.calls[0][2].signal.aborted).toBe(true);
    expect(screen.getByText('Build your first structure')).toBeOnTheScreen();
  });

  test('an import can be tried again after the worker failed', async () => {
    const runJob = jest.fn(directComputeClient.runJob).mockRejectedValueOnce(new DomainError('worker-terminated', ''));
    await startImport('halite.cif', ROCK_SALT_CIF, { compute: { runJob } });
    await pressControl('Try again');
    expect(await screen.findByText(/8 sites/)).toBeOnTheScreen();
  });

  test('a double tap opens the picker once', async () => {
    const files = { ...createFileService(), pickFile: jest.fn(() => new Promise(() => undefined)) };
    await renderApp({ services: { files } });
    await pressControl('Import file');
    await pressControl('Import file');
    expect(files.pickFile).toHaveBeenCalledTimes(1);
  });

  test('"Open with" at launch imports a file that has no name', async () => {
    const files = createFileService(createSourceFile('', ROCK_SALT_CIF));
    await renderApp({ url: redirectSystemPath({ path: 'content://provider/17', initial: true }), services: { files } });
    expect(await screen.findByText(/8 sites/)).toBeOnTheScreen();
    expect(files.receiveFile).toHaveBeenCalledWith('content://provider/17');
  });

  test('a deep link is left to the router', () => {
    expect(redirectSystemPath({ path: 'cellwright://analysis', initial: false })).toBe('cellwright://analysis');
  });
});

describe('export', () => {
  test('acceptance check 8: the CIF of FCC aluminium has the cell and 4 atom rows, and imports as 4 sites', async () => {
    const files = await openExportPanel(createPresetDraft('FCC'));
    await pressControl('Share CIF');
    const [{ name, content }] = files.shareFile.mock.calls[0];
    expect(content).toMatch(/_cell_length_a +4\.05/);
    expect(content.match(/^Al\d+ /gm)).toHaveLength(4);

    files.pickFile.mockResolvedValue(createSourceFile(`Copy of ${name}`, content));
    await pressControl('Projects');
    await pressControl('New project');
    await pressControl('Import file');
    await pressControl('Projects');
    expect(await screen.findByLabelText(/^Copy of Aluminium, Al · 4 atoms/)).toBeOnTheScreen();
  });

  test('a format that does not apply is disabled, with its reason', async () => {
    await openExportPanel(createDraft(WATER_XYZ));
    const option = await screen.findByRole('radio', { name: 'CIF' });
    expect(option).toBeDisabled();
    expect(option).toHaveTextContent(/For crystals only/);
  });

  test('a format without occupancies says what it will write', async () => {
    await openExportPanel(createDraft(BRASS_CIF));
    await pressControl('POSCAR');
    expect(screen.getByText(/POSCAR has no occupancies.*Cu₄/)).toBeOnTheScreen();
  });

  test('a failure to share is shown in the panel', async () => {
    const files = await openExportPanel(createDraft(WATER_XYZ));
    files.shareFile.mockRejectedValue(new DomainError('file-share-failed', ''));
    await pressControl('Share MOL');
    expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
  });

  test('a double tap shares once', async () => {
    const files = await openExportPanel(createDraft(WATER_XYZ));
    const button = await screen.findByLabelText('Share MOL');
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(files.shareFile).toHaveBeenCalledTimes(1);
  });
});
