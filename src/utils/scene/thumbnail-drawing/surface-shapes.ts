/** The thumbnail of a large structure: the front atom in each square of a grid, without a bond search. */
import { projectPoint, type Camera } from '../../camera/camera';
import { readVector } from '../../geometry/vector';
import { clampValue } from '../../numbers';
import { getMainElement } from '../../structure/structure';
import type { Site } from '../../structure/types';
import { getElementRgb } from '../colors';
import { projectDot } from './shapes';
import { THUMBNAIL_EXTENT, type DepthShape } from './types';

const GRID_SIZE = 26;
const SQUARE_WIDTH = THUMBNAIL_EXTENT / GRID_SIZE;
const DOT_RADIUS_ANGSTROM = 1.3;

export function projectSurface(sites: readonly Site[], positions: Float64Array, camera: Camera): DepthShape[] {
  const frontAtoms = new Map<number, { index: number; depth: number }>();
  for (let index = 0; index < sites.length; index++) {
    const { x, y, depth } = projectPoint(camera, readVector(positions, index));
    const square = Math.floor(x / SQUARE_WIDTH) * GRID_SIZE + Math.floor(y / SQUARE_WIDTH);
    if (depth > (frontAtoms.get(square)?.depth ?? -Infinity)) frontAtoms.set(square, { index, depth });
  }
  const radius = clampValue(DOT_RADIUS_ANGSTROM * camera.scale, 0.55 * SQUARE_WIDTH, SQUARE_WIDTH);
  return [...frontAtoms.values()].map(({ index }) =>
    projectDot(camera, readVector(positions, index), radius, getElementRgb(getMainElement(sites[index]), 'dark')),
  );
}
