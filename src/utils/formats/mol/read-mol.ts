/** MDL molfiles, V2000 and V3000, and SD files of several. */
import { kekulizeBonds } from '../../molecule/bond-orders/kekulize';
import { createBond, createMolecule, createSite } from '../../structure/structure';
import type { BondOrder, Structure } from '../../structure/types';
import { createFileError, createNoAtomsError, createTruncationError, shortenValue } from '../text/file-error';
import { LineReader } from '../text/line-reader';
import type { FileContent, ReadOptions } from '../types';
import { AROMATIC_BOND_TYPE, HYDROGEN_BOND_TYPE, MAX_V2000_COUNT, type Molfile, type MolfileBond } from './molfile';
import { parseV2000 } from './parse-v2000';
import { parseV3000 } from './parse-v3000';
import { addStatedHydrogens } from './stated-hydrogens';
import { formatMolfile } from './write-mol';

interface SdRecord {
  readonly title: string;
  readonly precedingLineCount: number;
}

const HEADER_LINE_COUNT = 3;
/** Pasted text loses or gains blank lines, so the counts line is looked for this far into a record. */
const MAX_HEADER_LINE_COUNT = 8;
const VERSION_PATTERN = /^[\s\d]+V[23]000\s*$/i;

function isRecordEnd(reader: LineReader): boolean {
  return reader.text.startsWith('$$$$', reader.lineStart);
}

/** Leaves out the records that hold nothing but their "$$$$". */
function listRecords(text: string): SdRecord[] {
  const reader = new LineReader(text, 'MOL');
  const records: SdRecord[] = [];
  while (reader.advanceLine()) {
    const record = { title: reader.getLine().trim(), precedingLineCount: reader.lineNumber - 1 };
    let lineCount = 0;
    do {
      if (reader.hasToken()) lineCount++;
    } while (!isRecordEnd(reader) && reader.advanceLine());
    if (lineCount > 1) records.push(record);
  }
  return records;
}

function createRecordReader(text: string, precedingLineCount: number): LineReader {
  const reader = new LineReader(text, 'MOL');
  for (let count = 0; count < precedingLineCount; count++) reader.advanceLine();
  return reader;
}

/** Files from before 1992 have no version tag; their counts line is the fourth. */
function countHeaderLines(reader: LineReader): number {
  for (let count = 0; count <= MAX_HEADER_LINE_COUNT && reader.advanceLine(); count++) {
    if (VERSION_PATTERN.test(reader.getLine())) return count;
  }
  return HEADER_LINE_COUNT;
}

/** In a drawing, a label such as "Ph" or "OMe" stands for atoms that the file lacks. "OH", "C1" and "a" do not. */
function assertNoAbbreviations(atoms: Molfile['atoms']): void {
  for (const { element, alias } of atoms) {
    if (!alias || !/^([int]-?)?[A-Z]/.test(alias.text)) continue;
    const letters = alias.text.replace(/[^A-Za-z]/g, '');
    if ([element, `${element}H`, `H${element}`].includes(letters)) continue;
    const label = shortenValue(alias.text);
    throw createFileError(alias, 'mol-abbreviation', `label "${label}" abbreviates a group of atoms`, { label });
  }
}

function parseMolfile(text: string, precedingLineCount = 0): Molfile {
  const reader = createRecordReader(text, precedingLineCount);
  const header = Array.from({ length: countHeaderLines(createRecordReader(text, precedingLineCount)) }, () =>
    reader.advanceLine() ? reader.getLine() : '',
  );
  if (!reader.advanceLine()) throw createTruncationError(reader, 'the atom and bond counts');
  const { atoms, bonds } = /V3000/i.test(reader.getLine()) ? parseV3000(reader) : parseV2000(reader);
  if (atoms.length === 0) throw createNoAtomsError('MOL');

  // A planar molecule has a real geometry at z = 0, which only the header's dimension code tells from a drawing.
  const isDeclared3d = /3D/i.test(header[header.length - 2] ?? '');
  const hasZeroAxis = (axis: number): boolean => atoms.every(({ position }) => position[axis] === 0);
  const isFlat = hasZeroAxis(2) && (!isDeclared3d || (atoms.length > 1 && hasZeroAxis(0) && hasZeroAxis(1)));
  if (isFlat) assertNoAbbreviations(atoms);
  return { title: header.length >= HEADER_LINE_COUNT ? header[0].trim() : '', isFlat, atoms, bonds };
}

/** A bond that is listed twice counts once. */
function listCovalentBonds({ atoms, bonds }: Molfile): MolfileBond[] {
  const pairKeys = new Set<number>();
  return bonds.filter(({ first, second, type }) => {
    const key = Math.min(first, second) * atoms.length + Math.max(first, second);
    if (type === HYDROGEN_BOND_TYPE || pairKeys.has(key)) return false;
    pairKeys.add(key);
    return true;
  });
}

function convertToStructure(molfile: Molfile): Structure {
  const bonds = listCovalentBonds(molfile);
  const orders = kekulizeBonds(
    molfile.atoms,
    bonds.map(({ first, second, type }) => ({
      first,
      second,
      order: (type === 2 || type === 3 ? type : 1) as BondOrder,
      isAromatic: type === AROMATIC_BOND_TYPE,
    })),
  );
  return createMolecule(
    molfile.atoms.map(({ element, position, charge }, index) => ({ ...createSite(index, element, position), charge })),
    bonds.map(({ first, second }, index) => createBond(index, first, second, orders[index])),
  );
}

/** Returns the molecule of a molfile with its coordinates as written. */
export function readMolecule(text: string): Structure {
  return convertToStructure(parseMolfile(text));
}

export function readMol(text: string, { partIndex = 0 }: ReadOptions = {}): FileContent {
  const records = listRecords(text);
  const molfile = parseMolfile(text, records[partIndex]?.precedingLineCount);
  const fitsV2000 = Math.max(molfile.atoms.length, molfile.bonds.length) <= MAX_V2000_COUNT;
  return {
    structure: convertToStructure(molfile),
    title: molfile.title,
    parts: { kind: 'record', titles: records.map(({ title }) => title) },
    hasBonds: molfile.bonds.length > 0 || molfile.isFlat,
    flatMolfile: molfile.isFlat && fitsV2000 ? formatMolfile(addStatedHydrogens(molfile)) : undefined,
    notices: molfile.isFlat && !fitsV2000 ? [{ code: 'drawing-kept-flat' }] : [],
  };
}
