/** A hydrogen-suppressed molecular graph. Valences that bonds leave free hold hydrogens. */
export interface GraphAtom {
  readonly element: string;
  readonly charge: number;
  readonly valence: number;
}

export interface IsomerGraph {
  /** Atoms of one kind are adjacent and are the same object. */
  readonly atoms: readonly GraphAtom[];
  /** The symmetric matrix of bond orders, by rows. */
  readonly orders: Uint8Array;
  readonly neighbors: readonly (readonly number[])[];
}

export function createGraph(atoms: readonly GraphAtom[], orders: Uint8Array): IsomerGraph {
  const neighbors = atoms.map((_, atom) => {
    const row: number[] = [];
    for (let other = 0; other < atoms.length; other++) if (orders[atom * atoms.length + other] > 0) row.push(other);
    return row;
  });
  return { atoms, orders, neighbors };
}

export function getBondOrder({ atoms, orders }: IsomerGraph, first: number, second: number): number {
  return orders[first * atoms.length + second];
}

export function changeBondOrder(
  orders: Uint8Array,
  atomCount: number,
  first: number,
  second: number,
  step: number,
): void {
  orders[first * atomCount + second] += step;
  orders[second * atomCount + first] += step;
}

export function listBonds({ neighbors }: IsomerGraph): [number, number][] {
  return neighbors.flatMap((row, atom) =>
    row.filter((other) => other > atom).map((other): [number, number] => [atom, other]),
  );
}

export function countHydrogens(graph: IsomerGraph, atom: number): number {
  return graph.neighbors[atom].reduce(
    (free, other) => free - getBondOrder(graph, atom, other),
    graph.atoms[atom].valence,
  );
}

/** The number of bonds from `start` to each atom, or −1 where there is no path. The bond to `excluded` is not used. */
export function measurePathLengths({ neighbors }: IsomerGraph, start: number, excluded = -1): number[] {
  const lengths = neighbors.map(() => -1);
  lengths[start] = 0;
  const queue = [start];
  for (const atom of queue) {
    for (const other of neighbors[atom]) {
      if (lengths[other] >= 0 || (atom === start && other === excluded)) continue;
      lengths[other] = lengths[atom] + 1;
      queue.push(other);
    }
  }
  return lengths;
}

/** Each value's rank: how many values are smaller. */
function rankValues(values: readonly number[]): number[] {
  return values.map((value) => {
    let rank = 0;
    for (let index = 0; index < values.length; index++) if (values[index] < value) rank++;
    return rank;
  });
}

/** Splits atoms of equal rank by the ranks of their neighbours, until no more can be split. */
function refineRanks(graph: IsomerGraph, initialRanks: readonly number[]): readonly number[] {
  for (let ranks = initialRanks; ;) {
    const signatures = graph.neighbors.map((row, atom) => {
      let signature = ranks[atom] * 2 ** 40;
      for (const other of row) signature += (3 * ranks[other] + getBondOrder(graph, atom, other)) ** 3 + 7;
      return signature;
    });
    const refinedRanks = rankValues(signatures);
    if (refinedRanks.every((rank, atom) => rank === ranks[atom])) return ranks;
    ranks = refinedRanks;
  }
}

function areInterchangeable(graph: IsomerGraph, first: number, second: number): boolean {
  return graph.atoms.every(
    (_, other) =>
      other === first || other === second || getBondOrder(graph, first, other) === getBondOrder(graph, second, other),
  );
}

function findSmallestKey(graph: IsomerGraph, initialRanks: readonly number[]): string {
  const ranks = refineRanks(graph, initialRanks);
  const tiedRank = Math.min(...ranks.filter((rank, atom) => ranks.indexOf(rank) !== atom));
  if (tiedRank === Infinity) {
    const codes: number[] = [];
    graph.neighbors.forEach((row, atom) => {
      for (const other of row) {
        if (ranks[atom] < ranks[other])
          codes.push((ranks[atom] * ranks.length + ranks[other]) * 4 + getBondOrder(graph, atom, other));
      }
    });
    return String.fromCharCode(...codes.sort((first, second) => first - second));
  }
  const tiedAtoms = ranks.flatMap((rank, atom) => (rank === tiedRank ? [atom] : []));
  return tiedAtoms
    .filter((atom, position) => position === 0 || !areInterchangeable(graph, tiedAtoms[0], atom))
    .map((chosen) =>
      findSmallestKey(
        graph,
        ranks.map((rank, atom) => (rank === tiedRank && atom !== chosen ? rank + 1 : rank)),
      ),
    )
    .reduce((smallest, key) => (key < smallest ? key : smallest));
}

/** Equal for two graphs on the same atoms exactly when they are isomorphic (individualisation and refinement). */
export function computeCanonicalKey(graph: IsomerGraph): string {
  return findSmallestKey(
    graph,
    graph.atoms.map((atom) => graph.atoms.indexOf(atom)),
  );
}
