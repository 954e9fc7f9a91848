import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '../support/render-app';

test('About states what leaves the device', async () => {
  await renderApp();
  await pressControl('About Cellwright');
  expect(await screen.findByText(/goes through our server to a model service/)).toBeOnTheScreen();
});
