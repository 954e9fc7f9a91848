import { unparse } from 'papaparse';

type CsvCell = string | number;

export interface CsvTable {
  readonly columns: readonly string[];
  readonly rows: readonly (readonly CsvCell[])[];
}

/** Name and value of each parameter of a result. */
export type CsvPreamble = readonly (readonly [string, CsvCell])[];

const SIGNIFICANT_DIGIT_COUNT = 8;
/** A spreadsheet evaluates a cell that starts with one of these. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function formatCell(cell: CsvCell): CsvCell {
  return typeof cell === 'number' ? Number(cell.toPrecision(SIGNIFICANT_DIGIT_COUNT)) : cell.replace(/[\r\n]+/g, ' ');
}

/** Writes the preamble as "# name,value" lines, then the table. Text that looks like a formula gets an apostrophe. */
export function writeCsv(preamble: CsvPreamble, { columns, rows }: CsvTable): string {
  const lines = [...preamble.map(([name, value]) => [`# ${name}`, value]), columns, ...rows];
  const cells = lines.map((line) => line.map(formatCell));
  return `${unparse(cells, { escapeFormulae: FORMULA_PATTERN, newline: '\r\n' })}\r\n`;
}
