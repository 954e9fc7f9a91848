/**
 * Lewis structures of species with one central atom, AXₙEₘ. With V valence electrons on the center, a total charge Q and
 * ligands of valence vᵢ, the center keeps V − Q − Σvᵢ non-bonding electrons, whatever the bond orders.
 */
import { convertToSubscripts, type Composition } from '../../structure/composition';
import { getElement, NOBLE_GAS_GROUP } from '../../tables/elements';
import { countValenceElectrons, getStandardValence, OCTET } from '../topology/valence';
import { countAtoms, type Formula } from './formula-text';

export interface VseprSpecies {
  readonly smiles: string;
  /** Such as "Square planar · AX₄E₂"; null for fewer than three atoms. */
  readonly shape: string | null;
}

interface Ligand {
  readonly symbol: string;
  readonly valence: number;
  order: number;
}

interface LewisStructure {
  readonly center: string;
  readonly centerCharge: number;
  readonly ligands: readonly Ligand[];
  readonly nonbondingCount: number;
}

/** In the order in which ligands give up a π bond for a negative charge. */
const LIGAND_VALENCES: Readonly<Record<string, number>> = {
  O: 2,
  N: 3,
  S: 2,
  Se: 2,
  OH: 1,
  H: 1,
  F: 1,
  Cl: 1,
  Br: 1,
  I: 1,
};

/** By number of ligands, then by number of lone pairs. */
const SHAPES: Readonly<Record<number, readonly string[]>> = {
  1: ['Linear', 'Linear', 'Linear', 'Linear'],
  2: ['Linear', 'Bent', 'Bent', 'Linear'],
  3: ['Trigonal planar', 'Trigonal pyramidal', 'T-shaped'],
  4: ['Tetrahedral', 'Seesaw', 'Square planar'],
  5: ['Trigonal bipyramidal', 'Square pyramidal', 'Pentagonal planar'],
  6: ['Octahedral', 'Distorted octahedral'],
  7: ['Pentagonal bipyramidal'],
};
const MAX_ATOM_COUNT = 14;
/** Up to this group the d electrons are valence electrons. */
const LAST_OPEN_D_SHELL_GROUP = 10;
const BOND_SYMBOLS = ['', '', '=', '#'];

/** In an oxoacid such as H₂SO₄ the hydrogens are on oxygen. Returns null if an element cannot be a ligand. */
function listLigands(composition: Composition, center: string): Ligand[] | null {
  const counts: Record<string, number> = { ...composition, [center]: composition[center] - 1 };
  if (center !== 'O' && counts.O >= Math.max(2, counts.H)) {
    Object.assign(counts, { OH: counts.H, O: counts.O - counts.H, H: 0 });
  }
  if (Object.keys(counts).some((symbol) => counts[symbol] > 0 && !(symbol in LIGAND_VALENCES))) return null;
  return Object.entries(LIGAND_VALENCES).flatMap(([symbol, valence]) =>
    Array.from({ length: counts[symbol] ?? 0 }, () => ({ symbol, valence, order: valence })),
  );
}

function sumOrders(ligands: readonly Ligand[]): number {
  return ligands.reduce((sum, { order }) => sum + order, 0);
}

/** Rejects the electron counts that are formally valid but belong to no common species. */
function isPlausible({ center, centerCharge, ligands, nonbondingCount }: LewisStructure, charge: number): boolean {
  const { group, period } = getElement(center);
  const shellCount = 2 * sumOrders(ligands) + nonbondingCount;
  const hasLigand = (symbol: string): boolean => ligands.some((ligand) => ligand.symbol === symbol);
  // VSEPR does not describe transition metals with d electrons.
  if (Number(group) < 14 && nonbondingCount > 0) return false;
  if (period === 2 && shellCount > OCTET) return false;
  if (hasLigand('H') && (centerCharge > Math.max(charge, 0) || (shellCount > OCTET && group !== 15))) return false;
  if (nonbondingCount % 2 === 1)
    return Number(group) >= 15 && shellCount >= OCTET - 1 && ligands.every(({ symbol }) => symbol === 'O');
  return shellCount >= OCTET || Number(group) < 14 || (group === 14 && ligands.length > 1 && !hasLigand('OH'));
}

function buildLewisStructure({ composition, charge }: Formula, center: string): LewisStructure | null {
  const element = getElement(center);
  const { group, period } = element;
  const ligands = listLigands(composition, center);
  if (!ligands || group === null || (center === 'H' && composition.H < countAtoms(composition))) return null;
  const electronCount = group > LAST_OPEN_D_SHELL_GROUP ? countValenceElectrons(element) : group;
  const nonbondingCount = electronCount - charge - sumOrders(ligands);
  if (nonbondingCount < 0 || !SHAPES[ligands.length]?.[Math.ceil(nonbondingCount / 2)]) return null;

  const countShellElectrons = (): number => 2 * sumOrders(ligands) + nonbondingCount;
  const getCenterCharge = (): number => electronCount - nonbondingCount - sumOrders(ligands);
  // A lone pair of the only ligand completes the octet, as in CO and NO⁺.
  if (ligands.length === 1 && ligands[0].valence === 2 && countShellElectrons() === OCTET - 2) ligands[0].order++;
  // π electrons move to the ligands while the octet is exceeded in period 2, or an anion's charge is on the center.
  // A ligand has at most two π bonds, so two passes suffice.
  for (const ligand of [...ligands, ...ligands]) {
    const isOverfilled =
      (period === 2 && countShellElectrons() > OCTET) || (charge < 0 && ligands.length > 1 && getCenterCharge() < 0);
    if (isOverfilled && ligand.order > 1) ligand.order--;
  }
  const structure = { center, centerCharge: getCenterCharge(), ligands, nonbondingCount };
  return isPlausible(structure, charge) ? structure : null;
}

/** Lower is better: few formal charges first, then an octet, then an electropositive center. */
function scoreStructure({ center, centerCharge, ligands, nonbondingCount }: LewisStructure): number {
  const chargeSum = ligands.reduce((sum, { order, valence }) => sum + (order - valence) ** 2, centerCharge ** 2);
  const isHypervalent = 2 * sumOrders(ligands) + nonbondingCount > OCTET;
  return 10 * chargeSum + 5 * Number(isHypervalent) + (getElement(center).electronegativity ?? 0);
}

function formatBracketAtom(symbol: string, charge: number): string {
  const chargeText = charge === 0 ? '' : `${charge > 0 ? '+' : '-'}${Math.abs(charge)}`;
  return `[${symbol}${chargeText}]`;
}

function formatSmiles({ center, centerCharge, ligands }: LewisStructure): string {
  const branches = ligands.map(({ symbol, valence, order }) => {
    const atom = symbol === 'OH' ? 'O' : formatBracketAtom(symbol, order - valence);
    return `(${BOND_SYMBOLS[order]}${atom})`;
  });
  return formatBracketAtom(center, centerCharge) + branches.join('');
}

function describeShape({ ligands, nonbondingCount }: LewisStructure): string | null {
  if (ligands.length < 2) return null;
  const lonePairCount = Math.ceil(nonbondingCount / 2);
  const notation = `AX${ligands.length}${lonePairCount > 0 ? 'E' : ''}${lonePairCount > 1 ? lonePairCount : ''}`;
  return `${SHAPES[ligands.length][lonePairCount]} · ${convertToSubscripts(notation)}`;
}

function isMonatomicSpecies(symbol: string, charge: number): boolean {
  // An anion has exactly the charge that fills its shell.
  if (charge < 0) return getStandardValence(symbol, charge) === 0 && getStandardValence(symbol, charge + 1) === 1;
  return charge > 0 || getElement(symbol).group === NOBLE_GAS_GROUP;
}

/** Returns null unless the formula is a monatomic ion, a noble gas, or one center with up to seven ligands. */
export function findVseprSpecies(formula: Formula): VseprSpecies | null {
  const { composition, charge } = formula;
  const symbols = Object.keys(composition);
  const atomCount = countAtoms(composition);
  if (atomCount === 1) {
    return isMonatomicSpecies(symbols[0], charge)
      ? { smiles: formatBracketAtom(symbols[0], charge), shape: null }
      : null;
  }
  if (atomCount > MAX_ATOM_COUNT) return null;

  // An element that occurs twice is the center only in chains of up to three atoms, such as N₂O and I₃⁻.
  const [best] = symbols
    .filter((symbol) => composition[symbol] === 1 || atomCount <= 3)
    .flatMap((symbol) => buildLewisStructure(formula, symbol) ?? [])
    .sort((first, second) => scoreStructure(first) - scoreStructure(second));
  return best ? { smiles: formatSmiles(best), shape: describeShape(best) } : null;
}
