/**
 * The choice among the conventional cells of a low-symmetry group that the band-path table assumes. Hinuma, Pizzi,
 * Kumagai, Oba and Tanaka, Comput. Mater. Sci. 128, 140 (2017). Each function returns a change of basis M of
 * determinant +1, with standard vectors = M · vectors.
 */
import { computeReciprocalVectors } from '../../geometry/cell';
import {
  computeDeterminant,
  IDENTITY_MATRIX,
  invertMatrix,
  mapRows,
  multiplyMatrices,
  scaleMatrix,
  transposeMatrix,
  type Matrix3,
} from '../../geometry/matrix';
import { computeDotProduct, computeLength, scaleVector, type Vector3 } from '../../geometry/vector';
import { findMinimumBy } from '../../numbers';
import { findReducedBasis, sortByLength } from '../../symmetry/lattice-basis';
import { findShortestMonoclinicAxes } from '../../symmetry/monoclinic-cell';
import type { SpaceGroupSetting } from '../../symmetry/space-groups';

/** Orthorhombic groups by the axis permutations that keep their symbol. */
const GROUPS_WITH_FREE_AXES = [16, 19, 22, 23, 24, 47, 48, 69, 70, 71, 73];
const GROUPS_WITH_CYCLIC_AXES = [61];
const GROUPS_WITH_FREE_A_B = [
  17, 18, 20, 21, 25, 27, 32, 34, 35, 37, 42, 43, 44, 45, 49, 50, 55, 56, 58, 59, 65, 66, 67, 68, 72, 74,
];
const CYCLIC_ORDERS = [
  [0, 1, 2],
  [1, 2, 0],
  [2, 0, 1],
];
const ALL_ORDERS = [...CYCLIC_ORDERS, [1, 0, 2], [0, 2, 1], [2, 1, 0]];

/** A product of reciprocal vectors, in 1/Å², below which their angle counts as obtuse. */
const RIGHT_ANGLE_TOLERANCE = 1e-10;

function makeRightHanded(matrix: Matrix3): Matrix3 {
  return scaleMatrix(matrix, Math.sign(computeDeterminant(matrix)));
}

function permuteRows(matrix: Matrix3, order: readonly number[]): Matrix3 {
  return mapRows(matrix, (_, index) => matrix[order[index]]);
}

function listAllowedOrders(groupNumber: number): number[][] {
  if (GROUPS_WITH_FREE_AXES.includes(groupNumber)) return ALL_ORDERS;
  if (GROUPS_WITH_CYCLIC_AXES.includes(groupNumber)) return CYCLIC_ORDERS;
  return ALL_ORDERS.filter(([a, , c]) => c === 2 && (a === 0 || GROUPS_WITH_FREE_A_B.includes(groupNumber)));
}

/** The shortest a, then the shortest b. */
function findOrthorhombicAxes(vectors: Matrix3, groupNumber: number): Matrix3 {
  const lengths = vectors.map(computeLength);
  const [order] = [...listAllowedOrders(groupNumber)].sort(
    (first, second) => lengths[first[0]] - lengths[second[0]] || lengths[first[1]] - lengths[second[1]],
  );
  return makeRightHanded(permuteRows(IDENTITY_MATRIX, order));
}

/** Unique axis b, β > 90°, and the shortest a and c that keep the centering or the glide direction. */
function findMonoclinicAxes(vectors: Matrix3, setting: SpaceGroupSetting): Matrix3 {
  const { a, c, isBetaAcute } = findShortestMonoclinicAxes(vectors, setting);
  return makeRightHanded([isBetaAcute ? scaleVector(a, -1) : a, [0, 1, 0], c]);
}

/** For each axis, the scalar product of the other two vectors. */
function computeCrossTerms([a, b, c]: Matrix3): Vector3 {
  return [computeDotProduct(b, c), computeDotProduct(c, a), computeDotProduct(a, b)];
}

/** Whether signs can be chosen so that the three angles of `vectors` are all acute. */
export function hasAcuteAngles(vectors: Matrix3): boolean {
  const terms = computeCrossTerms(vectors);
  return terms.every((term) => Math.abs(term) > RIGHT_ANGLE_TOLERANCE) && terms[0] * terms[1] * terms[2] > 0;
}

/** The reduced reciprocal cell, with |a*·b*| the smallest product and its angles all acute or all obtuse. */
function findTriclinicAxes(vectors: Matrix3): Matrix3 {
  const reciprocalVectors = computeReciprocalVectors(vectors);
  const getTerms = (basis: Matrix3): Vector3 => computeCrossTerms(multiplyMatrices(basis, reciprocalVectors));
  const [first, second, third] = sortByLength(findReducedBasis(reciprocalVectors), reciprocalVectors);
  const cyclicBases = CYCLIC_ORDERS.map((order) => permuteRows([first, second, third], order));
  const basis = findMinimumBy(cyclicBases, (candidate) => Math.abs(getTerms(candidate)[2]));
  // c* keeps its sign; the signs of a* and b* set their products with it, which are the two largest.
  const requiredSign = hasAcuteAngles(multiplyMatrices(basis, reciprocalVectors)) ? 1 : -1;
  const [termBC, termCA] = getTerms(basis);
  const signs = [termCA * requiredSign < 0 ? -1 : 1, termBC * requiredSign < 0 ? -1 : 1, 1];
  const signedBasis = makeRightHanded(mapRows(basis, (row, axis) => scaleVector(row, signs[axis])));
  return transposeMatrix(invertMatrix(signedBasis));
}

/** `vectors` is a right-handed conventional cell in the standard `setting`. */
export function findStandardAxes(vectors: Matrix3, setting: SpaceGroupSetting): Matrix3 {
  if (setting.crystalSystem === 'triclinic') return findTriclinicAxes(vectors);
  if (setting.crystalSystem === 'monoclinic') return findMonoclinicAxes(vectors, setting);
  return setting.crystalSystem === 'orthorhombic' ? findOrthorhombicAxes(vectors, setting.number) : IDENTITY_MATRIX;
}
