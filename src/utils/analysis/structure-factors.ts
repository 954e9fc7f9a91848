/**
 * F(hkl) = Σⱼ occupancyⱼ fⱼ(s) exp(2πi (h xⱼ + k yⱼ + l zⱼ)).
 *
 * The exponential is a product of three factors, tabulated per axis, so the sum calls no trigonometric function. The
 * reflections +l and −l share their four real sums, which leaves two multiplications for each atom and reflection.
 */
import type { Vector3 } from '../geometry/vector';
import type { ProgressReporter } from '../jobs/types';
import type { Site } from '../structure/types';
import type { ReflectionList, ReflectionRow } from './reflections';
import { evaluateFormFactor, type FormFactor } from './scattering';

interface Atom {
  readonly position: Vector3;
  readonly occupancy: number;
}

interface ComplexArray {
  readonly real: Float64Array;
  readonly imaginary: Float64Array;
}

/** The most atom–reflection terms of one calculation: about ten seconds on a desktop core. */
export const MAX_TERM_COUNT = 1e10;

/** Atoms are summed in blocks, so that the phase tables stay in the processor's cache whatever the site count. */
const BLOCK_SIZE = 256;

function createComplexArray(length: number): ComplexArray {
  return { real: new Float64Array(length), imaginary: new Float64Array(length) };
}

function groupAtomsByElement(sites: readonly Site[]): Map<string, Atom[]> {
  const atomsByElement = new Map<string, Atom[]>();
  for (const { position, species } of sites) {
    for (const { element, occupancy } of species) {
      const atoms = atomsByElement.get(element) ?? [];
      atoms.push({ position, occupancy });
      atomsByElement.set(element, atoms);
    }
  }
  return atomsByElement;
}

function findMaximumOrders(rows: readonly ReflectionRow[]): number[] {
  const orders = [0, 0, 0];
  for (const { h, k, lMin, lMax } of rows) {
    orders[0] = Math.max(orders[0], h);
    orders[1] = Math.max(orders[1], Math.abs(k));
    orders[2] = Math.max(orders[2], 0 - lMin, lMax);
  }
  return orders;
}

/** Entry n · atoms.length + j is exp(2πi n xⱼ). The table of the first axis also carries the occupancy. */
function buildPhaseTable(atoms: readonly Atom[], axis: number, maximumOrder: number): ComplexArray {
  const atomCount = atoms.length;
  const table = createComplexArray((maximumOrder + 1) * atomCount);
  const { real, imaginary } = table;
  for (let atom = 0; atom < atomCount; atom++) {
    const angle = 2 * Math.PI * atoms[atom].position[axis];
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    real[atom] = axis === 0 ? atoms[atom].occupancy : 1;
    for (let entry = atom; entry + atomCount < real.length; entry += atomCount) {
      real[entry + atomCount] = real[entry] * cosine - imaginary[entry] * sine;
      imaginary[entry + atomCount] = real[entry] * sine + imaginary[entry] * cosine;
    }
  }
  return table;
}

/** Writes exp(2πi (h xⱼ + k yⱼ)) of each atom to `phases`. */
function computeRowPhases(
  { h, k }: ReflectionRow,
  tableX: ComplexArray,
  tableY: ComplexArray,
  phases: ComplexArray,
): void {
  const { real, imaginary } = phases;
  const { real: cosX, imaginary: sinX } = tableX;
  const { real: cosY, imaginary: sinY } = tableY;
  const atomCount = real.length;
  const startX = h * atomCount;
  const startY = Math.abs(k) * atomCount;
  const signK = k < 0 ? -1 : 1;
  for (let atom = 0; atom < atomCount; atom++) {
    const sineY = signK * sinY[startY + atom];
    real[atom] = cosX[startX + atom] * cosY[startY + atom] - sinX[startX + atom] * sineY;
    imaginary[atom] = sinX[startX + atom] * cosY[startY + atom] + cosX[startX + atom] * sineY;
  }
}

/**
 * Adds the phase sums of one row to `sums`, where the row's reflection l has index `zeroIndex` + l. Each pass over the
 * atoms serves two orders, whose additions are independent and so overlap in the processor.
 */
function addRowSums(
  { lMin, lMax }: ReflectionRow,
  phases: ComplexArray,
  tableZ: ComplexArray,
  sums: ComplexArray,
  zeroIndex: number,
): void {
  const { real, imaginary } = phases;
  const { real: cosZ, imaginary: sinZ } = tableZ;
  const atomCount = real.length;
  const addSum = (l: number, realSum: number, imaginarySum: number): void => {
    if (l < lMin || l > lMax) return;
    sums.real[zeroIndex + l] += realSum;
    sums.imaginary[zeroIndex + l] += imaginarySum;
  };
  const lastOrder = Math.max(lMax, 0 - lMin);
  for (let order = Math.max(0, lMin, 0 - lMax); order <= lastOrder; order += 2) {
    let realCosine = 0;
    let realSine = 0;
    let imaginaryCosine = 0;
    let imaginarySine = 0;
    let nextRealCosine = 0;
    let nextRealSine = 0;
    let nextImaginaryCosine = 0;
    let nextImaginarySine = 0;
    for (let atom = 0, entry = order * atomCount; atom < atomCount; atom++, entry++) {
      const realPhase = real[atom];
      const imaginaryPhase = imaginary[atom];
      realCosine += realPhase * cosZ[entry];
      realSine += realPhase * sinZ[entry];
      imaginaryCosine += imaginaryPhase * cosZ[entry];
      imaginarySine += imaginaryPhase * sinZ[entry];
      nextRealCosine += realPhase * cosZ[entry + atomCount];
      nextRealSine += realPhase * sinZ[entry + atomCount];
      nextImaginaryCosine += imaginaryPhase * cosZ[entry + atomCount];
      nextImaginarySine += imaginaryPhase * sinZ[entry + atomCount];
    }
    addSum(order, realCosine - imaginarySine, imaginaryCosine + realSine);
    if (order > 0) addSum(-order, realCosine + imaginarySine, imaginaryCosine - realSine);
    addSum(order + 1, nextRealCosine - nextImaginarySine, nextImaginaryCosine + nextRealSine);
    addSum(-order - 1, nextRealCosine + nextImaginarySine, nextImaginaryCosine - nextRealSine);
  }
}

function addBlockSums(atoms: readonly Atom[], rows: readonly ReflectionRow[], sums: ComplexArray): void {
  const maximumOrders = findMaximumOrders(rows);
  const tableX = buildPhaseTable(atoms, 0, maximumOrders[0]);
  const tableY = buildPhaseTable(atoms, 1, maximumOrders[1]);
  // The last pass of a row can read one order past its end.
  const tableZ = buildPhaseTable(atoms, 2, maximumOrders[2] + 1);
  const phases = createComplexArray(atoms.length);
  let rowStart = 0;
  for (const row of rows) {
    computeRowPhases(row, tableX, tableY, phases);
    addRowSums(row, phases, tableZ, sums, rowStart - row.lMin);
    rowStart += row.lMax - row.lMin + 1;
  }
}

function addElementAmplitudes(
  formFactor: FormFactor,
  squaredLengths: Float64Array,
  sums: ComplexArray,
  factors: ComplexArray,
): void {
  for (let index = 0; index < squaredLengths.length; index++) {
    const amplitude = evaluateFormFactor(formFactor, squaredLengths[index] / 4);
    factors.real[index] += amplitude * sums.real[index];
    factors.imaginary[index] += amplitude * sums.imaginary[index];
  }
}

function squareMagnitudes({ real, imaginary }: ComplexArray, extinctionLimit: number): Float64Array {
  const squaredFactors = new Float64Array(real.length);
  for (let index = 0; index < real.length; index++) {
    const squaredFactor = real[index] * real[index] + imaginary[index] * imaginary[index];
    if (squaredFactor > extinctionLimit) squaredFactors[index] = squaredFactor;
  }
  return squaredFactors;
}

/** Returns |F|² of each reflection: exactly 0 where it is below 10⁻⁸ of Σ f(0)², which is an extinction. */
export function computeSquaredStructureFactors(
  sites: readonly Site[],
  { rows, squaredLengths }: ReflectionList,
  getElementFormFactor: (element: string) => FormFactor,
  reportProgress: ProgressReporter,
): Float64Array {
  const groups = [...groupAtomsByElement(sites)].map(([element, atoms]) => ({
    atoms,
    formFactor: getElementFormFactor(element),
  }));
  const atomCount = groups.reduce((count, { atoms }) => count + atoms.length, 0);
  const factors = createComplexArray(squaredLengths.length);
  let summedAtomCount = 0;
  let extinctionLimit = 0;
  for (const { atoms, formFactor } of groups) {
    const sums = createComplexArray(squaredLengths.length);
    for (let start = 0; start < atoms.length; start += BLOCK_SIZE) {
      const block = atoms.slice(start, start + BLOCK_SIZE);
      addBlockSums(block, rows, sums);
      summedAtomCount += block.length;
      reportProgress({ fraction: summedAtomCount / atomCount });
    }
    addElementAmplitudes(formFactor, squaredLengths, sums, factors);
    extinctionLimit += 1e-8 * atoms.length * evaluateFormFactor(formFactor, 0) ** 2;
  }
  return squareMagnitudes(factors, extinctionLimit);
}
