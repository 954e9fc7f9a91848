/** Electron counting for main-group atoms. */
import type { ChemicalElement } from '../../tables/elements';
import { computeValence, type MolecularGraph } from './graph';

const OCTET = 8;

export function isPBlockElement({ group }: ChemicalElement): boolean {
  return group !== null && group >= 13;
}

/** Returns the number of valence electrons of a p-block atom, after its formal charge. */
export function countValenceElectrons(graph: MolecularGraph, atom: number): number {
  return (graph.elements[atom].group ?? 0) - 10 - graph.charges[atom];
}

/** Returns the number of bonds that an atom with `electronCount` valence electrons forms: 3 for B and N, 4 for C. */
export function getOctetValence(electronCount: number): number {
  return Math.max(Math.min(electronCount, OCTET - electronCount), 0);
}

/** Returns how many more bonds a p-block non-metal needs to reach its standard valence. */
export function countOpenValences(graph: MolecularGraph, atom: number): number {
  const element = graph.elements[atom];
  if (element.isMetal || !isPBlockElement(element)) return 0;
  return Math.max(getOctetValence(countValenceElectrons(graph, atom)) - computeValence(graph, atom), 0);
}

/** Counts open valences as bonds, so that a structure without hydrogens is typed like the complete one. */
export function countLigands(graph: MolecularGraph, atom: number): number {
  return graph.edges[atom].length + countOpenValences(graph, atom);
}

/** Returns the number of non-bonding electron pairs of a p-block atom. */
export function countLonePairs(graph: MolecularGraph, atom: number): number {
  const bondingElectronCount = computeValence(graph, atom) + countOpenValences(graph, atom);
  return Math.max(Math.floor((countValenceElectrons(graph, atom) - bondingElectronCount) / 2), 0);
}
