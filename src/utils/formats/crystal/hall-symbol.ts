/** Generates a space group from its Hall symbol, in any setting: International Tables B, Section A1.4.2.3. */
import { IDENTITY_MATRIX, invertMatrix, mapRows, multiplyMatrixVector } from '../../geometry/matrix';
import { addVectors, mapVector, scaleVector, ZERO_VECTOR, type Vector3 } from '../../geometry/vector';
import { parseOperation, tryParseOperation, type SymmetryOperation } from '../../symmetry/operation';
import { composeOperations, generateGroup } from './operation-set';

export const CENTERING_OPERATIONS: Readonly<Record<string, readonly string[]>> = {
  p: [],
  a: ['x,y+1/2,z+1/2'],
  b: ['x+1/2,y,z+1/2'],
  c: ['x+1/2,y+1/2,z'],
  i: ['x+1/2,y+1/2,z+1/2'],
  r: ['x+2/3,y+1/3,z+1/3'],
  f: ['x,y+1/2,z+1/2', 'x+1/2,y,z+1/2'],
};

/** About z. The keys ' and " are the face diagonals and * is the body diagonal. */
const ROTATIONS: Readonly<Record<string, string>> = {
  '1': 'x,y,z',
  '2': '-x,-y,z',
  '3': '-y,x-y,z',
  '4': '-y,x,z',
  '6': 'x-y,x,z',
  "'": '-y,-x,-z',
  '"': 'y,x,-z',
  '*': 'z,x,y',
};

const TRANSLATIONS: Readonly<Record<string, Vector3>> = {
  a: [1 / 2, 0, 0],
  b: [0, 1 / 2, 0],
  c: [0, 0, 1 / 2],
  n: [1 / 2, 1 / 2, 1 / 2],
  u: [1 / 4, 0, 0],
  v: [0, 1 / 4, 0],
  w: [0, 0, 1 / 4],
  d: [1 / 4, 1 / 4, 1 / 4],
};

const SYMBOL_PATTERN = /^(-?)([pabcirf])([^(]+)(?:\((.+)\))?$/;
const GENERATOR_PATTERN = /^(-?)([12346])([1-5]?)([xyz]?)(['"*]?)([abcnuvwd]*)$/;

/** The direction that a generator has where the symbol gives none. */
function getDefaultDirection(index: number, order: string, previousOrder: string): string {
  if (index === 1 && order === '2') return previousOrder === '2' || previousOrder === '4' ? 'x' : "'";
  return index === 2 && order === '3' ? '*' : 'z';
}

function parseGenerators(terms: readonly string[]): SymmetryOperation[] | null {
  const generators: SymmetryOperation[] = [];
  let previousOrder = '';
  let axis = 2;
  for (const [index, term] of terms.entries()) {
    const match = GENERATOR_PATTERN.exec(term);
    if (!match) return null;
    const [, sign, order, screw, axisLetter, diagonal, letters] = match;
    const direction = diagonal || axisLetter || getDefaultDirection(index, order, previousOrder);
    const isDiagonal = direction in ROTATIONS;
    // A face diagonal is perpendicular to the axis before it.
    if (axisLetter || !isDiagonal) axis = 'xyz'.indexOf(axisLetter || direction);
    const { rotation } = parseOperation(ROTATIONS[isDiagonal ? direction : order]);
    const shift = 2 - axis;
    const screwTranslation = scaleVector(IDENTITY_MATRIX[axis], Number(screw) / Number(order));
    generators.push({
      rotation: mapRows(rotation, (row, rowIndex) =>
        mapVector(row, (_, column) => (sign ? -1 : 1) * rotation[(rowIndex + shift) % 3][(column + shift) % 3]),
      ),
      translation: [...letters].map((letter) => TRANSLATIONS[letter]).reduce(addVectors, screwTranslation),
    });
    previousOrder = order;
  }
  return generators;
}

/** Reads "x,y+1/4,z", or an origin shift in twelfths such as "0 0 4". Returns null for other text with commas. */
function parseBasisChange(text: string): SymmetryOperation | null {
  if (text.includes(',')) return tryParseOperation(text);
  const twelfths = text.trim().split(/\s+/).map(Number);
  return { rotation: IDENTITY_MATRIX, translation: mapVector(ZERO_VECTOR, (_, axis) => twelfths[axis] / 12) };
}

function transformGenerators(generators: readonly SymmetryOperation[], change: SymmetryOperation): SymmetryOperation[] {
  const rotation = invertMatrix(change.rotation);
  const inverse = { rotation, translation: scaleVector(multiplyMatrixVector(rotation, change.translation), -1) };
  // In a larger cell the old lattice translations are centering operations.
  const latticeTranslations = IDENTITY_MATRIX.map((translation) => ({ rotation: IDENTITY_MATRIX, translation }));
  return [...generators, ...latticeTranslations].map((generator) =>
    composeOperations(composeOperations(change, generator), inverse),
  );
}

/** Returns null if `symbol` is not a Hall symbol. */
export function parseHallSymbol(symbol: string): SymmetryOperation[] | null {
  const match = SYMBOL_PATTERN.exec(symbol.toLowerCase().replace(/_/g, ' ').trim());
  const rotations = match && parseGenerators(match[3].trim().split(/\s+/));
  if (!match || !rotations) return null;
  const [, inversionSign, lattice, , basisChange] = match;
  const generators = [
    ...rotations,
    ...[...(inversionSign ? ['-x,-y,-z'] : []), ...CENTERING_OPERATIONS[lattice]].map(parseOperation),
  ];
  if (!basisChange) return generateGroup(generators);
  const change = parseBasisChange(basisChange);
  return change && generateGroup(transformGenerators(generators, change));
}
