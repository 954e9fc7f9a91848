import { multiplyVectorMatrix } from '../geometry/matrix';
import { mapVector, subtractVectors } from '../geometry/vector';
import { countPoints, getPointIndex, type ScalarGrid } from './grid';

/** One layer closes the surface, and a second lets every gradient be a central difference. */
const PADDING = 2;

/** A padded grid with the value range of each row along k, by which most rows are skipped. */
export interface IsosurfaceGrid extends ScalarGrid {
  readonly rowMinima: Float32Array;
  readonly rowMaxima: Float32Array;
}

/** Surrounds the grid with zeros, which closes a surface that would otherwise end at the boundary. */
export function prepareIsosurfaceGrid(grid: ScalarGrid): IsosurfaceGrid {
  const [iCount, jCount, kCount] = grid.dimensions;
  const dimensions = mapVector(grid.dimensions, (count) => count + 2 * PADDING);
  const values = new Float32Array(countPoints(dimensions));
  const rowMinima = new Float32Array(dimensions[0] * dimensions[1]);
  const rowMaxima = new Float32Array(rowMinima.length);
  for (let i = 0, source = 0; i < iCount; i++) {
    for (let j = 0; j < jCount; j++) {
      const row = (i + PADDING) * dimensions[1] + j + PADDING;
      const start = getPointIndex(dimensions, [i + PADDING, j + PADDING, PADDING]);
      for (let k = 0; k < kCount; k++) {
        const value = (values[start + k] = grid.values[source++]);
        if (value < rowMinima[row]) rowMinima[row] = value;
        if (value > rowMaxima[row]) rowMaxima[row] = value;
      }
    }
  }
  const origin = subtractVectors(grid.origin, multiplyVectorMatrix([PADDING, PADDING, PADDING], grid.axes));
  return { dimensions, origin, axes: grid.axes, values, rowMinima, rowMaxima };
}
