import { splitAdjacentFields } from '../text/fields';
import { createValueError } from '../text/file-error';
import type { LineReader } from '../text/line-reader';
import { ZERO_VALENCE_CODE, type ConnectionTable, type MolfileAtom, type MolfileBond } from './molfile';

const FIELD_WIDTH = 3;
const DOUBLET_CHARGE_CODE = 4;
const DOUBLET_RADICAL = 2;
/** Parity, hydrogen count and stereo care lie between the charge and the valence. */
const SKIPPED_FIELD_COUNT = 3;

/**
 * Reads the first `count` three-column integers of the line. They run together from 100 on ("101102  1"), and an
 * editor may have replaced the padding, so tokens are split from the right where they are too long.
 */
function readIntegerFields(reader: LineReader, count: number, expected: string): number[] {
  const fields: number[] = [];
  while (fields.length < count && reader.hasToken()) {
    const token = reader.readToken();
    if (!/^\d+$/.test(token)) throw createValueError(reader, expected, token);
    fields.push(...splitAdjacentFields(token, FIELD_WIDTH).map(Number));
  }
  return fields;
}

function readAtom(reader: LineReader): MolfileAtom {
  const position = reader.readVector('a coordinate');
  const symbol = reader.readToken();
  if (/^[\d.+-]/.test(symbol)) throw createValueError(reader, 'an element symbol', symbol);
  const element = reader.parseElement(symbol);
  // The mass difference comes next, then the charge: codes 1 to 7 are +3 to −3.
  reader.skipToken();
  const code = Number(reader.readToken());
  const charge = code >= 1 && code <= 7 ? 4 - Math.round(code) : 0;
  for (let count = 0; count < SKIPPED_FIELD_COUNT; count++) reader.skipToken();
  const valenceCode = Number(reader.readToken());
  const valence = valenceCode > 0 ? valenceCode % ZERO_VALENCE_CODE : undefined;
  return { element, position, charge, radical: code === DOUBLET_CHARGE_CODE ? DOUBLET_RADICAL : 0, valence };
}

function readBond(reader: LineReader, atomCount: number): MolfileBond {
  const [first, second, type, stereo = 0] = readIntegerFields(reader, 4, 'a bond');
  if (type === undefined || first === second || [first, second].some((atom) => atom < 1 || atom > atomCount)) {
    throw createValueError(reader, `a bond between two of the ${atomCount} atoms`, reader.getLine().trim());
  }
  return { first: first - 1, second: second - 1, type, stereo };
}

function readAlias(reader: LineReader, atom: MolfileAtom | undefined): void {
  reader.requireLine('the label of an atom');
  if (atom)
    atom.alias = { formatName: reader.formatName, lineNumber: reader.lineNumber, text: reader.getLine().trim() };
}

/** The first "M  CHG" or "M  RAD" line replaces all charges and radicals of the atom block. */
function readProperties(reader: LineReader, atoms: readonly MolfileAtom[]): void {
  let hasReplacedAtomBlock = false;
  for (;;) {
    reader.requireLine('"M  END"');
    if (/^\s*(M\s+END|\$\$\$\$|>)/i.test(reader.getLine())) return;
    const name = `${reader.readToken()} ${reader.readToken()}`.toUpperCase();
    if (/^A \d+$/.test(name)) readAlias(reader, atoms[Number(name.slice(2)) - 1]);
    if (name !== 'M CHG' && name !== 'M RAD') continue;
    if (!hasReplacedAtomBlock) for (const atom of atoms) atom.charge = atom.radical = 0;
    hasReplacedAtomBlock = true;
    reader.skipToken();
    while (reader.hasToken()) {
      const atomNumber = reader.readInteger('an atom number');
      const atom = atoms[atomNumber - 1];
      if (!atom) throw createValueError(reader, 'an atom number', String(atomNumber));
      atom[name === 'M CHG' ? 'charge' : 'radical'] = reader.readInteger('a charge or spin state');
    }
  }
}

/** The reader is on the counts line. */
export function parseV2000(reader: LineReader): ConnectionTable {
  const [atomCount, bondCount] = readIntegerFields(reader, 2, 'the atom and bond counts');
  if (bondCount === undefined) throw createValueError(reader, 'the atom and bond counts', reader.getLine().trim());
  const atoms = Array.from({ length: atomCount }, () => {
    reader.requireContentLine(`${atomCount} atoms`);
    return readAtom(reader);
  });
  const bonds = Array.from({ length: bondCount }, () => {
    reader.requireContentLine(`${bondCount} bonds`);
    return readBond(reader, atomCount);
  });
  readProperties(reader, atoms);
  return { atoms, bonds };
}
