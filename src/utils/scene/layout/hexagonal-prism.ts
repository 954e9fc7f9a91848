/**
 * A small hexagonal cell holds too few atoms to show its structure, so it can be drawn as textbooks draw it: with the
 * images that fill a hexagonal prism along c. The axis of the prism passes through the first site.
 */
import { computeCellParameters } from '../../geometry/cell';
import { packOffset } from '../../structure/bonding/packed-offset';
import type { Lattice } from '../../structure/types';
import { BOUNDARY_TOLERANCE, type SiteLayout } from './site-layout';

/** Above a of the hexagonal metals, wurtzites and layered compounds, and below that of any 2 × 2 supercell of them. */
const MAX_EDGE_ANGSTROM = 4.5;
const MAX_SITE_COUNT = 48;
const LENGTH_TOLERANCE_ANGSTROM = 0.01;
const ANGLE_TOLERANCE_DEGREES = 0.5;
/** A cell with a greater c/a is layered, and needs a prism twice as wide to show the pattern of a layer. */
const MAX_COMPACT_AXIAL_RATIO = 2;
/** A greater distance between two layers is vacuum. */
const MAX_LAYER_GAP_ANGSTROM = 4;

export function canDrawPrism(lattice: Lattice | null, siteCount: number): boolean {
  if (!lattice || siteCount === 0 || siteCount > MAX_SITE_COUNT) return false;
  const { a, b, alpha, beta, gamma } = computeCellParameters(lattice.vectors);
  const angleErrors = [alpha - 90, beta - 90, Math.abs(gamma - 90) - 30];
  return (
    lattice.periodicity[0] &&
    lattice.periodicity[1] &&
    a < MAX_EDGE_ANGSTROM &&
    Math.abs(a - b) < LENGTH_TOLERANCE_ANGSTROM &&
    angleErrors.every((error) => Math.abs(error) < ANGLE_TOLERANCE_DEGREES)
  );
}

/** Returns the translations along c of each site. A bottom layer on the axis is repeated on top, to give A–B–A. */
function listLayerShifts(heights: readonly number[], { vectors, periodicity }: Lattice): number[][] {
  const [axisHeight] = heights;
  const topGapAngstrom = (axisHeight + 1 - Math.max(...heights)) * computeCellParameters(vectors).c;
  const repeatsBottom =
    axisHeight - Math.min(...heights) < BOUNDARY_TOLERANCE && topGapAngstrom < MAX_LAYER_GAP_ANGSTROM;
  return heights.map((height) =>
    periodicity[2] && repeatsBottom && height - axisHeight < BOUNDARY_TOLERANCE ? [0, 1] : [0],
  );
}

/** Returns the packed offsets of each site, those of the cell first. `lattice` must satisfy `canDrawPrism`. */
export function listPrismOffsets(layouts: readonly SiteLayout[], lattice: Lattice): (readonly number[])[] {
  const { a, c, gamma } = computeCellParameters(lattice.vectors);
  const edge = (c / a > MAX_COMPACT_AXIAL_RATIO ? 2 : 1) + BOUNDARY_TOLERANCE;
  const shearSign = gamma > 90 ? -1 : 1;
  const positions = layouts.map(({ node }) => node.site.position);
  const layerShifts = listLayerShifts(
    positions.map((position) => position[2]),
    lattice,
  );
  return positions.map((position, siteIndex) => {
    const offsets = new Set(layouts[siteIndex].cellOffsets);
    const [u, v] = [0, 1].map((axis) => position[axis] - positions[0][axis]);
    for (let i = Math.ceil(-edge - u); i + u <= edge; i++) {
      for (let j = Math.ceil(-edge - v); j + v <= edge; j++) {
        if (Math.abs(i + u + shearSign * (j + v)) > edge) continue;
        for (const k of layerShifts[siteIndex]) offsets.add(packOffset(i, j, k));
      }
    }
    return [...offsets];
  });
}
