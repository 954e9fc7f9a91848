import type { Composition } from '../structure/composition';
import { getElement, NOBLE_GAS_GROUP } from '../tables/elements';

function getCationCharge(symbol: string): number | undefined {
  const { group } = getElement(symbol);
  if (symbol === 'Al' || group === null) return 3;
  return group <= 3 ? group : undefined;
}

/**
 * Estimates ionic charges by element, to tell polar surfaces. The most electronegative non-metal, O and F fill their
 * octets; groups 1–3, Al and the f block lose their valence electrons; the other elements share the balance equally.
 * An element or an alloy has no charges.
 */
export function estimateFormalCharges(composition: Composition): Record<string, number> {
  const symbols = Object.keys(composition);
  const [mostElectronegative] = symbols
    .map(getElement)
    .sort((first, second) => (second.electronegativity ?? 0) - (first.electronegativity ?? 0));
  if (symbols.length === 1 || mostElectronegative.isMetal)
    return Object.fromEntries(symbols.map((symbol) => [symbol, 0]));

  const anions = symbols.filter((symbol) => [mostElectronegative.symbol, 'O', 'F'].includes(symbol));
  const getFixedCharge = (symbol: string): number | undefined => {
    if (!anions.includes(symbol)) return getCationCharge(symbol);
    return symbol === 'H' ? -1 : (getElement(symbol).group ?? NOBLE_GAS_GROUP) - NOBLE_GAS_GROUP;
  };
  const variableSymbols = symbols.filter((symbol) => getFixedCharge(symbol) === undefined);
  // Where every charge is fixed, as in a peroxide, the anions take the imbalance.
  const balancingSymbols = variableSymbols.length > 0 ? variableSymbols : anions;
  const totalCharge = symbols.reduce((sum, symbol) => sum + (getFixedCharge(symbol) ?? 0) * composition[symbol], 0);
  const balance = -totalCharge / balancingSymbols.reduce((sum, symbol) => sum + composition[symbol], 0);
  return Object.fromEntries(
    symbols.map((symbol) => [
      symbol,
      (getFixedCharge(symbol) ?? 0) + (balancingSymbols.includes(symbol) ? balance : 0),
    ]),
  );
}
