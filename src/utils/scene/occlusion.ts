/**
 * Per-atom ambient occlusion from the density of neighbors. The drawn atoms are counted on a grid, the counts are
 * blurred to a width of a few Å, and an atom is darker the nearer the density at its center is to that of the bulk.
 */
import { subtractVectors } from '../geometry/vector';
import { measureBox } from './bounds';
import type { SceneLayout } from './layout/scene-layout';
import type { TranslationLookup } from './translations';

/** Returns the fraction by which an atom at a position is darkened. */
export type OcclusionField = (x: number, y: number, z: number) => number;

const BURIED_OCCLUSION = 0.6;
const MIN_SPACING_ANGSTROM = 3;
const MAX_CELLS_PER_AXIS = 32;
/** Empty cells around the atoms, which the blur and the interpolation reach into. */
const MARGIN_CELL_COUNT = 2;
/** In atoms/Å³. No structure counts as bulk below this, so a small molecule stays bright. */
const MIN_BULK_DENSITY = 0.045;
/** The relative density at a corner of the bulk. */
const EXPOSED_DENSITY = 0.3;

function listDrawnPositions({ sites, images }: SceneLayout, getTranslation: TranslationLookup): Float32Array {
  const positions = new Float32Array(3 * images.reduce((sum, offsets) => sum + offsets.length, 0));
  let end = 0;
  for (let siteIndex = 0; siteIndex < sites.length; siteIndex++) {
    const { node } = sites[siteIndex];
    const offsets = images[siteIndex];
    for (let index = 0; index < offsets.length; index++) {
      const translation = getTranslation(offsets[index]);
      positions[end++] = node.x + translation.dx;
      positions[end++] = node.y + translation.dy;
      positions[end++] = node.z + translation.dz;
    }
  }
  return positions;
}

/** Applies the kernel ¼, ½, ¼ along the axis whose cells are `step` apart. */
function blurAxis(values: Float32Array, step: number): Float32Array {
  const blurred = new Float32Array(values.length);
  for (let index = step, end = values.length - step; index < end; index++) {
    blurred[index] = 0.25 * (values[index - step] + values[index + step]) + 0.5 * values[index];
  }
  return blurred;
}

export function buildOcclusionField(layout: SceneLayout, getTranslation: TranslationLookup): OcclusionField {
  const positions = listDrawnPositions(layout, getTranslation);
  const { minimum, maximum } = measureBox(positions);
  const size = subtractVectors(maximum, minimum);
  const spacing = Math.max(MIN_SPACING_ANGSTROM, Math.max(...size) / MAX_CELLS_PER_AXIS);
  const [originX, originY, originZ] = minimum.map((value) => value - MARGIN_CELL_COUNT * spacing);
  const [countX, countY, countZ] = size.map((length) => Math.ceil(length / spacing) + 2 * MARGIN_CELL_COUNT + 1);
  const stepY = countX;
  const stepZ = countX * countY;

  const counts = new Float32Array(stepZ * countZ);
  for (let index = 0, length = positions.length; index < length; index += 3) {
    const cellX = ((positions[index] - originX) / spacing + 0.5) | 0;
    const cellY = ((positions[index + 1] - originY) / spacing + 0.5) | 0;
    const cellZ = ((positions[index + 2] - originZ) / spacing + 0.5) | 0;
    counts[cellX + stepY * cellY + stepZ * cellZ]++;
  }
  const density = [1, stepY, stepZ].reduce(blurAxis, counts);
  const bulkCount = density.reduce((a, b) => (a > b ? a : b), MIN_BULK_DENSITY * spacing ** 3);

  return (x, y, z) => {
    const u = (x - originX) / spacing;
    const v = (y - originY) / spacing;
    const w = (z - originZ) / spacing;
    if (!(u >= 0 && v >= 0 && w >= 0 && u < countX - 1 && v < countY - 1 && w < countZ - 1)) return 0;
    const near = (u | 0) + stepY * (v | 0) + stepZ * (w | 0);
    const far = near + stepZ;
    const s = u - (u | 0);
    const t = v - (v | 0);
    const nearValue =
      (1 - t) * ((1 - s) * density[near] + s * density[near + 1]) +
      t * ((1 - s) * density[near + stepY] + s * density[near + stepY + 1]);
    const farValue =
      (1 - t) * ((1 - s) * density[far] + s * density[far + 1]) +
      t * ((1 - s) * density[far + stepY] + s * density[far + stepY + 1]);
    const relativeDensity = (nearValue + (w - (w | 0)) * (farValue - nearValue)) / bulkCount;
    return (BURIED_OCCLUSION * Math.max(relativeDensity - EXPOSED_DENSITY, 0)) / (1 - EXPOSED_DENSITY);
  };
}
