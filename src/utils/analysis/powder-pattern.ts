/** The powder pattern of a crystal: indexed peaks and the broadened profile. */
import { multiplyMatrices } from '../geometry/matrix';
import { readVector } from '../geometry/vector';
import type { ProgressReporter } from '../jobs/types';
import type { Crystal } from '../structure/types';
import { findAnode } from './anodes';
import { convertTwoThetaToG } from './bragg';
import { findIndexing } from './indexing';
import { chooseFriedelMate, transformIndices, type MillerIndices } from './miller-indices';
import type { PowderParameters } from './powder-parameters';
import { computePowderPeaks } from './powder-peaks';
import { computePowderProfile, listAlpha2Lines, type PowderLine, type PowderProfile } from './powder-profile';
import { reduceCrystal } from './reduced-crystal';
import { listFamilies } from './reflection-families';

interface ReflectionFamily {
  readonly indices: MillerIndices;
  readonly multiplicity: number;
}

export interface PowderPeak extends PowderLine {
  readonly dSpacingAngstrom: number;
  /** Of all families together. */
  readonly multiplicity: number;
  readonly familyCount: number;
  /** The strongest families at this angle, strongest first. */
  readonly families: readonly ReflectionFamily[];
}

export interface PowderPattern {
  /** By increasing angle. */
  readonly peaks: readonly PowderPeak[];
  readonly alpha2Lines: readonly PowderLine[];
  readonly profile: PowderProfile;
  readonly isCellConventional: boolean;
}

const MAX_LISTED_FAMILY_COUNT = 4;

export function computePowderPattern(
  crystal: Crystal,
  parameters: PowderParameters,
  reportProgress: ProgressReporter,
): PowderPattern {
  const reduced = reduceCrystal(crystal);
  const powder = computePowderPeaks(reduced.crystal, parameters, reportProgress);
  const indexing = findIndexing(crystal);
  const toConventional = multiplyMatrices(indexing.toConventional, reduced.toGivenCell);
  const peaks = powder.peaks.map((peak): PowderPeak => {
    const families = listFamilies(peak, powder, toConventional, indexing.rotations);
    return {
      twoThetaDegrees: peak.twoThetaDegrees,
      intensity: 100 * (peak.intensity / powder.maximumIntensity),
      dSpacingAngstrom: 1 / convertTwoThetaToG(peak.twoThetaDegrees, parameters.wavelengthAngstrom),
      multiplicity: families.reduce((sum, { multiplicity }) => sum + multiplicity, 0),
      familyCount: families.length,
      families: families.slice(0, MAX_LISTED_FAMILY_COUNT).map(({ reflection, multiplicity }) => {
        const hkl = readVector(powder.indices, reflection);
        const conventional = chooseFriedelMate(transformIndices(toConventional, hkl));
        const cell = chooseFriedelMate(transformIndices(reduced.toGivenCell, hkl));
        return { indices: { conventional, cell }, multiplicity };
      }),
    };
  });
  const anode = parameters.hasAlpha2 && parameters.radiation === 'xray' && findAnode(parameters.wavelengthAngstrom);
  const alpha2Lines = anode ? listAlpha2Lines(peaks, anode, parameters.twoThetaMaxDegrees) : [];
  return {
    peaks,
    alpha2Lines,
    profile: computePowderProfile([...peaks, ...alpha2Lines], parameters),
    isCellConventional: indexing.isCellConventional,
  };
}
