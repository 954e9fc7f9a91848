/** Solves HC = SCε for symmetric H and positive definite S = LLᵀ, as the ordinary problem of L⁻¹ H L⁻ᵀ. */
import { CholeskyDecomposition, EigenvalueDecomposition, Matrix } from 'ml-matrix';

/** A smaller diagonal element of L means that the basis is linearly dependent, or nearly so. */
const MIN_PIVOT = 0.01;

export interface Eigenpairs {
  /** Ascending. */
  readonly values: readonly number[];
  /** One for each value, orthonormal under S. */
  readonly vectors: readonly Float64Array[];
}

function getRows(matrix: Matrix): Float64Array[] {
  return matrix.to2DArray().map((row) => Float64Array.from(row));
}

/** Replaces b with L⁻¹b. ml-matrix solves only the full system LLᵀx = b. */
function substituteForward(lower: readonly Float64Array[], b: Float64Array): Float64Array {
  for (let i = 0; i < b.length; i++) {
    const row = lower[i];
    let sum = b[i];
    for (let j = 0; j < i; j++) sum -= row[j] * b[j];
    b[i] = sum / row[i];
  }
  return b;
}

/** Replaces b with L⁻ᵀb. */
function substituteBackward(lower: readonly Float64Array[], b: Float64Array): Float64Array {
  for (let i = b.length - 1; i >= 0; i--) {
    const row = lower[i];
    const value = (b[i] /= row[i]);
    for (let j = 0; j < i; j++) b[j] -= row[j] * value;
  }
  return b;
}

/** Returns null if `overlap` is singular or nearly so. */
export function solveGeneralizedEigenproblem(hamiltonian: Matrix, overlap: Matrix): Eigenpairs | null {
  const lower = getRows(new CholeskyDecomposition(overlap).lowerTriangularMatrix);
  if (!lower.every((row, index) => row[index] > MIN_PIVOT)) return null;
  const transformRows = (matrix: Matrix): Matrix =>
    new Matrix(getRows(matrix).map((row) => substituteForward(lower, row)));
  const reduced = transformRows(transformRows(hamiltonian).transpose());
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(reduced, { assumeSymmetric: true });
  return {
    values: realEigenvalues,
    vectors: getRows(eigenvectorMatrix.transpose()).map((vector) => substituteBackward(lower, vector)),
  };
}
