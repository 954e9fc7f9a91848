import type { JobCommands } from './types';

export const SYMMETRY_COMMANDS: JobCommands = {};
