import { createServer } from 'node:http';
import { PassThrough } from 'node:stream';
import { text as readText } from 'node:stream/consumers';

import { createApp } from '../../server/app';
import { parseConfig } from '../../server/config';

/** `body` is sent as JSON unless it is a string. A stalled reply sends its headers and never ends. */
export interface MockReply {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
  isStalled?: boolean;
}

const SHORT_DEADLINE_MS = 1500;

/**
 * Starts the real server and one mock of all its providers, both on loopback. The first key of `replies` that a
 * request's URL contains gives the reply; any other URL gives 404.
 */
export async function startTestBackend(
  replies: Record<string, MockReply> = {},
  settings: Record<string, string> = {},
  deadlineMs = SHORT_DEADLINE_MS,
) {
  const upstreamRequests = [];
  const providers = createServer(async (request, response) => {
    const url = decodeURIComponent(request.url);
    upstreamRequests.push({ url, headers: request.headers, body: await readText(request), timeMs: Date.now() });
    const {
      status = 200,
      headers,
      body = '',
      isStalled,
    } = Object.entries(replies).find(([key]) => url.includes(key))?.[1] ?? { status: 404 };
    response.writeHead(status, {
      'content-type': typeof body === 'string' ? 'text/html' : 'application/json',
      ...headers,
    });
    if (isStalled) response.write('{');
    else response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await new Promise((resolve) => providers.listen(0, '127.0.0.1', resolve));
  const providerUrl = `http://127.0.0.1:${providers.address().port}`;

  const logLines = [];
  const config = parseConfig({
    MODEL_BASE_URL: `${providerUrl}/model`,
    MODEL_API_KEY: 'test-key',
    MODEL_NAME: 'test-model',
    ...settings,
  });
  const app = await createApp(config, {
    providerUrls: Object.fromEntries(
      ['pubchem', 'optimade', 'materialsProject', 'cod'].map((name) => [name, `${providerUrl}/${name}`]),
    ),
    deadlinesMs: { assistant: deadlineMs, molecule: deadlineMs, material: deadlineMs },
    logStream: new PassThrough().on('data', (line) => logLines.push(String(line))),
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  /** Sends a POST if there is a body, and otherwise a GET. */
  async function request(path: string, body?: unknown, headers = {}) {
    const init =
      body === undefined
        ? { headers }
        : { method: 'POST', headers: { 'content-type': 'application/json', ...headers }, body: JSON.stringify(body) };
    const response = await fetch(url + path, init);
    return { status: response.status, body: await response.json() };
  }

  async function stop() {
    providers.closeAllConnections();
    providers.close();
    app.server.closeAllConnections();
    await app.close();
  }
  return { url, app, request, stop, upstreamRequests, logLines };
}

/** Returns a `startTestBackend` whose servers stop after each test. */
export function createBackendStarter(): typeof startTestBackend {
  const backends = [];
  afterEach(() => Promise.all(backends.splice(0).map((backend) => backend.stop())));
  return async (...parameters) => {
    backends.push(await startTestBackend(...parameters));
    return backends.at(-1);
  };
}

export function createCompletionReply(
  content: string | null,
  finishReason = 'stop',
  refusal: string | null = null,
): MockReply {
  return { body: { choices: [{ finish_reason: finishReason, message: { role: 'assistant', content, refusal } }] } };
}
