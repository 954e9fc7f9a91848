import { Molecule } from 'openchemlib';

import { PriorityMatching } from '../bond-orders-matching';
import { getStandardValence } from '../standard-valence';
import { createSmilesError } from './smiles-error';
import type { SmilesAtom } from './smiles-syntax';

/**
 * Assigns the double bonds of the aromatic atoms by a perfect matching. OpenChemLib assigns them ring by ring, which
 * leaves radicals in macrocycles such as porphyrins. Throws at an atom that no Kekulé structure covers.
 */
export function kekulizeAromaticAtoms(molecule: Molecule, atoms: readonly SmilesAtom[]): void {
  const bonds = Array.from({ length: molecule.getAllBonds() }, (_, index) => ({
    index,
    first: molecule.getBondAtom(0, index),
    second: molecule.getBondAtom(1, index),
  })).filter(
    ({ index, first, second }) => molecule.isRingBond(index) && atoms[first]?.isAromatic && atoms[second]?.isAromatic,
  );
  for (const { index } of bonds) molecule.setBondType(index, Molecule.cBondTypeSingle);
  molecule.ensureHelperArrays(Molecule.cHelperNeighbours);

  const needsDoubleBond = atoms.map(({ isAromatic, element, hydrogenCount }, index) => {
    const valence = getStandardValence(element, molecule.getAtomCharge(index)) ?? 0;
    return isAromatic && valence > molecule.getOccupiedValence(index) + (hydrogenCount ?? 0);
  });
  const matching = new PriorityMatching(needsDoubleBond.map(Number));
  for (const { first, second } of bonds) {
    if (needsDoubleBond[first] && needsDoubleBond[second]) matching.addEdge(first, second);
  }
  matching.matchVertices(1, false);

  atoms.forEach(({ isAromatic, index, token }, atomIndex) => {
    if (needsDoubleBond[atomIndex] && matching.partners[atomIndex] < 0) {
      throw createSmilesError('invalid-aromatic-atom', index, token);
    }
    if (isAromatic) molecule.setAtomRadical(atomIndex, Molecule.cAtomRadicalStateNone);
  });
  for (const { index, first, second } of bonds) {
    if (matching.partners[first] === second) molecule.setBondType(index, Molecule.cBondTypeDouble);
  }
  molecule.ensureHelperArrays(Molecule.cHelperRings);
}
