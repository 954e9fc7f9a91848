/** Perceives what the force field, the embedder and "Add hydrogens" need to know about each atom's bonding. */
import { findAromaticBonds } from './aromaticity';
import { computeValence, filterBonds, getBondIndex, getEdgeOrder, type MolecularGraph, type GraphBond } from './graph';
import { findRing } from './rings';
import { countLigands, countLonePairs, countOpenValences, getOctetValence, isPBlockElement } from './valence';

/** Electron-domain counts. */
export const SP = 2;
export const SP2 = 3;
export const SP3 = 4;

export const AROMATIC_BOND_ORDER = 1.5;

export interface Topology {
  /** Every bond. */
  readonly graph: MolecularGraph;
  /** Without the bonds of π ligands and adsorbates to metals, which leave the ligand atom's hybridization unchanged. */
  readonly covalentGraph: MolecularGraph;
  /** By atom: whether it is a metal atom of a solid, a surface or a large cluster. */
  readonly frameworkMetalFlags: readonly boolean[];
  /** By bond: whether it joins a metal to one of several adjacent ligand atoms, as in ferrocene. */
  readonly hapticFlags: readonly boolean[];
  /** By bond: 1.5 if aromatic, otherwise as written. */
  readonly bondOrders: readonly number[];
  /** By atom: σ bonds plus the lone pairs that are not part of a π system. */
  readonly domainCounts: readonly number[];
  /** By atom: whether it is aromatic or conjugated. */
  readonly conjugationFlags: readonly boolean[];
}

function isHapticBond(graph: MolecularGraph, { indexA, indexB }: GraphBond, bondIndex: number): boolean {
  const { elements, targets } = graph;
  if (elements[indexA].isMetal === elements[indexB].isMetal) return false;
  const edgeFromMetal = 2 * bondIndex + (elements[indexA].isMetal ? 0 : 1);
  return findRing(graph, edgeFromMetal, 3, (ring) => !elements[targets[ring[1]]].isMetal) !== null;
}

/** Lone pairs below the second period overlap too poorly with a π bond to flatten their atom. */
function canConjugate(graph: MolecularGraph, atom: number): boolean {
  const element = graph.elements[atom];
  const group = element.group ?? 0;
  const ligandCount = countLigands(graph, atom);
  if (element.isMetal || group < 13 || group > 16 || ligandCount > 3) return false;
  const charge = graph.charges[atom];
  if (group === 13) return ligandCount < 3 || charge < 0;
  const hasMetalBond = graph.edges[atom].some((edge) => graph.elements[graph.targets[edge]].isMetal);
  if (charge === 0 && !hasMetalBond && computeValence(graph, atom) > getOctetValence(element)) return false;
  return element.period === 2 || group === 14 || (group === 16 && ligandCount === 1);
}

/** Flags the atoms of each X=Y–Z unit in which all three can hold π electrons, and the aromatic atoms. */
function findConjugatedAtoms(graph: MolecularGraph, bondOrders: readonly number[]): boolean[] {
  const candidateFlags = graph.edges.map((_, atom) => canConjugate(graph, atom));
  const conjugationFlags = graph.edges.map((edges) =>
    edges.some((edge) => bondOrders[getBondIndex(edge)] === AROMATIC_BOND_ORDER),
  );
  graph.edges.forEach((edges, atom) => {
    if (!candidateFlags[atom]) return;
    const candidateEdges = edges.filter((edge) => candidateFlags[graph.targets[edge]]);
    if (candidateEdges.length < 2 || !candidateEdges.some((edge) => bondOrders[getBondIndex(edge)] > 1)) return;
    conjugationFlags[atom] = true;
    for (const edge of candidateEdges) conjugationFlags[graph.targets[edge]] = true;
  });
  return conjugationFlags;
}

function countDomains(graph: MolecularGraph, atom: number, isConjugated: boolean): number {
  const element = graph.elements[atom];
  const edges = graph.edges[atom];
  if (!isPBlockElement(element)) return edges.length;
  const ligandCount = countLigands(graph, atom);
  const domainCount = ligandCount + countLonePairs(graph, atom);
  if (domainCount === SP3 && ligandCount < SP3 && isConjugated) return SP2;
  // A dative bond to a metal uses one of the counted lone pairs, and the second period has no expanded octet.
  const hasDativeBond = edges.some(
    (edge) => graph.elements[graph.targets[edge]].isMetal && getEdgeOrder(graph, edge) === 1,
  );
  return hasDativeBond || element.period === 2 ? Math.min(domainCount, Math.max(SP3, ligandCount)) : domainCount;
}

export function perceiveTopology(
  graph: MolecularGraph,
  frameworkMetalFlags: readonly boolean[] = graph.edges.map(() => false),
): Topology {
  const isFrameworkBond = ({ indexA, indexB }: GraphBond): boolean =>
    frameworkMetalFlags[indexA] || frameworkMetalFlags[indexB];
  const hapticFlags = graph.bonds.map((bond, index) => !isFrameworkBond(bond) && isHapticBond(graph, bond, index));
  const sigmaGraph = filterBonds(graph, (bond, index) => !isFrameworkBond(bond) && !hapticFlags[index]);
  // Files write the π electrons of a ring on a metal as open valences. They count as a delocalized lone pair.
  const piDonorFlags = graph.edges.map(
    (edges, atom) =>
      edges.some((edge) => hapticFlags[getBondIndex(edge)]) &&
      sigmaGraph.edges[atom].length === 3 &&
      countOpenValences(sigmaGraph, atom) > 0,
  );
  const covalentGraph = {
    ...sigmaGraph,
    charges: graph.charges.map((charge, atom) => charge - Number(piDonorFlags[atom])),
  };
  const aromaticFlags = findAromaticBonds(covalentGraph);
  const bondOrders = graph.bonds.map(({ indexA, indexB, order }, bond) => {
    const isDelocalized = aromaticFlags[bond] || (piDonorFlags[indexA] && piDonorFlags[indexB]);
    return isDelocalized && order < 3 ? AROMATIC_BOND_ORDER : order;
  });
  const conjugationFlags = findConjugatedAtoms(covalentGraph, bondOrders);
  const domainCounts = graph.edges.map((_, atom) => countDomains(covalentGraph, atom, conjugationFlags[atom]));
  return { graph, covalentGraph, frameworkMetalFlags, hapticFlags, bondOrders, domainCounts, conjugationFlags };
}
