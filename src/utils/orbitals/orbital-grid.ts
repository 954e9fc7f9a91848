/** Chooses the grid on which the viewer draws an orbital, and evaluates the orbital on it. */
import { IDENTITY_MATRIX, mapRows } from '../geometry/matrix';
import { mapVector, scaleVector, subtractVectors, ZERO_VECTOR, type Vector3 } from '../geometry/vector';
import { clampValue } from '../numbers';
import type { Shell } from './basis';
import { evaluateOnGrid } from './evaluate';
import type { ScalarGrid } from './grid';
import { ORBITAL_ISOVALUES } from './isovalue';
import { collectPrimitives, computeCutoffRadius, type Primitive } from './primitives';
import { ANGSTROMS_PER_BOHR } from './units';

/** The tails of several primitives add up, so each must be well below the smallest isovalue at the boundary. */
const BOUNDARY_VALUE = ORBITAL_ISOVALUES.min / 4;
const MIN_RADIUS_BOHR = 0.5;
const PREFERRED_SPACING_ANGSTROM = 0.14;
const MIN_POINT_COUNT = 48 ** 3;
const MAX_POINT_COUNT = 100 ** 3;
const MAX_AXIS_POINT_COUNT = 1_000;

interface Box {
  readonly origin: Vector3;
  readonly size: Vector3;
}

/** Returns the box, in Å, that holds the orbital's surface at every isovalue of the slider. */
function findEnclosingBox(primitives: readonly Primitive[]): Box {
  let low: Vector3 = [Infinity, Infinity, Infinity];
  let high: Vector3 = [-Infinity, -Infinity, -Infinity];
  for (const primitive of primitives) {
    const cutoffRadius = computeCutoffRadius(primitive, BOUNDARY_VALUE);
    if (cutoffRadius === 0) continue;
    const radius = Math.max(cutoffRadius, MIN_RADIUS_BOHR);
    low = mapVector(low, (value, axis) => Math.min(value, primitive.center[axis] - radius));
    high = mapVector(high, (value, axis) => Math.max(value, primitive.center[axis] + radius));
  }
  if (low[0] === Infinity) return { origin: ZERO_VECTOR, size: [1, 1, 1] };
  return {
    origin: scaleVector(low, ANGSTROMS_PER_BOHR),
    size: scaleVector(subtractVectors(high, low), ANGSTROMS_PER_BOHR),
  };
}

function chooseDimensions(size: Vector3): Vector3 {
  const volume = size[0] * size[1] * size[2];
  const pointCount = clampValue(volume / PREFERRED_SPACING_ANGSTROM ** 3, MIN_POINT_COUNT, MAX_POINT_COUNT);
  const spacing = Math.cbrt(volume / pointCount);
  return mapVector(size, (length) => Math.min(Math.ceil(length / spacing) + 1, MAX_AXIS_POINT_COUNT));
}

/** `gridSize` fixes the number of points on each axis; by default it follows the orbital's extent. */
export function computeOrbitalGrid(
  shells: readonly Shell[],
  coefficients: ArrayLike<number>,
  gridSize?: number,
): ScalarGrid {
  const primitives = collectPrimitives(shells, coefficients);
  const { origin, size } = findEnclosingBox(primitives);
  const dimensions: Vector3 = gridSize === undefined ? chooseDimensions(size) : [gridSize, gridSize, gridSize];
  const spacing = mapVector(size, (length, axis) => length / (dimensions[axis] - 1));
  return {
    dimensions,
    origin,
    axes: mapRows(IDENTITY_MATRIX, (direction, axis) => scaleVector(direction, spacing[axis])),
    values: new Float32Array(evaluateOnGrid(primitives, { origin, spacing, dimensions })),
  };
}
