/** What lies around one point, for placing a new atom there. One pass over the sites, with no index to build. */
import { computeCellHeights } from '../../geometry/cell';
import { IDENTITY_MATRIX, multiplyVectorMatrix } from '../../geometry/matrix';
import { computeLength, type Vector3 } from '../../geometry/vector';
import type { Site, Structure } from '../types';

export interface NearbyAtom {
  readonly site: Site;
  /** From the center to the atom, in Å. */
  readonly vector: Vector3;
  readonly distance: number;
}

/** Lists the atoms, periodic images included, within `radiusAngstrom` of `center` (the structure's own coordinates). */
export function listNearbyAtoms({ lattice, sites }: Structure, center: Vector3, radiusAngstrom: number): NearbyAtom[] {
  const vectors = lattice?.vectors ?? IDENTITY_MATRIX;
  const [reachA, reachB, reachC] = computeCellHeights(vectors).map((height) => radiusAngstrom / height);
  const [stepA, stepB, stepC] = [0, 1, 2].map((axis) => (lattice?.periodicity[axis] ? 1 : Infinity));
  const findFirstImage = (offset: number, reach: number, step: number): number =>
    step === 1 ? offset - Math.floor(offset + reach) : offset < -reach ? Infinity : offset;
  const atoms: NearbyAtom[] = [];
  for (let index = 0; index < sites.length; index++) {
    const site = sites[index];
    for (let u = findFirstImage(site.position[0] - center[0], reachA, stepA); u <= reachA; u += stepA) {
      for (let v = findFirstImage(site.position[1] - center[1], reachB, stepB); v <= reachB; v += stepB) {
        for (let w = findFirstImage(site.position[2] - center[2], reachC, stepC); w <= reachC; w += stepC) {
          const vector = multiplyVectorMatrix([u, v, w], vectors);
          const distance = computeLength(vector);
          if (distance <= radiusAngstrom) atoms.push({ site, vector, distance });
        }
      }
    }
  }
  return atoms;
}
