import { screen } from 'expo-router/testing-library';

import { createPresetDraft } from '../support/presets';
import { pressControl, renderApp } from '../support/render-app';

test('the primitive cell of a centred lattice keeps its space group in the Lattice panel', async () => {
  await renderApp({ url: '/workspace', projects: [createPresetDraft('FCC')] });
  await pressControl('Lattice');
  await pressControl('Find symmetry');
  await pressControl('Primitive cell');
  await screen.findByLabelText('Al · 1 site');
  await pressControl('Close Symmetry');
  await pressControl('Lattice');
  await screen.findByText(/^Not the group’s standard cell/);
  expect(screen.getByLabelText('Space group: 225 · Fm-3m')).toBeOnTheScreen();
});
