import { getElement } from '../tables/elements';

/** The bonds that a non-metal forms under the octet rule (a sextet for boron), or null for metals and noble gases. */
export function getStandardValence(symbol: string, charge = 0): number | null {
  const { group, isMetal } = getElement(symbol);
  if (symbol === 'H') return 1 - Math.abs(charge);
  if (isMetal || group === null || group < 13 || group > 17) return null;
  const electronCount = group - 10 - charge;
  return Math.min(electronCount, 8 - electronCount);
}
