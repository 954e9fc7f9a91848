/** Planes through three atoms. */
import { DomainError } from '../errors';
import { computeDotProduct, readVector } from '../geometry/vector';
import type { HalfSpace } from '../geometry/half-spaces';
import type { StructurePatch } from '../structure/patch';
import { computePlaneEquation } from '../structure/plane';
import { computeCartesianPositions, getNextId } from '../structure/structure';
import type { AtomReference, Plane, Structure } from '../structure/types';

/** 1 is the side that the normal points to. */
export type PlaneSide = 1 | -1;

/** Atoms this close to a plane are in it, which allows for coordinates that a file has rounded. */
const IN_PLANE_TOLERANCE_ANGSTROM = 0.01;

/** Throws if the atoms are collinear, as they can become after an edit. */
export function getPlaneEquation(structure: Structure, plane: Pick<Plane, 'atoms'>): HalfSpace {
  const equation = computePlaneEquation(structure, plane);
  if (!equation) throw new DomainError('collinear-atoms', 'the three atoms of the plane are collinear');
  return equation;
}

export function definePlane(structure: Structure, atoms: readonly AtomReference[]): StructurePatch {
  if (atoms.length !== 3)
    throw new DomainError('plane-needs-three-atoms', `a plane needs 3 atoms, not ${atoms.length}`, {
      atomCount: atoms.length,
    });
  const plane: Plane = { id: getNextId(structure.planes), atoms: [atoms[0], atoms[1], atoms[2]] };
  getPlaneEquation(structure, plane);
  return { planes: { upserts: [plane] } };
}

/** Returns the IDs of the sites where n · r − d has the sign of `side`. */
export function listSitesOnSide(structure: Structure, plane: Plane, side: PlaneSide): number[] {
  const { normal, offset } = getPlaneEquation(structure, plane);
  const positions = computeCartesianPositions(structure);
  return structure.sites
    .filter(
      (_, index) =>
        side * (computeDotProduct(normal, readVector(positions, index)) - offset) > IN_PLANE_TOLERANCE_ANGSTROM,
    )
    .map(({ id }) => id);
}
