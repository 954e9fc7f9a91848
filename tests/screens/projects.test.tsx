import { act, fireEvent, screen } from 'expo-router/testing-library';

import { injectWriteFailures } from '../../dev/failing-database';
import { createPresetDraft } from '../support/presets';
import { pressControl, renderApp, typeIntoField } from '../support/render-app';
import { createSqliteConnection } from '../support/sqlite-connection';

const projects = [createPresetDraft('Rock salt'), createPresetDraft('FCC')];

async function chooseFromMenu(projectLabel, action) {
  fireEvent(await screen.findByLabelText(projectLabel), 'longPress');
  await pressControl(action);
}

test('acceptance check 1: a fresh install shows four ways to start and no projects', async () => {
  await renderApp();
  for (const name of ['New crystal', 'New molecule', 'Import file', 'Search online']) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
  expect(screen.queryByText(/atoms/)).toBeNull();
});

test('a row shows the formula, atom count and kind', async () => {
  await renderApp({ projects });
  expect(await screen.findByLabelText(/^Rock salt, NaCl · 8 atoms, Crystal · Today/)).toBeOnTheScreen();
});

test('the filter matches a formula in any letter case', async () => {
  await renderApp({ projects });
  await typeIntoField('Name or formula', 'nacl');
  expect([screen.queryByText('Rock salt'), screen.queryByText('Aluminium')].map(Boolean)).toEqual([true, false]);
});

test('renaming changes the row', async () => {
  await renderApp({ projects });
  await chooseFromMenu(/^Rock salt/, 'Rename');
  await typeIntoField('Name', 'Halite');
  await pressControl('Save');
  expect(await screen.findByText('Halite')).toBeOnTheScreen();
});

test('a name of 81 characters is refused at the field', async () => {
  await renderApp({ projects });
  await chooseFromMenu(/^Rock salt/, 'Rename');
  await typeIntoField('Name', 'x'.repeat(81));
  expect(screen.getByText('Use at most 80 characters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('a double tap on Duplicate makes one copy', async () => {
  await renderApp({ projects });
  fireEvent(await screen.findByLabelText(/^Rock salt/), 'longPress');
  const button = await screen.findByLabelText('Duplicate');
  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
  expect(await screen.findAllByText('Rock salt copy')).toHaveLength(1);
});

test('deleting the open project empties the Workspace', async () => {
  await renderApp({ projects });
  await chooseFromMenu(/^Aluminium/, 'Delete');
  await pressControl('Delete project');
  await pressControl('Workspace');
  expect(await screen.findByText(/No project/)).toBeOnTheScreen();
});

test('a failed write says "Could not save" and keeps the change in the list', async () => {
  let isFailing = false;
  await renderApp({ projects, connection: injectWriteFailures(createSqliteConnection(), () => isFailing) });
  isFailing = true;
  await chooseFromMenu(/^Rock salt/, 'Rename');
  await typeIntoField('Name', 'Halite');
  await pressControl('Save');
  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByText('Halite')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const connection = createSqliteConnection();
  await connection.execAsync('PRAGMA user_version = 99');
  await renderApp({ connection });
  expect(await screen.findByText(/newer version of Cellwright/)).toBeOnTheScreen();
});
