import { parseFormula, type FormulaReading } from '../../src/utils/molecule/generator/parse-formula';
import type { Composition } from '../../src/utils/structure/composition';
import { BackendError } from '../backend-error';

export type MaterialQuery =
  | { readonly kind: 'formula'; readonly composition: Composition }
  | { readonly kind: 'materials-project' | 'cod'; readonly id: string };

/** Newer IDs are in base 26 with a = 0, so mp-aaaaaafe is mp-134. Every API accepts the numeric form. */
export function convertToNumericId(id: string): string {
  const letters = /^mp-([a-z]+)$/.exec(id)?.[1];
  return letters ? `mp-${[...letters].reduce((value, letter) => 26 * value + letter.charCodeAt(0) - 97, 0)}` : id;
}

/** Orders the readings of text without capitals: "coo" is CoO, "caco3" is CaCO3 and "sio2" is SiO2. */
function rankReading({ composition, hasRepeatedElement }: FormulaReading): number {
  return 1000 * Number(hasRepeatedElement) + 100 * Number(!('O' in composition)) + Object.keys(composition).length;
}

function readComposition(query: string): Composition | undefined {
  try {
    const readings = parseFormula(query).filter(({ charge }) => charge === 0);
    return readings.sort((first, second) => rankReading(first) - rankReading(second))[0]?.composition;
  } catch {
    return undefined;
  }
}

/** Providers receive only values that are rebuilt from the result, never the text itself. */
export function parseMaterialQuery(query: string): MaterialQuery {
  if (/^mp-(\d{1,12}|[a-z]{1,8})$/i.test(query))
    return { kind: 'materials-project', id: convertToNumericId(query.toLowerCase()) };
  const codId = /^(?:cod[-: ]*)?(\d{7})$/i.exec(query)?.[1];
  if (codId) return { kind: 'cod', id: codId };
  const composition = readComposition(query);
  if (!composition) throw new BackendError('invalid-material-query', 'query is neither a formula nor a material ID');
  return { kind: 'formula', composition };
}

/** Returns terms such as "O2" and "Ti", in the order of `symbols`. */
export function listFormulaTerms(composition: Composition, symbols: readonly string[]): string[] {
  return symbols.map((symbol) => (composition[symbol] === 1 ? symbol : `${symbol}${composition[symbol]}`));
}
