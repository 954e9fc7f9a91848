/**
 * MSD(τ) = ⟨|rᵢ(t₀ + τ) − rᵢ(t₀)|²⟩ in Å², over atoms i and time origins t₀, without drift removal.
 *
 * Unwrapping counts each atom's boundary crossings in fractional coordinates and adds them as vectors of the frame's
 * own cell. That inverts the wrapping exactly, also when the cell changes.
 */
import type { TrajectoryFrame } from '../formats/trajectory';
import { computeReciprocalVectors, type PeriodicCell } from '../geometry/cell';
import {
  AXES,
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  readVector,
  ZERO_VECTOR,
  type Vector3,
} from '../geometry/vector';
import type { ProgressReporter } from '../jobs/types';
import { sortByConvention } from '../structure/composition';

export interface MsdCurves {
  /** Frames between consecutive points of each curve. */
  readonly frameStride: number;
  /** 2 or 1 where only the displacements along a slab or a wire count. Absent for all three dimensions. */
  readonly dimensionCount?: number;
  readonly total: readonly number[];
  readonly elements: readonly { readonly element: string; readonly values: readonly number[] }[];
}

export interface MsdOptions {
  /** The most time origins, evenly spaced. With 1, displacements are measured from the first frame. */
  readonly maxOriginCount: number;
  /** A longer trajectory is sampled at a stride, after unwrapping every frame. */
  readonly maxPointCount: number;
  /** In a slab or a wire, leaves out the motion across it, which is bounded and so no diffusion. */
  readonly isAlongPeriodicAxes?: boolean;
}

/** Returns a function that takes consecutive frames and returns the unwrapped positions of each. */
function createUnwrapper(atomCount: number): (frame: TrajectoryFrame) => Float64Array {
  const previousFractions = new Float64Array(3 * atomCount);
  let isFirstFrame = true;
  return ({ positions, cell }) => {
    const unwrapped = positions.slice();
    if (!cell) return unwrapped;
    const reciprocalVectors = computeReciprocalVectors(cell.vectors);
    for (const axis of AXES.filter((index) => cell.periodicity[index])) {
      const [reciprocalX, reciprocalY, reciprocalZ] = reciprocalVectors[axis];
      const [x, y, z] = cell.vectors[axis];
      for (let start = 0; start < positions.length; start += 3) {
        const fraction =
          positions[start] * reciprocalX + positions[start + 1] * reciprocalY + positions[start + 2] * reciprocalZ;
        const image = isFirstFrame ? 0 : Math.round(previousFractions[start + axis] - fraction);
        previousFractions[start + axis] = fraction + image;
        unwrapped[start] += image * x;
        unwrapped[start + 1] += image * y;
        unwrapped[start + 2] += image * z;
      }
    }
    isFirstFrame = false;
    return unwrapped;
  };
}

/** Returns perpendicular unit vectors that span the periodic axes of a slab or a wire, and null for any other cell. */
function findPeriodicDirections({ vectors, periodicity }: PeriodicCell): Vector3[] | null {
  const [first, second, third] = vectors.filter((_, axis) => periodicity[axis]);
  if (!first || third) return null;
  const directions = second ? [first, computeCrossProduct(computeCrossProduct(first, second), first)] : [first];
  return directions.map(normalizeVector);
}

/** Replaces each position by its components along `directions`. */
function projectPositions(positions: Float64Array, directions: readonly Vector3[]): void {
  for (let atom = 0; atom < positions.length / 3; atom++) {
    const position = readVector(positions, atom);
    for (const axis of AXES) positions[3 * atom + axis] = computeDotProduct(position, directions[axis] ?? ZERO_VECTOR);
  }
}

function sumSquaredDisplacements(origin: Float64Array, current: Float64Array, atomIndices: Int32Array): number {
  let sum = 0;
  for (let index = 0; index < atomIndices.length; index++) {
    const start = 3 * atomIndices[index];
    const dx = current[start] - origin[start];
    const dy = current[start + 1] - origin[start + 1];
    const dz = current[start + 2] - origin[start + 2];
    sum += dx * dx + dy * dy + dz * dz;
  }
  return sum;
}

/** `frames` holds `frameCount` consecutive frames of the atoms whose elements are `atomElements`. */
export function computeMsd(
  atomElements: readonly string[],
  frames: Iterable<TrajectoryFrame>,
  frameCount: number,
  { maxOriginCount, maxPointCount, isAlongPeriodicAxes = false }: MsdOptions,
  reportProgress: ProgressReporter,
): MsdCurves {
  const frameStride = Math.max(Math.ceil(frameCount / maxPointCount), 1);
  const pointCount = Math.ceil(frameCount / frameStride);
  const originStride = Math.ceil(pointCount / maxOriginCount);
  const groups = sortByConvention([...new Set(atomElements)]).map((element) => ({
    element,
    atomIndices: Int32Array.from(atomElements.flatMap((symbol, index) => (symbol === element ? [index] : []))),
    sums: new Float64Array(pointCount),
  }));
  const originCounts = new Int32Array(pointCount);
  const origins: Float64Array[] = [];
  const unwrapFrame = createUnwrapper(atomElements.length);

  let frameIndex = 0;
  let directions: Vector3[] | null = null;
  for (const frame of frames) {
    const positions = unwrapFrame(frame);
    const pointIndex = frameIndex++ / frameStride;
    if (!Number.isInteger(pointIndex)) continue;
    directions = isAlongPeriodicAxes && frame.cell ? findPeriodicDirections(frame.cell) : null;
    if (directions) projectPositions(positions, directions);
    if (pointIndex % originStride === 0) origins.push(positions);
    origins.forEach((origin, originIndex) => {
      const lag = pointIndex - originIndex * originStride;
      originCounts[lag]++;
      for (const { atomIndices, sums } of groups) sums[lag] += sumSquaredDisplacements(origin, positions, atomIndices);
    });
    reportProgress({ fraction: frameIndex / frameCount });
  }

  return {
    frameStride,
    dimensionCount: directions?.length,
    total: Array.from(
      originCounts,
      (originCount, lag) => groups.reduce((sum, { sums }) => sum + sums[lag], 0) / (originCount * atomElements.length),
    ),
    elements: groups.map(({ element, atomIndices, sums }) => ({
      element,
      values: Array.from(sums, (sum, lag) => sum / (originCounts[lag] * atomIndices.length)),
    })),
  };
}
