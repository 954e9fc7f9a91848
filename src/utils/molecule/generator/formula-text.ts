import { sumValues } from '../../numbers';
import { computeMolarMass, convertToSubscripts, formatFormula, type Composition } from '../../structure/composition';
import { convertToSuperscripts } from '../../text/number-text';

export interface Formula {
  readonly composition: Composition;
  readonly charge: number;
}

/** Returns "", "+", "2−" and so on. */
export function formatCharge(charge: number): string {
  if (charge === 0) return '';
  return `${Math.abs(charge) > 1 ? Math.abs(charge) : ''}${charge > 0 ? '+' : '−'}`;
}

/** Returns text such as "C₂H₆O" or "SO₄²⁻". */
export function formatMolecularFormula({ composition, charge }: Formula): string {
  return convertToSubscripts(formatFormula(composition)) + convertToSuperscripts(formatCharge(charge));
}

export function formatMolarMass({ composition }: Formula): string {
  return `${computeMolarMass(composition).toFixed(2)} g/mol`;
}

export function countAtoms(composition: Composition): number {
  return sumValues(Object.values(composition));
}
