/** The non-metal atoms that belong to the lattice of an ionic framework, as opposed to adsorbates and added atoms. */
import { filterBonds, findComponents, listNeighbors, type MolecularGraph } from '../molecule/topology/graph';

function groupByElement(graph: MolecularGraph, atoms: readonly number[]): number[][] {
  const groups = new Map<string, number[]>();
  for (const atom of atoms) {
    const { symbol } = graph.elements[atom];
    if (!groups.has(symbol)) groups.set(symbol, []);
    groups.get(symbol)?.push(atom);
  }
  return [...groups.values()];
}

/**
 * A lattice anion is of an element that most cations of one kind bind, and has at least half of that element's usual
 * number of cations. The oxygen of water on an oxide has too few, and a chlorine adatom is too rare.
 */
export function findAnions(
  graph: MolecularGraph,
  cations: readonly number[],
  isCandidate: (atom: number) => boolean = () => true,
): number[] {
  const cationCounts = graph.edges.map(() => 0);
  for (const cation of cations) for (const neighbor of listNeighbors(graph, cation)) cationCounts[neighbor]++;
  const cationGroups = groupByElement(graph, cations);
  const ligands = cationCounts.flatMap((count, atom) => (count > 0 && !graph.elements[atom].isMetal ? [atom] : []));

  return groupByElement(graph, ligands).flatMap((atoms) => {
    const element = graph.elements[atoms[0]];
    const bindsElement = (cation: number): boolean =>
      listNeighbors(graph, cation).some((neighbor) => graph.elements[neighbor] === element && isCandidate(neighbor));
    if (!cationGroups.some((group) => group.filter(bindsElement).length > group.length / 2)) return [];
    const sortedCounts = atoms.map((atom) => cationCounts[atom]).sort((first, second) => first - second);
    const medianCount = sortedCounts[atoms.length >> 1];
    return atoms.filter((atom) => cationCounts[atom] >= medianCount / 2);
  });
}

/** Where most anions of an element are bonded pairs, as in a peroxide or pyrite, returns all such pairs of the element. */
export function findPairedAnions(graph: MolecularGraph, anions: readonly number[]): number[] {
  return groupByElement(graph, anions).flatMap((atoms) => {
    const element = graph.elements[atoms[0]];
    const isPaired = (atom: number): boolean => {
      const partners = listNeighbors(graph, atom).filter((neighbor) => !graph.elements[neighbor].isMetal);
      return graph.elements[atom] === element && partners.length === 1 && graph.elements[partners[0]] === element;
    };
    const isMostlyPaired = atoms.filter(isPaired).length > atoms.length / 2;
    return isMostlyPaired ? graph.edges.flatMap((_, atom) => (isPaired(atom) ? [atom] : [])) : [];
  });
}

/** Adds carbonate, sulfate and silicate groups to `memberFlags`, which holds the metals and the anions. Not hydrogen. */
export function addPolyanions(graph: MolecularGraph, memberFlags: boolean[]): void {
  const isCovalent = (atom: number): boolean => !graph.elements[atom].isMetal && graph.elements[atom].symbol !== 'H';
  const covalentGraph = filterBonds(graph, ({ indexA, indexB }) => isCovalent(indexA) && isCovalent(indexB));
  // The chains and sheets of a silicate have whole tetrahedra that no cation binds.
  for (const { atoms, isPeriodic } of findComponents(covalentGraph)) {
    if (isPeriodic && atoms.some((atom) => memberFlags[atom])) for (const atom of atoms) memberFlags[atom] = true;
  }
  const listNonMetalNeighbors = (atom: number): number[] =>
    listNeighbors(graph, atom).filter((neighbor) => !graph.elements[neighbor].isMetal);
  const isEnclosed = (atom: number): boolean => {
    const neighbors = listNonMetalNeighbors(atom);
    const memberCount = neighbors.filter((neighbor) => memberFlags[neighbor]).length;
    return isCovalent(atom) && memberCount >= Math.max(2, neighbors.length / 2);
  };
  // The first pass finds the centers, and the second the oxygen atoms that bridge two of them.
  for (let pass = 0; pass < 2; pass++) {
    for (const center of graph.edges.flatMap((_, atom) => (isEnclosed(atom) ? [atom] : []))) {
      memberFlags[center] = true;
      for (const neighbor of listNeighbors(covalentGraph, center)) {
        if (listNonMetalNeighbors(neighbor).length === 1) memberFlags[neighbor] = true;
      }
    }
  }
}
