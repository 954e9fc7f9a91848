/** The Einstein relation, MSD = 2 n D t + constant in n dimensions, fitted by least squares. */
import { sumValues } from '../numbers';

/** Inclusive indices into the MSD curve. */
export interface FitWindow {
  readonly startIndex: number;
  readonly endIndex: number;
}

export interface DiffusionFit {
  readonly coefficientCm2PerSecond: number;
  /** The fitted line: MSD in Å² = `intercept` + `slope` · index. */
  readonly slope: number;
  readonly intercept: number;
  /** The coefficient of determination, R². */
  readonly determination: number;
}

const CM2_PER_SECOND_PER_ANGSTROM2_PER_FEMTOSECOND = 0.1;

/** Converts fractions of the longest lag to a window of at least two points. `pointCount` is at least 2. */
export function createFitWindow(pointCount: number, startFraction: number, endFraction: number): FitWindow {
  const lastIndex = pointCount - 1;
  const startIndex = Math.min(Math.round(startFraction * lastIndex), lastIndex - 1);
  return { startIndex, endIndex: Math.max(Math.round(endFraction * lastIndex), startIndex + 1) };
}

/** `msd` is in Å², with `intervalFemtoseconds` between its points. */
export function fitDiffusion(
  msd: readonly number[],
  window: FitWindow,
  intervalFemtoseconds: number,
  dimensionCount: number,
): DiffusionFit {
  const values = msd.slice(window.startIndex, window.endIndex + 1);
  const meanOffset = (values.length - 1) / 2;
  const meanValue = sumValues(values) / values.length;
  let offsetVariance = 0;
  let valueVariance = 0;
  let covariance = 0;
  values.forEach((value, offset) => {
    offsetVariance += (offset - meanOffset) ** 2;
    valueVariance += (value - meanValue) ** 2;
    covariance += (offset - meanOffset) * (value - meanValue);
  });
  const slope = covariance / offsetVariance;
  return {
    coefficientCm2PerSecond:
      (CM2_PER_SECOND_PER_ANGSTROM2_PER_FEMTOSECOND * slope) / (2 * dimensionCount * intervalFemtoseconds),
    slope,
    intercept: meanValue - slope * (window.startIndex + meanOffset),
    determination: valueVariance === 0 ? 1 : covariance ** 2 / (offsetVariance * valueVariance),
  };
}
