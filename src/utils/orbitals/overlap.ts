/**
 * Overlap integrals of Gaussian monomials. Each is a product of three one-dimensional integrals, which follow from
 * S(i+1, j) = (P − A) S(i, j) + [i S(i−1, j) + j S(i, j−1)] / 2p, with p = α + β and P = (αA + βB) / p.
 * Obara and Saika, J. Chem. Phys. 84, 3963 (1986).
 */
import { MONOMIAL_POWERS } from './angular';
import { countMonomials, expandToMonomials, type Shell } from './basis';

/** Primitive pairs whose Gaussian prefactor is below exp(−this) are skipped. */
const MAX_PREFACTOR_EXPONENT = 28;
const STRIDE = MONOMIAL_POWERS.length;
const MAX_MONOMIAL_COUNT = MONOMIAL_POWERS[STRIDE - 1].length;

const axisIntegrals = [0, 1, 2].map(() => new Float64Array(STRIDE * STRIDE));
const block = new Float64Array(MAX_MONOMIAL_COUNT ** 2);

/** Fills `axisIntegrals[axis][i * STRIDE + j]` with S(i, j) / S(0, 0). */
function fillAxisIntegrals(axis: number, first: Shell, second: Shell, alpha: number, beta: number): void {
  const integrals = axisIntegrals[axis];
  const halfInverse = 0.5 / (alpha + beta);
  const separation = 2 * halfInverse * (second.center[axis] - first.center[axis]);
  integrals[0] = 1;
  for (let i = 0; i <= first.angularMomentum; i++) {
    const row = i * STRIDE;
    if (i > 0) integrals[row] = beta * separation * integrals[row - STRIDE];
    if (i > 1) integrals[row] += (i - 1) * halfInverse * integrals[row - 2 * STRIDE];
    for (let j = 1; j <= second.angularMomentum; j++) {
      let value = -alpha * separation * integrals[row + j - 1];
      if (i > 0) value += i * halfInverse * integrals[row - STRIDE + j - 1];
      if (j > 1) value += (j - 1) * halfInverse * integrals[row + j - 2];
      integrals[row + j] = value;
    }
  }
}

function addPrimitivePair(first: Shell, second: Shell, prefactor: number): void {
  const rows = MONOMIAL_POWERS[first.angularMomentum];
  const columns = MONOMIAL_POWERS[second.angularMomentum];
  let index = 0;
  for (let row = 0; row < rows.length; row++) {
    for (let column = 0; column < columns.length; column++) {
      block[index++] +=
        prefactor *
        axisIntegrals[0][rows[row][0] * STRIDE + columns[column][0]] *
        axisIntegrals[1][rows[row][1] * STRIDE + columns[column][1]] *
        axisIntegrals[2][rows[row][2] * STRIDE + columns[column][2]];
    }
  }
}

/** Fills `block`, row by row, with the overlaps of two shells' monomials. Returns false if they are negligible. */
function fillBlock(first: Shell, second: Shell, blockSize: number): boolean {
  const squaredDistance =
    (first.center[0] - second.center[0]) ** 2 +
    (first.center[1] - second.center[1]) ** 2 +
    (first.center[2] - second.center[2]) ** 2;
  let isSignificant = false;
  for (let p = 0; p < first.exponents.length; p++) {
    for (let q = 0; q < second.exponents.length; q++) {
      const alpha = first.exponents[p];
      const beta = second.exponents[q];
      const prefactorExponent = (alpha * beta * squaredDistance) / (alpha + beta);
      if (prefactorExponent > MAX_PREFACTOR_EXPONENT) continue;
      if (!isSignificant) block.fill(0, 0, blockSize);
      isSignificant = true;
      for (let axis = 0; axis < 3; axis++) fillAxisIntegrals(axis, first, second, alpha, beta);
      const ratio = Math.PI / (alpha + beta);
      const integral = ratio * Math.sqrt(ratio) * Math.exp(-prefactorExponent);
      addPrimitivePair(first, second, first.coefficients[p] * second.coefficients[q] * integral);
    }
  }
  return isSignificant;
}

/**
 * Calls `visitOverlap` once for each pair of monomials, row ≥ column, whose overlap is not negligible. For s and p shells
 * the monomials are the basis functions.
 */
export function visitOverlaps(
  shells: readonly Shell[],
  visitOverlap: (row: number, column: number, overlap: number) => void,
): void {
  for (let first = 0, rowOffset = 0; first < shells.length; first++) {
    const rowCount = MONOMIAL_POWERS[shells[first].angularMomentum].length;
    for (let second = 0, columnOffset = 0; second <= first; second++) {
      const columnCount = MONOMIAL_POWERS[shells[second].angularMomentum].length;
      if (fillBlock(shells[first], shells[second], rowCount * columnCount)) {
        for (let row = 0; row < rowCount; row++) {
          const columnEnd = first === second ? row + 1 : columnCount;
          for (let column = 0; column < columnEnd; column++) {
            visitOverlap(rowOffset + row, columnOffset + column, block[row * columnCount + column]);
          }
        }
      }
      columnOffset += columnCount;
    }
    rowOffset += rowCount;
  }
}

/** Returns ⟨ψᵢ|ψⱼ⟩ for orbitals given by their basis coefficients, without storing the basis overlap matrix. */
export function computeOrbitalOverlaps(shells: readonly Shell[], orbitals: readonly ArrayLike<number>[]): number[][] {
  const orbitalCount = orbitals.length;
  const monomialCount = countMonomials(shells);
  // Both matrices hold one row a monomial and one column an orbital.
  const expansions = new Float64Array(monomialCount * orbitalCount);
  const lowerProducts = new Float64Array(monomialCount * orbitalCount);
  orbitals.forEach((coefficients, orbitalIndex) => {
    expandToMonomials(shells, coefficients).forEach(
      (value, row) => (expansions[row * orbitalCount + orbitalIndex] = value),
    );
  });
  // S = L + Lᵀ, where L is the lower triangle with half of the diagonal.
  visitOverlaps(shells, (row, column, overlap) => {
    const weight = row === column ? overlap / 2 : overlap;
    for (let index = 0; index < orbitalCount; index++) {
      lowerProducts[row * orbitalCount + index] += weight * expansions[column * orbitalCount + index];
    }
  });
  return orbitals.map((_, i) =>
    orbitals.map((_, j) => {
      let sum = 0;
      for (let offset = 0; offset < expansions.length; offset += orbitalCount) {
        sum += expansions[offset + i] * lowerProducts[offset + j] + expansions[offset + j] * lowerProducts[offset + i];
      }
      return sum;
    }),
  );
}
