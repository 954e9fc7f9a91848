/** The shapes of coordination shells. A supercell repeats a few of them, so each hull is computed once. */
import { computeHull, isHullOf, type Hull } from './hull';
import { listLigandLinks, MAX_LIGAND_COUNT } from './layout/polyhedron-centers';
import type { SiteLayout } from './layout/site-layout';
import type { TranslationLookup } from './translations';

export interface ShellShape extends Hull {
  /** The ligands relative to the center, as a flat x, y, z array. */
  readonly points: Float64Array;
}

/** Shells whose ligands agree to this precision share one shape. */
const PRECISION_ANGSTROM = 1e-6;
/** Wide enough to make a collision negligible, and narrow enough for sums to be exact. */
const HASH_RANGE = 2 ** 46;
/** Shells whose ligands, in order, round to the same multiples of this are likely to have the same faces. */
const SIMILARITY_STEP_ANGSTROM = 2;

/** Returns a function that computes hulls. Checking the faces of a similar shell, as in a trajectory, is cheaper. */
function createHullLookup(): (points: Float64Array, pointCount: number) => Hull {
  const hullsByHash = new Map<number, Hull>();
  const { round } = Math;
  return (points, pointCount) => {
    let hash = pointCount;
    for (let index = 0; index < 3 * pointCount; index++) {
      hash = (31 * hash + round(points[index] / SIMILARITY_STEP_ANGSTROM)) | 0;
    }
    const similarHull = hullsByHash.get(hash);
    if (similarHull && isHullOf(similarHull, points, pointCount)) return similarHull;
    const hull = computeHull(points, pointCount);
    hullsByHash.set(hash, hull);
    return hull;
  };
}

export function createShellShapeLookup(getTranslation: TranslationLookup): (layout: SiteLayout) => ShellShape {
  const shapesByHash = new Map<number, ShellShape>();
  const getHull = createHullLookup();
  const points = new Float64Array(3 * MAX_LIGAND_COUNT);
  const { round, sin, PI, SQRT2 } = Math;

  return (layout) => {
    const { node } = layout;
    const links = listLigandLinks(layout);
    // Each ligand is projected onto a generic direction and scrambled. The sum does not depend on their order.
    let hash = 0;
    for (let index = 0; index < links.length; index++) {
      const { neighbor, offset } = links[index];
      const translation = getTranslation(offset);
      const x = (points[3 * index] = neighbor.x + translation.dx - node.x);
      const y = (points[3 * index + 1] = neighbor.y + translation.dy - node.y);
      const z = (points[3 * index + 2] = neighbor.z + translation.dz - node.z);
      hash += round(HASH_RANGE * sin(round((x + SQRT2 * y + PI * z) / PRECISION_ANGSTROM) + 0.5));
    }
    let shape = shapesByHash.get(hash);
    if (!shape) {
      const { triangles, edges } = getHull(points, links.length);
      shape = { points: points.slice(0, 3 * links.length), triangles, edges };
      shapesByHash.set(hash, shape);
    }
    return shape;
  };
}
