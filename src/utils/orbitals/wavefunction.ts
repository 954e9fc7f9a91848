import type { Shell } from './basis';

export type Spin = 'alpha' | 'beta';

export interface OrbitalLevel {
  readonly energyEv: number;
  readonly occupation: number;
  readonly spin: Spin;
  /** The file's symmetry label, or "". */
  readonly symmetry: string;
}

export interface MolecularOrbital extends OrbitalLevel {
  /** One for each basis function, shell by shell. */
  readonly coefficients: Float32Array;
}

export interface Wavefunction {
  readonly shells: readonly Shell[];
  readonly orbitals: readonly MolecularOrbital[];
}
