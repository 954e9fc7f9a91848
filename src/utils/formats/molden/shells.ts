import { SHELL_LETTERS } from '../../orbitals/angular';
import type { Shell } from '../../orbitals/basis';
import { createFileError, createValueError } from '../text/file-error';
import type { LineReader } from '../text/line-reader';
import { parseNumber } from '../text/number';
import { advanceInSection } from './sections';

const MAX_SHELL_COUNT = 5_000;
const MAX_PRIMITIVE_COUNT = 100;

/** A shell as [GTO] lists it. Its center and whether it is spherical come from other sections. */
export interface ListedShell extends Pick<Shell, 'angularMomentum' | 'exponents' | 'coefficients'> {
  readonly atomNumber: number;
  readonly lineNumber: number;
}

function parseAngularMomenta(reader: LineReader, label: string): number[] {
  const letters = label.toLowerCase();
  const angularMomenta = (letters === 'sp' ? ['s', 'p'] : [letters]).map((letter) => SHELL_LETTERS.indexOf(letter));
  if (angularMomenta.includes(-1)) throw createValueError(reader, 'a shell type: s, sp, p, d, f, g or h', label);
  return angularMomenta;
}

/** Reads the rest of a shell's header and its primitives. An sp shell gives two shells. */
function readShell(reader: LineReader, label: string, atomNumber: number): ListedShell[] {
  const { lineNumber } = reader;
  const angularMomenta = parseAngularMomenta(reader, label);
  const primitiveCount = reader.readInteger('the number of primitives');
  if (primitiveCount < 1 || primitiveCount > MAX_PRIMITIVE_COUNT) {
    throw createValueError(reader, `1 to ${MAX_PRIMITIVE_COUNT} primitives`, String(primitiveCount));
  }
  // Programs that do not use the scale factor write 1, 0 or nothing.
  const scale = (reader.hasToken() && reader.readNumber('a scale factor')) || 1;
  const exponents: number[] = [];
  const columns = angularMomenta.map((): number[] => []);
  for (let index = 0; index < primitiveCount; index++) {
    reader.requireContentLine('an exponent');
    const exponent = reader.readNumber('an exponent');
    if (exponent <= 0) throw createValueError(reader, 'a positive exponent', String(exponent));
    exponents.push(exponent * scale * scale);
    for (const column of columns) column.push(reader.readNumber('a contraction coefficient'));
  }
  // General contractions are written with zeros for the primitives that a shell lacks.
  return columns.map((column, index) => ({
    atomNumber,
    lineNumber,
    angularMomentum: angularMomenta[index],
    exponents: exponents.filter((_, primitiveIndex) => column[primitiveIndex] !== 0),
    coefficients: column.filter((coefficient) => coefficient !== 0),
  }));
}

export function readShells(reader: LineReader): ListedShell[] {
  const shells: ListedShell[] = [];
  let atomNumber: number | undefined;
  while (advanceInSection(reader)) {
    const token = reader.readToken();
    if (Number.isInteger(parseNumber(token))) atomNumber = parseNumber(token);
    else if (atomNumber === undefined) throw createValueError(reader, 'an atom number', token);
    else shells.push(...readShell(reader, token, atomNumber));
    if (shells.length > MAX_SHELL_COUNT) {
      const message = `basis has more than ${MAX_SHELL_COUNT} shells`;
      throw createFileError(reader, 'molden-basis-too-large', message, { limit: MAX_SHELL_COUNT });
    }
  }
  return shells;
}
