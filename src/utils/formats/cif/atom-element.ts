/** The element of a CIF atom, from its type symbol or, failing that, from its label. */
import type { Composition } from '../../structure/composition';
import { findSymbol, parseElementSymbol } from '../text/element-symbol';

/** Mineralogists name the oxygen of water and of hydroxyl groups after the group. */
const OXYGEN_GROUP_PATTERN = /^(wat|oh(?![a-z])|h2o$)/i;

/** Parses a sum formula such as "Al2 Mg O4" or "(Mg0.9 Fe0.1)2 Si O4", whose group multipliers are applied. */
export function parseSumFormula(text: string): Composition {
  const groups: Record<string, number>[] = [{}];
  const addCount = (element: string, count: number): void => {
    const group = groups[groups.length - 1];
    group[element] = (group[element] ?? 0) + count;
  };
  const hasMixedCase = /[A-Z][a-z]/.test(text);
  const formula = hasMixedCase ? text : text.replace(/[a-z]+/gi, (letters) => findSymbol(letters) ?? letters);
  for (const [, token, digits] of formula.matchAll(/([A-Z][a-z]?|[()])(\d*\.?\d*)/g)) {
    const count = Number(digits) || 1;
    const element = findSymbol(token);
    if (element) addCount(element, count);
    else if (token === '(') groups.push({});
    else if (token === ')' && groups.length > 1) {
      Object.entries(groups.pop() ?? {}).forEach(([symbol, groupCount]) => addCount(symbol, groupCount * count));
    }
  }
  return groups[0];
}

/** The form-factor tables also have "Cval" and "Sival", for bonded carbon and silicon. */
export function parseTypeSymbol(text: string): string | null {
  return OXYGEN_GROUP_PATTERN.test(text) ? 'O' : parseElementSymbol(text.replace(/val$/, ''));
}

/**
 * Labels add letters to the symbol, so "CA1" is calcium or a carbon and "HO1" is holmium or a hydroxyl hydrogen. The
 * elements that the file lists elsewhere decide; without them, the letter case of the other labels does.
 */
export function createLabelParser(
  labels: readonly string[],
  listedElements: readonly string[],
): (label: string) => string | null {
  const hasMixedCaseLabels = labels.some((label) => /^[A-Z][a-z]/.test(label));
  return (label) => {
    if (/^wat/i.test(label)) return 'O';
    const letters = /^\d*([A-Za-z]{1,2})/.exec(label)?.[1] ?? '';
    const candidates = [findSymbol(letters), findSymbol(letters.charAt(0))].filter((symbol) => symbol !== null);
    const listedCandidate = candidates.find((symbol) => listedElements.includes(symbol));
    const prefersOneLetter = hasMixedCaseLabels && /^[A-Z]{2}/.test(letters);
    return listedCandidate ?? candidates[prefersOneLetter ? candidates.length - 1 : 0] ?? null;
  };
}
