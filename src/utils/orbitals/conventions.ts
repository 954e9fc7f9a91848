/**
 * Programs differ in how they normalize the basis functions of a Molden file. Each convention here is one
 * interpretation, and the right one makes the orbitals orthonormal.
 */
import { DomainError } from '../errors';
import { computeMonomialNorm, computeOddFactorial, getMagneticNumber, MONOMIAL_POWERS } from './angular';
import { applyPrimitiveNorms, countShellFunctions, normalizeContraction, type Shell } from './basis';
import { computeOrbitalOverlaps } from './overlap';
import type { MolecularOrbital, Wavefunction } from './wavefunction';

/** Files that print three decimals, or omit small coefficients, reach about half of this. */
const MAX_ORTHONORMALITY_ERROR = 0.02;
/** Below this no other convention is tried. */
const EXACT_ORTHONORMALITY_ERROR = 1e-6;
/** A later convention must cut the error to this fraction, so that rounding noise cannot decide a tie. */
const REQUIRED_ERROR_RATIO = 0.7;
const SAMPLE_COUNT = 12;

type ContractionRule = (shell: Shell) => Shell;
/** Returns the factor between a basis function as the program defines it and the function of angular.ts. */
type ComponentRule = (shell: Shell, componentIndex: number) => number;

const normalizePrimitivesAndContraction: ContractionRule = (shell) => normalizeContraction(applyPrimitiveNorms(shell));
/** In turn: the format's rule; primitive norms already in the coefficients (ORCA, Psi4 before 1.0); no rescaling. */
const CONTRACTION_RULES = [normalizePrimitivesAndContraction, normalizeContraction, applyPrimitiveNorms];

const getStandardFactor: ComponentRule = () => 1;
/** ORCA negates the spherical functions with |m| = 3 and 4. */
const getOrcaFactor: ComponentRule = ({ isSpherical }, componentIndex) =>
  isSpherical && [3, 4].includes(Math.abs(getMagneticNumber(componentIndex))) ? -1 : 1;
/** Psi4 up to 1.3 gives all Cartesian functions of a shell the factor that normalizes xˡ. */
const getPsi4Factor: ComponentRule = ({ isSpherical, angularMomentum }, componentIndex) =>
  isSpherical ? 1 : computeMonomialNorm(MONOMIAL_POWERS[angularMomentum][componentIndex]);
/** Turbomole's Cartesian functions have the norm √(2l − 1)!!. */
const getTurbomoleFactor: ComponentRule = ({ isSpherical, angularMomentum }) =>
  isSpherical ? 1 : Math.sqrt(computeOddFactorial(angularMomentum));
/** CFOUR gives all Cartesian functions of a shell the factor that normalizes xy or xyz. */
const getCfourFactor: ComponentRule = (shell, componentIndex) =>
  getPsi4Factor(shell, componentIndex) * getTurbomoleFactor(shell, componentIndex);
const COMPONENT_RULES = [getStandardFactor, getOrcaFactor, getPsi4Factor, getTurbomoleFactor, getCfourFactor];

/** The basis under one convention. */
interface Interpretation {
  readonly shells: readonly Shell[];
  /** One for each basis function. */
  readonly factors: readonly number[];
}

function listFactors(shells: readonly Shell[], rule: ComponentRule): number[] {
  return shells.flatMap((shell) =>
    Array.from({ length: countShellFunctions(shell) }, (_, index) => rule(shell, index)),
  );
}

/** Lists the interpretations that differ for this basis, the likeliest first. */
function listInterpretations(shells: readonly Shell[], isWrittenByOrca: boolean): Interpretation[] {
  // Orthonormality cannot reveal ORCA's signs in an atom or a linear molecule along z.
  const rules = isWrittenByOrca ? [getOrcaFactor, ...COMPONENT_RULES] : COMPONENT_RULES;
  const factorLists = rules.map((rule) => listFactors(shells, rule));
  const distinctFactorLists = [...new Map(factorLists.map((factors) => [factors.join(), factors])).values()];
  return CONTRACTION_RULES.flatMap((rule) => {
    const convertedShells = shells.map(rule);
    return distinctFactorLists.map((factors) => ({ shells: convertedShells, factors }));
  });
}

function computeSquaredLength({ coefficients }: MolecularOrbital): number {
  return coefficients.reduce((sum, value) => sum + value * value, 0);
}

/** Picks evenly from first to last, since the conventions show most in the high virtual orbitals. */
function sampleOrbitals(orbitals: readonly MolecularOrbital[]): MolecularOrbital[] {
  // Some programs pad the list with zero orbitals up to the size of the basis.
  const nonzeroOrbitals = orbitals.filter(({ coefficients }) => coefficients.some((value) => value !== 0));
  if (nonzeroOrbitals.length <= SAMPLE_COUNT) return nonzeroOrbitals;
  const step = (nonzeroOrbitals.length - 1) / (SAMPLE_COUNT - 1);
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => nonzeroOrbitals[Math.round(index * step)]);
}

function applyFactors({ coefficients }: MolecularOrbital, factors: readonly number[]): Float32Array {
  return coefficients.map((value, index) => value * factors[index]);
}

/** Returns the largest |⟨ψᵢ|ψⱼ⟩ − δᵢⱼ| within a spin, discounted where large coefficients magnify rounding. */
function computeOrthonormalityError(
  { shells, factors }: Interpretation,
  orbitals: readonly MolecularOrbital[],
): number {
  const overlaps = computeOrbitalOverlaps(
    shells,
    orbitals.map((orbital) => applyFactors(orbital, factors)),
  );
  const scales = orbitals.map((orbital) => Math.max(1, computeSquaredLength(orbital)) ** 0.25);
  const errors = overlaps.flatMap((row, i) =>
    row.map((overlap, j) =>
      orbitals[i].spin === orbitals[j].spin ? Math.abs(overlap - (i === j ? 1 : 0)) / (scales[i] * scales[j]) : 0,
    ),
  );
  return errors.length === 0 ? Infinity : Math.max(...errors);
}

/** Converts a wavefunction as a file lists it to the definitions of basis.ts, or throws if no convention fits. */
export function resolveConvention({ shells, orbitals }: Wavefunction, isWrittenByOrca: boolean): Wavefunction {
  const sample = sampleOrbitals(orbitals);
  let bestInterpretation: Interpretation | undefined;
  let bestError = Infinity;
  for (const interpretation of listInterpretations(shells, isWrittenByOrca)) {
    const error = computeOrthonormalityError(interpretation, sample);
    if (error < bestError * REQUIRED_ERROR_RATIO) [bestInterpretation, bestError] = [interpretation, error];
    if (bestError < EXACT_ORTHONORMALITY_ERROR) break;
  }
  if (!bestInterpretation || bestError > MAX_ORTHONORMALITY_ERROR) {
    throw new DomainError(
      'orbitals-not-orthonormal',
      `orbitals are not orthonormal in any normalization convention: smallest error ${bestError.toPrecision(2)} exceeds ${MAX_ORTHONORMALITY_ERROR}`,
    );
  }
  const { factors } = bestInterpretation;
  return {
    shells: bestInterpretation.shells,
    orbitals: orbitals.map((orbital) => ({ ...orbital, coefficients: applyFactors(orbital, factors) })),
  };
}
