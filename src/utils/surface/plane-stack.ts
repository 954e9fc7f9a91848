/** A crystal as an infinite stack of atomic planes, in a Cartesian frame whose z axis is the surface normal. */
import { buildCellVectors, computeCellParameters, computeReciprocalVectors, wrapCoordinate } from '../geometry/cell';
import { reduceIndices } from '../geometry/coprime-indices';
import {
  invertMatrix,
  multiplyMatrices,
  multiplyMatrixVector,
  multiplyVectorMatrix,
  type Matrix3,
} from '../geometry/matrix';
import {
  addVectors,
  computeCentroid,
  computeDistance,
  computeDotProduct,
  computeLength,
  scaleVector,
  type Vector3,
} from '../geometry/vector';
import { isNearInteger } from '../numbers';
import type { Crystal, Site } from '../structure/types';
import { getSetting, listOperations } from '../symmetry/space-groups';
import { buildPrimitiveCell } from '../symmetry/standard-cells';
import type { SymmetryDataset } from '../symmetry/symmetry-dataset';
import { findSurfaceBasis } from './miller-indices';
import { findRigidGroups } from './rigid-groups';

export interface AtomicPlane {
  /** In Å. A molecule or polyatomic ion belongs, whole, to the plane of its centroid. */
  readonly height: number;
  /** With Cartesian positions. */
  readonly sites: readonly Site[];
}

export interface PlaneStack {
  /** The primitive surface cell in the xy plane, and the translation to the next lattice plane. */
  readonly vectors: Matrix3;
  /** The planes of one translation, from the bottom up. */
  readonly planes: readonly AtomicPlane[];
  /** After this many planes the stack repeats, by a translation, screw axis or glide. */
  readonly repeatPlaneCount: number;
  /** Each symmetry operation that inverts the normal maps a height z to one of these values − z. */
  readonly flipHeights: readonly number[];
}

const PLANE_TOLERANCE_ANGSTROM = 0.1;
const FRACTION_TOLERANCE = 1e-3;

/** `index` can be any integer. */
export function getStackPlane({ vectors, planes }: Pick<PlaneStack, 'vectors' | 'planes'>, index: number): AtomicPlane {
  const period = Math.floor(index / planes.length);
  return translatePlane(planes[index - period * planes.length], scaleVector(vectors[2], period));
}

function translatePlane({ height, sites }: AtomicPlane, shift: Vector3): AtomicPlane {
  return {
    height: height + shift[2],
    sites: sites.map((site) => ({ ...site, position: addVectors(site.position, shift) })),
  };
}

/** For a number of periods or planes, to the precision of the heights. */
export function isWholeCount(count: number): boolean {
  return isNearInteger(count, FRACTION_TOLERANCE);
}

/** Merges groups of nearly equal height into planes, starting above the widest gap so that no plane is split. */
function mergeGroups(groups: readonly AtomicPlane[], vectors: Matrix3): AtomicPlane[] {
  const spacing = vectors[2][2];
  const sortedGroups = groups
    .map((group) => translatePlane(group, scaleVector(vectors[2], -Math.floor(group.height / spacing))))
    .sort((first, second) => first.height - second.height);
  const gapsBelow = sortedGroups.map(
    ({ height }, index) => height - getStackPlane({ vectors, planes: sortedGroups }, index - 1).height,
  );
  const startIndex = gapsBelow.indexOf(gapsBelow.reduce((widest, gap) => Math.max(widest, gap)));
  const tolerance = Math.min(PLANE_TOLERANCE_ANGSTROM, gapsBelow[startIndex] / 2);

  const clusters: AtomicPlane[][] = [];
  for (let index = startIndex; index < startIndex + groups.length; index++) {
    if (gapsBelow[index % groups.length] > tolerance) clusters.push([]);
    clusters[clusters.length - 1].push(getStackPlane({ vectors, planes: sortedGroups }, index));
  }
  return clusters.map((cluster) => ({
    height: (cluster[0].height + cluster[cluster.length - 1].height) / 2,
    sites: cluster.flatMap(({ sites }) => sites),
  }));
}

/** `indices` refer to the conventional cell of `symmetry`, and need not be coprime or whole. */
export function buildPlaneStack(crystal: Crystal, symmetry: SymmetryDataset, indices: Vector3): PlaneStack {
  const primitive = buildPrimitiveCell(crystal, symmetry);
  const normal = multiplyVectorMatrix(
    indices,
    computeReciprocalVectors(buildCellVectors(symmetry.conventionalParameters)),
  );
  const basis = findSurfaceBasis(
    primitive.lattice.vectors,
    reduceIndices(multiplyMatrixVector(primitive.lattice.vectors, normal)),
  );
  const vectors = buildCellVectors(computeCellParameters(multiplyMatrices(basis, primitive.lattice.vectors)));
  const toCartesian = multiplyMatrices(invertMatrix(basis), vectors);
  const groups = findRigidGroups(primitive).map((members): AtomicPlane => {
    const sites = members.map((site) => ({ ...site, position: multiplyVectorMatrix(site.position, toCartesian) }));
    return { height: computeCentroid(sites.map(({ position }) => position))[2], sites };
  });
  const planes = mergeGroups(groups, vectors);

  // An operation (W, w) maps the height hkl · x / |G| to (hkl W) · x / |G| + hkl · w / |G|.
  const listHeightShifts = (sign: number): number[] =>
    listOperations(getSetting(symmetry.hallNumber))
      .filter(
        ({ rotation }) =>
          computeDistance(multiplyVectorMatrix(indices, rotation), scaleVector(indices, sign)) < FRACTION_TOLERANCE,
      )
      .map(({ translation }) => computeDotProduct(indices, translation) / computeLength(normal));
  const fractionalShifts = listHeightShifts(1).map((shift) => wrapCoordinate(shift / vectors[2][2]));
  const smallestShift = Math.min(1, ...fractionalShifts.filter((shift) => !isWholeCount(shift)));
  const repeatPlaneCount = planes.length * smallestShift;
  return {
    vectors,
    planes,
    repeatPlaneCount: isWholeCount(repeatPlaneCount) ? Math.round(repeatPlaneCount) : planes.length,
    flipHeights: listHeightShifts(-1),
  };
}
