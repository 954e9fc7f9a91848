import { optimizeGeometry } from '../force-field/optimize';
import { embedMolfile, embedSmiles } from '../molecule/embedding/embed';
import { findStereoLabels, type StereoLabel } from '../molecule/stereo-labels';
import type { Structure } from '../structure/types';

export const FORCE_FIELD_JOBS = {
  optimizeGeometry,
  embedSmiles: ({ smiles }: { smiles: string }): Structure => embedSmiles(smiles),
  embedMolfile: ({ molfile }: { molfile: string }): Structure => embedMolfile(molfile),
  findStereoLabels: ({ structure }: { structure: Structure }): StereoLabel[] => findStereoLabels(structure),
};
