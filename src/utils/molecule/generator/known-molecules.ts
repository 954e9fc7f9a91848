import type { Molecule } from 'openchemlib';

import { formatHillFormula } from '../../structure/composition';
import { computeFormula, computeIdentityKey } from '../drawing/chemistry';
import { parseSmiles } from '../smiles/parse-smiles';
import type { Formula } from './formula-text';
import type { KnownMolecule } from './types';

export function listKnownMatches(
  { composition, charge }: Formula,
  knownMolecules: readonly KnownMolecule[],
): KnownMolecule[] {
  const hillFormula = formatHillFormula(composition);
  return knownMolecules.filter(
    ({ formula, smiles }) => formula === hillFormula && computeFormula(parseSmiles(smiles)).charge === charge,
  );
}

/** The name of the known molecule with the constitution and configuration of `molecule`. */
export function findKnownName(molecule: Molecule, knownMolecules: readonly KnownMolecule[]): string | null {
  const matches = listKnownMatches(computeFormula(molecule), knownMolecules);
  if (matches.length === 0) return null;
  const key = computeIdentityKey(molecule);
  return matches.find(({ smiles }) => computeIdentityKey(parseSmiles(smiles)) === key)?.name ?? null;
}

/** The ions that a formula typed without its charge, such as SO4, can stand for. None if it is a known neutral molecule. */
export function listKnownIons({ composition, charge }: Formula, knownMolecules: readonly KnownMolecule[]): Formula[] {
  const hillFormula = formatHillFormula(composition);
  const ions = knownMolecules
    .filter(({ formula }) => formula === hillFormula)
    .map(({ smiles }) => computeFormula(parseSmiles(smiles)));
  return charge === 0 && ions.every((ion) => ion.charge !== 0) ? ions : [];
}
