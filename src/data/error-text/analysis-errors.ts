import type { ErrorTexts } from './types';

const RADIATION_NAMES: Readonly<Record<string, string>> = { xray: 'X-ray', neutron: 'neutron', electron: 'electron' };

export const ANALYSIS_ERROR_TEXTS: ErrorTexts = {
  'analysis-parameter-range': ({ minimum, maximum }) => `Enter ${minimum} to ${maximum}`,
  'missing-form-factor': ({ radiation, element }) =>
    `No ${RADIATION_NAMES[radiation]} scattering factor is tabulated for ${element}. Replace it with a similar element.`,
  'powder-range-empty': () => 'The range must end above its start',
  'powder-too-many-reflections': ({ maximum }) => `Too many reflections for this cell. End at ${maximum}° or less`,
  'powder-beyond-form-factors': ({ maximum }) => `At this wavelength the form factors reach ${maximum}°. End there`,
  'rdf-too-many-pairs': ({ maximum }) => `Too many pairs of atoms. Enter ${maximum} or less`,
  'rdf-too-many-bins': ({ minimum }) => `Too many bins for this many elements. Enter ${minimum} or more`,
  'invalid-zone-axis': () => 'At least one index must not be 0',
  'electron-too-many-spots': () => 'Too many spots for this cell. Enter a greater length',
  'pattern-no-data': () => 'This file has no columns of 2θ and intensity. Export the scan as .xy, .xye, .csv or .txt.',
  'pattern-too-long': ({ limit }) => `This pattern has more than ${limit} lines. Export it with a wider step.`,
  'pattern-not-monotonic': ({ line, angle }) =>
    `Line ${line}: the angle ${angle}° is repeated or out of order. The file must hold one scan, with 2θ in its first column.`,
};
