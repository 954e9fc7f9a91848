import type { LibraryMolecule } from '../utils/molecule/library';

/** `npm run build:library` writes the asset and validates its records. Each molfile is parsed only when it is shown. */
export function loadMoleculeLibrary(): readonly LibraryMolecule[] {
  // An import would evaluate the asset at start-up.
  return require('../../assets/molecule-library.json');
}
