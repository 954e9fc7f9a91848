import type { ErrorTexts } from './types';

export const ORBITAL_ERROR_TEXTS: ErrorTexts = {
  'cube-degenerate-axes': ({ line }) => `Line ${line}: the three axes of the grid lie in one plane.`,
  'cube-extra-values': ({ line, valueCount }) =>
    `Line ${line}: the grid has more than the ${valueCount} values that its header declares.`,
  'molden-unknown-unit': ({ line }) => `Line ${line}: [Atoms] must be followed by its unit, AU or Angs.`,
  'molden-basis-too-large': ({ limit }) => `The basis set has more than ${limit} shells, which is the limit.`,
  'molden-too-many-orbitals': () => 'The file has too many orbitals. Write it again with fewer virtual orbitals.',
  'molden-basis-mismatch': ({ listedCount, functionCount }) =>
    `The orbitals have ${listedCount} coefficients, but the basis set in [GTO] has ${functionCount} functions.`,
  'orbitals-not-orthonormal': () =>
    'The orbitals are not orthonormal in any known normalisation, so they would be drawn wrongly. ' +
    'The file may be cut short or hold non-orthogonal orbitals. A cube file of the orbital will open.',
  'isosurface-too-large': () => 'The surface is too detailed to draw at this isovalue. Raise the isovalue.',
  'huckel-periodic': () => 'Orbitals can be calculated for molecules only.',
  'huckel-no-atoms': () => 'This molecule has no atoms yet. Add some in the Workspace.',
  'huckel-too-many-atoms': ({ atomCount, limit }) =>
    `This molecule has ${atomCount} atoms, and the calculation takes up to ${limit}.`,
  'huckel-unsupported-element': ({ elements, supportedElements }) =>
    `There are no extended Hückel parameters for ${elements}. The method covers ${supportedElements}.`,
  'huckel-invalid-charge': ({ charge }) =>
    `A total charge of ${charge} is not possible for this molecule. Check the charges of its atoms.`,
  'huckel-overlapping-atoms': () => 'Two atoms are almost in the same position. Move one, or run Optimise first.',
};
