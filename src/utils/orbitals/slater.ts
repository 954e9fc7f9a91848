/**
 * A Slater function rⁿ⁻¹ exp(−ζr) as six Gaussians, after Stewart, J. Chem. Phys. 52, 431 (1970). The table holds
 * least-squares fits for ζ = 1, as coefficients of normalized primitives; the exponents scale with ζ².
 */
import type { Vector3 } from '../geometry/vector';
import { SHELL_LETTERS } from './angular';
import { applyPrimitiveNorms, normalizeContraction, type Shell } from './basis';
import expansionsByName from './slater-expansions.json';

const EXPANSIONS: Readonly<Record<string, Pick<Shell, 'exponents' | 'coefficients'>>> = expansionsByName;

/** Covers the s and p shells up to n = 5. */
export function createSlaterShell(
  center: Vector3,
  principalQuantumNumber: number,
  angularMomentum: number,
  zeta: number,
): Shell {
  const expansion = EXPANSIONS[`${principalQuantumNumber}${SHELL_LETTERS[angularMomentum]}`];
  const exponents = expansion.exponents.map((exponent) => exponent * zeta * zeta);
  const shell = { center, angularMomentum, isSpherical: false, exponents, coefficients: expansion.coefficients };
  return normalizeContraction(applyPrimitiveNorms(shell));
}
