import { computeReciprocalVectors } from '../geometry/cell';
import { multiplyVectorMatrix, type Matrix3 } from '../geometry/matrix';
import { computeDistance, computeDotProduct, computeLength, mapVector, type Vector3 } from '../geometry/vector';
import type { SceneBounds } from './types';

export interface Box {
  readonly minimum: Vector3;
  readonly maximum: Vector3;
}

const UNIT_BOX: Box = { minimum: [0, 0, 0], maximum: [1, 1, 1] };

/** Along an axis with more vacuum than this, the view fits the atoms and a margin instead of the whole cell. */
const BOX_VACUUM = { maxFittedAngstrom: 10, marginAngstrom: 3 };
/** The same for a slab: a cell with more vacuum than this along one axis only. */
const SLAB_VACUUM = { maxFittedAngstrom: 5, marginAngstrom: 1.5 };

/** Returns the box around a flat x, y, z array, or the origin if it is empty. */
export function measureBox(points: Float32Array): Box {
  let [minX, minY, minZ] = [Infinity, Infinity, Infinity];
  let [maxX, maxY, maxZ] = [-Infinity, -Infinity, -Infinity];
  for (let index = 0, length = points.length; index < length; index += 3) {
    const x = points[index];
    const y = points[index + 1];
    const z = points[index + 2];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
    if (z < minZ) minZ = z;
    if (z > maxZ) maxZ = z;
  }
  if (minX > maxX) return { minimum: [0, 0, 0], maximum: [0, 0, 0] };
  return { minimum: [minX, minY, minZ], maximum: [maxX, maxY, maxZ] };
}

function listCorners({ minimum, maximum }: Box): Vector3[] {
  return Array.from({ length: 8 }, (_, bits) =>
    mapVector(minimum, (value, axis) => ((bits >> axis) & 1 ? maximum[axis] : value)),
  );
}

function listCellCorners(vectors: Matrix3, fractionalBox: Box): Vector3[] {
  return listCorners(fractionalBox).map((corner) => multiplyVectorMatrix(corner, vectors));
}

/** Returns the fractional box of the cell without the vacuum of a slab, or of a molecule in a large cell. */
function trimVacuum(vectors: Matrix3, atomBox: Box): Box {
  const corners = listCorners(atomBox);
  const axes = computeReciprocalVectors(vectors).map((reciprocal) => {
    const fractions = corners.map((corner) => computeDotProduct(corner, reciprocal));
    const [low, high] = [Math.min(...fractions), Math.max(...fractions)];
    const fractionPerAngstrom = computeLength(reciprocal);
    return { low, high, fractionPerAngstrom, vacuumAngstrom: (1 - (high - low)) / fractionPerAngstrom };
  });
  const isSlab = axes.filter(({ vacuumAngstrom }) => vacuumAngstrom > SLAB_VACUUM.maxFittedAngstrom).length === 1;
  const { maxFittedAngstrom, marginAngstrom } = isSlab ? SLAB_VACUUM : BOX_VACUUM;
  const [a, b, c] = axes.map(({ low, high, fractionPerAngstrom, vacuumAngstrom }) => {
    if (vacuumAngstrom <= maxFittedAngstrom) return [0, 1];
    const margin = marginAngstrom * fractionPerAngstrom;
    return [Math.max(low - margin, 0), Math.min(high + margin, 1)];
  });
  return { minimum: [a[0], b[0], c[0]], maximum: [a[1], b[1], c[1]] };
}

export function computeBounds(
  atomCenters: Float32Array,
  padding: number,
  vectors: Matrix3 | null,
  guideCorners: readonly Vector3[],
): SceneBounds {
  const atomBox = measureBox(atomCenters);
  const cellCorners = vectors ? listCellCorners(vectors, UNIT_BOX) : [];
  const fittedCorners =
    vectors && atomCenters.length > 0 ? listCellCorners(vectors, trimVacuum(vectors, atomBox)) : cellCorners;
  const outerPoints = [atomBox.minimum, atomBox.maximum, ...cellCorners, ...guideCorners];
  const { minimum, maximum } = measureBox(new Float32Array(outerPoints.flat()));
  const center = mapVector(minimum, (value, axis) => (value + maximum[axis]) / 2);
  return {
    pointSets: [atomCenters, new Float32Array([...fittedCorners, ...guideCorners].flat())],
    padding,
    center,
    radius: computeDistance(center, maximum) + padding,
  };
}
