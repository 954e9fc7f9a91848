import type { Vector3 } from '../geometry/vector';
import { createMolecule, createSite } from '../structure/structure';
import type { Site, Structure } from '../structure/types';
import { createNoAtomsError } from './text/file-error';

/** A centre of a quantum-chemistry calculation, which may carry basis functions without being an atom. */
export interface ListedAtom {
  /** Null for a dummy atom. */
  readonly element: string | null;
  /** Zero for a ghost atom, and below the atomic number with an effective core potential. */
  readonly nuclearCharge: number;
  readonly positionAngstrom: Vector3;
}

/** Some programs write zero for every nuclear charge, which then marks no ghost atom. */
export function createMoleculeWithoutGhosts(atoms: readonly ListedAtom[], formatName: string): Structure {
  const listsCharges = atoms.some(({ nuclearCharge }) => nuclearCharge !== 0);
  const sites: Site[] = [];
  for (const { element, nuclearCharge, positionAngstrom } of atoms) {
    const isGhost = element === null || (listsCharges && nuclearCharge === 0);
    if (!isGhost) sites.push(createSite(sites.length, element, positionAngstrom));
  }
  if (sites.length === 0) throw createNoAtomsError(formatName);
  return createMolecule(sites, []);
}
