import { ELEMENTS, findElement } from '../../tables/elements';

/** Hydrogen's isotopes, and the names that force fields give the atoms of water. */
const ALIASES = new Map([
  ['D', 'H'],
  ['T', 'H'],
  ['Hw', 'H'],
  ['Ow', 'O'],
]);
/** An optional mass number, the letters, and then anything that is not a letter: "13C", "Fe3+", "Fe1", "Li_sv". */
const SYMBOL_PATTERN = /^\d*([A-Za-z]{1,2})(?![A-Za-z])/;

/** Returns the element with exactly these letters in any letter case; D and T are hydrogen. */
export function findSymbol(letters: string): string | null {
  const symbol = letters.charAt(0).toUpperCase() + letters.slice(1).toLowerCase();
  return findElement(symbol)?.symbol ?? ALIASES.get(symbol) ?? null;
}

/** Reads "FE", "fe", "Fe3+", "Fe1", "D" or an atomic number. Returns null if `text` names no element. */
export function parseElementSymbol(text: string): string | null {
  if (/^\d+(\.0*)?$/.test(text)) return ELEMENTS[Number(text) - 1]?.symbol ?? null;
  const match = SYMBOL_PATTERN.exec(text);
  return match && findSymbol(match[1]);
}
