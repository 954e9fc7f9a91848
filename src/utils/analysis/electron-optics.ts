/** The geometry of a transmission electron microscope: a spot lies at R = λ L g from the direct beam. */
import type { Vector3 } from '../geometry/vector';
import type { IndexBasis } from './miller-indices';

export interface ElectronParameters {
  readonly zoneAxis: Vector3;
  readonly indexBasis: IndexBasis;
  readonly cameraLengthMm: number;
  readonly voltageKilovolts: number;
}

export const DEFAULT_ELECTRON_PARAMETERS: ElectronParameters = {
  zoneAxis: [0, 0, 1],
  indexBasis: 'conventional',
  cameraLengthMm: 1000,
  voltageKilovolts: 200,
};

/** The side of the square detector that the pattern is drawn on. */
const DETECTOR_WIDTH_MM = 60;

/** hc and the electron's rest energy; CODATA 2018. */
const PLANCK_LIGHT_KEV_ANGSTROM = 12.39841984;
const ELECTRON_REST_ENERGY_KEV = 510.99895;

/** λ = hc / √(eV (eV + 2 m c²)), in Å. */
export function computeElectronWavelength(voltageKilovolts: number): number {
  return PLANCK_LIGHT_KEV_ANGSTROM / Math.sqrt(voltageKilovolts * (voltageKilovolts + 2 * ELECTRON_REST_ENERGY_KEV));
}

/** λ L, in Å·mm. */
export function computeCameraConstant({ cameraLengthMm, voltageKilovolts }: ElectronParameters): number {
  return computeElectronWavelength(voltageKilovolts) * cameraLengthMm;
}

/** Returns g at the middle of the detector's edge, in 1/Å. */
export function computeDetectorEdgeG(parameters: ElectronParameters): number {
  return DETECTOR_WIDTH_MM / 2 / computeCameraConstant(parameters);
}
