import { serializeError, type JobResponse, type RunRequest } from '../protocol';

/** Assigns jobs to Web Workers inside the WebView. */
export class WorkerPool {
  private readonly createWorker: () => Worker;
  private readonly respond: (response: JobResponse) => void;
  private readonly workersByJobId = new Map<number, Worker>();
  /** Kept between jobs, so that the next one starts with its code loaded and compiled. */
  private idleWorker: Worker | null = null;
  private persistentWorker: Worker | null = null;
  /** The first request is running; the others wait here, where a stale one can still be dropped. */
  private persistentRequests: RunRequest[] = [];

  constructor(createWorker: () => Worker, respond: (response: JobResponse) => void) {
    this.createWorker = createWorker;
    this.respond = respond;
    this.keepIdleWorker(createWorker());
  }

  runJob(request: RunRequest): void {
    if (!request.isPersistent) return this.runOnOwnWorker(request);
    this.persistentRequests.push(request);
    if (this.persistentRequests.length === 1) this.runNextPersistentJob();
  }

  cancelJob(jobId: number): void {
    this.persistentRequests = this.persistentRequests.filter(
      (request, index) => index === 0 || request.jobId !== jobId,
    );
    this.workersByJobId.get(jobId)?.terminate();
    if (this.workersByJobId.delete(jobId) && !this.idleWorker) this.keepIdleWorker(this.createWorker());
  }

  private keepIdleWorker(worker: Worker): void {
    this.idleWorker?.terminate();
    this.idleWorker = worker;
    // A worker whose script fails to load reports that once, and would then take a job without ever answering.
    worker.onerror = () => {
      worker.terminate();
      if (this.idleWorker === worker) this.idleWorker = null;
    };
  }

  private runOnOwnWorker(request: RunRequest): void {
    const worker = this.idleWorker ?? this.createWorker();
    this.idleWorker = null;
    this.workersByJobId.set(request.jobId, worker);
    this.startJob(worker, request, (hasCrashed) => {
      // A worker that was terminated can still deliver the result that it had already posted.
      if (this.workersByJobId.delete(request.jobId) && !hasCrashed) this.keepIdleWorker(worker);
    });
  }

  private runNextPersistentJob(): void {
    if (this.persistentRequests.length === 0) return;
    this.persistentWorker ??= this.createWorker();
    this.startJob(this.persistentWorker, this.persistentRequests[0], (hasCrashed) => {
      if (hasCrashed) this.persistentWorker = null;
      this.persistentRequests.shift();
      this.runNextPersistentJob();
    });
  }

  private startJob(worker: Worker, request: RunRequest, onEnd: (hasCrashed: boolean) => void): void {
    worker.onmessage = ({ data }: MessageEvent<JobResponse>) => {
      this.respond(data);
      if (data.type !== 'progress') onEnd(false);
    };
    worker.onerror = ({ message }) => {
      worker.terminate();
      this.respond({ type: 'error', jobId: request.jobId, error: serializeError(`worker crashed: ${message}`) });
      onEnd(true);
    };
    worker.postMessage(request);
  }
}
