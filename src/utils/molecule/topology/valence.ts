/** Electron counting for main-group atoms. */
import { getElement, NOBLE_GAS_GROUP, type ChemicalElement } from '../../tables/elements';
import { computeValence, type MolecularGraph } from './graph';

export const OCTET = 8;
const D_BLOCK_GROUP_COUNT = 10;

export function isPBlockElement({ group }: ChemicalElement): boolean {
  return group !== null && group >= 13;
}

/** Returns the number of valence electrons of a p-block atom, after its formal charge. */
export function countValenceElectrons({ group }: ChemicalElement, charge = 0): number {
  return (group ?? 0) - D_BLOCK_GROUP_COUNT - charge;
}

/** Returns the number of bonds that a p-block atom forms under the octet rule: 3 for B and N, 4 for C and N⁺. */
export function getOctetValence(element: ChemicalElement, charge = 0): number {
  const electronCount = countValenceElectrons(element, charge);
  return Math.max(Math.min(electronCount, OCTET - electronCount), 0);
}

/** The octet valence of a non-metal, and the valence of hydrogen. Null for metals and noble gases. */
export function getStandardValence(symbol: string, charge: number): number | null {
  if (symbol === 'H') return 1 - Math.abs(charge);
  const element = getElement(symbol);
  if (element.isMetal || !isPBlockElement(element) || element.group === NOBLE_GAS_GROUP) return null;
  return getOctetValence(element, charge);
}

/** Returns how many more bonds a p-block non-metal needs to reach its standard valence. */
export function countOpenValences(graph: MolecularGraph, atom: number): number {
  const element = graph.elements[atom];
  if (element.isMetal || !isPBlockElement(element)) return 0;
  return Math.max(getOctetValence(element, graph.charges[atom]) - computeValence(graph, atom), 0);
}

/** Counts open valences as bonds, so that a structure without hydrogens is typed like the complete one. */
export function countLigands(graph: MolecularGraph, atom: number): number {
  return graph.edges[atom].length + countOpenValences(graph, atom);
}

/** Returns the number of non-bonding electron pairs of a p-block atom. */
export function countLonePairs(graph: MolecularGraph, atom: number): number {
  const bondingElectronCount = computeValence(graph, atom) + countOpenValences(graph, atom);
  const electronCount = countValenceElectrons(graph.elements[atom], graph.charges[atom]);
  return Math.max(Math.floor((electronCount - bondingElectronCount) / 2), 0);
}
