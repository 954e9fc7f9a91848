import { setTimeout as sleep } from 'node:timers/promises';

import PQueue from 'p-queue';

import { BackendError, createConnectionError } from '../backend-error';
import { requestUpstream, type UpstreamReply } from './upstream';

export const PUBCHEM = 'PubChem';

/** PubChem allows 5 requests a second and 400 a minute, shared by all users of this server. */
const REQUEST_INTERVAL_MS = 250;
/** A longer queue could not be served within the deadline. */
const MAX_QUEUE_LENGTH = 32;
const BUSY_RETRY_DELAY_MS = 1000;
/** The pause after each load level of the X-Throttling-Control header, worst first. */
const LOAD_PAUSES_MS = { Black: 60_000, Red: 2000, Yellow: 750 };
const MAX_WAIT_MS = LOAD_PAUSES_MS.Red;

/** Keeps requests within PubChem's rate limit, and stops sending when it says so. */
export class PubChemThrottle {
  private readonly queue = new PQueue({ concurrency: 1 });
  private nextRequestTimeMs = 0;

  async request(url: string, init: RequestInit & { signal: AbortSignal }): Promise<UpstreamReply> {
    const reply = await this.send(url, init);
    return reply.status === 503 && !reply.headers.has('retry-after') ? this.send(url, init) : reply;
  }

  private async send(url: string, init: RequestInit & { signal: AbortSignal }): Promise<UpstreamReply> {
    if (this.queue.size >= MAX_QUEUE_LENGTH) throw new BackendError('provider-busy', `${PUBCHEM} queue is full`);
    await this.queue.add(() => this.waitForTurn(init.signal));
    const reply = await requestUpstream(PUBCHEM, url, init);
    const load = reply.headers.get('x-throttling-control') ?? '';
    const loadPauseMs = Object.entries(LOAD_PAUSES_MS).find(([level]) => load.includes(level))?.[1] ?? 0;
    const isBusy = reply.status === 503 || reply.status === 429;
    const busyPauseMs = isBusy ? 1000 * Number(reply.headers.get('retry-after')) || BUSY_RETRY_DELAY_MS : 0;
    this.nextRequestTimeMs = Math.max(this.nextRequestTimeMs, Date.now() + Math.max(loadPauseMs, busyPauseMs));
    return reply;
  }

  private async waitForTurn(signal: AbortSignal): Promise<void> {
    // A reply that arrives during the wait can extend it.
    while (Date.now() < this.nextRequestTimeMs && !signal.aborted) {
      const waitMs = this.nextRequestTimeMs - Date.now();
      if (waitMs > MAX_WAIT_MS) throw new BackendError('provider-busy', `${PUBCHEM} asked for a pause of ${waitMs} ms`);
      await sleep(waitMs);
    }
    if (signal.aborted) throw createConnectionError(PUBCHEM, signal);
    this.nextRequestTimeMs = Date.now() + REQUEST_INTERVAL_MS;
  }
}
