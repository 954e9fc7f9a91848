import type { JobCommands } from './types';

export const FORCE_FIELD_COMMANDS: JobCommands = {};
