/** Isovalues are magnitudes: the viewer draws one surface at +isovalue and one at −isovalue. */
import { computeCellVolume } from '../geometry/cell';
import { getLowDiscrepancyValue } from '../random';
import type { ScalarGrid } from './grid';
import { ANGSTROMS_PER_BOHR } from './units';

export interface IsovalueRange {
  readonly min: number;
  readonly initial: number;
  readonly max: number;
}

export const ORBITAL_ISOVALUES: IsovalueRange = { min: 0.001, initial: 0.02, max: 0.4 };

/** A density opens at the surface that holds this fraction of ∫|f|, unless that fills too much of the grid. */
const ENCLOSED_INTEGRAL_FRACTION = 0.85;
const MAX_ENCLOSED_VOLUME_FRACTION = 0.15;
const MAX_SAMPLE_COUNT = 200_000;
const SIGNIFICANT_DIGITS = 2;
/** A coarse or tight grid misses part of ∫f². */
const NORM_TOLERANCE = 0.15;
/** The slider extends by this factor to either side of the initial isovalue. */
const RANGE_FACTOR = 100;

function roundIsovalue(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

/** Returns whether the values have both signs and ∫f² is close to 1, as for a wavefunction in atomic units. */
export function isNormalizedOrbital({ axes, values }: ScalarGrid): boolean {
  let squareSum = 0;
  for (let index = 0; index < values.length; index++) squareSum += values[index] * values[index];
  const squaredNorm = (squareSum * computeCellVolume(axes)) / ANGSTROMS_PER_BOHR ** 3;
  return Math.abs(squaredNorm - 1) < NORM_TOLERANCE && values.some((value) => value < -ORBITAL_ISOVALUES.min);
}

/** Returns magnitudes in descending order: all of a small grid, a low-discrepancy sample of a large one. */
function sampleMagnitudes(values: Float32Array): Float32Array {
  if (values.length <= MAX_SAMPLE_COUNT) return values.map(Math.abs).sort().reverse();
  const magnitudes = new Float32Array(MAX_SAMPLE_COUNT);
  for (let index = 0; index < MAX_SAMPLE_COUNT; index++) {
    magnitudes[index] = Math.abs(values[Math.floor(getLowDiscrepancyValue(index) * values.length)]);
  }
  return magnitudes.sort().reverse();
}

/** Derives the slider's range for a density, a potential or any other field from the values themselves. */
export function suggestIsovalues(values: Float32Array): IsovalueRange {
  const magnitudes = sampleMagnitudes(values);
  const peak = magnitudes[0];
  if (peak === 0) return ORBITAL_ISOVALUES;
  const lastIndex = Math.floor(magnitudes.length * MAX_ENCLOSED_VOLUME_FRACTION);
  let remainingIntegral = ENCLOSED_INTEGRAL_FRACTION * magnitudes.reduce((sum, value) => sum + value, 0);
  let index = 0;
  while (index < lastIndex && remainingIntegral > magnitudes[index]) remainingIntegral -= magnitudes[index++];
  const initial = Math.min(magnitudes[index], peak / 2);
  return {
    min: roundIsovalue(initial / RANGE_FACTOR),
    initial: roundIsovalue(initial),
    max: roundIsovalue(Math.min(peak, initial * RANGE_FACTOR)),
  };
}

/** `position` runs from 0 to 1 on a logarithmic scale. */
export function convertPositionToIsovalue({ min, max }: IsovalueRange, position: number): number {
  return roundIsovalue(min * (max / min) ** position);
}

export function convertIsovalueToPosition({ min, max }: IsovalueRange, isovalue: number): number {
  return Math.log(isovalue / min) / Math.log(max / min);
}

/** Writes two significant digits, or more for a typed value that has them: "0.020", "0.0125", "3.0e-7". */
export function formatIsovalue(isovalue: number): string {
  const isRound = roundIsovalue(isovalue) === isovalue;
  if (isovalue < 1e-4) return isovalue.toExponential(isRound ? SIGNIFICANT_DIGITS - 1 : undefined);
  return isRound && isovalue < 10 ? isovalue.toPrecision(SIGNIFICANT_DIGITS) : String(isovalue);
}
