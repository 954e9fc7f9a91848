import { act, screen } from 'expo-router/testing-library';

import { redirectSystemPath } from '../../src/data/import-request';
import { createEditorHost } from '../support/editor-host';
import { ROCK_SALT_CIF } from '../support/file-samples';
import { pressControl, renderApp } from '../support/render-app';

async function receiveFile({ services }) {
  services.files.receiveFile.mockReturnValue({ name: '', readChunks: async () => [btoa(ROCK_SALT_CIF)] });
  await act(async () => redirectSystemPath({ path: 'content://provider/17', initial: false }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function receiveFileWhileDrawing() {
  const { WebViewHost, drawStroke } = createEditorHost();
  const app = await renderApp({ services: { WebViewHost } });
  await pressControl('New molecule');
  await pressControl('Draw');
  await drawStroke([0, 0], [56, 0]);
  await receiveFile(app);
  return app;
}

test('a file that arrives on a full-screen view opens in the Workspace', async () => {
  const app = await renderApp();
  await pressControl('About Cellwright');
  await receiveFile(app);
  expect(screen).toHavePathname('/workspace');
});

describe('a file that arrives during a drawing', () => {
  test('is stored once, and the drawing can be kept', async () => {
    const { connection } = await receiveFileWhileDrawing();
    await pressControl('Keep drawing');
    expect(screen).toHavePathname('/draw');
    expect(await connection.getAllAsync('SELECT id FROM projects', [])).toHaveLength(1);
  });

  test('is shown once the drawing is discarded', async () => {
    await receiveFileWhileDrawing();
    await pressControl('Discard');
    expect(screen).toHavePathname('/workspace');
  });
});
