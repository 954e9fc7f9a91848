/** Hückel aromaticity: a ring, or the perimeter of fused rings, of planar atoms with 4n + 2 π electrons. */
import {
  computeValence,
  filterBonds,
  getBondIndex,
  getEdgeOrder,
  listForwardEdges,
  type MolecularGraph,
} from './graph';
import { findRing } from './rings';
import { countLigands, countLonePairs, getOctetValence, isPBlockElement } from './valence';

/** Single rings are tried first; the longer search finds azulene and the porphyrin perimeter. */
const MAX_RING_SIZES = [7, 18];
const MAX_FUSED_RING_SIZE = 8;

/** Returns the number of electrons that the atom gives to a ring's π system, or null if it cannot be part of one. */
function countPiElectrons(graph: MolecularGraph, atom: number): number | null {
  const element = graph.elements[atom];
  const edges = graph.edges[atom];
  if (edges.length < 2 || element.isMetal || !isPBlockElement(element) || countLigands(graph, atom) > 3) return null;
  const metalBondCount = edges.filter((edge) => graph.elements[graph.targets[edge]].isMetal).length;
  const valence = computeValence(graph, atom);
  if (valence - metalBondCount > getOctetValence(element, graph.charges[atom])) return null;

  const multipleEdges = edges.filter((edge) => getEdgeOrder(graph, edge) > 1);
  if (multipleEdges.length > 1) return null;
  if (multipleEdges.length === 0) return countLonePairs(graph, atom) > 0 ? 2 : 0;
  // An exocyclic double bond to a more electronegative atom takes the electron out of the ring, as in 2-pyridone.
  const [edge] = multipleEdges;
  const isPolarized = (graph.elements[graph.targets[edge]].group ?? 0) > (element.group ?? 0);
  return isPolarized && !findRing(graph, edge, MAX_FUSED_RING_SIZE) ? 0 : 1;
}

/** Returns a flag for each bond. The result does not depend on which Kekulé form the bond orders describe. */
export function findAromaticBonds(graph: MolecularGraph): boolean[] {
  const piElectronCounts = graph.edges.map((_, atom) => countPiElectrons(graph, atom));
  const piGraph = filterBonds(
    graph,
    ({ indexA, indexB }) => piElectronCounts[indexA] !== null && piElectronCounts[indexB] !== null,
  );
  // A ring of lone pairs alone, such as S₅, has no empty π orbital to delocalize into.
  const hasHuckelCount = (ring: readonly number[]): boolean =>
    ring.reduce((sum, edge) => sum + (piElectronCounts[graph.targets[edge]] ?? 0), 0) % 4 === 2 &&
    ring.some((edge) => piElectronCounts[graph.targets[edge]] !== 2);

  const aromaticFlags = graph.bonds.map(() => false);
  const candidateEdges = listForwardEdges(piGraph);
  for (const maxSize of MAX_RING_SIZES) {
    for (const edge of candidateEdges) {
      if (aromaticFlags[getBondIndex(edge)]) continue;
      const ring = findRing(piGraph, edge, maxSize, hasHuckelCount) ?? [];
      for (const ringEdge of ring) aromaticFlags[getBondIndex(ringEdge)] = true;
    }
  }
  return aromaticFlags;
}
