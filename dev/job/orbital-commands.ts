import type { JobCommands } from './types';

export const ORBITAL_COMMANDS: JobCommands = {};
