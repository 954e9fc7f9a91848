import { optimizeGeometry } from '../force-field/optimize';
import { importFile, importText } from '../formats/import-project';
import { embedDrawing } from '../molecule/drawing/embed-drawing';
import { embedSmiles } from '../molecule/embedding/embed';
import { generateMolecules } from '../molecule/generator/generate';
import { findStereoLabels } from '../molecule/stereo-labels';
import { encodeWavefunction } from '../orbitals/dataset-encoding';
import { calculateHuckelOrbitals } from '../orbitals/huckel';
import { buildLobes } from '../orbitals/lobes';
import type { Crystal, Plane, Structure } from '../structure/types';
import { mapSurface } from '../surface/adsorption-sites';
import type { PlaneSide } from '../surface/planes';
import { cutSlab } from '../surface/slab';
import type { SlabParameters } from '../surface/slab-parameters';
import type { SymmetryDataset } from '../symmetry/symmetry-dataset';
import { ANALYSIS_JOBS } from './analysis-jobs';
import { SYMMETRY_JOBS } from './symmetry-jobs';
import type { JobProgress } from './types';

interface SlabInput {
  readonly crystal: Crystal;
  readonly symmetry: SymmetryDataset;
  readonly parameters: SlabParameters;
}

interface SurfaceInput {
  readonly structure: Structure;
  readonly plane: Plane;
  readonly side?: PlaneSide;
}

/** Every job of the worker, by name. The app imports only the types below, which keeps this code out of its bundle. */
export const JOBS = {
  importFile,
  importText,
  generateMolecules,
  embedDrawing,
  embedSmiles: ({ smiles }: { smiles: string }) => embedSmiles(smiles),
  findStereoLabels: ({ structure }: { structure: Structure }) => findStereoLabels(structure),
  optimizeGeometry,
  calculateOrbitals: ({ structure }: { structure: Structure }) =>
    encodeWavefunction(calculateHuckelOrbitals(structure), structure, 'huckel'),
  buildLobes,
  cutSlab: ({ crystal, symmetry, parameters }: SlabInput) => cutSlab(crystal, symmetry, parameters),
  mapSurface: ({ structure, plane, side }: SurfaceInput) => mapSurface(structure, plane, side),
  ...SYMMETRY_JOBS,
  ...ANALYSIS_JOBS,
};

type Jobs = typeof JOBS;
export type JobName = keyof Jobs;
export type InputOf<Name extends JobName> = Parameters<Jobs[Name]>[0];
export type ResultOf<Name extends JobName> = ReturnType<Jobs[Name]>;
export type ProgressOf<Name extends JobName> = Jobs[Name] extends (
  input: never,
  reportProgress: (progress: infer Progress) => void,
) => unknown
  ? Progress & JobProgress
  : never;
