/**
 * The angular parts of Gaussian shells, as polynomials in the monomials xⁱ yʲ zᵏ with i + j + k = l, in the order of
 * the Molden format. Every polynomial has the norm of xˡ, so one radial normalization serves a whole shell.
 * Solid harmonics: Helgaker, Jørgensen and Olsen, Molecular Electronic-Structure Theory (2000), section 6.4.2.
 */
import type { Vector3 } from '../geometry/vector';

/** Indexed by angular momentum. */
export const SHELL_LETTERS = ['s', 'p', 'd', 'f', 'g', 'h'];
/** The format defines no order for Cartesian h functions. */
export const MAX_CARTESIAN_ANGULAR_MOMENTUM = 4;

const MONOMIAL_NAMES = [
  '1',
  'x y z',
  'xx yy zz xy xz yz',
  'xxx yyy zzz xyy xxy xxz xzz yzz yyz xyz',
  'xxxx yyyy zzzz xxxy xxxz xyyy yyyz xzzz yzzz xxyy xxzz yyzz xxyz xyyz xyzz',
  'xxxxx yyyyy zzzzz xxxxy xxxxz xyyyy yyyyz xzzzz yzzzz xxxyy xxxzz xxyyy yyyzz xxzzz yyzzz ' +
    'xxxyz xyyyz xyzzz xxyyz xxyzz xyyzz',
];

function parsePowers(name: string): Vector3 {
  const countLetter = (letter: string): number => name.split(letter).length - 1;
  return [countLetter('x'), countLetter('y'), countLetter('z')];
}

/** The powers (i, j, k) of each monomial, indexed by angular momentum. */
export const MONOMIAL_POWERS: readonly (readonly Vector3[])[] = MONOMIAL_NAMES.map((names) =>
  names.split(' ').map(parsePowers),
);

function computeFactorial(n: number): number {
  return n <= 1 ? 1 : n * computeFactorial(n - 1);
}

function computeBinomial(n: number, k: number): number {
  return computeFactorial(n) / (computeFactorial(k) * computeFactorial(n - k));
}

/** Returns (2n − 1)!!, which the squared norm of xⁿ exp(−αr²) is proportional to. */
export function computeOddFactorial(n: number): number {
  return n <= 1 ? 1 : (2 * n - 1) * computeOddFactorial(n - 1);
}

/** Returns the norm of a monomial relative to that of xˡ. */
export function computeMonomialNorm([i, j, k]: Vector3): number {
  return Math.sqrt(
    (computeOddFactorial(i) * computeOddFactorial(j) * computeOddFactorial(k)) / computeOddFactorial(i + j + k),
  );
}

/** Returns m of a spherical function; the order is 0, +1, −1, +2, −2, ... */
export function getMagneticNumber(componentIndex: number): number {
  return componentIndex % 2 === 1 ? (componentIndex + 1) / 2 : 0 - componentIndex / 2;
}

function expandSolidHarmonic(l: number, m: number): number[] {
  const monomials = MONOMIAL_POWERS[l];
  const weights = monomials.map(() => 0);
  const order = Math.abs(m);
  const norm =
    Math.sqrt((m === 0 ? 1 : 2) * computeFactorial(l + order) * computeFactorial(l - order)) /
    (2 ** order * computeFactorial(l));
  for (let t = 0; 2 * t <= l - order; t++) {
    const radialWeight = (norm * computeBinomial(l, t) * computeBinomial(l - t, order + t)) / (-4) ** t;
    for (let u = 0; u <= t; u++) {
      // The real (m ≥ 0) or imaginary (m < 0) part of (x + iy)^|m| has the even or odd powers v of y.
      for (let v = m < 0 ? 1 : 0; v <= order; v += 2) {
        const index = monomials.findIndex(([, j, k]) => j === 2 * u + v && k === l - 2 * t - order);
        weights[index] += (-1) ** (v >> 1) * radialWeight * computeBinomial(t, u) * computeBinomial(order, v);
      }
    }
  }
  return weights;
}

const CARTESIAN_POLYNOMIALS = MONOMIAL_POWERS.map((monomials) =>
  monomials.map((powers) => monomials.map((other) => (other === powers ? 1 / computeMonomialNorm(powers) : 0))),
);
const SPHERICAL_POLYNOMIALS = MONOMIAL_POWERS.map((_, l) =>
  Array.from({ length: 2 * l + 1 }, (_, componentIndex) => expandSolidHarmonic(l, getMagneticNumber(componentIndex))),
);

/** Returns, for each function of a shell, its weights of the monomials. A p shell is always x, y, z. */
export function getShellPolynomials(angularMomentum: number, isSpherical: boolean): readonly (readonly number[])[] {
  return (isSpherical && angularMomentum > 1 ? SPHERICAL_POLYNOMIALS : CARTESIAN_POLYNOMIALS)[angularMomentum];
}
