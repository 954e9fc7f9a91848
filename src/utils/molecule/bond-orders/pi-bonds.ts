/** Distributes π bonds over a bond graph, for geometric perception and for kekulization. */
import { PriorityMatching } from './priority-matching';

/**
 * How much an atom needs a π bond. Carbon is left without one last; a `charged` one makes its atom a cation, so it is
 * used only to complete another atom.
 */
export const PI_PRIORITY = { carbon: 3, required: 2, optional: 1, charged: 0 } as const;

export interface AtomPair {
  readonly first: number;
  readonly second: number;
}

/**
 * Returns the number of π bonds of each of `bonds`, which are in order of preference. `piPriorities` has, for each
 * atom, one priority for each π bond that it can form.
 */
export function assignPiBonds(piPriorities: readonly (readonly number[])[], bonds: readonly AtomPair[]): number[] {
  const priorities: number[] = [];
  const verticesByAtom = piPriorities.map((atomPriorities) =>
    atomPriorities.map((priority) => priorities.push(priority) - 1),
  );
  const edges = bonds.flatMap(({ first, second }) =>
    verticesByAtom[first].flatMap((start) => verticesByAtom[second].map((end) => [start, end])),
  );
  const isChargedEdge = (edge: number[]): boolean => edge.some((vertex) => priorities[vertex] === PI_PRIORITY.charged);
  const matching = new PriorityMatching(priorities);

  for (const [start, end] of edges.filter((edge) => !isChargedEdge(edge))) matching.addEdge(start, end);
  for (const canDisplace of [false, true]) {
    matching.matchVertices(PI_PRIORITY.carbon, canDisplace);
    matching.matchVertices(PI_PRIORITY.required, canDisplace);
  }
  for (const [start, end] of edges.filter(isChargedEdge)) matching.addEdge(start, end, false);
  matching.matchVertices(PI_PRIORITY.carbon, false);
  matching.matchVertices(PI_PRIORITY.required, false);

  // In a small periodic cell several bonds join the same two atoms, and only the first takes their π bonds.
  const assignedVertices = new Set<number>();
  return bonds.map(({ first, second }) => {
    const vertices = verticesByAtom[first].filter(
      (vertex) => !assignedVertices.has(vertex) && verticesByAtom[second].includes(matching.partners[vertex]),
    );
    for (const vertex of vertices) assignedVertices.add(vertex).add(matching.partners[vertex]);
    return vertices.length;
  });
}
