/** The key=value pairs on the second line of an extended XYZ frame. */
import { FULL_PERIODICITY, type Periodicity } from '../../geometry/cell';
import { readMatrix, type Matrix3 } from '../../geometry/matrix';
import { isTrueFlag } from '../text/fields';
import { createValueError } from '../text/file-error';
import type { LineReader } from '../text/line-reader';
import { parseSpeciesTable, type SpeciesTable } from './occupancies';

type ColumnRole = 'element' | 'position' | 'mobility' | 'occupancy' | 'ignored';

export interface FrameHeader {
  readonly vectors: Matrix3 | null;
  readonly periodicity: Periodicity;
  /** What to read from an atom line, in order. A position takes three tokens and every other role one. */
  readonly columns: readonly ColumnRole[];
  /** `move_mask` refers to x, y and z, and `selective_dynamics` to the lattice vectors. */
  readonly isMobilityCartesian: boolean;
  /** With a table, the occupancy column holds its keys. */
  readonly speciesTable: SpeciesTable | null;
}

export const PLAIN_HEADER: FrameHeader = {
  vectors: null,
  periodicity: FULL_PERIODICITY,
  columns: ['element', 'position'],
  isMobilityCartesian: true,
  speciesTable: null,
};
/** GAMESS and Firefly write the nuclear charge before the coordinates. */
export const NUCLEAR_CHARGE_HEADER: FrameHeader = { ...PLAIN_HEADER, columns: ['element', 'ignored', 'position'] };
const MAX_PROPERTY_WIDTH = 10_000;
/** The lengths are bounded, so that unclosed brackets cannot make the search quadratic. */
const VALUE_PATTERNS = [
  /"[^"]*"|'[^']*'/,
  /[[{][^=]{0,500}[\]}]/,
  /(?:[-+.\d]\S{0,40}\s{1,40}){8}\S+/, // nine numbers without quotes
  /\S+/,
];
const PAIR_PATTERN = new RegExp(
  `(?:^|\\s)"?(lattice|properties|pbc)"?\\s*=\\s*(${VALUE_PATTERNS.map(({ source }) => source).join('|')})`,
  'gi',
);
/** Chargemol writes the cell as a Jmol command. */
const JMOL_CELL_PATTERN = /^jmolscript:.{0,200}unitcell\s*(\[\s*\{[^\]]{0,500}\])/i;

function splitArray(value: string): string[] {
  return value.split(/[\s,"'[\]{}]+/).filter(Boolean);
}

function parseVectors(reader: LineReader, value: string): Matrix3 {
  const tokens = splitArray(value);
  if (tokens.length !== 9) throw createValueError(reader, 'nine numbers in Lattice', value);
  const numbers = tokens.map((token) => reader.parseNumber(token, 'a number in Lattice'));
  return readMatrix(numbers);
}

function parsePeriodicity(value: string): Periodicity {
  const [first, second = first, third = first] = splitArray(value).map(isTrueFlag);
  return first === undefined ? FULL_PERIODICITY : [first, second, third];
}

function parseColumns(reader: LineReader, value: string, hasSpeciesTable: boolean): ColumnRole[] {
  const fields = splitArray(value).join('').toLowerCase().split(':');
  const names = fields.filter((_, index) => index % 3 === 0);
  const elementName = ['species', 'element', 'symbols', 'z', 'numbers'].find((name) => names.includes(name));
  const positionName = ['pos', 'positions', 'position'].find((name) => names.includes(name));
  if (!elementName || !positionName) throw createValueError(reader, 'species and pos in Properties', value);

  const columns = names.flatMap((name, index): ColumnRole[] => {
    const width = Number(fields[3 * index + 2]);
    if (!(Number.isInteger(width) && width > 0 && width <= MAX_PROPERTY_WIDTH)) {
      throw createValueError(reader, 'name:type:count groups in Properties', value);
    }
    if (name === elementName) return ['element'];
    if (name === positionName) return ['position'];
    const isOccupancy = hasSpeciesTable ? name === 'spacegroup_kinds' : name === 'occupancy';
    if (isOccupancy && width === 1) return ['occupancy'];
    return Array<ColumnRole>(width).fill(
      name === 'move_mask' || name === 'selective_dynamics' ? 'mobility' : 'ignored',
    );
  });
  while (columns[columns.length - 1] === 'ignored') columns.pop();
  return columns;
}

/** Parses the reader's current line. A plain comment gives `plainHeader`. */
export function parseCommentLine(reader: LineReader, plainHeader: FrameHeader): FrameHeader {
  const line = reader.getLine();
  const jmolCell = JMOL_CELL_PATTERN.exec(line)?.[1];
  if (jmolCell) return { ...plainHeader, vectors: parseVectors(reader, jmolCell) };
  if (!line.includes('=')) return plainHeader;
  const speciesTable = parseSpeciesTable(reader);
  let { vectors, periodicity, columns } = plainHeader;
  for (const [, key, value] of line.matchAll(PAIR_PATTERN)) {
    const name = key.toLowerCase();
    // A free comment can say "lattice = fcc" or "properties = none".
    if (name === 'lattice' && /^(["'[{].*\d|\S+\s)/.test(value)) vectors = parseVectors(reader, value);
    else if (name === 'properties' && value.includes(':')) columns = parseColumns(reader, value, speciesTable !== null);
    else if (name === 'pbc') periodicity = parsePeriodicity(value);
  }
  return { vectors, periodicity, columns, speciesTable, isMobilityCartesian: !/selective_dynamics:/i.test(line) };
}
