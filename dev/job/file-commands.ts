import type { JobCommands } from './types';

export const FILE_COMMANDS: JobCommands = {};
