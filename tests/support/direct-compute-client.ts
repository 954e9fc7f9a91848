import { createCancellationError, type ComputeClient } from '../../src/data/worker/compute-client';
import { executeJob } from '../../src/data/worker/page/execute-job';
import { deserializeError } from '../../src/data/worker/protocol';

const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

/** Runs the worker's jobs in the test's own thread. Values pass through JSON, as they do on the bridge. */
export const directComputeClient: ComputeClient = {
  async runJob(name, input, { signal, onProgress } = {}) {
    await Promise.resolve();
    return new Promise((resolve, reject) => {
      const request = copyAsJson({ type: 'run', jobId: 0, name, isPersistent: false, payload: input });
      executeJob(request, (response) => {
        if (signal?.aborted) reject(createCancellationError(name));
        else if (response.type === 'error') reject(deserializeError(response.error));
        else (response.type === 'result' ? resolve : onProgress)?.(copyAsJson(response).payload);
      });
    });
  },
};
