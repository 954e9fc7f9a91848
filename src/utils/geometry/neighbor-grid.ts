/** Sorts points into bins along the cell axes, for the pair search in neighbors.ts. */
import { clampValue } from '../numbers';
import { computeCellHeights, computeReciprocalVectors, type PeriodicCell } from './cell';
import { AXES, type Vector3 } from './vector';

export interface NeighborGrid {
  readonly binCounts: readonly number[];
  /** How many bins along each axis the cutoff spans. */
  readonly binRanges: readonly number[];
  /** The entries of bin n are binStarts[n] to binStarts[n + 1] − 1. */
  readonly binStarts: Int32Array;
  /** The point index of each entry. */
  readonly pointIndices: Int32Array;
  /** The bin along c of each entry. */
  readonly entryBins: Int32Array;
  /** The Cartesian x, y and z of each entry, wrapped into the cell. */
  readonly coordinates: readonly Float64Array[];
  /** Null if every point lies in the cell. */
  readonly wrapping: Wrapping | null;
}

/** Both are by point index. */
export interface Wrapping {
  /** 1 for a point outside the cell. */
  readonly flags: Uint8Array;
  /** The lattice translation that wrapping subtracted. */
  readonly offsets: Int32Array;
}

const MAX_BINS_PER_AXIS = 128;
const TARGET_POINTS_PER_BIN = 4;
/** Of the width that holds that many points. It bounds the number of bins where the cutoff is short. */
const MIN_WIDTH_FRACTION = 0.8;
/** Bins along c are consecutive in memory, so narrower ones cost nothing and fit the cutoff more closely. */
const BIN_SUBDIVISIONS = [1, 1, 4];

interface AxisProjection {
  /** The coordinate of each point, scaled to [0, 1]. */
  readonly fractions: Float64Array;
  readonly widthAngstrom: number;
}

function projectOntoAxis(positions: Float64Array, reciprocal: Vector3): Float64Array {
  const [x, y, z] = reciprocal;
  const fractions = new Float64Array(positions.length / 3);
  for (let index = 0, start = 0, count = fractions.length; index < count; index++, start += 3) {
    fractions[index] = positions[start] * x + positions[start + 1] * y + positions[start + 2] * z;
  }
  return fractions;
}

function wrapAxis(fractions: Float64Array, axis: number, wrapOffsets: Int32Array): void {
  for (let index = 0, count = fractions.length; index < count; index++) {
    const fraction = fractions[index];
    if (fraction >= 0 && fraction < 1) continue;
    const offset = Math.floor(fraction);
    wrapOffsets[3 * index + axis] = offset;
    fractions[index] -= offset;
  }
}

/** Rescales `fractions` to [0, 1] and returns their original extent. */
function normalizeAxis(fractions: Float64Array): number {
  const count = fractions.length;
  let minimum = Infinity;
  let maximum = -Infinity;
  for (let index = 0; index < count; index++) {
    if (fractions[index] < minimum) minimum = fractions[index];
    if (fractions[index] > maximum) maximum = fractions[index];
  }
  const extent = Math.max(maximum - minimum, 1e-9);
  for (let index = 0; index < count; index++) fractions[index] = (fractions[index] - minimum) / extent;
  return extent;
}

/** Bins narrower than the cutoff test fewer distant pairs, which is faster only where they still hold several points. */
function chooseBinWidth(projections: readonly AxisProjection[], pointCount: number, cutoffAngstrom: number): number {
  const volume = projections.reduce((product, { widthAngstrom }) => product * Math.max(widthAngstrom, 1), 1);
  const densityWidth = Math.cbrt((TARGET_POINTS_PER_BIN * volume) / pointCount);
  if (densityWidth > cutoffAngstrom / 1.5) return Math.max(MIN_WIDTH_FRACTION * densityWidth, cutoffAngstrom);
  return cutoffAngstrom / Math.round(cutoffAngstrom / densityWidth);
}

export function buildNeighborGrid(positions: Float64Array, cell: PeriodicCell, cutoffAngstrom: number): NeighborGrid {
  const pointCount = positions.length / 3;
  const reciprocalVectors = computeReciprocalVectors(cell.vectors);
  const heights = computeCellHeights(cell.vectors);
  const wrapOffsets = new Int32Array(positions.length);
  const projections = AXES.map((axis): AxisProjection => {
    const fractions = projectOntoAxis(positions, reciprocalVectors[axis]);
    if (!cell.periodicity[axis]) return { fractions, widthAngstrom: normalizeAxis(fractions) * heights[axis] };
    wrapAxis(fractions, axis, wrapOffsets);
    return { fractions, widthAngstrom: heights[axis] };
  });

  const binWidth = chooseBinWidth(projections, pointCount, cutoffAngstrom);
  const binCounts = projections.map(({ widthAngstrom }, axis) =>
    clampValue(Math.floor((BIN_SUBDIVISIONS[axis] * widthAngstrom) / binWidth), 1, MAX_BINS_PER_AXIS),
  );
  const binRanges = AXES.map((axis) => {
    const range = Math.ceil((cutoffAngstrom * binCounts[axis]) / projections[axis].widthAngstrom);
    return cell.periodicity[axis] ? range : Math.min(range, binCounts[axis] - 1);
  });

  const binIndices = new Int32Array(pointCount);
  for (const axis of AXES) {
    const { fractions } = projections[axis];
    const binCount = binCounts[axis];
    for (let index = 0; index < pointCount; index++) {
      const bin = (fractions[index] * binCount) | 0;
      binIndices[index] = binIndices[index] * binCount + (bin < binCount ? bin : binCount - 1);
    }
  }

  // Counting sort by bin.
  const binStarts = new Int32Array(binCounts[0] * binCounts[1] * binCounts[2] + 1);
  for (let index = 0; index < pointCount; index++) binStarts[binIndices[index] + 1]++;
  for (let bin = 1, count = binStarts.length; bin < count; bin++) binStarts[bin] += binStarts[bin - 1];
  const nextEntries = binStarts.slice();
  const pointIndices = new Int32Array(pointCount);
  const entryBins = new Int32Array(pointCount);
  const coordinates = AXES.map(() => new Float64Array(pointCount));
  const [xs, ys, zs] = coordinates;
  const [[ax, ay, az], [bx, by, bz], [cx, cy, cz]] = cell.vectors;
  const wrapFlags = new Uint8Array(pointCount);
  for (let index = 0, start = 0; index < pointCount; index++, start += 3) {
    const entry = nextEntries[binIndices[index]]++;
    const a = wrapOffsets[start];
    const b = wrapOffsets[start + 1];
    const c = wrapOffsets[start + 2];
    if (a !== 0 || b !== 0 || c !== 0) wrapFlags[index] = 1;
    pointIndices[entry] = index;
    entryBins[entry] = binIndices[index] % binCounts[2];
    xs[entry] = positions[start] - a * ax - b * bx - c * cx;
    ys[entry] = positions[start + 1] - a * ay - b * by - c * cy;
    zs[entry] = positions[start + 2] - a * az - b * bz - c * cz;
  }
  return {
    binCounts,
    binRanges,
    binStarts,
    pointIndices,
    entryBins,
    coordinates,
    wrapping: wrapFlags.includes(1) ? { flags: wrapFlags, offsets: wrapOffsets } : null,
  };
}
