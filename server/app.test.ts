import { createBackendStarter, createCompletionReply } from '../tests/support/test-backend';
import { parseConfig } from './config';

const startBackend = createBackendStarter();
const question = { question: 'Why?' };
const answerReply = { '/model': createCompletionReply('Because.') };

async function listStatuses(request, forwardedAddresses) {
  const statuses = [];
  for (const address of forwardedAddresses)
    statuses.push((await request('/assistant', question, { 'x-forwarded-for': address })).status);
  return statuses;
}

test('the health route answers', async () => {
  expect(await (await startBackend()).request('/health')).toEqual({ status: 200, body: { status: 'ok' } });
});

test.each([
  ['a blank question', '/assistant', { question: '  ' }, 400],
  ['a question of 2,001 characters', '/assistant', { question: 'x'.repeat(2001) }, 400],
  ['a context with sites', '/assistant', { ...question, context: { formula: 'Al', sites: [] } }, 400],
  ['a body of 20 kB', '/assistant', { question: 'x'.repeat(20_000) }, 413],
  ['a query that is not text', '/search/molecule', { query: 1 }, 400],
  ['an ID with a path', '/structures/..%2F2244', undefined, 400],
  ['a malformed URL', '/structures/%zz', undefined, 400],
])('%s is refused before any provider is asked', async (_, path, body, status) => {
  const { request, upstreamRequests } = await startBackend(answerReply);
  expect([(await request(path, body)).status, upstreamRequests]).toEqual([status, []]);
});

describe('the rate limit', () => {
  const settings = { ASSISTANT_REQUESTS_PER_MINUTE: '1' };
  const proxySettings = { ...settings, TRUSTED_PROXIES: '127.0.0.1' };

  test('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
    const { request } = await startBackend(answerReply, settings);
    expect(await listStatuses(request, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  test('counts each client behind a trusted proxy, by the address that the proxy added', async () => {
    const { request } = await startBackend(answerReply, proxySettings);
    expect(await listStatuses(request, ['192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1'])).toEqual([200, 200, 429]);
  });

  test('counts one IPv6 /64 as one client', async () => {
    const { request } = await startBackend(answerReply, proxySettings);
    expect(await listStatuses(request, ['2001:db8::1', '2001:db8::2', '2001:db8:0:1::1'])).toEqual([200, 429, 200]);
  });
});

test('the log holds no user text and no upstream text', async () => {
  const { request, logLines } = await startBackend({ '/': { status: 500, body: 'secret' } });
  await request('/assistant', { question: 'secret' });
  await request('/search/molecule', { query: 'secret' });
  await request('/search/material', { query: 'secret' });
  await request('/secret');
  expect(logLines.join()).toMatch(/status 500/);
  expect(logLines.join()).not.toMatch(/secret/);
});

test('closing lets a request in flight finish', async () => {
  const { app, request, upstreamRequests } = await startBackend({ '/model': { body: {}, isStalled: true } }, {}, 300);
  const reply = request('/assistant', question);
  while (upstreamRequests.length === 0) await new Promise(setImmediate);
  await app.close();
  expect((await reply).status).toBe(504);
});

test.each([{ PORT: 'http' }, { MODEL_NAME: 'alone' }, { TRUSTED_PROXIES: 'true' }])(
  'the settings %j are refused at start',
  (settings) => {
    expect(() => parseConfig(settings)).toThrow('invalid settings');
  },
);
