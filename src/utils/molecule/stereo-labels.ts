/** The R/S labels of a molecule's stereocenters, read from its 3D coordinates. */
import { computeDeterminant } from '../geometry/matrix';
import { normalizeVector, subtractVectors } from '../geometry/vector';
import type { Structure } from '../structure/types';
import { createSubstituentComparator } from './topology/cip-priority';
import { createStructureGraph, listNeighbors, type MolecularGraph } from './topology/graph';
import { perceiveTopology, SP3, type Topology } from './topology/hybridization';
import { countLigands, countOpenValences } from './topology/valence';

export interface StereoLabel {
  readonly siteId: number;
  readonly label: 'R' | 'S';
}

/** The determinant of three unit bond vectors is 0.77 at a tetrahedral atom and 0 at a flat one. */
const MIN_DETERMINANT = 0.1;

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

/** Centers whose substituents differ only in their own stereochemistry, such as the r and s centers, get no label. */
export function findStereoLabels(structure: Structure): StereoLabel[] {
  const { sites } = structure;
  const topology = perceiveTopology(createStructureGraph(structure));
  const graph = topology.covalentGraph;
  const compareSubstituents = createSubstituentComparator(graph);

  return sites.flatMap(({ id, position }, atom): StereoLabel[] => {
    if (!canBeStereocenter(topology, atom)) return [];
    let hasTie = false;
    const rankedEdges = [...graph.edges[atom]].sort((first, second) => {
      const difference = hasTie ? 0 : compareSubstituents(second, first);
      hasTie ||= difference === 0;
      return difference;
    });
    if (hasTie) return [];
    const [first, second, third] = rankedEdges.map((edge) =>
      normalizeVector(subtractVectors(sites[graph.targets[edge]].position, position)),
    );
    // Seen from the side opposite the lowest substituent, a clockwise sequence has a negative determinant.
    const determinant = computeDeterminant([first, second, third]);
    return Math.abs(determinant) > MIN_DETERMINANT ? [{ siteId: id, label: determinant < 0 ? 'R' : 'S' }] : [];
  });
}
