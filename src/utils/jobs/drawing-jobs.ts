import { embedDrawing } from '../molecule/drawing/embed-drawing';
import { generateMolecules } from '../molecule/generator/generate';

export const DRAWING_JOBS = { generateMolecules, embedDrawing };
