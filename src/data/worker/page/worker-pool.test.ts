import { WorkerPool } from './worker-pool';

function createPool() {
  const workers = [];
  const responses = [];
  const createWorker = () => {
    const worker = {
      jobIds: [],
      terminate: jest.fn(),
      postMessage: ({ jobId }) => worker.jobIds.push(jobId),
      finishJob: () => worker.onmessage({ data: { type: 'result', jobId: worker.jobIds.at(-1) } }),
    };
    workers.push(worker);
    return worker;
  };
  const pool = new WorkerPool(createWorker, (response) => responses.push(response));
  const runJob = (jobId, isPersistent = false) => pool.runJob({ type: 'run', jobId, name: 'job', isPersistent });
  return { pool, runJob, workers, responses };
}

test('cancelling terminates only the worker of that job', () => {
  const { pool, runJob, workers } = createPool();
  runJob(1);
  runJob(2);
  pool.cancelJob(1);
  expect(workers.slice(0, 2).map(({ terminate }) => terminate.mock.calls.length)).toEqual([1, 0]);
});

test('a finished worker takes the next job', () => {
  const { runJob, workers } = createPool();
  runJob(1);
  workers[0].finishJob();
  runJob(2);
  expect(workers.map(({ jobIds }) => jobIds)).toEqual([[1, 2]]);
});

test('the persistent worker skips a job that was cancelled while waiting', () => {
  const { pool, runJob, workers } = createPool();
  [1, 2, 3].forEach((jobId) => runJob(jobId, true));
  pool.cancelJob(2);
  workers[1].finishJob();
  expect(workers[1].jobIds).toEqual([1, 3]);
});

test('a crashed worker fails its job and is replaced', () => {
  const { runJob, workers, responses } = createPool();
  runJob(1);
  workers[0].onerror({ message: 'out of memory' });
  runJob(2);
  expect([responses[0].type, workers[1].jobIds]).toEqual(['error', [2]]);
});

test('a worker that fails while idle gets no job', () => {
  const { runJob, workers } = createPool();
  workers[0].onerror({ message: 'the script could not be loaded' });
  runJob(1);
  expect(workers.map(({ jobIds }) => jobIds)).toEqual([[], [1]]);
});
