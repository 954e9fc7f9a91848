/** Powder intensities: I = Σ over every hkl of |F|² · LP · exp(−2 B s²). */
import { DomainError } from '../errors';
import type { ProgressReporter } from '../jobs/types';
import type { Crystal } from '../structure/types';
import { computeLorentzPolarization, convertGToTwoTheta, convertTwoThetaToG } from './bragg';
import { validateParameters } from './parameter-limits';
import type { PowderParameters } from './powder-parameters';
import { buildReflectionList, estimateFriedelPairCount, listReflectionRows, type ReflectionList } from './reflections';
import { getFormFactor, MAX_FORM_FACTOR_G } from './scattering';
import { computeSquaredStructureFactors, MAX_TERM_COUNT } from './structure-factors';

export interface MergedPeak {
  readonly twoThetaDegrees: number;
  /** On the scale of `PowderPeaks.intensities`. */
  readonly intensity: number;
  /** Its reflections, as indices into the arrays of `PowderPeaks`. */
  readonly reflections: Uint32Array;
}

export interface PowderPeaks {
  /** By increasing angle. */
  readonly peaks: readonly MergedPeak[];
  /** Of the strongest peak. */
  readonly maximumIntensity: number;
  /** A flat h, k, l array with one reflection of each Friedel pair. */
  readonly indices: Int32Array;
  readonly intensities: Float64Array;
}

const MERGE_WIDTH_DEGREES = 0.01;
/** Of the strongest peak. */
const MIN_PEAK_FRACTION = 1e-4;
const MAX_FRIEDEL_PAIR_COUNT = 1_000_000;
/** A sort key is an angle in microdegrees times this, plus an index, which sorts faster than a comparator does. */
const SORT_KEY_RADIX = 2 ** 24;

/** Throws if the range is empty, past the form-factor tables, or has too many terms for `crystal`. */
function validatePowderParameters({ lattice, sites }: Crystal, parameters: PowderParameters): void {
  const { wavelengthAngstrom, twoThetaMinDegrees, twoThetaMaxDegrees, fwhmDegrees, bFactor } = parameters;
  validateParameters({ wavelengthAngstrom, twoThetaMinDegrees, twoThetaMaxDegrees, fwhmDegrees, bFactor });
  const field = 'twoThetaMaxDegrees';
  if (twoThetaMaxDegrees <= twoThetaMinDegrees) {
    const message = `${field} ${twoThetaMaxDegrees} must exceed twoThetaMinDegrees ${twoThetaMinDegrees}`;
    throw new DomainError('powder-range-empty', message, { field });
  }
  const maxPairCount = Math.min(MAX_FRIEDEL_PAIR_COUNT, MAX_TERM_COUNT / sites.length);
  const termLimitG = Math.cbrt(maxPairCount / estimateFriedelPairCount(lattice.vectors, 1));
  const gLimit = parameters.radiation === 'xray' ? Math.min(termLimitG, MAX_FORM_FACTOR_G) : termLimitG;
  if (convertTwoThetaToG(twoThetaMaxDegrees, wavelengthAngstrom) <= gLimit) return;
  const maximum = Math.floor(10 * convertGToTwoTheta(gLimit, wavelengthAngstrom)) / 10;
  throw new DomainError(
    gLimit === termLimitG ? 'powder-too-many-reflections' : 'powder-beyond-form-factors',
    `${field} ${twoThetaMaxDegrees} exceeds ${maximum}, the limit for this cell at ${wavelengthAngstrom} Å`,
    { field, maximum },
  );
}

interface ReflectionIntensities {
  /** Indices of the reflections that are in range and not extinct, by increasing angle. */
  readonly order: Uint32Array;
  readonly angles: Float64Array;
  readonly intensities: Float64Array;
}

function applyPowderFactors(
  { squaredLengths }: ReflectionList,
  squaredFactors: Float64Array,
  { radiation, wavelengthAngstrom, twoThetaMinDegrees, bFactor }: PowderParameters,
): ReflectionIntensities {
  const sortKeys = new Float64Array(squaredLengths.length);
  const angles = new Float64Array(squaredLengths.length);
  const intensities = new Float64Array(squaredLengths.length);
  let count = 0;
  for (let index = 0; index < squaredLengths.length; index++) {
    const g = Math.sqrt(squaredLengths[index]);
    angles[index] = convertGToTwoTheta(g, wavelengthAngstrom);
    if (squaredFactors[index] === 0 || angles[index] < twoThetaMinDegrees) continue;
    const lorentzPolarization = computeLorentzPolarization((g * wavelengthAngstrom) / 2, radiation);
    intensities[index] = squaredFactors[index] * lorentzPolarization * Math.exp((-bFactor * g * g) / 2);
    sortKeys[count++] = Math.round(1e6 * angles[index]) * SORT_KEY_RADIX + index;
  }
  sortKeys.subarray(0, count).sort();
  const order = new Uint32Array(count);
  for (let rank = 0; rank < count; rank++) order[rank] = sortKeys[rank] & (SORT_KEY_RADIX - 1);
  return { order, angles, intensities };
}

/** A peak takes the reflections within the merge width of its first, and lies at their center of intensity. */
function mergeReflections(indices: Int32Array, { order, angles, intensities }: ReflectionIntensities): PowderPeaks {
  const groups: { start: number; end: number; intensity: number; moment: number }[] = [];
  let maximum = 0;
  for (let start = 0, end = 0; start < order.length; start = end) {
    let intensity = 0;
    let moment = 0;
    for (; end < order.length && angles[order[end]] - angles[order[start]] <= MERGE_WIDTH_DEGREES; end++) {
      intensity += intensities[order[end]];
      moment += intensities[order[end]] * angles[order[end]];
    }
    groups.push({ start, end, intensity, moment });
    maximum = Math.max(maximum, intensity);
  }
  const peaks = groups
    .filter(({ intensity }) => intensity > MIN_PEAK_FRACTION * maximum)
    .map(({ start, end, intensity, moment }) => ({
      twoThetaDegrees: moment / intensity,
      intensity,
      reflections: order.subarray(start, end),
    }));
  return { peaks, maximumIntensity: maximum, indices, intensities };
}

/** The indices refer to the cell of `crystal`. */
export function computePowderPeaks(
  crystal: Crystal,
  parameters: PowderParameters,
  reportProgress: ProgressReporter,
): PowderPeaks {
  validatePowderParameters(crystal, parameters);
  const { vectors } = crystal.lattice;
  const { radiation, isDeuterated } = parameters;
  const gMax = convertTwoThetaToG(parameters.twoThetaMaxDegrees, parameters.wavelengthAngstrom);
  const reflections = buildReflectionList(vectors, listReflectionRows(vectors, gMax));
  const squaredFactors = computeSquaredStructureFactors(
    crystal.sites,
    reflections,
    (element) => getFormFactor(radiation, radiation === 'neutron' && isDeuterated && element === 'H' ? 'D' : element),
    reportProgress,
  );
  return mergeReflections(reflections.indices, applyPowderFactors(reflections, squaredFactors, parameters));
}
