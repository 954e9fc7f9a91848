// The entry point of the hidden WebView: it relays messages between the app and the Web Workers.
import { connectToHost } from '../../webview/page-bridge';
import { ChunkedChannel } from '../chunked-channel';
import type { Request, Response } from '../protocol';
import { WorkerPool } from './worker-pool';

/** The bundle of worker-main.ts, which scripts/build-pages.mjs inserts. */
declare const WORKER_SOURCE: string;

const workerUrl = URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' }));
const pool = new WorkerPool(
  () => new Worker(workerUrl),
  (response) => {
    // Progress is dropped while the app has not taken the previous message, so that it never falls behind.
    if (response.type !== 'progress' || channel.isIdle()) channel.send(response);
  },
);
const channel: ChunkedChannel<Response, Request> = new ChunkedChannel(
  connectToHost((frame) => channel.receiveFrame(frame)),
  (request) => (request.type === 'run' ? pool.runJob(request) : pool.cancelJob(request.jobId)),
);
channel.send({ type: 'ready' });
