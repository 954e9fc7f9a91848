import { act, fireEvent, screen } from 'expo-router/testing-library';

import { injectWriteFailures } from '../../dev/failing-database';
import { listSavedResults } from '../../src/data/analysis/result-repository';
import { createCancellationError } from '../../src/data/worker/compute-client';
import { readStructureText } from '../../src/utils/formats/read-structure-file';
import { createDiffusionText, createMeasuredText } from '../support/analysis-fixtures';
import { WATER } from '../support/crystals';
import { directComputeClient } from '../support/direct-compute-client';
import { createPresetDraft } from '../support/presets';
import { pressControl, renderApp, typeIntoField } from '../support/render-app';
import { createSqliteConnection } from '../support/sqlite-connection';

const ALUMINUM = createPresetDraft('FCC');
const STRONGEST_PEAK = /I 100\.0$/;

async function renderAnalysis(projects = [ALUMINUM], options = {}) {
  return renderApp({ url: '/analysis', projects, ...options });
}

async function savePattern() {
  await screen.findByLabelText(STRONGEST_PEAK);
  await pressControl('Save to project');
}

async function countSavedResults(connection) {
  const [{ id }] = await connection.getAllAsync('SELECT id FROM projects', []);
  return (await listSavedResults(connection, id)).length;
}

async function chooseMeasuredFile(services, text) {
  services.files.pickFile.mockResolvedValue({ name: 'scan.csv', readChunks: async () => [btoa(text)] });
  await pressControl('Compare with a measured pattern');
  await pressControl('Choose a file');
}

/** Jobs never finish while `isStalled` returns true. */
function createStallingClient(isStalled) {
  return {
    runJob: (name, input, options) =>
      isStalled()
        ? new Promise((_, reject) =>
            options.signal.addEventListener('abort', () => reject(createCancellationError(name))),
          )
        : directComputeClient.runJob(name, input, options),
  };
}

test('acceptance check 9: the strongest peak of FCC aluminium with Cu Kα is (111) near 38.5°', async () => {
  await renderAnalysis();
  expect(await screen.findByLabelText('Wavelength: Cu Kα · 1.5406 Å')).toBeOnTheScreen();
  expect(await screen.findByLabelText(STRONGEST_PEAK)).toHaveAccessibleName(/^2θ \(°\) 38\.47, hkl 1 1 1,/);
});

test('without a project the tab leads to Projects', async () => {
  await renderAnalysis([]);
  expect(await screen.findByLabelText('Go to Projects')).toBeOnTheScreen();
});

test('a molecule is told why it has no XRD', async () => {
  await renderAnalysis([{ name: 'Water', source: 'library', structure: WATER }]);
  await pressControl('XRD');
  expect(screen.getByText('Molecules have no XRD')).toBeOnTheScreen();
});

test('choosing an anode recalculates the pattern', async () => {
  await renderAnalysis();
  await pressControl(/^Wavelength:/);
  await pressControl('Co Kα');
  expect(await screen.findByLabelText(/^2θ \(°\) 44\.98, hkl 1 1 1,/)).toBeOnTheScreen();
});

test("another project never shows the previous project's peaks", async () => {
  let isStalled = false;
  await renderAnalysis([createPresetDraft('Rock salt'), ALUMINUM], {
    services: { compute: createStallingClient(() => isStalled) },
  });
  await screen.findByLabelText(STRONGEST_PEAK);
  isStalled = true;
  await pressControl('Project: Aluminium');
  await pressControl('Rock salt');
  await screen.findByLabelText('Project: Rock salt');
  expect(screen.queryByLabelText(STRONGEST_PEAK)).toBeNull();
});

test('a cancelled calculation can be run again', async () => {
  let isStalled = true;
  await renderAnalysis([ALUMINUM], { services: { compute: createStallingClient(() => isStalled) } });
  await pressControl('Cancel');
  isStalled = false;
  await pressControl('Run again');
  expect(await screen.findByLabelText(STRONGEST_PEAK)).toBeOnTheScreen();
});

test('a failed calculation says so and can be tried again', async () => {
  const runJob = jest.fn(directComputeClient.runJob).mockRejectedValueOnce(new Error('out of memory'));
  await renderAnalysis([ALUMINUM], { services: { compute: { runJob } } });
  await pressControl('Try again');
  expect(await screen.findByLabelText(STRONGEST_PEAK)).toBeOnTheScreen();
});

test('a value outside its limits hides the result of the previous value', async () => {
  await renderAnalysis();
  await pressControl('RDF');
  await screen.findByLabelText(/n\(r\) 12\.00$/);
  await typeIntoField('r max (Å)', '500');
  expect(screen.getByText('Enter 1 to 50')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/n\(r\) 12\.00$/)).toBeNull();
});

test("a job's refusal appears at its field", async () => {
  await renderAnalysis();
  await pressControl(/^Wavelength:/);
  await typeIntoField('Wavelength (Å)', '0.2');
  expect(await screen.findByText('At most 47.1')).toBeOnTheScreen();
});

test('a measured file is read and described', async () => {
  const { services } = await renderAnalysis();
  await chooseMeasuredFile(services, createMeasuredText());
  expect(await screen.findByText('scan.csv · 1,401 points · 20 – 90°')).toBeOnTheScreen();
});

test('a damaged measured file names its line', async () => {
  const { services } = await renderAnalysis();
  await chooseMeasuredFile(services, '10 1\n11 2\n12 n/a\n13 4');
  expect(await screen.findByText(/Line 3/i)).toBeOnTheScreen();
});

test('a double tap on Save stores one result', async () => {
  const { connection } = await renderAnalysis();
  await screen.findByLabelText(STRONGEST_PEAK);
  const button = screen.getByLabelText('Save to project');
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
  await screen.findByLabelText('Saved to project');
  expect(await countSavedResults(connection)).toBe(1);
});

test('a failed save says so and can be repeated', async () => {
  let isFailing = false;
  await renderAnalysis([ALUMINUM], { connection: injectWriteFailures(createSqliteConnection(), () => isFailing) });
  isFailing = true;
  await savePattern();
  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
  isFailing = false;
  await savePattern();
  expect(await screen.findByLabelText('Saved to project')).toBeOnTheScreen();
});

test('a result saved before an edit is marked, and keeps its own peaks until it is recalculated', async () => {
  await renderAnalysis();
  await savePattern();
  await pressControl('Workspace');
  await pressControl('Lattice');
  await typeIntoField('a (Å)', '5');
  fireEvent(screen.getByLabelText('a (Å)'), 'blur');
  await pressControl('Analysis');
  await pressControl('Saved results');
  await pressControl(/^XRD · .*, structure changed since$/);
  expect(await screen.findByLabelText(STRONGEST_PEAK)).toHaveAccessibleName(/38\.47/);
  await pressControl('Recalculate');
  expect(await screen.findByLabelText(STRONGEST_PEAK)).toHaveAccessibleName(/30\.95/);
});

test('a saved result is deleted after confirmation', async () => {
  const { connection } = await renderAnalysis();
  await savePattern();
  await pressControl('Saved results');
  await pressControl(/^Delete XRD/);
  await pressControl('Delete');
  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  expect(await countSavedResults(connection)).toBe(0);
});

test('the peaks are shared as CSV, with a name that looks like a formula as text', async () => {
  const { services } = await renderAnalysis([{ ...ALUMINUM, name: '=2+3' }]);
  await screen.findByLabelText(STRONGEST_PEAK);
  await pressControl('Export result');
  await pressControl('Peaks (CSV)');
  const [{ content }] = services.files.shareFile.mock.calls[0];
  expect(content).toContain(`# project,"'=2+3"`);
  expect(content).toMatch(/^38\.468\d*,1,1,1,2\.338\d*,100,8,/m);
});

test('the zone is shared with its primitive cell', async () => {
  const { services } = await renderAnalysis();
  await pressControl('Brillouin zone');
  await screen.findByText('Γ–X–U | K–Γ–L–W–X');
  await pressControl('Export result');
  await pressControl('KPOINTS and POSCAR (ZIP)');
  expect(Buffer.from(services.files.shareFile.mock.calls[0][0].content).toString()).toMatch(
    /Line-mode[^]*POSCAR[^]*Direct/,
  );
});

test('two rows of the spot table give their angle', async () => {
  await renderAnalysis();
  await pressControl('Electron');
  await pressControl(/^hkl 2 0 0,/);
  await pressControl(/^hkl 2 2 0,/);
  expect(screen.getByText('(2 2 0) · d 1.4319 Å · 45.00° to (2 0 0)')).toBeOnTheScreen();
});

describe('a trajectory', () => {
  const { structure, dataset } = readStructureText(createDiffusionText(), 'gases.xyz');
  const projects = [{ name: 'Gases', source: 'import', structure, dataset }];

  test('has a diffusion coefficient only once it has a time step', async () => {
    await renderAnalysis(projects);
    await pressControl('MSD');
    await screen.findByText('Enter the time step to get the diffusion coefficient');
    await typeIntoField('Time per frame (fs)', '100');
    expect(screen.getByText(/^D = .* × 10⁻⁵ cm²\/s$/)).toBeOnTheScreen();
  });

  test.each([
    ['Single', /^Trajectory · RDF, frame 2 ·/],
    ['Average', /^Trajectory · RDF, 60 frames ·/],
  ])('saves its RDF under the frames that "%s" counts', async (averaging, title) => {
    await renderAnalysis(projects);
    await pressControl('Next frame');
    await pressControl('g(r)');
    await pressControl(averaging);
    await screen.findByLabelText('Radial distribution function');
    await pressControl('Save to project');
    await pressControl('Saved results');
    expect(await screen.findByLabelText(title)).toBeOnTheScreen();
  });
});
