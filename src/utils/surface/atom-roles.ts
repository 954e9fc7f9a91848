/** Tells the atoms that form a surface from those below it and those that lie on it. */
import type { PeriodicCell } from '../geometry/cell';
import { computeLength } from '../geometry/vector';
import { getElement } from '../tables/elements';
import { listLateralNeighbors, type LateralNeighbor } from './lateral-neighbors';
import type { SurfaceAtom } from './surface-frame';

/** An adsorbate is an `anchor` unless it is bonded to a lower adsorbate atom, as the O of CO is. */
export type AtomRole = 'exposed' | 'buried' | 'anchor' | 'adsorbate';

/** Atoms whose heights differ by less are level with each other. */
export const LEVEL_TOLERANCE_ANGSTROM = 0.4;
/** The bridging O of rutile(110), 1.27 Å above the Ti, is part of the surface; a new metal layer is not. */
const MAX_PROTRUSION_ANGSTROM = 1.35;
/** tan 35°. */
const MAX_EXPOSED_BOND_SLOPE = 0.7;
const PROBE_RADIUS_ANGSTROM = 0.7;
/** Times the sum of the covalent radii. */
const CONTACT_FACTOR = 1.2;
const NEIGHBOR_CUTOFF_ANGSTROM = 4;
/** An adsorbate atom this far above one that it is bonded to is not an anchor. */
const MIN_LIGAND_RISE_ANGSTROM = 0.1;

export function assignAtomRoles(
  atoms: readonly SurfaceAtom[],
  cell: PeriodicCell,
  definingElements: readonly string[],
  moleculeSiteIds: ReadonlySet<number>,
): AtomRole[] {
  const radii = atoms.map(({ element }) => getElement(element).covalentRadius);
  const neighbors = listLateralNeighbors(
    atoms.map(({ position }) => position),
    cell,
    NEIGHBOR_CUTOFF_ANGSTROM,
  );
  const bonds = neighbors.map((list, index) =>
    list.filter((other) => computeLength(other.vector) < CONTACT_FACTOR * (radii[index] + radii[other.index])),
  );
  const isBelow = ({ vector }: LateralNeighbor): boolean => vector[2] < -LEVEL_TOLERANCE_ANGSTROM;
  const lowerElements = new Set(
    atoms.filter(({ position }) => position[2] <= LEVEL_TOLERANCE_ANGSTROM).map(({ element }) => element),
  );

  const isSubstrate = atoms.map(({ siteId, element, position: [, , height] }, index) => {
    if (height > MAX_PROTRUSION_ANGSTROM) return false;
    if (height > -MAX_PROTRUSION_ANGSTROM && moleculeSiteIds.has(siteId)) return false;
    if (height > LEVEL_TOLERANCE_ANGSTROM)
      return lowerElements.has(element) && bonds[index].filter(isBelow).length >= 2;
    // An atom can be adsorbed in a trough, below the plane.
    const isTerminalAdatom = bonds[index].length === 1 && isBelow(bonds[index][0]);
    return !isTerminalAdatom || definingElements.includes(element);
  });

  /** Whether a bond points steeply up from the atom, as from the six-coordinate Ti of rutile(110). */
  function isCapped(index: number): boolean {
    return bonds[index].some(
      ({ index: other, vector, distance }) => isSubstrate[other] && vector[2] > MAX_EXPOSED_BOND_SLOPE * distance,
    );
  }

  /** Whether a small atom that descends along the normal to the atom would touch a higher one first. */
  function isCovered(index: number): boolean {
    const probeHeight = radii[index] + PROBE_RADIUS_ANGSTROM;
    return neighbors[index].some(({ index: other, vector, distance }) => {
      if (!isSubstrate[other] || vector[2] <= LEVEL_TOLERANCE_ANGSTROM) return false;
      return (
        Math.hypot(distance, Math.max(probeHeight - vector[2], 0)) <
        CONTACT_FACTOR * (radii[other] + PROBE_RADIUS_ANGSTROM)
      );
    });
  }

  return atoms.map((_, index) => {
    if (isSubstrate[index]) return isCapped(index) || isCovered(index) ? 'buried' : 'exposed';
    return bonds[index].some((other) => !isSubstrate[other.index] && other.vector[2] < -MIN_LIGAND_RISE_ANGSTROM)
      ? 'adsorbate'
      : 'anchor';
  });
}
