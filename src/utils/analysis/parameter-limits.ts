/** The range of each numeric parameter, declared once for the fields and the jobs. */
import { DomainError } from '../errors';
import type { Limits } from '../numbers';

export const PARAMETER_LIMITS = {
  wavelengthAngstrom: { minimum: 0.05, maximum: 20 },
  twoThetaMinDegrees: { minimum: 0, maximum: 174 },
  twoThetaMaxDegrees: { minimum: 1, maximum: 175 },
  fwhmDegrees: { minimum: 0.01, maximum: 5 },
  bFactor: { minimum: 0, maximum: 100 },
  rMaxAngstrom: { minimum: 1, maximum: 50 },
  binWidthAngstrom: { minimum: 0.005, maximum: 1 },
  zoneIndex: { minimum: -99, maximum: 99 },
  cameraLengthMm: { minimum: 100, maximum: 10_000 },
  voltageKilovolts: { minimum: 10, maximum: 3000 },
  timeStepFemtoseconds: { minimum: 0.001, maximum: 1e9 },
  measuredScale: { minimum: 0.001, maximum: 1000 },
  zeroShiftDegrees: { minimum: -5, maximum: 5 },
} as const satisfies Record<string, Limits>;

export type ParameterName = keyof typeof PARAMETER_LIMITS;

/** Throws `analysis-parameter-range`, whose `field` detail names the first parameter outside its limits. */
export function validateParameters(values: Partial<Record<ParameterName, number>>): void {
  for (const [field, value] of Object.entries(values)) {
    const { minimum, maximum } = PARAMETER_LIMITS[field as ParameterName];
    if (value >= minimum && value <= maximum) continue;
    throw new DomainError('analysis-parameter-range', `${field} ${value} is outside ${minimum} to ${maximum}`, {
      field,
      minimum,
      maximum,
    });
  }
}

/** Whether a job refused one parameter, which `details.field` names. */
export function isParameterRefusal(error: unknown): error is DomainError {
  return error instanceof DomainError && 'field' in error.details;
}
