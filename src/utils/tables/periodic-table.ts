import { ELEMENTS, type ChemicalElement } from './elements';

export const TABLE_COLUMN_COUNT = 18;
const F_BLOCK_GAP_ROWS = 0.25;
export const TABLE_ROW_COUNT = 9 + F_BLOCK_GAP_ROWS;

const CERIUM_NUMBER = 58;
const THORIUM_NUMBER = 90;

/** Zero-based. Ce–Lu and Th–Lr form two rows below the main table. */
export function getTablePosition({ number, group, period }: ChemicalElement): { row: number; column: number } {
  if (group !== null) return { row: period - 1, column: group - 1 };
  return { row: period + 1 + F_BLOCK_GAP_ROWS, column: 3 + number - (period === 6 ? CERIUM_NUMBER : THORIUM_NUMBER) };
}

/** An exact symbol or atomic number first, then the elements whose symbol or name starts with `query`. */
export function searchElements(query: string): ChemicalElement[] {
  const text = query.trim().toLowerCase();
  const exactMatches = ELEMENTS.filter(
    ({ symbol, number }) => symbol.toLowerCase() === text || String(number) === text,
  );
  const prefixMatches = ELEMENTS.filter(({ symbol, name }) =>
    [symbol, name].some((word) => word.toLowerCase().startsWith(text)),
  );
  return [...new Set([...exactMatches, ...prefixMatches])];
}
