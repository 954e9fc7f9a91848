import { computeCellVolume } from '../geometry/cell';
import { computeGreatestCommonDivisor, isNearInteger, roundToDecimals } from '../numbers';
import { getElement } from '../tables/elements';
import type { Crystal, Site, Species, Structure } from './types';

/** Element symbol → summed occupancy. */
export type Composition = Readonly<Record<string, number>>;

const GRAMS_PER_CM3_PER_DALTON_PER_ANGSTROM3 = 1.66053907;
const COUNT_DECIMALS = 3;
const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

/** The status bar, the panels and the database each ask after every edit. */
const compositionBySites = new WeakMap<readonly Site[], Composition>();

export function computeComposition(sites: readonly Site[]): Composition {
  const composition = compositionBySites.get(sites) ?? sumSpecies(sites);
  compositionBySites.set(sites, composition);
  return composition;
}

function sumSpecies(sites: readonly Site[]): Composition {
  const composition: Record<string, number> = {};
  for (let index = 0; index < sites.length; index++) {
    const { species } = sites[index];
    for (let speciesIndex = 0; speciesIndex < species.length; speciesIndex++) {
      const { element, occupancy } = species[speciesIndex];
      composition[element] = (composition[element] ?? 0) + occupancy;
    }
  }
  return composition;
}

/** In g/mol. */
export function computeMolarMass(composition: Composition): number {
  return Object.entries(composition).reduce((sum, [symbol, count]) => sum + getElement(symbol).mass * count, 0);
}

/** In g/cm³. */
export function computeDensity({ lattice, sites }: Crystal): number {
  return (
    (GRAMS_PER_CM3_PER_DALTON_PER_ANGSTROM3 * computeMolarMass(computeComposition(sites))) /
    computeCellVolume(lattice.vectors)
  );
}

/** With carbon: C, H, then alphabetical. Without: alphabetical. */
export function sortByHillOrder(symbols: readonly string[]): string[] {
  const leadingSymbols = symbols.includes('C') ? ['C', 'H'].filter((symbol) => symbols.includes(symbol)) : [];
  return [...leadingSymbols, ...symbols.filter((symbol) => !leadingSymbols.includes(symbol)).sort()];
}

/** Hill order for organic compounds; otherwise by increasing electronegativity, as in SrTiO3. */
export function sortByConvention(symbols: readonly string[]): string[] {
  const hasMetal = symbols.some((symbol) => getElement(symbol).isMetal);
  const hasHydrogen = symbols.includes('H');
  if (symbols.includes('C') && (hasHydrogen || (!hasMetal && !symbols.includes('Si') && !symbols.includes('B'))))
    return sortByHillOrder(symbols);
  const isOxoacid = hasHydrogen && symbols.includes('O') && !hasMetal;
  if (isOxoacid) return ['H', ...sortByConvention(symbols.filter((symbol) => symbol !== 'H' && symbol !== 'O')), 'O'];
  if (symbols.length === 2 && symbols.includes('N') && symbols.includes('H')) return ['N', 'H'];
  const getElectronegativity = (symbol: string): number => getElement(symbol).electronegativity ?? 0;
  return [...symbols].sort(
    (first, second) => getElectronegativity(first) - getElectronegativity(second) || (first < second ? -1 : 1),
  );
}

function joinTerms(composition: Composition, symbols: readonly string[]): string {
  return symbols
    .map((symbol) => {
      const count = roundToDecimals(composition[symbol], COUNT_DECIMALS);
      return count === 1 ? symbol : `${symbol}${count}`;
    })
    .join('');
}

/** Returns ASCII text such as "SrTiO3". */
export function formatFormula(composition: Composition): string {
  return joinTerms(composition, sortByConvention(Object.keys(composition)));
}

export function formatHillFormula(composition: Composition): string {
  return joinTerms(composition, sortByHillOrder(Object.keys(composition)));
}

/** Divides by the common divisor of the whole-number counts: Na4Cl4 becomes NaCl. */
export function reduceComposition(composition: Composition): Composition {
  const wholeCounts = Object.values(composition).filter((count) => isNearInteger(count, 10 ** -COUNT_DECIMALS));
  const divisor = wholeCounts.map(Math.round).reduce(computeGreatestCommonDivisor, 0) || 1;
  return Object.fromEntries(Object.entries(composition).map(([symbol, count]) => [symbol, count / divisor]));
}

/** Turns "SrTiO3" into "SrTiO₃". */
export function convertToSubscripts(formula: string): string {
  return formula.replace(/\d/g, (digit) => SUBSCRIPT_DIGITS[Number(digit)]);
}

export function sumOccupancies(species: readonly Species[]): number {
  return species.reduce((sum, { occupancy }) => sum + occupancy, 0);
}

/** Returns the formula of one formula unit of `sites`, such as "NaCl" for a cell of Na₄Cl₄. */
export function formatFormulaUnit(sites: readonly Site[]): string {
  return formatFormula(reduceComposition(computeComposition(sites)));
}

/** Returns the formula unit of a crystal, or the whole formula of a molecule. */
export function formatStructureFormula({ lattice, sites }: Structure): string {
  return lattice ? formatFormulaUnit(sites) : formatFormula(computeComposition(sites));
}
