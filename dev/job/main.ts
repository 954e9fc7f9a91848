// Usage: npm run -s job -- <job> [--params JSON] [--repeat N] <file>...
// Prints one JSON line for each file: the job's result, or { error }.
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { getErrorMessage } from '../../src/utils/errors';
import { JOB_COMMANDS } from './commands';
import { measureMedian } from './timing';

const { values: options, positionals } = parseArgs({
  options: { params: { type: 'string', default: '{}' }, repeat: { type: 'string' } },
  allowPositionals: true,
});
const [jobName, ...paths] = positionals;

function runCommand(path: string): object {
  try {
    const file = { name: basename(path), bytes: readFileSync(path) };
    const runOnce = (): object => JOB_COMMANDS[jobName](file, JSON.parse(options.params));
    if (options.repeat === undefined) return runOnce();
    const { result, elapsedMs } = measureMedian(runOnce, Number(options.repeat));
    return { ...result, elapsedMs };
  } catch (error) {
    return { error: getErrorMessage(error) };
  }
}

if (Object.hasOwn(JOB_COMMANDS, jobName)) {
  for (const path of paths) console.log(JSON.stringify(runCommand(path)));
} else {
  console.error(`Unknown job "${jobName}"; expected one of: ${Object.keys(JOB_COMMANDS).join(', ')}`);
  process.exitCode = 2;
}
