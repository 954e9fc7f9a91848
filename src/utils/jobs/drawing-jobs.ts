import { generateMolecules } from '../molecule/generator/generate';

export const DRAWING_JOBS = { generateMolecules };
