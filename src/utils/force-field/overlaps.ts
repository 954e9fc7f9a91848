/** Atoms at the same point exert no force on each other, because no direction separates them. */
import { DomainError } from '../errors';
import type { PeriodicCell } from '../geometry/cell';
import { findNeighbors } from '../geometry/neighbors';
import type { GraphBond, MolecularGraph } from '../molecule/topology/graph';
import { packVector } from '../structure/bonding/packed-offset';

const OVERLAP_ANGSTROM = 0.5;
const MAX_OVERLAP_COUNT = 20_000;

/** `pairCount` grows with the square of the density, and would exhaust the memory for atoms that nearly coincide. */
export function assertPairCount(pairCount: number, limit: number): void {
  if (pairCount > limit) throw new DomainError('atoms-too-dense', `atom pair count exceeds ${limit}`);
}

/** Returns each overlapping pair in the form of a single bond. */
export function findOverlaps(positions: Float64Array, cell: PeriodicCell | null): GraphBond[] {
  const overlaps: GraphBond[] = [];
  findNeighbors(positions, cell, OVERLAP_ANGSTROM, (indexA, indexB, _squaredDistance, a, b, c) => {
    overlaps.push({ indexA, indexB, imageOffset: [a, b, c], order: 1 });
    assertPairCount(overlaps.length, MAX_OVERLAP_COUNT);
  });
  return overlaps;
}

/**
 * In a crystal, overlapping atoms derive bonds to the same neighbors but none to each other. That would exempt them
 * from the van der Waals term and hold them together, so they get the bond that they have when slightly apart.
 */
export function listOverlapBonds(graph: MolecularGraph, positions: Float64Array, cell: PeriodicCell): GraphBond[] {
  return findOverlaps(positions, cell).filter(({ indexA, indexB, imageOffset }) => {
    const offset = packVector(imageOffset);
    return !graph.edges[indexA].some((edge) => graph.targets[edge] === indexB && graph.packedOffsets[edge] === offset);
  });
}
