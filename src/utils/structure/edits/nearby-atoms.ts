/** The neighbors of a single point. One pass over the sites is faster than building a search grid for one query. */
import { computeCellHeights } from '../../geometry/cell';
import { IDENTITY_MATRIX, multiplyVectorMatrix } from '../../geometry/matrix';
import { AXES, computeLength, type Vector3 } from '../../geometry/vector';
import type { Site, Structure } from '../types';

export interface NearbyAtom {
  readonly site: Site;
  /** From the center to the atom, in Å. */
  readonly vector: Vector3;
  readonly distance: number;
}

/** Returns the least `offset` + n × `step` that is at least −`range`, or Infinity if there is none. All are fractional. */
function findFirstImage(offset: number, range: number, step: number): number {
  if (step === 1) return offset - Math.floor(offset + range);
  return offset < -range ? Infinity : offset;
}

/** Lists the atoms, periodic images included, within `radiusAngstrom` of `center` (the structure's own coordinates). */
export function listNearbyAtoms({ lattice, sites }: Structure, center: Vector3, radiusAngstrom: number): NearbyAtom[] {
  const vectors = lattice?.vectors ?? IDENTITY_MATRIX;
  const [rangeA, rangeB, rangeC] = computeCellHeights(vectors).map((height) => radiusAngstrom / height);
  // An infinite step ends the loop along a non-periodic axis after the site itself.
  const [stepA, stepB, stepC] = AXES.map((axis) => (lattice?.periodicity[axis] ? 1 : Infinity));

  const atoms: NearbyAtom[] = [];
  for (let index = 0; index < sites.length; index++) {
    const site = sites[index];
    for (let u = findFirstImage(site.position[0] - center[0], rangeA, stepA); u <= rangeA; u += stepA) {
      for (let v = findFirstImage(site.position[1] - center[1], rangeB, stepB); v <= rangeB; v += stepB) {
        for (let w = findFirstImage(site.position[2] - center[2], rangeC, stepC); w <= rangeC; w += stepC) {
          const vector = multiplyVectorMatrix([u, v, w], vectors);
          const distance = computeLength(vector);
          if (distance <= radiusAngstrom) atoms.push({ site, vector, distance });
        }
      }
    }
  }
  return atoms;
}
