/** Bragg's law, λ = 2 d sin θ, with g = 1/d in 1/Å, and the Lorentz–polarization factor of a powder. */
import { RADIANS_PER_DEGREE } from '../geometry/vector';

export type PowderRadiation = 'xray' | 'neutron';

export function convertTwoThetaToG(twoThetaDegrees: number, wavelengthAngstrom: number): number {
  return (2 * Math.sin((twoThetaDegrees * RADIANS_PER_DEGREE) / 2)) / wavelengthAngstrom;
}

/** Returns NaN where the wavelength is too long to reach `g`. */
export function convertGToTwoTheta(g: number, wavelengthAngstrom: number): number {
  return (2 * Math.asin((g * wavelengthAngstrom) / 2)) / RADIANS_PER_DEGREE;
}

/** (1 + cos² 2θ) / (sin² θ cos θ) for unpolarized X-rays; neutrons have no polarization term. */
export function computeLorentzPolarization(sinTheta: number, radiation: PowderRadiation): number {
  const squaredSine = sinTheta * sinTheta;
  const cosTwoTheta = 1 - 2 * squaredSine;
  const polarization = radiation === 'xray' ? 1 + cosTwoTheta * cosTwoTheta : 1;
  return polarization / (squaredSine * Math.sqrt(1 - squaredSine));
}
