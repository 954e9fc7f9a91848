/**
 * Matching in a general graph that prefers vertices of high priority: Edmonds, Can. J. Math. 17, 449 (1965). Odd rings
 * (fullerenes, azulene, porphyrins) need its blossom contraction.
 */

const UNMATCHED = -1;

export class PriorityMatching {
  /** The partner of each vertex, or −1. */
  readonly partners: number[];
  private readonly neighbors: number[][];
  /** The alternating tree of the current search. */
  private readonly parents = new Map<number, number>();
  private readonly bases = new Map<number, number>();

  constructor(private readonly priorities: readonly number[]) {
    this.partners = priorities.map(() => UNMATCHED);
    this.neighbors = priorities.map(() => []);
  }

  /** Matches the two vertices at once if both are free, so add the preferred edges first. */
  addEdge(first: number, second: number, matchesGreedily = true): void {
    this.neighbors[first].push(second);
    this.neighbors[second].push(first);
    if (matchesGreedily && this.partners[first] === UNMATCHED && this.partners[second] === UNMATCHED) {
      this.partners[first] = second;
      this.partners[second] = first;
    }
  }

  /** Matches each free vertex of `priority` where possible, if necessary at the cost of one of lower priority. */
  matchVertices(priority: number, canDisplace: boolean): void {
    this.priorities.forEach((vertexPriority, vertex) => {
      if (vertexPriority === priority && this.partners[vertex] === UNMATCHED) this.searchPath(vertex, canDisplace);
    });
  }

  private searchPath(root: number, canDisplace: boolean): void {
    const { partners, parents, bases, priorities } = this;
    parents.clear();
    bases.clear();
    bases.set(root, root);
    // A Set iterates over the items that are added during the loop, so it is the queue too.
    const outerVertices = new Set([root]);
    for (const vertex of outerVertices) {
      if (canDisplace && priorities[vertex] < priorities[root]) {
        const partner = partners[vertex];
        partners[vertex] = UNMATCHED;
        return this.flipPath(partner);
      }
      for (const neighbor of this.neighbors[vertex]) {
        if (partners[vertex] === neighbor || bases.get(vertex) === bases.get(neighbor)) continue;
        if (outerVertices.has(neighbor)) {
          this.contractBlossom(vertex, neighbor, outerVertices);
        } else if (!parents.has(neighbor)) {
          parents.set(neighbor, vertex);
          const partner = partners[neighbor];
          if (partner === UNMATCHED) return this.flipPath(neighbor);
          bases.set(neighbor, neighbor).set(partner, partner);
          outerVertices.add(partner);
        }
      }
    }
  }

  private flipPath(end: number): void {
    let vertex = end;
    while (vertex !== UNMATCHED) {
      const parent = this.getParent(vertex);
      const next = this.partners[parent];
      this.partners[vertex] = parent;
      this.partners[parent] = vertex;
      vertex = next;
    }
  }

  private contractBlossom(first: number, second: number, outerVertices: Set<number>): void {
    const firstAncestors = new Set(this.listAncestorBases(first));
    const base = this.listAncestorBases(second).find((ancestor) => firstAncestors.has(ancestor)) ?? first;
    const blossomBases = new Set<number>();
    for (let [vertex, child] of [
      [first, second],
      [second, first],
    ]) {
      while (this.getBase(vertex) !== base) {
        const partner = this.partners[vertex];
        blossomBases.add(this.getBase(vertex)).add(this.getBase(partner));
        this.parents.set(vertex, child);
        child = partner;
        vertex = this.getParent(partner);
      }
    }
    for (const [vertex, vertexBase] of this.bases) {
      if (!blossomBases.has(vertexBase)) continue;
      this.bases.set(vertex, base);
      outerVertices.add(vertex);
    }
  }

  private listAncestorBases(vertex: number): number[] {
    const ancestors = [this.getBase(vertex)];
    let partner = this.partners[ancestors[0]];
    while (partner !== UNMATCHED) {
      const base = this.getBase(this.getParent(partner));
      ancestors.push(base);
      partner = this.partners[base];
    }
    return ancestors;
  }

  private getBase(vertex: number): number {
    return this.bases.get(vertex) ?? vertex;
  }

  private getParent(vertex: number): number {
    return this.parents.get(vertex) ?? UNMATCHED;
  }
}
