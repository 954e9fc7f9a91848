import { readdirSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/render-app';

const mockLoadLibrary = jest.fn(() => []);
jest.mock('../../assets/molecule-library.json', () => mockLoadLibrary());

const ROUTE_URLS = readdirSync('app', { recursive: true })
  .filter((path) => /(^|\/)[a-z-]+\.tsx$/.test(path))
  .map((path) => `/${path.replace(/^\(tabs\)\/|(index)?\.tsx$/g, '')}`);

test('start-up does not load the molecule library', async () => {
  await renderApp();
  await screen.findByLabelText('New molecule');
  expect(mockLoadLibrary).not.toHaveBeenCalled();
});

test.each(ROUTE_URLS)('a link to %s opens a screen on a fresh install', async (url) => {
  await renderApp({ url });
  expect(await screen.findAllByRole('heading')).not.toEqual([]);
  expect(screen.queryByLabelText('Try again')).toBeNull();
});
