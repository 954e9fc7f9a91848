import { ANALYSIS_COMMANDS } from './analysis-commands';
import { FILE_COMMANDS } from './file-commands';
import { FORCE_FIELD_COMMANDS } from './force-field-commands';
import { ORBITAL_COMMANDS } from './orbital-commands';
import { SYMMETRY_COMMANDS } from './symmetry-commands';
import type { JobCommands } from './types';

export const JOB_COMMANDS: JobCommands = {
  ...ANALYSIS_COMMANDS,
  ...FILE_COMMANDS,
  ...FORCE_FIELD_COMMANDS,
  ...ORBITAL_COMMANDS,
  ...SYMMETRY_COMMANDS,
};
