import { clipPlane, type HalfSpace } from '../../geometry/half-spaces';
import {
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../geometry/vector';
import { computePlaneEquation } from '../../structure/plane';
import { getAtomPosition } from '../../structure/structure';
import type { Structure } from '../../structure/types';
import type { PlanePolygon } from '../types';
import { listCellHalfSpaces } from './cell-geometry';

/** How far a plane extends beyond the cell or the molecule. */
const MARGIN_ANGSTROM = 0.8;

/** Returns the sides of a rectangle in the plane, with one edge along its first two atoms, around all sites. */
function listMoleculeBounds({ sites }: Structure, normal: Vector3, [first, second]: readonly Vector3[]): HalfSpace[] {
  const u = normalizeVector(subtractVectors(second, first));
  const v = computeCrossProduct(normal, u);
  return [u, v, scaleVector(u, -1), scaleVector(v, -1)].map((direction) => ({
    normal: direction,
    offset: sites.reduce((maximum, site) => Math.max(maximum, computeDotProduct(direction, site.position)), -Infinity),
  }));
}

/** Returns each plane cut to the cell or the molecule. One whose atoms have become collinear is left out. */
export function listPlanePolygons(structure: Structure): PlanePolygon[] {
  return structure.planes.flatMap((plane) => {
    const equation = computePlaneEquation(structure, plane);
    if (!equation) return [];
    const atoms = plane.atoms.map((atom) => getAtomPosition(structure, atom));
    const sides = structure.lattice
      ? listCellHalfSpaces(structure.lattice.vectors)
      : listMoleculeBounds(structure, equation.normal, atoms);
    const bounds = sides.map(({ normal, offset }) => ({
      normal,
      offset: Math.max(offset, ...atoms.map((atom) => computeDotProduct(normal, atom))) + MARGIN_ANGSTROM,
    }));
    const extent = 10 * bounds.reduce((sum, { offset }) => sum + Math.abs(offset), computeLength(atoms[0]));
    return [{ planeId: plane.id, vertices: clipPlane(equation, bounds, extent), normal: equation.normal }];
  });
}
