import { addVectors } from '../geometry/vector';
import { createStructureGraph, filterBonds, findComponents } from '../molecule/topology/graph';
import { unpackOffset } from '../structure/bonding/packed-offset';
import type { Crystal, Site } from '../structure/types';

/**
 * Partitions the sites into the groups that a cut must not split: each molecule or polyatomic ion, with positions
 * unwrapped so that it is whole, and every other site by itself. A covalent network has no finite group.
 */
export function findRigidGroups(crystal: Crystal): Site[][] {
  const { sites } = crystal;
  const graph = createStructureGraph(crystal);
  const isMetal = (atom: number): boolean => graph.elements[atom].isMetal;
  const covalentGraph = filterBonds(graph, ({ indexA, indexB }) => !isMetal(indexA) && !isMetal(indexB));

  return findComponents(covalentGraph).flatMap(({ atoms, offsets, isPeriodic }) => {
    const members = atoms.map((atom, index) => ({
      ...sites[atom],
      position: addVectors(sites[atom].position, unpackOffset(offsets[index])),
    }));
    return isPeriodic ? members.map((member) => [member]) : [members];
  });
}
