/**
 * Binds atoms and molecules that sit on a framework just beyond the auto-bond distance. CO placed 2 Å above a hollow site of
 * Pt(111) is 2.56 Å from platinum; without these bonds the van der Waals term would lift it off and lay it flat.
 */
import type { PeriodicCell } from '../geometry/cell';
import { findNeighbors } from '../geometry/neighbors';
import { findComponents, type GraphBond, type MolecularGraph } from '../molecule/topology/graph';
import { CONTACT_FACTOR } from '../structure/bonding/rules';
import { NOBLE_GAS_GROUP } from '../tables/elements';

/** A molecule binds through the contacts within this factor of its closest one. */
const SHELL_FACTOR = 1.15;
/** Reaches a small atom at the Plane view's default height of 2 Å above a hollow site. */
const MIN_RANGE_ANGSTROM = 2.9;

interface Contact {
  readonly bond: GraphBond;
  /** The distance divided by the sum of covalent radii. */
  readonly ratio: number;
}

export function findAdsorptionBonds(
  graph: MolecularGraph,
  metalFlags: readonly boolean[],
  positions: Float64Array,
  cell: PeriodicCell | null,
): GraphBond[] {
  if (!metalFlags.includes(true)) return [];
  const { elements, edges } = graph;
  const canBind = (atom: number): boolean =>
    elements[atom].group !== NOBLE_GAS_GROUP && edges[atom].length < (elements[atom].symbol === 'H' ? 1 : 4);
  // The atoms of one molecule share a list. Saturated atoms cannot bind and have none.
  const contactsByAtom = new Map<number, Contact[]>();
  for (const { atoms, isPeriodic } of findComponents(graph)) {
    if (isPeriodic || atoms.some((atom) => metalFlags[atom])) continue;
    const contacts: Contact[] = [];
    for (const atom of atoms) if (canBind(atom)) contactsByAtom.set(atom, contacts);
  }
  if (contactsByAtom.size === 0) return [];

  const maxRadius = elements.reduce((maximum, { covalentRadius }) => Math.max(maximum, covalentRadius), 0);
  findNeighbors(
    positions,
    cell,
    Math.max(2 * CONTACT_FACTOR * maxRadius, MIN_RANGE_ANGSTROM),
    (indexA, indexB, squaredDistance, a, b, c) => {
      if (metalFlags[indexA] === metalFlags[indexB]) return;
      const ratio = Math.sqrt(squaredDistance) / (elements[indexA].covalentRadius + elements[indexB].covalentRadius);
      if (ratio >= CONTACT_FACTOR && squaredDistance >= MIN_RANGE_ANGSTROM ** 2) return;
      const bond: GraphBond = { indexA, indexB, imageOffset: [a, b, c], order: 1 };
      contactsByAtom.get(metalFlags[indexA] ? indexB : indexA)?.push({ bond, ratio });
    },
  );
  return [...new Set(contactsByAtom.values())].flatMap((contacts) => {
    const closestRatio = contacts.reduce((minimum, { ratio }) => Math.min(minimum, ratio), Infinity);
    return contacts.filter(({ ratio }) => ratio <= SHELL_FACTOR * closestRatio).map(({ bond }) => bond);
  });
}
