/**
 * Broadens powder lines with a pseudo-Voigt function of unit area and one width w (FWHM):
 *
 *   η · (2/πw) / (1 + 4x²/w²) + (1 − η) · (2/w) √(ln 2/π) · exp(−4 ln 2 · x²/w²)
 */
import { ALPHA2_WEIGHT, type Anode } from './anodes';
import { computeLorentzPolarization, convertGToTwoTheta } from './bragg';
import type { PeakShape, PowderParameters } from './powder-parameters';

export interface PowderLine {
  readonly twoThetaDegrees: number;
  readonly intensity: number;
}

/** Value n lies at 2θ = `startDegrees` + n · `stepDegrees`. The greatest value is 100. */
export interface PowderProfile {
  readonly startDegrees: number;
  readonly stepDegrees: number;
  readonly values: readonly number[];
}

const LORENTZIAN_FRACTIONS: Record<PeakShape, number> = { gaussian: 0, pseudoVoigt: 0.5, lorentzian: 1 };
const SAMPLES_PER_FWHM = 10;
/** In widths from the center; each function is cut off below 10⁻⁴ of its height. */
const GAUSSIAN_RANGE = 2.5;
const LORENTZIAN_RANGE = 50;

/** Returns the Kα₂ companion of each Kα₁ peak that lies at or below `twoThetaMaxDegrees`. */
export function listAlpha2Lines(
  peaks: readonly (PowderLine & { readonly dSpacingAngstrom: number })[],
  { alpha1Angstrom, alpha2Angstrom }: Anode,
  twoThetaMaxDegrees: number,
): PowderLine[] {
  return peaks
    .map(({ dSpacingAngstrom, intensity }) => {
      const computeFactor = (wavelengthAngstrom: number): number =>
        computeLorentzPolarization(wavelengthAngstrom / (2 * dSpacingAngstrom), 'xray');
      return {
        twoThetaDegrees: convertGToTwoTheta(1 / dSpacingAngstrom, alpha2Angstrom),
        intensity: (ALPHA2_WEIGHT * intensity * computeFactor(alpha2Angstrom)) / computeFactor(alpha1Angstrom),
      };
    })
    .filter((line) => line.twoThetaDegrees <= twoThetaMaxDegrees);
}

export function computePowderProfile(lines: readonly PowderLine[], parameters: PowderParameters): PowderProfile {
  const { twoThetaMinDegrees: startDegrees, twoThetaMaxDegrees, fwhmDegrees } = parameters;
  const stepDegrees = fwhmDegrees / SAMPLES_PER_FWHM;
  const values = new Float64Array(Math.floor((twoThetaMaxDegrees - startDegrees) / stepDegrees + 1e-6) + 1);
  const lorentzianFraction = LORENTZIAN_FRACTIONS[parameters.peakShape];
  const lorentzianHeight = lorentzianFraction / Math.PI;
  const gaussianHeight = (1 - lorentzianFraction) * Math.sqrt(Math.LN2 / Math.PI);
  const sampleRange = SAMPLES_PER_FWHM * (lorentzianFraction > 0 ? LORENTZIAN_RANGE : GAUSSIAN_RANGE);

  for (const { twoThetaDegrees, intensity } of lines) {
    const center = (twoThetaDegrees - startDegrees) / stepDegrees;
    const lastIndex = Math.min(Math.floor(center + sampleRange), values.length - 1);
    for (let index = Math.max(Math.ceil(center - sampleRange), 0); index <= lastIndex; index++) {
      const offset = (2 * (index - center)) / SAMPLES_PER_FWHM;
      const squaredOffset = offset * offset;
      values[index] +=
        intensity * (lorentzianHeight / (1 + squaredOffset) + gaussianHeight * Math.exp(-Math.LN2 * squaredOffset));
    }
  }
  let maximum = Number.MIN_VALUE;
  for (let index = 0; index < values.length; index++) maximum = Math.max(maximum, values[index]);
  // Four decimals keep a stored result short.
  const roundedValues = new Array<number>(values.length);
  for (let index = 0; index < values.length; index++) {
    roundedValues[index] = Math.round(1e6 * (values[index] / maximum)) / 1e4;
  }
  return { startDegrees, stepDegrees, values: roundedValues };
}
