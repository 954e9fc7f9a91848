/** The atoms near a plane, in a Cartesian frame whose z is the height above it on the chosen side. */
import { computeReciprocalVectors, wrapPosition, type PeriodicCell, type Periodicity } from '../geometry/cell';
import {
  IDENTITY_MATRIX,
  invertMatrix,
  multiplyMatrices,
  multiplyMatrixVector,
  multiplyVectorMatrix,
  type Matrix3,
} from '../geometry/matrix';
import {
  addVectors,
  computeCentroid,
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  readVector,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
  type Vector3,
} from '../geometry/vector';
import { computeCartesianPositions, getAtomPosition, getMainElement } from '../structure/structure';
import type { Lattice, Plane, Structure } from '../structure/types';
import { findMillerIndices, findSurfaceBasis, RUMPLED_SEARCH } from './miller-indices';
import { getPlaneEquation, type PlaneSide } from './planes';

export interface SurfaceFrame {
  /** A point r of the structure has the frame coordinates `axes` · (r − `origin`). */
  readonly axes: Matrix3;
  readonly origin: Vector3;
  /** In frame coordinates. Its first two axes are periodic if the plane is a lattice plane; the third never is. */
  readonly cell: PeriodicCell;
}

export interface SurfaceAtom {
  readonly siteId: number;
  readonly element: string;
  /** In frame coordinates, wrapped into the frame's cell. */
  readonly position: Vector3;
}

/** Atoms farther than this from the plane have no part in its view. */
const SURFACE_RANGE_ANGSTROM = 6;

interface PlaneLattice {
  readonly normal: Vector3;
  /** Two vectors in the plane, and the translation to the next lattice plane. */
  readonly vectors: Matrix3;
  readonly periodicity: Periodicity;
}

function findPlaneLattice(lattice: Lattice, normal: Vector3): PlaneLattice | null {
  const indices =
    findMillerIndices(lattice.vectors, normal) ?? findMillerIndices(lattice.vectors, normal, RUMPLED_SEARCH);
  if (!indices) return null;
  const basis = findSurfaceBasis(lattice.vectors, indices);
  const [isPeriodicU, isPeriodicV, isPeriodicW] = basis.map((row) =>
    row.every((count, axis) => count === 0 || lattice.periodicity[axis]),
  );
  return {
    normal: normalizeVector(multiplyVectorMatrix(indices, computeReciprocalVectors(lattice.vectors))),
    vectors: multiplyMatrices(basis, lattice.vectors),
    periodicity: [isPeriodicU, isPeriodicV, isPeriodicW],
  };
}

export function wrapIntoCell(
  position: Vector3,
  cell: PeriodicCell,
  toFractional: Matrix3 = invertMatrix(cell.vectors),
): Vector3 {
  return multiplyVectorMatrix(
    wrapPosition(multiplyVectorMatrix(position, toFractional), cell.periodicity),
    cell.vectors,
  );
}

export function projectOntoPlane(
  structure: Structure,
  plane: Plane,
  side: PlaneSide,
): { frame: SurfaceFrame; atoms: SurfaceAtom[] } {
  const corners = plane.atoms.map((atom) => getAtomPosition(structure, atom));
  const planeNormal = scaleVector(getPlaneEquation(structure, plane).normal, side);
  const planeLattice = structure.lattice && findPlaneLattice(structure.lattice, planeNormal);
  const normal = planeLattice?.normal ?? planeNormal;
  const xAxis = normalizeVector(planeLattice?.vectors[0] ?? subtractVectors(corners[1], corners[0]));
  const axes: Matrix3 = [xAxis, computeCrossProduct(normal, xAxis), normal];
  const origin = scaleVector(normal, computeDotProduct(normal, computeCentroid(corners)));

  const [u, v, step] = planeLattice?.vectors.map((vector) => multiplyMatrixVector(axes, vector)) ?? IDENTITY_MATRIX;
  const [isPeriodicU, isPeriodicV, isStacked] = planeLattice?.periodicity ?? [false, false, false];
  const cell: PeriodicCell = { vectors: [u, v, IDENTITY_MATRIX[2]], periodicity: [isPeriodicU, isPeriodicV, false] };
  const toFractional = invertMatrix(cell.vectors);
  const positions = computeCartesianPositions(structure);
  const atoms = structure.sites.flatMap((site, index) => {
    const position = multiplyMatrixVector(axes, subtractVectors(readVector(positions, index), origin));
    const firstStep = Math.ceil((-SURFACE_RANGE_ANGSTROM - position[2]) / step[2]);
    const stepCount = Math.floor((SURFACE_RANGE_ANGSTROM - position[2]) / step[2]) - firstStep + 1;
    const shifts = isStacked
      ? Array.from({ length: stepCount }, (_, count) => scaleVector(step, firstStep + count))
      : [ZERO_VECTOR];
    return shifts
      .map((shift) => addVectors(position, shift))
      .filter((image) => Math.abs(image[2]) <= SURFACE_RANGE_ANGSTROM)
      .map((image) => ({
        siteId: site.id,
        element: getMainElement(site),
        position: wrapIntoCell(image, cell, toFractional),
      }));
  });
  return { frame: { axes, origin, cell }, atoms };
}

export function convertFromFrame({ axes, origin }: SurfaceFrame, position: Vector3): Vector3 {
  return addVectors(origin, multiplyVectorMatrix(position, axes));
}
