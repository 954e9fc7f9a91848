/**
 * Elements 1–118. Masses (u): Meija et al., Pure Appl. Chem. 88, 265 (2016). Covalent radii (Å): Cordero et al.,
 * Dalton Trans. 2832 (2008). Van der Waals radii (Å): Alvarez, Dalton Trans. 42, 8617 (2013). Electronegativities:
 * Pauling scale. Colors: Jmol.
 */
import { DomainError } from '../errors';
import elementRows from './elements.json';

export interface ChemicalElement {
  readonly number: number;
  readonly symbol: string;
  readonly name: string;
  readonly mass: number;
  readonly covalentRadius: number;
  readonly vanDerWaalsRadius: number;
  readonly electronegativity: number | null;
  readonly color: string;
  readonly isMetal: boolean;
  /** Null for Ce–Lu and Th–Lr. */
  readonly group: number | null;
  readonly period: number;
}

export const NOBLE_GAS_GROUP = 18;

/** For the heavy elements that the sources omit: values typical of the actinides. */
const DEFAULT_COVALENT_RADIUS = 1.7;
const DEFAULT_VAN_DER_WAALS_RADIUS = 2.5;
const DEFAULT_COLOR = '#EB0026';

/** In order of atomic number. */
export const ELEMENTS: readonly ChemicalElement[] = elementRows.map((row) => ({
  ...row,
  covalentRadius: row.covalentRadius ?? DEFAULT_COVALENT_RADIUS,
  vanDerWaalsRadius: row.vanDerWaalsRadius ?? DEFAULT_VAN_DER_WAALS_RADIUS,
  color: row.color ?? DEFAULT_COLOR,
}));

const ELEMENTS_BY_SYMBOL = new Map(ELEMENTS.map((element) => [element.symbol, element]));

/** `symbol` is case-sensitive. */
export function findElement(symbol: string): ChemicalElement | undefined {
  return ELEMENTS_BY_SYMBOL.get(symbol);
}

export function getElement(symbol: string): ChemicalElement {
  const element = ELEMENTS_BY_SYMBOL.get(symbol);
  if (!element) throw new DomainError('unknown-element', `unknown element symbol "${symbol}"`, { symbol });
  return element;
}
