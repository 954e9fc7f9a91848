/** Starting points for distance geometry: classical multidimensional scaling of randomized path lengths. */
import { computeInnerProduct } from '../../force-field/minimizer';
import type { MolecularGraph } from '../topology/graph';
import { DIMENSION } from './types';

/** How far one bond advances along a zigzag chain, in Å. */
const PATH_STEP_ANGSTROM = 1.25;
const DISTANCE_NOISE = 0.5;
const COORDINATE_NOISE_ANGSTROM = 1;
/** The iteration need not converge: what remains of its random start makes the attempts differ. */
const POWER_ITERATION_COUNT = 6;

/** Returns the number of bonds between each pair of atoms of a connected graph, as a flat square matrix. */
export function computePathLengths({ edges, targets }: MolecularGraph): Int32Array {
  const atomCount = edges.length;
  const pathLengths = new Int32Array(atomCount * atomCount).fill(-1);
  const queue = new Int32Array(atomCount);
  for (let root = 0; root < atomCount; root++) {
    const row = root * atomCount;
    pathLengths[row + root] = 0;
    queue[0] = root;
    for (let head = 0, tail = 1; head < tail; head++) {
      for (const edge of edges[queue[head]]) {
        if (pathLengths[row + targets[edge]] >= 0) continue;
        pathLengths[row + targets[edge]] = pathLengths[row + queue[head]] + 1;
        queue[tail++] = targets[edge];
      }
    }
  }
  return pathLengths;
}

/** Returns −d²/2, which equals the Gram matrix on vectors that sum to zero. */
function sampleMetricMatrix(pathLengths: Int32Array, atomCount: number, getRandom: () => number): Float64Array {
  const matrix = new Float64Array(pathLengths.length);
  for (let row = 0; row < atomCount; row++) {
    for (let column = 0; column < row; column++) {
      const scale = PATH_STEP_ANGSTROM * (1 + DISTANCE_NOISE * (2 * getRandom() - 1));
      const distance = scale * pathLengths[row * atomCount + column];
      matrix[row * atomCount + column] = matrix[column * atomCount + row] = -0.5 * distance * distance;
    }
  }
  return matrix;
}

/** Removes the components along the orthonormal `basis`, scales `vector` to unit length, and returns its former length. */
function orthonormalizeVector(vector: Float64Array, basis: readonly Float64Array[]): number {
  for (const axis of basis) {
    const overlap = computeInnerProduct(vector, axis);
    for (let index = 0; index < vector.length; index++) vector[index] -= overlap * axis[index];
  }
  const length = Math.sqrt(computeInnerProduct(vector, vector));
  for (let index = 0; index < vector.length; index++) vector[index] /= length || 1;
  return length;
}

function multiplyByMatrix(matrix: Float64Array, vector: Float64Array): Float64Array {
  const product = new Float64Array(vector.length);
  for (let row = 0; row < vector.length; row++) {
    let sum = 0;
    for (let column = 0; column < vector.length; column++) sum += matrix[row * vector.length + column] * vector[column];
    product[row] = sum;
  }
  return product;
}

/** Returns four coordinates for each atom, along the leading eigenvectors of the metric matrix. */
export function sampleCoordinates(pathLengths: Int32Array, atomCount: number, getRandom: () => number): Float64Array {
  const matrix = sampleMetricMatrix(pathLengths, atomCount, getRandom);
  const coordinates = new Float64Array(DIMENSION * atomCount);
  const basis: Float64Array[] = [new Float64Array(atomCount).fill(1 / Math.sqrt(atomCount))];
  for (let axis = 0; axis < DIMENSION; axis++) {
    let eigenvector: Float64Array = new Float64Array(atomCount).map(() => getRandom() - 0.5);
    let eigenvalue = 0;
    for (let iteration = 0; iteration < POWER_ITERATION_COUNT && basis.length < atomCount; iteration++) {
      eigenvector = multiplyByMatrix(matrix, eigenvector);
      eigenvalue = orthonormalizeVector(eigenvector, basis);
    }
    basis.push(eigenvector);
    for (let atom = 0; atom < atomCount; atom++) {
      const noise = COORDINATE_NOISE_ANGSTROM * (2 * getRandom() - 1);
      coordinates[DIMENSION * atom + axis] = Math.sqrt(eigenvalue) * eigenvector[atom] + noise;
    }
  }
  return coordinates;
}
