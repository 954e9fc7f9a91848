import { useState } from 'react';

import { loadMoleculeLibrary } from '../data/molecule-library';
import { readMolecule } from '../utils/formats/mol/read-mol';
import type { Candidate } from '../utils/molecule/generator/types';
import type { Structure } from '../utils/structure/types';
import { useComputeJob } from './useComputeJob';

export interface CandidateBuild {
  readonly isBuilding: boolean;
  /** The candidate that could not be built, and why. */
  readonly failure: { readonly candidate: Candidate; readonly error: unknown } | null;
  /** Resolves to null after a failure or cancellation. */
  readonly buildCandidate: (candidate: Candidate) => Promise<Structure | null>;
  readonly cancelBuild: () => void;
}

/** Gives a generator's candidate its 3D structure: the stored one if it is from the library, or else a new one. */
export function useCandidateBuild(): CandidateBuild {
  const { state, startJob, cancelJob } = useComputeJob('embedSmiles');
  const [submitted, setSubmitted] = useState<Candidate | null>(null);

  async function buildCandidate(candidate: Candidate): Promise<Structure | null> {
    const stored = loadMoleculeLibrary().find(
      ({ name, smiles }) => name === candidate.name && smiles === candidate.smiles,
    );
    if (stored) return readMolecule(stored.molfile);
    setSubmitted(candidate);
    return startJob({ smiles: candidate.smiles });
  }

  return {
    isBuilding: state.status === 'running',
    failure: state.status === 'failed' && submitted ? { candidate: submitted, error: state.error } : null,
    buildCandidate,
    cancelBuild: cancelJob,
  };
}
