import type { JobCommands } from './types';

export const ANALYSIS_COMMANDS: JobCommands = {};
