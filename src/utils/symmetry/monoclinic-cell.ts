/** moyo can return any a and c that fit a monoclinic setting, such as a = 26 Å and β = 170° for gypsum. */
import { computeDeterminant, multiplyMatrices, multiplyVectorMatrix, type Matrix3 } from '../geometry/matrix';
import {
  addVectors,
  computeDotProduct,
  computeLength,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../geometry/vector';
import { findReducedBasis } from './lattice-basis';
import type { GroupIdentification } from './moyo';
import { getSetting } from './space-groups';

const isOdd = (value: number): boolean => value % 2 !== 0;

/** Returns `group` with the shortest a and c that keep its setting, and β ≥ 90°. `vectors` is the analyzed cell. */
export function reduceMonoclinicCell(vectors: Matrix3, group: GroupIdentification): GroupIdentification {
  const { crystalSystem, centering, hmShort } = getSetting(group.hallNumber);
  if (crystalSystem !== 'monoclinic') return group;
  const isCentered = centering.length > 1;
  const hasGlide = hmShort.endsWith('c');
  const conventionalVectors = multiplyMatrices(group.conventionalMatrix, vectors);
  const getVector = (row: Vector3): Vector3 => multiplyVectorMatrix(row, conventionalVectors);

  // The three shortest directions of the a–c plane have the three parities of a, c and a + c.
  const [first, , second] = findReducedBasis(conventionalVectors);
  const rows = [first, second, addVectors(first, second), subtractVectors(first, second)]
    .sort((row, other) => computeLength(getVector(row)) - computeLength(getVector(other)))
    .slice(0, 3);
  // C centering fixes the parity of a, and in a primitive cell the glide fixes that of c.
  const aIndex = rows.findIndex((row) => (isCentered ? !isOdd(row[2]) : !hasGlide || isOdd(row[0])));
  const cIndex = rows.findIndex((row, index) => index !== aIndex && (isCentered || !hasGlide || !isOdd(row[0])));
  const a = rows[aIndex];
  const c = scaleVector(rows[cIndex], computeDotProduct(getVector(a), getVector(rows[cIndex])) > 0 ? -1 : 1);
  const b: Vector3 = [0, computeDeterminant([a, [0, 1, 0], c]), 0];
  const conventionalMatrix = multiplyMatrices([a, b, c], group.conventionalMatrix);
  // With a + c as the new c, the glide at y = 0 becomes an n glide, and the c glide lies at y = 1/4.
  const originShift = isCentered && hasGlide && isOdd(c[0]) ? 0.25 : 0;
  const origin = addVectors(group.origin, multiplyVectorMatrix([originShift, originShift, 0], conventionalMatrix));
  return { ...group, conventionalMatrix, origin };
}
