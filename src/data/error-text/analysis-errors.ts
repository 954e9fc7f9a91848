import type { DomainError } from '../../utils/errors';
import type { ErrorTexts } from './types';

const RADIATION_NAMES: Readonly<Record<string, string>> = { xray: 'X-ray', neutron: 'neutron', electron: 'electron' };

export const ANALYSIS_ERROR_TEXTS: ErrorTexts = {
  'analysis-parameter-range': ({ minimum, maximum }) => `The value must lie between ${minimum} and ${maximum}.`,
  'missing-form-factor': ({ radiation, element }) =>
    `No ${RADIATION_NAMES[radiation]} scattering factor is tabulated for ${element}. Replace it with a similar element.`,
  'powder-range-empty': () => 'The 2θ range must end above its start.',
  'powder-too-many-reflections': ({ maximum }) =>
    `This cell has too many reflections to calculate. End the range at ${maximum}°, or choose a longer wavelength.`,
  'powder-beyond-form-factors': ({ maximum }) =>
    `At this wavelength the tables of form factors reach only ${maximum}°. End the range there.`,
  'rdf-too-many-pairs': ({ maximum }) => `That is too many pairs of atoms to count. Reduce r max to ${maximum} Å.`,
  'rdf-too-many-bins': ({ minimum }) => `That is too many bins for so many elements. Widen them to ${minimum} Å.`,
  'invalid-zone-axis': () => 'A zone axis needs at least one index that is not 0.',
  'electron-too-many-spots': () => 'This cell puts too many spots on the detector. Increase the camera length.',
  'pattern-no-data': () => 'This file has no columns of 2θ and intensity. Export the scan as .xy, .xye, .csv or .txt.',
  'pattern-too-long': ({ limit }) => `This pattern has more than ${limit} lines. Export it with a wider step.`,
  'pattern-not-monotonic': ({ line, angle }) =>
    `Line ${line}: the angle ${angle}° is repeated or out of order. The file must hold one scan, with 2θ in its first column.`,
};

const FIELD_TEXTS: Readonly<Record<string, string>> = {
  'powder-range-empty': 'Must end higher',
  'invalid-zone-axis': 'Not all 0',
  'electron-too-many-spots': 'Too short',
};

/** Returns the few words that fit under the field that a job refused. The error's own text gives the reason. */
export function getFieldErrorText({ code, details: { minimum, maximum } }: DomainError): string {
  if (code in FIELD_TEXTS) return FIELD_TEXTS[code];
  if (minimum === undefined) return `At most ${maximum}`;
  return maximum === undefined ? `At least ${minimum}` : `Enter ${minimum} to ${maximum}`;
}
