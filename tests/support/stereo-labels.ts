import { findStereoLabels } from '../../src/utils/molecule/stereo-labels';

/** Returns the CIP descriptors of `structure` as one text, such as "RSE". */
export function joinStereoLabels(structure) {
  return findStereoLabels(structure)
    .map(({ label }) => label)
    .join('');
}
