import { assertSiteCount, createValueError } from '../text/file-error';
import type { LineReader } from '../text/line-reader';
import type { ConnectionTable, MolfileAtom, MolfileBond } from './molfile';

/** As in V2000. It bounds the hydrogens that one atom can add to a drawing. */
const MAX_VALENCE = 14;
const PREFIX_PATTERN = /^\s*M\s+V30\s/i;
/** The V2000 stereo code of each CFG value of a single bond. */
const STEREO_CODES = [0, 1, 4, 6];
const CROSSED_DOUBLE_BOND = 3;

/** Reads the next "M  V30" line with its continuation lines, and returns its fields. */
function readFields(reader: LineReader): string[] {
  let text = '';
  for (;;) {
    reader.requireContentLine('"M  V30 END CTAB"');
    const line = reader.getLine().trimEnd();
    if (!PREFIX_PATTERN.test(line)) throw createValueError(reader, 'a line that starts with "M  V30"', line);
    const content = line.replace(PREFIX_PATTERN, '');
    if (!content.endsWith('-')) return (text + content).trim().split(/\s+/);
    text += content.slice(0, -1);
  }
}

function getOption(fields: readonly string[], name: string): number {
  const field = fields.find((candidate) => candidate.toUpperCase().startsWith(`${name}=`));
  return Number.parseInt(field?.slice(name.length + 1) ?? '', 10) || 0;
}

function parseAtom(reader: LineReader, fields: readonly string[]): MolfileAtom {
  const parseCoordinate = (index: number): number => reader.parseNumber(fields[index] ?? '', 'a coordinate');
  // 0 means that no valence is stated, and −1 a valence of zero.
  const valenceCode = getOption(fields, 'VAL');
  if (valenceCode > MAX_VALENCE)
    throw createValueError(reader, `a valence of at most ${MAX_VALENCE}`, String(valenceCode));
  return {
    element: reader.parseElement(fields[1] ?? ''),
    position: [parseCoordinate(2), parseCoordinate(3), parseCoordinate(4)],
    charge: getOption(fields, 'CHG'),
    radical: getOption(fields, 'RAD'),
    valence: valenceCode === 0 ? undefined : Math.max(valenceCode, 0),
  };
}

function parseBond(reader: LineReader, fields: readonly string[], indicesById: Map<string, number>): MolfileBond {
  const first = indicesById.get(fields[2]);
  const second = indicesById.get(fields[3]);
  if (first === undefined || second === undefined || first === second) {
    throw createValueError(reader, 'a bond between two listed atoms', fields.join(' '));
  }
  const type = reader.parseNumber(fields[1], 'a bond type');
  const configuration = getOption(fields, 'CFG');
  const stereo = type === 2 && configuration === 2 ? CROSSED_DOUBLE_BOND : (STEREO_CODES[configuration] ?? 0);
  return { first, second, type, stereo };
}

/** The reader is on the line that ends with "V3000". */
export function parseV3000(reader: LineReader): ConnectionTable {
  const atoms: MolfileAtom[] = [];
  const bonds: MolfileBond[] = [];
  const indicesById = new Map<string, number>();
  let declaredCounts = '';
  let section = '';
  for (;;) {
    const fields = readFields(reader);
    const [keyword, name = ''] = fields.slice(0, 2).map((field) => field.toUpperCase());
    if (keyword === 'END' && name === 'CTAB') break;
    if (keyword === 'BEGIN' || keyword === 'END') {
      section = keyword === 'BEGIN' ? name : '';
    } else if (keyword === 'COUNTS') {
      assertSiteCount(reader.parseNumber(name, 'an atom count'));
      declaredCounts = `${fields[1]} atoms and ${fields[2]} bonds`;
    } else if (section === 'ATOM') {
      indicesById.set(fields[0], atoms.length);
      assertSiteCount(atoms.push(parseAtom(reader, fields)));
    } else if (section === 'BOND') {
      bonds.push(parseBond(reader, fields, indicesById));
    }
  }
  const counts = `${atoms.length} atoms and ${bonds.length} bonds`;
  if (declaredCounts !== '' && counts !== declaredCounts) throw createValueError(reader, declaredCounts, counts);
  return { atoms, bonds };
}
