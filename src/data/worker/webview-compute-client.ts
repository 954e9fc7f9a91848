import { createStore } from 'zustand/vanilla';

import { DomainError } from '../../utils/errors';
import type { InputOf, JobName, ProgressOf, ResultOf } from '../../utils/jobs/registry';
import { READY_TIMEOUT_MS } from '../webview/types';
import { ChunkedChannel } from './chunked-channel';
import { createCancellationError, type ComputeClient, type JobOptions } from './compute-client';
import { deserializeError, type Request, type Response, type RunRequest } from './protocol';

interface PendingJob extends JobOptions<never> {
  readonly request: RunRequest;
  readonly resolve: (result: never) => void;
  readonly reject: (error: Error) => void;
  hasBeenResubmitted: boolean;
}

/** Runs jobs in the hidden WebView, which the `ComputeHost` component mounts for it. */
export class WebViewComputeClient implements ComputeClient {
  /** The React key of the WebView: 0 before the first load, and incremented for every reload. */
  readonly pageStore = createStore(() => ({ loadCount: 0 }));
  private readonly jobs = new Map<number, PendingJob>();
  private postFrame: (frame: string) => void = () => undefined;
  private channel = this.createChannel();
  private pageState: 'unloaded' | 'loading' | 'ready' = 'unloaded';
  private readyTimer: ReturnType<typeof setTimeout> | undefined;
  private nextJobId = 1;

  runJob<Name extends JobName>(
    name: Name,
    input: InputOf<Name>,
    options: JobOptions<ProgressOf<Name>> = {},
  ): Promise<ResultOf<Name>> {
    const { signal } = options;
    if (signal?.aborted) return Promise.reject(createCancellationError(name));
    const jobId = this.nextJobId++;
    const request: RunRequest = {
      type: 'run',
      jobId,
      name,
      isPersistent: options.worker === 'persistent',
      payload: input,
    };
    const cancelJob = (): void => {
      if (this.pageState === 'ready') this.channel.send({ type: 'cancel', jobId });
      this.rejectJob(jobId, createCancellationError(name));
    };
    signal?.addEventListener('abort', cancelJob);
    return new Promise<ResultOf<Name>>((resolve, reject) => {
      this.jobs.set(jobId, { ...options, request, resolve, reject, hasBeenResubmitted: false });
      if (this.pageState === 'ready') this.channel.send(request, signal);
      else this.loadPage();
    }).finally(() => signal?.removeEventListener('abort', cancelJob));
  }

  /** Does nothing if the page is loading or loaded. */
  loadPage(): void {
    if (this.pageState !== 'unloaded') return;
    this.pageState = 'loading';
    this.channel = this.createChannel();
    this.readyTimer = setTimeout(() => this.handleReadyTimeout(), READY_TIMEOUT_MS);
    this.pageStore.setState(({ loadCount }) => ({ loadCount: loadCount + 1 }));
  }

  attachPage(postFrame: (frame: string) => void): void {
    this.postFrame = postFrame;
  }

  receiveFrame(frame: string): void {
    this.channel.receiveFrame(frame);
  }

  /** The page was killed or unmounted. Each job is resubmitted once, since it may be what exhausts memory. */
  handleTermination(): void {
    clearTimeout(this.readyTimer);
    this.pageState = 'unloaded';
    // The old channel may be waiting for an acknowledgement that will never come.
    this.channel = this.createChannel();
    for (const [jobId, job] of this.jobs) {
      if (job.hasBeenResubmitted)
        this.rejectJob(
          jobId,
          new DomainError('worker-terminated', `WebView was terminated twice during job ${job.request.name}`),
        );
      job.hasBeenResubmitted = true;
    }
    if (this.jobs.size > 0) this.loadPage();
  }

  private createChannel(): ChunkedChannel<Request, Response> {
    return new ChunkedChannel(
      (frame) => this.postFrame(frame),
      (response) => this.handleResponse(response),
    );
  }

  private handleReadyTimeout(): void {
    this.pageState = 'unloaded';
    const error = new DomainError('worker-unavailable', `WebView sent no ready message within ${READY_TIMEOUT_MS} ms`);
    for (const jobId of this.jobs.keys()) this.rejectJob(jobId, error);
  }

  private handleResponse(response: Response): void {
    if (response.type === 'ready') {
      clearTimeout(this.readyTimer);
      this.pageState = 'ready';
      for (const { request, signal } of this.jobs.values()) this.channel.send(request, signal);
    } else if (response.type === 'error') {
      this.rejectJob(response.jobId, deserializeError(response.error));
    } else if (response.type === 'progress') {
      this.jobs.get(response.jobId)?.onProgress?.(response.payload as never);
    } else {
      this.jobs.get(response.jobId)?.resolve(response.payload as never);
      this.jobs.delete(response.jobId);
    }
  }

  private rejectJob(jobId: number, error: Error): void {
    this.jobs.get(jobId)?.reject(error);
    this.jobs.delete(jobId);
  }
}
