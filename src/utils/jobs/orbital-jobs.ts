import type { OrbitalDataset } from '../orbitals/dataset';
import { encodeWavefunction } from '../orbitals/dataset-encoding';
import { calculateHuckelOrbitals } from '../orbitals/huckel';
import { buildLobes } from '../orbitals/lobes';
import type { Structure } from '../structure/types';

function calculateOrbitals({ structure }: { readonly structure: Structure }): OrbitalDataset {
  return encodeWavefunction(calculateHuckelOrbitals(structure), structure, 'huckel');
}

export const ORBITAL_JOBS = { buildLobes, calculateOrbitals };
