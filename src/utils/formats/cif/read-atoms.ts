/** The _atom_site loop of a small-molecule or inorganic CIF. */
import type { Vector3 } from '../../geometry/vector';
import type { FileAtom } from '../crystal/expand-atoms';
import type { CellContents } from '../crystal/origin-choice';
import { assertSiteCount, createElementError, createValueError } from '../text/file-error';
import type { ImportNotice } from '../types';
import { createLabelParser, parseSumFormula, parseTypeSymbol } from './atom-element';
import type { BlockReader } from './block-reader';
import type { CifColumn } from './document';

export type CoordinateColumns = readonly [CifColumn, CifColumn, CifColumn];

export interface AtomTable {
  /** Positions are in the units of the coordinate columns. */
  readonly atoms: FileAtom[];
  readonly contents: CellContents;
  readonly notices: ImportNotice[];
}

/** Peaks of residual electron density, which SHELX lists among the atoms. */
const DENSITY_PEAK_PATTERN = /^Q\d*$/;

/** Returns the columns `${prefix}x`, `${prefix}y` and `${prefix}z`, if the block has all three. */
export function findCoordinateColumns(reader: BlockReader, prefix: string, suffix = ''): CoordinateColumns | null {
  const [x, y, z] = ['x', 'y', 'z'].map((axis) => reader.findColumn(prefix + axis + suffix));
  return x && y && z ? [x, y, z] : null;
}

/** Returns null where a coordinate is missing. */
export function readPosition(reader: BlockReader, columns: CoordinateColumns, row: number): Vector3 | null {
  const x = reader.getNumber(columns[0], row, 'a coordinate');
  const y = reader.getNumber(columns[1], row, 'a coordinate');
  const z = reader.getNumber(columns[2], row, 'a coordinate');
  return Number.isNaN(x + y + z) ? null : [x, y, z];
}

/** Older ICSD files write zero as ".". Three dots without a Wyckoff letter are an atom that was not located. */
function readAbbreviatedPosition(
  reader: BlockReader,
  columns: CoordinateColumns,
  row: number,
  hasWyckoffLetter: boolean,
): Vector3 | null {
  if (!hasWyckoffLetter && columns.every((column) => reader.isDefault(column, row))) return null;
  const [x, y, z] = columns.map((column) =>
    reader.isDefault(column, row) ? 0 : reader.getNumber(column, row, 'a coordinate'),
  );
  return Number.isNaN(x + y + z) ? null : [x, y, z];
}

function listTexts(reader: BlockReader, column: CifColumn | undefined): string[] {
  const rowCount = column ? Math.floor(column.loop.tokenCount / column.stride) : 0;
  return Array.from({ length: rowCount }, (_, row) => reader.getText(column, row));
}

function createElementReader(reader: BlockReader, formulaElements: readonly string[]): (row: number) => string | null {
  const typeColumn = reader.findColumn('_atom_site_type_symbol');
  const labelColumn = reader.findColumn('_atom_site_label');
  const elementsByType = new Map<string, string | null>();
  let parseLabel: ((label: string) => string | null) | undefined;

  return (row) => {
    const type = reader.getText(typeColumn, row);
    if (type === '') {
      parseLabel ??= createLabelParser(listTexts(reader, labelColumn), [
        ...formulaElements,
        ...listTexts(reader, reader.findColumn('_atom_type_symbol')).flatMap((text) => parseTypeSymbol(text) ?? []),
      ]);
      return parseLabel(reader.getText(labelColumn, row));
    }
    if (!elementsByType.has(type)) elementsByType.set(type, parseTypeSymbol(type));
    return elementsByType.get(type) ?? null;
  };
}

/** An element of the formula without atoms is how a file that is cut off between two rows shows. */
function listNotices(atoms: readonly FileAtom[], rowCount: number, formulaElements: readonly string[]): ImportNotice[] {
  const notices: ImportNotice[] = [];
  if (atoms.length < rowCount) notices.push({ code: 'atoms-skipped', details: { count: rowCount - atoms.length } });
  const missingElements = formulaElements.filter(
    (element) => element !== 'H' && !atoms.some((atom) => atom.element === element),
  );
  if (missingElements.length > 0) {
    notices.push({ code: 'elements-missing', details: { elements: missingElements.join(', ') } });
  }
  return notices;
}

export function readAtomTable(reader: BlockReader, columns: CoordinateColumns): AtomTable {
  const rowCount = reader.countRows(columns[0]);
  assertSiteCount(rowCount);
  const typeColumn = reader.findColumn('_atom_site_type_symbol');
  const labelColumn = reader.findColumn('_atom_site_label');
  const occupancyColumn = reader.findColumn('_atom_site_occupancy');
  const wyckoffColumn = reader.findColumn('_atom_site_wyckoff_symbol');
  const flagColumn = reader.findColumn('_atom_site_calc_flag');
  const multiplicityColumn = reader.findColumn(
    '_atom_site_symmetry_multiplicity',
    '_atom_site_site_symmetry_multiplicity',
    '_atom_site_wyckoff_symbol',
  );
  const formula = parseSumFormula(reader.findText('_chemical_formula_sum', '_chemical_formula_structural') ?? '');
  const readElement = createElementReader(reader, Object.keys(formula));

  const atoms: FileAtom[] = [];
  const rows: number[] = [];
  for (let row = 0; row < rowCount; row++) {
    const label = reader.getText(labelColumn, row);
    const position =
      readPosition(reader, columns, row) ??
      readAbbreviatedPosition(reader, columns, row, reader.getText(wyckoffColumn, row) !== '');
    const occupancy = reader.getNumber(occupancyColumn, row, 'an occupancy');
    if (!position || occupancy <= 0 || reader.getText(flagColumn, row).toLowerCase() === 'dum') continue;
    const element = readElement(row);
    if (!element) {
      const symbol = reader.getText(typeColumn, row) || label;
      if (DENSITY_PEAK_PATTERN.test(symbol)) continue;
      const location = reader.locateValue(typeColumn ?? labelColumn ?? columns[0], row);
      throw symbol ? createElementError(location, symbol) : createValueError(location, 'an element symbol', '');
    }
    atoms.push({ element, occupancy: Number.isNaN(occupancy) ? 1 : occupancy, label: label || null, position });
    rows.push(row);
  }

  const formulaUnitCount = Number(reader.findText('_cell_formula_units_z')) || undefined;
  return {
    atoms,
    contents: {
      formula,
      formulaUnitCount,
      getMultiplicity: (index) => Number.parseInt(reader.getText(multiplicityColumn, rows[index]), 10),
    },
    notices: listNotices(atoms, rowCount, Object.keys(formula)),
  };
}
