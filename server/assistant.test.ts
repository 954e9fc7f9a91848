import { createBackendStarter, createCompletionReply } from '../tests/support/test-backend';

const startBackend = createBackendStarter();
const question = { question: 'What is a unit cell?' };
const answerReply = { '/model': createCompletionReply('The repeat unit.') };

test('answers with the text of the model', async () => {
  const { request } = await startBackend(answerReply);
  expect(await request('/assistant', question)).toEqual({ status: 200, body: { answer: 'The repeat unit.' } });
});

test('sends the formula and cell with the question, and one token limit', async () => {
  const { request, upstreamRequests } = await startBackend(answerReply);
  await request('/assistant', {
    ...question,
    context: { formula: 'Al4', cell: { a: 4.05, b: 4.05, c: 4.05, alpha: 90, beta: 90, gamma: 90 } },
  });
  expect(JSON.parse(upstreamRequests[0].body)).toEqual({
    model: 'test-model',
    max_tokens: 600,
    messages: [
      expect.objectContaining({ role: 'system' }),
      { role: 'user', content: expect.stringMatching(/Al4; cell a = 4.05 Å.*\n\nWhat is a unit cell\?$/) },
    ],
  });
});

test('marks an answer that the token limit cut short', async () => {
  const { request } = await startBackend({ '/model': createCompletionReply('The repeat', 'length') });
  expect((await request('/assistant', question)).body.answer).toBe('The repeat…');
});

test.each([
  ['a refusal', createCompletionReply(null, 'stop', 'No.'), 422, 'assistant-refused'],
  ['a content filter', createCompletionReply('Partial', 'content_filter'), 422, 'assistant-refused'],
  ['an exhausted token limit', createCompletionReply('', 'length'), 502, 'provider-failed'],
  ['a tool call', createCompletionReply('Calling', 'tool_calls'), 502, 'provider-failed'],
  ['no choice', { body: { choices: [] } }, 502, 'provider-failed'],
  ['an HTML page', { body: '<html>secret</html>' }, 502, 'provider-failed'],
  ['status 401', { status: 401, body: { error: { message: 'secret' } } }, 502, 'provider-failed'],
  ['status 404', { status: 404 }, 502, 'provider-failed'],
  ['status 429', { status: 429, headers: { 'retry-after': '60' } }, 503, 'provider-busy'],
  ['status 503', { status: 503 }, 503, 'provider-busy'],
  ['a stalled body', { body: {}, isStalled: true }, 504, 'provider-timeout'],
])('%s gives only an error code, after one call', async (_, reply, status, error) => {
  const { request, upstreamRequests } = await startBackend({ '/model': reply });
  expect(await request('/assistant', question)).toEqual({ status, body: { error } });
  expect(upstreamRequests).toHaveLength(1);
});

test('answers 503 without model settings', async () => {
  const { request } = await startBackend({}, { MODEL_BASE_URL: '', MODEL_API_KEY: '', MODEL_NAME: '' });
  expect(await request('/assistant', question)).toEqual({ status: 503, body: { error: 'assistant-unavailable' } });
});

test('concurrent questions cannot pass the daily cap', async () => {
  const { request, upstreamRequests } = await startBackend(answerReply, { MODEL_CALLS_PER_DAY: '2' });
  await Promise.all([1, 2, 3, 4].map(() => request('/assistant', question)));
  expect(upstreamRequests).toHaveLength(2);
});
