/** Recognizes a file by its content. The name is only a hint, since Android often delivers none. */
import { LineReader } from './text/line-reader';
import { parseNumber } from './text/number';
import type { FileFormat } from './types';
import { isAtomLine } from './xyz/read-xyz';

const FORMATS_BY_EXTENSION = new Map<string, FileFormat>([
  ['cif', 'cif'],
  ['mcif', 'cif'],
  ['mmcif', 'cif'],
  ['xyz', 'xyz'],
  ['extxyz', 'xyz'],
  ['mol', 'mol'],
  ['sdf', 'mol'],
  ['sd', 'mol'],
  ['pdb', 'pdb'],
  ['ent', 'pdb'],
  ['vasp', 'poscar'],
  ['poscar', 'poscar'],
  ['cub', 'cube'],
  ['cube', 'cube'],
  ['molden', 'molden'],
]);

const KEYWORDS: readonly { format: FileFormat; pattern: RegExp }[] = [
  { format: 'molden', pattern: /\[(?:molden format|atoms)\]/ },
  { format: 'cif', pattern: /_cell[._]length_a|_atom_site[._]|data_\S*[ \t]*[\r\n]+[ \t]*(?:#|_|loop_)/ },
  { format: 'pdb', pattern: /(?:ATOM|HETATM)[ \t]*[\d*]+[ \t].*\d\.\d/ },
  { format: 'mol', pattern: /M[ \t]+END/ },
];
const KEYWORD_PATTERN = new RegExp(
  `^[ \\t]*(?:${KEYWORDS.map(({ pattern }) => `(${pattern.source})`).join('|')})`,
  'im',
);

const HEAD_LINE_COUNT = 9;
const MAX_HEAD_LINE_LENGTH = 2000;
/** The header of a large PDB entry, or the text of a paper in a CIF, can come before the first keyword. */
const SEARCH_LENGTH = 2_000_000;

function listHeadLines(text: string): string[] {
  const reader = new LineReader(text, '');
  return Array.from({ length: HEAD_LINE_COUNT }, () =>
    reader.advanceLine() ? reader.getColumns(0, MAX_HEAD_LINE_LENGTH) : '',
  );
}

function countLeadingNumbers(line: string): number {
  const tokens = line.split(/\s+/);
  const index = tokens.findIndex((token) => Number.isNaN(parseNumber(token)));
  return index < 0 ? tokens.length : index;
}

/** A scale factor and three lattice vectors, after a title that may be blank. */
function isPoscar(lines: readonly string[]): boolean {
  const numberCounts = lines.map(countLeadingNumbers);
  return [1, lines.findIndex(Boolean) + 1].some((index) =>
    /^[13],3,3,3$/.test(numberCounts.slice(index, index + 4).join()),
  );
}

/** After two titles and any blank lines: an origin, three axes and an atom, each of which starts with an integer. */
function isCube(lines: readonly string[]): boolean {
  return [2, 3, 4].some((index) => {
    const headerLines = lines.slice(index, index + 5);
    return (
      /^[45],4,4,4,5$/.test(headerLines.map(countLeadingNumbers).join()) &&
      headerLines.every((line) => /^-?\d+\s/.test(line))
    );
  });
}

/** A count, a comment and an atom. */
function isXyz(lines: readonly string[]): boolean {
  const [countLine = '', comment = '', atomLine = ''] = lines.slice(lines.findIndex(Boolean));
  return /^\d+(\s+\D.*)?$/.test(countLine) && (isAtomLine(atomLine) || /properties=/i.test(comment));
}

/** Recognizes the formats that have a fixed layout at the top, whatever their titles say. */
function detectByLayout(lines: readonly string[]): FileFormat | null {
  if (isPoscar(lines)) return 'poscar';
  if (isCube(lines)) return 'cube';
  if (isXyz(lines)) return 'xyz';
  return lines.some((line) => /^\d+\s[\s\d]*\d\s*V[23]000$/i.test(line)) ? 'mol' : null;
}

/** Uses the first line that only one format has. */
function detectByKeyword(text: string): FileFormat | null {
  const match = KEYWORD_PATTERN.exec(text);
  return match && KEYWORDS[match.slice(1).findIndex(Boolean)].format;
}

function findFormatByName(fileName: string): FileFormat | null {
  const name = fileName.toLowerCase();
  const extension = name.slice(name.lastIndexOf('.') + 1);
  return FORMATS_BY_EXTENSION.get(extension) ?? (/poscar|contcar|xdatcar/.test(name) ? 'poscar' : null);
}

/** Returns null for text of no known format. A damaged file is recognized by its name, so that its reader can name the fault. */
export function detectFormat(text: string, fileName: string): FileFormat | null {
  const lines = listHeadLines(text);
  const firstLine = lines.find(Boolean) ?? '';
  return (
    detectByLayout(lines) ??
    detectByKeyword(text.slice(0, SEARCH_LENGTH)) ??
    (isAtomLine(firstLine) && /^[a-z]/i.test(firstLine) ? 'xyz' : null) ??
    findFormatByName(fileName) ??
    (/^\d+$/.test(firstLine) && lines.slice(2).some((line) => /^\S+(\s+-?\d*\.\d+){3}/.test(line)) ? 'xyz' : null)
  );
}
