/** POSCAR, CONTCAR and XDATCAR of VASP 4, 5 and 6. */
import { computeCellVolume, FULL_PERIODICITY } from '../../geometry/cell';
import { IDENTITY_MATRIX, mapRows, multiplyMatrices, type Matrix3 } from '../../geometry/matrix';
import { sumValues } from '../../numbers';
import type { AxisFlags } from '../../structure/types';
import { buildStructure, type AtomList } from '../atom-list';
import { assertCellUsable } from '../crystal/file-cell';
import { parseElementSymbol } from '../text/element-symbol';
import { isTrueFlag } from '../text/fields';
import { assertSiteCount, createFileError, createNoAtomsError, createValueError } from '../text/file-error';
import { LineReader } from '../text/line-reader';
import { parseNumber } from '../text/number';
import { TrajectoryEncoder } from '../trajectory';
import type { FileContent, ReadOptions } from '../types';

interface Header {
  readonly title: string;
  readonly vectors: Matrix3;
  /** Scales Cartesian coordinates. */
  readonly scaling: Matrix3;
  readonly atomCount: number;
  /** By atom. Null where a VASP 4 file does not name the elements in its title. */
  readonly elements: readonly string[] | null;
  /** False in VASP 4. */
  readonly hasSymbolLine: boolean;
}

/** "0 0 0" and a line break. */
const MIN_POSITION_LINE_LENGTH = 6;
const FRAME_LINE_PATTERN = /^\s*\w+\s+configuration\s*=/i;

/** Returns the tokens of the current line before any comment. */
function readFields(reader: LineReader): string[] {
  return reader.getLine().split(/[!#]/, 1)[0].split(/\s+/).filter(Boolean);
}

function readLeadingNumbers(reader: LineReader): number[] {
  const numbers = readFields(reader).map(parseNumber);
  const endIndex = numbers.findIndex(Number.isNaN);
  return endIndex < 0 ? numbers : numbers.slice(0, endIndex);
}

function readCell(reader: LineReader): Pick<Header, 'vectors' | 'scaling'> {
  reader.requireContentLine('a scale factor');
  const factors = readLeadingNumbers(reader);
  if (factors.length === 0) throw createValueError(reader, 'a scale factor', reader.readToken());
  const unscaledVectors = mapRows(IDENTITY_MATRIX, () => {
    reader.requireContentLine('a lattice vector');
    return reader.readVector('a lattice vector');
  });
  // A negative factor is the cell's volume; three factors scale x, y and z.
  const factor = factors[0] < 0 ? Math.cbrt(-factors[0] / computeCellVolume(unscaledVectors)) : factors[0];
  const [x, y, z] = factors.length >= 3 ? factors : [factor, factor, factor];
  const scaling: Matrix3 = [
    [x, 0, 0],
    [0, y, 0],
    [0, 0, z],
  ];
  return { vectors: multiplyMatrices(unscaledVectors, scaling), scaling };
}

/** By convention, a VASP 4 title lists the elements: "Sr Ti O" or "SrTiO3". */
function findTitleElements(title: string, speciesCount: number): string[] | null {
  const words = title.split(/\s+/);
  const candidates = [words.slice(0, speciesCount), words[0].split(/(?=[A-Z])/)];
  for (const tokens of candidates) {
    const elements = tokens.flatMap((token) => (/^[A-Z]/i.test(token) ? (parseElementSymbol(token) ?? []) : []));
    if (elements.length === speciesCount && tokens.length === speciesCount) return elements;
  }
  return null;
}

/** The reader is on the title or, without one, the scale factor. VASP wraps symbols and counts after 20 species. */
function readHeader(reader: LineReader, hasTitle: boolean): Header {
  const title = hasTitle ? reader.getLine().trim() : '';
  if (!hasTitle) reader.repeatLine();
  const cell = readCell(reader);
  const symbols: string[] = [];
  reader.requireContentLine('the atom counts');
  while (readLeadingNumbers(reader).length === 0) {
    symbols.push(...readFields(reader).map((field) => reader.parseElement(field)));
    reader.requireContentLine('the atom counts');
  }
  const counts = readLeadingNumbers(reader);
  while (counts.length < symbols.length) {
    reader.requireContentLine('the atom counts');
    const moreCounts = readLeadingNumbers(reader);
    if (moreCounts.length === 0) throw createValueError(reader, 'one atom count for each element', reader.getLine());
    counts.push(...moreCounts);
  }
  const hasValidCounts = counts.every((count) => Number.isInteger(count) && count >= 0);
  if (!hasValidCounts || (symbols.length > 0 && counts.length > symbols.length)) {
    throw createValueError(reader, 'one atom count for each element', reader.getLine().trim());
  }
  const atomCount = sumValues(counts);
  if (atomCount === 0) throw createNoAtomsError('POSCAR');
  reader.assertCountFits(atomCount, MIN_POSITION_LINE_LENGTH, 'atoms');
  assertSiteCount(atomCount);
  assertCellUsable(cell.vectors, atomCount);
  const species = symbols.length > 0 ? symbols : findTitleElements(title, counts.length);
  const elements = species?.flatMap((element, index) => Array<string>(counts[index]).fill(element)) ?? null;
  return { ...cell, title, atomCount, elements, hasSymbolLine: symbols.length > 0 };
}

/** Some programs name the element after the coordinates. That is surer than a title, which may be free text. */
function readTrailingElement(reader: LineReader, titleElement: string | undefined): string {
  // Flags that remain without "Selective dynamics" are not tritium and fluorine.
  const text = reader
    .readTokens()
    .join(' ')
    .replace(/^[TF] [TF] [TF]\b/i, '');
  const element = parseElementSymbol(/(?:^|[\s!#])([A-Z]\S*)/i.exec(text)?.[1] ?? '') ?? titleElement;
  if (element) return element;
  throw createFileError(reader, 'file-missing-elements', 'VASP 4 file names no elements in its title or atom lines');
}

/** The reader is on the line that says Direct or Cartesian. */
function readPositions(reader: LineReader, header: Header, isSelective: boolean): AtomList {
  const isCartesian = /^\s*[ck]/i.test(reader.getLine());
  const [[ax, ay, az], [bx, by, bz], [cx, cy, cz]] = isCartesian ? header.scaling : header.vectors;
  const positions = new Float64Array(3 * header.atomCount);
  const fixedAxes: (AxisFlags | null)[] = [];
  const trailingElements: string[] = [];
  for (let index = 0; index < header.atomCount; index++) {
    reader.requireContentLine(`the positions of ${header.atomCount} atoms`);
    const u = reader.readNumber('a coordinate');
    const v = reader.readNumber('a coordinate');
    const w = reader.readNumber('a coordinate');
    positions[3 * index] = u * ax + v * bx + w * cx;
    positions[3 * index + 1] = u * ay + v * by + w * cy;
    positions[3 * index + 2] = u * az + v * bz + w * cz;
    if (isSelective) {
      // The flags refer to the lattice vectors, also where the positions are Cartesian.
      const [a, b, c] = [reader.readToken(), reader.readToken(), reader.readToken()];
      fixedAxes.push(c === '' ? null : [!isTrueFlag(a), !isTrueFlag(b), !isTrueFlag(c)]);
    }
    if (!header.hasSymbolLine) trailingElements.push(readTrailingElement(reader, header.elements?.[index]));
  }
  const cell = { vectors: header.vectors, periodicity: FULL_PERIODICITY };
  const elements = header.hasSymbolLine && header.elements ? header.elements : trailingElements;
  return { elements, positions, cell, fixedAxes };
}

/** An XDATCAR of a changing cell repeats the header before each frame. */
function readLaterFrames(
  reader: LineReader,
  firstHeader: Header,
  firstFrame: AtomList,
  hasFrameLines: boolean,
  options: ReadOptions,
): TrajectoryEncoder {
  const encoder = new TrajectoryEncoder(firstFrame.elements, FULL_PERIODICITY);
  encoder.addFrame(firstFrame.positions, firstHeader.vectors);
  let header = firstHeader;
  while (reader.advanceToContentLine()) {
    if (!hasFrameLines) {
      if (readLeadingNumbers(reader).length < 3) break;
      reader.repeatLine();
    } else if (!FRAME_LINE_PATTERN.test(reader.getLine())) {
      header = readHeader(reader, firstHeader.title !== '');
      if (header.atomCount !== firstHeader.atomCount) {
        throw createValueError(reader, `${firstHeader.atomCount} atoms in every frame`, String(header.atomCount));
      }
      reader.requireContentLine('"Direct configuration="');
    }
    encoder.addFrame(readPositions(reader, header, false).positions, header.vectors);
    options.reportProgress?.({ fraction: reader.position / reader.text.length });
  }
  return encoder;
}

export function readPoscar(text: string, options: ReadOptions = {}): FileContent {
  const reader = new LineReader(text, 'POSCAR');
  reader.requireContentLine('a title');
  // After blank lines, a number is the scale factor of a file whose title is blank.
  const header = readHeader(reader, reader.lineNumber === 1 || readLeadingNumbers(reader).length === 0);
  reader.requireLine('"Direct" or "Cartesian"');
  const isSelective = /^\s*s/i.test(reader.getLine());
  if (isSelective) reader.requireLine('"Direct" or "Cartesian"');
  if (readLeadingNumbers(reader).length > 0) {
    throw createValueError(reader, '"Direct" or "Cartesian"', reader.getLine().trim());
  }
  const hasFrameLines = FRAME_LINE_PATTERN.test(reader.getLine());
  // Early versions of VASP 5 start each frame with a blank line.
  const hasFrames = hasFrameLines || (!isSelective && reader.getLine().trim() === '');
  const firstFrame = readPositions(reader, header, isSelective);
  const encoder = hasFrames ? readLaterFrames(reader, header, firstFrame, hasFrameLines, options) : null;
  return {
    structure: buildStructure(firstFrame),
    title: header.title === 'unknown system' ? '' : header.title,
    dataset: encoder && encoder.frameCount > 1 ? encoder.buildDataset() : undefined,
  };
}
