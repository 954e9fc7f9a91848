/** Ring searches. A ring is a list of consecutive edges that returns to the same image of its first atom. */
import { getSourceAtom, reverseEdge, type MolecularGraph } from './graph';

/** Bounds the search in dense networks, where the number of paths grows exponentially with the ring size. */
const MAX_VISITED_EDGE_COUNT = 20_000;

/** Returns the first ring of at most `maxSize` edges that starts with `firstEdge` and that `isAccepted` accepts. */
export function findRing(
  graph: MolecularGraph,
  firstEdge: number,
  maxSize: number,
  isAccepted: (ring: readonly number[]) => boolean = () => true,
): number[] | null {
  const { edges, targets, packedOffsets } = graph;
  const path: number[] = [];
  // Each key identifies one image of one atom.
  const pathKeys = [getSourceAtom(graph, firstEdge)];
  let visitedEdgeCount = 0;

  function extendPath(edge: number, sourceOffset: number): boolean {
    const offset = sourceOffset + packedOffsets[edge];
    const key = targets[edge] + edges.length * offset;
    path.push(edge);
    if (key === pathKeys[0]) {
      if (path.length > 2 && isAccepted(path)) return true;
    } else if (path.length < maxSize && !pathKeys.includes(key) && visitedEdgeCount++ < MAX_VISITED_EDGE_COUNT) {
      pathKeys.push(key);
      for (const nextEdge of edges[targets[edge]]) if (extendPath(nextEdge, offset)) return true;
      pathKeys.pop();
    }
    path.pop();
    return false;
  }

  return extendPath(firstEdge, 0) ? path : null;
}

/** Returns the size of the smallest ring that contains two edges from one atom, or 0 if it exceeds `maxSize`. */
export function findAngleRingSize(
  graph: MolecularGraph,
  firstEdge: number,
  secondEdge: number,
  maxSize: number,
): number {
  const { edges, targets } = graph;
  if (edges[targets[firstEdge]].length < 2 || edges[targets[secondEdge]].length < 2) return 0;
  const closingEdge = reverseEdge(secondEdge);
  for (let size = 3; size <= maxSize; size++) {
    if (findRing(graph, firstEdge, size, (ring) => ring[ring.length - 1] === closingEdge)) return size;
  }
  return 0;
}

/** Returns the smallest ring of at most `maxSize` edges that starts with `edge`. */
export function findSmallestRing(graph: MolecularGraph, edge: number, maxSize: number): number[] | null {
  if (!findRing(graph, edge, maxSize)) return null;
  let ring: number[] | null = null;
  for (let size = 3; !ring; size++) ring = findRing(graph, edge, size);
  return ring;
}
