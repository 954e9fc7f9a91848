/** Changes to the list of crystal forms. */
import { clampValue, roundToDecimals } from '../../numbers';
import { FORM_DISTANCE_RANGE_ANGSTROM, type CrystalForm } from '../display-settings';

/** Rounds to 0.001 Å, within the permitted range. */
export function limitFormDistance(distanceAngstrom: number): number {
  const { minimum, maximum } = FORM_DISTANCE_RANGE_ANGSTROM;
  return clampValue(roundToDecimals(distanceAngstrom, 3), minimum, maximum);
}

/** Returns the distance of the nearest form. */
export function getFormSize(forms: readonly CrystalForm[]): number {
  return Math.min(...forms.map((form) => form.distanceAngstrom));
}

/** Scales every distance so that the nearest form lies at `sizeAngstrom`. */
export function resizeForms(forms: readonly CrystalForm[], sizeAngstrom: number): CrystalForm[] {
  const factor = sizeAngstrom / getFormSize(forms);
  return forms.map((form) => ({ ...form, distanceAngstrom: limitFormDistance(form.distanceAngstrom * factor) }));
}

export function setFormDistance(
  forms: readonly CrystalForm[],
  formIndex: number,
  distanceAngstrom: number,
): CrystalForm[] {
  return forms.map((form, index) => (index === formIndex ? { ...form, distanceAngstrom } : form));
}
