/** Completes a molecule whose file lists no bonds, or only some. */
import { findNeighbors } from '../geometry/neighbors';
import { subtractVectors } from '../geometry/vector';
import { perceiveBondOrders } from '../molecule/bond-orders/perceive-bond-orders';
import { findDefaultBonds } from '../structure/bonding/bonds';
import { computeCartesianPositions, createBond, createMolecule, getMainElement } from '../structure/structure';
import type { BondOrder, Structure } from '../structure/types';
import { createOverlapError } from './text/file-error';

/** Atom index → the indices of its partners. A partner that is repeated has a multiple bond. */
export type ListedBonds = ReadonlyMap<number, readonly number[]>;

interface Connection {
  readonly first: number;
  readonly second: number;
  readonly order: number;
}

const OVERLAP_DISTANCE_ANGSTROM = 0.5;
/** The alternative positions of a disordered atom overlap, but count for less. This floor still bounds their number. */
const MIN_OVERLAP_WEIGHT = 0.04;

/** Coordinates that are all zero, fractional or in nanometers would bond every atom to hundreds of others. */
export function assertAtomsSeparated(structure: Structure): void {
  const { sites } = structure;
  let overlapSum = 0;
  findNeighbors(computeCartesianPositions(structure), structure.lattice, OVERLAP_DISTANCE_ANGSTROM, (first, second) => {
    overlapSum += Math.max(sites[first].species[0].occupancy * sites[second].species[0].occupancy, MIN_OVERLAP_WEIGHT);
    if (overlapSum > 2 * sites.length) throw createOverlapError();
  });
}

/** The file decides between two atoms that both have a list; distance decides for every other pair. */
function listConnections(molecule: Structure, listedBonds: ListedBonds): Connection[] {
  const connections = new Map<number, Connection>();
  const addConnection = (atom: number, partner: number, order: number): void => {
    const [first, second] = [Math.min(atom, partner), Math.max(atom, partner)];
    const key = first * molecule.sites.length + second;
    if (first !== second && order > (connections.get(key)?.order ?? 0)) connections.set(key, { first, second, order });
  };
  for (const { indexA, indexB } of findDefaultBonds(molecule)) {
    if (!listedBonds.has(indexA) || !listedBonds.has(indexB)) addConnection(indexA, indexB, 1);
  }
  listedBonds.forEach((partners, atom) => {
    const counts = new Map<number, number>();
    for (const partner of partners) counts.set(partner, (counts.get(partner) ?? 0) + 1);
    counts.forEach((count, partner) => addConnection(atom, partner, Math.min(count, 3)));
  });
  return [...connections.values()];
}

/** The IDs of the molecule's sites are their indices. */
export function addMoleculeBonds(molecule: Structure, listedBonds: ListedBonds = new Map()): Structure {
  assertAtomsSeparated(molecule);
  const { sites } = molecule;
  const connections = listConnections(molecule, listedBonds);
  const { orders, charges } = perceiveBondOrders(
    sites.map(getMainElement),
    connections.map(({ first, second }) => ({
      first,
      second,
      vector: subtractVectors(sites[second].position, sites[first].position),
    })),
  );
  const hasListedOrders = connections.some(({ order }) => order > 1);
  const hasListedCharges = sites.some(({ charge }) => charge !== 0);
  return createMolecule(
    sites.map((site, index) => (hasListedCharges || charges[index] === 0 ? site : { ...site, charge: charges[index] })),
    connections.map(({ first, second, order }, index) => {
      const isOrderListed = hasListedOrders && listedBonds.has(first) && listedBonds.has(second);
      return createBond(index, first, second, isOrderListed ? (order as BondOrder) : orders[index]);
    }),
  );
}
