import { Molecule } from 'openchemlib';

import { assignPiBonds, PI_PRIORITY } from '../bond-orders/pi-bonds';
import { createSmilesError } from '../syntax-error';
import { getStandardValence } from '../topology/valence';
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
  const piCounts = assignPiBonds(
    needsDoubleBond.map((isNeeded) => (isNeeded ? [PI_PRIORITY.required] : [])),
    bonds,
  );
  const doubleBonds = bonds.filter((_, index) => piCounts[index] > 0);
  const matchedAtoms = new Set(doubleBonds.flatMap(({ first, second }) => [first, second]));

  atoms.forEach(({ isAromatic, index, token }, atomIndex) => {
    if (needsDoubleBond[atomIndex] && !matchedAtoms.has(atomIndex)) {
      throw createSmilesError('invalid-aromatic-atom', index, token);
    }
    if (isAromatic) molecule.setAtomRadical(atomIndex, Molecule.cAtomRadicalStateNone);
  });
  for (const { index } of doubleBonds) molecule.setBondType(index, Molecule.cBondTypeDouble);
  molecule.ensureHelperArrays(Molecule.cHelperRings);
}
