import { readStructureFile } from '../../src/utils/formats/read-structure-file';
import { isCrystal } from '../../src/utils/structure/structure';
import { findSymmetry } from '../../src/utils/symmetry/find-symmetry';
import type { JobCommands } from './types';

export const SYMMETRY_COMMANDS: JobCommands = {
  symmetry: ({ bytes, name }) => {
    const { structure } = readStructureFile(bytes, name);
    if (!isCrystal(structure)) throw new Error(`${name} has no cell; the symmetry search needs a crystal`);
    const { spaceGroupNumber, primitiveSiteCount } = findSymmetry(structure);
    return { spaceGroupNumber, primitiveSiteCount };
  },
};
