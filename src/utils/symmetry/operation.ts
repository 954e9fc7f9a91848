import { captureDomainError, DomainError } from '../errors';
import { multiplyMatrixVector, type Matrix3 } from '../geometry/matrix';
import { addVectors, type Vector3 } from '../geometry/vector';

/** Maps a fractional position x to rotation · x + translation. */
export interface SymmetryOperation {
  readonly rotation: Matrix3;
  readonly translation: Vector3;
}

const TERM_PATTERN = /^([+-]?)(?:(\d+\.?\d*|\.\d+)(?:\/(\d+))?\*?)?([xyz])?$/;

/** Returns the coefficients of x, y and z and the constant, or null if `text` is not a linear expression. */
function parseComponent(text: string): number[] | null {
  const coefficients = [0, 0, 0, 0];
  for (const term of text.split(/(?=[+-])/)) {
    const [, sign, numerator, denominator, variable] = TERM_PATTERN.exec(term) ?? [];
    if (!numerator && !variable) return null;
    const value = Number(numerator ?? 1) / Number(denominator ?? 1);
    coefficients[variable ? 'xyz'.indexOf(variable) : 3] += sign === '-' ? -value : value;
  }
  return coefficients;
}

/** Parses coordinate triplets such as "-y, x-y, 1/3+z". */
export function parseOperation(text: string): SymmetryOperation {
  const components = text.toLowerCase().replace(/\s/g, '').split(',').map(parseComponent);
  const [x, y, z] = components;
  if (components.length !== 3 || !x || !y || !z) {
    throw new DomainError('invalid-symmetry-operation', `invalid symmetry operation "${text}"`, { operation: text });
  }
  return {
    rotation: [
      [x[0], x[1], x[2]],
      [y[0], y[1], y[2]],
      [z[0], z[1], z[2]],
    ],
    translation: [x[3], y[3], z[3]],
  };
}

export function applyOperation({ rotation, translation }: SymmetryOperation, position: Vector3): Vector3 {
  return addVectors(multiplyMatrixVector(rotation, position), translation);
}

/** Returns null where `parseOperation` throws. */
export function tryParseOperation(text: string): SymmetryOperation | null {
  const operation = captureDomainError(() => parseOperation(text));
  return operation instanceof DomainError ? null : operation;
}
