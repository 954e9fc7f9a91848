import { ANALYSIS_JOBS } from './analysis-jobs';
import { DRAWING_JOBS } from './drawing-jobs';
import { FILE_JOBS } from './file-jobs';
import { FORCE_FIELD_JOBS } from './force-field-jobs';
import { ORBITAL_JOBS } from './orbital-jobs';
import { SURFACE_JOBS } from './surface-jobs';
import { SYMMETRY_JOBS } from './symmetry-jobs';
import type { JobProgress } from './types';

/** Every job of the worker, by name. The app imports only the types below, which keeps this code out of its bundle. */
export const JOBS = {
  ...FILE_JOBS,
  ...SYMMETRY_JOBS,
  ...FORCE_FIELD_JOBS,
  ...DRAWING_JOBS,
  ...ANALYSIS_JOBS,
  ...ORBITAL_JOBS,
  ...SURFACE_JOBS,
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
