/** moyo can return any a and c that fit a monoclinic setting, such as a = 26 Å and β = 170° for gypsum. */
import { computeDeterminant, multiplyMatrices, multiplyVectorMatrix, type Matrix3 } from '../geometry/matrix';
import { addVectors, computeDotProduct, scaleVector, subtractVectors, type Vector3 } from '../geometry/vector';
import { findReducedBasis, sortByLength } from './lattice-basis';
import type { GroupIdentification } from './moyo';
import { getSetting, type SpaceGroupSetting } from './space-groups';

const isOdd = (value: number): boolean => value % 2 !== 0;
const isCentered = ({ centering }: SpaceGroupSetting): boolean => centering.length > 1;
const hasGlide = ({ hmShort }: SpaceGroupSetting): boolean => hmShort.endsWith('c');

/** Returns the shortest a and c that keep the standard `setting`, as coefficients of the conventional `vectors`. */
export function findShortestMonoclinicAxes(
  vectors: Matrix3,
  setting: SpaceGroupSetting,
): { a: Vector3; c: Vector3; isBetaAcute: boolean } {
  // The three shortest directions of the a–c plane have the three parities of a, c and a + c.
  const [u, , v] = findReducedBasis(vectors);
  const rows = sortByLength([u, v, addVectors(u, v), subtractVectors(u, v)], vectors).slice(0, 3);
  // C centering fixes the parity of a, and in a primitive cell the glide fixes that of c.
  const isAFixed = isCentered(setting);
  const isCFixed = !isAFixed && hasGlide(setting);
  const aIndex = rows.findIndex((row) => (isAFixed ? !isOdd(row[2]) : !isCFixed || isOdd(row[0])));
  const cIndex = rows.findIndex((row, index) => index !== aIndex && (!isCFixed || !isOdd(row[0])));
  const [a, c] = [rows[aIndex], rows[cIndex]];
  return {
    a,
    c,
    isBetaAcute: computeDotProduct(multiplyVectorMatrix(a, vectors), multiplyVectorMatrix(c, vectors)) > 0,
  };
}

/** Returns `group` with the shortest a and c that keep its setting, and β ≥ 90°. `vectors` is the analyzed cell. */
export function reduceMonoclinicCell(vectors: Matrix3, group: GroupIdentification): GroupIdentification {
  const setting = getSetting(group.hallNumber);
  if (setting.crystalSystem !== 'monoclinic') return group;
  const axes = findShortestMonoclinicAxes(multiplyMatrices(group.conventionalMatrix, vectors), setting);
  const { a } = axes;
  const c = scaleVector(axes.c, axes.isBetaAcute ? -1 : 1);
  const b: Vector3 = [0, computeDeterminant([a, [0, 1, 0], c]), 0];
  const conventionalMatrix = multiplyMatrices([a, b, c], group.conventionalMatrix);
  // With a + c as the new c, the glide at y = 0 becomes an n glide, and the c glide lies at y = 1/4.
  const originShift = isCentered(setting) && hasGlide(setting) && isOdd(c[0]) ? 0.25 : 0;
  const origin = addVectors(group.origin, multiplyVectorMatrix([originShift, originShift, 0], conventionalMatrix));
  return { ...group, conventionalMatrix, origin };
}
