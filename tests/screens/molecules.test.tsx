import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createTestStore } from '../support/project-store';
import { pressControl, renderApp, typeIntoField } from '../support/render-app';

async function openPanel() {
  const app = await renderApp();
  await pressControl('New molecule');
  return app;
}

async function generateFromText(text) {
  const app = await openPanel();
  await pressControl('Generator');
  await typeIntoField('Formula or SMILES', text);
  await act(() => jest.advanceTimersByTimeAsync(300));
  return app;
}

test('a category shows only its molecules', async () => {
  await openPanel();
  await pressControl('Nucleobases');
  expect(screen.getByLabelText('Adenine, C₅H₅N₅')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Carbon dioxide/)).toBeNull();
});

test('a double tap on a library molecule creates one project', async () => {
  const { connection } = await openPanel();
  await typeIntoField('Filter by name or formula', 'c9h8o4');
  const tile = await screen.findByLabelText('Aspirin, C₉H₈O₄');
  await act(async () => [1, 2].forEach(() => fireEvent.press(tile)));
  expect(await createTestStore(connection).storage.listProjects()).toMatchObject([{ name: 'Aspirin', siteCount: 21 }]);
  expect(screen).toHavePathname('/workspace');
});

test('a filter without matches hands its text to the generator', async () => {
  await openPanel();
  await typeIntoField('Filter by name or formula', 'C5H11Cl');
  await pressControl('Use the generator');
  expect(await screen.findByText(/8 isomers/)).toBeOnTheScreen();
});

test('a formula lists the library match and then the other isomers', async () => {
  await generateFromText('C₄H₁₀O');
  const labels = screen.getAllByLabelText(/^Build /).map(({ props }) => props.accessibilityLabel);
  expect(labels).toHaveLength(7);
  expect(labels[0]).toBe('Build Diethyl ether');
});

test('a cut list says so', async () => {
  await generateFromText('C6H6');
  expect(screen.getByText(/first 80 isomers/)).toBeOnTheScreen();
});

test('text that is both SMILES and a formula offers both', async () => {
  await generateFromText('CO');
  expect(screen.getByLabelText('Build Methanol')).toBeOnTheScreen();
  expect(screen.getByLabelText('Build Carbon monoxide')).toBeOnTheScreen();
});

test('an error marks its character', async () => {
  await generateFromText('CC(=O');
  expect(screen.getByText('“(” at character 3 has no closing “)”.')).toBeOnTheScreen();
  expect(screen.getByTestId('fault-token', { includeHiddenElements: true })).toHaveTextContent('(');
});

test('a SMILES string becomes a project with its hydrogens', async () => {
  const { connection } = await generateFromText('FCCBr');
  await pressControl('Build C₂H₄BrF');
  expect(await createTestStore(connection).storage.listProjects()).toMatchObject([{ name: 'C₂H₄BrF', siteCount: 8 }]);
});

test('closing the panel asks before it discards typed text', async () => {
  await generateFromText('CCO');
  await pressControl('Close New molecule');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Formula or SMILES')).toHaveDisplayValue('CCO');
});

test('Online search opens its screen', async () => {
  await openPanel();
  const navigate = jest.spyOn(router, 'navigate');
  await pressControl('Online search');
  expect(navigate).toHaveBeenCalledWith('/search');
});
