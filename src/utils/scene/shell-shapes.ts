/** The shapes of coordination shells. A supercell repeats a few of them, so each hull is computed once. */
import { computeHull, type Hull } from './hull';
import { listLigandLinks, MAX_LIGAND_COUNT } from './layout/polyhedron-centers';
import type { SiteLayout } from './layout/site-layout';
import type { TranslationLookup } from './translations';

export interface ShellShape extends Hull {
  /** The ligands relative to the center, as a flat x, y, z array. */
  readonly points: Float64Array;
}

/** Shells whose ligands agree to this precision share one shape. */
const PRECISION_ANGSTROM = 1e-4;

export function createShellShapeLookup(getTranslation: TranslationLookup): (layout: SiteLayout) => ShellShape {
  const shapesByHash = new Map<number, ShellShape>();
  const points = new Float64Array(3 * MAX_LIGAND_COUNT);
  const { imul } = Math;
  const quantize = (value: number): number => (value / PRECISION_ANGSTROM + 1e6 + 0.5) | 0;
  const mixBits = (hash: number, value: number): number => imul(hash ^ (hash >>> 15) ^ value, 0x85ebca6b);

  return (layout) => {
    const { node } = layout;
    const links = listLigandLinks(layout);
    // The sum does not depend on the order of the ligands, and its 50 or so bits make a collision negligible.
    let hash = 0;
    for (let index = 0; index < links.length; index++) {
      const { neighbor, offset } = links[index];
      const translation = getTranslation(offset);
      const x = (points[3 * index] = neighbor.x + translation.x - node.x);
      const y = (points[3 * index + 1] = neighbor.y + translation.y - node.y);
      const z = (points[3 * index + 2] = neighbor.z + translation.z - node.z);
      const bits = mixBits(mixBits(mixBits(0, quantize(x)), quantize(y)), quantize(z));
      hash += bits * 0x10000 + (mixBits(bits, 1) >>> 16);
    }
    let shape = shapesByHash.get(hash);
    if (!shape) {
      const { triangles, edges } = computeHull(points, links.length);
      shape = { points: points.slice(0, 3 * links.length), triangles, edges };
      shapesByHash.set(hash, shape);
    }
    return shape;
  };
}
