/** Turns the aromatic bonds of a file into alternating single and double bonds. */
import type { BondOrder } from '../../structure/types';
import { getElement } from '../../tables/elements';
import { getOctetValence } from '../topology/valence';
import { assignPiBonds, PI_PRIORITY, type AtomPair } from './pi-bonds';

export interface KekuleAtom {
  readonly element: string;
  readonly charge: number;
}

export interface KekuleBond extends AtomPair {
  /** 1 for an aromatic bond. */
  readonly order: BondOrder;
  readonly isAromatic: boolean;
}

function listPiPriorities(
  { element, charge }: KekuleAtom,
  orderSum: number,
  hasMultipleBond: boolean,
  hasHydrogens: boolean,
): number[] {
  if (hasMultipleBond || orderSum >= getOctetValence(getElement(element), charge)) return [];
  if (element === 'C') return [charge === 0 ? PI_PRIORITY.carbon : PI_PRIORITY.optional];
  // A neutral nitrogen is like pyridine's, or like pyrrole's with an implicit hydrogen.
  return [charge === 0 && !hasHydrogens ? PI_PRIORITY.optional : PI_PRIORITY.required];
}

export function kekulizeBonds(atoms: readonly KekuleAtom[], bonds: readonly KekuleBond[]): BondOrder[] {
  const aromaticBonds = bonds.filter(({ isAromatic }) => isAromatic);
  if (aromaticBonds.length === 0) return bonds.map(({ order }) => order);
  const orderSums = atoms.map(() => 0);
  const hasMultipleBond = atoms.map(() => false);
  for (const { first, second, order } of bonds) {
    for (const atom of [first, second]) {
      orderSums[atom] += order;
      hasMultipleBond[atom] ||= order > 1;
    }
  }
  const hasHydrogens = atoms.some(({ element }) => element === 'H');
  const piCounts = assignPiBonds(
    atoms.map((atom, index) => listPiPriorities(atom, orderSums[index], hasMultipleBond[index], hasHydrogens)),
    aromaticBonds,
  );
  let aromaticIndex = 0;
  return bonds.map(({ order, isAromatic }) => (isAromatic && piCounts[aromaticIndex++] > 0 ? 2 : order));
}
