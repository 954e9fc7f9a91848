import { READY_TIMEOUT_MS } from '../webview/types';
import { ChunkedChannel } from './chunked-channel';
import { WebViewComputeClient } from './webview-compute-client';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Plays the WebView page for one load. */
async function loadPage(client) {
  const requests = [];
  const channel = new ChunkedChannel(
    (frame) => setTimeout(() => client.receiveFrame(frame)),
    (request) => requests.push(request),
  );
  client.attachPage((frame) => setTimeout(() => channel.receiveFrame(frame)));
  const sendResponse = async (response) => {
    channel.send(response);
    await jest.advanceTimersByTimeAsync(20);
  };
  await sendResponse({ type: 'ready' });
  return { requests, sendResponse };
}

const getOutcome = (job) => job.catch((error) => error);

test('a job started before the page is ready runs once it is', async () => {
  const client = new WebViewComputeClient();
  const job = client.runJob('job', { value: 1 });
  const { requests, sendResponse } = await loadPage(client);
  await sendResponse({ type: 'result', jobId: requests[0].jobId, payload: 42 });
  expect(await job).toBe(42);
});

test('an error keeps its code and details', async () => {
  const client = new WebViewComputeClient();
  const outcome = getOutcome(client.runJob('job', {}));
  const { requests, sendResponse } = await loadPage(client);
  const error = { code: 'unknown-element', message: 'unknown element symbol "Xx"', details: { symbol: 'Xx' } };
  await sendResponse({ type: 'error', jobId: requests[0].jobId, error });
  expect(await outcome).toMatchObject(error);
});

test('aborting rejects the job and tells the page', async () => {
  const client = new WebViewComputeClient();
  const controller = new AbortController();
  const outcome = getOutcome(client.runJob('job', {}, { signal: controller.signal }));
  const { requests } = await loadPage(client);
  controller.abort();
  await jest.advanceTimersByTimeAsync(20);
  expect([(await outcome).code, requests[1].type]).toEqual(['job-cancelled', 'cancel']);
});

test('a job is resubmitted after the WebView is killed', async () => {
  const client = new WebViewComputeClient();
  const job = client.runJob('job', { chunks: ['data'] });
  await loadPage(client);
  client.handleTermination();
  const { requests, sendResponse } = await loadPage(client);
  await sendResponse({ type: 'result', jobId: requests[0].jobId, payload: requests[0].payload.chunks[0] });
  expect(await job).toBe('data');
});

test('a job fails when the WebView is killed twice', async () => {
  const client = new WebViewComputeClient();
  const outcome = getOutcome(client.runJob('job', {}));
  await loadPage(client);
  client.handleTermination();
  await loadPage(client);
  client.handleTermination();
  expect((await outcome).code).toBe('worker-terminated');
});

test('a page that never gets ready fails the job, and the next job reloads it', async () => {
  const client = new WebViewComputeClient();
  const outcome = getOutcome(client.runJob('job', {}));
  await jest.advanceTimersByTimeAsync(READY_TIMEOUT_MS);
  void getOutcome(client.runJob('job', {}));
  expect([(await outcome).code, client.pageStore.getState().loadCount]).toEqual(['worker-unavailable', 2]);
});
