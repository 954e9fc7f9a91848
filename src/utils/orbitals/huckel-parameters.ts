/** The valence parameters of extended Hückel theory, and the molecules that they cover. */
import { DomainError } from '../errors';
import { getMainElement } from '../structure/structure';
import type { Structure } from '../structure/types';
import { getElement } from '../tables/elements';
import parametersByElement from '../tables/extended-huckel.json';

const MAX_HUCKEL_ATOM_COUNT = 150;

interface SlaterShell {
  /** Hᵢᵢ, in eV. */
  readonly energy: number;
  /** ζ, in 1/bohr. */
  readonly exponent: number;
}

interface HuckelParameters {
  readonly principalQuantumNumber: number;
  readonly valenceElectronCount: number;
  readonly s: SlaterShell;
  readonly p: SlaterShell | null;
}

export const HUCKEL_PARAMETERS: Readonly<Record<string, HuckelParameters>> = parametersByElement;

export function getTotalCharge({ sites }: Structure): number {
  return sites.reduce((sum, { charge }) => sum + charge, 0);
}

/** Returns the reason why the method cannot treat this structure, or null if it can. */
export function findHuckelError({ lattice, sites }: Structure): DomainError | null {
  if (lattice) return new DomainError('huckel-periodic', 'extended Hückel needs a structure without a lattice');
  const atomCount = sites.length;
  if (atomCount === 0) return new DomainError('huckel-no-atoms', 'structure has no atoms');
  if (atomCount > MAX_HUCKEL_ATOM_COUNT) {
    const message = `atomCount ${atomCount} exceeds ${MAX_HUCKEL_ATOM_COUNT}`;
    return new DomainError('huckel-too-many-atoms', message, { atomCount, limit: MAX_HUCKEL_ATOM_COUNT });
  }
  const missingElements = [...new Set(sites.map(getMainElement))].filter((element) => !HUCKEL_PARAMETERS[element]);
  if (missingElements.length === 0) return null;
  return new DomainError(
    'huckel-unsupported-element',
    `no extended Hückel parameters for ${missingElements.join(', ')}`,
    {
      elements: missingElements.map((symbol) => `${getElement(symbol).name.toLowerCase()} (${symbol})`).join(', '),
      supportedElements: Object.keys(HUCKEL_PARAMETERS).join(', '),
    },
  );
}
