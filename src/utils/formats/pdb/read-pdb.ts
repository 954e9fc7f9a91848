import type { CellParameters } from '../../geometry/cell';
import { readVector } from '../../geometry/vector';
import { MAX_IMPORTED_SITE_COUNT } from '../../structure/types';
import type { SymmetryOperation } from '../../symmetry/operation';
import { findSettingsBySymbol } from '../crystal/hermann-mauguin';
import { addMoleculeBonds, type ListedBonds } from '../molecule-bonds';
import { splitAdjacentFields } from '../text/fields';
import { assertSiteCount, createNoAtomsError, createValueError } from '../text/file-error';
import { LineReader } from '../text/line-reader';
import { parseNumber } from '../text/number';
import type { FileContent, ReadOptions } from '../types';
import { isVirtualSite, parseAtomRecord, readElementAndCharge } from './atom-record';
import { buildMacromolecule, ConformerFilter, isPlaceholderCell, type CartesianAtom } from './macromolecule';

interface PdbRecords {
  readonly atoms: CartesianAtom[];
  readonly indicesBySerial: Map<string, number>;
  readonly connections: string[][];
  readonly conformers: ConformerFilter;
  readonly scaleRows: number[][];
  cell: CellParameters | null;
  spaceGroup: string;
  title: string;
  modelCount: number;
  excessAtomCount: number;
  hasUnappliedCopies: boolean;
}

const RECORD_NAME_PATTERN = /^\s*(ATOM|HETATM|CRYST1|SCALE[123]|MTRIX1|CONECT|TITLE|COMPND|MODEL|ENDMDL|END)(?![A-Z])/i;
const SERIAL_WIDTH = 5;
/** The zero-based columns of a, b, c, α, β and γ in CRYST1. */
const CELL_FIELD_BOUNDARIES = [6, 15, 24, 33, 40, 47, 54];
const CELL_DECIMAL_POINT_COLUMNS = [11, 20, 29, 37, 44, 51];

function readCryst1(reader: LineReader, records: PdbRecords): void {
  const line = reader.getLine();
  const hasColumns = CELL_DECIMAL_POINT_COLUMNS.every((column) => line[column] === '.');
  const fields = hasColumns
    ? CELL_FIELD_BOUNDARIES.slice(1).map((end, index) => reader.getColumns(CELL_FIELD_BOUNDARIES[index], end))
    : reader.readTokens().slice(1);
  if (fields.length < 6) throw createValueError(reader, 'six cell parameters', fields.join(' '));
  const [a, b, c, alpha, beta, gamma] = fields
    .slice(0, 6)
    .map((field) => reader.parseNumber(field, 'a cell parameter'));
  records.cell = { a, b, c, alpha, beta, gamma };
  // The symbol is followed by Z, the number of chains in the cell.
  records.spaceGroup = hasColumns ? reader.getColumns(54, 66) : findLeadingSymbol(fields.slice(6));
}

/** Returns the longest run of leading words that is a space-group symbol, or else all of them. */
function findLeadingSymbol(words: readonly string[]): string {
  const prefixes = words.slice(0, 4).map((_, index) => words.slice(0, index + 1).join(' '));
  return prefixes.reverse().find((prefix) => findSettingsBySymbol(prefix).length > 0) ?? words.join(' ');
}

/** Serial numbers run together from 10,000 on, so tokens are split from the right where they are too long. */
function readSerials(reader: LineReader): string[] {
  const tokens = reader.getLine().trim().slice('CONECT'.length, 70).trim().split(/\s+/);
  return tokens.flatMap((token) => splitAdjacentFields(token, SERIAL_WIDTH));
}

function readAtom(reader: LineReader, records: PdbRecords): void {
  // Past the limit, atoms are only counted for the message.
  if (records.atoms.length > MAX_IMPORTED_SITE_COUNT) {
    records.excessAtomCount++;
    return;
  }
  const record = parseAtomRecord(reader);
  const label = record.name.trim();
  if (
    isVirtualSite(record) ||
    !records.conformers.isKept(record.location, record.residueKey, record.residueName, label)
  ) {
    return;
  }
  records.indicesBySerial.set(record.serial, records.atoms.length);
  records.atoms.push({ ...readElementAndCharge(reader, record), label, position: record.position });
}

function readRecords(text: string, { partIndex = 0, reportProgress }: ReadOptions): PdbRecords {
  const reader = new LineReader(text, 'PDB');
  const records: PdbRecords = {
    atoms: [],
    indicesBySerial: new Map(),
    connections: [],
    conformers: new ConformerFilter(),
    scaleRows: [],
    cell: null,
    spaceGroup: '',
    title: '',
    modelCount: 0,
    excessAtomCount: 0,
    hasUnappliedCopies: false,
  };
  let isInModel = false;
  while (reader.advanceLine()) {
    const name = RECORD_NAME_PATTERN.exec(reader.getLine())?.[1].toUpperCase();
    if (name === 'ATOM' || name === 'HETATM') {
      if (!isInModel) records.modelCount++;
      isInModel = true;
      if (records.modelCount === partIndex + 1) readAtom(reader, records);
    } else if (name === 'MODEL' || name === 'ENDMDL' || name === 'END') {
      isInModel = false;
      reportProgress?.({ fraction: reader.position / text.length });
    } else if (name === 'CRYST1') {
      // A simulation writes the box before each model.
      if (records.modelCount <= partIndex || !records.cell) readCryst1(reader, records);
    } else if (name?.startsWith('SCALE')) {
      records.scaleRows[Number(name[5]) - 1] = reader.readTokens().slice(1, 5).map(parseNumber);
    } else if (name === 'MTRIX1') {
      // Column 60 marks a copy whose atoms the file lists, and the identity has 1 as its first element.
      records.hasUnappliedCopies ||= reader.getColumns(59, 60) === '' && Number(reader.getColumns(10, 20)) !== 1;
    } else if (name === 'CONECT') {
      records.connections.push(readSerials(reader));
    } else if (name === 'TITLE' || name === 'COMPND') {
      records.title ||= reader.readTokens().slice(1).join(' ');
    }
  }
  return records;
}

function buildScale(rows: readonly number[][]): SymmetryOperation | null {
  if (rows.flat().filter(Number.isFinite).length !== 12) return null;
  return {
    rotation: [readVector(rows[0], 0), readVector(rows[1], 0), readVector(rows[2], 0)],
    translation: [rows[0][3], rows[1][3], rows[2][3]],
  };
}

function listBonds({ connections, indicesBySerial }: PdbRecords): ListedBonds {
  const partnersByAtom = new Map<number, number[]>();
  for (const [serial, ...partnerSerials] of connections) {
    const atom = indicesBySerial.get(serial);
    if (atom === undefined) continue;
    const partners = partnerSerials.flatMap((partnerSerial) => indicesBySerial.get(partnerSerial) ?? []);
    partnersByAtom.set(atom, [...(partnersByAtom.get(atom) ?? []), ...partners]);
  }
  return partnersByAtom;
}

export function readPdb(text: string, options: ReadOptions = {}): FileContent {
  const records = readRecords(text, options);
  const { atoms, cell, spaceGroup } = records;
  if (atoms.length === 0) throw createNoAtomsError('PDB');
  assertSiteCount(atoms.length + records.excessAtomCount);
  const hasCell = cell !== null && !isPlaceholderCell(cell) && !options.isAsymmetricUnitOnly;
  const symmetry = { hermannMauguinSymbol: spaceGroup || 'P 1' };
  // CrystalMaker writes the orientation of its view into SCALE, but its atoms in the standard frame.
  const scale = /^REMARK.*CrystalMaker/im.test(text.slice(0, 2000)) ? null : buildScale(records.scaleRows);
  const frame = hasCell ? { cell, symmetry, scale } : null;
  const { structure, notices = [] } = buildMacromolecule(atoms, frame);
  return {
    structure: hasCell ? structure : addMoleculeBonds(structure, listBonds(records)),
    title: records.title,
    hasBonds: true,
    parts: { kind: 'model', titles: Array<string>(records.modelCount).fill('') },
    notices: [
      ...notices,
      ...records.conformers.listNotices(),
      ...(records.hasUnappliedCopies ? [{ code: 'noncrystallographic-copies' }] : []),
    ],
  };
}
