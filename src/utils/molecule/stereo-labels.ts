/** The R/S labels of a molecule's stereocenters, read from its 3D coordinates. */
import { computeDeterminant } from '../geometry/matrix';
import { normalizeVector, subtractVectors } from '../geometry/vector';
import type { Structure } from '../structure/types';
import { findAromaticBonds } from './topology/aromaticity';
import { rankByDescriptors, type Descriptor } from './topology/cip-descriptors';
import { createSubstituentComparator } from './topology/cip-priority';
import { createStructureGraph, listNeighbors, type MolecularGraph } from './topology/graph';
import { perceiveTopology, SP3, type Topology } from './topology/hybridization';
import { countLigands, countOpenValences } from './topology/valence';

export interface StereoLabel {
  readonly siteId: number;
  /** Lower case at a pseudo-asymmetric center. */
  readonly label: Descriptor | 'r' | 's';
}

/** The determinant of three unit bond vectors is 0.77 at a tetrahedral atom and 0 at a flat one. */
const MIN_DETERMINANT = 0.1;
const PSEUDO_ASYMMETRIC_LABELS = { R: 'r', S: 's' } as const;

/** The oxygen atoms of a phosphate or sulfonate exchange their charge and protons, and do not make a stereocenter. */
function hasEquivalentOxygens(graph: MolecularGraph, atom: number): boolean {
  const isTerminalOxygen = (neighbor: number): boolean =>
    graph.elements[neighbor].symbol === 'O' &&
    listNeighbors(graph, neighbor).every((other) => other === atom || graph.elements[other].symbol === 'H');
  return listNeighbors(graph, atom).filter(isTerminalOxygen).length > 1;
}

/** Amines invert at room temperature; phosphines and sulfoxides do not. One hydrogen may be missing from the structure. */
function canBeStereocenter({ covalentGraph: graph, domainCounts }: Topology, atom: number): boolean {
  const { isMetal, period } = graph.elements[atom];
  if (isMetal || domainCounts[atom] !== SP3 || graph.edges[atom].length < 3) return false;
  const hydrogenCount = listNeighbors(graph, atom).filter((neighbor) => graph.elements[neighbor].symbol === 'H').length;
  if (hydrogenCount + countOpenValences(graph, atom) > 1 || hasEquivalentOxygens(graph, atom)) return false;
  return countLigands(graph, atom) === 4 || period > 2;
}

/** `rankedEdges` are in order of falling priority. Returns null at a flat atom. */
function readDescriptor(
  { sites }: Structure,
  graph: MolecularGraph,
  atom: number,
  rankedEdges: readonly number[],
): Descriptor | null {
  const [first, second, third] = rankedEdges.map((edge) =>
    normalizeVector(subtractVectors(sites[graph.targets[edge]].position, sites[atom].position)),
  );
  // Seen from the side opposite the lowest substituent, a clockwise sequence has a negative determinant.
  const determinant = computeDeterminant([first, second, third]);
  if (Math.abs(determinant) > MIN_DETERMINANT) return determinant < 0 ? 'R' : 'S';
  return null;
}

export function findStereoLabels(structure: Structure): StereoLabel[] {
  const topology = perceiveTopology(createStructureGraph(structure));
  const graph = topology.covalentGraph;
  const aromaticFlags = findAromaticBonds(graph);
  const compareSubstituents = createSubstituentComparator(graph, aromaticFlags);

  /** Ranks the edges of the last atom of `path`. `tieIndices` are those of the edges that tie with the next. */
  function rankEdges(path: readonly number[]): { edges: number[]; tieIndices: number[] } {
    const edges = [...graph.edges[path[path.length - 1]]].sort((first, second) =>
      compareSubstituents(second, first, path),
    );
    const tieIndices = edges
      .slice(1)
      .flatMap((edge, index) => (compareSubstituents(edges[index], edge, path) === 0 ? [index] : []));
    return { edges, tieIndices };
  }

  function findDescriptor(path: readonly number[]): Descriptor | null {
    const atom = path[path.length - 1];
    if (!canBeStereocenter(topology, atom)) return null;
    const { edges, tieIndices } = rankEdges(path);
    return tieIndices.length > 0 ? null : readDescriptor(structure, graph, atom, edges);
  }

  function findLabel(atom: number): StereoLabel['label'] | null {
    const { edges, tieIndices } = rankEdges([atom]);
    if (tieIndices.length === 0) return readDescriptor(structure, graph, atom, edges);
    if (tieIndices.length > 1) return null;
    const [index] = tieIndices;
    const queries = { graph, aromaticFlags, compareSubstituents, findDescriptor };
    const ranking = rankByDescriptors(queries, atom, edges[index], edges[index + 1]);
    if (!ranking) return null;
    if (!ranking.isFirstHigher) edges.splice(index, 2, edges[index + 1], edges[index]);
    const descriptor = readDescriptor(structure, graph, atom, edges);
    return descriptor && ranking.isPseudoAsymmetric ? PSEUDO_ASYMMETRIC_LABELS[descriptor] : descriptor;
  }

  return structure.sites.flatMap(({ id }, atom) => {
    const label = canBeStereocenter(topology, atom) ? findLabel(atom) : null;
    return label ? [{ siteId: id, label }] : [];
  });
}
