import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { REQUEST_TIMEOUT_MS } from '../../src/data/services/online';
import { createTestStore } from '../support/project-store';
import { pressControl, renderApp, typeIntoField } from '../support/render-app';

const OFFLINE_NOTICE = 'Search needs a connection; modelling still works.';
const ASPIRIN_ROW = 'Aspirin, C₉H₈O₄ · 180.16 g/mol, PubChem · CID 2244';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const listProjects = (connection) => createTestStore(connection).storage.listProjects();

async function searchMolecule(query, behavior) {
  const app = await renderApp({ behavior });
  await pressControl('Search online');
  await typeIntoField('Name or PubChem CID', query);
  await pressControl('Search');
  return app;
}

test('acceptance check 10: offline, search shows its notice and a library molecule still builds', async () => {
  const { connection } = await searchMolecule('aspirin', { isOffline: true });
  expect(await screen.findByText(OFFLINE_NOTICE)).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('New molecule');
  await typeIntoField('Filter by name or formula', 'aspirin');
  await pressControl('Aspirin, C₉H₈O₄');
  expect(await listProjects(connection)).toMatchObject([{ name: 'Aspirin', siteCount: 21 }]);
});

test('the search runs when the connection returns', async () => {
  const { setBehavior } = await searchMolecule('aspirin', { isOffline: true });
  await setBehavior({ isOffline: false });
  expect(await screen.findByLabelText(ASPIRIN_ROW)).toBeOnTheScreen();
});

test('a search times out after 15 s and can be retried', async () => {
  const { setBehavior } = await searchMolecule('aspirin', { search: 'timeout' });
  await advanceTime(REQUEST_TIMEOUT_MS - 100);
  expect(screen.getByText('Searching…')).toBeOnTheScreen();
  await advanceTime(200);
  expect(screen.getByText('No answer after 15 s')).toBeOnTheScreen();
  await setBehavior({ search: 'answer' });
  await pressControl('Try again');
  expect(await screen.findByLabelText(ASPIRIN_ROW)).toBeOnTheScreen();
});

test('a cancelled search keeps its text', async () => {
  await searchMolecule('aspirin', { search: 'timeout' });
  await advanceTime(1000);
  await pressControl('Cancel');
  expect(screen.getByText('Find a molecule')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name or PubChem CID')).toHaveDisplayValue('aspirin');
});

test('a double tap on a row creates one project', async () => {
  const { connection } = await searchMolecule('2244');
  const row = await screen.findByLabelText(ASPIRIN_ROW);
  await act(async () => [1, 2].forEach(() => fireEvent.press(row)));
  await advanceTime(100);
  expect(await listProjects(connection)).toMatchObject([{ name: 'Aspirin', siteCount: 21 }]);
  expect(screen).toHavePathname('/workspace');
});

test('a failed load is shown in its row and can be retried', async () => {
  const { connection, setBehavior } = await searchMolecule('aspirin');
  await screen.findByLabelText(ASPIRIN_ROW);
  await setBehavior({ search: 'error' });
  await pressControl(ASPIRIN_ROW);
  await screen.findByText(/The service had a problem/);
  await setBehavior({ search: 'answer' });
  await pressControl('Retry');
  await advanceTime(100);
  expect(await listProjects(connection)).toHaveLength(1);
});

test('leaving during a load creates no project', async () => {
  const { connection, setBehavior } = await searchMolecule('aspirin');
  await screen.findByLabelText(ASPIRIN_ROW);
  await setBehavior({ search: 'delay' });
  await pressControl(ASPIRIN_ROW);
  await act(async () => router.back());
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(await listProjects(connection)).toEqual([]);
});

test('a query from the route is searched at once', async () => {
  await renderApp({ url: '/search?query=xyzzy' });
  expect(await screen.findByText('No results for “xyzzy”')).toBeOnTheScreen();
});

test('the rows of one provider are shown when the other fails', async () => {
  await renderApp({ url: '/search', behavior: { search: 'partial' } });
  await pressControl('Material');
  await pressControl('NaCl');
  expect(await screen.findByText('Materials Project · mp-22862 · CC BY 4.0')).toBeOnTheScreen();
  expect(screen.getByText(/Crystallography Open Database did not answer/)).toBeOnTheScreen();
});
