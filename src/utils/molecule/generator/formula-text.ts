import { sumValues } from '../../numbers';
import { computeMolarMass, convertToSubscripts, formatFormula, type Composition } from '../../structure/composition';

export interface Formula {
  readonly composition: Composition;
  readonly charge: number;
}

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻';
const BASELINE_CHARACTERS = '0123456789+−';

/** Returns "", "+", "2−" and so on. */
export function formatCharge(charge: number): string {
  if (charge === 0) return '';
  return `${Math.abs(charge) > 1 ? Math.abs(charge) : ''}${charge > 0 ? '+' : '−'}`;
}

/** Returns text such as "C₂H₆O" or "SO₄²⁻". */
export function formatMolecularFormula({ composition, charge }: Formula): string {
  const superscript = [...formatCharge(charge)].map(
    (character) => SUPERSCRIPTS[BASELINE_CHARACTERS.indexOf(character)],
  );
  return convertToSubscripts(formatFormula(composition)) + superscript.join('');
}

export function formatMolarMass({ composition }: Formula): string {
  return `${computeMolarMass(composition).toFixed(2)} g/mol`;
}

export function countAtoms(composition: Composition): number {
  return sumValues(Object.values(composition));
}
