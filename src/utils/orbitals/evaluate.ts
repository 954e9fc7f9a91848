/**
 * Evaluates an orbital on an axis-aligned grid. A Gaussian separates by axis,
 *   xⁱ yʲ zᵏ exp(−αr²) = [xⁱ exp(−αx²)] [yʲ exp(−αy²)] [zᵏ exp(−αz²)],
 * so each primitive needs exponentials only along the three edges of the grid, and multiplications within its cutoff
 * sphere. Positions are in Å and values in atomic units (bohr^−3/2).
 */
import { AXES, type Vector3 } from '../geometry/vector';
import { countPoints } from './grid';
import { computeCutoffRadius, getPolynomialDegree, type Primitive } from './primitives';
import { ANGSTROMS_PER_BOHR } from './units';

/** A primitive is dropped where it contributes less than this. */
const VALUE_CUTOFF = 1e-6;

export interface BoxGrid {
  readonly origin: Vector3;
  readonly spacing: Vector3;
  readonly dimensions: Vector3;
}

/** One primitive along one axis of the grid. */
interface AxisTable {
  /** The distance of the first grid plane from the center, and the step, in bohr. */
  readonly offset: number;
  readonly step: number;
  /** `factors[power][index]` is dᵖᵒʷᵉʳ exp(−αd²), where d is the distance of plane `index` from the center. */
  readonly factors: Float64Array[];
}

function createAxisTable({ origin, spacing, dimensions }: BoxGrid, primitive: Primitive, axis: number): AxisTable {
  const offset = origin[axis] / ANGSTROMS_PER_BOHR - primitive.center[axis];
  const step = spacing[axis] / ANGSTROMS_PER_BOHR;
  const factors = Array.from({ length: getPolynomialDegree(primitive) + 1 }, () => new Float64Array(dimensions[axis]));
  for (let index = 0; index < dimensions[axis]; index++) {
    const distance = offset + index * step;
    factors[0][index] = Math.exp(-primitive.exponent * distance * distance);
    for (let power = 1; power < factors.length; power++) factors[power][index] = factors[power - 1][index] * distance;
  }
  return { offset, step, factors };
}

function findStartIndex({ offset, step }: AxisTable, radius: number): number {
  return Math.max(0, Math.ceil((-radius - offset) / step)) | 0;
}

function findEndIndex({ offset, step, factors }: AxisTable, radius: number): number {
  return Math.min(factors[0].length, Math.floor((radius - offset) / step) + 1) | 0;
}

/** Returns the radius of the sphere's or circle's cross-section at plane `index`. */
function computeSectionRadius({ offset, step }: AxisTable, index: number, radius: number): number {
  const distance = offset + index * step;
  return Math.sqrt(Math.max(0, radius * radius - distance * distance));
}

function addPrimitive(values: Float64Array, grid: BoxGrid, primitive: Primitive, radius: number): void {
  const [xTable, yTable, zTable] = AXES.map((axis) => createAxisTable(grid, primitive, axis));
  const [, yCount, zCount] = grid.dimensions;
  const powerCount = xTable.factors.length;
  /** The weights of yʲ zᵏ in the current x plane, at k * powerCount + j. */
  const planeWeights = new Float64Array((powerCount + 1) * powerCount);

  for (let x = findStartIndex(xTable, radius), xEnd = findEndIndex(xTable, radius); x < xEnd; x++) {
    planeWeights.fill(0);
    for (const { powers, weight } of primitive.terms) {
      planeWeights[powers[2] * powerCount + powers[1]] += weight * xTable.factors[powers[0]][x];
    }
    const planeRadius = computeSectionRadius(xTable, x, radius);
    for (let y = findStartIndex(yTable, planeRadius), yEnd = findEndIndex(yTable, planeRadius); y < yEnd; y++) {
      const rowRadius = computeSectionRadius(yTable, y, planeRadius);
      const zStart = findStartIndex(zTable, rowRadius);
      const zEnd = findEndIndex(zTable, rowRadius);
      const rowOffset = (x * yCount + y) * zCount;
      // Two powers of z share each pass over the row. An odd count leaves the second weight of the last pass at 0.
      for (let k = 0; k < powerCount; k += 2) {
        let weight = 0;
        let nextWeight = 0;
        for (let j = 0; j + k < powerCount; j++) {
          weight += planeWeights[k * powerCount + j] * yTable.factors[j][y];
          nextWeight += planeWeights[(k + 1) * powerCount + j] * yTable.factors[j][y];
        }
        const zFactors = zTable.factors[k];
        // zᵏ⁺¹ is zᵏ times the distance, which grows by one step at each point.
        const weightStep = nextWeight * zTable.step;
        weight += nextWeight * zTable.offset + weightStep * zStart;
        for (let z = zStart; z < zEnd; z++, weight += weightStep) values[rowOffset + z] += weight * zFactors[z];
      }
    }
  }
}

/** Returns the values with z varying fastest, then y, then x. */
export function evaluateOnGrid(primitives: readonly Primitive[], grid: BoxGrid): Float64Array {
  const values = new Float64Array(countPoints(grid.dimensions));
  for (const primitive of primitives) {
    const radius = computeCutoffRadius(primitive, VALUE_CUTOFF);
    if (radius > 0) addPrimitive(values, grid, primitive, radius);
  }
  return values;
}

export function evaluateAtPoint(primitives: readonly Primitive[], point: Vector3): number {
  return evaluateOnGrid(primitives, { origin: point, spacing: [1, 1, 1], dimensions: [1, 1, 1] })[0];
}
