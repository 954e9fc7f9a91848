// A bounded load test of the backend on loopback, against mock providers: `npm run test:load`.
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { createCompletionReply, startTestBackend } from './support/test-backend';

const ROUND_COUNT = 8;
const REQUESTS_PER_ROUND = 4000;
const CONCURRENCY = 64;
const MODEL_CALLS_PER_DAY = 500;
const DEADLINE_MS = 3000;
const ROUTES = [
  (): [string, object] => ['/assistant', { question: 'What is a unit cell?' }],
  (index: number): [string, object] => ['/search/molecule', { query: `name ${index}` }],
  (index: number): [string, object] => ['/search/material', { query: `Al${1 + (index % 9000)}O` }],
];

setFlagsFromString('--expose-gc');
const collectGarbage: () => void = runInNewContext('gc');

/** Half of the requests come from one client, and the rest each from a new address in the documentation prefix. */
function getForwardedAddress(index: number): string {
  return index % 2 === 0 ? '192.0.2.1' : `2001:db8:${index.toString(16)}::1`;
}

function countBusiestSecond(timesMs: readonly number[]): number {
  return Math.max(0, ...timesMs.map((start) => timesMs.filter((time) => time >= start && time < start + 1000).length));
}

async function runLoadTest(): Promise<void> {
  const replies = {
    '/model': createCompletionReply('The repeat unit.'),
    '/optimade': { body: { data: [] } },
    '/cod': { body: [] },
  };
  const settings = { TRUSTED_PROXIES: '127.0.0.1', MODEL_CALLS_PER_DAY: String(MODEL_CALLS_PER_DAY) };
  const backend = await startTestBackend(replies, settings, DEADLINE_MS);
  let requestCount = 0;
  let modelCallCount = 0;
  for (let round = 1; round <= ROUND_COUNT; round++) {
    const statusCounts: Record<number, number> = {};
    const sendRequests = async (): Promise<void> => {
      while (requestCount < round * REQUESTS_PER_ROUND) {
        const index = requestCount++;
        const { status } = await backend.request(...ROUTES[index % ROUTES.length](index), {
          'x-forwarded-for': getForwardedAddress(index),
        });
        statusCounts[status] = (statusCounts[status] ?? 0) + 1;
      }
    };
    await Promise.all(Array.from({ length: CONCURRENCY }, sendRequests));

    const upstreamRequests = backend.upstreamRequests.splice(0);
    backend.logLines.length = 0;
    modelCallCount += upstreamRequests.filter(({ url }) => url.startsWith('/model')).length;
    const pubChemRate = countBusiestSecond(
      upstreamRequests
        .splice(0)
        .filter(({ url }) => url.startsWith('/pubchem'))
        .map(({ timeMs }) => timeMs),
    );
    collectGarbage();
    const heapMegabytes = (process.memoryUsage().heapUsed / 2 ** 20).toFixed(1);
    console.log(
      `${requestCount} requests: statuses ${JSON.stringify(statusCounts)}, model calls ${modelCallCount}/${MODEL_CALLS_PER_DAY}, PubChem ${pubChemRate}/s, heap ${heapMegabytes} MB`,
    );
  }
  await backend.stop();
}

void runLoadTest();
