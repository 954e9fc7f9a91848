import { captureDomainError, DomainError } from '../../errors';
import { formatHillFormula } from '../../structure/composition';
import { parseFormula } from './parse-formula';
import type { KnownMolecule } from './types';

function listHillFormulas(query: string): string[] {
  const readings = captureDomainError(() => parseFormula(query));
  return readings instanceof DomainError ? [] : readings.map(({ composition }) => formatHillFormula(composition));
}

/** Drops letter case, subscripts, spaces and punctuation, so that "1 3 butadiene" finds "1,3-Butadiene". */
function foldName(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s,()'’-]/g, '');
}

/** Matches part of a name, the start of a Hill formula, or a whole formula in any order. Whole matches come first. */
export function filterLibrary<Molecule extends KnownMolecule>(
  molecules: readonly Molecule[],
  query: string,
): Molecule[] {
  const foldedQuery = foldName(query);
  const formulas = listHillFormulas(query);
  const ranks = [
    ({ name, formula }: Molecule) => foldName(name) === foldedQuery || formulas.includes(formula),
    ({ name }: Molecule) => foldName(name).startsWith(foldedQuery),
    ({ name, formula }: Molecule) => foldName(name).includes(foldedQuery) || foldName(formula).startsWith(foldedQuery),
  ];
  return [...new Set(ranks.flatMap((isMatch) => molecules.filter(isMatch)))];
}
