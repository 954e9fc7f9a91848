import { existsSync } from 'node:fs';

import { getErrorMessage } from '../src/utils/errors';
import { createApp } from './app';
import { parseConfig } from './config';

const ENVIRONMENT_FILE = '.env';

async function startServer(): Promise<void> {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
  const config = parseConfig(process.env);
  const app = await createApp(config);
  // Closing stops new connections and lets the requests in flight finish, each within its deadline.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  await app.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
