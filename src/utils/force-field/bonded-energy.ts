/** Energies, in kcal/mol, and derivatives of the bonded terms. Their equations are in types.ts. */
import type { BondVectors } from './bond-vectors';
import type { AngleTerm, BondedTerms, BondTerm, InversionTerm, TorsionTerm } from './types';

/** Below this sin²θ two bonds are collinear and define no plane. */
const MIN_SQUARED_SINE = 1e-8;

function accumulateBondEnergy(terms: readonly BondTerm[], { lengths, lengthGradient }: BondVectors): number {
  let energy = 0;
  for (let index = 0; index < terms.length; index++) {
    const { bond, restLength, stiffness } = terms[index];
    const extension = lengths[bond] - restLength;
    energy += 0.5 * stiffness * extension * extension;
    lengthGradient[bond] += stiffness * extension;
  }
  return energy;
}

function accumulateAngleEnergy(terms: readonly AngleTerm[], vectors: BondVectors): number {
  let energy = 0;
  for (let index = 0; index < terms.length; index++) {
    const { firstEdge, secondEdge, c0, c1, c2, c3, c4, maxCosine } = terms[index];
    const cosine = vectors.computeCosine(firstEdge, secondEdge);
    const x = cosine < maxCosine ? cosine : maxCosine;
    const slope = c1 + x * (2 * c2 + x * (3 * c3 + x * 4 * c4));
    energy += c0 + x * (c1 + x * (c2 + x * (c3 + x * c4))) + slope * (cosine - x);
    vectors.addCosineGradient(firstEdge, secondEdge, slope);
  }
  return energy;
}

/** With unit vectors a, b, c along the three edges: cos φ = (a·c − (a·b)(b·c)) / √((1 − (a·b)²)(1 − (b·c)²)). */
function accumulateTorsionEnergy(terms: readonly TorsionTerm[], vectors: BondVectors): number {
  let energy = 0;
  for (let index = 0; index < terms.length; index++) {
    const { firstEdge, axisEdge, lastEdge, barrier, multiplicity, phaseSign } = terms[index];
    const ab = vectors.computeCosine(firstEdge, axisEdge);
    const bc = vectors.computeCosine(axisEdge, lastEdge);
    const firstSquaredSine = 1 - ab * ab;
    const lastSquaredSine = 1 - bc * bc;
    if (firstSquaredSine < MIN_SQUARED_SINE || lastSquaredSine < MIN_SQUARED_SINE) continue;
    const scale = 1 / Math.sqrt(firstSquaredSine * lastSquaredSine);
    const x = (vectors.computeCosine(firstEdge, lastEdge) - ab * bc) * scale;

    // cos mφ is the Chebyshev polynomial of degree m in x = cos φ, and cos 6φ = 2 cos² 3φ − 1.
    let multipleCosine = multiplicity === 2 ? 2 * x * x - 1 : x * (4 * x * x - 3);
    let derivative = multiplicity === 2 ? 4 * x : 12 * x * x - 3;
    if (multiplicity === 6) {
      derivative *= 4 * multipleCosine;
      multipleCosine = 2 * multipleCosine * multipleCosine - 1;
    }
    energy += 0.5 * barrier * (1 - phaseSign * multipleCosine);

    const slope = -0.5 * barrier * phaseSign * derivative * scale;
    vectors.addCosineGradient(firstEdge, lastEdge, slope);
    vectors.addCosineGradient(firstEdge, axisEdge, slope * (x * ab * lastSquaredSine * scale - bc));
    vectors.addCosineGradient(axisEdge, lastEdge, slope * (x * bc * firstSquaredSine * scale - ab));
  }
  return energy;
}

/** With a, b in the plane and c the apex: cos²ω = ((a·c)² + (b·c)² − 2 (a·b)(a·c)(b·c)) / (1 − (a·b)²). */
function accumulateInversionEnergy(terms: readonly InversionTerm[], vectors: BondVectors): number {
  let energy = 0;
  for (let index = 0; index < terms.length; index++) {
    const { firstEdge, secondEdge, apexEdge, c0, c1, c2 } = terms[index];
    const ab = vectors.computeCosine(firstEdge, secondEdge);
    const ac = vectors.computeCosine(firstEdge, apexEdge);
    const bc = vectors.computeCosine(secondEdge, apexEdge);
    const squaredSine = 1 - ab * ab;
    if (squaredSine < MIN_SQUARED_SINE) continue;
    const squaredCosine = Math.max((ac * ac + bc * bc - 2 * ab * ac * bc) / squaredSine, MIN_SQUARED_SINE);
    const x = Math.sqrt(squaredCosine);
    energy += c0 + x * (c1 + x * c2);

    const slope = (c1 + 2 * c2 * x) / (x * squaredSine);
    vectors.addCosineGradient(firstEdge, apexEdge, slope * (ac - ab * bc));
    vectors.addCosineGradient(secondEdge, apexEdge, slope * (bc - ab * ac));
    vectors.addCosineGradient(firstEdge, secondEdge, slope * (ab * squaredCosine - ac * bc));
  }
  return energy;
}

/** Returns the energy of `terms` at `positions` and adds its gradient to `gradient`. */
export function accumulateBondedEnergy(
  terms: BondedTerms,
  vectors: BondVectors,
  positions: Float64Array,
  gradient: Float64Array,
): number {
  vectors.update(positions);
  const energy =
    accumulateBondEnergy(terms.bonds, vectors) +
    accumulateAngleEnergy(terms.angles, vectors) +
    accumulateTorsionEnergy(terms.torsions, vectors) +
    accumulateInversionEnergy(terms.inversions, vectors);
  vectors.addAtomGradients(gradient);
  return energy;
}
