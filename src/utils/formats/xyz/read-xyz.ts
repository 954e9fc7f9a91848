/** XYZ and extended XYZ, with any number of frames. */
import { IDENTITY_MATRIX, mapRows, type Matrix3 } from '../../geometry/matrix';
import { ZERO_VECTOR, type Vector3 } from '../../geometry/vector';
import { convertFixedAxes } from '../../structure/fixed-axes';
import type { AxisFlags } from '../../structure/types';
import { findElement } from '../../tables/elements';
import { buildStructure, type AtomList } from '../atom-list';
import { assertCellUsable, completeCell } from '../crystal/file-cell';
import { parseElementSymbol } from '../text/element-symbol';
import { isTrueFlag } from '../text/fields';
import { assertSiteCount, createFileError, createNoAtomsError, createValueError } from '../text/file-error';
import { LineReader } from '../text/line-reader';
import { parseNumber } from '../text/number';
import { TrajectoryEncoder } from '../trajectory';
import type { FileContent, ImportNotice, ReadOptions } from '../types';
import { NUCLEAR_CHARGE_HEADER, parseCommentLine, PLAIN_HEADER, type FrameHeader } from './comment-line';
import { findSpecies } from './occupancies';

interface Frame extends AtomList {
  readonly comment: string;
}

/** "H 0 0 0" and a line break. */
const MIN_ATOM_LINE_LENGTH = 8;
const HEAD_LENGTH = 2000;
const COUNT_LINE_PATTERN = /^\s*\d+(\s+[^\s\d+.-].*)?\s*$/;

export function isAtomLine(line: string): boolean {
  const [symbol, ...values] = line.trim().split(/\s+/, 4);
  return (
    values.length === 3 &&
    parseElementSymbol(symbol) !== null &&
    values.every((value) => !Number.isNaN(parseNumber(value)))
  );
}

function createCountError(reader: LineReader, atomCount: number): Error {
  const message = `the atom lines do not match the declared atom count ${atomCount}; the file may be truncated`;
  return createFileError(reader, 'file-atom-count-mismatch', message, { atomCount });
}

/** ASE's `vec_cell` option lists the periodic vectors after the atoms, as VEC1 to VEC3. */
function readTrailingVectors(reader: LineReader): Matrix3 | null {
  const vectors: Vector3[] = [];
  while (reader.advanceLine()) {
    if (reader.readToken() !== `VEC${vectors.length + 1}`) {
      reader.repeatLine();
      break;
    }
    vectors.push(reader.readVector('a cell vector'));
  }
  return vectors.length === 0 ? null : mapRows(IDENTITY_MATRIX, (_, axis) => vectors[axis] ?? ZERO_VECTOR);
}

function readAtoms(reader: LineReader, atomCount: number, header: FrameHeader): AtomList {
  const { columns } = header;
  const elements = new Array<string>(atomCount);
  const positions = new Float64Array(3 * atomCount);
  const fixedFlags = columns.includes('mobility') ? Array.from({ length: atomCount }, (): boolean[] => []) : [];
  const occupancyTokens: string[] = [];
  for (let index = 0; index < atomCount; index++) {
    if (!reader.advanceToContentLine()) throw createCountError(reader, atomCount);
    for (let column = 0; column < columns.length; column++) {
      const role = columns[column];
      if (role === 'element') {
        elements[index] = reader.readElement();
      } else if (role === 'position') {
        positions[3 * index] = reader.readNumber('an x coordinate');
        positions[3 * index + 1] = reader.readNumber('a y coordinate');
        positions[3 * index + 2] = reader.readNumber('a z coordinate');
      } else if (role === 'ignored') {
        reader.skipToken();
      } else if (role === 'occupancy') {
        occupancyTokens.push(reader.readToken());
      } else {
        fixedFlags[index].push(!isTrueFlag(reader.readToken()));
      }
    }
  }
  const vectors = header.vectors ?? readTrailingVectors(reader);
  const cell = vectors && completeCell(vectors, header.periodicity, positions);
  if (cell) assertCellUsable(cell.vectors, atomCount);
  // One flag stands for all three coordinates.
  const fixedAxes = fixedFlags.map(([x, y = x, z = x]): AxisFlags | null =>
    cell && header.isMobilityCartesian && (x !== y || x !== z)
      ? convertFixedAxes([x, y, z], IDENTITY_MATRIX, cell.vectors)
      : [x, y, z],
  );
  const species = cell
    ? occupancyTokens.map((token, index) => findSpecies(elements[index], token, header.speciesTable))
    : [];
  return { elements, positions, cell, fixedAxes, species };
}

/** The reader is on the frame's count line. */
function readFrame(reader: LineReader, plainHeader: FrameHeader): Frame {
  const atomCount = reader.readInteger('an atom count');
  if (atomCount === 0) throw createNoAtomsError('XYZ');
  if (atomCount < 0) throw createValueError(reader, 'an atom count', String(atomCount));
  reader.assertCountFits(atomCount, MIN_ATOM_LINE_LENGTH, 'atoms');
  assertSiteCount(atomCount);
  reader.requireLine('a comment line');
  const comment = reader.getLine().trim();
  const header = parseCommentLine(reader, plainHeader);
  const { elements, positions, cell, fixedAxes, species } = readAtoms(reader, atomCount, header);
  return { elements, positions, cell, fixedAxes, species, comment };
}

/** Coordinates copied from a paper have no count and no comment. */
function readHeaderlessAtoms(text: string, plainHeader: FrameHeader): AtomList {
  const lineCounter = new LineReader(text, 'XYZ');
  let atomCount = 0;
  while (lineCounter.advanceToContentLine()) atomCount++;
  assertSiteCount(atomCount);
  return readAtoms(new LineReader(text, 'XYZ'), atomCount, plainHeader);
}

/** Moves to the next count line. Returns false at the end of the frames, with a notice if other text follows. */
function findNextFrame(reader: LineReader, atomCount: number, notices: ImportNotice[]): boolean {
  let firstOtherLine = 0;
  while (reader.advanceToContentLine()) {
    const line = reader.getLine();
    if (COUNT_LINE_PATTERN.test(line) && firstOtherLine === 0) return true;
    // ORCA separates frames with ">".
    if (line.trim() === '>') continue;
    if (isAtomLine(line)) throw createCountError(reader, atomCount);
    firstOtherLine ||= reader.lineNumber;
  }
  if (firstOtherLine > 0) notices.push({ code: 'trailing-text', details: { line: firstOtherLine } });
  return false;
}

function haveSameAtoms(first: Frame, second: Frame): boolean {
  return (
    first.elements.length === second.elements.length &&
    first.elements.every((element, index) => element === second.elements[index]) &&
    (first.cell === null) === (second.cell === null)
  );
}

function getTitle({ comment }: Frame): string {
  return /\S=|^jmolscript:/.test(comment) ? '' : comment;
}

/** LAMMPS, and OVITO after it, write atom types, which look like atomic numbers, unless they are told the elements. */
function hasAtomTypes(text: string): boolean {
  const [, comment = '', atomLine = ''] = text.slice(0, HEAD_LENGTH).trimStart().split(/\r*\n/);
  return /Atoms\. Timestep:|species:S:1/.test(comment) && /^[\s\d.e+-]+$/.test(atomLine);
}

function hasNuclearCharge(atomLine: string): boolean {
  const [symbol, ...values] = atomLine.trim().split(/\s+/, 5);
  return values.length === 4 && parseNumber(values[0]) === findElement(parseElementSymbol(symbol) ?? '')?.number;
}

/** Returns the columns of frames that do not declare theirs, judged by the first atoms. */
function choosePlainHeader(text: string): FrameHeader {
  const lines = text.slice(0, HEAD_LENGTH).split(/[\r\n]+/);
  const atomLines = (text.length > HEAD_LENGTH ? lines.slice(0, -1) : lines).filter(isAtomLine);
  return atomLines.length > 0 && atomLines.every(hasNuclearCharge) ? NUCLEAR_CHARGE_HEADER : PLAIN_HEADER;
}

export function readXyz(text: string, { partIndex = 0, reportProgress }: ReadOptions = {}): FileContent {
  const reader = new LineReader(text, 'XYZ');
  if (!reader.advanceToContentLine()) throw createNoAtomsError('XYZ');
  const plainHeader = choosePlainHeader(text);
  if (isAtomLine(reader.getLine())) return { structure: buildStructure(readHeaderlessAtoms(text, plainHeader)) };

  const firstFrame = readFrame(reader, plainHeader);
  const notices: ImportNotice[] = [];
  const titles: string[] = [];
  let selectedFrame = firstFrame;
  let encoder: TrajectoryEncoder | null = new TrajectoryEncoder(
    firstFrame.elements,
    firstFrame.cell?.periodicity ?? null,
  );
  for (let frame = firstFrame; ; frame = readFrame(reader, plainHeader)) {
    // Frames with other atoms are a collection of structures, such as a training set, and not a trajectory.
    if (encoder && !haveSameAtoms(firstFrame, frame)) encoder = null;
    encoder?.addFrame(frame.positions, frame.cell?.vectors ?? null);
    if (titles.length === partIndex) selectedFrame = frame;
    titles.push(getTitle(frame));
    reportProgress?.({ fraction: reader.position / text.length });
    if (!findNextFrame(reader, frame.elements.length, notices)) break;
  }

  if (hasAtomTypes(text)) notices.push({ code: 'lammps-atom-types' });
  const obliqueCount = selectedFrame.fixedAxes.filter((flags) => flags === null).length;
  if (obliqueCount > 0) notices.push({ code: 'oblique-constraints', details: { count: obliqueCount } });
  return {
    structure: buildStructure(selectedFrame),
    title: getTitle(selectedFrame),
    dataset: encoder && encoder.frameCount > 1 ? encoder.buildDataset() : undefined,
    parts: encoder ? undefined : { kind: 'structure', titles },
    notices,
  };
}
