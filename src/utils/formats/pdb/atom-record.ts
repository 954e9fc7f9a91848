/** ATOM and HETATM records, in their fixed columns or, where an editor has respaced them, as separate words. */
import type { Vector3 } from '../../geometry/vector';
import { findSymbol } from '../text/element-symbol';
import { createElementError, createValueError } from '../text/file-error';
import type { LineReader } from '../text/line-reader';

export interface AtomRecord {
  readonly serial: string;
  /** With its leading space, which tells the carbon " CA" from the calcium "CA". */
  readonly name: string;
  readonly location: string;
  readonly residueName: string;
  readonly residueKey: string;
  readonly position: Vector3;
  /** The element and charge columns, such as "FE2+". */
  readonly suffix: string;
}

/** A record has 80 columns; a respaced one can be longer. */
const MAX_RECORD_LENGTH = 200;
const DECIMAL_POINT_COLUMNS = [34, 42, 50];
const DECIMAL = String.raw`([-+]?\d*\.\d+(?:[ED][-+]?\d+)?)`;
const COORDINATES_PATTERN = new RegExp(`${DECIMAL}\\s*${DECIMAL}\\s*${DECIMAL}`, 'i');
const SUFFIX_PATTERN = /^([A-Z]{1,2})\s*(?:(\d)([+-])|([+-])(\d?)|0)?$/i;
const AMINO_ACID_PATTERN = /^(ALA|ARG|AS[NP]|CY[SX]|GL[NUY]|H[IS][SDEP]|ILE|LEU|LYS|MET|PHE|PRO|SER|THR|TRP|TYR|VAL)$/;
/** CHARMM's names for ions. */
const IONS_BY_NAME = new Map([
  ['SOD', 'Na'],
  ['POT', 'K'],
  ['CLA', 'Cl'],
  ['CAL', 'Ca'],
  ['CES', 'Cs'],
  ['LIT', 'Li'],
]);
/** The massless charge sites of four- and five-point water models. */
const VIRTUAL_SITE_PATTERN = /^(MW\d?|EPW|EP\d|LP\d?)$/;

function parseFreeRecord(reader: LineReader, line: string): AtomRecord {
  const match = COORDINATES_PATTERN.exec(line);
  if (!match) throw createValueError(reader, 'three coordinates', line.slice(30).trim());
  const [serial = '', name = '', residue = '', ...residueFields] = line
    .slice(0, match.index)
    .replace(/^\s*(ATOM|HETATM)/i, '')
    .trim()
    // A name that fills its columns touches the location and the residue: "OE1AGLN".
    .replace(/^(\S+\s+\S{3,4})(\S{4})(?=\s)/, '$1 $2')
    .split(/\s+/);
  const lastWord =
    line
      .slice(match.index + match[0].length)
      .trim()
      .split(/\s+/)
      .pop() ?? '';
  const parseCoordinate = (index: number): number => reader.parseNumber(match[index], 'a coordinate');
  return {
    serial,
    name: ` ${name}`,
    location: residue.length === 4 ? residue.charAt(0) : '',
    residueName: residue.slice(-3),
    residueKey: residueFields.join(),
    position: [parseCoordinate(1), parseCoordinate(2), parseCoordinate(3)],
    suffix: lastWord,
  };
}

export function parseAtomRecord(reader: LineReader): AtomRecord {
  const line = reader.getLine().slice(0, MAX_RECORD_LENGTH);
  if (!DECIMAL_POINT_COLUMNS.every((column) => line[column] === '.')) return parseFreeRecord(reader, line);
  const parseCoordinate = (column: number): number =>
    reader.parseNumber(reader.getColumns(column, column + 8), 'a coordinate');
  return {
    serial: reader.getColumns(6, 11),
    name: line.slice(12, 16),
    location: reader.getColumns(16, 17),
    residueName: reader.getColumns(17, 21),
    residueKey: line.slice(21, 27),
    position: [parseCoordinate(30), parseCoordinate(38), parseCoordinate(46)],
    suffix: reader.getColumns(76, 80),
  };
}

export function isVirtualSite({ name }: AtomRecord): boolean {
  return VIRTUAL_SITE_PATTERN.test(name.trim());
}

function inferElementFromName({ name, residueName }: AtomRecord): string | null {
  const letters = /[A-Za-z]+/.exec(name)?.[0] ?? '';
  const upperCaseResidue = residueName.toUpperCase();
  const oneLetterElement = findSymbol(letters.charAt(0));
  if (AMINO_ACID_PATTERN.test(upperCaseResidue)) return oneLetterElement;
  const isIon = upperCaseResidue.replace(/[\d+-]/g, '') === letters.toUpperCase();
  const ionElement = isIon ? (IONS_BY_NAME.get(letters.toUpperCase()) ?? findSymbol(letters)) : null;
  if (ionElement) return ionElement;
  // A two-letter symbol starts in the name's first column, but so does any name of four characters, such as "HG11".
  const startsInFirstColumn = /^[A-Z]{2}/i.test(name) && !/^[CHNO]\S{3}$/i.test(name);
  const hasTwoLetters = startsInFirstColumn || /^([A-Z][a-z]|CL|BR)/.test(letters) || !oneLetterElement;
  return (hasTwoLetters ? findSymbol(letters.slice(0, 2)) : null) ?? oneLetterElement;
}

/** Files from before 1996, and from many programs, have no element column, or have a line number in it. */
export function readElementAndCharge(reader: LineReader, record: AtomRecord): { element: string; charge: number } {
  const [, symbol, digit, sign, leadingSign, trailingDigit] = SUFFIX_PATTERN.exec(record.suffix) ?? [];
  const element = symbol ? findSymbol(symbol) : inferElementFromName(record);
  if (!element) throw createElementError(reader, symbol ?? record.name.trim());
  const magnitude = Number(digit ?? (leadingSign ? trailingDigit || 1 : 0));
  return { element, charge: (sign ?? leadingSign) === '-' ? 0 - magnitude : magnitude };
}
