import type { PowderRadiation } from './bragg';

export type PeakShape = 'gaussian' | 'pseudoVoigt' | 'lorentzian';

export interface PowderParameters {
  readonly radiation: PowderRadiation;
  readonly wavelengthAngstrom: number;
  readonly twoThetaMinDegrees: number;
  readonly twoThetaMaxDegrees: number;
  readonly fwhmDegrees: number;
  readonly peakShape: PeakShape;
  /** The overall isotropic displacement parameter, in Å². */
  readonly bFactor: number;
  /** Applies only to X-rays at the Kα₁ wavelength of one of `ANODES`. */
  readonly hasAlpha2: boolean;
  /** Applies only to neutrons: every hydrogen site scatters as deuterium. */
  readonly isDeuterated: boolean;
}

export const DEFAULT_POWDER_PARAMETERS: PowderParameters = {
  radiation: 'xray',
  wavelengthAngstrom: 1.5406,
  twoThetaMinDegrees: 5,
  twoThetaMaxDegrees: 90,
  fwhmDegrees: 0.1,
  peakShape: 'gaussian',
  bFactor: 0,
  hasAlpha2: false,
  isDeuterated: false,
};
