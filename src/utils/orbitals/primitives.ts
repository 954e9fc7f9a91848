/** An orbital as a sum of Gaussian primitives, each a polynomial times exp(−αr²), in atomic units. */
import { areVectorsEqual, type Vector3 } from '../geometry/vector';
import { MONOMIAL_POWERS } from './angular';
import { expandToMonomials, type Shell } from './basis';

interface PolynomialTerm {
  readonly powers: Vector3;
  readonly weight: number;
}

export interface Primitive {
  readonly center: Vector3;
  readonly exponent: number;
  readonly terms: PolynomialTerm[];
}

/** Merges the primitives of one center that share an exponent, as in sp shells and general contractions. */
export function collectPrimitives(shells: readonly Shell[], coefficients: ArrayLike<number>): Primitive[] {
  const expansion = expandToMonomials(shells, coefficients);
  const primitives: Primitive[] = [];
  const termsByExponent = new Map<number, PolynomialTerm[]>();
  let offset = 0;
  shells.forEach((shell, shellIndex) => {
    const { center } = shell;
    if (shellIndex > 0 && !areVectorsEqual(center, shells[shellIndex - 1].center)) termsByExponent.clear();
    const monomials = MONOMIAL_POWERS[shell.angularMomentum];
    shell.exponents.forEach((exponent, primitiveIndex) => {
      let terms = termsByExponent.get(exponent);
      if (!terms) {
        terms = [];
        termsByExponent.set(exponent, terms);
        primitives.push({ center, exponent, terms });
      }
      for (const [index, powers] of monomials.entries()) {
        const weight = expansion[offset + index] * shell.coefficients[primitiveIndex];
        if (weight !== 0) terms.push({ powers, weight });
      }
    });
    offset += monomials.length;
  });
  return primitives.filter(({ terms }) => terms.length > 0);
}

export function getPolynomialDegree({ terms }: Primitive): number {
  return Math.max(...terms.map(({ powers }) => powers[0] + powers[1] + powers[2]));
}

/** Returns a radius in bohr beyond which the primitive's magnitude is below `threshold`; 0 if it is so everywhere. */
export function computeCutoffRadius(primitive: Primitive, threshold: number): number {
  const { exponent, terms } = primitive;
  const computePolynomialBound = (radius: number): number =>
    terms.reduce(
      (sum, { powers, weight }) => sum + Math.abs(weight) * radius ** (powers[0] + powers[1] + powers[2]),
      0,
    );
  // The fixed-point iteration starts beyond the outermost root, and every iterate stays beyond it.
  let radius = 10 / Math.sqrt(exponent);
  for (let iteration = 0; iteration < 3; iteration++) {
    radius = Math.sqrt(Math.max(0, Math.log(computePolynomialBound(radius) / threshold)) / exponent);
  }
  return radius;
}
