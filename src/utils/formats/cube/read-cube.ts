/**
 * Gaussian cube files: two comment lines, the atom count and origin, three axes, the atoms, an orbital header if the
 * atom count is negative, and then the values. Lengths are in bohr, or in Å if a voxel count is negative.
 */
import { computeDeterminant, scaleMatrix, type Matrix3 } from '../../geometry/matrix';
import { AXES, computeLength, mapVector, scaleVector, type Vector3 } from '../../geometry/vector';
import type { ProgressReporter } from '../../jobs/types';
import { encodeCube } from '../../orbitals/dataset-encoding';
import { countPoints, type GridGeometry } from '../../orbitals/grid';
import { ANGSTROMS_PER_BOHR } from '../../orbitals/units';
import { createMolecule, createSite } from '../../structure/structure';
import type { Site } from '../../structure/types';
import { assertSiteCount, createFileError, createNoAtomsError, createValueError } from '../text/file-error';
import { LineReader } from '../text/line-reader';
import { parseNumber } from '../text/number';
import type { FileContent, ReadOptions } from '../types';

const MAX_FIELD_COUNT = 10_000;
const MAX_FLOAT32 = 3.4e38;
const MAX_DESCRIPTION_LENGTH = 200;
const POINTS_PER_PROGRESS_REPORT = 65_536;
/** A digit and a separator. */
const MIN_VALUE_LENGTH = 2;
const COUNT_LINE_PATTERN = /^\s*-?\d+\s+[-+.\d]/;

interface CubeHeader {
  readonly description: string;
  readonly atomCount: number;
  readonly hasOrbitalHeader: boolean;
  readonly valuesPerPoint: number;
  readonly angstromsPerUnit: number;
  readonly geometry: GridGeometry;
}

function readComment(reader: LineReader): string {
  reader.requireLine('a comment line');
  return reader.getLine().trim();
}

/** Either comment may be blank, so blank lines before them are counted only where the atom count comes late. */
function readComments(reader: LineReader): string[] {
  const comments = [readComment(reader), readComment(reader)];
  reader.requireContentLine('an atom count');
  while (comments.includes('') && !COUNT_LINE_PATTERN.test(reader.getLine())) {
    comments.splice(comments.indexOf(''), 1);
    comments.push(reader.getLine().trim());
    reader.requireContentLine('an atom count');
  }
  return comments;
}

function readAxis(reader: LineReader): { signedCount: number; step: Vector3 } {
  reader.requireContentLine('a grid axis');
  const signedCount = reader.readInteger('a voxel count');
  if (signedCount === 0) throw createValueError(reader, 'a voxel count other than zero', '0');
  return { signedCount, step: reader.readVector('a voxel step') };
}

function assertIndependentAxes(reader: LineReader, axes: Matrix3): void {
  const lengthProduct = axes.reduce((product, step) => product * computeLength(step), 1);
  if (Math.abs(computeDeterminant(axes)) > 1e-6 * lengthProduct) return;
  throw createFileError(reader, 'cube-degenerate-axes', 'voxel steps span no volume');
}

function readHeader(reader: LineReader): CubeHeader {
  const comments = readComments(reader);
  const signedAtomCount = reader.readInteger('an atom count');
  const origin = reader.readVector('a coordinate of the origin');
  const valuesPerPoint = reader.hasToken() ? Math.max(1, reader.readInteger('the number of values per point')) : 1;
  const axisRows = AXES.map(() => readAxis(reader));
  const angstromsPerUnit = axisRows.some(({ signedCount }) => signedCount < 0) ? 1 : ANGSTROMS_PER_BOHR;
  const axes = scaleMatrix([axisRows[0].step, axisRows[1].step, axisRows[2].step], angstromsPerUnit);
  assertIndependentAxes(reader, axes);
  return {
    description: comments.filter(Boolean).join(' · ').slice(0, MAX_DESCRIPTION_LENGTH),
    atomCount: Math.abs(signedAtomCount),
    hasOrbitalHeader: signedAtomCount < 0,
    valuesPerPoint,
    angstromsPerUnit,
    geometry: {
      dimensions: mapVector(AXES, (axis) => Math.abs(axisRows[axis].signedCount)),
      origin: scaleVector(origin, angstromsPerUnit),
      axes,
    },
  };
}

/** Ghost atoms, which have atomic number 0, are left out. */
function readSites(reader: LineReader, { atomCount, angstromsPerUnit }: CubeHeader): Site[] {
  assertSiteCount(atomCount);
  const sites: Site[] = [];
  for (let index = 0; index < atomCount; index++) {
    reader.requireContentLine('an atom');
    const atomicNumber = reader.readToken();
    const element = parseNumber(atomicNumber) === 0 ? null : reader.parseElement(atomicNumber);
    // The nuclear charge comes first, but some programs omit it.
    const numbers = reader.readVector('a coordinate');
    const position: Vector3 = reader.hasToken() ? [numbers[1], numbers[2], reader.readNumber('a coordinate')] : numbers;
    if (element) sites.push(createSite(sites.length, element, scaleVector(position, angstromsPerUnit)));
  }
  if (sites.length === 0) throw createNoAtomsError(reader.formatName);
  return sites;
}

function readOrbitalNumbers(reader: LineReader): number[] {
  reader.requireContentLine('the number of orbitals');
  const orbitalCount = reader.readInteger('the number of orbitals');
  if (orbitalCount < 1) throw createValueError(reader, 'at least one orbital', String(orbitalCount));
  reader.assertCountFits(orbitalCount, MIN_VALUE_LENGTH, 'orbitals');
  return Array.from({ length: orbitalCount }, () => reader.readNumberAcrossLines('an orbital number'));
}

/** The fields are interleaved: the file lists all of their values at one point, then at the next. */
function readFieldValues(
  reader: LineReader,
  fieldCount: number,
  pointCount: number,
  reportProgress?: ProgressReporter,
): Float32Array[] {
  if (fieldCount > MAX_FIELD_COUNT) {
    throw createValueError(reader, `at most ${MAX_FIELD_COUNT} values per point`, String(fieldCount));
  }
  reader.assertCountFits(fieldCount * pointCount, MIN_VALUE_LENGTH, 'grid values');
  const fieldValues = Array.from({ length: fieldCount }, () => new Float32Array(pointCount));
  for (let pointIndex = 0; pointIndex < pointCount; pointIndex++) {
    if (pointIndex % POINTS_PER_PROGRESS_REPORT === 0) reportProgress?.({ fraction: pointIndex / pointCount });
    for (let fieldIndex = 0; fieldIndex < fieldCount; fieldIndex++) {
      const value = reader.readNumberAcrossLines('a grid value');
      if (Math.abs(value) > MAX_FLOAT32) throw createValueError(reader, 'a grid value below 3e38', String(value));
      fieldValues[fieldIndex][pointIndex] = value;
    }
  }
  return fieldValues;
}

/** Further numbers mean that the header does not describe the values, which would then be assigned to the wrong points. */
function assertEndOfValues(reader: LineReader, valueCount: number): void {
  const hasMoreText = reader.hasToken() || reader.advanceToContentLine();
  if (!hasMoreText || Number.isNaN(parseNumber(reader.readToken()))) return;
  const message = `grid continues after the ${valueCount} values that the header declares`;
  throw createFileError(reader, 'cube-extra-values', message, { valueCount });
}

export function readCube(text: string, { reportProgress }: ReadOptions = {}): FileContent {
  const reader = new LineReader(text, 'Cube');
  const header = readHeader(reader);
  const { description, geometry } = header;
  const molecule = createMolecule(readSites(reader, header), []);
  const orbitalNumbers = header.hasOrbitalHeader ? readOrbitalNumbers(reader) : [];
  if (!header.hasOrbitalHeader) reader.readTokens();
  const fieldCount = orbitalNumbers.length || header.valuesPerPoint;
  const pointCount = countPoints(geometry.dimensions);
  const fieldValues = readFieldValues(reader, fieldCount, pointCount, reportProgress);
  assertEndOfValues(reader, fieldCount * pointCount);
  const hasFurtherData = reader.advanceToContentLine();
  return {
    structure: molecule,
    dataset: encodeCube({ molecule, description, geometry, fieldValues, orbitalNumbers }),
    notices: hasFurtherData ? [{ code: 'cube-first-grid-only' }] : [],
  };
}
