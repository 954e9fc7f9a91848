/**
 * Canonical labeling by individualization and refinement: atoms are ranked by the ranks of their neighbors until no
 * rank splits, each remaining tie is broken in every way, and the smallest resulting bond list is the key.
 */
import { getBondOrder, type IsomerGraph } from './isomer-graph';

/** Exceeds any sum of neighbor terms, so that refinement only splits ranks and never reorders them. */
const RANK_WEIGHT = 2 ** 40;
const MAX_BOND_ORDER = 3;

/** Each value's rank: how many values are smaller. */
function rankValues(values: readonly number[]): number[] {
  return values.map((value) => {
    let rank = 0;
    for (let index = 0; index < values.length; index++) if (values[index] < value) rank++;
    return rank;
  });
}

/** Splits atoms of equal rank by the ranks of their neighbors, until no more can be split. */
function refineRanks(graph: IsomerGraph, ranks: readonly number[]): readonly number[] {
  const signatures = graph.neighbors.map((row, atom) => {
    let signature = ranks[atom] * RANK_WEIGHT;
    // A hash that does not depend on the order of the neighbors. A collision only leaves one more tie to break.
    for (const other of row) signature += (MAX_BOND_ORDER * ranks[other] + getBondOrder(graph, atom, other)) ** 3 + 7;
    return signature;
  });
  const refinedRanks = rankValues(signatures);
  return refinedRanks.every((rank, atom) => rank === ranks[atom]) ? ranks : refineRanks(graph, refinedRanks);
}

function areInterchangeable(graph: IsomerGraph, first: number, second: number): boolean {
  return graph.atoms.every(
    (_, other) =>
      other === first || other === second || getBondOrder(graph, first, other) === getBondOrder(graph, second, other),
  );
}

/** Returns one character for each bond, in sorted order. `ranks` has no ties. */
function encodeBonds(graph: IsomerGraph, ranks: readonly number[]): string {
  const codes: number[] = [];
  graph.neighbors.forEach((row, atom) => {
    for (const other of row) {
      if (ranks[atom] > ranks[other]) continue;
      const pairIndex = ranks[atom] * ranks.length + ranks[other];
      codes.push(pairIndex * (MAX_BOND_ORDER + 1) + getBondOrder(graph, atom, other));
    }
  });
  return String.fromCharCode(...codes.sort((first, second) => first - second));
}

function findSmallestKey(graph: IsomerGraph, initialRanks: readonly number[]): string {
  const ranks = refineRanks(graph, initialRanks);
  const tiedRank = Math.min(...ranks.filter((rank, atom) => ranks.indexOf(rank) !== atom));
  if (tiedRank === Infinity) return encodeBonds(graph, ranks);

  const tiedAtoms = ranks.flatMap((rank, atom) => (rank === tiedRank ? [atom] : []));
  return tiedAtoms
    .filter((atom, index) => index === 0 || !areInterchangeable(graph, tiedAtoms[0], atom))
    .map((chosenAtom) =>
      findSmallestKey(
        graph,
        ranks.map((rank, atom) => (rank === tiedRank && atom !== chosenAtom ? rank + 1 : rank)),
      ),
    )
    .reduce((smallest, key) => (key < smallest ? key : smallest));
}

/** Equal for two graphs on the same atoms exactly when they are isomorphic. */
export function computeCanonicalKey(graph: IsomerGraph): string {
  return findSmallestKey(
    graph,
    graph.atoms.map((atom) => graph.atoms.indexOf(atom)),
  );
}
