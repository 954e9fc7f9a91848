import { formatInteger } from '../../utils/text/number-text';
import type { ErrorTexts } from './types';

export const FORCE_FIELD_ERROR_TEXTS: ErrorTexts = {
  'no-force-field-type': ({ symbol }) =>
    `The force field has no parameters for ${symbol}. It covers hydrogen to lawrencium.`,
  'too-large-to-optimize': ({ limit }) =>
    `Optimise handles up to ${formatInteger(limit)} atoms. Delete some, or work on a smaller cell.`,
  'atoms-too-dense': () => 'Too many atoms lie on top of one another. Check the cell and the units of the coordinates.',
  'molecule-too-large': ({ atomCount, limit }) =>
    `This molecule has ${atomCount} atoms with its hydrogens. A 3D structure can be built for up to ${limit}.`,
  'embedding-failed': () =>
    'No 3D structure has these bonds and this stereochemistry. Check the wedges and double bonds in small or bridged rings.',
};
