/**
 * Contracted Gaussian basis functions in atomic units: χ(r) = P(r − A) Σₚ dₚ exp(−αₚ |r − A|²), where P is one of the
 * polynomials of angular.ts.
 */
import type { Vector3 } from '../geometry/vector';
import { computeOddFactorial, getShellPolynomials, MONOMIAL_POWERS } from './angular';

export interface Shell {
  /** A, in bohr. */
  readonly center: Vector3;
  readonly angularMomentum: number;
  readonly isSpherical: boolean;
  /** αₚ, in 1/bohr². */
  readonly exponents: readonly number[];
  /** dₚ, the factors of the unnormalized primitives. */
  readonly coefficients: readonly number[];
}

export function countShellFunctions({ angularMomentum, isSpherical }: Shell): number {
  return getShellPolynomials(angularMomentum, isSpherical).length;
}

export function countBasisFunctions(shells: readonly Shell[]): number {
  return shells.reduce((count, shell) => count + countShellFunctions(shell), 0);
}

export function countMonomials(shells: readonly Shell[]): number {
  return shells.reduce((count, shell) => count + MONOMIAL_POWERS[shell.angularMomentum].length, 0);
}

/** Returns the integral of x²ˡ exp(−exponentSum · r²) over all space. */
function integratePrimitivePair(angularMomentum: number, exponentSum: number): number {
  return (computeOddFactorial(angularMomentum) * (Math.PI / exponentSum) ** 1.5) / (2 * exponentSum) ** angularMomentum;
}

/** Converts a shell whose coefficients refer to normalized primitives, as basis sets are published. */
export function applyPrimitiveNorms(shell: Shell): Shell {
  const coefficients = shell.coefficients.map(
    (coefficient, index) =>
      coefficient / Math.sqrt(integratePrimitivePair(shell.angularMomentum, 2 * shell.exponents[index])),
  );
  return { ...shell, coefficients };
}

export function normalizeContraction(shell: Shell): Shell {
  const { angularMomentum, exponents, coefficients } = shell;
  let squaredNorm = 0;
  for (let first = 0; first < exponents.length; first++) {
    for (let second = 0; second < exponents.length; second++) {
      const integral = integratePrimitivePair(angularMomentum, exponents[first] + exponents[second]);
      squaredNorm += coefficients[first] * coefficients[second] * integral;
    }
  }
  return { ...shell, coefficients: coefficients.map((coefficient) => coefficient / Math.sqrt(squaredNorm)) };
}

/** Converts an orbital's coefficients of the basis functions to its coefficients of each shell's monomials. */
export function expandToMonomials(shells: readonly Shell[], coefficients: ArrayLike<number>): Float64Array {
  const expansion = new Float64Array(countMonomials(shells));
  let functionIndex = 0;
  let offset = 0;
  for (const { angularMomentum, isSpherical } of shells) {
    for (const weights of getShellPolynomials(angularMomentum, isSpherical)) {
      const coefficient = coefficients[functionIndex++];
      for (let index = 0; index < weights.length; index++) expansion[offset + index] += coefficient * weights[index];
    }
    offset += MONOMIAL_POWERS[angularMomentum].length;
  }
  return expansion;
}
