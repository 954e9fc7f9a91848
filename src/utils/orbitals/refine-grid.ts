/**
 * Doubles the resolution of a coarse grid, so that its surfaces have round outlines. A new point between b and c, with
 * outer neighbors a and d, is the cubic interpolant (9(b + c) − (a + d)) / 16.
 */
import { mapRows } from '../geometry/matrix';
import { AXES, computeLength, mapVector, scaleVector } from '../geometry/vector';
import { countPoints, type ScalarGrid } from './grid';

const MAX_SMOOTH_SPACING_ANGSTROM = 0.2;
const MAX_REFINED_POINT_COUNT = 1_500_000;

function refineAxis({ dimensions, origin, axes, values }: ScalarGrid, axis: number): ScalarGrid {
  const count = dimensions[axis];
  const stride = dimensions.slice(axis + 1).reduce((product, size) => product * size, 1);
  const refinedDimensions = mapVector(dimensions, (size, index) => (index === axis ? 2 * size - 1 : size));
  const refined = new Float32Array(countPoints(refinedDimensions));
  for (let source = 0, target = 0; source < values.length; source += stride) {
    const axisIndex = (source / stride) % count;
    for (let index = source; index < source + stride; index++) refined[target++] = values[index];
    if (axisIndex === count - 1) continue;
    for (let index = source; index < source + stride; index++) {
      const b = values[index];
      const c = values[index + stride];
      const a = axisIndex > 0 ? values[index - stride] : 2 * b - c;
      const d = axisIndex < count - 2 ? values[index + 2 * stride] : 2 * c - b;
      const cubic = (9 * (b + c) - (a + d)) / 16;
      // Beside a nuclear cusp the cubic undershoots toward zero or past it, which would open a false cavity.
      const isUndershoot = b * c >= 0 && cubic * Math.sign(b + c || -cubic) < Math.sqrt(b * c);
      refined[target++] = isUndershoot ? Math.sign(b) * Math.sqrt(b * c) : cubic;
    }
  }
  return {
    dimensions: refinedDimensions,
    origin,
    axes: mapRows(axes, (step, index) => (index === axis ? scaleVector(step, 0.5) : step)),
    values: refined,
  };
}

/** Keeps the value of every original point. A grid that is fine already, or large, is returned as it is. */
export function refineGrid(grid: ScalarGrid): ScalarGrid {
  const coarseAxes = AXES.filter((axis) => computeLength(grid.axes[axis]) > MAX_SMOOTH_SPACING_ANGSTROM);
  const isRefinable = coarseAxes.length > 0 && grid.values.length * 2 ** coarseAxes.length <= MAX_REFINED_POINT_COUNT;
  return isRefinable ? refineGrid(coarseAxes.reduce(refineAxis, grid)) : grid;
}
