import type { Writable } from 'node:stream';

import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import ipaddr from 'ipaddr.js';
import { ZodError } from 'zod';

import {
  assistantRequestSchema,
  BACKEND_ERROR_STATUSES,
  searchRequestSchema,
  structureIdSchema,
  type BackendErrorCode,
} from '../src/data/services/backend-contract';
import { createAssistant } from './assistant';
import { BackendError } from './backend-error';
import type { Config } from './config';
import { PROVIDER_URLS, type ProviderUrls } from './providers/upstream';
import { StructureCatalog } from './structure-catalog';

const MAX_REQUEST_BYTES = 16 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 10_000;
/** Inside the app's 15 s. */
const DEADLINES_MS = { assistant: 13_000, molecule: 12_000, material: 10_000 };

interface AppOptions {
  readonly providerUrls?: ProviderUrls;
  readonly deadlinesMs?: typeof DEADLINES_MS;
  readonly logStream?: Writable;
}

/** An IPv6 subscriber has a whole /64, so its addresses count as one client. */
function getClientKey(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsedAddress = ipaddr.process(address);
  return parsedAddress instanceof ipaddr.IPv6 ? parsedAddress.parts.slice(0, 4).join(':') : parsedAddress.toString();
}

/** Aborts at the deadline, or as soon as the app disconnects. */
function createSignal(reply: FastifyReply, deadlineMs: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), deadlineMs);
  reply.raw.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

function getErrorCode(error: FastifyError): BackendErrorCode {
  if (error instanceof BackendError) return error.code;
  if (error.statusCode === 429) return 'rate-limited';
  if (error.statusCode === 413) return 'request-too-large';
  return error instanceof ZodError || (error.statusCode ?? 500) < 500 ? 'invalid-request' : 'internal-error';
}

function sendError(reply: FastifyReply, code: BackendErrorCode): void {
  void reply.status(BACKEND_ERROR_STATUSES[code]).send({ error: code });
}

export async function createApp(config: Config, options: AppOptions = {}): Promise<FastifyInstance> {
  const { providerUrls = PROVIDER_URLS, deadlinesMs = DEADLINES_MS, logStream = process.stdout } = options;
  const app = Fastify({
    bodyLimit: MAX_REQUEST_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES ?? false,
    logger: { stream: logStream },
    // The default log has the URL and the client's address.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: (_error, _request, reply) => sendError(reply, 'invalid-request'),
  });
  const askAssistant = createAssistant(config);
  const catalog = new StructureCatalog(providerUrls, config.MATERIALS_PROJECT_API_KEY);

  if (config.CORS_ORIGIN) await app.register(cors, { origin: config.CORS_ORIGIN });
  await app.register(rateLimit, {
    max: config.SEARCH_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: ({ ip }) => getClientKey(ip),
  });

  // A keep-alive connection that is busy when shutdown starts would otherwise hold it up until its idle timeout.
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) void reply.header('connection', 'close');
  });
  app.addHook('onResponse', async ({ log, routeOptions }, reply) => {
    log.info(
      { route: routeOptions.url, status: reply.statusCode, elapsedMs: Math.round(reply.elapsedTime) },
      'request',
    );
  });
  app.setNotFoundHandler((_request, reply) => sendError(reply, 'not-found'));
  app.setErrorHandler((error: FastifyError, { log }, reply) => {
    const code = getErrorCode(error);
    // The message of any other error can quote the request, so only its stack frames are logged.
    if (error instanceof BackendError) log.warn({ code }, error.message);
    else if (code === 'internal-error') log.error({ frames: error.stack?.match(/^\s+at .*/gm) }, error.name);
    sendError(reply, code);
  });

  app.get('/health', { config: { rateLimit: false } }, async () => ({ status: 'ok' }));
  app.post(
    '/assistant',
    { config: { rateLimit: { max: config.ASSISTANT_REQUESTS_PER_MINUTE } } },
    async ({ body }, reply) => ({
      answer: await askAssistant(assistantRequestSchema.parse(body), createSignal(reply, deadlinesMs.assistant)),
    }),
  );
  app.post('/search/molecule', async ({ body }, reply) =>
    catalog.searchMolecule(searchRequestSchema.parse(body).query, createSignal(reply, deadlinesMs.molecule)),
  );
  app.post('/search/material', async ({ body }, reply) =>
    catalog.searchMaterial(searchRequestSchema.parse(body).query, createSignal(reply, deadlinesMs.material)),
  );
  app.get<{ Params: { id: string } }>('/structures/:id', async ({ params }, reply) =>
    catalog.load(structureIdSchema.parse(params.id), createSignal(reply, deadlinesMs.molecule)),
  );
  return app;
}
