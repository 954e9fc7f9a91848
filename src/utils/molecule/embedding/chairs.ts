/**
 * Chair conformations. Distances hardly tell a chair from a twist-boat, but the signs of the six ring dihedrals do:
 * they alternate only in a chair. Each sign is that of a chiral volume, so a chair is six chiral constraints.
 */
import { sumValues } from '../../numbers';
import { getBondIndex, listForwardEdges, removeTerminalBonds, reverseEdge } from '../topology/graph';
import { SP3, type Topology } from '../topology/hybridization';
import { findAngleRingSize, findRing } from '../topology/rings';
import { computeChiralVolume } from './chiral-volume';
import { DIMENSION, type ChiralConstraint } from './types';

const RING_SIZE = 6;
const MIN_SP3_COUNT = 4;
/** Of four consecutive ring atoms at a dihedral of about 45°, in Å³. */
const MIN_GAUCHE_VOLUME = 2.2;

/** A six-membered ring without π bonds and without a shorter bridge can be a chair. `ring` lists its edges. */
export function canFormChair({ covalentGraph, domainCounts, bondOrders }: Topology, ring: readonly number[]): boolean {
  return (
    ring.length === RING_SIZE &&
    ring.filter((edge) => domainCounts[covalentGraph.targets[edge]] === SP3).length >= MIN_SP3_COUNT &&
    ring.every(
      (edge, index) =>
        bondOrders[getBondIndex(edge)] === 1 &&
        findAngleRingSize(covalentGraph, reverseEdge(edge), ring[(index + 1) % RING_SIZE], RING_SIZE - 1) === 0,
    )
  );
}

/** Returns the atoms of each ring that can be a chair. A 1,4-bridge, as in bicyclo[2.2.2]octane, forces boats. */
export function findChairRings(topology: Topology): number[][] {
  const graph = removeTerminalBonds(topology.covalentGraph);
  const ringsByKey = new Map<string, number[]>();
  for (const edge of listForwardEdges(graph)) {
    findRing(graph, edge, RING_SIZE, (ring) => {
      const atoms = ring.map((ringEdge) => graph.targets[ringEdge]);
      const key = [...atoms].sort().join();
      if (!ringsByKey.has(key) && canFormChair(topology, ring)) ringsByKey.set(key, atoms);
      // Rejecting every ring makes the search visit them all.
      return false;
    });
  }
  const rings = [...ringsByKey.values()];
  const countSharedAtoms = (first: number[], second: number[]): number =>
    first.filter((atom) => second.includes(atom)).length;
  return rings.filter((ring) => !rings.some((other) => countSharedAtoms(ring, other) === 4));
}

/** Returns the constraints of one of the two chairs of `ring`; `isFlipped` selects the other. */
export function listChairConstraints(ring: readonly number[], isFlipped: boolean): ChiralConstraint[] {
  return ring.map((_, start) => {
    const [a, b, c, d] = [0, 1, 2, 3].map((offset) => ring[(start + offset) % RING_SIZE]);
    return { atoms: (start % 2 === 0) === isFlipped ? [b, a, c, d] : [a, b, c, d], minVolume: MIN_GAUCHE_VOLUME };
  });
}

/** Whether the ring at the 4D `coordinates` is nearer to its flipped chair. */
export function isNearerFlippedChair(ring: readonly number[], coordinates: Float64Array): boolean {
  const volumes = listChairConstraints(ring, true).map(({ atoms }) =>
    computeChiralVolume(coordinates, DIMENSION, atoms),
  );
  return sumValues(volumes) > 0;
}
