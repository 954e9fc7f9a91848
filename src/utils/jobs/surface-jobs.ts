import type { Crystal, Plane, Structure } from '../structure/types';
import { mapSurface, type SurfaceMap } from '../surface/adsorption-sites';
import type { PlaneSide } from '../surface/planes';
import { cutSlab, type Slab } from '../surface/slab';
import type { SlabParameters } from '../surface/slab-parameters';
import type { SymmetryDataset } from '../symmetry/symmetry-dataset';

export const SURFACE_JOBS = {
  cutSlab: ({
    crystal,
    symmetry,
    parameters,
  }: {
    crystal: Crystal;
    symmetry: SymmetryDataset;
    parameters: SlabParameters;
  }): Slab => cutSlab(crystal, symmetry, parameters),
  mapSurface: ({ structure, plane, side }: { structure: Structure; plane: Plane; side?: PlaneSide }): SurfaceMap =>
    mapSurface(structure, plane, side),
};
