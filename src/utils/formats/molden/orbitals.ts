import type { ProgressReporter } from '../../jobs/types';
import { ELECTRONVOLTS_PER_HARTREE } from '../../orbitals/units';
import type { MolecularOrbital, OrbitalLevel } from '../../orbitals/wavefunction';
import { createFileError, createTruncationError, createValueError } from '../text/file-error';
import type { LineReader } from '../text/line-reader';
import { advanceInSection } from './sections';

const MAX_FUNCTION_COUNT = 50_000;
const MAX_ORBITAL_COUNT = 20_000;
/** Sparse coefficients are stored in full, so the file's size alone does not bound them. */
const MAX_COEFFICIENT_COUNT = 16_000_000;
const MAX_SYMMETRY_LENGTH = 12;
const DEFAULT_LEVEL: OrbitalLevel = { energyEv: 0, occupation: 0, spin: 'alpha', symmetry: '' };

export function assertCoefficientCount(reader: LineReader, orbitalCount: number, functionCount: number): void {
  if (orbitalCount <= MAX_ORBITAL_COUNT && orbitalCount * functionCount <= MAX_COEFFICIENT_COUNT) return;
  const message = `${orbitalCount} orbitals of ${functionCount} basis functions exceed the limit of ${MAX_ORBITAL_COUNT} orbitals or ${MAX_COEFFICIENT_COUNT} coefficients`;
  throw createFileError(reader, 'molden-too-many-orbitals', message);
}

/** Coefficient lines start with a digit, and keyword lines with a letter. */
function isAtKeyword({ text, position }: LineReader): boolean {
  return text[position] > '9';
}

/** Reads a line such as "Ene= -0.52". Unknown keywords are ignored. */
function readKeyword(reader: LineReader): Partial<OrbitalLevel> {
  const match = /^([^=]*)=(.*)$/.exec(reader.getLine());
  if (!match) throw createValueError(reader, 'Ene=, Spin=, Occup= or a coefficient', reader.getLine().trim());
  const keyword = match[1].trim().toLowerCase();
  const value = match[2].trim();
  if (keyword.startsWith('ene'))
    return { energyEv: reader.parseNumber(value, 'an energy') * ELECTRONVOLTS_PER_HARTREE };
  if (keyword.startsWith('occ')) return { occupation: reader.parseNumber(value, 'an occupation') };
  if (keyword.startsWith('spin')) return { spin: /^b/i.test(value) ? 'beta' : 'alpha' };
  return keyword.startsWith('sym') ? { symmetry: value.replace(/\s+/g, ' ').slice(0, MAX_SYMMETRY_LENGTH) } : {};
}

function readFunctionNumber(reader: LineReader, previousNumber: number): number {
  // Beyond 999 functions, the three-column field of some programs overflows to asterisks.
  const hasOverflowed = reader.text[reader.position] === '*';
  if (hasOverflowed) reader.skipToken();
  const number = hasOverflowed ? previousNumber + 1 : reader.readInteger('a basis function number');
  if (number >= 1 && number <= MAX_FUNCTION_COUNT) return number;
  throw createValueError(reader, 'a basis function number', String(number));
}

/** Each orbital's `coefficients` end at the last one that the file lists for it. */
export function readOrbitals(reader: LineReader, reportProgress?: ProgressReporter): MolecularOrbital[] {
  const orbitals: MolecularOrbital[] = [];
  const buffer = new Float32Array(MAX_FUNCTION_COUNT);
  let listsEveryCoefficient = true;
  let hasLine = advanceInSection(reader);
  while (hasLine) {
    let level = DEFAULT_LEVEL;
    for (; hasLine && isAtKeyword(reader); hasLine = advanceInSection(reader)) {
      level = { ...level, ...readKeyword(reader) };
    }
    if (!hasLine) throw createTruncationError(reader, 'orbital coefficients');
    let length = 0;
    let listedCount = 0;
    for (; hasLine && !isAtKeyword(reader); hasLine = advanceInSection(reader)) {
      const number = readFunctionNumber(reader, length);
      buffer[number - 1] = reader.readNumber('a coefficient');
      length = Math.max(length, number);
      listedCount++;
    }
    const isShorterThanAllOthers =
      orbitals.length > 1 && listsEveryCoefficient && length < orbitals[0].coefficients.length;
    if (!hasLine && isShorterThanAllOthers && listedCount === length) {
      throw createTruncationError(reader, `coefficient ${length + 1} of the last orbital`);
    }
    orbitals.push({ ...level, coefficients: buffer.slice(0, length) });
    listsEveryCoefficient &&= listedCount === orbitals[0].coefficients.length;
    buffer.fill(0, 0, length);
    assertCoefficientCount(reader, orbitals.length, length);
    reportProgress?.({ fraction: reader.position / reader.text.length });
  }
  return orbitals;
}
