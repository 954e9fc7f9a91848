/** Finds the pairs of atoms that are close enough for the distance rule to consider. */
import { computeCellHeights, type PeriodicCell } from '../../geometry/cell';
import { findNeighbors } from '../../geometry/neighbors';
import { AXES } from '../../geometry/vector';
import { linkNodes } from './links';
import { packOffset } from './packed-offset';
import type { PairTable } from './pair-table';
import { BOND_FACTOR, CONTACT_FACTOR, hasShortContact } from './rules';
import type { BondNode } from './types';

/** Real matter has under 20 contacts an atom. A cell that is being typed can have thousands. */
const MAX_CONTACTS_PER_ATOM = 48;
const CONTACT_ALLOWANCE = 2_000;

/** Partially occupied sites closer than this fraction of their radius sum are alternative positions of one atom. */
const SPLIT_SITE_FACTOR = 0.6;
const COINCIDENT_DISTANCE_ANGSTROM = 0.01;

class ContactLimitError extends Error {}

function countAtomsByRadius(nodes: readonly BondNode[]): [radius: number, count: number][] {
  const counts = new Map<number, number>();
  for (const { element } of nodes) counts.set(element.covalentRadius, (counts.get(element.covalentRadius) ?? 0) + 1);
  return [...counts].sort(([first], [second]) => second - first);
}

/**
 * A search costs (atom count)² × cutoff³. Searching the large atoms among themselves lets the search over all atoms use
 * a shorter cutoff. Returns the largest radius, and the largest of the small atoms in the cheapest such division.
 */
function divideByRadius(nodes: readonly BondNode[]): { largeRadius: number; smallRadius: number } {
  const radiusCounts = countAtomsByRadius(nodes);
  const [[largeRadius]] = radiusCounts;
  let best = { smallRadius: largeRadius, cost: Infinity };
  let largeCount = 0;
  for (const [smallRadius, count] of radiusCounts) {
    const cost = largeCount ** 2 * (2 * largeRadius) ** 3 + nodes.length ** 2 * (largeRadius + smallRadius) ** 3;
    if (cost < best.cost) best = { smallRadius, cost };
    largeCount += count;
  }
  return { largeRadius, smallRadius: best.smallRadius };
}

function isSplitSite(first: BondNode, second: BondNode): boolean {
  return first.site.species[0].occupancy < 1 && second.site.species[0].occupancy < 1;
}

interface SearchRange {
  /** The largest radius sum of a pair. */
  readonly radiusSum: number;
  /** A pair is linked if its distance is from `minFactor` to below `maxFactor` times its radius sum. */
  readonly minFactor: number;
  readonly maxFactor: number;
  /** The pairs in which both radii exceed this are skipped. */
  readonly radiusLimit: number;
}

function searchContacts(
  nodes: readonly BondNode[],
  cell: PeriodicCell | null,
  { radiusSum: maxRadiusSum, minFactor, maxFactor, radiusLimit }: SearchRange,
  pairTable: PairTable,
): void {
  const positions = new Float64Array(3 * nodes.length);
  const radii = new Float64Array(nodes.length);
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index];
    positions[3 * index] = node.x;
    positions[3 * index + 1] = node.y;
    positions[3 * index + 2] = node.z;
    radii[index] = node.element.covalentRadius;
  }
  const { sqrt } = Math;
  let remainingCount = MAX_CONTACTS_PER_ATOM * nodes.length + CONTACT_ALLOWANCE;
  const cutoffAngstrom = maxFactor * maxRadiusSum;
  findNeighbors(positions, cell, cutoffAngstrom, (firstIndex, secondIndex, squaredDistance, a, b, c) => {
    const firstRadius = radii[firstIndex];
    const secondRadius = radii[secondIndex];
    if (firstRadius > radiusLimit && secondRadius > radiusLimit) return;
    const radiusSum = firstRadius + secondRadius;
    const range = maxFactor * radiusSum;
    if (squaredDistance >= range * range) return;
    const minRange = minFactor * radiusSum;
    if (squaredDistance < minRange * minRange) return;
    if (--remainingCount < 0) throw new ContactLimitError();
    const first = nodes[firstIndex];
    const second = nodes[secondIndex];
    const distance = sqrt(squaredDistance);
    if (distance < SPLIT_SITE_FACTOR * radiusSum) {
      if (distance < COINCIDENT_DISTANCE_ANGSTROM || isSplitSite(first, second)) return;
    }
    if (!first.isUnlinked && !second.isUnlinked) return;
    const contact = linkNodes(
      pairTable,
      first,
      second,
      a === 0 && b === 0 && c === 0 ? 0 : packOffset(a, b, c),
      distance,
    );
    const { pair } = contact;
    if (distance < pair.bondCutoff) {
      // Most bonds are settled here, while the contact is at hand.
      contact.derivation = 'direct';
      contact.order = 1;
      pair.derivedCount++;
      pair.bondCount++;
    }
  });
}

/**
 * Links each contact among `nodes` that involves an unlinked node. It may omit a long contact between two metals that
 * both have a short one, which no rule makes a bond. Stops and returns false if the atoms overlap too much to have
 * meaningful bonds.
 */
export function linkContacts(nodes: readonly BondNode[], cell: PeriodicCell | null, pairTable: PairTable): boolean {
  if (nodes.length === 0) return true;
  const { largeRadius, smallRadius } = divideByRadius(nodes);
  const largeNodes = nodes.filter((node) => node.element.covalentRadius > smallRadius);
  const contactRange = { radiusSum: 2 * largeRadius, minFactor: 0, maxFactor: CONTACT_FACTOR, radiusLimit: Infinity };
  const mixedRange = { ...contactRange, radiusSum: largeRadius + smallRadius, radiusLimit: smallRadius };
  try {
    // In this order the links to small atoms, which the rules look for, come first in each list.
    searchContacts(largeNodes, cell, { ...contactRange, maxFactor: BOND_FACTOR }, pairTable);
    searchContacts(nodes, cell, mixedRange, pairTable);
    if (largeNodes.some((node) => !node.isMetal || !hasShortContact(node))) {
      searchContacts(largeNodes, cell, { ...contactRange, minFactor: BOND_FACTOR }, pairTable);
    }
    return true;
  } catch (error) {
    if (error instanceof ContactLimitError) return false;
    throw error;
  }
}

/** Returns the candidates whose distance from `center` across the lattice planes of `axis` allows a contact. */
function selectSlab(candidates: readonly BondNode[], center: BondNode, cell: PeriodicCell, axis: number): BondNode[] {
  const slab: BondNode[] = [];
  const { round } = Math;
  const centerFraction = center.site.position[axis];
  const centerRadius = center.element.covalentRadius;
  const isPeriodic = cell.periodicity[axis];
  const scale = computeCellHeights(cell.vectors)[axis] / CONTACT_FACTOR;
  for (const node of candidates) {
    let difference = node.site.position[axis] - centerFraction;
    if (isPeriodic && (difference > 0.5 || difference < -0.5)) difference -= round(difference);
    const separation = (difference < 0 ? -difference : difference) * scale;
    if (separation < node.element.covalentRadius + centerRadius) slab.push(node);
  }
  return slab;
}

/** Returns the nodes of a crystal that may be in contact with one of `centers`, the centers included. */
export function selectNearbyNodes(
  nodes: readonly BondNode[],
  centers: readonly BondNode[],
  cell: PeriodicCell,
): BondNode[] {
  const selectAround = (center: BondNode): readonly BondNode[] =>
    AXES.reduce((candidates, axis) => selectSlab(candidates, center, cell, axis), nodes);
  return [...new Set(centers.flatMap(selectAround))];
}
