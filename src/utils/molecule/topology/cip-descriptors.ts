/**
 * Sequence rules 4b and 5, for two substituents that differ only in their own stereocenters. Those get auxiliary
 * descriptors in the digraph of the center. IUPAC Recommendations 2013, P-92.
 */
import { getBondIndex, getEdgeOrder, type MolecularGraph } from './graph';

export type Descriptor = 'R' | 'S';

/** `path` holds the atoms from the stereocenter up to the one in question. */
export interface DigraphQueries {
  readonly graph: MolecularGraph;
  readonly aromaticFlags: readonly boolean[];
  readonly compareSubstituents: (firstEdge: number, secondEdge: number, path: readonly number[]) => number;
  readonly findDescriptor: (path: readonly number[]) => Descriptor | null;
}

export interface StereoRanking {
  readonly isFirstHigher: boolean;
  /** The substituents are mirror images, so the center is r or s. */
  readonly isPseudoAsymmetric: boolean;
}

/** The digraph of a cage grows exponentially. */
const MAX_NODE_COUNT = 200;

/**
 * Returns the descriptors of a branch in hierarchical order, or null where that needs further rules: with a double bond
 * that could be E or Z, or with stereocenters on both of two equal sub-branches.
 */
function listDescriptors(queries: DigraphQueries, center: number, firstEdge: number): Descriptor[] | null {
  const { graph, aromaticFlags, compareSubstituents, findDescriptor } = queries;
  const isTerminal = (edge: number): boolean => graph.edges[graph.targets[edge]].length === 1;
  const descriptors: Descriptor[] = [];
  const queue = [{ path: [center, graph.targets[firstEdge]], isAmbiguous: false }];
  for (const { path, isAmbiguous } of queue) {
    if (queue.length > MAX_NODE_COUNT) return null;
    const descriptor = findDescriptor(path);
    if (descriptor && isAmbiguous) return null;
    if (descriptor) descriptors.push(descriptor);
    const edges = graph.edges[path[path.length - 1]]
      .filter((edge) => !isTerminal(edge) && !path.includes(graph.targets[edge]))
      .sort((first, second) => compareSubstituents(second, first, path));
    if (edges.some((edge) => getEdgeOrder(graph, edge) === 2 && !aromaticFlags[getBondIndex(edge)])) return null;
    for (const edge of edges) {
      const isTied = edges.some((other) => other !== edge && compareSubstituents(edge, other, path) === 0);
      queue.push({ path: [...path, graph.targets[edge]], isAmbiguous: isAmbiguous || isTied });
    }
  }
  return descriptors;
}

/** Ranks two edges from `center` that tie by atomic number. Returns null if they are identical or undecided. */
export function rankByDescriptors(
  queries: DigraphQueries,
  center: number,
  firstEdge: number,
  secondEdge: number,
): StereoRanking | null {
  const first = listDescriptors(queries, center, firstEdge);
  const second = first?.length ? listDescriptors(queries, center, secondEdge) : null;
  if (!first || !second || first.length !== second.length) return null;
  // Rule 4b: a like pair, RR or SS, precedes an unlike one.
  const index = first.findIndex((descriptor, i) => (descriptor === first[0]) !== (second[i] === second[0]));
  if (index >= 0) return { isFirstHigher: first[index] === first[0], isPseudoAsymmetric: false };
  // Rule 5: R precedes S.
  return first[0] === second[0] ? null : { isFirstHigher: first[0] === 'R', isPseudoAsymmetric: true };
}
