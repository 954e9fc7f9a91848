/** A hydrogen-suppressed molecular graph. Valences that bonds leave free hold hydrogens. */
export interface IsomerAtom {
  readonly element: string;
  readonly charge: number;
  readonly valence: number;
}

export interface IsomerGraph {
  /** Atoms of one kind are adjacent and are the same object. */
  readonly atoms: readonly IsomerAtom[];
  /** The symmetric matrix of bond orders, by rows. */
  readonly orders: Uint8Array;
  readonly neighbors: readonly (readonly number[])[];
}

export function createIsomerGraph(atoms: readonly IsomerAtom[], orders: Uint8Array): IsomerGraph {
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
    (freeValence, other) => freeValence - getBondOrder(graph, atom, other),
    graph.atoms[atom].valence,
  );
}

/** The number of bonds from `start` to each atom, or −1 where there is no path. The bond to `excludedAtom` is not used. */
export function measurePathLengths({ neighbors }: IsomerGraph, start: number, excludedAtom = -1): number[] {
  const lengths = neighbors.map(() => -1);
  lengths[start] = 0;
  const queue = [start];
  for (const atom of queue) {
    for (const other of neighbors[atom]) {
      if (lengths[other] >= 0 || (atom === start && other === excludedAtom)) continue;
      lengths[other] = lengths[atom] + 1;
      queue.push(other);
    }
  }
  return lengths;
}
