/** A surface map repeated over the part of the plane that is on screen. */
import { computeCellHeights, type PeriodicCell } from '../geometry/cell';
import { invertMatrix, multiplyVectorMatrix } from '../geometry/matrix';
import { addVectors, computeCentroid, subtractVectors, ZERO_VECTOR, type Vector3 } from '../geometry/vector';
import type { AdsorptionSite, SurfaceMap } from './adsorption-sites';

/** In frame coordinates. */
export interface SurfaceRegion {
  readonly center: Vector3;
  readonly halfWidth: number;
  readonly halfHeight: number;
}

export interface Tiled<Item> {
  readonly item: Item;
  readonly x: number;
  readonly y: number;
}

const DEFAULT_SPACING_ANGSTROM = 2.5;
const MIN_SPACING_ANGSTROM = 1;

/** Lists each periodic image of `items` inside `region`. */
export function tileItems<Item extends { readonly position: Vector3 }>(
  items: readonly Item[],
  cell: PeriodicCell,
  region: SurfaceRegion,
): Tiled<Item>[] {
  const { center, halfWidth, halfHeight } = region;
  const fractionalCenter = multiplyVectorMatrix(center, invertMatrix(cell.vectors));
  const heights = computeCellHeights(cell.vectors);
  const [offsetsU, offsetsV] = [0, 1].map((axis) => {
    if (!cell.periodicity[axis]) return [0];
    const range = Math.hypot(halfWidth, halfHeight) / heights[axis];
    const firstOffset = Math.floor(fractionalCenter[axis] - range);
    return Array.from(
      { length: Math.floor(fractionalCenter[axis] + range) - firstOffset + 1 },
      (_, index) => firstOffset + index,
    );
  });

  const shifts = offsetsU.flatMap((u) => offsetsV.map((v) => multiplyVectorMatrix([u, v, 0], cell.vectors)));
  const images: Tiled<Item>[] = [];
  for (const [shiftX, shiftY] of shifts) {
    for (const item of items) {
      const x = item.position[0] + shiftX;
      const y = item.position[1] + shiftY;
      if (Math.abs(x - center[0]) <= halfWidth && Math.abs(y - center[1]) <= halfHeight) images.push({ item, x, y });
    }
  }
  return images;
}

/** Returns the site nearest to `point`, seen from above, within `radiusAngstrom` along x and y. */
export function findNearestSite(
  sites: readonly AdsorptionSite[],
  cell: PeriodicCell,
  point: Vector3,
  radiusAngstrom: number,
): AdsorptionSite | undefined {
  const getDistance = ({ x, y }: Tiled<AdsorptionSite>): number => Math.hypot(x - point[0], y - point[1]);
  const candidates = tileItems(sites, cell, { center: point, halfWidth: radiusAngstrom, halfHeight: radiusAngstrom });
  return candidates.sort((first, second) => getDistance(first) - getDistance(second))[0]?.item;
}

/** The middle of the cell, or of the atoms of a finite surface. */
export function computeSurfaceCenter({ frame: { cell }, atoms }: SurfaceMap): Vector3 {
  const isPeriodic = cell.periodicity[0] && cell.periodicity[1];
  const points =
    isPeriodic || atoms.length === 0
      ? [ZERO_VECTOR, addVectors(cell.vectors[0], cell.vectors[1])]
      : atoms.map(({ position }) => position);
  const [x, y] = computeCentroid(points);
  return [x, y, 0];
}

/** The shortest distance between exposed atoms, seen from above, which sets the scale of the view and its markers. */
export function computeAtomSpacing({ sites }: SurfaceMap): number {
  const lengths = sites
    .filter(({ kind }) => kind === 'bridge')
    .map(({ atoms }) => subtractVectors(atoms[0].vector, atoms[1].vector))
    .map(([x, y]) => Math.hypot(x, y));
  if (lengths.length === 0) return DEFAULT_SPACING_ANGSTROM;
  const shortestLength = lengths.reduce((shortest, length) => Math.min(shortest, length));
  return Math.max(shortestLength, MIN_SPACING_ANGSTROM);
}
