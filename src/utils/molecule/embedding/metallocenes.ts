/** Databases write ferrocene as a salt, [Fe+2].[cH-]1cccc1.[cH-]1cccc1. Its rings need bonds to stay on the metal. */
import { ZERO_VECTOR } from '../../geometry/vector';
import { findComponents, getEdgeOrder, listNeighbors, type GraphBond, type MolecularGraph } from '../topology/graph';
import { findRing } from '../topology/rings';

/** Returns the atoms of each cyclopentadienide or cyclopentadienyl radical that is not bonded to a metal. */
function findCyclopentadienylRings(graph: MolecularGraph): number[][] {
  const isRingCarbon = (atom: number): boolean =>
    graph.elements[atom].symbol === 'C' &&
    graph.edges[atom].length === 3 &&
    !listNeighbors(graph, atom).some((neighbor) => graph.elements[neighbor].isMetal);
  const isCarbonRing = (ring: readonly number[]): boolean =>
    ring.length === 5 && ring.every((edge) => isRingCarbon(graph.targets[edge]));
  return graph.edges.flatMap((edges, atom) => {
    if (!isRingCarbon(atom) || edges.some((edge) => getEdgeOrder(graph, edge) > 1)) return [];
    const ring = edges.map((edge) => findRing(graph, edge, 5, isCarbonRing)).find((candidate) => candidate !== null);
    return ring ? [ring.map((edge) => graph.targets[edge])] : [];
  });
}

/** Returns η⁵ bonds from each free ring to a metal outside group 1, sharing the rings equally among such metals. */
export function listMetalloceneBonds(graph: MolecularGraph): GraphBond[] {
  const metals = graph.elements.flatMap(({ isMetal, group }, atom) => (isMetal && group !== 1 ? [atom] : []));
  if (metals.length === 0) return [];
  const metalFragments = findComponents(graph, metals).flatMap(({ atoms }) => atoms);
  const rings = findCyclopentadienylRings(graph).filter(([atom]) => !metalFragments.includes(atom));
  return rings.flatMap((ring, index) => {
    const metal = metals[Math.floor((index * metals.length) / rings.length)];
    return ring.map((carbon) => ({ indexA: metal, indexB: carbon, imageOffset: ZERO_VECTOR, order: 1 }));
  });
}
