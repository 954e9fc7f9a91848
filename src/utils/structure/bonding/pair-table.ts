import { getElement, type ChemicalElement } from '../../tables/elements';
import { BOND_FACTOR, CONTACT_FACTOR } from './rules';
import type { Contact, ElementPair, PairSwitches } from './types';

const ATOMIC_NUMBER_LIMIT = 128;

export function getPairKey(firstSymbol: string, secondSymbol: string): string {
  return [firstSymbol, secondSymbol].sort().join('-');
}

function createPair(first: ChemicalElement, second: ChemicalElement): ElementPair {
  const isInOrder = (first.electronegativity ?? 0) <= (second.electronegativity ?? 0);
  const radiusSum = first.covalentRadius + second.covalentRadius;
  return {
    key: getPairKey(first.symbol, second.symbol),
    elements: isInOrder ? [first.symbol, second.symbol] : [second.symbol, first.symbol],
    bondCutoff: BOND_FACTOR * radiusSum,
    contactCutoff: CONTACT_FACTOR * radiusSum,
    bondCount: 0,
    derivedCount: 0,
    bridgedCount: 0,
    isEnabled: true,
    userSwitch: undefined,
  };
}

/** Adds `contact` to the counts of its pair, or with a `weight` of −1 takes it out. */
export function countContact({ pair, derivation, storedOrder }: Contact, weight: 1 | -1): void {
  const isDerived = derivation !== 'none';
  if (storedOrder === null ? isDerived : storedOrder > 0) pair.bondCount += weight;
  if (isDerived) pair.derivedCount += weight;
  if (derivation === 'bridged') pair.bridgedCount += weight;
}

export function getEffectiveOrder({ pair, derivation, storedOrder }: Contact): Contact['order'] {
  if (storedOrder !== null) return pair.userSwitch === false ? 0 : storedOrder;
  return derivation !== 'none' && pair.isEnabled ? 1 : 0;
}

/** Whether a pair is on with only direct bonds, or off with only bridged ones. */
export function isUniformPair({ isEnabled, derivedCount, bridgedCount }: ElementPair): boolean {
  return bridgedCount === (isEnabled ? 0 : derivedCount);
}

/** The element pairs that are in contact, each with its switch. */
export class PairTable {
  readonly pairs: ElementPair[] = [];
  /** By the two atomic numbers: 1 + the index into `pairs`, or 0. */
  private readonly pairNumbers = new Uint16Array(ATOMIC_NUMBER_LIMIT ** 2);

  getPair(first: ChemicalElement, second: ChemicalElement): ElementPair {
    const slot = first.number * ATOMIC_NUMBER_LIMIT + second.number;
    const pairNumber = this.pairNumbers[slot];
    if (pairNumber > 0) return this.pairs[pairNumber - 1];
    const pair = createPair(first, second);
    this.pairNumbers[slot] = this.pairs.push(pair);
    this.pairNumbers[second.number * ATOMIC_NUMBER_LIMIT + first.number] = this.pairs.length;
    return pair;
  }

  /** Whether any derived bond joins two metals, or a metal and a non-metal other than the most electronegative one. */
  hasBridgeablePairs(): boolean {
    const bondedPairs = this.pairs.filter((pair) => pair.derivedCount > 0).map((pair) => pair.elements.map(getElement));
    const nonMetals = bondedPairs.flat().filter((element) => !element.isMetal);
    const maximum = Math.max(...nonMetals.map((element) => element.electronegativity ?? 0));
    return bondedPairs.some(
      (pair) =>
        pair.some((element) => element.isMetal) &&
        pair.every((element) => element.isMetal || (element.electronegativity ?? 0) < maximum),
    );
  }

  /** A pair without a switch is off if most of its derived bonds are bridged. Returns whether any pair changed. */
  applySwitches(switches: PairSwitches): boolean {
    let isChanged = false;
    for (const pair of this.pairs) {
      const userSwitch: boolean | undefined = switches[pair.key];
      const isEnabled = userSwitch ?? 2 * pair.bridgedCount <= pair.derivedCount;
      if (isEnabled !== pair.isEnabled || userSwitch !== pair.userSwitch) isChanged = true;
      pair.isEnabled = isEnabled;
      pair.userSwitch = userSwitch;
    }
    return isChanged;
  }
}
