import { createServer } from 'node:http';

import { ROCK_SALT_CIF } from '../../../tests/support/file-samples';
import { createBackendStarter, createCompletionReply } from '../../../tests/support/test-backend';
import { ONLINE_ERROR_TEXTS } from '../error-text/online-errors';
import { createBackendClients } from './backend-client';
import { BACKEND_ERROR_STATUSES } from './backend-contract';
import { REQUEST_TIMEOUT_MS, runOnlineRequest } from './online';

const startBackend = createBackendStarter();
const { signal } = new AbortController();
const question = { question: 'Why?' };
const ASPIRIN = { CID: 2244, Title: 'Aspirin', MolecularFormula: 'C9H8O4', MolecularWeight: '180.16' };

async function connectClients(...parameters) {
  const backend = await startBackend(...parameters);
  return { ...backend, ...createBackendClients(`${backend.url}/`) };
}

describe('against the real server', () => {
  test('a molecule search gives its rows', async () => {
    const { structureSearch } = await connectClients({
      '/property/': { body: { PropertyTable: { Properties: [ASPIRIN] } } },
    });
    expect((await structureSearch.searchMolecule('2244', signal)).rows).toEqual([
      { id: '2244', title: 'Aspirin', preview: 'C9H8O4 · 180.16', source: 'pubchem' },
    ]);
  });

  test('no match gives no rows', async () => {
    const { structureSearch } = await connectClients();
    expect((await structureSearch.searchMolecule('nothing', signal)).rows).toEqual([]);
  });

  test('a material search names the provider that failed', async () => {
    const { structureSearch } = await connectClients({
      '/optimade': { status: 500 },
      '/cod': { body: [{ file: '1000041', formula: '- Cl Na -', flags: 'has coordinates' }] },
    });
    expect(await structureSearch.searchMaterial('NaCl', signal)).toMatchObject({
      rows: [{ id: 'cod-1000041' }],
      unavailableSources: ['materials-project'],
    });
  });

  test('a structure loads as text', async () => {
    const { structureSearch } = await connectClients({ '1000041.cif': { body: ROCK_SALT_CIF } });
    expect(await structureSearch.load('cod-1000041', signal)).toEqual({ format: 'cif', text: ROCK_SALT_CIF });
  });

  test('an unknown ID is not found', async () => {
    const { structureSearch } = await connectClients();
    await expect(structureSearch.load('999999999', signal)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('a material query that is no formula is refused', async () => {
    const { structureSearch } = await connectClients();
    await expect(structureSearch.searchMaterial('table salt', signal)).rejects.toMatchObject({
      code: 'invalid-material-query',
    });
  });

  test('a question reaches the model with its context', async () => {
    const { assistant, upstreamRequests } = await connectClients({ '/model': createCompletionReply('Because.') });
    expect(await assistant.askQuestion({ ...question, context: { formula: 'SrTiO3' } }, signal)).toBe('Because.');
    expect(upstreamRequests[0].body).toContain('SrTiO3');
  });

  test.each([
    ['a refusal', createCompletionReply(null, 'stop', 'No.'), 'assistant-refused'],
    ['status 429', { status: 429 }, 'provider-busy'],
    ['status 503', { status: 503 }, 'provider-busy'],
    ['an HTML page', { body: '<html>Maintenance</html>' }, 'provider-failed'],
    ['a stalled body', { isStalled: true }, 'provider-timeout'],
  ])('%s from the model service rejects with its code', async (_, reply, code) => {
    const { assistant } = await connectClients({ '/model': reply });
    await expect(assistant.askQuestion(question, signal)).rejects.toMatchObject({ code });
  });

  test('a question over the rate limit is refused', async () => {
    const { assistant } = await connectClients(
      { '/model': createCompletionReply('Because.') },
      { ASSISTANT_REQUESTS_PER_MINUTE: '1' },
    );
    await assistant.askQuestion(question, signal);
    await expect(assistant.askQuestion(question, signal)).rejects.toMatchObject({ code: 'rate-limited' });
  });
});

describe('against a faulty proxy', () => {
  let proxy;
  async function connectThroughProxy(handleRequest) {
    proxy = createServer(handleRequest);
    await new Promise((resolve) => proxy.listen(0, '127.0.0.1', resolve));
    return createBackendClients(`http://127.0.0.1:${proxy.address().port}`).assistant;
  }
  afterEach(() => {
    jest.restoreAllMocks();
    proxy.closeAllConnections();
    proxy.close();
  });

  test.each([
    ['a sign-in page', (_, response) => response.end('<html>Sign in</html>')],
    ['status 502 with other JSON', (_, response) => response.writeHead(502).end('{"error":"offline"}')],
    ['a dropped connection', (request) => request.socket.destroy()],
  ])('%s means that the backend is unreachable', async (_, handleRequest) => {
    const assistant = await connectThroughProxy(handleRequest);
    await expect(assistant.askQuestion(question, signal)).rejects.toMatchObject({ code: 'backend-unreachable' });
  });

  test('the timeout covers a stalled body, and closes its connection', async () => {
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    let closing;
    const assistant = await connectThroughProxy((_, response) => {
      closing = new Promise((resolve) => response.on('close', resolve));
      const [fireTimeout] = setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === REQUEST_TIMEOUT_MS);
      response.write('{', () => fireTimeout());
    });
    const request = (requestSignal) => assistant.askQuestion(question, requestSignal);
    await expect(runOnlineRequest({ checkIsOnline: async () => true }, request, signal)).rejects.toMatchObject({
      code: 'request-timeout',
    });
    await closing;
  });
});

test('a build without a backend URL says so', async () => {
  await expect(createBackendClients(undefined).assistant.askQuestion(question, signal)).rejects.toMatchObject({
    code: 'backend-not-configured',
  });
});

test('every error code of the backend has a text', () => {
  expect(Object.keys(ONLINE_ERROR_TEXTS)).toEqual(expect.arrayContaining(Object.keys(BACKEND_ERROR_STATUSES)));
});
