import type { KnownMolecule } from '../utils/molecule/generator/types';
import { loadMoleculeLibrary } from './molecule-library';

/** The library without its coordinates, which is small enough to send with every job. */
export function listKnownMolecules(): KnownMolecule[] {
  return loadMoleculeLibrary().map(({ name, formula, smiles }) => ({ name, formula, smiles }));
}
