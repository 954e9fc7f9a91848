/**
 * The bond graph of a molecule or of one cell of a crystal. Bond b has two directed edges: 2b from `indexA` to `indexB`,
 * and 2b + 1 back. Angles and torsions are tuples of edges, so they cross cell boundaries like any other.
 */
import type { Vector3 } from '../../geometry/vector';
import { listEffectiveBonds } from '../../structure/bonding/bonds';
import { packVector } from '../../structure/bonding/packed-offset';
import type { PairSwitches } from '../../structure/bonding/types';
import { getMainElement } from '../../structure/structure';
import type { Site, Structure } from '../../structure/types';
import { getElement, type ChemicalElement } from '../../tables/elements';

export interface GraphAtom {
  readonly element: string;
  readonly charge: number;
}

export interface GraphBond {
  readonly indexA: number;
  readonly indexB: number;
  /** The lattice translation applied to `indexB`. */
  readonly imageOffset: Vector3;
  readonly order: number;
}

export interface MolecularGraph {
  readonly elements: readonly ChemicalElement[];
  readonly charges: readonly number[];
  readonly bonds: readonly GraphBond[];
  /** By atom: the edges that start at it. */
  readonly edges: readonly (readonly number[])[];
  /** By edge: the atom at which it ends. */
  readonly targets: Int32Array;
  /** By edge: its packed lattice translation. Those along a path sum to 0 exactly when it ends in its first cell. */
  readonly packedOffsets: Float64Array;
}

export interface GraphComponent {
  readonly atoms: readonly number[];
  /** Parallel to `atoms`: the packed lattice translation at which each is bonded to the root. */
  readonly offsets: readonly number[];
  /** Whether the component is bonded to one of its own periodic images. */
  readonly isPeriodic: boolean;
}

export function getBondIndex(edge: number): number {
  return edge >> 1;
}

export function reverseEdge(edge: number): number {
  return edge ^ 1;
}

/** Returns one edge of each bond: that from `indexA` to `indexB`. */
export function listForwardEdges({ edges }: MolecularGraph): number[] {
  return edges.flat().filter((edge) => edge < reverseEdge(edge));
}

export function listGraphAtoms(sites: readonly Site[]): GraphAtom[] {
  return sites.map((site) => ({ element: getMainElement(site), charge: site.charge }));
}

export function createMolecularGraph(atoms: readonly GraphAtom[], bonds: readonly GraphBond[]): MolecularGraph {
  const edges = atoms.map((): number[] => []);
  const targets = new Int32Array(2 * bonds.length);
  const packedOffsets = new Float64Array(2 * bonds.length);
  bonds.forEach(({ indexA, indexB, imageOffset }, bond) => {
    edges[indexA].push(2 * bond);
    edges[indexB].push(2 * bond + 1);
    targets[2 * bond] = indexB;
    targets[2 * bond + 1] = indexA;
    packedOffsets[2 * bond] = packVector(imageOffset);
    packedOffsets[2 * bond + 1] = -packedOffsets[2 * bond];
  });
  const elements = atoms.map(({ element }) => getElement(element));
  return { elements, charges: atoms.map(({ charge }) => charge), bonds, edges, targets, packedOffsets };
}

/** Returns the graph of the bonds that `structure` draws. */
export function createStructureGraph(structure: Structure, switches?: PairSwitches): MolecularGraph {
  return createMolecularGraph(listGraphAtoms(structure.sites), listEffectiveBonds(structure, switches));
}

/** Returns the subgraph of the bonds that `isKept` accepts. Atoms, bonds and edges keep their indices. */
export function filterBonds(
  graph: MolecularGraph,
  isKept: (bond: GraphBond, bondIndex: number) => boolean,
): MolecularGraph {
  const keptFlags = graph.bonds.map(isKept);
  if (!keptFlags.includes(false)) return graph;
  return { ...graph, edges: graph.edges.map((edges) => edges.filter((edge) => keptFlags[getBondIndex(edge)])) };
}

/** Returns the subgraph without the bonds to terminal atoms, which no ring or torsion axis contains. */
export function removeTerminalBonds(graph: MolecularGraph): MolecularGraph {
  return filterBonds(graph, ({ indexA, indexB }) => graph.edges[indexA].length > 1 && graph.edges[indexB].length > 1);
}

export function getSourceAtom(graph: MolecularGraph, edge: number): number {
  return graph.targets[reverseEdge(edge)];
}

export function getEdgeOrder(graph: MolecularGraph, edge: number): number {
  return graph.bonds[getBondIndex(edge)].order;
}

export function listNeighbors(graph: MolecularGraph, atom: number): number[] {
  return graph.edges[atom].map((edge) => graph.targets[edge]);
}

/** Returns the sum of the atom's bond orders. */
export function computeValence(graph: MolecularGraph, atom: number): number {
  return graph.edges[atom].reduce((sum, edge) => sum + getEdgeOrder(graph, edge), 0);
}

/** Returns the connected components that contain `roots`, each with its atoms in breadth-first order from its root. */
export function findComponents(
  { edges, targets, packedOffsets }: MolecularGraph,
  roots: readonly number[] = edges.map((_, atom) => atom),
): GraphComponent[] {
  const offsetByAtom = new Array<number | null>(edges.length).fill(null);
  const components: GraphComponent[] = [];
  for (const root of roots) {
    if (offsetByAtom[root] !== null) continue;
    offsetByAtom[root] = 0;
    const atoms = [root];
    let isPeriodic = false;
    for (let index = 0; index < atoms.length; index++) {
      for (const edge of edges[atoms[index]]) {
        const offset = (offsetByAtom[atoms[index]] ?? 0) + packedOffsets[edge];
        const target = targets[edge];
        if (offsetByAtom[target] === null) {
          offsetByAtom[target] = offset;
          atoms.push(target);
        } else if (offsetByAtom[target] !== offset) {
          isPeriodic = true;
        }
      }
    }
    components.push({ atoms, offsets: atoms.map((atom) => offsetByAtom[atom] ?? 0), isPeriodic });
  }
  return components;
}
