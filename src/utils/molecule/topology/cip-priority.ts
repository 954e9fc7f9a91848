/**
 * Sequence rule 1a of Cahn, Ingold and Prelog: substituents rank by atomic number, explored sphere by sphere through the
 * hierarchical digraph. IUPAC Recommendations 2013, P-92; Hanson et al., J. Chem. Inf. Model. 58, 1755 (2018).
 */
import { getBondIndex, getEdgeOrder, reverseEdge, type MolecularGraph } from './graph';
import { countOpenValences } from './valence';

/** For each sphere of a branch: the atomic numbers of its substituent sets in order of rank, each set ended by 0. */
type Spheres = readonly (readonly number[])[];

/**
 * Returns a positive number if the first of two edges from one atom outranks the second, and 0 if they tie. `path` leads
 * from the root of the digraph to that atom.
 */
export type SubstituentComparator = (firstEdge: number, secondEdge: number, path: readonly number[]) => number;

/** The digraph of a cage grows exponentially. Branches that still tie at this size are taken as identical. */
const MAX_SPHERE_SIZE = 1_500;

function compareSpheres(first: Spheres, second: Spheres): number {
  for (let sphere = 0; sphere < Math.max(first.length, second.length); sphere++) {
    const [firstNumbers, secondNumbers] = [first[sphere] ?? [], second[sphere] ?? []];
    for (let index = 0; index < Math.max(firstNumbers.length, secondNumbers.length); index++) {
      const difference = (firstNumbers[index] ?? 0) - (secondNumbers[index] ?? 0);
      if (difference !== 0) return difference;
    }
  }
  return 0;
}

export function createSubstituentComparator(
  graph: MolecularGraph,
  aromaticFlags: readonly boolean[],
): SubstituentComparator {
  const { edges, targets, elements } = graph;
  const isRingDoubleBond = (edge: number): boolean =>
    aromaticFlags[getBondIndex(edge)] && getEdgeOrder(graph, edge) === 2;

  /** In an aromatic ring a duplicate atom has the mean atomic number over the Kekulé forms. */
  function getDuplicateNumber(atom: number, edge: number): number {
    const partnerEdges = isRingDoubleBond(edge)
      ? edges[atom].filter(
          (other) => aromaticFlags[getBondIndex(other)] && edges[targets[other]].some(isRingDoubleBond),
        )
      : [edge];
    return partnerEdges.reduce((sum, other) => sum + elements[targets[other]].number, 0) / partnerEdges.length;
  }

  /** `path` holds the atoms from the root up to the source of `edge`, which may lead back toward the root. */
  function exploreBranch(edge: number, path: readonly number[], depth: number): Spheres {
    const atom = targets[edge];
    const spheres = [[elements[atom].number]];
    const isTowardRoot = atom === path[path.length - 2];
    if (depth === 0 || (!isTowardRoot && path.includes(atom))) return spheres;
    const nextPath = isTowardRoot ? path.slice(0, -1) : [...path, atom];
    const branches = Array.from({ length: countOpenValences(graph, atom) }, (): Spheres => [[1]]);
    for (const nextEdge of edges[atom]) {
      const isReturn = nextEdge === reverseEdge(edge);
      if (!isReturn) branches.push(exploreBranch(nextEdge, nextPath, depth - 1));
      // The S=O or P=O bond of a stereocenter counts as single.
      if (isReturn && path.length === 1) continue;
      for (let order = getEdgeOrder(graph, nextEdge); order > 1; order--)
        branches.push([[getDuplicateNumber(atom, nextEdge)]]);
    }
    branches.sort((first, second) => compareSpheres(second, first));
    spheres.push([...branches.map(([[atomicNumber]]) => atomicNumber), 0]);
    for (let sphere = 1; sphere < depth; sphere++) {
      // A branch that has ended keeps its index by one empty set.
      spheres.push(branches.flatMap((branch) => branch[sphere] ?? [0]));
    }
    return spheres;
  }

  return (firstEdge, secondEdge, path) => {
    // Iterative deepening: most substituents differ within the first spheres.
    for (let depth = 1; ; depth = Math.ceil(1.5 * depth)) {
      const first = exploreBranch(firstEdge, path, depth);
      const difference = compareSpheres(first, exploreBranch(secondEdge, path, depth));
      const lastSphere = first[first.length - 1];
      // A ring closure is a single duplicate atom.
      const hasEnded = first.length === 1 || !lastSphere.some(Boolean);
      if (difference !== 0 || hasEnded || lastSphere.length > MAX_SPHERE_SIZE) return difference;
    }
  };
}
