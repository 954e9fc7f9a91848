import {
  computeAngleDegrees,
  computeDihedralDegrees,
  computeDistance,
  subtractVectors,
  addVectors,
} from '../geometry/vector';
import { listNearbyAtoms, type NearbyAtom } from './edits/nearby-atoms';
import { findIndexById, getAtomPosition, getMainElement, getSite } from './structure';
import type { AtomReference, Site, Structure } from './types';

export interface Measurement {
  readonly kind: 'distance' | 'angle' | 'dihedral';
  /** Å for a distance, otherwise degrees. */
  readonly value: number;
}

const NEAREST_ATOM_RANGE_ANGSTROM = 6;

/** Returns the distance of two atoms, the angle at the second of three, or the dihedral angle of four. */
export function measureAtoms(structure: Structure, atoms: readonly AtomReference[]): Measurement | null {
  if (atoms.length < 2 || atoms.length > 4) return null;
  const [first, second, third, fourth] = atoms.map((atom) => getAtomPosition(structure, atom));
  if (atoms.length === 2) return { kind: 'distance', value: computeDistance(first, second) };
  if (atoms.length === 4) return { kind: 'dihedral', value: computeDihedralDegrees(first, second, third, fourth) };
  return { kind: 'angle', value: computeAngleDegrees(subtractVectors(first, second), subtractVectors(third, second)) };
}

/** Returns the atom nearest to `atom` among the sites that are not in `excludedSiteIds`, if one is within 6 Å. */
export function findNearestAtom(
  structure: Structure,
  atom: AtomReference,
  excludedSiteIds: ReadonlySet<number>,
): NearbyAtom | undefined {
  const center = addVectors(getSite(structure, atom.siteId).position, atom.imageOffset);
  return listNearbyAtoms(structure, center, NEAREST_ATOM_RANGE_ANGSTROM)
    .filter(({ site }) => !excludedSiteIds.has(site.id))
    .sort((first, second) => first.distance - second.distance)[0];
}

/** Returns the site's label, or else its element and its number in the structure, such as "Sr5". */
export function getSiteName(structure: Structure, siteId: number): string {
  return formatSiteName(getSite(structure, siteId), findIndexById(structure.sites, siteId));
}

export function formatSiteName(site: Site, siteIndex: number): string {
  return site.label ?? `${getMainElement(site)}${siteIndex + 1}`;
}
