import { act, fireEvent, screen } from 'expo-router/testing-library';

import { listAtomPoints } from '../support/atom-points';
import { pressControl, renderApp, typeIntoField } from '../support/render-app';
import { readViewport } from '../support/viewport-screen';

async function openNewCrystal() {
  const app = await renderApp();
  await pressControl('New crystal');
  return app;
}

test('acceptance check 2: the FCC preset with a = 4.05 has 4 sites', async () => {
  await openNewCrystal();
  await pressControl('FCC');
  await typeIntoField('a (Å)', '4.05');
  await pressControl('Create crystal');
  expect(await screen.findByLabelText('Al₄ · 4 sites')).toBeOnTheScreen();
  expect(listAtomPoints(await readViewport())).toHaveLength(14);
});

test('rock salt opens as the 27 atoms of its cube, without the ligands of polyhedra', async () => {
  await openNewCrystal();
  await pressControl('Ionic');
  await pressControl('Create crystal');
  await screen.findByLabelText('Na₄Cl₄ · 8 sites');
  expect(listAtomPoints(await readViewport())).toHaveLength(27);
});

test('a locked length follows a, typed with a decimal comma', async () => {
  await openNewCrystal();
  await typeIntoField('a (Å)', '3,9');
  expect(screen.getByLabelText('c (Å)')).toHaveDisplayValue('3.9');
});

test('a length past the limit is refused at its field', async () => {
  await openNewCrystal();
  await typeIntoField('a (Å)', '101');
  expect(screen.getByText('Enter 0.5 to 100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Create crystal')).toBeDisabled();
});

test('angles that enclose no volume say "Cell is degenerate"', async () => {
  await openNewCrystal();
  await pressControl('Blank');
  for (const label of ['α (°)', 'β (°)', 'γ (°)']) await typeIntoField(label, '130');
  expect(screen.getByText(/^Cell is degenerate/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Create crystal')).toBeDisabled();
});

test('typing a space-group number selects its system', async () => {
  await openNewCrystal();
  await pressControl(/^Space group:/);
  await typeIntoField('Number or symbol', '139');
  fireEvent(screen.getByLabelText('Number or symbol'), 'submitEditing');
  expect(await screen.findByLabelText('Crystal system: Tetragonal')).toBeOnTheScreen();
});

test('a double tap creates one crystal', async () => {
  const { connection } = await openNewCrystal();
  const button = await screen.findByLabelText('Create crystal');
  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
  expect(await connection.getAllAsync('SELECT id FROM projects', [])).toHaveLength(1);
});

test('closing after typing asks first', async () => {
  await openNewCrystal();
  await typeIntoField('Name', 'My alloy');
  await pressControl('Close New crystal');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('My alloy');
});
