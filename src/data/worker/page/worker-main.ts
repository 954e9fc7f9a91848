// The entry point of each Web Worker.
import type { RunRequest } from '../protocol';
import { executeJob } from './execute-job';

self.onmessage = ({ data }: MessageEvent<RunRequest>) => executeJob(data, (response) => self.postMessage(response));
